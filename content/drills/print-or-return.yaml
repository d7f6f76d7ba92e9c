id: print-or-return
items:
  - id: work-out-then-show
    format: fill-gaps
    body: Let the function work out the answer, and the caller show it.
    code: |
      def count_wheels(cars):
          ____(cars * 4)

      ____(count_wheels(3) + 1)
    answer: [return, print]
    distractors: [print, return]
    expectedOutput: '13'
    explanation: '`return` hands the value to the caller, which can add to it. `print()` only puts it on the screen.'

  - id: shown-before-returned
    format: order-lines
    body: Match the output.
    leadingCode: |
      def get_total():
    code: |2
          print("Adding")
          return 7
      total = get_total()
      print("Total", total)
    expectedOutput: "Adding\nTotal 7"
    explanation: '`print()` shows something and carries on. `return` ends the call, so a `print()` below it would never run.'

  - id: printed-not-returned
    format: select-line
    body: This should print one greeting and nothing else.
    code: |
      def make_greeting(name):
          print("Hi " + name)

      text = make_greeting("Flo")
      print(text + "!")
    expectedOutput: Hi Flo!
    actualOutput: "Hi Flo\nTypeError"
    corrections:
      - { line: 2, code: '    return "Hi " + name' }
    explanation: A function that only prints hands back `None`, which can't be joined to text. It needs to `return` the greeting.

  - id: what-the-caller-gets
    format: match-pairs
    code: |
      def get_tip(bill):
          if bill > 10:
              return 2
    pairs:
      - ['print(get_tip(20))', '2']
      - ['print(get_tip(10))', None]
      - ['get_tip(20) + 1', '3']
      - ['get_tip(10) + 1', TypeError]
    explanation: A call that never reaches a `return` hands back `None`. You can print that, but you can't add to it.
