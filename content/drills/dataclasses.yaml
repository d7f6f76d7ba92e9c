id: dataclasses
items:
  - id: fields-of-a-stamp
    format: fill-gaps
    body: Make a dataclass with one field.
    code: |
      from dataclasses import dataclass
      ____
      class Stamp:
          ____
      print(Stamp(85))
    answer: ['@dataclass', 'pence: int']
    distractors: [dataclass, pence = int, self.pence]
    expectedOutput: Stamp(pence=85)
    explanation: '`@dataclass` turns each name with a type hint into a field, and writes `__init__` for you.'

  - id: field-order
    format: order-lines
    body: Make a train from York to Hull on platform 1.
    leadingCode: |
      from dataclasses import dataclass
    code: |
      @dataclass
      class Train:
          start: str
          end: str
          platform: int = 1
    trailingCode: |
      print(Train("York", "Hull").end)
    expectedOutput: Hull
    explanation: Arguments fill the fields from top to bottom, and a field with a default has to come after those without.

  - id: field-without-a-hint
    format: select-line
    body: A drink should have two fields, its name and its size.
    code: |
      from dataclasses import dataclass
      @dataclass
      class Drink:
          name: str
          ml = 250
      print(Drink("Tea", 400).ml)
    expectedOutput: '400'
    actualOutput: TypeError
    corrections:
      - {line: 5, code: '    ml: int = 250'}
    explanation: Only a name with a type hint becomes a field. Without one, `ml` is a class attribute and `__init__` has no parameter for it.

  - id: compare-boxes
    format: match-pairs
    code: |
      from dataclasses import dataclass
      @dataclass
      class Box:
          kg: int = 2
    pairs:
      - [Box() == Box(2), 'True']
      - [Box() is Box(), 'False']
      - [Box().kg, '2']
      - ['Box(2, 2)', TypeError]
    explanation: Dataclass instances are equal when their fields are, though they remain separate objects. One field means at most one argument.
