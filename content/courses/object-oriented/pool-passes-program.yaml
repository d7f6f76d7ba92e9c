id: pool-passes-program
title: 'Your program: pool passes'
xp: 20
steps:
  - id: examples-first
    kind: text
    title: Listen, then write examples
    body: |
      The manager of a swimming pool says: "We sell **passes**. A bundle is
      good for three swims. An off-peak pass never runs out, but only works
      from 10 until 4. The gate should know who to let in."

      Turn that into examples before you write any code.

      - `sell Ana bundle` prints `Sold to Ana`.
      - `enter Ana 9` prints `Welcome, Ana`.

      Examples bring out the questions. Is 4 o'clock itself off-peak? The
      manager says no.

  - id: choose-the-classes
    kind: quiz
    title: Choose the classes
    body: |
      More kinds of pass are planned, each with its own rule. Where should the
      rule for getting in go?
    choices:
      - In the command loop, with an `if` for each kind of pass
      - In a class for each swimmer
      - In a method that all passes have
      - In a global variable
    correctIndex: 2
    explanation: Each class keeps its rule beside its data. The gate makes the same call on any pass, so a new kind changes little else.
    choiceExplanations:
      - Every new kind would mean another branch in each command that uses a pass.
      - Ana and Bo behave alike. They differ only in their data, so they need no classes of their own.
      - ''
      - One variable holds one value, but each kind of pass behaves differently.

  - id: sketch-a-class
    kind: code
    title: Sketch, then try it alone
    body: |
      Write each class as comments first: what does it **know**, and what can
      it **do**? Then fill it in, and try it with a few calls before there is
      any loop.

      Here is one from a launderette. Its method **returns** the answer, and
      leaves the printing to the caller.
    code: |
      class WashCard:
          # Knows: the credit that is left
          def __init__(self):
              self.credit = 5

          # Does: pays if it can, and says so
          def try_payment(self, cost):
              if cost > self.credit:
                  return False
              self.credit -= cost
              return True

      card = WashCard()
      print(card.try_payment(4))
      print(card.try_payment(4))
    expectedOutput: |
      True
      False

  - id: one-object-each
    kind: quiz
    format: fill-gaps
    title: An object for each person
    body: |
      A dictionary connects typed names to objects. Give each customer a card
      of their own.
    code: |
      class Card:
          def __init__(self):
              self.stamps = 0
      cards = {}
      for name in ["Al", "Bo"]:
          cards[____] = ____
      cards["Al"].stamps += 1
      print(cards["Bo"].stamps)
    answer: [name, Card()]
    distractors: [Card, '"name"']
    expectedOutput: '0'
    explanation: Each call of `Card()` makes a separate object, so Al's stamp doesn't appear on Bo's card.

  - id: missing-first
    kind: quiz
    format: order-lines
    title: Rule out the strangers
    body: Deal with a name that has no card before you look it up.
    leadingCode: |
      cards = {"Al": 2}
      for name in ["Zed", "Al"]:
    code: |2
          if name not in cards:
              print("No card")
              continue
          print(name, cards[name])
    expectedOutput: |
      No card
      Al 2
    explanation: One early check protects every command below it.

  - id: pool-passes
    kind: exercise
    title: Write the gate program
    body: |
      Read commands with `input()`, one a line, until `quit`. Every command is
      typed correctly, and names are one word. A new pass replaces that
      person's old one.

      Give each kind of pass a class. Build one requirement at a time, and tap
      **Check** after each.
    snippetTitle: Pool passes
    requirements:
      sell: '`sell Ana bundle` or `sell Ana offpeak` prints `Sold to Ana`, and `quit` ends the program.'
      enter: '`enter Ana 11` lets Ana in at that hour, and prints `Welcome, Ana`.'
      bundle: A bundle allows three swims, at any hour. After that, `enter` prints `Sorry, Ana`.
      off-peak: An off-peak pass allows any number of swims at hours 10 to 15. Other hours print `Sorry, Ana`.
      show: '`show Ana` prints her pass, as `Bundle, 2 left` or `Off-peak`.'
      no-pass: '`enter` and `show` print `No pass` for someone without one.'
    starterCode: ''
    solution: |
      class Bundle:
          def __init__(self):
              self.swims = 3

          def try_entry(self, hour):
              if self.swims == 0:
                  return False
              self.swims -= 1
              return True

          def __str__(self):
              return f"Bundle, {self.swims} left"

      class OffPeak:
          def try_entry(self, hour):
              return 10 <= hour < 16

          def __str__(self):
              return "Off-peak"

      KINDS = {
          "bundle": Bundle,
          "offpeak": OffPeak,
      }
      passes = {}
      while True:
          words = input("> ").split()
          if words[0] == "quit":
              break
          command, name = words[:2]
          if command == "sell":
              passes[name] = KINDS[words[2]]()
              print("Sold to", name)
          elif name not in passes:
              print("No pass")
          elif command == "enter":
              hour = int(words[2])
              if passes[name].try_entry(hour):
                  print(f"Welcome, {name}")
              else:
                  print(f"Sorry, {name}")
          elif command == "show":
              print(passes[name])
    otherSolutions:
      - |
        from dataclasses import dataclass

        @dataclass
        class Pass:
            kind: str
            used: int = 0

        sold = {}
        while True:
            match input().split():
                case ["quit"]:
                    break
                case ["sell", name, kind]:
                    sold[name] = Pass(kind)
                    print("Sold to " + name)
                case [_, n, *_] if n not in sold:
                    print("No pass")
                case ["show", name]:
                    left = 3 - sold[name].used
                    text = f"Bundle, {left} left"
                    if sold[name].kind != "bundle":
                        text = "Off-peak"
                    print(text)
                case ["enter", name, hour]:
                    ok = int(hour) in range(10, 16)
                    if sold[name].kind == "bundle":
                        ok = sold[name].used < 3
                    if ok:
                        sold[name].used += 1
                        print("Welcome,", name)
                    else:
                        print("Sorry,", name)
    incorrectSolutions:
      - |
        class Bundle:
            def __init__(self):
                self.swims = 3

            def try_entry(self, hour):
                if self.swims == 0:
                    return False
                self.swims -= 1
                return True

            def __str__(self):
                return f"Bundle, {self.swims} left"

        class OffPeak:
            def try_entry(self, hour):
                return 10 <= hour <= 16

            def __str__(self):
                return "Off-peak"

        KINDS = {
            "bundle": Bundle,
            "offpeak": OffPeak,
        }
        passes = {}
        while True:
            words = input("> ").split()
            if words[0] == "quit":
                break
            command, name = words[:2]
            if command == "sell":
                passes[name] = KINDS[words[2]]()
                print("Sold to", name)
            elif name not in passes:
                print("No pass")
            elif command == "enter":
                hour = int(words[2])
                if passes[name].try_entry(hour):
                    print(f"Welcome, {name}")
                else:
                    print(f"Sorry, {name}")
            elif command == "show":
                print(passes[name])
      - |
        class Bundle:
            def __init__(self):
                self.swims = 3

            def try_entry(self, hour):
                if self.swims == 0:
                    return False
                return True

            def __str__(self):
                return f"Bundle, {self.swims} left"

        class OffPeak:
            def try_entry(self, hour):
                return 10 <= hour < 16

            def __str__(self):
                return "Off-peak"

        KINDS = {
            "bundle": Bundle,
            "offpeak": OffPeak,
        }
        passes = {}
        while True:
            words = input("> ").split()
            if words[0] == "quit":
                break
            command, name = words[:2]
            if command == "sell":
                passes[name] = KINDS[words[2]]()
                print("Sold to", name)
            elif name not in passes:
                print("No pass")
            elif command == "enter":
                hour = int(words[2])
                if passes[name].try_entry(hour):
                    print(f"Welcome, {name}")
                else:
                    print(f"Sorry, {name}")
            elif command == "show":
                print(passes[name])
    expectedConcepts:
      anyOf: [syntax:class]
      message: That works. Can you give each kind of pass a class, with its rule in a method?
    tests:
      - requirementId: sell
        stdin: |
          sell Ana bundle
          sell Bo offpeak
          quit
        expectedStdout: |
          Sold to Ana
          Sold to Bo
      - requirementId: enter
        stdin: |
          sell Ana bundle
          sell Bo offpeak
          enter Ana 11
          enter Bo 12
          quit
        expectedStdout: |
          Sold to Ana
          Sold to Bo
          Welcome, Ana
          Welcome, Bo
      - requirementId: bundle
        stdin: |
          sell Ana bundle
          enter Ana 7
          enter Ana 12
          enter Ana 20
          enter Ana 12
          quit
        expectedStdout: |
          Sold to Ana
          Welcome, Ana
          Welcome, Ana
          Welcome, Ana
          Sorry, Ana
      - requirementId: bundle
        stdin: |
          sell A bundle
          sell B bundle
          enter A 9
          enter A 9
          enter A 9
          enter A 9
          enter B 9
          sell A bundle
          enter A 9
          quit
        expectedStdout: |
          Sold to A
          Sold to B
          Welcome, A
          Welcome, A
          Welcome, A
          Sorry, A
          Welcome, B
          Sold to A
          Welcome, A
        hidden: true
      - requirementId: off-peak
        stdin: |
          sell Bo offpeak
          enter Bo 9
          enter Bo 10
          enter Bo 15
          enter Bo 16
          quit
        expectedStdout: |
          Sold to Bo
          Sorry, Bo
          Welcome, Bo
          Welcome, Bo
          Sorry, Bo
      - requirementId: off-peak
        stdin: |
          sell A offpeak
          enter A 11
          enter A 12
          enter A 13
          enter A 14
          enter A 2
          quit
        expectedStdout: |
          Sold to A
          Welcome, A
          Welcome, A
          Welcome, A
          Welcome, A
          Sorry, A
        hidden: true
      - requirementId: show
        stdin: |
          sell Ana bundle
          sell Bo offpeak
          enter Ana 9
          show Ana
          show Bo
          quit
        expectedStdout: |
          Sold to Ana
          Sold to Bo
          Welcome, Ana
          Bundle, 2 left
          Off-peak
      - requirementId: show
        stdin: |
          sell A bundle
          enter A 9
          enter A 9
          enter A 9
          enter A 9
          show A
          sell A offpeak
          show A
          quit
        expectedStdout: |
          Sold to A
          Welcome, A
          Welcome, A
          Welcome, A
          Sorry, A
          Bundle, 0 left
          Sold to A
          Off-peak
        hidden: true
      - requirementId: no-pass
        stdin: |
          enter Cy 11
          show Cy
          quit
        expectedStdout: |
          No pass
          No pass
    hints:
      - Start with a loop that handles `sell` and `quit`, and a dictionary from each name to a pass object.
      - 'Give `Bundle` and `OffPeak` the same two methods: `try_entry(hour)`, which returns `True` or `False`, and `__str__`.'
      - The gate then needs only `if passes[name].try_entry(hour):`. Check `name not in passes` before it.

cards:
  - id: knows-and-does
    stepId: sketch-a-class
    front: Which two questions help you to plan a class?
    back: What does it know, and what can it do? The answers are its attributes and its methods.
  - id: name-to-object
    stepId: one-object-each
    front: A user types a name. How does your program find the matching object?
    back: Keep the objects in a dictionary, with the names as keys.
