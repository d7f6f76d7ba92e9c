id: super
title: super()
xp: 10
introducedConcepts: [builtin:super]
steps:
  - id: build-on-the-parent
    kind: code
    title: The usual, plus a little
    body: |
      Often you don't want to replace a parent's method so much as add to
      it. A delivered meal costs whatever the meal costs, plus 4.

      Inside a method, `super()` reaches the parent's version, even one
      that you have overridden. The name comes from **superclass**,
      another word for a parent class.

      > Change the 9 to 10. Both totals follow, because the sum is written only once.
    code: |
      class Meal:
          def __init__(self, dishes):
              self.dishes = dishes

          def get_total(self):
              return self.dishes * 9

      class Delivered(Meal):
          def get_total(self):
              return super().get_total() + 4

      print(Meal(2).get_total())
      print(Delivered(2).get_total())
    expectedOutput: |
      18
      22

  - id: order-of-prints
    kind: quiz
    format: order-lines
    title: Before and after the parent
    leadingCode: |
      class Tea:
          def make_cup(self):
              print("Brew")

      class Chai(Tea):
    code: |2
          def make_cup(self):
              print("Spice")
              super().make_cup()
              print("Milk")
    trailingCode: |
      Chai().make_cup()
    expectedOutput: |
      Spice
      Brew
      Milk
    explanation: "`super().make_cup()` is an ordinary call. The parent's version runs just where you put it, and then your method carries on."

  - id: gift-wrap
    kind: exercise
    title: Add gift wrap
    body: |
      Override `get_label` in `Gift`. It should return the parent's label
      followed by a space and `(wrapped)`. Use `super()`, so that gifts
      keep up if the shop redesigns its labels.

      `Gift("scarf").get_label()` returns `"Scarf (wrapped)"`.
    starterCode: |
      class Product:
          def __init__(self, name):
              self.name = name

          def get_label(self):
              return self.name.title()

      class Gift(Product):
          # Override get_label here
          pass
    solution: |
      class Product:
          def __init__(self, name):
              self.name = name

          def get_label(self):
              return self.name.title()

      class Gift(Product):
          def get_label(self):
              label = super().get_label()
              return label + " (wrapped)"
    incorrectSolutions:
      - |
        class Product:
            def __init__(self, name):
                self.name = name
        class Gift(Product):
            def get_label(self):
                return self.name.title() + " (wrapped)"
    tests:
      - { testCode: 'print(Gift("scarf").get_label())', expectedStdout: Scarf (wrapped) }
      - { testCode: 'print(Gift("tea set").get_label())', expectedStdout: Tea Set (wrapped) }
      - testCode: |
          # Product's label is redesigned
          Product.get_label = lambda self: "NEW"
          print(Gift("mug").get_label())
        expectedStdout: NEW (wrapped)
        hidden: true
    expectedConcepts:
      anyOf: [builtin:super]
      message: That works. Can you reach the parent's label with `super()`?
    hints:
      - Ask the parent for its label first, then join the extra text on.
      - '`self.get_label()` would call your own method for ever. Use `super().get_label()`.'
      - 'Inside `def get_label(self):`, return `super().get_label() + ...`.'

  - id: lost-name
    kind: quiz
    title: Where did the name go?
    body: '`__init__` can be overridden like any other method. Here the last line causes an `AttributeError`. Why?'
    code: |
      class Person:
          def __init__(self, name):
              self.name = name

      class Pilot(Person):
          def __init__(self, name, hours):
              self.hours = hours

      print(Pilot("Aiko", 900).name)
    choices:
      - A subclass can't read its parent's attributes
      - The parent's `__init__` doesn't run when a pilot is made
      - "`Pilot` was given one more argument than its parent's `__init__` takes"
    correctIndex: 1
    explanation: The `__init__` in `Pilot` replaces the parent's, so nothing ever stores the name. The next step shows the cure.
    choiceExplanations:
      - It can, once they have been set. Which line would have set `name`?
      - ''
      - Its `__init__` takes a name and hours, and it got exactly those.

  - id: super-init
    kind: code
    title: Let the parent set up first
    body: |
      This is where you'll meet `super()` most. A subclass's `__init__`
      first calls the parent's, passing on the arguments that the parent
      needs. Then it stores its own extras.

      Leave `self` out of the call. Python passes it along for you.
    code: |
      class Person:
          def __init__(self, name):
              self.name = name

      class Pilot(Person):
          def __init__(self, name, hours):
              super().__init__(name)
              self.hours = hours

      aiko = Pilot("Aiko", 900)
      print(aiko.name, aiko.hours)
    expectedOutput: |
      Aiko 900

  - id: one-argument-too-many
    kind: exercise
    title: Fix the delivery van
    body: |
      `Van("ab12 cde", 800)` should have the `plate` `"AB12 CDE"` and a
      `max_kg` of `800`. Instead, making a van causes a `TypeError`. Tap
      Run, read the message, and fix `Van`.
    starterCode: |
      class Vehicle:
          def __init__(self, plate):
              self.plate = plate.upper()

      class Van(Vehicle):
          def __init__(self, plate, max_kg):
              super().__init__(plate, max_kg)
    solution: |
      class Vehicle:
          def __init__(self, plate):
              self.plate = plate.upper()

      class Van(Vehicle):
          def __init__(self, plate, max_kg):
              super().__init__(plate)
              self.max_kg = max_kg
    incorrectSolutions:
      - |
        class Vehicle:
            def __init__(self, plate):
                self.plate = plate.upper()
        class Van(Vehicle):
            def __init__(self, plate, max_kg):
                super().__init__(plate)
    tests:
      - testCode: |
          van = Van("ab12 cde", 800)
          print(van.plate, van.max_kg)
        expectedStdout: AB12 CDE 800
      - { testCode: 'print(Van("xy70 zzz", 1200).max_kg)', expectedStdout: '1200' }
      - { testCode: 'print(Van("Mk3 van", 500).plate)', expectedStdout: MK3 VAN, hidden: true }
    expectedConcepts:
      anyOf: [builtin:super]
      message: That works. Can you call the parent's `__init__` through `super()`?
    hints:
      - '`Vehicle` knows about plates, but it has never heard of `max_kg`.'
      - Pass the parent only what its `__init__` asks for. The van must store the rest itself.
      - Call `super().__init__(plate)`, and add `self.max_kg = ...` below it.

  - id: concert
    kind: exercise
    title: Put on a concert
    body: |
      Write `Concert`, a subclass of `Event`. It takes a venue and then a
      band. It should have all that an `Event` sets up, plus an attribute
      `band`.

      For `Concert("Corn Hall", "Moth")`, `venue` is `"Corn Hall"`,
      `band` is `"Moth"` and `guests` is `[]`.
    starterCode: |
      class Event:
          def __init__(self, venue):
              self.venue = venue
              self.guests = []

      # Define Concert here
    solution: |
      class Event:
          def __init__(self, venue):
              self.venue = venue
              self.guests = []

      class Concert(Event):
          def __init__(self, venue, band):
              super().__init__(venue)
              self.band = band
    incorrectSolutions:
      - |
        class Event:
            def __init__(self, venue):
                self.venue, self.guests = venue, []
        class Concert(Event):
            def __init__(self, venue, band):
                self.venue, self.band = venue, band
    tests:
      - testCode: |
          gig = Concert("Corn Hall", "Moth")
          print(gig.venue, gig.band)
        expectedStdout: Corn Hall Moth
      - { testCode: 'print(Concert("Pier", "Tide").guests)', expectedStdout: '[]' }
      - testCode: |
          gig = Concert("Barn", "Hay")
          print(gig.band, isinstance(gig, Event))
        expectedStdout: Hay True
        hidden: true
    expectedConcepts:
      anyOf: [builtin:super]
      message: That works. Can you call the parent's `__init__` through `super()`?
    hints:
      - '`Concert` needs its own `__init__`, which hands the venue on to the parent.'
      - 'Under `class Concert(Event):`, write `def __init__(self, venue, band):`.'
      - Call `super().__init__(venue)`, then store the band on `self`.

cards:
  - id: call-parent-method
    stepId: build-on-the-parent
    front: Inside an override of `get_total`, how do you call the parent's version?
    back: '`super().get_total()`'
  - id: parent-init-not-automatic
    stepId: lost-name
    front: If a subclass defines its own `__init__`, does the parent's `__init__` still run?
    back: Not unless you call it, with `super().__init__(...)`.
  - id: no-self-in-super
    stepId: super-init
    front: What is wrong with `super().__init__(self, name)`?
    back: It passes `self` twice, because Python already supplies it. Write `super().__init__(name)`.
