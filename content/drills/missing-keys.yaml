id: missing-keys
items:
  - id: none-in-stock
    format: fill-gaps
    body: Show 0 for anything that isn't stocked.
    code: |
      stock = {"pens": 4}
      n = stock.____("ink", ____)
      print(n)
    answer: [get, '0']
    distractors: [find, index, None]
    expectedOutput: '0'
    explanation: '`get()` returns its second argument when the key is missing, instead of stopping with a KeyError.'

  - id: check-out-a-guest
    format: order-lines
    body: If Al has a room, show it and check him out. Then show who is left.
    leadingCode: |
      rooms = {"Al": 4, "Bo": 6}
    code: |
      if "Al" in rooms:
          print(rooms["Al"])
          del rooms["Al"]
      print(rooms)
    expectedOutput: "4\n{'Bo': 6}"
    explanation: Ask with `in` first, and read the value before `del` removes it. Afterwards, the key would give a KeyError.

  - id: no-default-given
    format: select-line
    body: A new customer has no points yet, and earns 5.
    code: |
      points = {"Eve": 20}
      old = points.get("Sam")
      points["Sam"] = old + 5
      print(points["Sam"])
    expectedOutput: '5'
    actualOutput: TypeError
    corrections:
      - { line: 2, code: 'old = points.get("Sam", 0)' }
      - { line: 3, code: 'points["Sam"] = (old or 0) + 5' }
    explanation: Without a default, `get()` gives `None` for a missing key, and you can't add to that.

  - id: four-ways-to-ask
    format: match-pairs
    code: |
      fee = {"car": 3}
    pairs:
      - ['fee.get("car", 0)', '3']
      - ['fee.get("Car", 0)', '0']
      - ['"car" in fee', 'True']
      - ['3 in fee', 'False']
    explanation: Keys must match exactly, and the default is used only for a missing key. `in` looks at keys, never values.
