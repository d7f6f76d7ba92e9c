id: args-and-kwargs
title: '*args and **kwargs'
xp: 10
introducedConcepts: [syntax:variadic]
steps:
  - id: any-number-of-arguments
    kind: code
    title: How does print() do it?
    body: |
      `print()` takes as many values as you care to give it. Your own
      functions can too.

      Put a `*` before a parameter, and it collects any remaining
      **positional arguments**, the ones passed without a name, in a tuple.
      Ordinary parameters come first, and are filled first.

      ```diagram
      kind: objects
      code: table, dishes = 4, ("dal", "rice", "naan")
      names: [table, dishes]
      highlight: [dishes]
      caption: The parameters during the first call.
      ```

      > You'll often see this written `*args`, short for arguments. The star does the work, and the name is up to you.
    code: |
      def show_order(table, *dishes):
          print(table, dishes)

      show_order(4, "dal", "rice", "naan")
      show_order(9)
    expectedOutput: |
      4 ('dal', 'rice', 'naan')
      9 ()

  - id: count-the-extras
    kind: quiz
    title: How many passengers?
    code: |
      def count_seats(driver, *others):
          return len(others)

      print(count_seats("Di", "Ty", "Jo"))
    isOutputPrediction: true
    choices: ['1', '2', '3', 'TypeError']
    correctIndex: 1
    explanation: '`driver` takes `"Di"`, and `others` collects the rest as `("Ty", "Jo")`.'
    choiceExplanations:
      - '`others` is one tuple, but `len()` counts the items inside it.'
      - ''
      - The ordinary parameter takes its argument first.
      - With a starred parameter, there can't be too many positional arguments.

  - id: split-the-bill
    kind: exercise
    title: Split the bill
    body: |
      Write `split_bill`. Its first argument is the number of people, and
      any number of prices can follow, or none. It returns the total of the
      prices divided by the number of people, with no rounding.

      `split_bill(2, 12, 8, 5)` returns `12.5`.
    starterCode: ''
    solution: |
      def split_bill(people, *prices):
          return sum(prices) / people
    incorrectSolutions:
      - |
        def split_bill(people, prices):
            return sum(prices) / people
      - |
        def split_bill(*prices):
            return sum(prices) / prices[0]
    tests:
      - testCode: print(split_bill(2, 12, 8, 5))
        expectedStdout: '12.5'
      - testCode: print(split_bill(4, 25))
        expectedStdout: '6.25'
      - testCode: print(split_bill(3) == 0)
        expectedStdout: 'True'
        hidden: true
    expectedConcepts:
      anyOf: [syntax:variadic]
      message: That works. Can you collect the prices with a starred parameter?
    hints:
      - You need one ordinary parameter, then one that collects all the rest.
      - Start with `def split_bill(people, *prices):`. Inside, `prices` is a tuple.
      - The body is `return sum(...) / people`, with no star.

  - id: any-keywords
    kind: code
    title: Two stars for named arguments
    body: |
      Two stars collect any remaining **keyword arguments**, the ones passed
      as `name=value`, in a dictionary. Each name becomes a string key.

      This parameter always goes last. By custom it's called `**kwargs`,
      but a name that says what it holds is often clearer.
    code: |
      def show_advert(item, **details):
          print("For sale:", item)
          print(details)

      show_advert("bike", gears=7, age=2)
    expectedOutput: |
      For sale: bike
      {'gears': 7, 'age': 2}

  - id: build-a-query
    kind: exercise
    title: The end of a web address
    body: |
      A search page carries your choices in its address, as `name=value`
      pairs joined by `&`.

      `make_query(town="Bath", beds=2)` should return `"town=Bath&beds=2"`,
      and it should accept **any** keyword arguments. Fix the first line,
      and fill in the missing loop.
    starterCode: |
      def make_query(options):
          parts = []
          # Append one string per option
          return "&".join(parts)
    solution: |
      def make_query(**options):
          parts = []
          for key, value in options.items():
              parts.append(f"{key}={value}")
          return "&".join(parts)
    incorrectSolutions:
      - |
        def make_query(*options):
            return "&".join(options)
      - |
        def make_query(**options):
            parts = []
            for key, value in options.items():
                parts.append(key + "=" + value)
            return "&".join(parts)
    tests:
      - testCode: print(make_query(town="Bath", beds=2))
        expectedStdout: town=Bath&beds=2
      - testCode: print(make_query(page=3))
        expectedStdout: page=3
      - testCode: print(make_query(z=1, a="x", m=0))
        expectedStdout: z=1&a=x&m=0
        hidden: true
    hints:
      - '`options` needs to collect keyword arguments. Then it is an ordinary dictionary.'
      - Write `**options` in the `def` line, and loop with `for key, value in options.items():`.
      - Inside the loop, write `parts.append(f"{key}={...}")`.

  - id: stars-in-a-call
    kind: code
    title: The same stars, in reverse
    body: |
      In a `def`, stars collect. In a **call**, they unpack. One star passes
      each item of a list or tuple as an argument of its own. Two stars pass
      a dictionary's pairs as keyword arguments.

      So the last line here means `print(4, 19, 33, sep="-")`.
    code: |
      balls = [4, 19, 33]
      print(balls)
      print(*balls)

      style = {"sep": "-"}
      print(*balls, **style)
    expectedOutput: |
      [4, 19, 33]
      4 19 33
      4-19-33

  - id: pass-a-tuple
    kind: quiz
    format: fill-gaps
    title: Unpack the arguments
    body: Print the area of each room.
    code: |
      def get_area(width, length):
          return width * length

      hall = (3, 4)
      den = {"width": 2, "length": 5}
      print(get_area(____))
      print(get_area(____))
    answer: ['*hall', '**den']
    distractors: [hall, '**hall', '*den']
    expectedOutput: |
      12
      10
    explanation: One star spreads a tuple's items into arguments. A dictionary needs two, because one star would pass only its keys.

cards:
  - id: args-type
    stepId: any-number-of-arguments
    front: Inside `def show_order(*args):`, what does `args` hold?
    back: A tuple of all the positional arguments.
  - id: kwargs-type
    stepId: any-keywords
    front: Inside `def show_advert(**kwargs):`, what does `kwargs` hold?
    back: A dictionary of the keyword arguments, with their names as its keys.
  - id: star-in-call
    stepId: stars-in-a-call
    front: What does the star do in the call `print(*items)`?
    back: It unpacks `items`, passing each item as a separate argument.
