id: object-oriented-checkpoint
title: 'Checkpoint: a tool hire shop'
xp: 20
steps:
  - id: the-brief
    kind: text
    title: Open for business
    body: |
      Marta hires out drills and ladders, and she has had enough of her
      notebook. Here is how she describes the job:

      "Every **tool** has a name and a daily rate. A **power tool** is a
      tool too, but I add a charge for the safety check. A customer's
      **hire** has several tools, all for the same number of days."

      You know enough to build all of that, one class at a time.

      > Listen for nouns when someone describes a problem. They often become your classes.

  - id: choose-the-design
    kind: quiz
    title: Choose the design
    body: In a hire shop, a power tool is a tool, and a customer's hire has several tools. Which design says that?
    choices:
      - '`Hire` and `PowerTool` both inherit from `Tool`'
      - '`PowerTool` inherits from `Tool`, and `Hire` holds a list'
      - '`Tool` inherits from `PowerTool`, and `Hire` holds a list'
    correctIndex: 1
    explanation: '"Is a" becomes inheritance, and "has several" becomes a list in an attribute.'
    choiceExplanations:
      - That would make a hire a kind of tool.
      - ''
      - That would make every tool, even a ladder, a power tool.

  - id: the-tool
    kind: exercise
    title: Start with a tool
    body: |
      Write a class `Tool`, made from a name and a daily rate.

      - `get_cost(days)` returns the rate times the days.
      - Printing a tool shows its name and rate, as below.

      For `Tool("Ladder", 6)`, `get_cost(3)` is `18`, and it prints as:

      ```output
      Ladder (6 a day)
      ```
    starterCode: ''
    solution: |
      class Tool:
          def __init__(self, name, rate):
              self.name = name
              self.rate = rate

          def get_cost(self, days):
              return self.rate * days

          def __str__(self):
              price = f"{self.rate} a day"
              return f"{self.name} ({price})"
    incorrectSolutions:
      - |
        from dataclasses import dataclass
        @dataclass
        class Tool:
            name: str
            rate: int
            def get_cost(self, days):
                return self.rate * days
    tests:
      - { testCode: 'print(Tool("Ladder", 6))', expectedStdout: Ladder (6 a day) }
      - { testCode: 'print(Tool("Ladder", 6).get_cost(3))', expectedStdout: '18' }
      - testCode: |
          spade = Tool("Spade", 2)
          trolley = Tool("Trolley", 4)
          print(spade, trolley.get_cost(7))
        expectedStdout: Spade (2 a day) 28
        hidden: true
    hints:
      - You need three methods. One sets the tool up, one gives the cost and one gives the text.
      - They are `__init__(self, name, rate)`, `get_cost(self, days)` and `__str__(self)`.
      - '`__str__` returns `f"{self.name} ({self.rate} a day)"`.'

  - id: the-power-tool
    kind: exercise
    title: Add the safety check
    body: |
      Write `PowerTool`, a subclass of `Tool`, with a class attribute
      `check_fee` set to 5. Its `get_cost(days)` is the usual cost plus
      that fee, once for the whole hire.

      `PowerTool("Drill", 10).get_cost(2)` is `25`. If Marta changes
      `PowerTool.check_fee`, the cost should follow.
    starterCode: |
      class Tool:
          def __init__(self, name, rate):
              self.name = name
              self.rate = rate

          def get_cost(self, days):
              return self.rate * days

      # Define PowerTool here
    solution: |
      class Tool:
          def __init__(self, name, rate):
              self.name = name
              self.rate = rate

          def get_cost(self, days):
              return self.rate * days

      class PowerTool(Tool):
          check_fee = 5

          def get_cost(self, days):
              cost = super().get_cost(days)
              return cost + self.check_fee
    incorrectSolutions:
      - |
        class Tool:
            def __init__(self, name, rate):
                self.name, self.rate = name, rate
        class PowerTool(Tool):
            check_fee = 5
            def get_cost(self, days):
                return self.rate * days + 5
    tests:
      - testCode: |
          drill = PowerTool("Drill", 10)
          print(drill.get_cost(2))
        expectedStdout: '25'
      - testCode: |
          PowerTool.check_fee = 8
          saw = PowerTool("Saw", 12)
          print(saw.get_cost(1))
        expectedStdout: '20'
      - testCode: |
          print(issubclass(PowerTool, Tool))
          print(PowerTool.check_fee)
        expectedStdout: "True\n5"
        hidden: true
    hints:
      - The fee goes in the class body. The method builds on the parent's answer.
      - Override `get_cost(self, days)`, and get the usual cost from `super()`.
      - Return `super().get_cost(days) + self.check_fee`.

  - id: martas-bug
    kind: quiz
    format: select-line
    title: Marta's bug
    body: '`amount` should be read like an attribute, with no brackets.'
    code: |
      class Deposit:
          cost = 40

          @classmethod
          def amount(self):
              return self.cost // 2

      print(Deposit().amount + 1)
      print(Deposit().amount * 2)
    expectedOutput: |
      21
      40
    actualOutput: TypeError
    corrections:
      - { line: 4, code: '    @property' }
    explanation: Without brackets, a method gives you the method itself, not its result. Only `@property` makes Python run it when it is read.

  - id: the-hire
    kind: exercise
    title: Put a hire together
    body: |
      A `Hire` holds a list of tools and a number of days. Finish it:

      - `len(hire)` gives the number of tools.
      - The property `total` adds up each tool's own `get_cost` for those
        days.

      A hire of `Tool("Ladder", 6)` and `Tool("Spade", 2)` for 3 days has
      a length of `2` and a total of `24`. With no tools, both are `0`.
    starterCode: |
      class Tool:
          def __init__(self, name, rate):
              self.name = name
              self.rate = rate

          def get_cost(self, days):
              return self.rate * days

      class Hire:
          def __init__(self, tools, days):
              self.tools = tools
              self.days = days

          # Add the length and the total
    solution: |
      class Tool:
          def __init__(self, name, rate):
              self.name = name
              self.rate = rate

          def get_cost(self, days):
              return self.rate * days

      class Hire:
          def __init__(self, tools, days):
              self.tools = tools
              self.days = days

          def __len__(self):
              return len(self.tools)

          @property
          def total(self):
              return sum(
                  tool.get_cost(self.days)
                  for tool in self.tools
              )
    incorrectSolutions:
      - |
        class Tool:
            def __init__(self, name, rate):
                self.name, self.rate = name, rate
        class Hire:
            def __init__(self, tools, days):
                self.tools, self.days = tools, days
            def __len__(self):
                return len(self.tools)
            @property
            def total(self):
                return sum(t.rate for t in self.tools) * self.days
    tests:
      - testCode: |
          ladder = Tool("Ladder", 6)
          spade = Tool("Spade", 2)
          hire = Hire([ladder, spade], 3)
          print(len(hire), hire.total)
        expectedStdout: 2 24
      - testCode: |
          hire = Hire([], 5)
          print(len(hire), hire.total)
        expectedStdout: 0 0
      - testCode: |
          class FlatRate(Tool):
              def get_cost(self, days):
                  return self.rate

          hire = Hire([FlatRate("Skip", 90)], 4)
          print(len(hire), hire.total)
        expectedStdout: 1 90
        hidden: true
    expectedConcepts:
      anyOf: [builtin:property]
      message: That works. Can you make `total` a property, with `@property`?
    hints:
      - Let each tool work out its own cost. Then power tools will be right too.
      - 'You need `__len__(self)`, and `def total(self):` with `@property` above it.'
      - '`total` returns `sum(tool.get_cost(self.days) for tool in self.tools)`.'

  - id: print-the-bill
    kind: quiz
    format: fill-gaps
    title: Loop over a hire
    body: Make a hire give each of its tools in turn.
    code: |
      class Hire:
          tools = ["Saw", "Axe"]

          def ____(self):
              for tool in self.tools:
                  ____

      print(list(Hire()))
    answer: [__iter__, yield tool]
    distractors: [__len__, return tool, yield self.tools]
    expectedOutput: "['Saw', 'Axe']"
    explanation: '`list()` and `for` both call `__iter__`. `yield` hands over one tool and pauses, where `return` would end the method.'

cards:
  - id: finding-classes
    stepId: the-brief
    front: When someone describes a problem, which of their words often become your classes?
    back: The nouns, such as "tool" and "hire".
  - id: adjustable-fee
    stepId: the-power-tool
    front: Where do you store a fee that every instance shares, so that it can be changed in one place?
    back: In a class attribute. Methods read it through `self`, as in `self.check_fee`.
  - id: method-without-brackets
    stepId: martas-bug
    front: What do you get if you write an ordinary method without its brackets, as in `tool.get_cost`?
    back: The method itself, not its result. Nothing runs until you call it.
