id: composition
title: Composition
xp: 10
steps:
  - id: has-a
    kind: text
    title: Things made of things
    body: |
      A book **has an** author. A phone **has a** battery. A train
      **has** carriages.

      You could cram all of that into one huge class, but small classes
      are easier to get right and to reuse. An attribute can hold any
      value, so it can hold another of your objects.

      Building an object out of other objects is called **composition**.
      Whenever you catch yourself saying "has a", this is the tool.

  - id: object-inside-object
    kind: code
    title: Follow the dots
    body: |
      The second argument to `Book` is a whole `Author` object.

      Read `novel.author.name` from left to right: take the novel, get
      its author, then get that author's name.

      ```diagram
      kind: objects
      names: [novel, jane]
      ```
    code: |
      class Author:
          def __init__(self, name, born):
              self.name = name
              self.born = born

      class Book:
          def __init__(self, title, author):
              self.title = title
              self.author = author

      jane = Author("Jane Austen", 1775)
      novel = Book("Emma", jane)
      print(novel.author.name)
      print(novel.author.born)
    expectedOutput: |
      Jane Austen
      1775

  - id: shared-owner
    kind: quiz
    title: What happens here?
    body: The dog's owner moves house after the dog is registered.
    code: |
      class Owner:
          def __init__(self, town):
              self.town = town

      class Dog:
          def __init__(self, owner):
              self.owner = owner

      sam = Owner("Hull")
      rex = Dog(sam)
      sam.town = "Cork"
      print(rex.owner.town)
    isOutputPrediction: true
    choices: [Hull, Cork, AttributeError]
    correctIndex: 1
    explanation: '`rex.owner` and `sam` are the same object. The address is stored once, so it only needs changing once.'
    choiceExplanations:
      - Storing an object in an attribute doesn't copy it.
      - ''
      - A dog has an `owner`, and an owner has a `town`, so both dots work.

  - id: torch
    kind: exercise
    title: Fix the torch
    body: |
      Each call to `flash_light()` should use 5 of the battery's charge,
      so that after one flash `torch.battery.level` is `95`.

      At the moment it causes an `AttributeError`. Fix it without
      changing `Battery`.
    starterCode: |
      class Battery:
          def __init__(self):
              self.level = 100

          def use_charge(self, amount):
              self.level -= amount

      class Torch:
          def __init__(self):
              self.battery = Battery()

          def flash_light(self):
              self.use_charge(5)
    solution: |
      class Battery:
          def __init__(self):
              self.level = 100

          def use_charge(self, amount):
              self.level -= amount

      class Torch:
          def __init__(self):
              self.battery = Battery()

          def flash_light(self):
              self.battery.use_charge(5)
    incorrectSolutions:
      - |
        class Battery:
            level = 100
            def use_charge(self, amount):
                self.level -= amount
        class Torch:
            def __init__(self):
                self.battery = Battery()
            def flash_light(self):
                Battery().use_charge(5)
    tests:
      - testCode: |
          torch = Torch()
          torch.flash_light()
          print(torch.battery.level)
        expectedStdout: '95'
      - testCode: |
          torch = Torch()
          for flash in range(3):
              torch.flash_light()
          print(torch.battery.level)
        expectedStdout: '85'
      - testCode: |
          Torch().flash_light()
          print(Torch().battery.level)
        expectedStdout: '100'
        hidden: true
    hints:
      - Which class has the method `use_charge`? In `flash_light`, `self` is a torch.
      - The torch keeps its battery in `self.battery`. Ask that object to do the work.
      - The last line needs two dots, as in `self.battery.use_charge(...)`.

  - id: has-many
    kind: code
    title: One that has many
    body: |
      For "has many", keep a list of objects. The workout starts with an
      empty one and offers a method for adding to it.

      Notice that `Workout` doesn't know how repetitions are counted. It
      asks each drill. Passing a job on like this is called
      **delegation**.

      ```diagram
      kind: objects
      names: [monday]
      ```
    code: |
      class Drill:
          def __init__(self, sets, reps):
              self.sets = sets
              self.reps = reps

          def count_reps(self):
              return self.sets * self.reps

      class Workout:
          def __init__(self):
              self.drills = []

          def add_drill(self, drill):
              self.drills.append(drill)

          def count_reps(self):
              return sum(
                  drill.count_reps()
                  for drill in self.drills
              )

      monday = Workout()
      monday.add_drill(Drill(3, 10))
      monday.add_drill(Drill(2, 8))
      print(monday.count_reps())
    expectedOutput: |
      46

  - id: reach-inside
    kind: quiz
    format: order-lines
    title: Build from the inside out
    body: Put the ring in a box, and that box in a parcel.
    leadingCode: |
      class Box:
          def __init__(self, item):
              self.item = item
    code: |
      gift = "ring"
      gift = Box(gift)
      parcel = Box(gift)
      print(parcel.item.item)
    expectedOutput: ring
    explanation: The inner object has to exist before the outer one can hold it. Each dot then goes one level further in.

  - id: pack-a-suitcase
    kind: exercise
    title: Pack a suitcase
    body: |
      Write a class `Suitcase`. Each new `Suitcase()` starts empty and
      has two methods:

      - `pack_item(item)` puts an `Item` in it.
      - `get_weight()` returns the total `kg` of its items, or `0` if
        there are none.

      After packing `Item("Boots", 2)` and `Item("Tent", 3)`, the weight
      is `5`.
    starterCode: |
      class Item:
          def __init__(self, name, kg):
              self.name = name
              self.kg = kg

      # Define Suitcase here
    solution: |
      class Item:
          def __init__(self, name, kg):
              self.name = name
              self.kg = kg

      class Suitcase:
          def __init__(self):
              self.contents = []

          def pack_item(self, item):
              self.contents.append(item)

          def get_weight(self):
              return sum(
                  item.kg
                  for item in self.contents
              )
    incorrectSolutions:
      - |
        class Item:
            def __init__(self, name, kg):
                self.name, self.kg = name, kg
        class Suitcase:
            contents = []
            def pack_item(self, item):
                self.contents.append(item)
            def get_weight(self):
                return sum(item.kg for item in self.contents)
    tests:
      - testCode: |
          bag = Suitcase()
          bag.pack_item(Item("Boots", 2))
          bag.pack_item(Item("Tent", 3))
          print(bag.get_weight())
        expectedStdout: '5'
      - { testCode: 'print(Suitcase().get_weight())', expectedStdout: '0' }
      - testCode: |
          mine = Suitcase()
          yours = Suitcase()
          mine.pack_item(Item("Books", 4))
          print(mine.get_weight())
          print(yours.get_weight())
        expectedStdout: "4\n0"
        hidden: true
    hints:
      - Each suitcase needs a list of its own, so make it in `__init__`.
      - Start with `self.contents = []`. Then `pack_item` appends to that list.
      - '`get_weight` can return `sum(item.kg for item in self.contents)`.'

cards:
  - id: what-is-composition
    stepId: has-a
    front: In class design, what is **composition**?
    back: Building an object out of other objects, kept in its attributes. A book **has an** author.
  - id: stored-not-copied
    stepId: shared-owner
    front: Does `self.owner = owner` store a copy of the owner object?
    back: No, it is the same object. Later changes to it show through every name that it has.
  - id: what-is-delegation
    stepId: has-many
    front: In class design, what is **delegation**?
    back: Passing a job on to an object that you hold, as in `self.battery.use_charge(5)`.
