id: subclasses
title: Subclasses
xp: 10
introducedConcepts: [syntax:inheritance, builtin:issubclass]
steps:
  - id: is-a
    kind: text
    title: The same, and a bit more
    body: |
      A savings account **is an** account. It does all that an account
      does, and it earns interest too. Rather than copy the code, you can
      build on it:

      ```python
      class Savings(Account):
          pass
      ```

      The class in brackets is the **parent class**, also called the base
      class. `Savings` is its **subclass**, and gets all of the parent's
      methods for free. This is **inheritance**.

  - id: first-subclass
    kind: code
    title: Inherit, then add
    body: |
      `Savings` defines just one method, yet it can use three. When
      Python can't find a method in the subclass, it looks in the parent.
      That goes for `__init__` too.

      ```diagram
      kind: tree
      classes: Account
      hasMethods: true
      highlight: Savings
      ```

      > Make `pot` a plain `Account` instead. Which line fails?
    code: |
      class Account:
          def __init__(self, balance):
              self.balance = balance

          def add_money(self, amount):
              self.balance += amount

      class Savings(Account):
          def add_interest(self):
              interest = self.balance / 20
              self.add_money(interest)

      pot = Savings(150)
      pot.add_money(50)
      pot.add_interest()
      print(pot.balance)
    expectedOutput: |
      210.0

  - id: one-way
    kind: quiz
    format: match-pairs
    title: Who inherits what?
    code: |
      class Phone:
          ring = "beep"

      class Smartphone(Phone):
          apps = 40

      old = Phone()
      new = Smartphone()
    pairs:
      - [new.ring, '"beep"']
      - [new.apps, '40']
      - [old.apps, AttributeError]
    explanation: Inheritance goes one way, for class attributes as well as methods. A subclass gets all that its parent has, but the parent gains nothing.

  - id: taxi
    kind: exercise
    title: A taxi is a car
    body: |
      Write `Taxi`, a subclass of `Car`, with one new method.
      `get_fare()` returns 3 plus 2 for each of its `miles`.

      After `cab.add_miles(4)`, the fare is `11`.
    starterCode: |
      class Car:
          def __init__(self):
              self.miles = 0

          def add_miles(self, miles):
              self.miles += miles

      # Define Taxi here
    solution: |
      class Car:
          def __init__(self):
              self.miles = 0

          def add_miles(self, miles):
              self.miles += miles

      class Taxi(Car):
          def get_fare(self):
              return 3 + 2 * self.miles
    incorrectSolutions:
      - |
        class Car:
            miles = 0
            def add_miles(self, miles):
                self.miles += miles
        class Taxi:
            def get_fare(self):
                return 3 + 2 * self.miles
    tests:
      - testCode: |
          cab = Taxi()
          cab.add_miles(4)
          print(cab.get_fare())
        expectedStdout: '11'
      - { testCode: 'print(isinstance(Taxi(), Car))', expectedStdout: 'True' }
      - { testCode: 'print(Taxi().get_fare())', expectedStdout: '3', hidden: true }
    expectedConcepts:
      anyOf: [syntax:inheritance]
      message: That works. Can you make `Taxi` inherit from `Car`?
    hints:
      - '`__init__` and `add_miles` are inherited, so write only the new method.'
      - 'Name the parent in brackets: `class Taxi(Car):`.'
      - 'Inside `def get_fare(self):`, return `3 + 2 * ...`.'

  - id: family-tree
    kind: code
    title: Checking the family tree
    body: |
      A subclass can have subclasses of its own. An object counts as an
      instance of its class and of every class above it, so
      `isinstance()` agrees that a cello is an instrument.

      To ask about two **classes**, with no object involved, use
      `issubclass(child, parent)`.

      ```diagram
      kind: tree
      classes: Instrument
      highlight: Cello
      ```
    code: |
      class Instrument:
          pass

      class Bowed(Instrument):
          pass

      class Cello(Bowed):
          pass

      mine = Cello()
      print(isinstance(mine, Instrument))
      print(issubclass(Cello, Bowed))
      print(issubclass(Bowed, Cello))
    expectedOutput: |
      True
      True
      False

  - id: is-a-or-has-a
    kind: quiz
    title: Is a, or has a?
    body: Inherit only when you can say "every X **is a** Y". For "has a", use composition. Which of these is a good use of inheritance?
    choices:
      - '`class Motorbike(Vehicle):`'
      - '`class Employee(Nurse):`'
      - '`class Kitchen(Oven):`'
      - '`class Wheel(Bicycle):`'
    correctIndex: 0
    explanation: Every motorbike is a vehicle, so all that a `Vehicle` can do makes sense for a `Motorbike`.
    choiceExplanations:
      - ''
      - That says that every employee is a nurse.
      - A kitchen has an oven. That calls for an attribute.
      - A wheel is part of a bicycle, not a kind of bicycle.

  - id: count-drinks
    kind: exercise
    title: The missing drinks
    body: |
      `count_drinks(order)` should count every item that is a `Drink` or
      belongs to **any** subclass of it, including ones that are added
      later. But `type()` gives only an object's exact class, so teas get
      missed.

      Fix it. For `[Tea(), Cake(), Drink()]`, return `2`.
    starterCode: |
      class Cake:
          pass

      class Drink:
          pass

      class Tea(Drink):
          pass

      def count_drinks(order):
          count = 0
          for item in order:
              if type(item) == Drink:
                  count += 1
          return count
    solution: |
      class Cake:
          pass

      class Drink:
          pass

      class Tea(Drink):
          pass

      def count_drinks(order):
          count = 0
          for item in order:
              if isinstance(item, Drink):
                  count += 1
          return count
    incorrectSolutions:
      - |
        class Cake: pass
        class Drink: pass
        class Tea(Drink): pass
        def count_drinks(order):
            return sum(type(i) in (Drink, Tea) for i in order)
    tests:
      - testCode: |
          order = [Tea(), Cake(), Drink()]
          print(count_drinks(order))
        expectedStdout: '2'
      - { testCode: 'print(count_drinks([Cake()]))', expectedStdout: '0' }
      - testCode: |
          class Chai(Tea):
              pass

          print(count_drinks([Chai()]))
        expectedStdout: '1'
        hidden: true
    expectedConcepts:
      anyOf: [builtin:isinstance, builtin:issubclass]
      message: That works. Can you ask with `isinstance()` too?
    hints:
      - Only the `if` line needs to change.
      - Which built-in takes an object and a class, and says yes for subclasses too?
      - 'Write `if isinstance(item, ...):`.'

cards:
  - id: subclass-syntax
    stepId: is-a
    front: Which line starts a class `Savings` that inherits from `Account`?
    back: '`class Savings(Account):`'
  - id: isinstance-and-parents
    stepId: family-tree
    front: '`Taxi` is a subclass of `Car`. What is `isinstance(Taxi(), Car)`?'
    back: '`True`. An instance of a subclass counts as an instance of the parent too.'
  - id: when-to-inherit
    stepId: is-a-or-has-a
    front: What quick test helps you choose between inheritance and composition?
    back: Say it aloud. "Is a" suggests inheritance, and "has a" suggests composition.
