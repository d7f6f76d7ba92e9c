id: str-and-repr
title: __str__ and __repr__
xp: 10
introducedConcepts: [syntax:f-string-conversion]
steps:
  - id: unhelpful-print
    kind: text
    title: What on earth is that?
    body: |
      Print an object of an ordinary class and you get something like
      this:

      ```output
      <__main__.Song object at 0x8f3a10>
      ```

      That's its class and its address in memory. Python has no idea which
      details matter, so you have to tell it.

      You do that with a **dunder method**. "Dunder" is short for "double
      underscore", and you know one already: `__init__`. You write these
      methods, and Python calls them at the right moment.

  - id: first-str
    kind: code
    title: Text for people
    body: |
      Whenever your object needs to become text, Python calls its
      `__str__` method. That covers `print()`, `str()` and f-strings.

      The method takes only `self`, and must **return** a string.
    code: |
      class Song:
          def __init__(self, title, year):
              self.title = title
              self.year = year

          def __str__(self):
              return f"{self.title}, {self.year}"

      song = Song("Jolene", 1973)
      print(song)
      print(f"Now playing: {song}")
    expectedOutput: |
      Jolene, 1973
      Now playing: Jolene, 1973

  - id: must-be-a-string
    kind: quiz
    title: What happens here?
    code: |
      class Platform:
          def __init__(self, number):
              self.number = number

          def __str__(self):
              return self.number

      print(Platform(9))
    isOutputPrediction: true
    choices: ['9', TypeError, Platform(9), AttributeError]
    correctIndex: 1
    explanation: '`__str__` returned an int, and Python insists on a string. `return str(self.number)` would work.'
    choiceExplanations:
      - '`print(9)` would be fine, but there is a rule about what `__str__` may return.'
      - ''
      - Nothing in this class puts its name into the text.
      - '`number` is set in `__init__`, so the attribute is there.'

  - id: film-length
    kind: exercise
    title: Show a running time
    body: |
      A `Duration` stores a number of minutes. Add `__str__` so that it
      prints as hours and minutes. `print(Duration(135))` should show:

      ```output
      2h 15m
      ```

      Always show both parts, even if one is zero, as in `0h 5m`.
    starterCode: |
      class Duration:
          def __init__(self, minutes):
              self.minutes = minutes

          # Add __str__ here
    solution: |
      class Duration:
          def __init__(self, minutes):
              self.minutes = minutes

          def __str__(self):
              hours = self.minutes // 60
              minutes = self.minutes % 60
              return f"{hours}h {minutes}m"
    incorrectSolutions:
      - |
        class Duration:
            def __init__(self, minutes):
                self.minutes = minutes
            def __str__(self):
                hours, minutes = divmod(self.minutes, 60)
                print(f"{hours}h {minutes}m")
      - |
        class Duration:
            def __init__(self, minutes):
                self.minutes = minutes

            def __str__(self):
                hours = self.minutes // 59
                minutes = self.minutes % 60
                return f"{hours}h {minutes}m"
    tests:
      - { testCode: 'print(Duration(135))', expectedStdout: 2h 15m }
      - { testCode: 'print(Duration(5))', expectedStdout: 0h 5m }
      - { testCode: 'print(Duration(60))', expectedStdout: 1h 0m, hidden: true }
      - { testCode: 'print(Duration(119))', expectedStdout: 1h 59m, hidden: true }
    hints:
      - Work out the whole hours and the minutes left over. Return the text, don't print it.
      - '`self.minutes // 60` gives the hours, and `self.minutes % 60` gives the rest.'
      - 'End `def __str__(self):` with `return f"{hours}h {minutes}m"`.'

  - id: prints-instead
    kind: quiz
    format: select-line
    title: Shown, but not returned
    body: This should print one line.
    code: |
      class Gate:
          def __str__(self):
              print("Gate 4")

      gate = Gate()
      print(f"Go to {gate}")
    expectedOutput: Go to Gate 4
    actualOutput: |
      Gate 4
      TypeError
    corrections:
      - { line: 3, code: '        return "Gate 4"' }
    explanation: '`__str__` has to return its text, so that the f-string can use it. This one prints the text and returns `None`.'

  - id: first-repr
    kind: code
    title: Text for programmers
    body: |
      `__repr__` gives a second kind of text, for you when you're hunting
      a bug. By custom it looks like the code that would make the object.
      `repr()` calls it, and so does a list when it shows its items.

      In an f-string, `!r` after a value inserts its `repr()`, which is
      what puts the quotes round the name.
    code: |
      class Station:
          def __init__(self, name):
              self.name = name

          def __str__(self):
              return self.name

          def __repr__(self):
              return f"Station({self.name!r})"

      stop = Station("Crewe")
      print(stop)
      print(repr(stop))
      print([stop])
    expectedOutput: |
      Crewe
      Station('Crewe')
      [Station('Crewe')]

  - id: list-still-ugly
    kind: quiz
    title: Still unreadable
    body: Your `Invoice` class has a `__str__`, and `print(invoice)` looks lovely. But printing a list of invoices shows memory addresses. What will fix that?
    choices:
      - Give `Invoice` a `__repr__` as well
      - Make `__str__` return a list
      - Use a tuple instead of a list
      - Wrap the list in `str()` before printing it
    correctIndex: 0
    explanation: Collections show their items with `__repr__`. If you write only one of the two, make it this one, since `print()` falls back on it when there is no `__str__`.
    choiceExplanations:
      - ''
      - '`__str__` must return a string, or you get a `TypeError`.'
      - Tuples show their items in the same way as lists.
      - '`print()` already does that. The list still chooses how to show its items.'

  - id: ingredient-repr
    kind: exercise
    title: A readable larder
    body: |
      Give `Jar` a `__repr__` that looks like the code that makes it,
      with single quotes round the label. Printing `[Jar("rice", 500)]`
      should show:

      ```output
      [Jar('rice', 500)]
      ```
    starterCode: |
      class Jar:
          def __init__(self, label, grams):
              self.label = label
              self.grams = grams

          # Add __repr__ here
    solution: |
      class Jar:
          def __init__(self, label, grams):
              self.label = label
              self.grams = grams

          def __repr__(self):
              label = repr(self.label)
              return f"Jar({label}, {self.grams})"
    incorrectSolutions:
      - |
        class Jar:
            def __init__(self, label, grams):
                self.label, self.grams = label, grams
            def __repr__(self):
                return f"Jar({self.label}, {self.grams})"
    tests:
      - { testCode: 'print([Jar("rice", 500)])', expectedStdout: "[Jar('rice', 500)]" }
      - { testCode: 'print(repr(Jar("oats", 75)))', expectedStdout: "Jar('oats', 75)" }
      - { testCode: 'print(repr(Jar("", 0)))', expectedStdout: "Jar('', 0)", hidden: true }
    hints:
      - Return one string, holding the class name, the brackets and both values.
      - In an f-string, `{self.label!r}` gives the label with its quotes.
      - 'Inside `def __repr__(self):`, return `f"Jar({self.label!r}, {...})"`.'

cards:
  - id: what-is-a-dunder
    stepId: unhelpful-print
    front: What is a **dunder method**?
    back: A method with double underscores round its name, such as `__init__`, which Python calls for you.
  - id: control-print
    stepId: first-str
    front: Which method gives an object friendly text for `print()` and f-strings?
    back: '`__str__`. It must return a string.'
  - id: items-in-a-list
    stepId: first-repr
    front: When you print a list of objects, which of their methods supplies the text?
    back: '`__repr__`, not `__str__`.'
