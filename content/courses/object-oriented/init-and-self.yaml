id: init-and-self
title: __init__ and self
xp: 10
steps:
  - id: ready-from-the-start
    kind: text
    title: Ready from the start
    body: |
      Setting attributes one by one is slow, and it's easy to forget
      one. It would be nicer to write this:

      ```python
      cat = Pet("Miso", 3)
      ```

      You can, once the class contains a function called `__init__`,
      short for "initialise", which means "set up". Python runs it for
      you each time an instance is made.

      > That's two underscores on each side of `init`. With only one, Python won't notice it.

  - id: first-init
    kind: code
    title: Meet self
    body: |
      `Pet("Miso", 3)` makes an empty object and passes it to `__init__`
      as the first argument. That parameter is always named **self**: it
      means "the object being worked on". Your own arguments fill the
      other parameters.

      So `self.name = name` says: take the value in the parameter `name`
      and store it on this object.

      ```diagram
      kind: objects
      names: [cat, dog]
      caption: Each call fills in a different object.
      ```
    code: |
      class Pet:
          def __init__(self, name, age):
              self.name = name
              self.age = age

      cat = Pet("Miso", 3)
      dog = Pet("Bruno", 9)
      print(cat.name, cat.age)
      print(dog.name, dog.age)
    expectedOutput: |
      Miso 3
      Bruno 9

  - id: who-passes-self
    kind: quiz
    format: fill-gaps
    title: Make a seat
    code: |
      class Seat:
          def __init__(____, row):
              ____ = row

      seat = Seat(____)
      print(seat.row)
    answer: [self, self.row, '"F"']
    distractors: ['self, "F"', row]
    expectedOutput: F
    explanation: Python passes the new object as `self`, so the call gives only the row. `self.row` stores it on that object.

  - id: label-a-parcel
    kind: exercise
    title: Label a parcel
    body: |
      Give `Parcel` an `__init__` that takes a town and then a weight,
      and stores them in the attributes `town` and `kg`.

      After `box = Parcel("Bath", 2)`, `box.town` is `"Bath"` and
      `box.kg` is `2`.
    starterCode: |
      class Parcel:
          # Define __init__ here
          pass
    solution: |
      class Parcel:
          def __init__(self, town, kg):
              self.town = town
              self.kg = kg
    incorrectSolutions:
      - |
        class Parcel:
            def __init__(town, kg):
                self.town = town
                self.kg = kg
    tests:
      - testCode: |
          box = Parcel("Bath", 2)
          print(box.town, box.kg)
        expectedStdout: Bath 2
      - { testCode: 'print(Parcel("Oban", 0.5).kg)', expectedStdout: '0.5' }
      - testCode: |
          first = Parcel("Ely", 1)
          second = Parcel("Rye", 8)
          print(first.town, second.town)
        expectedStdout: Ely Rye
        hidden: true
    hints:
      - '`__init__` needs three parameters: the new object, the town and the weight.'
      - 'Indent `def __init__(self, town, kg):` inside the class.'
      - Its body is `self.town = town` and a similar line for `kg`.

  - id: starting-values
    kind: code
    title: Starting values
    body: |
      `__init__` is an ordinary function in most ways. Its parameters
      can have defaults, and it can tidy a value before storing it.

      An attribute doesn't need a parameter at all. Every new gym member
      starts with no visits, so there is nothing to ask for.
    code: |
      class Member:
          def __init__(self, name, plan="day"):
              self.name = name.title()
              self.plan = plan
              self.visits = 0

      ola = Member("ola")
      raj = Member("RAJ", "annual")
      print(ola.name, ola.plan, ola.visits)
      print(raj.name, raj.plan, raj.visits)
    expectedOutput: |
      Ola day 0
      Raj annual 0

  - id: forgotten-self
    kind: quiz
    title: What happens here?
    body: Look closely at line 4.
    code: |
      class Player:
          def __init__(self, name):
              self.name = name
              lives = 3

      print(Player("Zed").lives)
    isOutputPrediction: true
    choices: ['3', 'None', 'AttributeError', 'SyntaxError']
    correctIndex: 2
    explanation: Without `self.`, `lives` is a local variable. It vanishes when `__init__` ends, and the object never gets it.
    choiceExplanations:
      - The 3 went into a variable. Was it ever stored on the object?
      - Python doesn't fill in missing attributes with `None`.
      - ''
      - Every line is valid Python, so the program does start running.

  - id: fix-the-flight
    kind: exercise
    title: Fix the flight
    body: |
      A new `Flight` should have three attributes: its `code`, its
      number of `seats`, and `booked`, which starts at 0.

      For `Flight("SN4", 90)` they are `"SN4"`, `90` and `0`. Two lines
      are wrong. Fix them both.
    starterCode: |
      class Flight:
          def __init__(self, code, seats):
              self.code = code
              seats = self.seats
              booked = 0
    solution: |
      class Flight:
          def __init__(self, code, seats):
              self.code = code
              self.seats = seats
              self.booked = 0
    incorrectSolutions:
      - |
        class Flight:
            def __init__(self, code, seats):
                self.code = code
                self.seats = seats
                booked = 0
    tests:
      - testCode: |
          flight = Flight("SN4", 90)
          print(flight.code, flight.seats)
          print(flight.booked)
        expectedStdout: "SN4 90\n0"
      - { testCode: 'print(Flight("SN7", 12).seats)', expectedStdout: '12' }
      - { testCode: 'print(Flight("SN9", 300).booked)', expectedStdout: '0', hidden: true }
    hints:
      - Line 3 is right. Compare the next two lines with it.
      - The place where a value is stored goes on the left of `=`, and an attribute starts with `self.`.
      - Line 4 becomes `self.seats = seats`. Line 5 needs `self.` too.

cards:
  - id: when-init-runs
    stepId: ready-from-the-start
    front: When does a class's `__init__` run?
    back: Automatically, each time you call the class to make a new instance.
  - id: meaning-of-self
    stepId: first-init
    front: Inside `__init__`, what is `self`?
    back: The new object that is being set up. Python passes it in for you.
  - id: local-or-attribute
    stepId: forgotten-self
    front: Inside `__init__`, how does `lives = 3` differ from `self.lives = 3`?
    back: '`lives` is a local variable that vanishes when `__init__` ends. `self.lives` stays on the object.'
