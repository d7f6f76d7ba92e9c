id: basics-program
title: 'Your program: bike hire'
xp: 20
steps:
  - id: the-brief
    kind: text
    title: Every line is yours
    body: |
      Owen hires out bikes by the canal. When one comes back, he wants to type
      the rider's name, the minutes and the value of any voucher, and get a
      bill:

      ```output
      Rider: Ana Cruz
      Time: 1 h 15 min
      Cost: 7.50
      To pay: 5.50
      ```

      This time there is no starter code. You get an empty file and a list of
      **requirements**: the things that the finished program must do.

      > When you finish, it is saved in My snippets, for you to keep and
      > change.

  - id: work-the-examples
    kind: text
    title: An example for each rule
    body: |
      A ride costs 3.00, which covers 30 minutes. Each minute after that adds
      0.10, but no ride costs more than 12.00.

      Work out one example for each of those rules:

      ```diagram
      kind: table
      code: |
        rows = []
        for minutes in [20, 75, 200]:
            extra = max(minutes - 30, 0)
            cost = 3 + extra * 0.10
            rows.append([
                minutes, extra, f"{cost:.2f}",
                f"{min(cost, 12):.2f}",
            ])
      value: rows
      columns: [minutes, extra, sum, cost]
      hasQuotes: false
      highlightColumns: [3]
      ```

      Notice two things that you did without thinking. You didn't let the
      extra minutes go below 0, or the cost above 12. Python has to be told.

  - id: two-limits
    kind: quiz
    format: match-pairs
    title: Which function sets which limit?
    code: |
      extra = 20 - 30
      cost = 20
    pairs:
      - ['max(extra, 0)', '0']
      - ['min(extra, 0)', '-10']
      - ['min(cost, 12)', '12']
      - ['max(cost, 12)', '20']
    explanation: 'It can feel backwards: `max()` gives "at least", and `min()` gives "at most".'

  - id: simplest-version
    kind: code
    title: Make the simplest version first
    body: |
      Don't tackle every rule at once. This first version of a parcel label
      is right only for light parcels, and that's fine. It has the three
      stages, and it runs.

      From there, add **one requirement at a time**, and tap Check after
      each. The list is ticked off as you go, so you always know what works
      and what comes next.
    code: |
      # Read
      town = input("Town: ")
      # Calculate (heavy parcels later)
      price = 4
      # Print
      print(f"To: {town}")
      print(f"Price: {price:.2f}")
    stdin: Derby
    expectedOutput: |
      Town: Derby
      To: Derby
      Price: 4.00

  - id: order-of-rules
    kind: quiz
    format: order-lines
    title: The order of the rules
    body: A long ride adds up to 20. Owen charges 12 at most, and this rider has a voucher for 5.
    code: |
      bill = 20
      bill = min(bill, 12)
      bill = bill - 5
      print(bill)
    expectedOutput: '7'
    explanation: The limit comes first. The other way round, the rider would pay 12 and the voucher would be wasted.

  - id: bike-hire
    kind: exercise
    title: Write the bike hire bill
    body: |
      Read three answers, in this order: the rider's name, the whole number of
      minutes, and the voucher's value, such as `0` or `2.50`.

      For `Ana Cruz`, `20` and `0`, print:

      ```output
      Rider: Ana Cruz
      Time: 0 h 20 min
      Cost: 3.00
      To pay: 3.00
      ```
    snippetTitle: Bike hire bill
    requirements:
      bill: Prints the four lines. A ride of up to 30 minutes costs 3.00.
      name: Removes spaces from the ends of the name, and gives each word one capital.
      extra: Adds 0.10 to the cost for each minute after the first 30.
      hours: Shows 60 minutes or more as hours and minutes.
      limit: Never lets the cost go above 12.00.
      voucher: Takes the voucher off the cost for the last line, which never goes below 0.00.
    starterCode: ''
    solution: |
      name = input("Name: ").strip().title()
      total = int(input("Minutes: "))
      voucher = float(input("Voucher: "))

      hours = total // 60
      minutes = total % 60
      extra = max(total - 30, 0)
      cost = min(3 + extra * 0.10, 12)
      to_pay = max(cost - voucher, 0)

      print(f"Rider: {name}")
      print(f"Time: {hours} h {minutes} min")
      print(f"Cost: {cost:.2f}")
      print(f"To pay: {to_pay:.2f}")
    otherSolutions:
      - |
        print("Rider:", input().title().strip())
        minutes = int(input())
        print("Time:", minutes // 60, "h", minutes % 60, "min")
        cost = min(max(minutes, 30), 120) / 10
        print(f"Cost: {cost:.2f}")
        cost -= min(cost, float(input()))
        print(f"To pay: {cost:.2f}")
    incorrectSolutions:
      - |
        print("Rider:", input().strip().title())
        minutes = int(input())
        print("Time:", minutes // 60, "h", minutes % 60, "min")
        cost = min(3 + max(minutes - 30, 0) * 0.1, 12)
        print(f"Cost: {cost:.2f}")
        print(f"To pay: {cost - float(input()):.2f}")
    tests:
      - requirementId: bill
        stdin: "Ana Cruz\n20\n0"
        expectedStdout: "Rider: Ana Cruz\nTime: 0 h 20 min\nCost: 3.00\nTo pay: 3.00"
      - requirementId: bill
        stdin: "Tom\n30\n0"
        expectedStdout: "Rider: Tom\nTime: 0 h 30 min\nCost: 3.00\nTo pay: 3.00"
        hidden: true
      - requirementId: name
        stdin: "  li WEI \n5\n0"
        expectedStdout: "Rider: Li Wei\nTime: 0 h 5 min\nCost: 3.00\nTo pay: 3.00"
      - requirementId: extra
        stdin: "Sam\n45\n0"
        expectedStdout: "Rider: Sam\nTime: 0 h 45 min\nCost: 4.50\nTo pay: 4.50"
      - requirementId: extra
        stdin: "Sam\n59\n0"
        expectedStdout: "Rider: Sam\nTime: 0 h 59 min\nCost: 5.90\nTo pay: 5.90"
        hidden: true
      - requirementId: hours
        stdin: "Noor\n75\n0"
        expectedStdout: "Rider: Noor\nTime: 1 h 15 min\nCost: 7.50\nTo pay: 7.50"
      - requirementId: hours
        stdin: "Noor\n120\n0"
        expectedStdout: "Rider: Noor\nTime: 2 h 0 min\nCost: 12.00\nTo pay: 12.00"
        hidden: true
      - requirementId: limit
        stdin: "Ben\n200\n0"
        expectedStdout: "Rider: Ben\nTime: 3 h 20 min\nCost: 12.00\nTo pay: 12.00"
      - requirementId: voucher
        stdin: "Eva\n200\n2.50"
        expectedStdout: "Rider: Eva\nTime: 3 h 20 min\nCost: 12.00\nTo pay: 9.50"
      - requirementId: voucher
        stdin: "Eva\n31\n10"
        expectedStdout: "Rider: Eva\nTime: 0 h 31 min\nCost: 3.10\nTo pay: 0.00"
        hidden: true
    hints:
      - Start with three `input()` lines, `cost = 3` and four `print()` lines. Tap Check, then take the next requirement.
      - '`//` and `%` split the minutes. `max()` stops a number going too low, and `min()` stops it going too high.'
      - If `total` is all the minutes, set `extra = max(total - 30, 0)`. The cost is `min(3 + extra * 0.10, 12)`. The last line shows `max(cost - voucher, 0)`.

cards:
  - id: requirement
    stepId: the-brief
    front: What is a **requirement** of a program?
    back: One thing that the finished program must do.
  - id: one-at-a-time
    stepId: simplest-version
    front: A program has six requirements. How do you begin?
    back: Write the simplest version that runs. Then add one requirement at a time, and check after each.
