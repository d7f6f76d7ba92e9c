id: side-effect
kind: term
topic: Functions
name: side effect
summary: Anything that a function changes or does besides returning a value.
example:
  code: |
    def add_milk(items):
        items.append("milk")

    basket = ["tea"]
    add_milk(basket)
    print(basket)
  expectedOutput: '[''tea'', ''milk'']'
relatedIds: [alias, return, mutable]
stepId: tic-tac-toe-board/side-effect
aliases: [pure function, function changes my list, modifies its argument]
