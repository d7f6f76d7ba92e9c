id: itertools
title: itertools
xp: 10
introducedConcepts: [module:itertools]
steps:
  - id: combinations
    kind: code
    title: Every possible group
    body: |
      Sometimes the simplest plan is to try every option. The `itertools`
      module has the loops ready-made.

      `combinations(items, 2)` gives every way to pick two items, each as a
      tuple. Order doesn't count, so Ana and Bo play only once. Like `map()`,
      it is lazy.
    code: |
      from itertools import combinations

      players = ["Ana", "Bo", "Cy"]
      for pair in combinations(players, 2):
          print(pair)
    expectedOutput: |
      ('Ana', 'Bo')
      ('Ana', 'Cy')
      ('Bo', 'Cy')

  - id: permutations-and-product
    kind: code
    title: Every order, every mix
    body: |
      When order **does** count, use `permutations()`. It gives every
      arrangement of the items.

      To take one item from **each** of several lists, use `product()`. It
      does the work of nested loops.

      > Options multiply fast. Ten stops can be visited in over three million
      > orders, so keep the lists short.
    code: |
      import itertools

      stops = ["bank", "gym"]
      for trip in itertools.permutations(stops):
          print(trip)

      tops = ["tee", "vest"]
      for item in itertools.product(tops, "SL"):
          print(item)
    expectedOutput: |
      ('bank', 'gym')
      ('gym', 'bank')
      ('tee', 'S')
      ('tee', 'L')
      ('vest', 'S')
      ('vest', 'L')

  - id: how-many-options
    kind: quiz
    format: match-pairs
    title: How many options?
    code: |
      import itertools
      s = "ABC"
      a = itertools.combinations(s, 2)
      b = itertools.permutations(s)
      c = itertools.product(s, s)
    pairs:
      - [len(list(a)), '3']
      - [len(list(b)), '6']
      - [len(list(c)), '9']
    explanation: There are three pairs, and six orders. The product has three times three, as it includes pairs like A and A.

  - id: meal-deals
    kind: exercise
    title: Every meal deal
    body: |
      Complete `list_deals` to return every main with every drink, in the order
      given. Import `product()`, and use that.

      `["wrap"]` and `["tea", "cola"]` give `["wrap + tea", "wrap + cola"]`.
    starterCode: |
      # Add the import here

      def list_deals(mains, drinks):
          # One string for each pair
    solution: |
      from itertools import product

      def list_deals(mains, drinks):
          pairs = product(mains, drinks)
          return [f"{a} + {b}" for a, b in pairs]
    otherSolutions:
      - |
        from itertools import product

        def list_deals(mains, drinks):
            pairs = product(mains, drinks)
            return list(map(" + ".join, pairs))
    incorrectSolutions:
      - |
        from itertools import product

        def list_deals(mains, drinks):
            pairs = zip(mains, drinks)
            return [f"{a} + {b}" for a, b in pairs]
    expectedConcepts:
      anyOf: [library:itertools]
      message: That works. Can you let `itertools.product()` make the pairs for you?
    tests:
      - testCode: print(list_deals(["wrap"], ["tea", "cola"]))
        expectedStdout: "['wrap + tea', 'wrap + cola']"
      - testCode: print(list_deals(["pie"], []))
        expectedStdout: '[]'
      - testCode: print(list_deals(["b", "a"], ["d", "c"]))
        expectedStdout: "['b + d', 'b + c', 'a + d', 'a + c']"
        hidden: true
    hints:
      - You want one item from each list, in every possible way.
      - Start with `from itertools import product`. Then `product(mains, drinks)` gives pairs that you can unpack.
      - Build `f"{a} + {b}"` for each `a, b` in the product.

  - id: pick-the-tool
    kind: quiz
    format: fill-gaps
    title: Pick the tool
    body: |
      List every way to choose two different toppings. Their order makes no
      difference.
    code: |
      import itertools
      tops = ["ham", "egg", "corn"]
      pick = itertools.____
      for pair in pick(tops, ____):
          print(" & ".join(pair))
    answer: [combinations, '2']
    distractors: [permutations, product, '3']
    expectedOutput: |
      ham & egg
      ham & corn
      egg & corn
    explanation: '`combinations()` gives each group once. `permutations()` would list both ham & egg and egg & ham.'

  - id: more-loops
    kind: code
    title: More in the box
    body: |
      `itertools` has other loops that you would otherwise write by hand.
      `pairwise()` gives each item with the next one, and `accumulate()` gives
      a running total.
    code: |
      from itertools import accumulate, pairwise

      stops = ["home", "bank", "gym"]
      for start, end in pairwise(stops):
          print(start, "to", end)

      print(list(accumulate([5, 10, 20])))
    expectedOutput: |
      home to bank
      bank to gym
      [5, 15, 35]

  - id: shortest-round
    kind: exercise
    title: The shortest round
    body: |
      A courier starts at `(0, 0)`, visits every stop in any order, and comes
      back. Streets form a grid, so a leg's length is the difference in `x`
      plus the difference in `y`, both counted as positive.

      Write `find_shortest(stops)` to return the length of the shortest round.
      There are up to six `(x, y)` stops, or none.

      `[(2, 0), (0, 2), (2, 2)]` gives `8`.
    starterCode: ''
    solution: |
      from itertools import pairwise, permutations

      def measure_route(route):
          length = 0
          for start, end in pairwise(route):
              length += abs(start[0] - end[0])
              length += abs(start[1] - end[1])
          return length

      def find_shortest(stops):
          depot = [(0, 0)]
          lengths = []
          for order in permutations(stops):
              route = depot + list(order) + depot
              lengths.append(measure_route(route))
          return min(lengths)
    otherSolutions:
      - |
        def find_shortest(stops, x=0, y=0):
            if not stops:
                return abs(x) + abs(y)
            return min(
                abs(a - x) + abs(b - y)
                + find_shortest(
                    set(stops) - {(a, b)}, a, b)
                for a, b in stops)
    incorrectSolutions:
      - |
        from itertools import pairwise, permutations

        def measure_route(route):
            length = 0
            for start, end in pairwise(route):
                length += abs(start[0] - end[0])
                length += abs(start[1] - end[1])
            return length

        def find_shortest(stops):
            depot = [(0, 0)]
            lengths = []
            for order in permutations(stops):
                route = depot + list(order)
                lengths.append(measure_route(route))
            return min(lengths)
      - |
        from itertools import pairwise, permutations

        def measure_route(route):
            length = 0
            for start, end in pairwise(route):
                length += abs(start[0] - end[0])
                length += abs(start[1] - end[1])
            return length

        def find_shortest(stops):
            depot = [(0, 0)]
            lengths = []
            for order in permutations(stops):
                route = depot + list(order) + depot
                lengths.append(measure_route(route))
            return lengths[0]
    expectedConcepts:
      anyOf: [library:itertools]
      message: That works. Can you let `itertools.permutations()` list the orders for you?
    tests:
      - testCode: |
          stops = [(2, 0), (0, 2), (2, 2)]
          print(find_shortest(stops))
        expectedStdout: '8'
      - testCode: print(find_shortest([(3, -4)]))
        expectedStdout: '14'
      - testCode: print(find_shortest([]))
        expectedStdout: '0'
        hidden: true
      - testCode: |
          stops = [(5, 1), (-2, 3), (4, 4),
                   (-1, -1), (2, 6)]
          print(find_shortest(stops))
        expectedStdout: '28'
        hidden: true
    hints:
      - Try every order, measure each, and keep the smallest. A helper can measure one route.
      - Loop over `permutations(stops)`, and put `(0, 0)` at both ends. `pairwise()` then gives you the legs.
      - One leg is `abs(start[0] - end[0]) + abs(start[1] - end[1])`.

cards:
  - id: groups-or-orders
    stepId: permutations-and-product
    front: How do `combinations()` and `permutations()` differ?
    back: '`combinations()` ignores order, so each group appears once. `permutations()` gives every order.'
  - id: one-from-each
    stepId: permutations-and-product
    front: Which `itertools` function pairs every size with every colour?
    back: '`product(sizes, colours)`'
  - id: neighbouring-pairs
    stepId: more-loops
    front: What does `pairwise([1, 2, 3])` give?
    back: '`(1, 2)` and then `(2, 3)`: each item with the next.'
