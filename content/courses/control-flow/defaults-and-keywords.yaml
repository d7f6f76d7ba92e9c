id: defaults-and-keywords
title: Defaults and keywords
xp: 10
introducedConcepts: [syntax:default-parameter]
steps:
  - id: the-usual
    kind: code
    title: The usual, please
    body: |
      Most people order a medium pizza, so why make them say so?

      Write `=` and a value after a parameter to give it a **default value**.
      A call can then leave that argument out, and Python uses the default.
      When the call does supply one, the call wins.

      Parameters with defaults go **after** those without.
    code: |
      def order_pizza(name, size="M"):
          print(name, "size", size)

      order_pizza("Funghi")
      order_pizza("Diavola", "XL")
    expectedOutput: |
      Funghi size M
      Diavola size XL

  - id: valid-def-line
    kind: quiz
    format: fill-gaps
    title: Write the def line
    body: A guest must always be named, and a stay is one night unless stated otherwise.
    code: |
      def book_room(____, ____):
          print(guest, nights)

      book_room("Ravi")
    answer: [guest, nights=1]
    distractors: [nights, nights == 1]
    expectedOutput: Ravi 1
    explanation: A default is written with one `=`. Parameters with defaults go after those without, or Python stops with a SyntaxError.

  - id: usual-tip
    kind: exercise
    title: The usual tip
    body: |
      Marta nearly always tips 10 per cent. Change the function so that she
      can leave the percentage out.

      `get_tip(50)` should return `5.0`, and `get_tip(50, 20)` should still
      return `10.0`.
    starterCode: |
      def get_tip(bill, percent):
          return bill * percent / 100
    solution: |
      def get_tip(bill, percent=10):
          return bill * percent / 100
    incorrectSolutions:
      - |
        def get_tip(bill, percent=10):
            return bill * 10 / 100
    expectedConcepts:
      anyOf: [syntax:default-parameter]
      message: That works. Can you give the percentage a default value?
    tests:
      - { testCode: 'print(get_tip(50))', expectedStdout: '5.0' }
      - { testCode: 'print(get_tip(50, 20))', expectedStdout: '10.0' }
      - { testCode: 'print(get_tip(80, 0))', expectedStdout: '0.0', hidden: true }
    hints:
      - The calculation is fine. Only the `def` line has to change.
      - Give the second parameter a default value.
      - Line 1 becomes `def get_tip(bill, percent=...):`.

  - id: by-name
    kind: code
    title: Say which one you mean
    body: |
      What if you want the usual temperature, but a slower spin? Name the
      parameter in the call. That is a **keyword argument**, just like `sep=`
      in `print()`.

      Keyword arguments can come in any order, as long as they follow any
      unnamed ones.

      > Names make a call easier to read, too. Would you remember what the
      > numbers in `start_wash(60, 800)` mean?
    code: |
      def start_wash(heat=40, spin=1200):
          print(heat, "C,", spin, "rpm")

      start_wash(spin=600)
      start_wash(spin=800, heat=60)
      start_wash(30, spin=400)
    expectedOutput: |
      40 C, 600 rpm
      60 C, 800 rpm
      30 C, 400 rpm

  - id: default-comes-back
    kind: quiz
    format: match-pairs
    title: Set the time
    code: |
      def set_time(hour=7, mins=30):
          print(hour, mins)
    pairs:
      - [set_time(), '7 30']
      - [set_time(9), '9 30']
      - [set_time(mins=9), '7 9']
      - ['set_time(9, 7)', '9 7']
    explanation: An unnamed argument fills the first parameter, and a keyword picks its own. Whatever is left out gets its default, on every call.

  - id: wrong-slot
    kind: exercise
    title: Fix the flight price
    body: |
      This traveller wants one seat and some bags, but is being charged for
      extra seats instead. Fix the call on the last line, and leave the function
      as it is.

      For `2` bags, print `130`.
    starterCode: |
      def get_fare(seats=1, bags=0):
          return seats * 80 + bags * 25

      count = int(input("Bags: "))
      print(get_fare(count))
    solution: |
      def get_fare(seats=1, bags=0):
          return seats * 80 + bags * 25

      count = int(input("Bags: "))
      print(get_fare(bags=count))
    incorrectSolutions:
      - |
        def get_fare(seats=1, bags=0):
            return seats * 80 + bags * 25

        bags = int(input())
        print(get_fare(bags))
    expectedConcepts:
      anyOf: [syntax:keyword-argument]
      message: That works. Can you pass the bags as a keyword argument?
    tests:
      - { stdin: '2', expectedStdout: '130' }
      - { stdin: '1', expectedStdout: '105' }
      - { stdin: '0', expectedStdout: '80', hidden: true }
    hints:
      - Which parameter is `count` filling at the moment?
      - Use a keyword argument to skip over `seats`.
      - The call becomes `get_fare(...=count)`, with the parameter's name in the gap.

  - id: hide-a-number
    kind: exercise
    title: Hide a card number
    body: |
      Write `mask_number` with two parameters: `number`, a string of at least
      four digits, and `symbol`, which is `"*"` by default. Return the number
      with every digit except the last four replaced by the symbol.

      - `mask_number("123456")` returns `"**3456"`
      - `mask_number("98765", symbol="x")` returns `"x8765"`
    starterCode: ''
    solution: |
      def mask_number(number, symbol="*"):
          count = len(number) - 4
          ending = number[-4:]
          return symbol * count + ending
    incorrectSolutions:
      - |
        def mask_number(number, symbol="*"):
            return "*" * (len(number) - 4) + number[-4:]
    tests:
      - { testCode: 'print(mask_number("123456"))', expectedStdout: '**3456' }
      - { testCode: 'print(mask_number("98765", symbol="x"))', expectedStdout: x8765 }
      - { testCode: 'print(mask_number("2468"))', expectedStdout: '2468', hidden: true }
      - { testCode: 'print(mask_number("11221122", "#"))', expectedStdout: '####1122', hidden: true }
    hints:
      - The result has two parts, a run of symbols and then the end of the number.
      - You need `len(number) - 4` symbols. The slice `number[-4:]` is the last four digits.
      - Under `def mask_number(number, symbol="*"):`, write `return symbol * (len(number) - 4) + ...`.

cards:
  - id: optional-parameter
    stepId: the-usual
    front: How do you make a function's parameter optional?
    back: Give it a default value, as in `def book_room(guest, nights=1):`.
  - id: default-order
    stepId: valid-def-line
    front: What is wrong with `def send_parcel(speed="slow", address):`?
    back: A parameter with a default must come after those without one.
  - id: keyword-argument
    stepId: by-name
    front: Given `def set_alarm(hour=7, minute=30):`, how do you call it so that only the minute changes, to 15?
    back: Use a keyword argument, `set_alarm(minute=15)`.
