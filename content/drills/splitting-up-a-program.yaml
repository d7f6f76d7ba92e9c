id: splitting-up-a-program
items:
  - id: reuse-a-helper
    format: fill-gaps
    body: A return ticket costs the same as two singles. Use the helper.
    code: |
      def get_single(miles):
          return miles * 2

      def get_return(miles):
          return ____(____) * 2

      print(get_return(5))
    answer: [get_single, miles]
    distractors: [get_return, print, '2']
    expectedOutput: '20'
    explanation: A function can hand part of its work to a helper. Then only one of them needs to know the price of a mile.

  - id: main-runs-the-show
    format: order-lines
    body: Ask, work out, then show. Someone types `3`.
    leadingCode: |
      def get_pay(hours):
          return hours * 12
    code: |
      def main():
          hours = int(input("Hours? "))
          pay = get_pay(hours)
          print("Pay:", pay)
      main()
    stdin: '3'
    expectedOutput: "Hours? 3\nPay: 36"
    explanation: '`main` reads like the plan: ask, work out, show. The call on the last line sets it going.'

  - id: lost-on-the-way-out
    format: select-line
    body: '`get_bill` should hand back the cost of the meals with service added.'
    code: |
      def add_service(cost):
          return cost + 2

      def get_bill(meals):
          add_service(meals * 9)

      print(get_bill(2))
    expectedOutput: '20'
    actualOutput: None
    corrections:
      - { line: 5, code: '    return add_service(meals * 9)' }
    explanation: A helper returns its answer only to the function that called it. That function needs a `return` of its own.

  - id: helper-by-helper
    format: match-pairs
    code: |
      def add_tax(cost):
          return cost + 1

      def get_bill(cups):
          return add_tax(cups * 3)
    pairs:
      - ['add_tax(2)', '3']
      - ['get_bill(2)', '7']
      - ['get_bill(1) * 2', '8']
      - ['get_bill(0)', '1']
    explanation: '`get_bill` multiplies first, waits for its helper to add 1, and then returns that result.'
