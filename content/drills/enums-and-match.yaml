id: enums-and-match
items:
  - id: weekend-case
    format: fill-gaps
    body: Both `"Sat"` and `"Sun"` are rest days. Any other day is for work.
    code: |
      for day in ["Sun", "Tue"]:
          ____ day:
              case "Sat" ____ "Sun":
                  print("Rest")
              case ____:
                  print("Work")
    answer: [match, '|', _]
    distractors: [or, else, if]
    expectedOutput: |
      Rest
      Work
    explanation: In a `match`, `|` lets several values share a case, and `case _` takes whatever is left.

  - id: catch-all-last
    format: order-lines
    body: Floor 0 is the lobby. Every other floor has offices.
    leadingCode: |
      for floor in [0, 3]:
    code: |2
          match floor:
              case 0:
                  print("Lobby")
              case _:
                  print("Offices")
    expectedOutput: |
      Lobby
      Offices
    explanation: Only the first case that fits is run. `case _` fits anything, so it has to come last.

  - id: value-not-name
    format: select-line
    body: This should print the name of the size that has the value 2.
    code: |
      from enum import Enum
      class Size(Enum):
          SMALL = 1
          LARGE = 2
      size = Size(2)
      print(size.value)
    expectedOutput: LARGE
    actualOutput: '2'
    corrections:
      - {line: 6, code: print(size.name)}
    explanation: A member's `name` is the word on the left of the `=`, and its `value` is on the right.

  - id: heat-settings
    format: match-pairs
    code: |
      from enum import Enum
      class Heat(Enum):
          LOW = 1
          HIGH = 5
    pairs:
      - [Heat(1).name, '"LOW"']
      - [Heat.HIGH.value, '5']
      - [Heat(2), ValueError]
      - [Heat.WARM, AttributeError]
    explanation: Call the class to look a member up by value, or use a dot to reach it by name. An enum refuses any choice that it doesn't list.
