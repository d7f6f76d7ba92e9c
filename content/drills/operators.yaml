id: operators
items:
  - id: add-two-runs
    format: fill-gaps
    body: Make `+` give a new `Run`.
    code: |
      class Run:
          def __init__(self, km):
              self.km = km
          def ____(self, other):
              km = self.km + ____
              return ____
      print((Run(5) + Run(3)).km)
    answer: [__add__, other.km, Run(km)]
    distractors: [__plus__, other, km]
    expectedOutput: '8'
    explanation: '`+` calls `__add__` with the right side as `other`. Returning a new `Run` keeps the result the same kind of thing.'

  - id: scale-the-batch
    format: order-lines
    body: Triple the batch, then add one egg to the result.
    leadingCode: |
      class Mix:
          def __init__(self, eggs):
              self.eggs = eggs
          def __mul__(self, n):
              return Mix(self.eggs * n)
    code: |
      mix = Mix(2)
      mix = mix * 3
      mix.eggs += 1
      print(mix.eggs)
    expectedOutput: '7'
    explanation: '`mix * 3` calls `__mul__`, which builds a new mix from the eggs at that moment. Adding the egg first would give 9.'

  - id: three-laps
    format: select-line
    body: This should work out the length of three laps.
    code: |
      class Lap:
          metres = 400
          def __mul__(self, count):
              return self.metres * count
      lap = Lap()
      print(3 * lap)
    expectedOutput: '1200'
    actualOutput: TypeError
    corrections:
      - {line: 6, code: print(lap * 3)}
      - {line: 3, code: '    def __rmul__(self, count):'}
    explanation: '`__mul__` works only with your object on the left. With the number on the left, Python looks for `__rmul__`.'

  - id: which-dunder-runs
    format: match-pairs
    code: |
      class Tip:
          def __add__(self, number):
              return 10 + number
          def __rmul__(self, number):
              return 10 * number
      tip = Tip()
    pairs:
      - [tip + 2, '12']
      - [2 * tip, '20']
      - [tip * 2, TypeError]
      - [2 * tip + 2, '22']
    explanation: Each operator, on each side, has its own method. `__rmul__` covers `2 * tip`, but `tip * 2` would need `__mul__`.
