id: dataclasses
title: Dataclasses
xp: 10
introducedConcepts: [module:dataclasses]
steps:
  - id: less-typing
    kind: text
    title: Rest your thumbs
    body: |
      By now you have typed `self.name = name` quite enough. For a class
      that mainly holds data, Python can write `__init__` for you.

      The tool is a decorator called `dataclass`, which lives in the
      `dataclasses` module.

      ```python
      from dataclasses import dataclass
      ```

      With that line at the top, you can write plain `@dataclass`, with no
      module name and dot in front.

  - id: first-dataclass
    kind: code
    title: Just list the fields
    body: |
      In a **dataclass** you list each attribute with a type hint. These
      are its **fields**, and they become the parameters of `__init__`,
      in the same order.

      A field can have a default, as long as it comes after those that
      don't. And as a bonus, printing the object shows what's inside.
    code: |
      from dataclasses import dataclass

      @dataclass
      class Booking:
          name: str
          people: int
          outside: bool = False

      table = Booking("Okafor", 4)
      table.people += 1
      print(table.name)
      print(table)
    expectedOutput: |
      Okafor
      Booking(name='Okafor', people=5, outside=False)

  - id: declare-a-field
    kind: quiz
    format: order-lines
    title: Declare the fields
    leadingCode: |
      from dataclasses import dataclass
    code: |
      @dataclass
      class Film:
          title: str
          year: int
    trailingCode: |
      print(Film("Up", 2009).year)
    expectedOutput: '2009'
    explanation: The decorator goes above the class. The fields become the parameters of `__init__` in the order that you list them.

  - id: to-do
    kind: exercise
    title: A task for the list
    body: |
      Write a dataclass `Task` with three fields, in this order:

      - `title`, a string
      - `minutes`, an int
      - `done`, a bool that is `False` unless given

      Printing `Task("Mop", 15)` should show:

      ```output
      Task(title='Mop', minutes=15, done=False)
      ```
    starterCode: |
      from dataclasses import dataclass

      # Define Task here
    solution: |
      from dataclasses import dataclass

      @dataclass
      class Task:
          title: str
          minutes: int
          done: bool = False
    incorrectSolutions:
      - |
        from dataclasses import dataclass
        @dataclass
        class Task:
            title: str
            minutes: int
            done = False
    tests:
      - testCode: print(Task("Mop", 15))
        expectedStdout: Task(title='Mop', minutes=15, done=False)
      - { testCode: 'print(Task("Bins", 5, True).done)', expectedStdout: 'True' }
      - { testCode: 'print(Task("Tax return", 90).minutes)', expectedStdout: '90', hidden: true }
    expectedConcepts:
      anyOf: [library:dataclasses.dataclass]
      message: That works. Can you let `@dataclass` write the methods for you?
    hints:
      - You need the decorator, the `class` line and one line for each field. There is no `__init__`.
      - 'Put `@dataclass` above `class Task:`. The first field is `title: str`.'
      - 'A field with a default still needs its type: `done: bool = False`.'

  - id: equality-and-methods
    kind: code
    title: Still a real class
    body: |
      A dataclass can have methods and properties like any other class.

      It also gets a sensible `==`. Two instances are equal when all of
      their fields are equal. With an ordinary class, an object equals
      only itself.

      > Type hints are only labels, even here. Python won't stop you putting a float in an `int` field.
    code: |
      from dataclasses import dataclass

      @dataclass
      class Photo:
          width: int
          height: int

          def is_wide(self):
              return self.width > self.height

      beach = Photo(6, 4)
      print(beach.is_wide())
      print(beach == Photo(6, 4))
      print(beach == Photo(4, 6))
    expectedOutput: |
      True
      True
      False

  - id: equal-but-separate
    kind: quiz
    title: What does this print?
    body: Remember that `is` asks whether two names refer to one and the same object.
    code: |
      from dataclasses import dataclass

      @dataclass
      class Coin:
          pence: int

      mine = Coin(50)
      yours = Coin(50)
      print(mine == yours, mine is yours)
    isOutputPrediction: true
    choices: ['True True', 'False False', 'False True', 'True False']
    correctIndex: 3
    explanation: Their fields match, so they are equal. They are still two separate coins.
    choiceExplanations:
      - '`Coin(50)` was called twice. How many objects is that?'
      - That would be right for an ordinary class. What does the decorator do to `==`?
      - That would be a single coin that isn't equal to itself.
      - ''

  - id: list-field
    kind: code
    title: A list as a default
    body: |
      A default of `[]` would be one list shared by every instance, so a
      dataclass refuses it.

      Write `field(default_factory=list)` instead. It tells the class to
      call `list()` for each new instance, which makes a fresh empty
      list. Import `field` alongside `dataclass`, with a comma between.
    code: |
      from dataclasses import dataclass, field

      @dataclass
      class Choir:
          singers: list = field(
              default_factory=list
          )

      village = Choir()
      village.singers.append("Bryn")
      print(village)
      print(Choir())
    expectedOutput: |
      Choir(singers=['Bryn'])
      Choir(singers=[])

  - id: fix-the-patient
    kind: exercise
    title: Fix the patient record
    body: |
      This class won't even load. Tap Run to see why, then fix it.

      `Patient("Noor").allergies` should be a new empty list for each
      patient. Passing a list, as in `Patient("Ivo", ["nuts"])`, should
      work too.
    starterCode: |
      from dataclasses import dataclass

      @dataclass
      class Patient:
          name: str
          allergies: list = []
    solution: |
      from dataclasses import dataclass, field

      @dataclass
      class Patient:
          name: str
          allergies: list = field(
              default_factory=list
          )
    incorrectSolutions:
      - |
        from dataclasses import dataclass
        @dataclass
        class Patient:
            name: str
            allergies = []
    tests:
      - { testCode: 'print(Patient("Noor").allergies)', expectedStdout: '[]' }
      - testCode: |
          ivo = Patient("Ivo", ["nuts"])
          print(ivo.allergies)
        expectedStdout: "['nuts']"
      - testCode: |
          zoe = Patient("Zoe")
          dan = Patient("Dan")
          zoe.allergies.append("latex")
          print(zoe.allergies, dan.allergies)
        expectedStdout: "['latex'] []"
        hidden: true
    expectedConcepts:
      anyOf: [library:dataclasses.field]
      message: That works. Can you do it with `field()` and `default_factory` too?
    hints:
      - Each patient needs a list of their own, made when the patient is made.
      - '`field()` arranges that. Add `field` to the import on line 1.'
      - Replace `[]` with `field(default_factory=list)`.

cards:
  - id: from-import
    stepId: less-typing
    front: Which import lets you write plain `@dataclass` above a class?
    back: '`from dataclasses import dataclass`'
  - id: field-syntax
    stepId: first-dataclass
    front: In a dataclass, how do you declare an int field `people` with a default of 2?
    back: '`people: int = 2`. Without the type hint it isn''t a field.'
  - id: dataclass-equality
    stepId: equality-and-methods
    front: When are two instances of a dataclass equal?
    back: When all of their fields are equal.
  - id: list-default
    stepId: list-field
    front: How do you give a dataclass field an empty list as its default?
    back: '`field(default_factory=list)`, which makes a new list for each instance.'
