id: aces-high-or-low
title: Aces high or low
track: everyday
topic: Games
difficulty: easy
lessonIds: [testing-text, totals-and-counters, return-values]
body: |
  In pontoon, you want a total as high as possible without passing 21.
  Each character of `hand` is a card:

  - `2` to `9` are worth their number.
  - `T`, `J`, `Q` and `K` are worth 10.
  - Each `A` is worth 1 or 11, as you choose.

  Return the best total, or `None` if the hand must go over 21. An empty
  hand is worth `0`.

  `"A7A"` is worth `19`: 11 + 7 + 1.
starterCode: |
  def score_hand(hand):
solution: |
  def score_hand(hand):
      total = 0
      for card in hand:
          if card == "A":
              total += 1
          elif card in "TJQK":
              total += 10
          else:
              total += int(card)
      if total > 21:
          return None
      if "A" in hand and total <= 11:
          total += 10
      return total
incorrectSolutions:
  - |
    def score_hand(hand):
        total = 0
        for card in hand:
            if card == "A":
                total += 1
            elif card in "TJQK":
                total += 10
            else:
                total += int(card)
        if total > 21:
            return None
        if "A" in hand:
            total += 10
        return total
tests:
  - testCode: print(score_hand("A7A"))
    expectedStdout: '19'
  - testCode: print(score_hand("KA"))
    expectedStdout: '21'
  - testCode: print(score_hand("QJ2"))
    expectedStdout: None
  - testCode: print(score_hand("TAA"))
    expectedStdout: '12'
  - testCode: print(score_hand(""))
    expectedStdout: '0'
    hidden: true
  - testCode: print(score_hand("975"))
    expectedStdout: '21'
    hidden: true
  - testCode: print(score_hand("34"))
    expectedStdout: '7'
    hidden: true
hints:
  - Count every ace as 1 at first. Could more than one of them ever be worth 11?
  - Total the hand in a loop. Afterwards, see whether there is room to raise one ace by 10.
  - Add 10 if `"A" in hand and total <= 11`.
discussion:
  approach: Two high aces already make 22, so at most one can be high. Spotting that turns many combinations into a single question at the end.
  cost: The loop reads each card once, however many aces there are.
  alternative: |
    Keep a set of every possible total. This needs no insight about aces,
    and copes with other flexible cards.

    ```python
    def score_hand(hand):
        totals = {0}
        for card in hand:
            rank = "A23456789TJQK".index(card)
            values = [min(rank + 1, 10)]
            if card == "A":
                values.append(11)
            totals = {
                t + v for t in totals
                for v in values if t + v <= 21}
        return max(totals, default=None)
    ```
