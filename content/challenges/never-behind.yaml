id: never-behind
title: They were never behind
track: interview
topic: Recursion
difficulty: medium
lessonIds: [recursion, changing-a-list]
body: |
  You missed the match. You know that the home team scored `home` goals
  and the visitors `away`, and that the home team was **never behind**,
  though the score may have been level.

  Return every order in which the goals could have come, each as a text
  of `H` and `A`. The list can be in any order. A goalless match has
  one, the empty text, and an impossible match has none. Neither side
  scored over 7.

  A score of `2` to `1` gives `"HHA"` and `"HAH"`.
starterCode: |
  def list_orders(home, away):
solution: |
  def list_orders(home, away):
      if away < 0 or away > home:
          return []
      if home == 0:
          return [""]
      orders = []
      for order in list_orders(home - 1, away):
          orders.append(order + "H")
      for order in list_orders(home, away - 1):
          orders.append(order + "A")
      return orders
incorrectSolutions:
  - |
    def list_orders(home, away):
        if away < 0 or away > home:
            return []
        if home == 0:
            return []
        orders = []
        for order in list_orders(home - 1, away):
            orders.append(order + "H")
        for order in list_orders(home, away - 1):
            orders.append(order + "A")
        return orders
tests:
  - testCode: print(sorted(list_orders(2, 1)))
    expectedStdout: "['HAH', 'HHA']"
  - testCode: print(sorted(list_orders(0, 0)))
    expectedStdout: "['']"
  - testCode: print(sorted(list_orders(1, 2)))
    expectedStdout: '[]'
  - testCode: print(sorted(list_orders(3, 0)))
    expectedStdout: "['HHH']"
    hidden: true
  - testCode: print(sorted(list_orders(3, 3)))
    expectedStdout: "['HAHAHA', 'HAHHAA', 'HHAAHA', 'HHAHAA', 'HHHAAA']"
    hidden: true
  - testCode: print(sorted(list_orders(0, 1)))
    expectedStdout: '[]'
    hidden: true
  - testCode: print(len(list(list_orders(7, 5))))
    expectedStdout: '297'
    hidden: true
hints:
  - Think about the last goal. Just before it, the score was one of only two things.
  - Call your function for each of those two earlier scores, and add the last goal's letter to every result.
  - Stop with `[]` when `away < 0 or away > home`, and with `[""]` at 0 to 0.
discussion:
  approach: 'Every order ends in `H` or `A`, so the answer is built from two smaller matches. The two base cases differ in an important way: `[]` means that there is no way, and `[""]` means that there is one way, with no goals in it.'
  cost: 'The number of orders grows **exponentially**: one more goal for each side multiplies it by three or so. Giving up on an impossible score straight away avoids building orders only to discard them.'
  alternative: |
    Work forwards instead. Pass along the goals so far, and allow an away
    goal only while the home team leads.

    ```python
    def list_orders(home, away, goals=""):
        if home == away == 0:
            yield goals
        if home:
            yield from list_orders(
                home - 1, away, goals + "H"
            )
        lead = goals.count("H") - goals.count("A")
        if away and lead:
            yield from list_orders(
                home, away - 1, goals + "A"
            )
    ```
