id: ticket-scanned-twice
title: Scanned twice
track: interview
topic: Hashing
difficulty: easy
lessonIds: [return-values, sets, how-work-grows]
body: |
  The gate at a festival records every ticket number in the list
  `scans`, in order. Return the number that sets off the alarm first:
  the earliest scan of a ticket that has **already** been through.
  Return `None` if no ticket is used twice.

  For `[41, 17, 23, 17, 41]` the answer is `17`, because its second scan
  comes before that of `41`.

  There can be 120,000 scans, so searching the list for each one is too
  slow.
starterCode: |
  def find_repeat(scans):
solution: |
  def find_repeat(scans):
      seen = set()
      for ticket in scans:
          if ticket in seen:
              return ticket
          seen.add(ticket)
      return None
slowSolution: |
  def find_repeat(scans):
      seen = []
      for ticket in scans:
          if ticket in seen:
              return ticket
          seen.append(ticket)
incorrectSolutions:
  - |
    def find_repeat(scans):
        for ticket in scans:
            if scans.count(ticket) > 1:
                return ticket
tests:
  - testCode: print(find_repeat([41, 17, 23, 17, 41]))
    expectedStdout: '17'
  - testCode: print(find_repeat([5, 6, 7]))
    expectedStdout: None
  - testCode: print(find_repeat([9, 9]))
    expectedStdout: '9'
  - testCode: print(find_repeat([]))
    expectedStdout: None
    hidden: true
  - testCode: print(find_repeat([0, 3, 8, 0, 3, 3]))
    expectedStdout: '0'
    hidden: true
  - testCode: |
      scans = list(range(120_000))
      scans.append(119_998)
      print(find_repeat(scans))
    expectedStdout: '119998'
    timeoutExplanation: '`in` and `count` read a list one item at a time, which adds up to billions of comparisons here. A set answers in one step.'
hints:
  - 'At each scan you need to know only one thing: have I seen this number before?'
  - Keep the numbers that have been through in a set, which is quick to search at any size.
  - In the loop, return `ticket` if it is `in seen`. Otherwise call `seen.add(ticket)`.
discussion:
  approach: Remember each ticket in a set, and stop at the first that is already there. A set works out where to keep a value from the value itself, which is called **hashing**, so it never has to search through the rest.
  cost: One quick check for each scan. Twice the scans take twice the time, written O(n), and the set may have to hold them all.
  alternative: |
    A dictionary is just as quick, and can also remember when each ticket
    first came through. `setdefault` stores the index only the first time.

    ```python
    def find_repeat(scans):
        first_index = {}
        for index, ticket in enumerate(scans):
            first_index.setdefault(ticket, index)
            if first_index[ticket] != index:
                return ticket
        return None
    ```
