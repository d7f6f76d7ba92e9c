id: basics-checkpoint
title: 'Checkpoint: a receipt'
xp: 20
steps:
  - id: the-job
    kind: text
    title: Your first customer
    body: |
      Farah runs a bakery stall, and she's tired of writing receipts by
      hand. She would like a program that prints this:

      ```output
      3 x Rye Loaf
      ----------------
      Total       7.50
      Change      2.50
      ```

      Like most programs, it has three stages: **read** the input,
      **calculate** the answers, then **print** the output. You'll build
      it a little at a time, and check each part before adding the next.

      > There's nothing new here. You already know every piece.

  - id: pick-quantity-line
    kind: quiz
    format: fill-gaps
    title: Read the quantity
    body: Farah types `3`, and each loaf costs 2.50.
    code: |
      count = ____(____("Qty: "))
      print(count * 2.5)
    answer: [int, input]
    distractors: [str, print]
    expectedOutput: |
      Qty: 3
      7.5
    stdin: '3'
    explanation: Python works from the inside out. `input` asks first, then `int` converts the answer.

  - id: receipt-heading
    kind: exercise
    title: 'Part 1: the heading'
    body: |
      Farah types in a hurry. Remove any spaces from the ends of `item`,
      and give each word one capital at its start.

      Then print the count, a small `x` and the item, with a line of 16
      dashes underneath. For `rye LOAF` and `3`, print:

      ```output
      3 x Rye Loaf
      ----------------
      ```
    starterCode: |
      item = input("Item: ")
      count = int(input("Qty: "))
    solution: |
      item = input("Item: ")
      count = int(input("Qty: "))
      item = item.strip().title()
      print(f"{count} x {item}")
      print("-" * 16)
    incorrectSolutions:
      - |
        item = input("Item: ")
        count = int(input("Qty: "))
        item.strip().title()
        print(f"{count} x {item}")
        print("-" * 16)
      - |
        item = input("Item: ")
        count = int(input("Qty: "))
        print(f"{count} x {item.title()}")
        print("-" * 16)
    tests:
      - { stdin: "rye LOAF\n3", expectedStdout: "3 x Rye Loaf\n----------------" }
      - { stdin: "  bagel \n12", expectedStdout: "12 x Bagel\n----------------" }
      - { stdin: " JAM TART\n1", expectedStdout: "1 x Jam Tart\n----------------", hidden: true }
    hints:
      - Tidy the item first, then print two lines.
      - Chain `strip()` and `title()`, and keep the result. `*` repeats a string.
      - 'After `item = item.strip().title()`, print `f"{count} x {item}"` and then `"-" * 16`.'

  - id: predict-raw-total
    kind: quiz
    title: A first go at the total
    body: Four buns cost 1.50 each. What does this print?
    code: |
      total = 4 * 1.50
      print(round(total, 2))
    isOutputPrediction: true
    choices: ['6', '6.00', '6.0']
    correctIndex: 2
    explanation: A float is printed without spare zeros, even after `round`. For a receipt, you need the format spec `.2f`.
    choiceExplanations:
      - An integer times a float gives a float, and rounding to 2 places keeps it one.
      - '`round` changes the number. Does it control how many zeros are shown?'
      - ''

  - id: receipt-sums
    kind: exercise
    title: 'Part 2: the sums'
    body: |
      Farah's nephew had a go at the sums, and left two bugs. One stops
      the program, and the other gives a wrong answer.

      It reads the count, the price of one item and the cash handed over.
      Both amounts may have decimals. Fix it, so that `3`, `2.50` and `10`
      give:

      ```output
      Total 7.50
      Change 2.50
      ```
    starterCode: |
      count = int(input("Qty: "))
      price = int(input("Price: "))
      cash = float(input("Cash: "))
      total = count * price
      change = cash - price
      print(f"Total {total:.2f}")
      print(f"Change {change:.2f}")
    solution: |
      count = int(input("Qty: "))
      price = float(input("Price: "))
      cash = float(input("Cash: "))
      total = count * price
      change = cash - total
      print(f"Total {total:.2f}")
      print(f"Change {change:.2f}")
    incorrectSolutions:
      - |
        count = int(input("Qty: "))
        price = float(input("Price: "))
        cash = float(input("Cash: "))
        total = count * price
        change = cash - price
        print(f"Total {total:.2f}")
        print(f"Change {change:.2f}")
    tests:
      - { stdin: "3\n2.50\n10", expectedStdout: "Total 7.50\nChange 2.50" }
      - { stdin: "12\n0.95\n20", expectedStdout: "Total 11.40\nChange 8.60" }
      - { stdin: "2\n3\n6.50", expectedStdout: "Total 6.00\nChange 0.50", hidden: true }
    hints:
      - Run it with the example answers and read the error. Once it runs, check the change in your head.
      - A price such as `2.50` is not a whole number. And the customer pays for all of the items, not one.
      - Line 2 needs `float`, and line 5 should subtract `total`.

  - id: predict-coins
    kind: quiz
    format: order-lines
    title: Count out the change
    body: Farah owes 250 pence. Work out how many 20p coins to give, and what is still owed.
    code: |
      pence = 250
      coins = pence // 20
      pence -= coins * 20
      print(f"{coins} coins, {pence}p")
    expectedOutput: '12 coins, 10p'
    explanation: '`//` finds that 12 whole coins fit. Only then can their 240 pence be taken off.'

  - id: receipt-columns
    kind: exercise
    title: 'Part 3: the whole receipt'
    body: |
      Here are both parts together. Add the last two lines of the
      receipt.

      Each is exactly 16 characters wide, like the dashes. The label is on
      the left, and the amount is on the right with 2 decimal places. For
      `rye loaf`, `3`, `2.50` and `10`, the output is:

      ```output
      3 x Rye Loaf
      ----------------
      Total       7.50
      Change      2.50
      ```
    starterCode: |
      item = input("Item: ")
      count = int(input("Qty: "))
      price = float(input("Price: "))
      cash = float(input("Cash: "))

      item = item.strip().title()
      total = count * price
      change = cash - total

      print(f"{count} x {item}")
      print("-" * 16)
    solution: |
      item = input("Item: ")
      count = int(input("Qty: "))
      price = float(input("Price: "))
      cash = float(input("Cash: "))

      item = item.strip().title()
      total = count * price
      change = cash - total

      print(f"{count} x {item}")
      print("-" * 16)
      print(f"Total{total:>11.2f}")
      print(f"Change{change:>10.2f}")
    incorrectSolutions:
      - |
        item = input("Item: ").strip().title()
        count = int(input("Qty: "))
        total = count * float(input("Price: "))
        change = float(input("Cash: ")) - total
        print(f"{count} x {item}")
        print("-" * 16)
        print(f"Total       {total:.2f}")
        print(f"Change      {change:.2f}")
    tests:
      - stdin: "rye loaf\n3\n2.50\n10"
        expectedStdout: |
          3 x Rye Loaf
          ----------------
          Total       7.50
          Change      2.50
      - stdin: "BAGEL\n12\n0.95\n20"
        expectedStdout: |
          12 x Bagel
          ----------------
          Total      11.40
          Change      8.60
      - stdin: "wedding cake\n1\n185\n200"
        expectedStdout: |
          1 x Wedding Cake
          ----------------
          Total     185.00
          Change     15.00
        hidden: true
    hints:
      - Amounts vary in length, so typed spaces won't do. Give each amount a width.
      - '`Total` has 5 letters, which leaves 11 characters for its amount. How many does `Change` leave?'
      - 'The first line is `print(f"Total{total:>11.2f}")`. The second needs a width of 10.'

  - id: what-next
    kind: text
    title: Open for business
    body: |
      You started this course with one `print`. Now you've built a program
      that asks questions, tidies the answers, does the sums and lays out
      the result. Plenty of working software does no more than that.

      Farah already has ideas. What if a customer doesn't hand over
      enough? What if they buy several different things?

      Those need the next course, **Control Flow & Functions**. First,
      you'll plan a program of your own, and write it from an empty file.

cards:
  - id: three-stages
    stepId: the-job
    front: Most small programs have the same three stages. What are they?
    back: Read the input, calculate the answers, then print the output.
  - id: read-a-price
    stepId: receipt-sums
    front: How do you ask for a price such as `2.50`, ready to use in a calculation?
    back: |
      Put `input` inside `float`.

      ```python
      price = float(input("Price: "))
      ```
  - id: money-column
    stepId: receipt-columns
    front: Which f-string puts `total` on the right of a column 10 wide, with two decimal places?
    back: '`f"{total:>10.2f}"`: the alignment, then the width, then the decimal places.'
