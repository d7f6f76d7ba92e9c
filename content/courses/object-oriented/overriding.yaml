id: overriding
title: Overriding
xp: 10
steps:
  - id: same-name
    kind: code
    title: Doing it differently
    body: |
      Sometimes an inherited method isn't right for the subclass. Express
      post is still post, but it costs more.

      Define a method with the **same name** in the subclass and it
      **overrides** the parent's. Python looks in the object's own class
      first, and stops at the first match. The parent class is untouched.

      ```diagram
      kind: tree
      classes: Post
      hasMethods: true
      highlight: Express
      ```
    code: |
      class Post:
          def __init__(self, kg):
              self.kg = kg

          def get_price(self):
              return self.kg * 2

      class Express(Post):
          def get_price(self):
              return self.kg * 5

      print(Post(3).get_price())
      print(Express(3).get_price())
    expectedOutput: |
      6
      15

  - id: nearest-wins
    kind: quiz
    title: What happens here?
    code: |
      class Bird:
          def get_sound(self):
              return "Tweet"

      class Duck(Bird):
          def get_sound(self):
              return "Quack"

      class Mallard(Duck):
          pass

      print(Mallard().get_sound())
    isOutputPrediction: true
    choices: [Tweet, Quack, "Tweet\nQuack", AttributeError]
    correctIndex: 1
    explanation: '`Mallard` has no `get_sound`, so Python tries `Duck`, finds one and looks no further.'
    choiceExplanations:
      - The search starts at the object's own class and works upwards, not from the top down.
      - ''
      - One call runs one method. Python doesn't collect every version.
      - An empty subclass still inherits all that its parent has.

  - id: child-fare
    kind: exercise
    title: Children pay less
    body: |
      An adult's bus fare is 2 for each zone. Write `ChildFare`, a
      subclass of `Fare`, and override `get_cost`. Children pay 1 for
      each zone, but never more than 3 in all.

      `ChildFare(2).get_cost()` is `2`, and `ChildFare(5).get_cost()` is
      `3`. Adult fares stay as they are.
    starterCode: |
      class Fare:
          def __init__(self, zones):
              self.zones = zones

          def get_cost(self):
              return self.zones * 2

      # Define ChildFare here
    solution: |
      class Fare:
          def __init__(self, zones):
              self.zones = zones

          def get_cost(self):
              return self.zones * 2

      class ChildFare(Fare):
          def get_cost(self):
              return min(self.zones, 3)
    incorrectSolutions:
      - |
        class Fare:
            def __init__(self, zones):
                self.zones = zones
            def get_cost(self):
                return min(self.zones, 3)
        class ChildFare(Fare):
            pass
    tests:
      - { testCode: 'print(ChildFare(2).get_cost())', expectedStdout: '2' }
      - { testCode: 'print(ChildFare(5).get_cost())', expectedStdout: '3' }
      - { testCode: 'print(Fare(5).get_cost())', expectedStdout: '10' }
      - testCode: |
          print(issubclass(ChildFare, Fare))
          print(ChildFare(3).get_cost())
        expectedStdout: "True\n3"
        hidden: true
    expectedConcepts:
      anyOf: [syntax:inheritance]
      message: That works. Can you make `ChildFare` inherit from `Fare`?
    hints:
      - The subclass needs only one method, with exactly the same name as the parent's.
      - 'Under `class ChildFare(Fare):`, define `get_cost(self)`. `self.zones` is there already.'
      - '`min(self.zones, 3)` never goes above 3.'

  - id: fill-the-gaps
    kind: code
    title: Change one piece
    body: |
      You can override a class attribute in the same way.

      `print_note` is written only once, in the parent. But its `self` is
      whichever object you called it on. For a `FormalNote`, the search
      for `self.opening` and `self.get_ending` starts in `FormalNote`, so
      the overrides are used.
    code: |
      class Note:
          opening = "Hi"

          def get_ending(self):
              return "Cheers"

          def print_note(self, name):
              print(self.opening, name)
              print(self.get_ending())

      class FormalNote(Note):
          opening = "Dear"

          def get_ending(self):
              return "Yours sincerely"

      Note().print_note("Jo")
      FormalNote().print_note("Dr Shah")
    expectedOutput: |
      Hi Jo
      Cheers
      Dear Dr Shah
      Yours sincerely

  - id: parent-calls-override
    kind: quiz
    title: What does the suite cost?
    code: |
      class Room:
          rate = 80

          def get_bill(self, nights):
              return self.rate * nights

      class Suite(Room):
          rate = 200

      print(Suite().get_bill(2))
    isOutputPrediction: true
    choices: ['160', '200', '560', '400']
    correctIndex: 3
    explanation: The method comes from `Room`, but `self` is a `Suite`, so `self.rate` is 200.
    choiceExplanations:
      - It doesn't matter where the method was written. What kind of object is `self`?
      - That is the price of one night.
      - An override replaces the parent's value. The two aren't added together.
      - ''

  - id: no-parent
    kind: quiz
    format: select-line
    title: Nothing to override
    body: A sale item is an item with a lower price.
    code: |
      class Item:
          price = 20

          def show_price(self):
              print(self.price)

      class SaleItem:
          price = 15

      SaleItem().show_price()
    expectedOutput: '15'
    actualOutput: AttributeError
    corrections:
      - { line: 7, code: 'class SaleItem(Item):' }
    explanation: Without `(Item)`, the class inherits nothing. With it, `show_price` comes from the parent and finds the overriding `price`.

  - id: silent-override
    kind: exercise
    title: The override that never runs
    body: |
      Urgent notices should be in capitals, so that
      `Urgent("fire drill").print_notice()` prints:

      ```output
      * FIRE DRILL
      ```

      There is no error message, but the capitals never appear. Find out
      why, and fix `Urgent`. Ordinary notices must not change.
    starterCode: |
      class Notice:
          def __init__(self, text):
              self.text = text

          def get_text(self):
              return self.text

          def print_notice(self):
              print("*", self.get_text())

      class Urgent(Notice):
          def get_message(self):
              return self.text.upper()
    solution: |
      class Notice:
          def __init__(self, text):
              self.text = text

          def get_text(self):
              return self.text

          def print_notice(self):
              print("*", self.get_text())

      class Urgent(Notice):
          def get_text(self):
              return self.text.upper()
    incorrectSolutions:
      - |
        class Notice:
            def __init__(self, text):
                self.text = text
            def print_notice(self):
                print("*", self.get_message())
        class Urgent(Notice):
            def get_message(self):
                return self.text.upper()
    tests:
      - { testCode: 'Urgent("fire drill").print_notice()', expectedStdout: '* FIRE DRILL' }
      - { testCode: 'Notice("cake at 3").print_notice()', expectedStdout: '* cake at 3' }
      - { testCode: 'Urgent("Wet floor").print_notice()', expectedStdout: '* WET FLOOR', hidden: true }
    hints:
      - Which method does `print_notice` call? Does `Urgent` have its own version of that?
      - A method overrides another only when their names match exactly.
      - In `Urgent`, rename `get_message` to `get_text`.

cards:
  - id: how-to-override
    stepId: same-name
    front: How does a subclass **override** one of its parent's methods?
    back: It defines a method with exactly the same name.
  - id: search-order
    stepId: nearest-wins
    front: In what order does Python search classes for a method?
    back: The object's own class first, then its parent, and so on upwards. The first match wins.
  - id: override-through-self
    stepId: fill-the-gaps
    front: An inherited method calls `self.get_text()`, which the object's subclass overrides. Which version runs?
    back: The subclass's. A search through `self` starts from the object's own class.
