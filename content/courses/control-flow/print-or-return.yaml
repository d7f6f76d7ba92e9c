id: print-or-return
title: print or return?
xp: 10
steps:
  - id: two-audiences
    kind: text
    title: Who is the answer for?
    body: |
      Nearly every beginner muddles these two, because both seem to "give" an
      answer. The difference is who receives it.

      - `print()` shows a value to the **person** looking at the screen. The
        rest of the program can't get it back from there.
      - `return` hands a value to the **caller**: the code that called the
        function. Nothing appears on the screen.

      Think of a baker. Printing puts the loaf in the window. Returning puts
      it in your bag, so you can make sandwiches.

  - id: mystery-none
    kind: code
    title: Where did None come from?
    body: |
      Every call hands something back. If the body finishes without reaching
      a `return`, that something is `None`.

      Here the `12` on the screen comes from inside the function. It looks
      like success, but the last line reveals what the caller really got.

      > An unexpected `None` in your output usually means a missing `return`.
    code: |
      def calculate_area(width, length):
          print(width * length)

      kitchen = calculate_area(3, 4)
      print("Kitchen:", kitchen)
    expectedOutput: |
      12
      Kitchen: None

  - id: quiet-return
    kind: quiz
    title: What does this print?
    body: This function returns its answer.
    code: |
      def get_forecast():
          return "Sunny"

      get_forecast()
      print("Done")
    isOutputPrediction: true
    choices: ["Sunny\nDone", 'Done', "None\nDone", 'Sunny']
    correctIndex: 1
    explanation: Line 4 receives `"Sunny"` and does nothing with it. To see it, you would write `print(get_forecast())`.
    choiceExplanations:
      - The word is handed back to line 4. Does that line show it?
      - ''
      - This function has a `return`, so `None` doesn't come into it. Count the `print()` calls.
      - '`return` ends the function, not the whole program.'

  - id: paint-order
    kind: exercise
    title: Fix the paint calculator
    body: |
      A litre of paint covers 10 square metres. A decorator wants to add up two
      rooms with `get_litres(25) + get_litres(40)`, but that crashes with a
      `TypeError` about `NoneType`, the type of `None`.

      Fix the function so that the sum gives `6.5`. The function itself must
      print nothing.
    starterCode: |
      def get_litres(area):
          litres = area / 10
          print(litres)
    solution: |
      def get_litres(area):
          litres = area / 10
          return litres
    incorrectSolutions:
      - |
        def get_litres(area):
            return print(area / 10)
    tests:
      - { testCode: 'print(get_litres(25) + get_litres(40))', expectedStdout: '6.5' }
      - { testCode: 'print(get_litres(30))', expectedStdout: '3.0' }
      - { testCode: 'print(get_litres(5) * 2)', expectedStdout: '1.0', hidden: true }
    hints:
      - Each call hands back `None`, and Python can't add `None` to `None`.
      - The number has to go to the caller, not to the screen.
      - Replace the whole of line 3 with `return` and the variable's name.

  - id: calculate-then-show
    kind: code
    title: Calculate inside, print outside
    body: |
      Here is a good habit: a function that **works something out** should
      return it and let the caller decide what to show. Then one function can
      serve in a message, a sum or a decision.

      Save `print()` for functions whose whole job is to display something,
      and say so in their names, as in `show_menu`.
    code: |
      def add_tax(price):
          return price * 1.2

      print(f"Desk: {add_tax(90):.2f}")

      if add_tax(90) > 100:
          print("Over budget")
    expectedOutput: |
      Desk: 108.00
      Over budget

  - id: a-route-with-no-return
    kind: quiz
    title: What does this print?
    code: |
      def describe_stock(count):
          if count == 0:
              return "Sold out"
          if count < 5:
              return "Few left"

      print(describe_stock(5))
    isOutputPrediction: true
    choices: ['Few left', 'Sold out', '5', 'None']
    correctIndex: 3
    explanation: Neither condition is true for 5, so the body ends without reaching a `return`. Check that every route through a function returns something.
    choiceExplanations:
      - Is 5 less than 5?
      - That needs a count of exactly 0.
      - A function doesn't hand back its argument unless you tell it to.
      - ''

  - id: show-or-hand-back
    kind: quiz
    format: fill-gaps
    title: Print or return?
    body: The function works out a price, and the last line shows the cost of two.
    code: |
      def get_price(nights):
          cost = nights * 60
          ____

      ____(get_price(3) * 2)
    answer: [return cost, print]
    distractors: [print(cost), return, cost]
    expectedOutput: '360'
    explanation: The caller needs the number in order to double it, so the function returns it. Printing is left to the caller.

  - id: departure-board
    kind: exercise
    title: Words for the departure board
    body: |
      Write `describe_delay(minutes)`, giving the text `on time` for 0 and,
      for example, `5 min late` for 5. The station's program will use it like
      this:

      ```python
      print("York:", describe_delay(5))
      ```

      That must show just `York: 5 min late`. Should your function print or
      return?
    starterCode: ''
    solution: |
      def describe_delay(minutes):
          if minutes == 0:
              return "on time"
          return f"{minutes} min late"
    incorrectSolutions:
      - |
        def describe_delay(minutes):
            if minutes == 0:
                print("on time")
            else:
                print(minutes, "min late")
    tests:
      - { testCode: 'print("York:", describe_delay(5))', expectedStdout: 'York: 5 min late' }
      - { testCode: 'print("Bath:", describe_delay(0))', expectedStdout: 'Bath: on time' }
      - { testCode: 'print(describe_delay(1).upper())', expectedStdout: 1 MIN LATE, hidden: true }
    hints:
      - The caller does the printing, so it needs the text handed back.
      - Use `return` in both cases. A comma won't join text here as it does in `print()`, so build one f-string.
      - Deal with 0 first, then finish with `return f"{minutes} ..."`.

cards:
  - id: print-versus-return
    stepId: two-audiences
    front: How does `return` differ from `print()`?
    back: '`return` hands a value to the calling code. `print()` only shows it on the screen.'
  - id: no-return
    stepId: mystery-none
    front: What does a call give back if the function never reaches a `return`?
    back: '`None`.'
  - id: calculating-function
    stepId: calculate-then-show
    front: Why should a function that calculates a value return it rather than print it?
    back: So the caller can use it in any way, such as storing, comparing or printing it.
