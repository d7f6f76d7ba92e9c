id: coffee-stamp-card
title: The coffee stamp card
track: everyday
topic: Objects
difficulty: easy
lessonIds: [init-and-self, methods]
body: |
  Write a class for a loyalty card. `StampCard(size)` starts with a
  `stamps` attribute of 0.

  `buy_drink(price)` returns what the customer pays. Normally that is
  `price`, and the card gains a stamp. But if it already has `size`
  stamps, the drink costs `0` and `stamps` goes back to 0. Each card
  keeps its own count.

  With `StampCard(2)`, drinks priced 3, 4 and 5 cost `3`, `4` and `0`.
starterCode: |
  class StampCard:
solution: |
  class StampCard:
      def __init__(self, size):
          self.size = size
          self.stamps = 0

      def buy_drink(self, price):
          if self.stamps == self.size:
              self.stamps = 0
              return 0
          self.stamps += 1
          return price
incorrectSolutions:
  - |
    class StampCard:
        def __init__(self, size):
            self.size = size
            self.stamps = 0

        def buy_drink(self, price):
            if self.stamps == self.size:
                return 0
            self.stamps += 1
            return price
tests:
  - testCode: |
      card = StampCard(2)
      for price in [3, 4, 5]:
          print(card.buy_drink(price))
    expectedStdout: |
      3
      4
      0
  - testCode: print(StampCard(9).stamps)
    expectedStdout: '0'
  - testCode: |
      card = StampCard(2)
      for _ in range(4):
          card.buy_drink(3)
          print(card.stamps)
    expectedStdout: |
      1
      2
      0
      1
  - testCode: |
      card = StampCard(1)
      for price in [2, 3, 4, 5]:
          print(card.buy_drink(price))
    expectedStdout: |
      2
      0
      4
      0
    hidden: true
  - testCode: |
      mine = StampCard(5)
      yours = StampCard(5)
      mine.buy_drink(3)
      print(mine.stamps, yours.stamps)
    expectedStdout: '1 0'
    hidden: true
hints:
  - 'A card must remember two things between drinks: its size and its stamps.'
  - Set both on `self` in `__init__`. In `buy_drink`, check for a full card before you add a stamp.
  - If `self.stamps == self.size`, set `self.stamps = 0` and return 0.
discussion:
  approach: An object keeps data between calls, and its methods hold the rules for changing it. Because the count is on `self`, no two cards can get mixed up.
  cost: Each drink takes one comparison, and a card stores just two numbers.
  alternative: |
    The count goes round in a cycle of `size + 1` drinks, so `%` can do
    the reset.

    ```python
    from dataclasses import dataclass

    @dataclass
    class StampCard:
        size: int
        stamps: int = 0

        def buy_drink(self, price):
            self.stamps += 1
            self.stamps %= self.size + 1
            return price if self.stamps else 0
    ```
