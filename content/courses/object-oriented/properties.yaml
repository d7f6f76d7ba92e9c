id: properties
title: Properties
xp: 10
introducedConcepts: [builtin:property]
steps:
  - id: stale-total
    kind: text
    title: A total that goes stale
    body: |
      This shift works out its pay once, in `__init__`. Then someone
      stays late.

      ```python
      class Shift:
          def __init__(self, hours):
              self.hours = hours
              self.pay = hours * 12

      friday = Shift(5)
      friday.hours = 8
      print(friday.pay)
      ```

      ```output
      60
      ```

      They are owed 96! A value that depends on other attributes is
      safer worked out afresh whenever it's needed.

  - id: first-property
    kind: code
    title: Always up to date
    body: |
      Put `@property` above a method and it becomes a **property**. You
      read it like an attribute, with no brackets, and Python runs the
      method each time. Because it reads like data, its name is a noun.

      Like any **decorator**, the `@` line changes how the definition just
      below it behaves. You'll write your own later.
    code: |
      class Shift:
          def __init__(self, hours):
              self.hours = hours

          @property
          def pay(self):
              return self.hours * 12

      friday = Shift(5)
      print(friday.pay)
      friday.hours = 8
      print(friday.pay)
    expectedOutput: |
      60
      96

  - id: extra-brackets
    kind: quiz
    title: What happens here?
    code: |
      class Pool:
          @property
          def length(self):
              return 25

      lido = Pool()
      print(lido.length())
    isOutputPrediction: true
    choices: ['TypeError', '25', 'AttributeError', 'None']
    correctIndex: 0
    explanation: '`lido.length` is already 25. The brackets then try to call that number, and an int can''t be called.'
    choiceExplanations:
      - ''
      - That would be right for an ordinary method. What does the decorator change?
      - '`Pool` does have a `length`, and Python finds it.'
      - The method has a `return`, so its result isn't `None`.

  - id: holiday-left
    kind: exercise
    title: Holiday left
    body: |
      Add a property called `remaining` that gives the days `allowed`
      minus the days `taken`.

      For `Holiday(25)` it is `25`. Once `taken` is set to 10, it is
      `15`.
    starterCode: |
      class Holiday:
          def __init__(self, allowed):
              self.allowed = allowed
              self.taken = 0

          # Add the property here
    solution: |
      class Holiday:
          def __init__(self, allowed):
              self.allowed = allowed
              self.taken = 0

          @property
          def remaining(self):
              return self.allowed - self.taken
    incorrectSolutions:
      - |
        class Holiday:
            def __init__(self, allowed):
                self.allowed, self.taken = allowed, 0
                self.remaining = allowed - self.taken
    tests:
      - { testCode: 'print(Holiday(25).remaining)', expectedStdout: '25' }
      - testCode: |
          leave = Holiday(25)
          leave.taken = 10
          print(leave.remaining)
        expectedStdout: '15'
      - testCode: |
          leave = Holiday(20)
          leave.allowed = 22
          leave.taken = 22
          print(leave.remaining)
        expectedStdout: '0'
        hidden: true
    expectedConcepts:
      anyOf: [builtin:property]
      message: That works. Can you make `remaining` a property, with `@property`?
    hints:
      - Write a method that returns the difference, then decorate it.
      - '`@property` goes on its own line, directly above `def remaining(self):`.'
      - The method's body is `return self.allowed - ...`.

  - id: setter
    kind: code
    title: Guard an assignment
    body: |
      A property is read-only until you add a **setter**: a second
      method of the same name, marked `@volume.setter`. Assigning to
      `volume` runs it, so it can keep the value within limits.

      The real number lives in `_volume`. A leading underscore tells
      other programmers: "internal, please leave this alone".

      > Line 3 goes through the setter too. Change its 5 to 50, delete the line with 99, and run it.
    code: |
      class Radio:
          def __init__(self):
              self.volume = 5

          @property
          def volume(self):
              return self._volume

          @volume.setter
          def volume(self, value):
              self._volume = min(value, 10)

      radio = Radio()
      radio.volume = 99
      print(radio.volume)
    expectedOutput: |
      10

  - id: where-to-store
    kind: quiz
    format: select-line
    title: The setter that forgets
    body: Assigning to `email` should store the address in lower case.
    code: |
      class Customer:
          @property
          def email(self):
              return self._email

          @email.setter
          def email(self, text):
              _email = text.lower()

      jo = Customer()
      jo.email = "Jo@Zoo.test"
      print(jo.email)
    expectedOutput: jo@zoo.test
    actualOutput: AttributeError
    corrections:
      - { line: 8, code: '        self._email = text.lower()' }
    explanation: Plain `_email` is a local variable, so it vanishes. Store the value in `self._email`. Assigning to `self.email` would call the setter again, endlessly.

  - id: frost-guard
    kind: exercise
    title: Keep the pipes from freezing
    body: |
      This thermostat's `target` can be read but not changed. Add a
      setter that stores the new value in `_target`, except that
      anything below 7 is stored as 7.

      After `dial.target = 21`, `dial.target` is `21`. After
      `dial.target = 2`, it is `7`.
    starterCode: |
      class Thermostat:
          def __init__(self):
              self._target = 18

          @property
          def target(self):
              return self._target

          # Add the setter here
    solution: |
      class Thermostat:
          def __init__(self):
              self._target = 18

          @property
          def target(self):
              return self._target

          @target.setter
          def target(self, value):
              self._target = max(value, 7)
    incorrectSolutions:
      - |
        class Thermostat:
            @property
            def target(self):
                return self._target
            @target.setter
            def target(self, value):
                self._target = min(value, 7)
    tests:
      - testCode: |
          dial = Thermostat()
          dial.target = 21
          print(dial.target)
        expectedStdout: '21'
      - testCode: |
          dial = Thermostat()
          dial.target = 2
          print(dial.target)
        expectedStdout: '7'
      - testCode: |
          dial = Thermostat()
          for value in [8, 7, -5]:
              dial.target = value
              print(dial.target)
        expectedStdout: "8\n7\n7"
        hidden: true
    hints:
      - A setter has the same name as its property, and receives the assigned value as a parameter.
      - 'Start with `@target.setter`, then `def target(self, value):`.'
      - '`max(value, 7)` is never below 7. Assign it to `self._target`.'

cards:
  - id: what-property-does
    stepId: first-property
    front: What does `@property` do to a method?
    back: It lets you read the method like an attribute, with no brackets. The method runs on every read.
  - id: setter-decorator
    stepId: setter
    front: Which decorator marks the method that runs when you assign to the property `volume`?
    back: '`@volume.setter`'
  - id: leading-underscore
    stepId: setter
    front: What does the leading underscore in `self._volume` tell other programmers?
    back: The attribute is internal to the class and should be left alone. Python doesn't enforce this.
