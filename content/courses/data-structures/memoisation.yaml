id: memoisation
title: Memoisation
xp: 10
introducedConcepts: [syntax:from-import, syntax:decorator, module:functools]
steps:
  - id: same-question-again
    kind: code
    title: The same question, again
    body: |
      You climb stairs one or two at a time. How many ways are there up 20
      stairs? Your first stride leaves 19 or 18, so add the ways for those.

      ```diagram
      kind: tree
      code: |
        def up(n):
            return 1 if n <= 1 else up(n - 1) + up(n - 2)
        up(4)
      calls: up
      highlight: up(2)
      caption: To go up 4 stairs, the answer for 2 is worked out twice.
      ```

      The answer is right, but look at the number of calls. The same small
      questions are worked out over and over.
    code: |
      calls = []

      def count_ways(stairs):
          calls.append(stairs)
          if stairs <= 1:
              return 1
          short = count_ways(stairs - 1)
          long = count_ways(stairs - 2)
          return short + long

      print(count_ways(20), "ways")
      print(len(calls), "calls")
      print(len(set(calls)), "different")
    expectedOutput: |
      10946 ways
      21891 calls
      21 different

  - id: keep-a-memo
    kind: code
    title: Write the answer down
    body: |
      Keep each answer in a dictionary, under the argument that produced it.
      Do the work only if the answer isn't there yet.

      This is **memoisation**, from "memo". Each question is now worked out
      once. Without it, 80 stairs would take longer than a lifetime.
    code: |
      memo = {}

      def count_ways(stairs):
          if stairs <= 1:
              return 1
          if stairs not in memo:
              short = count_ways(stairs - 1)
              long = count_ways(stairs - 2)
              memo[stairs] = short + long
          return memo[stairs]

      print(count_ways(80))
    expectedOutput: |
      37889062373143906

  - id: work-only-once
    kind: quiz
    format: fill-gaps
    title: Only once
    body: Make `Working` appear only once.
    code: |
      memo = {}
      def get_area(side):
          if side ____ memo:
              print("Working")
              memo[____] = side * side
          return memo[side]
      print(get_area(4), get_area(4))
    answer: [not in, side]
    distractors: [in, '"side"', memo]
    expectedOutput: |
      Working
      16 16
    explanation: The argument is the key. The second call finds 4 in the memo and skips the work.

  - id: cache
    kind: code
    title: Let Python keep the memo
    body: |
      `from functools import cache` fetches one name from a module, so you can
      use it with no `functools.` in front.

      Put `@cache` above a function and Python keeps the memo for you. A line
      starting with `@` is a **decorator**: it changes how the definition
      below it behaves.

      The arguments become keys, so they can't be lists.
    code: |
      from functools import cache

      @cache
      def get_quote(miles):
          print("Working out", miles)
          return 3 + miles * 2

      print(get_quote(5))
      print(get_quote(5))
    expectedOutput: |
      Working out 5
      13
      13

  - id: safe-to-cache
    kind: quiz
    title: Which is safe to cache?
    body: |
      A cached function gives its first answer again whenever the arguments
      are the same. Which job suits that?
    choices:
      - Rolling a dice with a given number of sides
      - Counting the vowels in a word
      - Asking someone for a PIN
      - Printing a receipt
    correctIndex: 1
    explanation: The answer depends only on the argument, so it never goes out of date.
    choiceExplanations:
      - Every roll would be the same as the first.
      - ''
      - It would ask once, and then reuse that answer for everybody.
      - The body is skipped on a repeat call, so a second copy would never appear.

  - id: cache-the-lookup
    kind: exercise
    title: Look it up once
    body: |
      Imagine that `get_zone` is slow. Use `cache` so that it looks up each
      postcode only once, however often it is asked.
    starterCode: |
      def get_zone(postcode):
          print("Looking up", postcode)
          return postcode.split()[0]
    solution: |
      from functools import cache

      @cache
      def get_zone(postcode):
          print("Looking up", postcode)
          return postcode.split()[0]
    otherSolutions:
      - |
        import functools

        @functools.lru_cache
        def get_zone(postcode):
            print("Looking up", postcode)
            return postcode.split()[0]
    incorrectSolutions:
      - |
        from functools import cache

        def get_zone(postcode):
            print("Looking up", postcode)
            return postcode.split()[0]
    expectedConcepts:
      anyOf: [library:functools]
      message: That works. Can you let `@cache` keep the memo for you?
    tests:
      - testCode: |
          print(get_zone("M1 4BT"))
          print(get_zone("M1 4BT"))
        expectedStdout: |
          Looking up M1 4BT
          M1
          M1
      - testCode: print(get_zone("E8 2NP"))
        expectedStdout: |
          Looking up E8 2NP
          E8
      - testCode: |
          for code in ["A 1", "B 2", "A 1"]:
              print(get_zone(code))
        expectedStdout: |
          Looking up A 1
          A
          Looking up B 2
          B
          A
        hidden: true
    hints:
      - The function's body doesn't need to change.
      - Import `cache` from `functools`, and use it as a decorator.
      - Write `from functools import cache`, then `@cache` on the line above `def`.

  - id: cached-calls
    kind: quiz
    format: order-lines
    title: Put the cache in place
    body: Make `Baking` appear only once.
    code: |
      from functools import cache
      @cache
      def bake(tins):
          print("Baking")
          return tins * 12
    trailingCode: |
      print(bake(2) + bake(2))
    expectedOutput: |
      Baking
      48
    explanation: Import the decorator first, then put it directly above the `def`.

  - id: fewest-boxes
    kind: exercise
    title: The fewest boxes
    body: |
      A bakery packs rolls in boxes of 4, 6 or 9. Write `count_boxes(rolls)`
      to return the fewest full boxes that hold **exactly** that many, or
      `None` if it can't be done.

      12 rolls take `2` boxes, 0 take `0`, and 7 give `None`.

      Try each size as the first box, and use recursion for the rest. Orders
      go up to 300 rolls, so memoise it.
    starterCode: ''
    solution: |
      from functools import cache

      @cache
      def count_boxes(rolls):
          if rolls == 0:
              return 0
          options = []
          for size in [4, 6, 9]:
              if size <= rolls:
                  rest = count_boxes(rolls - size)
                  if rest is not None:
                      options.append(rest + 1)
          return min(options) if options else None
    otherSolutions:
      - |
        def count_boxes(rolls):
            best = {0: 0}
            for n in range(1, rolls + 1):
                found = [best[n - size] + 1
                         for size in (4, 6, 9)
                         if n - size in best]
                if found:
                    best[n] = min(found)
            return best.get(rolls)
    incorrectSolutions:
      - |
        from functools import cache

        @cache
        def count_boxes(rolls):
            if rolls == 0:
                return 0
            options = []
            for size in [4, 6, 9]:
                if size <= rolls:
                    rest = count_boxes(rolls - size)
                    if rest:
                        options.append(rest + 1)
            return min(options) if options else None
      - |
        from functools import cache

        @cache
        def count_boxes(rolls):
            if rolls == 0:
                return 0
            options = []
            for size in [4, 6, 9]:
                if size <= rolls:
                    rest = count_boxes(rolls - size)
                    if rest is not None:
                        options.append(rest + 1)
            return options[0] if options else None
    expectedConcepts:
      anyOf: [syntax:recursion]
      message: That works. Can you do it with recursion and a memo too?
    tests:
      - testCode: print(count_boxes(12))
        expectedStdout: '2'
      - testCode: print(count_boxes(7))
        expectedStdout: None
      - testCode: print(count_boxes(0))
        expectedStdout: '0'
      - testCode: |
          for rolls in [4, 5, 9, 11, 20, 36]:
              print(count_boxes(rolls))
        expectedStdout: |
          1
          None
          1
          None
          4
          4
        hidden: true
      - testCode: print(count_boxes(300))
        expectedStdout: '34'
        timeoutExplanation: There are only 300 different questions, but plain recursion asks them trillions of times. Remember each answer.
    hints:
      - After one box of 4, you have the same problem with 4 fewer rolls. The base case is 0 rolls.
      - For each size that fits, call `count_boxes(rolls - size)`. Unless that is `None`, add 1 and keep it in a list of options.
      - End with `return min(options) if options else None`, and put `@cache` above the function.

cards:
  - id: what-is-memoisation
    stepId: keep-a-memo
    front: What is **memoisation**?
    back: Storing a function's result under its arguments, so that each is worked out only once.
  - id: cache-decorator
    stepId: cache
    front: Which decorator memoises a function, and where is it from?
    back: '`@cache`, from the `functools` module.'
  - id: when-to-cache
    stepId: safe-to-cache
    front: What kind of function is safe to cache?
    back: One that only returns a result, and always the same one for the same arguments.
