id: methods
title: Methods
xp: 10
steps:
  - id: first-method
    kind: code
    title: Give it something to do
    body: |
      So far your objects only hold data. Define another function inside
      the class and it becomes a **method**, called with a dot just like
      `name.upper()`.

      A method's first parameter is `self`. Python fills it with the
      object before the dot, so in `card.add_stamp()`, `self` is `card`.

      ```diagram
      kind: objects
      names: { card: card, self: card }
      caption: Inside the method, self is another name for the card.
      ```
    code: |
      class CoffeeCard:
          def __init__(self):
              self.stamps = 0

          def add_stamp(self):
              self.stamps += 1

      card = CoffeeCard()
      card.add_stamp()
      card.add_stamp()
      print(card.stamps)
    expectedOutput: |
      2

  - id: whose-steps
    kind: quiz
    title: What does this print?
    body: Any arguments in the brackets fill the parameters after `self`.
    code: |
      class Tracker:
          def __init__(self):
              self.km = 0

          def log_run(self, km):
              self.km += km

      ines = Tracker()
      tom = Tracker()
      ines.log_run(5)
      tom.log_run(10)
      ines.log_run(3)
      print(ines.km)
    isOutputPrediction: true
    choices: ['3', '8', '18', '0']
    correctIndex: 1
    explanation: '`self` was `ines` for the runs of 5 and 3. The 10 went to Tom''s tracker.'
    choiceExplanations:
      - The method uses `+=`, so each run builds on the ones before.
      - ''
      - There are two trackers, and each has its own `km`.
      - The method changes `self.km`, which stays on the object after the call.

  - id: top-up
    kind: exercise
    title: Top up a travel card
    body: |
      Add a method `add_credit` that takes an amount and adds it to the
      card's `credit`.

      If `card` starts with 5, then after `card.add_credit(10)`,
      `card.credit` is `15`.
    starterCode: |
      class TravelCard:
          def __init__(self, credit):
              self.credit = credit

          # Define add_credit here
    solution: |
      class TravelCard:
          def __init__(self, credit):
              self.credit = credit

          def add_credit(self, amount):
              self.credit += amount
    incorrectSolutions:
      - |
        class TravelCard:
            def __init__(self, credit):
                self.credit = credit
            def add_credit(self, amount):
                return self.credit + amount
    tests:
      - testCode: |
          card = TravelCard(5)
          card.add_credit(10)
          print(card.credit)
        expectedStdout: '15'
      - testCode: |
          card = TravelCard(0)
          card.add_credit(2)
          card.add_credit(4)
          print(card.credit)
        expectedStdout: '6'
      - testCode: |
          card = TravelCard(9)
          card.add_credit(0)
          print(card.credit)
        expectedStdout: '9'
        hidden: true
    hints:
      - The method needs to know which card, and how much.
      - 'Line up `def add_credit(self, amount):` with the other `def`.'
      - Its one line starts `self.credit +=`.

  - id: methods-that-answer
    kind: code
    title: Methods that answer
    body: |
      A method can return a value like any function. It needs few
      arguments, because the data is already on `self`.

      One method can call another, also through `self`. Here `get_cost`
      asks `get_area` rather than repeating the sum.

      > Take `self.` off the front of `get_area()` and see what Python says.
    code: |
      class Carpet:
          def __init__(self, width, length):
              self.width = width
              self.length = length

          def get_area(self):
              return self.width * self.length

          def get_cost(self, rate):
              return self.get_area() * rate

      lounge = Carpet(4, 5)
      print(lounge.get_area())
      print(lounge.get_cost(12))
    expectedOutput: |
      20
      240

  - id: one-was-given
    kind: quiz
    format: select-line
    title: One was given
    body: 'Python complains: `Door.ring_bell() takes 0 positional arguments but 1 was given`. Each door should be able to ring its own bell.'
    code: |
      class Door:
          def ring_bell():
              print("Ding dong")

      front = Door()
      front.ring_bell()
      Door().ring_bell()
    expectedOutput: |
      Ding dong
      Ding dong
    actualOutput: TypeError
    corrections:
      - { line: 2, code: '    def ring_bell(self):' }
    explanation: Python always passes the object before the dot as the first argument. The method needs a `self` parameter to receive it.

  - id: car-park
    kind: exercise
    title: Run a car park
    body: |
      Add two methods. Neither takes anything but `self`.

      - `is_full()` returns `True` when `cars` has reached `spaces`, and
        `False` otherwise.
      - `admit_car()` adds 1 to `cars`, unless the car park is full.

      After three calls to `admit_car()`, a `CarPark(2)` holds 2 cars.
    starterCode: |
      class CarPark:
          def __init__(self, spaces):
              self.spaces = spaces
              self.cars = 0

          # Define both methods here
    solution: |
      class CarPark:
          def __init__(self, spaces):
              self.spaces = spaces
              self.cars = 0

          def is_full(self):
              return self.cars >= self.spaces

          def admit_car(self):
              if not self.is_full():
                  self.cars += 1
    incorrectSolutions:
      - |
        class CarPark:
            def __init__(self, spaces):
                self.spaces, self.cars = spaces, 0
            def is_full(self):
                return self.cars >= self.spaces
            def admit_car(self):
                if not self.is_full:
                    self.cars += 1
    tests:
      - testCode: |
          park = CarPark(2)
          for attempt in range(3):
              park.admit_car()
          print(park.cars, park.is_full())
        expectedStdout: 2 True
      - testCode: |
          park = CarPark(2)
          park.admit_car()
          print(park.cars, park.is_full())
        expectedStdout: 1 False
      - testCode: |
          park = CarPark(0)
          park.admit_car()
          print(park.cars, park.is_full())
        expectedStdout: 0 True
        hidden: true
    hints:
      - Write `is_full` first, then let `admit_car` use it.
      - A comparison is already `True` or `False`, so you can return `self.cars >= self.spaces`.
      - 'In `admit_car`, add the car under `if not self.is_full():`. Remember the brackets.'

  - id: cafe-ratings
    kind: exercise
    title: A whole class of your own
    body: |
      Write a class `Ratings` for a café. `Ratings()` starts with none.

      - `add_stars(stars)` records one customer's rating.
      - `get_average()` returns their total divided by how many there
        are. You can count on there being at least one.

      After adding 5 and then 4, the average is `4.5`. How you store the
      ratings is up to you.
    starterCode: ''
    solution: |
      class Ratings:
          def __init__(self):
              self.stars = []

          def add_stars(self, stars):
              self.stars.append(stars)

          def get_average(self):
              total = sum(self.stars)
              return total / len(self.stars)
    otherSolutions:
      - |
        class Ratings:
            def __init__(self):
                self.stars = []

            def add_stars(self, stars):
                self.stars.append(stars)

            def get_average(self):
                from statistics import mean
                return mean(self.stars)
    incorrectSolutions:
      - |
        class Ratings:
            def add_stars(self, stars):
                self.stars = [stars]
            def get_average(self):
                return sum(self.stars) / len(self.stars)
    tests:
      - testCode: |
          cafe = Ratings()
          cafe.add_stars(5)
          cafe.add_stars(4)
          print(cafe.get_average())
        expectedStdout: '4.5'
      - testCode: |
          cafe = Ratings()
          for stars in [1, 2, 5, 5]:
              cafe.add_stars(stars)
          print(cafe.get_average())
        expectedStdout: '3.25'
      - testCode: |
          cafe = Ratings()
          rival = Ratings()
          cafe.add_stars(5)
          rival.add_stars(1)
          print(float(cafe.get_average()))
        expectedStdout: '5.0'
        hidden: true
    hints:
      - Both methods need the same data, so keep it in an attribute that `__init__` sets up.
      - An attribute can be a list. Start with `self.stars = []` and append to it in `add_stars`.
      - '`get_average` returns `sum(self.stars) / len(...)`.'

cards:
  - id: self-in-a-call
    stepId: first-method
    front: In the call `card.add_stamp()`, what does the method's `self` parameter receive?
    back: '`card`, the object before the dot.'
  - id: call-own-method
    stepId: methods-that-answer
    front: How does one method call `get_area`, another method of the same object?
    back: '`self.get_area()`'
  - id: missing-self
    stepId: one-was-given
    front: A method call fails with "takes 0 positional arguments but 1 was given". What is the usual cause?
    back: The method's `def` line has no `self` parameter.
