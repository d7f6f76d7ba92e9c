id: heaps
title: Heaps
xp: 10
introducedConcepts: [module:heapq]
steps:
  - id: most-urgent-first
    kind: text
    title: Most urgent first
    body: |
      A plumber takes the most urgent job next, and new jobs keep arriving.
      Sorting the whole list after every call would be wasted work.

      A **heap** is a list kept in just enough order. Lay it out row by row as
      a family tree, and no item is bigger than the ones below it.

      ```diagram
      kind: tree
      code: days = [2, 4, 7, 9, 5]
      heap: days
      highlight: '2'
      title: '[2, 4, 7, 9, 5]'
      ```

      So the smallest is always on top, at index 0. Adding or removing an item
      tidies only one branch, which is O(log n).

  - id: push-and-pop
    kind: code
    title: Push and pop
    body: |
      The `heapq` module treats an ordinary list as a heap. `heapify()`
      arranges it, `heappush()` adds an item, and `heappop()` removes and
      returns the smallest.

      Notice that the list isn't sorted. Only index 0 is promised.
    code: |
      import heapq

      days = [9, 4, 7, 5]
      heapq.heapify(days)
      heapq.heappush(days, 2)
      print(days)

      print(heapq.heappop(days))
      print(heapq.heappop(days))
    expectedOutput: |
      [2, 4, 7, 9, 5]
      2
      4

  - id: append-breaks-it
    kind: quiz
    format: select-line
    title: Not the smallest
    body: This should print the lowest quote, including the late one.
    code: |
      import heapq
      quotes = [80, 60, 95]
      heapq.heapify(quotes)
      quotes.append(45)
      print(quotes[0])
    expectedOutput: '45'
    actualOutput: '60'
    corrections:
      - { line: 4, code: 'heapq.heappush(quotes, 45)' }
      - { line: 5, code: print(min(quotes)) }
    explanation: '`append()` knows nothing about heaps, so 45 stays at the end. `heappush()` moves it up to its place.'

  - id: priority-queue
    kind: code
    title: Give each job a priority
    body: |
      Tuples are compared by their first items, then by their second if those
      tie. So push `(priority, item)` pairs, and the lowest number comes out
      first.

      This is called a **priority queue**. Commas let one import fetch several
      names.

      > Want the biggest first? Push the number with a minus sign.
    code: |
      from heapq import heappop, heappush

      jobs = []
      heappush(jobs, (3, "dripping tap"))
      heappush(jobs, (1, "burst pipe"))
      heappush(jobs, (2, "cold shower"))
      while jobs:
          priority, job = heappop(jobs)
          print(priority, job)
    expectedOutput: |
      1 burst pipe
      2 cold shower
      3 dripping tap

  - id: nearest-taxi
    kind: quiz
    format: fill-gaps
    title: Send the nearest taxi
    body: |
      Zoe is 2 minutes away. Add her to the heap, then take the nearest
      driver.
    code: |
      import heapq
      cabs = [(6, "Abe")]
      heapq.____(cabs, ____)
      print(heapq.____(cabs))
    answer: [heappush, '(2, "Zoe")', heappop]
    distractors: ['("Zoe", 2)', heapify]
    expectedOutput: (2, 'Zoe')
    explanation: The number to compare goes first in the tuple, and `heappop()` returns the pair with the lowest.

  - id: cheapest-few
    kind: exercise
    title: The cheapest few
    body: |
      Complete `take_cheapest` to return a list of the `count` lowest fares,
      cheapest first. Use `heapq`, with no sorting. There are always enough
      fares, and you may change the list.

      `take_cheapest([50, 20, 90, 35], 2)` returns `[20, 35]`.
    starterCode: |
      # Add the import here

      def take_cheapest(fares, count):
          # Make a heap, then pop from it
    solution: |
      from heapq import heapify, heappop

      def take_cheapest(fares, count):
          heapify(fares)
          cheapest = []
          for turn in range(count):
              cheapest.append(heappop(fares))
          return cheapest
    otherSolutions:
      - |
        import heapq

        def take_cheapest(fares, count):
            return heapq.nsmallest(count, fares)
    incorrectSolutions:
      - |
        from heapq import heapify, heappop

        def take_cheapest(fares, count):
            cheapest = []
            for turn in range(count):
                cheapest.append(heappop(fares))
            return cheapest
    expectedConcepts:
      anyOf: [library:heapq]
      noneOf: [builtin:sorted, method:sort]
      message: That works. Can you let the heap find each lowest fare for you?
    tests:
      - testCode: print(take_cheapest([50, 20, 90, 35], 2))
        expectedStdout: '[20, 35]'
      - testCode: print(take_cheapest([8], 0))
        expectedStdout: '[]'
      - testCode: print(take_cheapest([1, 9, 2, 9, 9, 2], 4))
        expectedStdout: '[1, 2, 2, 9]'
        hidden: true
    hints:
      - Each pop from a heap gives the smallest item that is left.
      - Import `heapify` and `heappop` from `heapq`. Call `heapify(fares)` once, then loop `count` times.
      - In the loop, write `cheapest.append(heappop(fares))`.

  - id: vets-waiting-room
    kind: exercise
    title: The waiting room
    body: |
      Write `run_clinic(events)` for a vet. Each event in the list is a
      string:

      - `"Rex 2"` means that Rex arrives with priority 2.
      - `"next"` calls in the waiting pet with the lowest number. **Print**
        its name, or `Nobody` if none is waiting.

      Pets with the same priority go in order of arrival.
      `["Rex 2", "Tib 1", "next"]` prints `Tib`.
    starterCode: ''
    solution: |
      from heapq import heappop, heappush

      def run_clinic(events):
          waiting = []
          for order, event in enumerate(events):
              if event != "next":
                  name, level = event.split()
                  pet = (int(level), order, name)
                  heappush(waiting, pet)
              elif waiting:
                  print(heappop(waiting)[2])
              else:
                  print("Nobody")
    otherSolutions:
      - |
        def run_clinic(events):
            pets = []
            for event in events:
                pets.sort(key=lambda p: int(p[1]))
                if event != "next":
                    pets.append(event.split())
                elif pets:
                    print(pets.pop(0)[0])
                else:
                    print("Nobody")
    incorrectSolutions:
      - |
        from heapq import heappop, heappush

        def run_clinic(events):
            waiting = []
            for order, event in enumerate(events):
                if event != "next":
                    name, level = event.split()
                    pet = (int(level), 0, name)
                    heappush(waiting, pet)
                elif waiting:
                    print(heappop(waiting)[2])
                else:
                    print("Nobody")
      - |
        from heapq import heappop, heappush

        def run_clinic(events):
            waiting = []
            for order, event in enumerate(events):
                if event != "next":
                    name, level = event.split()
                    pet = (level, order, name)
                    heappush(waiting, pet)
                elif waiting:
                    print(heappop(waiting)[2])
                else:
                    print("Nobody")
    expectedConcepts:
      anyOf: [library:heapq]
      message: That works. Can you keep the waiting pets in a heap, with `heapq`?
    tests:
      - testCode: run_clinic(["Rex 2", "Tib 1", "next"])
        expectedStdout: Tib
      - testCode: |
          run_clinic(["Zip 1", "Ace 1", "next",
                      "next", "next"])
        expectedStdout: |
          Zip
          Ace
          Nobody
      - testCode: |
          run_clinic(["next", "A 10", "B 9", "next",
                      "C 1", "next", "next"])
        expectedStdout: |
          Nobody
          B
          C
          A
        hidden: true
    hints:
      - Keep a heap of tuples. What should be compared first, and what breaks a tie?
      - '`enumerate()` numbers the events, which gives you the order of arrival. Convert the priority with `int()`.'
      - Push `(int(level), order, name)`, and print `heappop(waiting)[2]`.

cards:
  - id: heap-promise
    stepId: most-urgent-first
    front: Where is the smallest item of a heap?
    back: At index 0. The rest of the list isn't fully sorted.
  - id: heap-functions
    stepId: push-and-pop
    front: Which `heapq` functions add an item and remove the smallest?
    back: '`heappush(heap, item)` and `heappop(heap)`.'
  - id: priority-pairs
    stepId: priority-queue
    front: How do you store jobs in a heap so that they come out by priority?
    back: As `(priority, job)` tuples. The lowest number comes out first.
