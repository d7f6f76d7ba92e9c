id: return-values
items:
  - id: hand-back-the-days
    format: fill-gaps
    body: Count the days in two weeks, plus one more.
    code: |
      def count_days(weeks):
          ____ weeks * 7

      print(count_days(____) + 1)
    answer: [return, '2']
    distractors: ['days =', weeks, '14']
    expectedOutput: '15'
    explanation: '`return` hands 14 back, and that value takes the place of the call in the sum.'

  - id: free-over-fifty
    format: order-lines
    body: Delivery is free from 50 upwards, and 4 otherwise.
    code: |
      def get_delivery(total):
          if total >= 50:
              return 0
          return 4
    trailingCode: |
      print(get_delivery(80))
      print(get_delivery(20))
    expectedOutput: "0\n4"
    explanation: The first `return` reached ends the call, so the special case must come before the usual one.

  - id: tip-thrown-away
    format: select-line
    body: This should add a tip of 5 to the bill.
    code: |
      def add_tip(amount):
          return amount + 5

      bill = 40
      add_tip(bill)
      print(bill)
    expectedOutput: '45'
    actualOutput: '40'
    corrections:
      - { line: 5, code: 'bill = add_tip(bill)' }
      - { line: 6, code: 'print(add_tip(bill))' }
    explanation: The function returned 45, but nothing kept it. Assign a return value, or use it straight away.

  - id: first-return-wins
    format: match-pairs
    code: |
      def get_fee(age):
          if age < 5:
              return 0
          if age < 18:
              return 4
          return 9
    pairs:
      - ['get_fee(4)', '0']
      - ['get_fee(5)', '4']
      - ['get_fee(18)', '9']
      - ['get_fee(9) * 2', '8']
    explanation: The first `return` reached ends the call. Its value then takes the call's place, even in a sum.
