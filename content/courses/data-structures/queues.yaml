id: queues
title: Queues
xp: 10
introducedConcepts: [module:collections]
steps:
  - id: first-in-first-out
    kind: text
    title: First come, first served
    body: |
      A stack would be an unfair way to run a post office. In a **queue**,
      items join at the back and leave from the front: first in, first out.

      ```diagram
      kind: cells
      code: waiting = ["Ife", "Tom", "Mei"]
      value: waiting
      indexes: none
      pointers: { front: 0, back: -1 }
      highlight: '0'
      caption: Ife joined first, so she leaves first.
      ```

      A list can do it with `pop(0)`, but then every other item has to shuffle
      up one place. That is O(n) for each person served.

      Python has a container that is O(1) at both ends: the **deque**, said
      "deck".

  - id: deque
    kind: code
    title: Join the back, leave the front
    body: |
      `deque` comes from the `collections` module. `append()` joins the back,
      and `popleft()` removes and returns the item at the front.

      As with a list, you can use `len()`, `in`, `[0]` and `for`, and an empty
      one counts as false.
    code: |
      from collections import deque

      waiting = deque(["Ife", "Tom"])
      waiting.append("Mei")

      print("Serving", waiting.popleft())
      print("Next is", waiting[0])
      print(list(waiting))
    expectedOutput: |
      Serving Ife
      Next is Tom
      ['Tom', 'Mei']

  - id: read-the-queue
    kind: quiz
    format: match-pairs
    title: Who is where?
    code: |
      from collections import deque
      line = deque(["Al", "Bo"])
      line.append("Cy")
      served = line.popleft()
    pairs:
      - [served, '"Al"']
      - ['line[0]', '"Bo"']
      - ['line[-1]', '"Cy"']
    explanation: Al had waited longest and was served. That puts Bo at the front, with Cy at the back.

  - id: rota-turns
    kind: exercise
    title: Whose turn is it?
    body: |
      A household keeps its washing-up rota in a deque. Complete `take_turn`
      so that it moves the person at the front to the back, and returns their
      name. The rota is never empty.
    starterCode: |
      from collections import deque

      def take_turn(rota):
          # Front to back
    solution: |
      from collections import deque

      def take_turn(rota):
          name = rota.popleft()
          rota.append(name)
          return name
    otherSolutions:
      - |
        from collections import deque

        def take_turn(rota):
            rota.rotate(-1)
            return rota[-1]
    incorrectSolutions:
      - |
        from collections import deque

        def take_turn(rota):
            name = rota.pop()
            rota.append(name)
            return name
      - |
        from collections import deque

        def take_turn(rota):
            name = rota.popleft()
            return name
    tests:
      - testCode: |
          rota = deque(["Jo", "Sam", "Lee"])
          print(take_turn(rota))
          print(list(rota))
        expectedStdout: |
          Jo
          ['Sam', 'Lee', 'Jo']
      - testCode: print(take_turn(deque(["Kit"])))
        expectedStdout: Kit
      - testCode: |
          rota = deque(["A", "B"])
          for day in range(3):
              print(take_turn(rota))
        expectedStdout: |
          A
          B
          A
        hidden: true
    hints:
      - The same person leaves the queue and joins it again.
      - Keep the result of `popleft()` in a variable, as you need it twice.
      - After `name = rota.popleft()`, call `rota.append(name)` and return `name`.

  - id: work-through-it
    kind: code
    title: Work that makes more work
    body: |
      `while queue:` keeps going until nothing is left, even if more joins
      along the way.

      This printer does one page of a job, then sends the rest to the back. A
      short job never gets stuck behind a long one.
    code: |
      from collections import deque

      jobs = deque([("essay", 3), ("map", 1)])
      while jobs:
          name, pages = jobs.popleft()
          print("A page of", name)
          if pages > 1:
              jobs.append((name, pages - 1))
    expectedOutput: |
      A page of essay
      A page of map
      A page of essay
      A page of essay

  - id: serve-in-order
    kind: quiz
    format: fill-gaps
    title: Serve them in order
    body: |
      Add an order, then make every drink in the order in which it was asked
      for.
    code: |
      from collections import deque
      orders = deque(["tea"])
      orders.____("latte")
      ____ orders:
          print(orders.____())
    answer: [append, while, popleft]
    distractors: [pop, if]
    expectedOutput: |
      tea
      latte
    explanation: '`append()` and `popleft()` work at opposite ends, and `while` carries on until the queue is empty.'

  - id: shared-charger
    kind: exercise
    title: Share the charger
    body: |
      Cars queue for one charger. Each gets up to 30 minutes, then rejoins the
      back if it needs more.

      Write `charge_cars(cars)`. It takes a list of `(name, minutes)` pairs in
      queue order. As each car finishes, **print** its name and the minutes
      since charging began.

      `[("van", 40), ("taxi", 20)]` prints:

      ```output
      taxi 50
      van 60
      ```
    starterCode: ''
    solution: |
      from collections import deque

      def charge_cars(cars):
          queue = deque(cars)
          clock = 0
          while queue:
              name, need = queue.popleft()
              clock += min(need, 30)
              if need > 30:
                  queue.append((name, need - 30))
              else:
                  print(name, clock)
    otherSolutions:
      - |
        def charge_cars(cars):
            clock = 0
            while cars:
                later = []
                for name, need in cars:
                    if need <= 30:
                        clock += need
                        print(name, clock)
                    else:
                        clock += 30
                        later += [(name, need - 30)]
                cars = later
    incorrectSolutions:
      - |
        from collections import deque

        def charge_cars(cars):
            queue = deque(cars)
            clock = 0
            while queue:
                name, need = queue.popleft()
                clock += 30
                if need > 30:
                    queue.append((name, need - 30))
                else:
                    print(name, clock)
      - |
        from collections import deque

        def charge_cars(cars):
            queue = deque(cars)
            clock = 0
            while queue:
                name, need = queue.popleft()
                clock += min(need, 30)
                if need >= 30:
                    queue.append((name, need - 30))
                else:
                    print(name, clock)
    expectedConcepts:
      anyOf: [library:collections]
      message: That works. Can you keep the cars in a `deque`, which stays quick however long the queue is?
    tests:
      - testCode: charge_cars([("van", 40), ("taxi", 20)])
        expectedStdout: |
          taxi 50
          van 60
      - testCode: charge_cars([("bus", 30), ("cab", 5)])
        expectedStdout: |
          bus 30
          cab 35
      - testCode: charge_cars([("a", 95), ("b", 31)])
        expectedStdout: |
          b 91
          a 126
        hidden: true
      - testCode: |
          charge_cars([])
          charge_cars([("c", 1)])
        expectedStdout: c 1
        hidden: true
    hints:
      - Keep a clock, and a queue of cars with the minutes that each still needs.
      - In `while queue:`, take the front car and add `min(need, 30)` to the clock.
      - If `need > 30`, append `(name, need - 30)`. Otherwise print the name and the clock.

cards:
  - id: queue-order
    stepId: first-in-first-out
    front: Which item leaves a **queue** first?
    back: 'The one that has waited longest: first in, first out.'
  - id: why-not-a-list
    stepId: first-in-first-out
    front: Why is `pop(0)` slow on a long list?
    back: Every other item has to move up one place, which is O(n).
  - id: import-deque
    stepId: deque
    front: Which line imports the container that is made for queues?
    back: '`from collections import deque`'
