id: class-and-static-methods
title: Class and static methods
xp: 10
introducedConcepts: [builtin:classmethod, builtin:staticmethod]
steps:
  - id: no-object-yet
    kind: text
    title: Before there is an object
    body: |
      An alarm is made from two numbers: `Alarm(6, 45)`. But people type
      times as text, like `"6:45"`.

      The code that turns such text into an alarm belongs in the `Alarm`
      class. An ordinary method won't do, though. It needs an alarm to be
      called on, and we haven't got one yet.

      What we want is a method that you call on the class itself:

      ```python
      alarm = Alarm.from_text("6:45")
      ```

  - id: class-method
    kind: code
    title: Another way in
    body: |
      The decorator `@classmethod` makes a **class method**. In place of
      `self` it receives the class, in a parameter that everyone calls
      `cls`.

      Here `cls` is `Alarm`, so `cls(6, 45)` makes an alarm. Class
      methods that build an instance usually have names starting with
      `from_`.
    code: |
      class Alarm:
          def __init__(self, hour, minute):
              self.hour = hour
              self.minute = minute

          @classmethod
          def from_text(cls, text):
              hour, minute = text.split(":")
              return cls(int(hour), int(minute))

      alarm = Alarm.from_text("6:45")
      print(alarm.hour, alarm.minute)
    expectedOutput: |
      6 45

  - id: build-the-instance
    kind: quiz
    format: fill-gaps
    title: Build the instance
    body: Make a guest from the part of an email address before the `@`.
    code: |
      class Guest:
          def __init__(self, name):
              self.name = name

          @classmethod
          def from_email(____, text):
              name = text.split("@")[0]
              return ____

      jo = ____.from_email("jo@a.test")
      print(jo.name)
    answer: [cls, cls(name), Guest]
    distractors: [self, name, Guest()]
    expectedOutput: jo
    explanation: A class method receives the class as `cls`, and calling that makes an instance. Offering another way to build one is a class method's usual job.

  - id: read-a-score
    kind: exercise
    title: Read a football score
    body: |
      Add a class method `from_text` that takes a result such as `"3-1"`
      and returns a `Score`. Both numbers must be ints, and may have
      more than one digit.

      `Score.from_text("3-1")` has `home` set to `3` and `away` to `1`.
    starterCode: |
      class Score:
          def __init__(self, home, away):
              self.home = home
              self.away = away

          # Add from_text here
    solution: |
      class Score:
          def __init__(self, home, away):
              self.home = home
              self.away = away

          @classmethod
          def from_text(cls, text):
              home, away = text.split("-")
              return cls(int(home), int(away))
    incorrectSolutions:
      - |
        class Score:
            def __init__(self, home, away):
                self.home, self.away = home, away
            @classmethod
            def from_text(cls, text):
                return cls(*text.split("-"))
    tests:
      - testCode: |
          score = Score.from_text("3-1")
          print(score.home, score.away)
        expectedStdout: 3 1
      - testCode: |
          score = Score.from_text("2-2")
          print(score.home + score.away)
        expectedStdout: '4'
      - testCode: |
          score = Score.from_text("10-0")
          print(score.home, score.away)
          print(isinstance(score, Score))
        expectedStdout: "10 0\nTrue"
        hidden: true
    expectedConcepts:
      anyOf: [builtin:classmethod]
      message: That works. Can you make it a class method, with `@classmethod` and `cls`?
    hints:
      - Split the text at the dash, convert both halves, and make a `Score` from them.
      - 'Begin with `@classmethod`, then `def from_text(cls, text):`.'
      - After `home, away = text.split("-")`, return `cls(int(home), ...)`.

  - id: static-method
    kind: code
    title: A helper that needs neither
    body: |
      Some functions belong with a class but use neither an instance nor
      the class. Checking that a PIN has the right shape is one.

      `@staticmethod` makes a **static method**: a plain function kept
      inside the class. It has no `self` and no `cls`, and receives only
      what you pass.
    code: |
      class BankCard:
          @staticmethod
          def is_valid_pin(pin):
              if len(pin) != 4:
                  return False
              return pin.isdigit()

      print(BankCard.is_valid_pin("0412"))
      print(BankCard.is_valid_pin("12ab"))
    expectedOutput: |
      True
      False

  - id: which-kind
    kind: quiz
    title: Which one could be static?
    body: You are writing a `Recipe` class. Which job suits a static method?
    choices:
      - Counting this recipe's ingredients
      - Converting a weight from ounces to grams
      - Doubling this recipe's servings
      - Building a `Recipe` from a line of text
    correctIndex: 1
    explanation: A number goes in and a number comes out. The conversion needs no recipe and makes none.
    choiceExplanations:
      - That reads one particular recipe's data, so it needs `self`.
      - ''
      - That changes one particular recipe, so it needs `self`.
      - That makes a new instance, which is what `cls` is for.

  - id: miles-to-km
    kind: exercise
    title: Fix the converter
    body: |
      `Route.convert_miles(10)` should return `16.0` kilometres, but
      Python says an argument is missing. The method never uses `self`,
      so make it static.

      It must work on an instance too: `Route().convert_miles(5)` returns
      `8.0`.
    starterCode: |
      class Route:
          def convert_miles(self, miles):
              return miles * 1.6
    solution: |
      class Route:
          @staticmethod
          def convert_miles(miles):
              return miles * 1.6
    incorrectSolutions:
      - |
        class Route:
            def convert_miles(miles):
                return miles * 1.6
      - |
        class Route:
            @staticmethod
            def convert_miles(self, miles):
                return miles * 1.6
    tests:
      - { testCode: 'print(Route.convert_miles(10))', expectedStdout: '16.0' }
      - { testCode: 'print(Route().convert_miles(5))', expectedStdout: '8.0' }
      - { testCode: 'print(Route.convert_miles(0))', expectedStdout: '0.0', hidden: true }
    expectedConcepts:
      anyOf: [builtin:staticmethod]
      message: That works. Can you make it a static method, with `@staticmethod`?
    hints:
      - Called on the class, the method gets no instance, so the 10 lands in `self`.
      - Two things change. A decorator goes on, and a parameter comes off.
      - 'Put `@staticmethod` above `def convert_miles(miles):`.'

cards:
  - id: class-method-parameter
    stepId: class-method
    front: What does a method marked `@classmethod` receive as its first argument?
    back: The class itself, in a parameter named `cls`.
  - id: class-method-use
    stepId: build-the-instance
    front: What is the most common job for a class method?
    back: Offering another way to make an instance, such as `Alarm.from_text("6:45")`.
  - id: when-static
    stepId: static-method
    front: Which decorator suits a method that uses neither `self` nor `cls`?
    back: '`@staticmethod`'
