id: top-table-seating
title: Seat the top table
track: interview
topic: Recursion
difficulty: medium
lessonIds: [recursion, set-operations]
body: |
  The `guests` at a wedding's top table sit in one straight row. There
  are one to seven of them, all with different names. `feuds` lists
  tuples of two guests who must not sit next to each other, either way
  round.

  Return how many seating orders keep the peace. An order and its mirror
  image count as two.

  For `["Ann", "Bob", "Cat"]` with the feud `("Ann", "Bob")`, the answer
  is `2`: Cat must sit in the middle.
starterCode: |
  def count_seatings(guests, feuds):
solution: |
  def count_rest(previous, waiting, feuds):
      if not waiting:
          return 1
      total = 0
      for guest in waiting:
          if (previous, guest) in feuds:
              continue
          if (guest, previous) in feuds:
              continue
          rest = waiting - {guest}
          total += count_rest(guest, rest, feuds)
      return total

  def count_seatings(guests, feuds):
      return count_rest(None, set(guests), feuds)
incorrectSolutions:
  - |
    def count_rest(previous, waiting, feuds):
        if not waiting:
            return 1
        total = 0
        for guest in waiting:
            if (previous, guest) in feuds:
                continue
            if False:
                continue
            rest = waiting - {guest}
            total += count_rest(guest, rest, feuds)
        return total

    def count_seatings(guests, feuds):
        return count_rest(None, set(guests), feuds)
tests:
  - testCode: |
      guests = ["Ann", "Bob", "Cat"]
      feuds = [("Ann", "Bob")]
      print(count_seatings(guests, feuds))
    expectedStdout: '2'
  - testCode: |
      guests = ["Ann", "Bob", "Cat", "Dev"]
      print(count_seatings(guests, []))
    expectedStdout: '24'
  - testCode: |
      guests = ["Ann", "Bob"]
      feuds = [("Bob", "Ann")]
      print(count_seatings(guests, feuds))
    expectedStdout: '0'
  - testCode: print(count_seatings(["Ann"], []))
    expectedStdout: '1'
    hidden: true
  - testCode: |
      guests = ["Al", "Bo", "Cy", "Di"]
      feuds = [("Al", "Bo"), ("Cy", "Di")]
      print(count_seatings(guests, feuds))
    expectedStdout: '8'
    hidden: true
  - testCode: |
      guests = [
          "Al", "Bo", "Cy", "Di", "Ed",
          "Jo",
      ]
      feuds = [("Al", "Bo"), ("Cy", "Al")]
      print(count_seatings(guests, feuds))
    expectedStdout: '288'
    hidden: true
hints:
  - Fill the seats from left to right. For the next seat, all that matters is who sat down last and who is still standing.
  - Write a helper that takes those two things. It tries each guest who is allowed next, and adds up what its own calls return.
  - Return `1` when nobody is waiting. Otherwise add `count_rest(guest, waiting - {guest}, feuds)` for each guest with no feud with the previous one.
discussion:
  approach: Make one choice, explore all that follows from it, then come back and try the next. This is **backtracking**. A feud ends a branch at once, so none of the orders that start that way is ever built.
  cost: With no feuds, 7 guests have 5,040 orders, and an eighth would multiply that by 8. This is written O(n!), and is practical only for small groups.
  alternative: |
    `itertools` can make every order for you to check. It is shorter, but
    it cannot abandon a bad start early.

    ```python
    from itertools import pairwise, permutations

    def count_seatings(guests, feuds):
        banned = set(feuds)
        banned |= {pair[::-1] for pair in feuds}
        return sum(
            banned.isdisjoint(pairwise(order))
            for order in permutations(guests)
        )
    ```
