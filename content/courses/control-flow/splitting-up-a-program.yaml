id: splitting-up-a-program
title: Splitting up a program
xp: 10
steps:
  - id: one-job-each
    kind: text
    title: One job each
    body: |
      Bea hires out bikes and wants a program for her till. Where would you
      even begin? Describe the work in plain words:

      - ask how many hours
      - work out the cost
      - show it as money

      Each line can become a small function that you write and test on its
      own. You never have to hold the whole program in your head.

      > If you need the word "and" to say what a function does, it may really
      > be two functions.

  - id: easiest-to-reuse
    kind: quiz
    title: Which design is easiest to reuse?
    body: Bea hires out bikes by the hour. She needs the cost at her till, and also for a price list covering 1 to 8 hours. What should the cost function do?
    choices:
      - Take the hours as a parameter and return the cost
      - Ask for the hours with `input()` and return the cost
      - Take the hours as a parameter and print a receipt
      - Ask for the hours with `input()` and print a receipt
    correctIndex: 0
    explanation: Values in through parameters, answer out through `return`. Such a function doesn't care where the hours came from or where the cost is going.
    choiceExplanations:
      - ''
      - To make the price list, somebody would have to type in all eight numbers.
      - The price list would come out as eight receipts.
      - That does three jobs at once, so it could only ever serve the till.

  - id: functions-call-functions
    kind: code
    title: Functions call functions
    body: |
      A function can hand part of its work to another, often called a **helper
      function**. Here `show_item` pauses while `format_money` turns pence into
      pounds, then carries on with the result.

      ```diagram
      kind: stack
      hasReturnValues: false
      caption: Each call waits for the one above it.
      ```

      Only one function knows how money should look. Change that one, and every
      price follows.
    code: |
      def format_money(pence):
          return f"{pence / 100:.2f}"

      def show_item(name, pence):
          print(name, format_money(pence))

      show_item("Helmet", 250)
      show_item("Lock", 75)
    expectedOutput: |
      Helmet 2.50
      Lock 0.75

  - id: use-the-helper
    kind: quiz
    format: order-lines
    title: Use the helper
    body: Build `show_refund`, which takes the late fee off a deposit of 20. Then call it.
    leadingCode: |
      def get_fee(hours):
          return hours * 3
    code: |
      def show_refund(hours):
          refund = 20
          refund -= get_fee(hours)
          print("Refund", refund)
      show_refund(2)
    expectedOutput: Refund 14
    explanation: '`show_refund` pauses while its helper works out the fee, then carries on with the result.'

  - id: group-cost
    kind: exercise
    title: Build on what works
    body: |
      `get_cost` already gives the cost of one bike, in pence. Below it, add
      `get_total(hours, bikes)`. It returns the cost of that many bikes, with
      500 off the whole bill for **4 or more** bikes.

      Call `get_cost` rather than repeating its sum, because **Check** will try
      another price too. `get_total(2, 3)` returns `2700`.
    starterCode: |
      def get_cost(hours):
          return 200 + hours * 350
    solution: |
      def get_cost(hours):
          return 200 + hours * 350

      def get_total(hours, bikes):
          total = get_cost(hours) * bikes
          if bikes >= 4:
              total -= 500
          return total
    incorrectSolutions:
      - |
        def get_cost(hours):
            return 200 + hours * 350

        def get_total(hours, bikes):
            total = get_cost(hours) * bikes
            if bikes > 4:
                total -= 500
            return total
      - |
        def get_total(hours, bikes):
            total = (200 + hours * 350) * bikes
            if bikes >= 4:
                total -= 500
            return total
    tests:
      - { testCode: 'print(get_total(2, 3))', expectedStdout: '2700' }
      - { testCode: 'print(get_total(1, 4))', expectedStdout: '1700' }
      - { testCode: 'print(get_total(3, 6))', expectedStdout: '7000', hidden: true }
      - testCode: |
          # Redefine get_cost as a flat rate.
          def get_cost(hours):
              return 1000

          print(get_total(2, 3))
        expectedStdout: '3000'
    hints:
      - Find the full price first, and then decide about the discount.
      - The full price is `get_cost(hours) * bikes`. Keep it in a variable.
      - Under `if bikes >= 4:`, take off 500. Return the variable after the `if`.

  - id: follow-the-calls
    kind: quiz
    title: What does this print?
    body: Follow each call in, and then back out again.
    code: |
      def check_brakes():
          print("Brakes")

      def prepare_bike():
          print("Tyres")
          check_brakes()
          print("Bell")

      prepare_bike()
    isOutputPrediction: true
    choices:
      - "Brakes\nTyres\nBell"
      - "Tyres\nBell\nBrakes"
      - "Tyres\nBrakes"
      - "Tyres\nBrakes\nBell"
    correctIndex: 3
    explanation: '`prepare_bike` waits at line 6 until `check_brakes` has finished, then picks up where it left off.'
    choiceExplanations:
      - The order of the definitions doesn't decide what runs first. The calls do.
      - A call runs straight away. It isn't saved until the end.
      - Where does Python go when `check_brakes` is finished?
      - ''

  - id: ask-number
    kind: exercise
    title: A question you can reuse
    body: |
      Bea has two numbers to ask for, and doesn't want two validation loops.
      Complete `ask_number`. It asks with `input(prompt)` until the answer is all
      digits, printing `Digits only` after each bad answer. Then it returns the
      answer as an `int`.

      If someone types `two` and then `2`, it prints `Digits only` once and
      returns `2`. Write only the function.
    starterCode: |
      def ask_number(prompt):
          text = input(prompt)
    solution: |
      def ask_number(prompt):
          text = input(prompt)
          while not text.isdigit():
              print("Digits only")
              text = input(prompt)
          return int(text)
    incorrectSolutions:
      - |
        def ask_number(prompt):
            text = input(prompt)
            while not text.isdigit():
                print("Digits only")
                text = input(prompt)
            return text
    tests:
      - stdin: "two\n2"
        testCode: 'print(ask_number("Hours: "))'
        expectedStdout: "Digits only\n2"
      - stdin: '4'
        testCode: 'print(ask_number("Bikes: ") + 1)'
        expectedStdout: '5'
      - stdin: "-1\n1.5\n0"
        testCode: 'print(ask_number("Locks: "))'
        expectedStdout: "Digits only\nDigits only\n0"
        hidden: true
    hints:
      - This is the loop that asks again, moved inside a function.
      - Loop with `while not text.isdigit():`. In the block, print the message and read `text` again.
      - After the loop, but still inside the function, write `return int(...)`.

  - id: main-function
    kind: code
    title: Put the pieces together
    body: |
      By custom, the function that runs the whole show is named `main`. It reads
      like the plan you started with: ask, work out, show. A single call on the
      last line sets everything going.

      This `ask_number` is a bare-bones one. You could swap in your sturdier
      version without touching any other function.
    code: |
      def ask_number(prompt):
          return int(input(prompt))

      def get_cost(hours):
          return 200 + hours * 350

      def format_money(pence):
          return f"{pence / 100:.2f}"

      def main():
          hours = ask_number("Hours: ")
          cost = get_cost(hours)
          print("Pay", format_money(cost))

      main()
    stdin: '3'
    expectedOutput: |
      Hours: 3
      Pay 12.50

cards:
  - id: when-to-split
    stepId: one-job-each
    front: What is a sign that a function should be split in two?
    back: It does more than one job, so you need the word "and" to describe it.
  - id: keep-input-out
    stepId: easiest-to-reuse
    front: Why should a calculating function take parameters instead of calling `input()`?
    back: So you can reuse and test it with values from anywhere, without somebody typing them.
  - id: main
    stepId: main-function
    front: By custom, what does a function named `main` do?
    back: It runs the program's overall plan by calling the other functions. You still have to call it yourself.
