id: exact-postage
title: Use up the old stamps
track: interview
topic: Dynamic programming
difficulty: medium
lessonIds: [tuples, dictionaries, dynamic-programming]
body: |
  A parcel needs at least `postage` pence in stamps. `stamps` lists one
  or more whole values, and you have plenty of each.

  Overpay as little as you can. Among the ways to pay that amount, use
  the fewest stamps. Return the amount paid and the number of stamps. A
  postage of 0 gives `(0, 0)`.

  For `55` with stamps of `[10, 30, 40]`, the answer is `(60, 2)`: two
  stamps of 30.

  The postage can reach 3,000, so trying every combination is too slow.
starterCode: |
  def choose_stamps(postage, stamps):
solution: |
  def choose_stamps(postage, stamps):
      fewest = {0: 0}
      amount = 0
      while (amount < postage
             or amount not in fewest):
          amount += 1
          counts = []
          for stamp in stamps:
              rest = amount - stamp
              if rest in fewest:
                  counts.append(fewest[rest] + 1)
          if counts:
              fewest[amount] = min(counts)
      return amount, fewest[amount]
slowSolution: |
  def choose_stamps(postage, stamps):
      if postage <= 0:
          return 0, 0
      options = []
      for stamp in stamps:
          paid, count = choose_stamps(postage - stamp, stamps)
          options.append((paid + stamp, count + 1))
      return min(options)
incorrectSolutions:
  - |
    def choose_stamps(postage, stamps):
        fewest = {0: 0}
        amount = 0
        while (amount < postage
               or amount not in fewest):
            amount += 1
            counts = []
            for stamp in stamps:
                rest = amount - stamp
                if rest in fewest:
                    counts.append(fewest[rest] + 1)
            if counts:
                fewest[amount] = counts[-1]
        return amount, fewest[amount]
tests:
  - testCode: |
      result = choose_stamps(55, [10, 30, 40])
      print(tuple(result))
    expectedStdout: (60, 2)
  - testCode: |
      result = choose_stamps(14, [1, 7, 10])
      print(tuple(result))
    expectedStdout: (14, 2)
  - testCode: print(tuple(choose_stamps(9, [3, 10])))
    expectedStdout: (9, 3)
  - testCode: print(tuple(choose_stamps(0, [5])))
    expectedStdout: (0, 0)
    hidden: true
  - testCode: print(tuple(choose_stamps(1, [85, 50])))
    expectedStdout: (50, 1)
    hidden: true
  - testCode: print(tuple(choose_stamps(23, [7, 5])))
    expectedStdout: (24, 4)
    hidden: true
  - testCode: |
      stamps = [20, 26, 38, 50, 68, 76, 100]
      print(tuple(choose_stamps(2_999, stamps)))
    expectedStdout: (3000, 30)
    timeoutExplanation: Billions of combinations lead to the same few thousand amounts. Store the fewest stamps for each amount, and work it out only once.
hints:
  - Taking the biggest stamp first can go wrong. Work out the fewest stamps for **every** exact amount, from 1 upwards.
  - 'Keep a dictionary that starts as `{0: 0}`, and leave out the amounts that cannot be made. Stop at the first one that covers the postage.'
  - '`fewest[amount]` is the smallest `fewest[amount - stamp] + 1` among the stamps for which `amount - stamp` is in the dictionary.'
discussion:
  approach: Whichever stamp goes on last, the others should be the best way to make the rest. So each amount needs only the stored answers for smaller ones. Counting upwards means that the first possible amount at or above the postage overpays least.
  cost: 'One step for each amount and each kind of stamp: about 21,000 steps for 3,000 pence and seven kinds.'
  alternative: |
    Find all the amounts that one stamp makes, then two, and so on. The
    round in which an amount first appears is its fewest stamps.

    ```python
    def choose_stamps(postage, stamps):
        seen, level = set(), {0}
        options = []
        count = 0
        while level:
            seen |= level
            following = set()
            for paid in level:
                if paid >= postage:
                    options.append([paid, count])
                    continue
                for stamp in stamps:
                    following.add(paid + stamp)
            level = following - seen
            count += 1
        return min(options)
    ```
