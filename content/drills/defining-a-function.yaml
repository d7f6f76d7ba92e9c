id: defining-a-function
items:
  - id: define-and-call
    format: fill-gaps
    body: Define the function, then run it.
    code: |
      ____ show_sign():
          print("Keep left")

      ____
    answer: [def, 'show_sign()']
    distractors: [define, show_sign, 'call show_sign']
    expectedOutput: Keep left
    explanation: '`def` only stores the steps. They run when you call the function, with brackets after its name.'

  - id: define-before-calling
    format: order-lines
    body: Welcome the visitor first.
    code: |
      def greet_visitor():
          print("Welcome")
      greet_visitor()
      print("Take a seat")
    expectedOutput: "Welcome\nTake a seat"
    explanation: Python must read the `def` before the call. The body runs at the call, and then the program carries on below it.

  - id: one-rule-missing
    format: select-line
    body: The heading should have a line above it and below it.
    code: |
      def draw_line():
          print("----")

      draw_line
      print("Menu")
      draw_line()
    expectedOutput: "----\nMenu\n----"
    actualOutput: "Menu\n----"
    corrections:
      - { line: 4, code: 'draw_line()' }
    explanation: The name alone runs nothing. It is the brackets that call a function.

  - id: follow-each-call
    format: match-pairs
    body: Match each call to what it prints, or its error.
    code: |
      def play_intro():
          print("la", end="")

      def play_song():
          play_intro()
          play_intro()
    pairs:
      - ['play_intro()', la]
      - ['play_song()', lala]
      - ['play_Song()', NameError]
    explanation: Each call runs the body again, even from inside another function. The name must match exactly, capitals included.
