id: objects-in-collections
items:
  - id: shortest-walk
    format: fill-gaps
    body: Print the length of the shortest walk.
    code: |
      class Walk:
          def __init__(self, km):
              self.km = km
      walks = [Walk(9), Walk(4)]
      best = ____(
          walks, key=lambda w: ____)
      print(____)
    answer: [min, w.km, best.km]
    distractors: [max, best, walks.km]
    expectedOutput: '4'
    explanation: The `key` says what to compare, but `min()` returns the whole object. You still need `.km` to get the number.

  - id: total-the-crates
    format: order-lines
    body: Add up the weight of the crates.
    leadingCode: |
      class Crate:
          def __init__(self, kg):
              self.kg = kg
    code: |
      total = 0
      for crate in [Crate(5), Crate(7)]:
          total += crate.kg
      print(total)
    expectedOutput: '12'
    explanation: On each turn of the loop, `crate` is one whole object, and the dot picks out its weight.

  - id: list-has-no-name
    format: select-line
    body: This should print the name of each pet.
    code: |
      class Pet:
          def __init__(self, name):
              self.name = name
      pets = [Pet("Bo"), Pet("Fig")]
      for pet in pets:
          print(pets.name)
    expectedOutput: |
      Bo
      Fig
    actualOutput: AttributeError
    corrections:
      - {line: 6, code: '    print(pet.name)'}
    explanation: The list has no `name`. Each object inside it does, and the loop calls that object `pet`.

  - id: reach-into-the-fleet
    format: match-pairs
    code: |
      class Van:
          def __init__(self, age):
              self.age = age
      vans = [Van(6), Van(9), Van(4)]
    pairs:
      - ['vans[1].age', '9']
      - ['vans[-1].age', '4']
      - [vans.age, AttributeError]
      - [max(vans), TypeError]
    explanation: Pick an object from the list first, then use the dot. Without a `key`, `max()` can't tell how to compare vans.
