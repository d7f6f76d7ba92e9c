id: floor-divide-and-assign
kind: operator
topic: Variables and types
name: //=
signature: name //= value
summary: Divides a variable, rounds down and stores the result in it.
example:
  code: |
    players = 9
    players //= 2
    print(players)
  expectedOutput: |
    4
relatedIds: [floor-division, divide-and-assign, modulo-and-assign]
