id: nonlocal
kind: keyword
topic: Functions
name: nonlocal
signature: nonlocal name
summary: Lets an inner function assign to a variable of the function around it.
example:
  code: |
    def play():
        score = 0
        def add_point():
            nonlocal score
            score += 1
        add_point()
        return score
    print(play())
  expectedOutput: '1'
relatedIds: [global, scope]
aliases: [closure, outer function variable, enclosing scope, nested function]
