id: multiple-inheritance
title: Multiple inheritance
xp: 10
steps:
  - id: two-parents
    kind: code
    title: Two parents
    body: |
      A class can have more than one parent. List them in the brackets, and it
      inherits the methods of them all. This is **multiple inheritance**.

      ```diagram
      kind: graph
      value: '{"Mobile": [parent.__name__ for parent in Mobile.__bases__]}'
      rows: [[Phone, Camera], [Mobile]]
      highlight: Mobile
      ```
    code: |
      class Phone:
          def make_call(self):
              print("Ring ring")

      class Camera:
          def take_photo(self):
              print("Click")

      class Mobile(Phone, Camera):
          pass

      mobile = Mobile()
      mobile.make_call()
      mobile.take_photo()
    expectedOutput: |
      Ring ring
      Click

  - id: lookup-order
    kind: code
    title: Who answers first?
    body: |
      What if both parents have the same method? Python looks in the class
      itself, then in its parents from **left to right**, and uses the first
      that it finds.

      That sequence is the **method resolution order**, and `mro()` lists it.
      A parent that several classes share comes after all of them.
    code: |
      class Car:
          def move(self):
              print("Driving")

      class Boat:
          def move(self):
              print("Sailing")

      class Hybrid(Boat, Car):
          pass

      Hybrid().move()
      for kind in Hybrid.mro():
          print(kind.__name__)
    expectedOutput: |
      Sailing
      Hybrid
      Boat
      Car
      object

  - id: sofa-bed
    kind: quiz
    format: match-pairs
    title: Which parent wins?
    code: |
      class Sofa:
          seats = 3
          price = 400
      class Bed:
          sleeps = 2
          price = 250
      class Futon(Sofa, Bed):
          pass
    pairs:
      - [Futon.price, '400']
      - [Futon.sleeps, '2']
      - [Futon.seats, '3']
      - [Bed.price, '250']
    explanation: '`Futon` inherits from both. Where they clash, `Sofa` wins, because it is listed first.'

  - id: add-an-ability
    kind: exercise
    title: Add an ability
    body: |
      A **mixin** is a small parent that adds one ability to any class.
      `Shareable` works for anything with a `title`.

      Define `SharedRecipe`, which inherits from both `Shareable` and
      `Recipe`, and needs no code of its own.
    starterCode: |
      class Shareable:
          def get_link(self):
              return "/" + self.title.lower()

      class Recipe:
          def __init__(self, title):
              self.title = title

      # Define SharedRecipe here
    solution: |
      class Shareable:
          def get_link(self):
              return "/" + self.title.lower()

      class Recipe:
          def __init__(self, title):
              self.title = title

      class SharedRecipe(Shareable, Recipe):
          pass
    otherSolutions:
      - |
        class Shareable:
            def get_link(self):
                return "/" + self.title.lower()

        class Recipe:
            def __init__(self, title):
                self.title = title

        class SharedRecipe(Recipe, Shareable):
            """A recipe with a link."""
    incorrectSolutions:
      - |
        class Shareable:
            def get_link(self):
                return "/" + self.title.lower()

        class Recipe:
            def __init__(self, title):
                self.title = title

        class SharedRecipe(Recipe):
            pass
    tests:
      - testCode: print(SharedRecipe("Dal").get_link())
        expectedStdout: /dal
      - testCode: |
          soup = SharedRecipe("Soup")
          print(isinstance(soup, Recipe))
          print(isinstance(soup, Shareable))
        expectedStdout: |
          True
          True
      - testCode: print(SharedRecipe("PIE").get_link())
        expectedStdout: /pie
        hidden: true
    hints:
      - One parent stores the title, and the other makes the link.
      - Put both parents in the brackets, with a comma between them.
      - Write `class SharedRecipe(Shareable, Recipe):` with `pass` as its body.

  - id: next-in-line
    kind: code
    title: Pass it along
    body: |
      `super()` really means "the **next** class in the order". `Signed` has
      no parent of ours, yet its `super()` reaches `Note`, which comes next
      for a `Letter`.

      So mixins can each add a touch and pass the call along. List them
      **before** the main class.

      > Keep mixins small. If you need a chart to find a method, try
      > composition instead.
    code: |
      class Note:
          def get_text(self):
              return "Back at six"

      class Signed:
          def get_text(self):
              return super().get_text() + ", Jo"

      class Loud:
          def get_text(self):
              return super().get_text().upper()

      class Letter(Signed, Loud, Note):
          pass

      print(Letter().get_text())
    expectedOutput: |
      BACK AT SIX, Jo

  - id: mixin-first
    kind: quiz
    format: fill-gaps
    title: Put them in order
    body: Make the mixin add its charge to the price.
    code: |
      class Book:
          def cost(self):
              return 8
      class Wrapped:
          def cost(self):
              return ____.cost() + 2
      class Gift(____, ____):
          pass
      print(Gift().cost())
    answer: [super(), Wrapped, Book]
    distractors: [self]
    expectedOutput: '10'
    explanation: With `Book` first, its method would answer and the mixin would never run.

  - id: taxi-fares
    kind: exercise
    title: Mix the fares
    body: |
      Write these classes. Each `get_fare()` returns a number.

      - `Ride(miles)` has a fare of 3, plus 2 for each mile.
      - The mixin `Night` doubles the fare of the next class.
      - The mixin `Airport` adds 5 to the fare of the next class.
      - `RedEye` inherits from all three. It doubles the fare **before** the 5
        is added.

      `RedEye(10).get_fare()` returns `51`.
    starterCode: ''
    solution: |
      class Ride:
          def __init__(self, miles):
              self.miles = miles

          def get_fare(self):
              return 3 + self.miles * 2

      class Night:
          def get_fare(self):
              return super().get_fare() * 2

      class Airport:
          def get_fare(self):
              return super().get_fare() + 5

      class RedEye(Airport, Night, Ride):
          pass
    otherSolutions:
      - |
        class Ride:
            def __init__(self, miles):
                self.fare = 2 * miles + 3

            def get_fare(self):
                return self.fare

        class Night(Ride):
            def get_fare(self):
                return 2 * super().get_fare()

        class Airport(Ride):
            def get_fare(self):
                return 5 + super().get_fare()

        class RedEye(Airport, Night):
            pass
    incorrectSolutions:
      - |
        class Ride:
            def __init__(self, miles):
                self.miles = miles

            def get_fare(self):
                return 3 + self.miles * 2

        class Night:
            def get_fare(self):
                return super().get_fare() * 2

        class Airport:
            def get_fare(self):
                return super().get_fare() + 5

        class RedEye(Night, Airport, Ride):
            pass
      - |
        class Ride:
            def __init__(self, miles):
                self.miles = miles

            def get_fare(self):
                return 3 + self.miles * 2

        class Night:
            def get_fare(self):
                return super().get_fare() * 2

        class Airport:
            def get_fare(self):
                return super().get_fare() + 5

        class RedEye(Ride, Night, Airport):
            pass
    tests:
      - testCode: print(Ride(10).get_fare())
        expectedStdout: '23'
      - testCode: print(RedEye(10).get_fare())
        expectedStdout: '51'
      - testCode: |
          class Transfer(Airport, Ride):
              pass

          print(Transfer(1).get_fare())
        expectedStdout: '10'
      - testCode: |
          class Late(Night, Airport, Ride):
              pass

          print(Late(0).get_fare())
        expectedStdout: '16'
        hidden: true
    hints:
      - Each mixin asks `super()` for the fare so far, then changes it.
      - The first parent is called first, so it makes its change **last**. `Ride` goes at the end.
      - Write `class RedEye(Airport, Night, Ride):`.

cards:
  - id: parent-order
    stepId: lookup-order
    front: In `class C(A, B):`, both parents have the same method. Which one runs?
    back: The one in `A`. Python searches the parents from left to right.
  - id: what-is-a-mixin
    stepId: add-an-ability
    front: What is a **mixin**?
    back: A small parent class that adds one ability, and isn't meant to be used alone.
  - id: super-is-next
    stepId: next-in-line
    front: With several parents, where does `super()` look?
    back: In the next class of the object's method resolution order.
