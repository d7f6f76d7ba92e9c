id: enums-and-match
title: Enums and match
xp: 10
introducedConcepts: [module:enum, syntax:match]
steps:
  - id: fixed-choices
    kind: text
    title: A fixed set of choices
    body: |
      An order is placed, sent or delivered, and nothing else. You could
      track that with strings, but look what one slip does:

      ```python
      status = "delivered"
      print(status == "delivred")
      ```

      ```output
      False
      ```

      No error, just a wrong answer. An **enum**, short for enumeration,
      is a class that lists every allowed choice by name. Misspell one
      and Python tells you at once.

  - id: first-enum
    kind: code
    title: Name the choices
    body: |
      Inherit from `Enum` and list the choices, in capitals by custom.
      Each one is a **member**, with a `name` and a `value`.

      Reach a member with a dot, or call the class with a value to look
      one up. You can loop over the class, too.

      > Misspell `SENT` on line 8 and see how Python reacts.
    code: |
      from enum import Enum

      class Status(Enum):
          PLACED = 1
          SENT = 2
          DELIVERED = 3

      order = Status.SENT
      print(order.name, order.value)
      print(Status(3))

      for status in Status:
          print(status.name.lower())
    expectedOutput: |
      SENT 2
      Status.DELIVERED
      placed
      sent
      delivered

  - id: look-up-member
    kind: quiz
    format: match-pairs
    title: Names and values
    code: |
      from enum import Enum

      class Medal(Enum):
          GOLD = 1
          SILVER = 2
          BRONZE = 3
    pairs:
      - [Medal(2).name, '"SILVER"']
      - [Medal.SILVER.value, '2']
      - [print(Medal(2)), Medal.SILVER]
      - [Medal(0), ValueError]
    explanation: Calling the class looks a member up by its value, not by an index. A member's `name` is a string, and its `value` is what you assigned.

  - id: cup-sizes
    kind: exercise
    title: Three sizes of cup
    body: |
      Write an enum `Cup` whose values are millilitres. In this order,
      `SMALL` is 230, `MEDIUM` is 350 and `LARGE` is 470.

      So `Cup.LARGE.value` is `470`, and `Cup(230).name` is `"SMALL"`.
    starterCode: ''
    solution: |
      from enum import Enum

      class Cup(Enum):
          SMALL = 230
          MEDIUM = 350
          LARGE = 470
    incorrectSolutions:
      - |
        class Cup:
            SMALL = 230
            MEDIUM = 350
            LARGE = 470
    tests:
      - { testCode: 'print(Cup.LARGE.value)', expectedStdout: '470' }
      - { testCode: 'print(Cup(230).name)', expectedStdout: SMALL }
      - testCode: |
          for cup in Cup:
              print(cup.name, cup.value)
        expectedStdout: "SMALL 230\nMEDIUM 350\nLARGE 470"
        hidden: true
    expectedConcepts:
      anyOf: [library:enum]
      message: That works. Can you build it on `Enum`, from the `enum` module?
    hints:
      - An enum is a subclass of `Enum`, which you have to import first.
      - 'Write `from enum import Enum`, then `class Cup(Enum):`.'
      - Each member is one indented line, such as `SMALL = 230`.

  - id: first-match
    kind: code
    title: One case for each
    body: |
      `match` compares one value with a series of cases, and runs only
      the first `case` that fits. It reads better than a long chain of
      `elif`, and it suits enums well.

      Write each member in full, like `Light.RED`. A bare name after
      `case` would be taken as a new variable, and would match anything.
    code: |
      from enum import Enum

      class Light(Enum):
          RED = 1
          AMBER = 2
          GREEN = 3

      light = Light.AMBER
      match light:
          case Light.RED:
              print("Stop")
          case Light.AMBER:
              print("Stop if it is safe")
          case Light.GREEN:
              print("Go")
    expectedOutput: |
      Stop if it is safe

  - id: or-and-otherwise
    kind: code
    title: Either of these, or anything else
    body: |
      `match` works on strings and numbers too.

      To let several values share a case, separate them with `|`, read as
      "or". A final `case _` catches everything else, like `else`.
      Without it, a value that fits no case is simply passed over.
    code: |
      match input("Day: "):
          case "Sat" | "Sun":
              print("Closed")
          case "Wed":
              print("Open until 1")
          case _:
              print("Open until 5")
    stdin: Sun
    expectedOutput: |
      Day: Sun
      Closed

  - id: first-case-wins
    kind: quiz
    title: Which cases run?
    code: |
      roll = 6
      match roll:
          case 2 | 4 | 6:
              print("Even")
          case 6:
              print("Roll again")
          case _:
              print("Odd")
    isOutputPrediction: true
    choices: [Roll again, "Even\nRoll again", Even, "Even\nOdd"]
    correctIndex: 2
    explanation: The first case fits, so the rest are skipped. To treat 6 specially, put its case first.
    choiceExplanations:
      - Python doesn't hunt for the closest fit. It works from the top.
      - Two cases fit, but how many does a `match` run?
      - ''
      - '`case _` runs only when nothing above it has matched.'

  - id: bin-day
    kind: exercise
    title: Which bin?
    body: |
      Complete `choose_bin(waste)` with a `match`. It returns:

      - `"blue"` for `Waste.PAPER` or `Waste.CARD`
      - `"brown"` for `Waste.FOOD`
      - `"black"` for anything else

      So `choose_bin(Waste.CARD)` returns `"blue"`.
    starterCode: |
      from enum import Enum

      class Waste(Enum):
          PAPER = 1
          CARD = 2
          FOOD = 3
          NAPPIES = 4
          ASH = 5

      def choose_bin(waste):
          # Match on waste
          pass
    solution: |
      from enum import Enum

      class Waste(Enum):
          PAPER = 1
          CARD = 2
          FOOD = 3
          NAPPIES = 4
          ASH = 5

      def choose_bin(waste):
          match waste:
              case Waste.PAPER | Waste.CARD:
                  return "blue"
              case Waste.FOOD:
                  return "brown"
              case _:
                  return "black"
    incorrectSolutions:
      - |
        from enum import Enum
        Waste = Enum("Waste", "PAPER CARD FOOD NAPPIES ASH")
        def choose_bin(waste):
            match waste:
                case 1 | 2:
                    return "blue"
                case 3:
                    return "brown"
            return "black"
    tests:
      - { testCode: 'print(choose_bin(Waste.CARD))', expectedStdout: blue }
      - { testCode: 'print(choose_bin(Waste.FOOD))', expectedStdout: brown }
      - { testCode: 'print(choose_bin(Waste.ASH))', expectedStdout: black }
      - testCode: |
          print(choose_bin(Waste.PAPER))
          print(choose_bin(Waste.NAPPIES))
        expectedStdout: "blue\nblack"
        hidden: true
    expectedConcepts:
      anyOf: [syntax:match]
      message: That works. Can you write it with `match` and `case` too?
    hints:
      - You need three cases, each with its own `return`.
      - 'Start with `match waste:` and indent the cases under it. Match members, not their numbers.'
      - 'The first is `case Waste.PAPER | Waste.CARD:` and the last is `case _:`.'

cards:
  - id: why-enum
    stepId: fixed-choices
    front: Why is an enum safer than plain strings for a fixed set of choices?
    back: A misspelt member causes an error at once. A misspelt string just gives a wrong answer.
  - id: member-from-value
    stepId: first-enum
    front: How do you get the member of the enum `Status` whose value is 3?
    back: '`Status(3)`'
  - id: catch-all-case
    stepId: or-and-otherwise
    front: In a `match`, which case catches everything else?
    back: '`case _:`, written last.'
  - id: shared-case
    stepId: or-and-otherwise
    front: How do you write one `case` for both `"Sat"` and `"Sun"`?
    back: '`case "Sat" | "Sun":`'
