id: local-and-global
items:
  - id: count-the-visits
    format: fill-gaps
    body: Make the function change the variable outside it.
    code: |
      visits = 0
      def log_visit():
          ____ ____
          visits += 1

      log_visit()
      print(visits)
    answer: [global, visits]
    distractors: [local, return, log_visit]
    expectedOutput: '1'
    explanation: Assigning inside a function makes a local variable, unless `global` says that the name means the outer one.

  - id: read-at-call-time
    format: order-lines
    body: Match the output.
    leadingCode: |
      def show_price(cost):
          print(cost + fee)
    code: |
      fee = 1
      show_price(10)
      fee = 5
      show_price(20)
    expectedOutput: "11\n25"
    explanation: A function reads a global variable when it is called, not when it is defined. Each call sees the latest value.

  - id: local-out-of-reach
    format: select-line
    body: This should print the area of a room.
    code: |
      def get_area(side):
          area = side * side
          return area

      floor = get_area(4)
      print(area)
    expectedOutput: '16'
    actualOutput: NameError
    corrections:
      - { line: 6, code: 'print(floor)' }
      - { line: 5, code: 'area = get_area(4)' }
    explanation: The local `area` vanishes when the call ends. Only the returned value gets out, under whatever name you give it.

  - id: inside-and-outside
    format: match-pairs
    code: |
      level = 1
      def get_level():
          bonus = 4
          level = bonus + 1
          return level

      result = get_level()
    pairs:
      - [level, '1']
      - [result, '5']
      - [bonus, NameError]
    explanation: Assigning in a function makes local variables. The global `level` is untouched, and `bonus` is gone after the call.
