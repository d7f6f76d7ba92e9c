id: greedy-dice
title: Greedy dice
track: everyday
topic: Games
difficulty: medium
lessonIds: [searching-and-summing, sorting]
body: |
  Score `dice`, a list of up to six rolls from 1 to 6.

  - All six different numbers score 150 in all.
  - Three pairs of different numbers score 75 in all.
  - Otherwise, three of a kind score ten times their number, doubled for each extra matching die. Each 1 or 5 outside such a group adds 5.

  Other dice score nothing, and an empty list scores `0`.

  `[4, 4, 5, 4, 4, 2]` scores `85`: 40 doubled, plus 5.
starterCode: |
  def score_dice(dice):
solution: |
  def score_dice(dice):
      counts = []
      total = 0
      for face in range(1, 7):
          count = dice.count(face)
          counts.append(count)
          if count >= 3:
              bonus = 2 ** (count - 3)
              total += face * 10 * bonus
          elif face in [1, 5]:
              total += count * 5
      if counts.count(1) == 6:
          return 150
      if counts.count(2) == 3:
          return 75
      return total
incorrectSolutions:
  - |
    def score_dice(dice):
        counts = []
        total = 0
        for face in range(1, 7):
            count = dice.count(face)
            counts.append(count)
            if count >= 3:
                bonus = count - 2
                total += face * 10 * bonus
            elif face in [1, 5]:
                total += count * 5
        if counts.count(1) == 6:
            return 150
        if counts.count(2) == 3:
            return 75
        return total
tests:
  - testCode: print(score_dice([4, 4, 5, 4, 4, 2]))
    expectedStdout: '85'
  - testCode: print(score_dice([3, 1, 2, 6, 5, 4]))
    expectedStdout: '150'
  - testCode: print(score_dice([1, 5, 3, 3, 5, 1]))
    expectedStdout: '75'
  - testCode: print(score_dice([6, 6, 1, 6, 1, 6]))
    expectedStdout: '130'
  - testCode: print(score_dice([5, 1, 5, 1, 5, 1]))
    expectedStdout: '60'
  - testCode: print(score_dice([3] * 6))
    expectedStdout: '240'
    hidden: true
  - testCode: print(score_dice([]))
    expectedStdout: '0'
    hidden: true
  - testCode: print(score_dice([2, 3, 4, 6, 6]))
    expectedStdout: '0'
    hidden: true
hints:
  - The order of the dice does not matter, only how many show each number.
  - Loop over the faces 1 to 6 with `dice.count(face)`. Keep those counts, and count **them** to spot the two special rolls.
  - A group scores `face * 10 * 2 ** (count - 3)`. Three pairs means `counts.count(2) == 3`.
discussion:
  approach: Turning dice into counts makes every rule a short question. Counting the counts then describes the shape of the roll, whatever numbers it shows.
  cost: The dice are read six times, once for each face.
  alternative: |
    `Counter` makes all the counts in one call.

    ```python
    from collections import Counter

    def score_dice(dice):
        counts = Counter(dice)
        if len(counts) == 6:
            return 150
        if list(counts.values()) == [2, 2, 2]:
            return 75
        total = 0
        for face, n in counts.items():
            if n >= 3:
                total += face * 10 * 2 ** (n - 3)
            elif face in (1, 5):
                total += 5 * n
        return total
    ```
