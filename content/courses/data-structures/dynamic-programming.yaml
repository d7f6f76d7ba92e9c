id: dynamic-programming
title: Dynamic programming
xp: 10
steps:
  - id: smallest-first
    kind: code
    title: Start from the bottom
    body: |
      Memoisation starts with the big question and works down. You can also
      start with the smallest, and fill a **table** of answers upwards, with
      no recursion at all.

      Here are the stairs again. `ways[n]` is the number of ways up `n`
      stairs, built from the two entries before it.

      ```diagram
      kind: cells
      value: ways
      highlight: '[4, 5]'
      pointers: { 5 + 8: 6 }
      ```

      The grand name for this is **dynamic programming**.
    code: |
      ways = [1, 1]
      for n in range(2, 7):
          ways.append(ways[n - 1] + ways[n - 2])

      print(ways)
      print(ways[6], "ways up 6 stairs")
    expectedOutput: |
      [1, 1, 2, 3, 5, 8, 13]
      13 ways up 6 stairs

  - id: longer-strides
    kind: quiz
    format: fill-gaps
    title: Longer strides
    body: Now each stride is **one** stair or **three**. Fill the table.
    code: |
      ways = [1, 1, 1]
      for n in range(3, 7):
          short = ways[____]
          long = ways[____]
          ways.append(short ____ long)
      print(ways)
    answer: [n - 1, n - 3, '+']
    distractors: [n - 2, n, '*']
    otherAnswers: [[n - 3, n - 1, '+']]
    expectedOutput: '[1, 1, 1, 2, 3, 4, 6]'
    explanation: Your last stride began one stair down or three stairs down, so add the ways of reaching each.

  - id: broken-stairs
    kind: exercise
    title: Mind the broken stair
    body: |
      You climb one or two stairs at a time, but must not tread on any stair in
      the set `broken`. So far, `count_ways` always adds the last two entries.
      Change it to allow for broken stairs.

      With 3 stairs and stair 2 broken, there is only `1` way. If the top
      stair is broken, there are `0`.
    starterCode: |
      def count_ways(stairs, broken):
          ways = [1]
          for n in range(1, stairs + 1):
              ways.append(sum(ways[-2:]))
          return ways[stairs]
    solution: |
      def count_ways(stairs, broken):
          ways = [1]
          for n in range(1, stairs + 1):
              if n in broken:
                  ways.append(0)
              else:
                  ways.append(sum(ways[-2:]))
          return ways[stairs]
    otherSolutions:
      - |
        def count_ways(stairs, broken):
            a, b = 0, 1
            for n in range(1, stairs + 1):
                a, b = b, a + b
                if n in broken:
                    b = 0
            return b
    incorrectSolutions:
      - |
        def count_ways(stairs, broken):
            ways = [1]
            for n in range(1, stairs + 1):
                if n in broken:
                    continue
                else:
                    ways.append(sum(ways[-2:]))
            return ways[stairs]
    tests:
      - testCode: print(count_ways(3, {2}))
        expectedStdout: '1'
      - testCode: print(count_ways(4, {4}))
        expectedStdout: '0'
      - testCode: print(count_ways(5, set()))
        expectedStdout: '8'
        hidden: true
      - testCode: print(count_ways(10, {1, 6}))
        expectedStdout: '9'
        hidden: true
    hints:
      - In how many ways can you end up standing on a broken stair?
      - A broken stair still needs its entry in the table, so that the later indexes stay right.
      - If `n in broken`, append `0`. Otherwise append the sum as before.

  - id: three-questions
    kind: text
    title: Three questions
    body: |
      Tables can find the **best** way too. Say you are crossing a river on
      stones, one or two at a time, and each stone has a toll. Ask:

      - What does an entry mean? The cheapest way to reach that stone.
      - Which entries are obvious? The first two, as you can jump straight to
        either.
      - How do the rest follow? Take the cheaper of the two entries before,
        and add this stone's toll.

      ```diagram
      kind: table
      code: |
        tolls = [3, 8, 1]
        best = tolls[:2] + [min(tolls[:2]) + tolls[2]]
      value: list(zip(tolls, best))
      columns: [Toll, Cheapest]
      highlightColumns: [1]
      ```

  - id: stepping-stones
    kind: quiz
    format: order-lines
    title: Cross the river
    body: Fill in the cheapest cost of reaching each stone.
    leadingCode: |
      tolls = [2, 9, 4, 1]
    code: |
      best = tolls[:2]
      for toll in tolls[2:]:
          before = min(best[-2:])
          best.append(before + toll)
      print(best)
    expectedOutput: '[2, 9, 6, 7]'
    explanation: Start with the obvious entries. Each later one needs only answers that are already in the table.

  - id: read-the-table
    kind: quiz
    format: match-pairs
    title: Read the table
    body: |
      `best[n]` is the cheapest way to buy at least `n` stamps, at 3 each or 7
      for a book of three.
    code: |
      best = [0]
      for n in range(1, 5):
          one = best[n - 1] + 3
          book = best[max(n - 3, 0)] + 7
          best.append(min(one, book))
    pairs:
      - ['best[2]', '6']
      - ['best[3]', '7']
      - ['best[4]', '10']
    explanation: Each entry tries both choices for the last purchase. `max()` stops the index from going below 0.

  - id: cheapest-tickets
    kind: exercise
    title: The cheapest tickets
    body: |
      A day ticket costs 4. A week ticket costs 15, and covers any 7 days in a
      row.

      Write `find_cost(days)` to return the least that covers all your travel.
      `days` is a sorted list of day numbers from 1 to 365, and may be empty.

      `[1, 3, 4, 7, 20]` costs `19`: a week, then a day. As with the stamps,
      fill a table. Give every day an entry, whether you travel or not.
    starterCode: ''
    solution: |
      def find_cost(days):
          if not days:
              return 0
          best = [0]
          for day in range(1, days[-1] + 1):
              if day in days:
                  single = best[day - 1] + 4
                  week = best[max(day - 7, 0)] + 15
                  best.append(min(single, week))
              else:
                  best.append(best[day - 1])
          return best[-1]
    otherSolutions:
      - |
        from functools import cache

        @cache
        def solve(days):
            if not days:
                return 0
            later = tuple(d for d in days
                          if d >= days[0] + 7)
            return min(4 + solve(days[1:]),
                       15 + solve(later))

        def find_cost(days):
            return solve(tuple(days))
    incorrectSolutions:
      - |
        def find_cost(days):
            if not days:
                return 0
            best = [0]
            for day in range(1, days[-1] + 1):
                if day in days:
                    single = best[day - 1] + 4
                    week = best[max(day - 8, 0)] + 15
                    best.append(min(single, week))
                else:
                    best.append(best[day - 1])
            return best[-1]
      - |
        def find_cost(days):
            if not days:
                return 0
            best = [0]
            for day in range(1, days[-1] + 1):
                if day in days:
                    single = best[day - 1] + 4
                    week = best[max(day - 7, 0)] + 15
                    best.append(single)
                else:
                    best.append(best[day - 1])
            return best[-1]
    tests:
      - testCode: print(find_cost([1, 3, 4, 7, 20]))
        expectedStdout: '19'
      - testCode: print(find_cost([]))
        expectedStdout: '0'
      - testCode: print(find_cost([1, 3, 4, 8]))
        expectedStdout: '16'
      - testCode: print(find_cost([1, 2, 3, 4]))
        expectedStdout: '15'
        hidden: true
      - testCode: |
          days = [2, 6, 7, 8, 9, 10, 11, 12]
          print(find_cost(days))
        expectedStdout: '19'
        hidden: true
    hints:
      - Let `best[day]` be the cheapest way to cover everything up to that day. Start with `best = [0]`.
      - A day with no travel costs the same as the day before. On a travel day, your last ticket is either a day ticket or a week that ends today.
      - Append the smaller of `best[day - 1] + 4` and `best[max(day - 7, 0)] + 15`.

cards:
  - id: what-is-dynamic-programming
    stepId: smallest-first
    front: What is **dynamic programming**?
    back: Solving the smallest cases first, storing their answers, and building each bigger answer from those.
  - id: table-or-memo
    stepId: smallest-first
    front: How does filling a table differ from memoised recursion?
    back: A table starts at the smallest case and works up with a loop. Recursion starts at the biggest and works down.
  - id: plan-a-table
    stepId: three-questions
    front: Which three things do you decide before filling a table of answers?
    back: What an entry means, which entries are obvious, and how the rest follow from earlier ones.
