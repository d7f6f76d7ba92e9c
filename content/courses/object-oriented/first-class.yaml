id: first-class
title: Your first class
xp: 10
introducedConcepts: [syntax:class]
steps:
  - id: a-type-of-your-own
    kind: text
    title: A type of your own
    body: |
      A vet thinks about pets, not strings and ints. Python has no `Pet`
      type, so let's invent one.

      ```python
      class Pet:
          pass
      ```

      The word `class`, a name and a colon define a new class. Its
      indented body can't be empty, so `pass` stands in for now.

      By custom, each word of a class name starts with a capital, with
      no underscores: `Pet`, `TrainTicket`.

  - id: attributes
    kind: code
    title: Make one and fill it in
    body: |
      Call the class like a function, `Pet()`, to get a new instance.

      An **attribute** is a variable that belongs to an object. You
      reach it with a dot. Assigning to `cat.name` creates the
      attribute, and from then on you can read it or change it like any
      other variable.

      > Ask for `cat.colour`, which was never set, and read the error.
    code: |
      class Pet:
          pass

      cat = Pet()
      cat.name = "Miso"
      cat.age = 3

      cat.age += 1  # a birthday
      print(cat.name, cat.age)
      print(isinstance(cat, Pet))
    expectedOutput: |
      Miso 4
      True

  - id: make-an-instance
    kind: quiz
    format: fill-gaps
    title: Order a pizza
    body: Make a new instance, and give it a size.
    code: |
      class Pizza:
          pass

      order = ____
      ____ = 12
      print(isinstance(order, Pizza))
      print(order.size)
    answer: [Pizza(), order.size]
    distractors: [Pizza, '"Pizza"', size]
    expectedOutput: |
      True
      12
    explanation: The brackets call the class and make an instance. Without them, `order` would be another name for the class itself.

  - id: register-a-bike
    kind: exercise
    title: Register a bike
    body: |
      A hire shop types in each new bike's colour and number of gears.

      Define a class called `Bike`. Make an instance called `bike`, and
      store the two answers in its attributes `colour` and `gears`.

      You needn't print anything. After `red` and `7`, `bike.colour`
      should be `"red"` and `bike.gears` should be `7`.
    starterCode: |
      colour = input("Colour: ")
      gears = int(input("Gears: "))
    solution: |
      colour = input("Colour: ")
      gears = int(input("Gears: "))

      class Bike:
          pass

      bike = Bike()
      bike.colour = colour
      bike.gears = gears
    incorrectSolutions:
      - |
        class Bike:
            pass
        bike = Bike
        bike.colour = input()
        bike.gears = int(input())
    tests:
      - { stdin: "red\n7", testCode: 'print(bike.colour, bike.gears)', expectedStdout: red 7 }
      - { stdin: "blue\n21", testCode: 'print(isinstance(bike, Bike))', expectedStdout: 'True' }
      - { stdin: "black\n1", testCode: 'print(bike.colour, bike.gears)', expectedStdout: black 1, hidden: true }
    expectedConcepts:
      anyOf: [syntax:class]
      message: That works. Can you define `Bike` with a `class` line?
    hints:
      - There are three jobs. Define the class, call it once, then set two attributes.
      - '`class Bike:` needs an indented `pass`. After that, `bike = Bike()` makes the instance.'
      - Finish with `bike.colour = colour` and a similar line for the gears.

  - id: separate-objects
    kind: code
    title: Each object has its own
    body: |
      Every call to `Room()` makes a separate object with its own
      attributes.

      When you pass one to a function, the function gets that very
      object, not a copy, just as it does with a list. So `heat_room`
      warms the kitchen and leaves the hall alone.

      ```diagram
      kind: objects
      names: { kitchen: kitchen, room: kitchen, hall: hall }
      highlight: [kitchen.degrees]
      ```
    code: |
      class Room:
          pass

      def heat_room(room):
          room.degrees += 3

      kitchen = Room()
      kitchen.degrees = 17
      hall = Room()
      hall.degrees = 15

      heat_room(kitchen)
      print(kitchen.degrees, hall.degrees)
    expectedOutput: |
      20 15

  - id: two-names
    kind: quiz
    title: What does this print?
    body: Count how many lockers are really made.
    code: |
      class Locker:
          pass

      mine = Locker()
      mine.code = 11
      yours = mine
      yours.code = 99
      print(mine.code, yours.code)
    isOutputPrediction: true
    choices: ['11 99', '11 11', '99 11', '99 99']
    correctIndex: 3
    explanation: '`Locker()` was called once, so there is one locker. `yours` is an alias, a second name for it.'
    choiceExplanations:
      - That would need two objects. Does `yours = mine` make a new one?
      - An attribute can be changed after it is set, and line 7 does change it.
      - Nothing here swaps two values. Look at what `yours = mine` does.
      - ''

  - id: move-money
    kind: exercise
    title: Pay a friend
    body: |
      Each wallet has a `balance` attribute. Complete `move_money` so
      that it takes `amount` off the balance of `payer` and adds it to
      the balance of `payee`. If the payer has less than `amount`,
      change nothing.

      With balances of 50 and 5, moving 20 leaves 30 and 25.
    starterCode: |
      class Wallet:
          pass

      kofi = Wallet()
      kofi.balance = 50
      mei = Wallet()
      mei.balance = 5

      def move_money(payer, payee, amount):
          # Update both balances
          pass
    solution: |
      class Wallet:
          pass

      kofi = Wallet()
      kofi.balance = 50
      mei = Wallet()
      mei.balance = 5

      def move_money(payer, payee, amount):
          if payer.balance >= amount:
              payer.balance -= amount
              payee.balance += amount
    incorrectSolutions:
      - |
        class Wallet:
            pass
        kofi, mei = Wallet(), Wallet()
        kofi.balance, mei.balance = 50, 5
        def move_money(payer, payee, amount):
            if payer.balance > amount:
                payer.balance -= amount
                payee.balance += amount
    tests:
      - testCode: |
          kofi.balance, mei.balance = 50, 5
          move_money(kofi, mei, 20)
          print(kofi.balance, mei.balance)
        expectedStdout: 30 25
      - testCode: |
          kofi.balance, mei.balance = 50, 5
          move_money(kofi, mei, 51)
          print(kofi.balance, mei.balance)
        expectedStdout: 50 5
      - testCode: |
          kofi.balance, mei.balance = 50, 5
          move_money(mei, kofi, 5)
          print(kofi.balance, mei.balance)
        expectedStdout: 55 0
        hidden: true
    hints:
      - Use the parameters, not `kofi` and `mei`, because either of them could be paying.
      - '`payer.balance` works like a variable, so you can compare it and use `-=` on it.'
      - 'Under `if payer.balance >= amount:`, write `payer.balance -= amount` and the opposite for `payee`.'

cards:
  - id: define-class
    stepId: a-type-of-your-own
    front: How do you define an empty class called `Pet`?
    back: |
      ```python
      class Pet:
          pass
      ```
  - id: what-is-an-attribute
    stepId: attributes
    front: What is an **attribute**?
    back: A variable that belongs to an object. You reach it with a dot, as in `cat.name`.
  - id: create-instance
    stepId: make-an-instance
    front: What is the difference between `order = Pizza` and `order = Pizza()`?
    back: With brackets you get a new instance. Without them, `order` is only another name for the class.
