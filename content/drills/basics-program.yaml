id: basics-program
items:
  - id: at-least-at-most
    format: fill-gaps
    body: A taxi fare is at least 5. A tip is at most 10.
    code: |
      fare = ____(3, 5)
      tip = ____(14, 10)
      print(fare, tip)
    answer: [max, min]
    distractors: [round]
    expectedOutput: 5 10
    explanation: '`max()` lifts a value that is too low, and `min()` brings down one that is too high.'

  - id: discount-then-delivery
    format: order-lines
    body: The goods are half price. Delivery is 4, and is never reduced.
    code: |
      bill = 30
      bill = bill // 2
      bill = bill + 4
      print(bill)
    expectedOutput: '19'
    explanation: Rules apply in the order of their lines. Adding the delivery first would halve that too.

  - id: negative-charge
    format: select-line
    body: A bag costs 25, plus 3 for each kilo over 20. This one weighs 18.
    code: |
      kilos = 18
      extra = kilos - 20
      cost = 25 + extra * 3
      print(kilos, extra, cost)
    expectedOutput: 18 0 25
    actualOutput: 18 -2 19
    corrections:
      - { line: 2, code: 'extra = max(kilos - 20, 0)' }
    explanation: The extra kilos mustn't go below 0. Try an example on each side of a limit to catch this.

  - id: parts-of-a-call
    format: match-pairs
    body: A phone call lasts 135 seconds.
    code: |
      secs = 135
    pairs:
      - [secs // 60, '2']
      - [secs % 60, '15']
      - [secs / 60, '2.25']
      - ['max(secs - 180, 0)', '0']
    explanation: '`//` gives the whole minutes and `%` the seconds left over. `max()` keeps the time beyond three minutes from going negative.'
