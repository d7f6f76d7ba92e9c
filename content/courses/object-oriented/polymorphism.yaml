id: polymorphism
title: Polymorphism
xp: 10
steps:
  - id: one-request
    kind: text
    title: One request, many answers
    body: |
      When a conductor gives the signal to play, the violinist bows and
      the drummer hits something. The conductor doesn't explain how. Each
      player knows.

      Code can work like that. Give several classes a method with the
      same name, and you can call it on any of their objects without
      asking which kind you've got.

      This simple idea has a grand name: **polymorphism**, from the Greek
      for "many forms".

  - id: payroll
    kind: code
    title: Pay day
    body: |
      Pay is worked out in two quite different ways here, yet the loop
      contains no `if`. It makes the same call each time, and the
      object's class decides which code runs.

      > Add a `Volunteer` class whose pay is 0. You won't need to touch the loop.
    code: |
      class Worker:
          def get_pay(self):
              return 500

      class Temp(Worker):
          def __init__(self, hours):
              self.hours = hours

          def get_pay(self):
              return self.hours * 14

      staff = [Worker(), Temp(10), Temp(5)]
      for person in staff:
          print(person.get_pay())
    expectedOutput: |
      500
      140
      70

  - id: two-offers
    kind: quiz
    title: What does this print?
    body: A shop applies each of its offers in turn.
    code: |
      class Offer:
          def cut_price(self, price):
              return price - 10

      class HalfOff(Offer):
          def cut_price(self, price):
              return price // 2

      price = 100
      for offer in [HalfOff(), Offer()]:
          price = offer.cut_price(price)
      print(price)
    isOutputPrediction: true
    choices: ['80', '40', '45', '25']
    correctIndex: 1
    explanation: The same line runs two different methods. `HalfOff` turns 100 into 50, and then `Offer` takes off 10.
    choiceExplanations:
      - That takes off 10 twice, but one of the objects has its own version of the method.
      - ''
      - Check which object comes first in the list.
      - That halves the price twice. An override doesn't change the parent class.

  - id: total-area
    kind: exercise
    title: How much turf?
    body: |
      A garden is made of patches of different shapes. Each shape has a
      `get_area()` method, and more shapes will be added later.

      Write `sum_areas(patches)` to return the total area of a list of
      patches. For `[Square(3), Strip(5)]` it is `19`. For an empty list
      it is `0`.
    starterCode: |
      class Square:
          def __init__(self, side):
              self.side = side

          def get_area(self):
              return self.side ** 2

      class Strip:
          def __init__(self, length):
              self.length = length

          def get_area(self):
              return self.length * 2

      # Define sum_areas here
    solution: |
      class Square:
          def __init__(self, side):
              self.side = side

          def get_area(self):
              return self.side ** 2

      class Strip:
          def __init__(self, length):
              self.length = length

          def get_area(self):
              return self.length * 2

      def sum_areas(patches):
          total = 0
          for patch in patches:
              total += patch.get_area()
          return total
    incorrectSolutions:
      - |
        class Square:
            def __init__(self, side):
                self.side = side
        class Strip:
            def __init__(self, length):
                self.length = length
        def sum_areas(patches):
            total = 0
            for patch in patches:
                if isinstance(patch, Square):
                    total += patch.side ** 2
                elif isinstance(patch, Strip):
                    total += patch.length * 2
            return total
    tests:
      - { testCode: 'print(sum_areas([Square(3), Strip(5)]))', expectedStdout: '19' }
      - { testCode: 'print(sum_areas([]))', expectedStdout: '0' }
      - testCode: |
          class Corner:
              def get_area(self):
                  return 7

          print(sum_areas([Corner(), Square(1)]))
        expectedStdout: '8'
        hidden: true
    expectedConcepts:
      noneOf: [builtin:isinstance, builtin:type]
      message: That works. Can you do it without asking which class each patch belongs to?
    hints:
      - You don't need to know what shape a patch is. Ask it for its area.
      - '`sum_areas` is a plain function, outside the classes. Loop over the list and keep a total.'
      - Inside the loop, write `total += patch.get_area()`.

  - id: duck-typing
    kind: code
    title: No family needed
    body: |
      Did you notice that `Square` and `Strip` share no parent of ours?
      Python doesn't mind. All it asks is that the method is there when
      you call it.

      This is called **duck typing**: if it quacks like a duck, treat it
      as a duck. Built-in classes join in too. Strings and lists both
      have `count()`, so this function takes either.
    code: |
      def count_wins(results):
          return results.count("W")

      print(count_wins("WLWWD"))
      print(count_wins(["L", "W"]))
    expectedOutput: |
      3
      1

  - id: what-it-needs
    kind: quiz
    title: What will it accept?
    body: What must be true of each object in `devices` for this function to work?
    code: |
      def leave_home(devices):
          for device in devices:
              device.cut_power()
    choices:
      - It inherits from a class named `Device`
      - It has the same class as all the others
      - It overrides a method of its parent
      - It has a `cut_power` method
    correctIndex: 3
    explanation: That is all the function ever asks of it. A lamp, a kettle and a radio could be unrelated classes.
    choiceExplanations:
      - '`device` is only a variable name. Nothing here checks a class.'
      - A list can mix classes, and each object is dealt with on its own.
      - Python doesn't mind whether a method is new, inherited or overridden.
      - ''

  - id: one-shared-name
    kind: quiz
    format: select-line
    title: Lights out
    body: At bedtime, one loop should turn off every device in the house.
    code: |
      class Lamp:
          def turn_off(self):
              print("Dark")

      class Radio:
          def switch_off(self):
              print("Quiet")

      for device in [Lamp(), Radio()]:
          device.turn_off()
    expectedOutput: |
      Dark
      Quiet
    actualOutput: |
      Dark
      AttributeError
    corrections:
      - { line: 6, code: '    def turn_off(self):' }
    explanation: The loop makes the same call on every object, so each class has to use exactly the same method name.

  - id: new-payment
    kind: exercise
    title: Accept vouchers
    body: |
      The till takes any payment object that has the right method. Write
      a class `Voucher` that fits, without changing `print_due`.

      A voucher is made with its value, and takes that much off the bill,
      but never below 0. `print_due(Voucher(15), 40)` prints:

      ```output
      To pay: 25
      ```
    starterCode: |
      def print_due(payment, bill):
          due = payment.get_due(bill)
          print("To pay:", due)

      class Cash:
          def get_due(self, bill):
              return bill

      # Define Voucher here
    solution: |
      def print_due(payment, bill):
          due = payment.get_due(bill)
          print("To pay:", due)

      class Cash:
          def get_due(self, bill):
              return bill

      class Voucher:
          def __init__(self, value):
              self.value = value

          def get_due(self, bill):
              return max(bill - self.value, 0)
    incorrectSolutions:
      - |
        def print_due(payment, bill):
            print("To pay:", payment.get_due(bill))
        class Voucher:
            def __init__(self, value):
                self.value = value
            def get_due(self, bill):
                return bill - self.value
    tests:
      - { testCode: 'print_due(Voucher(15), 40)', expectedStdout: 'To pay: 25' }
      - { testCode: 'print_due(Voucher(50), 30)', expectedStdout: 'To pay: 0' }
      - { testCode: 'print_due(Voucher(9), 10)', expectedStdout: 'To pay: 1', hidden: true }
    hints:
      - Look at what `print_due` calls. Your class needs a method with that name and parameter.
      - Store the voucher's value in `__init__`, then define `get_due(self, bill)`.
      - '`get_due` returns `max(bill - self.value, 0)`.'

cards:
  - id: what-is-polymorphism
    stepId: one-request
    front: What is **polymorphism**?
    back: Making the same method call on objects of different classes, with each responding in its own way.
  - id: instead-of-type-checks
    stepId: payroll
    front: Several classes each work out pay differently. How do you avoid an `if` for each class?
    back: Give them all a method with the same name, such as `get_pay()`, and just call it.
  - id: what-is-duck-typing
    stepId: duck-typing
    front: What is **duck typing**?
    back: Using any object that has the methods you need, whatever its class.
