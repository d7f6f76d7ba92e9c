id: looping-over-items
items:
  - id: bills-and-total
    format: fill-gaps
    body: List each bill, then the total.
    code: |
      bills = {"gas": 40, "tv": 15}
      for name, cost in bills.____():
          print(name, cost)
      print(sum(bills.____()))
    answer: [items, values]
    distractors: [keys, pairs]
    expectedOutput: "gas 40\ntv 15\n55"
    explanation: '`items()` gives each key with its value. `values()` gives the values alone, ready for `sum()`.'

  - id: two-lists-to-a-rota
    format: order-lines
    body: Turn two lists into a dictionary, and print its pairs.
    leadingCode: |
      days = ["Sat", "Sun"]
    code: |
      pairs = zip(days, ["Al", "Bo"])
      rota = dict(pairs)
      for day, name in rota.items():
          print(day, name)
    expectedOutput: "Sat Al\nSun Bo"
    explanation: '`dict()` turns pairs into a dictionary, and `items()` turns a dictionary back into pairs.'

  - id: adding-up-the-keys
    format: select-line
    body: This should total the hours worked.
    code: |
      hours = {"Mon": 6, "Tue": 8}
      total = 0
      for shift in hours:
          total += shift
      print(total)
    expectedOutput: '14'
    actualOutput: TypeError
    corrections:
      - { line: 3, code: 'for shift in hours.values():' }
      - { line: 4, code: '    total += hours[shift]' }
    explanation: A loop over a dictionary gives its keys. For the numbers, use `values()` or look each key up.

  - id: keys-by-default
    format: match-pairs
    code: |
      pay = {1: 9, 2: 5}
    pairs:
      - ['max(pay)', '2']
      - ['max(pay.values())', '9']
      - ['max(pay.items())', '(2, 5)']
      - ['min(pay.items())', '(1, 9)']
    explanation: On its own, a dictionary gives its keys. `items()` gives tuples with the key first, so they are compared by key.
