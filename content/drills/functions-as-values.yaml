id: functions-as-values
items:
  - id: rule-on-the-spot
    format: fill-gaps
    body: Pass in a rule that takes 5 off the price.
    code: |
      def show_price(rule):
          print(rule(20))

      show_price(____ p____ p - 5)
    answer: [lambda, ':']
    distractors: [def, '=', return]
    expectedOutput: '15'
    explanation: A lambda is the word `lambda`, its parameters, a colon and one expression. It needs no `return`.

  - id: swap-the-tool
    format: order-lines
    body: Match the output.
    code: |
      pick = min
      print(pick(3, 8))
      pick = max
      print(pick(2, 6))
    expectedOutput: "3\n6"
    explanation: A variable can hold a function. Calling it runs whichever function it holds at that moment.

  - id: called-too-soon
    format: select-line
    body: '`run_later` should print `Wait`, and only then sound the horn.'
    code: |
      def sound_horn():
          print("Beep")
      def run_later(action):
          print("Wait")
          action()

      run_later(sound_horn())
    expectedOutput: "Wait\nBeep"
    actualOutput: "Beep\nWait\nTypeError"
    corrections:
      - { line: 7, code: 'run_later(sound_horn)' }
    explanation: Brackets call the function at once and pass on its result, `None`. Leave them off to pass the function itself.

  - id: pass-a-built-in
    format: match-pairs
    code: |
      def try_rule(rule):
          return rule(-2.7)
    pairs:
      - ['try_rule(abs)', '2.7']
      - ['try_rule(int)', '-2']
      - ['try_rule(round)', '-3']
      - ['try_rule(abs(1))', TypeError]
    explanation: The function that you pass is called with -2.7. `abs(1)` passes a number instead, and a number can't be called.
