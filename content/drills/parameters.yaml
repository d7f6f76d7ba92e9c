id: parameters
items:
  - id: who-owes-whom
    format: fill-gaps
    body: Show that Bo owes Al.
    code: |
      def show_debt(payer, payee):
          print(payer, "owes", ____)

      show_debt(____, ____)
    answer: [payee, '"Bo"', '"Al"']
    distractors: [payer, Bo]
    expectedOutput: Bo owes Al
    explanation: 'Arguments are matched to parameters by position: first to first, second to second.'

  - id: pass-the-current-value
    format: order-lines
    body: Announce gate 4, then gate 9.
    leadingCode: |
      def call_gate(number):
          print("Gate", number)
    code: |
      gate = 4
      call_gate(gate)
      gate *= 2
      call_gate(gate + 1)
    expectedOutput: "Gate 4\nGate 9"
    explanation: Python works out an argument at the moment of the call, and fills in the parameter afresh each time.

  - id: same-thanks-twice
    format: select-line
    body: This should thank each helper by name.
    code: |
      def thank_helper(name):
          print("Thanks,", helper)

      helper = "Uma"
      thank_helper(helper)
      thank_helper("Lee")
    expectedOutput: "Thanks, Uma\nThanks, Lee"
    actualOutput: "Thanks, Uma\nThanks, Uma"
    corrections:
      - { line: 2, code: '    print("Thanks,", name)' }
      - { line: 1, code: 'def thank_helper(helper):' }
    explanation: 'Each call''s argument arrives in the parameter, so the body has to use the parameter''s name.'

  - id: arguments-by-position
    format: match-pairs
    code: |
      def show_gap(a, b):
          print(a - b)
    pairs:
      - ['show_gap(5, 2)', '3']
      - ['show_gap(2, 5)', '-3']
      - ['show_gap(5)', TypeError]
      - ['show_gap(5 + 2, 2)', '5']
    explanation: Each argument is worked out, then matched by position. Two parameters need exactly two arguments.
