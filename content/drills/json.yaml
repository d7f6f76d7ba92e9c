id: json
items:
  - id: read-a-reply
    format: fill-gaps
    body: Get the temperature out of the JSON text.
    code: |
      import json
      text = '{"temp": 18}'
      data = json.____(text)
      print(data[____])
    answer: [loads, '"temp"']
    distractors: [load, dumps, '0']
    expectedOutput: '18'
    explanation: '`loads()` builds a value from a string, while `load()` needs a file. A JSON object becomes a dictionary.'

  - id: load-change-dump
    format: order-lines
    body: Add a number to the list in the JSON text.
    leadingCode: |
      import json
      text = "[1, 2]"
    code: |
      laps = json.loads(text)
      laps.append(3)
      text = json.dumps(laps)
      print(text)
    expectedOutput: '[1, 2, 3]'
    explanation: JSON is only text. Load it, change the Python value, then dump it again.

  - id: python-is-not-json
    format: select-line
    body: This should read the JSON text and print whether the bill is paid.
    code: |
      import json
      text = '{"paid": True}'
      bill = json.loads(text)
      print(bill["paid"])
    expectedOutput: 'True'
    actualOutput: JSONDecodeError
    corrections:
      - {line: 2, code: 'text = ''{"paid": true}'''}
    explanation: JSON writes `true` in small letters. It becomes Python's `True` when it is loaded.

  - id: after-a-round-trip
    format: match-pairs
    code: |
      import json
      seats = {1: 5, "2": "5"}
      text = json.dumps(seats)
      data = json.loads(text)
    pairs:
      - ['data["1"] * 2', '10']
      - ['data["2"] * 2', '"55"']
      - ['data[1]', KeyError]
      - ['text["1"]', TypeError]
    explanation: 'These values keep their types, but every key comes back as a string. The JSON text itself is a string, with no keys at all.'
