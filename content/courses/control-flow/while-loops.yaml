id: while-loops
title: Repeating with while
xp: 10
introducedConcepts: [syntax:while]
steps:
  - id: as-long-as
    kind: code
    title: For as long as it takes
    body: |
      `for` suits a job with a known number of passes. But you repay a loan
      for **as long as** you owe something, however many months that takes.

      A `while` loop looks like an `if`, with one difference: after the
      block, Python goes back up and checks the condition again. It moves
      on only when the answer is `False`.

      ```diagram
      kind: flow
      startLine: 2
      ```
    code: |
      debt = 120
      while debt > 0:
          print("Still owing", debt)
          debt -= 40
      print("Paid off!")
    expectedOutput: |
      Still owing 120
      Still owing 80
      Still owing 40
      Paid off!

  - id: overshoot
    kind: quiz
    format: order-lines
    title: Fill the tub
    body: A gardener pours in 4 litres at a time, until there are at least 10.
    code: |
      litres = 0
      while litres < 10:
          litres += 4
          print(litres)
      print("Full")
    expectedOutput: |
      4
      8
      12
      Full
    explanation: The condition is checked only before each pass. At 8 it is still true, so the whole block runs again and reaches 12.

  - id: lily-pond
    kind: exercise
    title: The lily pond
    body: |
      Lilies cover 1 square metre of a pond, and their area doubles every
      week. Complete the program so that it counts the weeks until their
      area is **at least** the size of the pond.

      For `10`, the area goes 2, 4, 8, 16, so it prints `4`. For `1`, the
      pond is already covered, so it prints `0`.
    starterCode: |
      pond = int(input("Pond size: "))
      area = 1
      weeks = 0
      # Add the loop here.

      print(weeks)
    solution: |
      pond = int(input("Pond size: "))
      area = 1
      weeks = 0
      while area < pond:
          area *= 2
          weeks += 1
      print(weeks)
    incorrectSolutions:
      - |
        pond = int(input())
        area = 1
        weeks = 0
        while area <= pond:
            area *= 2
            weeks += 1
        print(weeks)
    expectedConcepts:
      anyOf: [syntax:while]
      message: That works. Can you do it with a `while` loop?
    tests:
      - { stdin: '10', expectedStdout: '4' }
      - { stdin: '8', expectedStdout: '3' }
      - { stdin: '1', expectedStdout: '0', hidden: true }
      - { stdin: '1000', expectedStdout: '10', hidden: true }
    hints:
      - The condition says when to keep going, which is while some water is still uncovered.
      - Each pass does two things. It doubles `area` and adds 1 to `weeks`.
      - Under `while area < pond:`, write `area *= 2` and then count the week.

  - id: infinite-loops
    kind: text
    title: The loop that never ends
    body: |
      Something in the block must bring the condition closer to `False`.
      If nothing does, you have an **infinite loop**.

      ```python
      debt = 120
      while debt > 0:
          print("Still owing", debt)
      ```

      Nobody repays anything here, so `debt > 0` stays true for ever.

      The opposite can happen too. If the condition is false from the
      start, the block doesn't run even once.

      > Every programmer writes an infinite loop now and then. No harm
      > done: I stop a runaway program within 5 seconds.

  - id: step-past-zero
    kind: quiz
    title: Why does this never stop?
    code: |
      socks = 7
      while socks != 0:
          socks -= 2
    choices:
      - '`socks` jumps past zero without landing on it'
      - Nothing in the block changes `socks`
      - '`socks` goes back to 7 on every pass'
      - '`!=` is not allowed after `while`'
    correctIndex: 0
    explanation: It goes 7, 5, 3, 1, -1 and onwards, never exactly 0. A condition such as `socks >= 2` can't be jumped over.
    choiceExplanations:
      - ''
      - Line 3 changes it every time. Write down the values it takes.
      - Line 1 is above the loop, so it runs only once.
      - Any condition that works after `if` works after `while`.

  - id: until-done
    kind: code
    title: Until the user says so
    body: |
      You can't know how many things someone will pack, so let a special
      answer mean "that's all". Programmers call it a **sentinel** value.

      Notice the two `input()` lines. The first gives the condition
      something to check. The second, at the end of the block, fetches a
      fresh answer for the next check.

      ```diagram
      kind: flow
      ```
    code: |
      item = input("Pack: ")
      while item != "done":
          print(item, "is in the bag")
          item = input("Pack: ")
      print("Have a good trip")
    stdin: "map\ntorch\ndone"
    expectedOutput: |
      Pack: map
      map is in the bag
      Pack: torch
      torch is in the bag
      Pack: done
      Have a good trip

  - id: collection-tin
    kind: exercise
    title: Fix the collection tin
    body: |
      Sunita types in each donation, then `0` to finish. The program should
      print the total, but it gets stuck after her first answer. Fix it.

      For `5`, `20` and `0`, print `Raised 25`.
    starterCode: |
      total = 0
      amount = int(input("Gift: "))
      while amount != 0:
          total += amount
      print("Raised", total)
    solution: |
      total = 0
      amount = int(input("Gift: "))
      while amount != 0:
          total += amount
          amount = int(input("Gift: "))
      print("Raised", total)
    incorrectSolutions:
      - |
        total = 0
        amount = int(input())
        while amount != 0:
            amount = int(input())
            total += amount
        print("Raised", total)
    expectedConcepts:
      anyOf: [syntax:while]
      message: That works. Can you do it with a `while` loop?
    tests:
      - { stdin: "5\n20\n0", expectedStdout: Raised 25 }
      - { stdin: '0', expectedStdout: Raised 0 }
      - { stdin: "2\n2\n10\n1\n0", expectedStdout: Raised 15, hidden: true }
    hints:
      - The condition looks at `amount`. Does anything in the block change it?
      - After adding one donation, the loop needs to ask for the next.
      - Repeat line 2 as the last line of the block, indented.

cards:
  - id: for-or-while
    stepId: as-long-as
    front: When is `while` a better choice than `for`?
    back: When you don't know the number of passes in advance, only the condition for carrying on.
  - id: when-checked
    stepId: overshoot
    front: When does a `while` loop check its condition?
    back: Before each pass, including the first. It never checks in the middle of the block.
  - id: infinite-loop
    stepId: infinite-loops
    front: Your `while` loop never ends. What should you check first?
    back: That something in the block changes the variable in the condition, so that it can become false.
