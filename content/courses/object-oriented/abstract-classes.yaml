id: abstract-classes
title: Abstract classes
xp: 10
introducedConcepts: [module:abc]
steps:
  - id: a-promise
    kind: text
    title: A promise in writing
    body: |
      Polymorphism relies on a promise: every kind of alert has a
      `send_text()` method. But what if a colleague adds a new kind and
      forgets it? Nothing goes wrong until the night that alert is needed.

      An **abstract class** puts the promise in writing. It is a parent that
      names the methods its subclasses must supply. Python refuses to make an
      object until they are all there.

  - id: abstract-method
    kind: code
    title: Caught at the door
    body: |
      Inherit from `ABC`, short for "abstract base class", and mark each
      required method with `@abstractmethod`. Its body can be just `pass`.

      `Email` keeps the promise. `Pager` doesn't, so it fails as soon as you
      try to make one.
    code: |
      from abc import ABC, abstractmethod

      class Alert(ABC):
          @abstractmethod
          def send_text(self, text):
              pass

      class Email(Alert):
          def send_text(self, text):
              print("Email:", text)

      class Pager(Alert):
          pass

      Email().send_text("Freezer is warm")
      pager = Pager()
    expectedOutput: |
      Email: Freezer is warm
    expectedError: "TypeError: Can't instantiate abstract class Pager without an implementation for abstract method 'send_text'"

  - id: keep-the-promise
    kind: quiz
    format: fill-gaps
    title: Keep the promise
    body: Complete `Tile` so that Python lets you make one.
    code: |
      from abc import ABC, abstractmethod
      class Shape(ABC):
          @abstractmethod
          def get_area(self):
              pass
      class Tile(____):
          def ____(self):
              return 9
      print(isinstance(Tile(), Shape))
    answer: [Shape, get_area]
    distractors: [ABC, area]
    expectedOutput: 'True'
    explanation: A subclass must override every abstract method, under exactly the same name.

  - id: require-a-method
    kind: exercise
    title: Make it a rule
    body: |
      Every kind of `Ticket` is meant to have its own `get_price()`, but
      nothing enforces that. Make `Ticket` an abstract class, with `get_price`
      as its abstract method.
    starterCode: |
      class Ticket:
          def get_price(self):
              pass

      class Child(Ticket):
          def get_price(self):
              return 4
    solution: |
      from abc import ABC, abstractmethod

      class Ticket(ABC):
          @abstractmethod
          def get_price(self):
              pass

      class Child(Ticket):
          def get_price(self):
              return 4
    otherSolutions:
      - |
        import abc

        class Ticket(abc.ABC):
            @abc.abstractmethod
            def get_price(self):
                """Return the price in pounds."""

        class Child(Ticket):
            def get_price(self):
                return 4
    incorrectSolutions:
      - |
        from abc import ABC, abstractmethod

        class Ticket:
            @abstractmethod
            def get_price(self):
                pass

        class Child(Ticket):
            def get_price(self):
                return 4
      - |
        from abc import ABC, abstractmethod

        class Ticket(ABC):
            def get_price(self):
                pass

        class Child(Ticket):
            def get_price(self):
                return 4
    tests:
      - testCode: print(Child().get_price())
        expectedStdout: '4'
      - testCode: |
          from inspect import isabstract
          print("Abstract:", isabstract(Ticket))
        expectedStdout: 'Abstract: True'
      - testCode: |
          from inspect import isabstract
          class Adult(Ticket):
              pass
          print(isabstract(Adult), isabstract(Child))
        expectedStdout: True False
        hidden: true
    hints:
      - It takes an import, a parent class and a decorator.
      - Import `ABC` and `abstractmethod` from `abc`. The decorator has no effect without the parent.
      - Write `class Ticket(ABC):`, and put `@abstractmethod` above its `get_price`.

  - id: shared-steps
    kind: code
    title: Share the rest
    body: |
      An abstract class can have ordinary methods too, and they can call the
      abstract ones.

      So the parent holds the steps that never change, and each subclass fills
      in only the part that differs.
    code: |
      from abc import ABC, abstractmethod

      class Report(ABC):
          @abstractmethod
          def format_item(self, item):
              pass

          def print_all(self, items):
              for item in sorted(items):
                  print(self.format_item(item))

      class Checklist(Report):
          def format_item(self, item):
              return "[ ] " + item

      Checklist().print_all(["tent", "map"])
    expectedOutput: |
      [ ] map
      [ ] tent

  - id: misspelt-override
    kind: quiz
    format: select-line
    title: Still abstract
    body: |
      `Card` should be a complete kind of `Payment`, whose required method is
      `pay`.
    code: |
      from abc import ABC, abstractmethod
      class Payment(ABC):
          @abstractmethod
          def pay(self):
              pass
      class Card(Payment):
          def pays(self):
              return "Paid"
      print(Card().pay())
    expectedOutput: Paid
    actualOutput: TypeError
    corrections:
      - { line: 7, code: '    def pay(self):' }
    explanation: A misspelt name overrides nothing, so `Card` is still abstract. Python says so as soon as you try to make one.

  - id: energy-tariffs
    kind: exercise
    title: Energy tariffs
    body: |
      Write an abstract class `Tariff`. Its abstract method is
      `get_cost(units)`. Its ordinary method `get_bill(units)` returns that
      cost plus a standing charge of 50.

      Then write two subclasses:

      - `Flat` costs 3 for each unit.
      - `Saver` costs 2 each for the first 100 units, and 5 each for any more.

      `Flat().get_bill(10)` returns `80`.
    starterCode: ''
    solution: |
      from abc import ABC, abstractmethod

      class Tariff(ABC):
          @abstractmethod
          def get_cost(self, units):
              pass

          def get_bill(self, units):
              return self.get_cost(units) + 50

      class Flat(Tariff):
          def get_cost(self, units):
              return units * 3

      class Saver(Tariff):
          def get_cost(self, units):
              cheap = min(units, 100)
              extra = units - cheap
              return cheap * 2 + extra * 5
    otherSolutions:
      - |
        import abc

        class Tariff(abc.ABC):
            charge = 50

            @abc.abstractmethod
            def get_cost(self, n): ...

            def get_bill(self, n):
                cost = self.get_cost(n)
                return self.charge + cost

        class Flat(Tariff):
            def get_cost(self, n):
                return 3 * n

        class Saver(Tariff):
            def get_cost(self, n):
                return max(2 * n, 5 * n - 300)
    incorrectSolutions:
      - |
        from abc import ABC, abstractmethod

        class Tariff:
            @abstractmethod
            def get_cost(self, units):
                pass

            def get_bill(self, units):
                return self.get_cost(units) + 50

        class Flat(Tariff):
            def get_cost(self, units):
                return units * 3

        class Saver(Tariff):
            def get_cost(self, units):
                cheap = min(units, 100)
                extra = units - cheap
                return cheap * 2 + extra * 5
      - |
        from abc import ABC, abstractmethod

        class Tariff(ABC):
            @abstractmethod
            def get_cost(self, units):
                pass

            def get_bill(self, units):
                return self.get_cost(units) + 50

        class Flat(Tariff):
            def get_cost(self, units):
                return units * 3

        class Saver(Tariff):
            def get_cost(self, units):
                cheap = 100
                extra = units - cheap
                return cheap * 2 + extra * 5
    tests:
      - testCode: print(Flat().get_bill(10))
        expectedStdout: '80'
      - testCode: |
          print(Saver().get_cost(40))
          print(Saver().get_bill(110))
        expectedStdout: |
          80
          300
      - testCode: |
          from inspect import isabstract
          print("Abstract:", isabstract(Tariff))
          print(issubclass(Flat, Tariff))
          print(issubclass(Saver, Tariff))
        expectedStdout: |
          Abstract: True
          True
          True
      - testCode: |
          class Free(Tariff):
              def get_cost(self, units):
                  return 0

          print(Free().get_bill(9))
        expectedStdout: '50'
        hidden: true
    hints:
      - Write `get_bill` once, in `Tariff`. Each subclass needs only `get_cost`.
      - '`get_bill` returns `self.get_cost(units) + 50`. Remember both `ABC` and `@abstractmethod`.'
      - In `Saver`, `min(units, 100)` units are cheap, and the rest cost 5 each.

cards:
  - id: make-it-abstract
    stepId: abstract-method
    front: Which two things make a class abstract?
    back: Inheriting from `ABC`, and marking at least one method with `@abstractmethod`.
  - id: missing-abstract-method
    stepId: abstract-method
    front: A subclass doesn't override an abstract method. When does Python complain?
    back: When you try to make an object of it. You get a `TypeError`.
  - id: ordinary-methods-too
    stepId: shared-steps
    front: Can an abstract class have ordinary methods?
    back: Yes. Subclasses inherit them, and they can call the abstract ones.
