id: iterators-and-generators
items:
  - id: first-ticket
    format: fill-gaps
    body: Take the first ticket from an endless supply.
    code: |
      def issue_tickets():
          number = 1
          while True:
              ____ number
              number += 1
      print(____(issue_tickets()))
    answer: [yield, next]
    distractors: [return, iter, len]
    expectedOutput: '1'
    explanation: '`yield` makes the function a generator, and `next()` runs it just as far as its first value.'

  - id: skip-the-heading
    format: order-lines
    body: Print every item but the first.
    code: |
      rows = iter(["Name", "Al", "Jo"])
      next(rows)
      for row in rows:
          print(row)
    expectedOutput: |
      Al
      Jo
    explanation: An iterator remembers how far it has got. `next()` takes the heading, and the loop carries on from there.

  - id: generator-spent
    format: select-line
    body: This should print the lowest price and then the highest.
    code: |
      def get_prices():
          yield 4
          yield 9
      prices = get_prices()
      print(min(prices))
      print(max(prices))
    expectedOutput: |
      4
      9
    actualOutput: |
      4
      ValueError
    corrections:
      - {line: 4, code: prices = list(get_prices())}
      - {line: 5, code: print(min(get_prices()))}
      - {line: 6, code: print(max(get_prices()))}
    explanation: '`min()` used the generator up, leaving nothing for `max()`. Keep the values in a list, or make a fresh generator.'

  - id: after-one-step
    format: match-pairs
    body: Each expression starts from just after this code.
    code: |
      laps = iter([5, 7, 9])
      next(laps)
    pairs:
      - [next(laps), '7']
      - [sum(laps), '16']
      - [len(list(laps)), '2']
      - ['laps[0]', TypeError]
    explanation: The 5 has gone, so only 7 and 9 are left. An iterator moves forwards one value at a time, and has no indexes.
