id: operators
title: Operators
xp: 10
steps:
  - id: plus-is-a-method
    kind: text
    title: The secret of the plus sign
    body: |
      `2 + 3` adds, but `"tea" + "pot"` joins. How does one **operator**,
      one symbol, know to do two different things?

      It doesn't. Python hands the job to a dunder method of the value on
      the left, and each class has its own:

      - `a + b` calls `a.__add__(b)`
      - `a - b` calls `a.__sub__(b)`
      - `a * b` calls `a.__mul__(b)`

      Define those methods and the operators work on your objects too.

  - id: add-money
    kind: code
    title: Adding money
    body: |
      This class counts in whole pence, so it never suffers from the tiny
      errors of floats.

      `__add__` builds and returns a **new** `Money`. Just as `2 + 3`
      doesn't alter the 2, adding should leave both originals as they
      were.
    code: |
      class Money:
          def __init__(self, pence):
              self.pence = pence

          def __add__(self, other):
              total = self.pence + other.pence
              return Money(total)

          def __str__(self):
              return f"{self.pence / 100:.2f}"

      soup = Money(450)
      bread = Money(120)
      print(soup + bread)
      print(soup + bread + bread)
    expectedOutput: |
      5.70
      6.90

  - id: changed-by-adding
    kind: quiz
    title: What does this print?
    body: Look closely at what this `__add__` changes.
    code: |
      class Walk:
          def __init__(self, km):
              self.km = km

          def __add__(self, other):
              self.km += other.km
              return self

      monday = Walk(3)
      week = monday + Walk(4)
      print(monday.km, week.km)
    isOutputPrediction: true
    choices: ['3 7', '3 4', '7 4', '7 7']
    correctIndex: 3
    explanation: The method changed `monday` and returned that same object. Monday's record is spoilt, which is why `__add__` should make a new one.
    choiceExplanations:
      - That is what it ought to print. Which object does line 6 change?
      - '`week` is whatever the method returns, and some adding does take place.'
      - The method returns `self`, not `other`.
      - ''

  - id: cut-fabric
    kind: exercise
    title: Cut from the roll
    body: |
      Make `-` work on lengths of fabric. It should give a new `Fabric`
      and leave both originals unchanged. A length can't go below 0.

      `Fabric(500) - Fabric(120)` is a `Fabric` whose `cm` is `380`.
    starterCode: |
      class Fabric:
          def __init__(self, cm):
              self.cm = cm

          # Add the method for - here
    solution: |
      class Fabric:
          def __init__(self, cm):
              self.cm = cm

          def __sub__(self, other):
              cm = self.cm - other.cm
              return Fabric(max(cm, 0))
    incorrectSolutions:
      - |
        class Fabric:
            def __init__(self, cm):
                self.cm = cm
            def __sub__(self, other):
                self.cm = max(self.cm - other.cm, 0)
                return self
    tests:
      - testCode: |
          rest = Fabric(500) - Fabric(120)
          print(rest.cm)
        expectedStdout: '380'
      - testCode: |
          roll = Fabric(90)
          rest = roll - Fabric(30) - Fabric(20)
          print(roll.cm, rest.cm)
        expectedStdout: 90 40
      - { testCode: 'print((Fabric(50) - Fabric(80)).cm)', expectedStdout: '0', hidden: true }
    hints:
      - Subtract the two numbers, then wrap the answer in a new object.
      - 'The method is `def __sub__(self, other):`, and `self` is the left side.'
      - Work out `cm = self.cm - other.cm`, then return `Fabric(max(cm, 0))`.

  - id: scale-a-recipe
    kind: code
    title: Times a plain number
    body: |
      The right side needn't be of your class. Flour times flour means
      nothing, but flour times 3 is how you cook for a crowd.

      In `3 * flour`, though, the int is on the left, and it returns
      `NotImplemented`. Python then tries the right side's `__rmul__`.
      Think of the `r` as "right".

      > Delete `__rmul__` and see which line stops working.
    code: |
      from dataclasses import dataclass

      @dataclass
      class Amount:
          grams: int

          def __mul__(self, times):
              return Amount(self.grams * times)

          def __rmul__(self, times):
              return self * times

      flour = Amount(200)
      print(flour * 2)
      print(3 * flour)
    expectedOutput: |
      Amount(grams=400)
      Amount(grams=600)

  - id: which-expression-works
    kind: quiz
    format: match-pairs
    title: Which expressions work?
    body: This method returns a plain number, to keep it short.
    code: |
      class Dose:
          def __mul__(self, times):
              return 5 * times

      dose = Dose()
    pairs:
      - [dose * 2, '10']
      - [2 * dose, TypeError]
      - [dose * 2 + 1, '11']
      - [dose * (2 + 1), '15']
    explanation: Python asks the left side first, and passes it the right side. An int can't multiply a `Dose`, and this class has no `__rmul__` to fall back on.

  - id: merge-tills
    kind: exercise
    title: Cash up two tills
    body: |
      Adding two `Takings` should give a new `Takings`, with the cash
      added to the cash and the card to the card. This version gets the
      numbers right, yet adding three tills goes wrong. Fix it.

      Printing `Takings(10, 5) + Takings(1, 2)` should show:

      ```output
      Takings(cash=11, card=7)
      ```
    starterCode: |
      from dataclasses import dataclass

      @dataclass
      class Takings:
          cash: int
          card: int

          def __add__(self, other):
              cash = self.cash + other.cash
              card = self.card + other.card
              return cash, card
    solution: |
      from dataclasses import dataclass

      @dataclass
      class Takings:
          cash: int
          card: int

          def __add__(self, other):
              cash = self.cash + other.cash
              card = self.card + other.card
              return Takings(cash, card)
    incorrectSolutions:
      - |
        from dataclasses import dataclass
        @dataclass
        class Takings:
            cash: int
            card: int
            def __add__(self, other):
                self.cash += other.cash
                self.card += other.card
                return self
    tests:
      - testCode: print(Takings(10, 5) + Takings(1, 2))
        expectedStdout: Takings(cash=11, card=7)
      - testCode: |
          till = Takings(20, 30)
          print(till + till + till)
        expectedStdout: Takings(cash=60, card=90)
      - testCode: |
          till = Takings(8, 0)
          total = till + Takings(2, 9)
          print(till.cash, total.cash)
        expectedStdout: 8 10
        hidden: true
    hints:
      - What type does the method return at the moment? Tap Run and look.
      - It returns a tuple, and a tuple can't be added to the next till.
      - 'Build a new object from the two totals: `return Takings(...)`.'

cards:
  - id: plus-method
    stepId: plus-is-a-method
    front: Which method call does Python try first for `a + b`?
    back: '`a.__add__(b)`'
  - id: return-new-object
    stepId: changed-by-adding
    front: Should `__add__` change `self`, or return a new object?
    back: Return a new object. Nobody expects `a + b` to change `a`.
  - id: number-on-the-left
    stepId: scale-a-recipe
    front: '`flour * 3` works but `3 * flour` is a `TypeError`. Which method is missing?'
    back: '`__rmul__`, which Python tries when your object is on the right.'
