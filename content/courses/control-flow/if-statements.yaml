id: if-statements
title: Deciding with if
xp: 10
introducedConcepts: [syntax:if]
steps:
  - id: only-when
    kind: code
    title: Only when it matters
    body: |
      Your phone warns you about the battery only **if** it is low.

      An **if statement** is the word `if`, a **condition** and a colon. A
      condition is a yes-or-no question, such as a comparison. The
      shifted line underneath runs when the answer is `True`. Otherwise
      Python skips it.

      ```diagram
      kind: flow
      startLine: 2
      caption: The solid arrows show the route when the battery is at 12.
      ```

      > Tap **Try it** and charge the battery to 80. Which line
      > disappears?
    code: |
      battery = 12
      if battery < 20:
          print("Battery low")
      print(f"{battery}% left")
    expectedOutput: |
      Battery low
      12% left

  - id: blocks
    kind: text
    title: The spaces have a job
    body: |
      Spaces at the start of a line are called **indentation**. Lines
      indented under an `if` form its **block**: they all run, or they
      are all skipped. Use four spaces.

      ```python
      rain = 0
      if rain > 5:
          print("Take a coat")
          print("Wear boots")
      print("Lock the door")
      ```

      ```output
      Lock the door
      ```

      ```diagram
      kind: flow
      startLine: 2
      ```

      The block ends where the indentation ends. The last line is back
      at the left edge, so it runs whatever the weather.

  - id: which-lines-run
    kind: quiz
    title: What does this print?
    body: Each `if` makes its own decision.
    code: |
      seats = 3
      if seats == 0:
          print("Sold out")
          print("Sorry")
      if seats < 5:
          print("Hurry")
      print("Bye")
    isOutputPrediction: true
    choices: ["Sorry\nHurry\nBye", 'Hurry', "Hurry\nBye", 'Bye']
    correctIndex: 2
    explanation: The first condition is false, so both lines of its block are skipped. The second is true. The last line is in neither block, so it always runs.
    choiceExplanations:
      - '`print("Sorry")` is indented. Which condition does it depend on?'
      - Does the last line belong to any `if`?
      - ''
      - One false condition doesn't stop Python from checking the next `if`.

  - id: speed-sign
    kind: exercise
    title: The roadside sign
    body: |
      This sign shows each driver their speed. Make it also print
      `Slow down` when the speed is **over** 30. At 30 or below, it shows
      only the speed. For `38`:

      ```output
      Your speed: 38
      Slow down
      ```
    starterCode: |
      speed = int(input("Speed: "))
      print("Your speed:", speed)
    solution: |
      speed = int(input("Speed: "))
      print("Your speed:", speed)
      if speed > 30:
          print("Slow down")
    incorrectSolutions:
      - |
        speed = int(input())
        print("Your speed:", speed)
        if speed >= 30:
            print("Slow down")
    expectedConcepts:
      anyOf: [syntax:if]
      message: That works. Can you make the decision with an `if` statement?
    tests:
      - { stdin: '38', expectedStdout: "Your speed: 38\nSlow down" }
      - { stdin: '24', expectedStdout: 'Your speed: 24' }
      - { stdin: '30', expectedStdout: 'Your speed: 30', hidden: true }
      - { stdin: '31', expectedStdout: "Your speed: 31\nSlow down", hidden: true }
    hints:
      - The warning should run only when a condition is true.
      - You need an `if` line that ends in a colon, and an indented `print()` under it.
      - Write `if speed > 30:` and put the warning on the next line, four spaces in.

  - id: missing-colon
    kind: quiz
    format: select-line
    title: Find the syntax slip
    body: Python refuses to run this game.
    code: |
      lives = 0
      if lives < 2:
          print("Careful")
      if lives == 0
          print("Game over")
    expectedOutput: |
      Careful
      Game over
    actualOutput: SyntaxError
    corrections:
      - { line: 4, code: 'if lives == 0:' }
    explanation: Every `if` line ends with a colon, which tells Python that a block follows.

  - id: change-a-value
    kind: code
    title: Start normal, then adjust
    body: |
      A block can hold any code, including lines that change a variable.
      That gives you a handy pattern: set the usual value first, then
      let an `if` change it in the special case.

      Here delivery usually costs 4, but it is free on orders of 50 or
      more. One `print()` at the end serves both cases.
    code: |
      order = 65
      delivery = 4
      if order >= 50:
          delivery = 0
      print("To pay:", order + delivery)
    expectedOutput: |
      To pay: 65

  - id: voucher
    kind: exercise
    title: Fix the voucher
    body: |
      Tomasz's shop is losing money: everybody gets 5 off! Only the code
      `SAVE5`, typed exactly, should print `Accepted` and lower the price.
      Everybody should see what to pay. For `30` and `HELLO`:

      ```output
      Pay 30
      ```
    starterCode: |
      price = int(input("Price: "))
      code = input("Code: ")
      if code == "SAVE5":
          print("Accepted")
      price -= 5
      print("Pay", price)
    solution: |
      price = int(input("Price: "))
      code = input("Code: ")
      if code == "SAVE5":
          print("Accepted")
          price -= 5
      print("Pay", price)
    incorrectSolutions:
      - |
        price = int(input())
        if input() == "SAVE5":
            print("Accepted")
            price -= 5
            print("Pay", price)
    tests:
      - { stdin: "30\nHELLO", expectedStdout: Pay 30 }
      - { stdin: "30\nSAVE5", expectedStdout: "Accepted\nPay 25" }
      - { stdin: "12\nSAVE50", expectedStdout: Pay 12, hidden: true }
    hints:
      - Every word is right. Which lines should depend on the code?
      - A line belongs to the `if` only when it is indented.
      - Put four spaces before `price -= 5`, and leave the last line alone.

  - id: taxi-extras
    kind: exercise
    title: Taxi extras
    body: |
      A taxi to the station costs 10. It is 3 extra when the hour is 22 or
      later, and 2 extra for more than one bag. A trip may have both extras, one
      or neither.

      Add the extras to `fare`. For hour `23` and `2` bags, it prints `15`.
    starterCode: |
      hour = int(input("Hour: "))
      bags = int(input("Bags: "))
      fare = 10
      # Add the extras to fare here.

      print(fare)
    solution: |
      hour = int(input("Hour: "))
      bags = int(input("Bags: "))
      fare = 10
      if hour >= 22:
          fare += 3
      if bags > 1:
          fare += 2
      print(fare)
    incorrectSolutions:
      - |
        hour = int(input())
        bags = int(input())
        fare = 10
        if hour >= 22:
            fare += 3
            if bags > 1:
                fare += 2
        print(fare)
    expectedConcepts:
      anyOf: [syntax:if]
      message: That works. Can you make the decision with an `if` statement?
    tests:
      - { stdin: "23\n2", expectedStdout: '15' }
      - { stdin: "9\n4", expectedStdout: '12' }
      - { stdin: "22\n0", expectedStdout: '13', hidden: true }
      - { stdin: "21\n1", expectedStdout: '10', hidden: true }
    hints:
      - These are two separate decisions, so each gets its own `if`.
      - Start both `if` lines at the left edge, and use `+=` in each block.
      - The first is `if hour >= 22:` with `fare += 3` under it. The second tests `bags`.

cards:
  - id: if-line
    stepId: only-when
    front: What are the three parts of an `if` line?
    back: 'The word `if`, a condition and a colon: `if battery < 20:`'
  - id: block-membership
    stepId: blocks
    front: How does Python know which lines belong to an `if`?
    back: They are indented under it, usually by four spaces. Together they are called a block.
  - id: false-condition
    stepId: which-lines-run
    front: What does Python do when the condition of an `if` is false?
    back: It skips the indented block and carries on with the code after it.
