id: files-errors-modules-checkpoint
items:
  - id: survive-bad-json
    format: fill-gaps
    body: '`save.json` was cut off halfway. Start again instead of crashing.'
    inputFiles:
      save.json: '{"level":'
    code: |
      import json
      with open("save.json") as file:
          try:
              print(json.____(file))
          except ____:
              print("New game")
    answer: [load, ValueError]
    distractors: [loads, FileNotFoundError, KeyError]
    expectedOutput: New game
    explanation: '`load()` reads from an open file. Broken JSON raises a `JSONDecodeError`, which is a kind of `ValueError`.'

  - id: one-row-at-a-time
    format: order-lines
    body: '`kg.txt` has the lines `4`, `lots` and `6`. Print every number.'
    inputFiles:
      kg.txt: |
        4
        lots
        6
    leadingCode: |
      with open("kg.txt") as file:
    code: |2
          for line in file:
              try:
                  print(int(line))
              except ValueError:
                  continue
    expectedOutput: |
      4
      6
    explanation: With the `try` inside the loop, a bad line costs you only that line.

  - id: report-appended
    format: select-line
    body: Each save should replace the report, so that it stays valid JSON.
    code: |
      import json
      name = "report.json"
      for total in [[4], [9]]:
          with open(name, "a") as file:
              json.dump(total, file)
      with open(name) as file:
          print(json.load(file))
    expectedOutput: '[9]'
    actualOutput: JSONDecodeError
    corrections:
      - {line: 4, code: '    with open(name, "w") as file:'}
    explanation: A JSON file holds one value. Appending left `[4][9]` in it, whereas `"w"` replaces the old report.

  - id: what-can-go-wrong
    format: match-pairs
    body: There are no files here.
    code: |
      from json import loads
      kg = {"a": "2.5"}
    pairs:
      - ['int(kg["a"])', ValueError]
      - ['loads(kg["a"])', '2.5']
      - ['float(kg["A"])', KeyError]
      - ['open(kg["a"])', FileNotFoundError]
    explanation: Each failure has its own exception, which lets you catch the one that you expect and still see the others.
