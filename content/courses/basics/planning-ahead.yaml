id: planning-ahead
title: Planning a program
xp: 10
steps:
  - id: example-first
    kind: text
    title: Start away from the code
    body: |
      An empty editor is daunting, so don't start there. First solve **one
      example by hand**, and write down every sum.

      Four friends drive 180 miles. The car does 9 miles on a litre, and a
      litre costs 1.50. What does each pay?

      ```diagram
      kind: table
      code: |
        litres = 180 // 9
        cost = litres * 1.50
        sums = [
            ["litres", "180 / 9", litres],
            ["cost", "20 * 1.50", f"{cost:.0f}"],
            ["share", "30 / 4", f"{cost / 4:.2f}"],
        ]
      value: sums
      columns: [label, sum, result]
      hasQuotes: false
      highlightRows: [-1]
      highlightColumns: [2]
      ```

      That is nearly a program. Each sum becomes a line, and each label
      becomes a variable. Better still, you know what the answer should be.

  - id: sums-to-lines
    kind: quiz
    format: order-lines
    title: From sums to lines
    body: 'By hand: a room of 4 by 3 metres has an area of 12. Carpet at 15 a square metre is 180. Fitting adds 40.'
    code: |
      area = 4 * 3
      carpet = area * 15
      total = carpet + 40
      print(total)
    expectedOutput: '220'
    explanation: Each line needs the result of the one before, so the program follows the order of your sums.

  - id: steps-as-comments
    kind: code
    title: Write the steps as comments
    body: |
      Next, type the steps in plain words, as comments. A plan like this is
      called **pseudocode**. Three questions will find the steps:

      1. What must I ask for, and is it text, a whole number or a decimal?
      2. What must I work out?
      3. What must I show?

      Then write the code under one comment at a time.
    code: |
      # Ask for the miles and the people
      miles = float(input("Miles: "))
      people = int(input("People: "))
      # Work out the cost of the fuel
      litres = miles / 9
      cost = litres * 1.50
      # Show each person's share
      print(f"Each: {cost / people:.2f}")
    stdin: "180\n4"
    expectedOutput: |
      Miles: 180
      People: 4
      Each: 7.50

  - id: choose-the-types
    kind: quiz
    format: fill-gaps
    title: Choose the types
    body: 'The plan says: ask for the number of bags, then the weight of one. Someone types `3`, then `2.5`.'
    stdin: "3\n2.5"
    code: |
      bags = ____(input("Bags: "))
      kilos = ____(input("Kilos: "))
      print(bags, "bags:", bags * kilos)
    answer: [int, float]
    distractors: [str, round]
    expectedOutput: |
      Bags: 3
      Kilos: 2.5
      3 bags: 7.5
    explanation: Things that you count are ints. Things that you measure are floats. Decide which is which while you plan.

  - id: roast-timer
    kind: exercise
    title: Follow a plan
    body: |
      A chicken roasts for 40 minutes a kilo, plus 20 minutes. Round the total
      to the nearest minute.

      By hand, `1.5` kilos needs 60 + 20 = 80 minutes, so the program prints:

      ```output
      1 h 20 min
      ```

      The plan is ready. Write the code under each comment.
    starterCode: |
      # Ask for the weight in kilos

      # Work out the whole minutes

      # Split into hours and minutes

      # Show the time
    solution: |
      # Ask for the weight in kilos
      kilos = float(input("Kilos: "))
      # Work out the whole minutes
      total = round(kilos * 40 + 20)
      # Split into hours and minutes
      hours = total // 60
      minutes = total % 60
      # Show the time
      print(f"{hours} h {minutes} min")
    otherSolutions:
      - |
        total = round(float(input()) * 40) + 20
        print(total // 60, "h", total % 60, "min")
    incorrectSolutions:
      - |
        total = float(input()) * 40 + 20
        print(total // 60, "h", total % 60, "min")
      - |
        total = int(float(input()) * 40 + 20)
        print(total // 60, "h", total % 60, "min")
    tests:
      - { stdin: '1.5', expectedStdout: 1 h 20 min }
      - { stdin: '2.5', expectedStdout: 2 h 0 min }
      - { stdin: '0.97', expectedStdout: 0 h 59 min }
      - { stdin: '3.11', expectedStdout: 2 h 24 min, hidden: true }
    hints:
      - Take one comment at a time. The weight can have decimals, so it needs `float()`.
      - '`round(kilos * 40 + 20)` gives the whole minutes.'
      - The hours are `total // 60`, and the minutes left over are `total % 60`.

  - id: check-as-you-go
    kind: code
    title: Run it every few lines
    body: |
      Don't write the whole program and then hope. After each step, add a
      temporary `print()`, run it, and compare with your example. By hand, we
      had 20 litres and a cost of 30.

      When a number disagrees, the mistake is in the line or two that you've
      just written.

      > Delete the temporary lines before you tap Check. It reads everything that you print.
    code: |
      miles = 180
      litres = miles / 9
      print("check:", litres)
      cost = litres * 1.50
      print("check:", cost)
    expectedOutput: |
      check: 20.0
      check: 30.0

  - id: first-wrong-number
    kind: quiz
    format: select-line
    title: Where does it go wrong?
    body: 'By hand: 6 adults and 4 children are 10 guests. At 3 slices each, that is 30 slices, or 5 pizzas of 6.'
    code: |
      guests = 6 + 4
      slices = guests + 3
      pizzas = slices // 6
      print(guests, slices, pizzas)
    expectedOutput: 10 30 5
    actualOutput: 10 13 2
    corrections:
      - { line: 2, code: slices = guests * 3 }
    explanation: Look for the first number that differs from your example. The last one is wrong only because it was worked out from that one.

  - id: payslip
    kind: exercise
    title: Make your own plan
    body: |
      Read the hours that someone worked, then their hourly rate. Both can
      have decimals.

      Up to 40 hours are paid at that rate. Any more are overtime, at 1.5
      times the rate. Tax takes 20% of all the pay.

      For `42` and `10`, print:

      ```output
      Basic: 400.00
      Overtime: 30.00
      Tax: 86.00
      Pay: 344.00
      ```

      > Get those four numbers by hand first. Which sums did you do?
    starterCode: |
      # Write your plan, then the code
    solution: |
      hours = float(input("Hours: "))
      rate = float(input("Rate: "))

      basic = min(hours, 40) * rate
      extra_hours = max(hours - 40, 0)
      overtime = extra_hours * rate * 1.5
      tax = (basic + overtime) * 0.2
      pay = basic + overtime - tax

      print(f"Basic: {basic:.2f}")
      print(f"Overtime: {overtime:.2f}")
      print(f"Tax: {tax:.2f}")
      print(f"Pay: {pay:.2f}")
    otherSolutions:
      - |
        hours = float(input())
        rate = float(input())
        normal = min(40, hours)
        total = (normal + (hours - normal) * 1.5) * rate
        print(f"Basic: {normal * rate:.2f}")
        print(f"Overtime: {total - normal * rate:.2f}")
        print(f"Tax: {total / 5:.2f}")
        print(f"Pay: {total * 0.8:.2f}")
    incorrectSolutions:
      - |
        hours = float(input())
        rate = float(input())
        basic = 40 * rate
        overtime = (hours - 40) * rate * 1.5
        print(f"Basic: {basic:.2f}")
        print(f"Overtime: {overtime:.2f}")
        print(f"Tax: {(basic + overtime) * 0.2:.2f}")
        print(f"Pay: {(basic + overtime) * 0.8:.2f}")
    tests:
      - { stdin: "42\n10", expectedStdout: "Basic: 400.00\nOvertime: 30.00\nTax: 86.00\nPay: 344.00" }
      - { stdin: "20\n12.5", expectedStdout: "Basic: 250.00\nOvertime: 0.00\nTax: 50.00\nPay: 200.00" }
      - { stdin: "40.5\n16", expectedStdout: "Basic: 640.00\nOvertime: 12.00\nTax: 130.40\nPay: 521.60", hidden: true }
    hints:
      - 'One plan: ask for both numbers, work out the basic pay, the overtime and the tax, then show four lines.'
      - '`min(hours, 40)` is the number of basic hours, however long the week was.'
      - The overtime is `max(hours - 40, 0) * rate * 1.5`. Show each amount with `:.2f`.

cards:
  - id: before-the-code
    stepId: example-first
    front: What should you do before you write the first line of a program?
    back: Solve one example by hand. It gives you the steps, and an answer to check against.
  - id: pseudocode
    stepId: steps-as-comments
    front: What is **pseudocode**?
    back: The steps of a program in plain words, often typed as comments before the code.
  - id: run-often
    stepId: check-as-you-go
    front: Why run a program after every few lines that you write?
    back: If something is wrong, the mistake is in the few lines that you have just added.
