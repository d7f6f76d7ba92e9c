id: raise
items:
  - id: refuse-a-negative-age
    format: fill-gaps
    body: Object to the bad age, and show the message.
    code: |
      age = -4
      try:
          if age < 0:
              ____ ____("age < 0")
      except ValueError as error:
          print(____)
    answer: [raise, ValueError, error]
    distractors: [return, TypeError]
    expectedOutput: age < 0
    explanation: '`raise` sets off the exception, and printing the caught object shows the message that it was given.'

  - id: check-before-changing
    format: order-lines
    body: A refused sale must leave the stock alone.
    leadingCode: |
      stock, order = 3, 5
      try:
    code: |2
          if order > stock:
              raise ValueError("order")
          stock -= order
      except ValueError:
    trailingCode: |2
          print("Still", stock)
    expectedOutput: Still 3
    explanation: Raising doesn't undo anything. Check first, and change the data only afterwards.

  - id: returned-not-raised
    format: select-line
    body: An empty name should be refused with an exception.
    code: |
      def check_name(name):
          if not name:
              return ValueError("empty")
      try:
          check_name("")
          print("Saved")
      except ValueError:
          print("Refused")
    expectedOutput: Refused
    actualOutput: Saved
    corrections:
      - {line: 3, code: '        raise ValueError("empty")'}
    explanation: A returned exception is just a value that nobody looks at. Only `raise` interrupts the caller.

  - id: limits-of-a-rule
    format: match-pairs
    code: |
      def get_pay(hours):
          if hours < 0:
              raise ValueError("hours")
          return hours * 10 + 5
    pairs:
      - [get_pay(1), '15']
      - [get_pay(0), '5']
      - [get_pay(-1), ValueError]
      - [get_pay("1"), TypeError]
    explanation: Zero passes the check, and only a negative number reaches the `raise`. A string fails earlier, at the comparison.
