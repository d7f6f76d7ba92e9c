id: equality-and-ordering
title: Equality and ordering
xp: 10
introducedConcepts: [builtin:NotImplemented]
steps:
  - id: same-but-not-equal
    kind: text
    title: Alike, but not equal
    body: |
      Surely these two postcodes are the same?

      ```python
      class Postcode:
          def __init__(self, text):
              self.text = text

      home = Postcode("LS1 4AP")
      print(home == Postcode("LS1 4AP"))
      ```

      ```output
      False
      ```

      Until you say otherwise, `==` only asks whether they are the very
      same object. A dataclass would compare every field. To choose a rule
      of your own, you write `__eq__`.

  - id: first-eq
    kind: code
    title: Decide what equal means
    body: |
      For `home == typed`, Python calls `home.__eq__(typed)`. The left
      side becomes `self` and the right side becomes `other`.

      The word `in` uses `==` to search a list, so that starts working
      too.

      > One side effect: objects whose class defines only `__eq__` can't go in a set or be dictionary keys.
    code: |
      class Postcode:
          def __init__(self, text):
              self.text = text.upper()

          def __eq__(self, other):
              return self.text == other.text

      home = Postcode("LS1 4AP")
      typed = Postcode("ls1 4ap")
      print(home == typed)
      print(home != typed)
      print(typed in [home])
    expectedOutput: |
      True
      False
      True

  - id: compare-with-a-number
    kind: quiz
    title: What happens here?
    body: Work out what `other` will be.
    code: |
      class Bus:
          def __init__(self, route):
              self.route = route

          def __eq__(self, other):
              return self.route == other.route

      print(Bus(73) == 73)
    isOutputPrediction: true
    choices: [AttributeError, 'True', 'False']
    correctIndex: 0
    explanation: '`other` is the int 73, which has no `route`. A good `__eq__` checks what it has been given first.'
    choiceExplanations:
      - ''
      - The method doesn't compare with `other`. It compares with `other.route`.
      - That would be a sensible answer, but can line 6 get far enough to give one?

  - id: not-implemented
    kind: code
    title: Declining politely
    body: |
      When `other` is something that you can't compare with, return the
      built-in value `NotImplemented`. It means "I don't know".

      Python then asks the other object. If that one doesn't know either,
      `==` gives `False`, and nothing crashes.
    code: |
      class Bus:
          def __init__(self, route):
              self.route = route

          def __eq__(self, other):
              if not isinstance(other, Bus):
                  return NotImplemented
              return self.route == other.route

      print(Bus(73) == Bus(73))
      print(Bus(73) == 73)
    expectedOutput: |
      True
      False

  - id: duplicate-contacts
    kind: exercise
    title: Find duplicate contacts
    body: |
      Two contacts are the same person if their `phone` is the same,
      whatever the names. Add `__eq__`, so that
      `Contact("Mum", "0113") == Contact("Sue", "0113")` is `True`.

      Comparing a contact with anything that isn't a `Contact` should give
      `False`, not an error.
    starterCode: |
      class Contact:
          def __init__(self, name, phone):
              self.name = name
              self.phone = phone

          # Add __eq__ here
    solution: |
      class Contact:
          def __init__(self, name, phone):
              self.name = name
              self.phone = phone

          def __eq__(self, other):
              if not isinstance(other, Contact):
                  return NotImplemented
              return self.phone == other.phone
    incorrectSolutions:
      - |
        class Contact:
            def __init__(self, name, phone):
                self.name, self.phone = name, phone
            def __eq__(self, other):
                return self.phone == other.phone
      - |
        class Contact:
            def __init__(self, name, phone):
                self.name = name
                self.phone = phone

            def __eq__(self, other):
                if not isinstance(other, Contact):
                    return NotImplemented
                return self.phone >= other.phone
    tests:
      - testCode: |
          mum = Contact("Mum", "0113")
          print(mum == Contact("Sue", "0113"))
        expectedStdout: 'True'
      - { testCode: 'print(Contact("Vet", "0161") == "0161")', expectedStdout: 'False' }
      - testCode: |
          ali = Contact("Ali", "0121")
          print(ali == Contact("Ali", "0131"))
          print(ali in [None, Contact("A", "0121")])
        expectedStdout: "False\nTrue"
        hidden: true
      - testCode: |
          vet = Contact("Vet", "0161")
          print(vet == Contact("Vet", "0113"))
        expectedStdout: 'False'
        hidden: true
    hints:
      - Check the class of `other` first. Only then compare the two phone numbers.
      - 'In `def __eq__(self, other):`, return `NotImplemented` if `not isinstance(other, Contact)`.'
      - The last line is `return self.phone == ...`.

  - id: less-than
    kind: code
    title: Which comes first?
    body: |
      `__lt__`, short for "less than", is the method behind `<`. Return
      `True` when `self` should come before `other`.

      That one method is all that `sorted()`, `min()` and `max()` need, so
      there's no `key` to pass. Python even answers `a > b` by turning it
      round into `b < a`.
    code: |
      class Swim:
          def __init__(self, name, time):
              self.name = name
              self.time = time

          def __lt__(self, other):
              return self.time < other.time

      femi = Swim("Femi", 61)
      hana = Swim("Hana", 58)
      print(femi > hana)
      for swim in sorted([femi, hana]):
          print(swim.name)
    expectedOutput: |
      True
      Hana
      Femi

  - id: urgent-first
    kind: quiz
    format: fill-gaps
    title: Most urgent first
    body: Sorting should put the job with the **highest** risk first.
    code: |
      class Job:
          def __init__(self, risk):
              self.risk = risk

          def __lt__(self, other):
              return ____ > ____

      jobs = [Job(2), Job(9), Job(5)]
      print(sorted(jobs)[0].risk)
    answer: [self.risk, other.risk]
    distractors: [risk, Job.risk]
    expectedOutput: '9'
    explanation: '`__lt__` answers "does `self` come before `other`?". Here it does when its risk is the greater.'

  - id: version-order
    kind: exercise
    title: Which version is newer?
    body: |
      An app's version has a `major` and a `minor` number. Add `__lt__` so
      that older versions come first. The major number decides. Only when
      the majors are equal does the minor matter.

      `Version(1, 9) < Version(1, 10)` is `True`. A version is not less
      than an identical one.
    starterCode: |
      class Version:
          def __init__(self, major, minor):
              self.major = major
              self.minor = minor

          # Add __lt__ here
    solution: |
      class Version:
          def __init__(self, major, minor):
              self.major = major
              self.minor = minor

          def __lt__(self, other):
              if self.major == other.major:
                  return self.minor < other.minor
              return self.major < other.major
    incorrectSolutions:
      - |
        class Version:
            def __init__(self, major, minor):
                self.major, self.minor = major, minor
            def __lt__(self, other):
                return (self.major < other.major
                        or self.minor < other.minor)
    tests:
      - { testCode: 'print(Version(1, 9) < Version(1, 10))', expectedStdout: 'True' }
      - testCode: |
          print(Version(2, 0) < Version(1, 5))
          print(Version(1, 5) < Version(2, 0))
        expectedStdout: "False\nTrue"
      - { testCode: 'print(Version(3, 1) < Version(3, 1))', expectedStdout: 'False', hidden: true }
      - testCode: |
          print(Version(1, 120) < Version(2, 0))
          print(Version(4, 10) < Version(4, 9))
        expectedStdout: |
          True
          False
        hidden: true
    hints:
      - There are two situations. Either the major numbers are equal, or they aren't.
      - 'In `def __lt__(self, other):`, begin with `if self.major == other.major:`.'
      - Inside the `if`, return `self.minor < other.minor`. After it, compare the majors in the same way.

cards:
  - id: equality-method
    stepId: first-eq
    front: Which dunder method decides what `==` means for your class?
    back: '`__eq__(self, other)`'
  - id: unknown-other
    stepId: not-implemented
    front: What should `__eq__` return when `other` is of a class that it can't compare with?
    back: '`NotImplemented`. Python then asks the other object, and gives `False` if neither knows.'
  - id: sorting-method
    stepId: less-than
    front: Which one dunder method lets `sorted()` order your objects without a `key`?
    back: '`__lt__`, the method behind `<`.'
