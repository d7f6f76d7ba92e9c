id: formatting-numbers
items:
  - id: price-of-a-sofa
    format: fill-gaps
    body: Show the price with a comma and two decimal places.
    code: |
      cost = 1299.5
      print(f"{cost:____}")
    answer: [',.2f']
    distractors: ['.2f,', '.2f', ',2f']
    expectedOutput: '1,299.50'
    explanation: The comma comes first and separates the thousands. `.2f` then gives exactly two decimal places.

  - id: one-number-three-ways
    format: order-lines
    body: Show one number in three ways.
    leadingCode: |
      part = 0.5
    code: |
      print(f"{part:.2f}")
      print(f"{part:.1%}")
      print(f"{part:.1f}")
    expectedOutput: "0.50\n50.0%\n0.5"
    explanation: The digit sets the decimal places. `%` in place of `f` multiplies by 100 and adds the sign.

  - id: battery-percentage
    format: select-line
    body: This should show a charge of 3 bars out of 4 as a percentage.
    code: |
      bars = 3
      charge = bars / 4 * 100
      text = f"{charge:.0%}"
      print("Battery", text)
    expectedOutput: Battery 75%
    actualOutput: Battery 7500%
    corrections:
      - { line: 2, code: 'charge = bars / 4' }
      - { line: 3, code: 'text = f"{charge:.0f}%"' }
    explanation: The `%` spec multiplies by 100 for you, so here it happened twice.

  - id: where-the-value-sits
    format: match-pairs
    pairs:
      - ['f"[{7:<3}]"', '"[7  ]"']
      - ['f"[{7:>3}]"', '"[  7]"']
      - ['f"[{7:^3}]"', '"[ 7 ]"']
      - ['f"[{7:.1f}]"', '"[7.0]"']
    explanation: The arrow points to where the value goes, and `^` centres it. A number after a point sets decimal places, not width.
