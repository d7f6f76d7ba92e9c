id: bus-stop-waits
title: Waiting for the bus
track: interview
topic: Two pointers
difficulty: easy
lessonIds: [while-loops, changing-a-list, two-pointers]
body: |
  `arrivals` lists the minutes at which people reach a bus stop, and
  `buses` the minutes at which buses leave. Both are sorted, earliest
  first, and either may be empty.

  Everyone takes the first bus that leaves at or after the minute they
  arrive. Return each person's wait, in order, with `None` for anyone
  who has missed the last bus.

  Arrivals of `[2, 10, 11, 30]` and buses at `[10, 25]` give
  `[8, 0, 14, None]`.
starterCode: |
  def list_waits(arrivals, buses):
solution: |
  def list_waits(arrivals, buses):
      waits = []
      index = 0
      for arrival in arrivals:
          while (index < len(buses)
                 and buses[index] < arrival):
              index += 1
          if index == len(buses):
              waits.append(None)
          else:
              waits.append(buses[index] - arrival)
      return waits
incorrectSolutions:
  - |
    def list_waits(arrivals, buses):
        waits = []
        index = 0
        for arrival in arrivals:
            while (index < len(buses)
                   and buses[index] <= arrival):
                index += 1
            if index == len(buses):
                waits.append(None)
            else:
                waits.append(buses[index] - arrival)
        return waits
tests:
  - testCode: |
      arrivals = [2, 10, 11, 30]
      result = list_waits(arrivals, [10, 25])
      print(list(result))
    expectedStdout: '[8, 0, 14, None]'
  - testCode: |
      result = list_waits([40], [5, 15, 25, 45])
      print(list(result))
    expectedStdout: '[5]'
  - testCode: print(list(list_waits([3, 3, 4], [6])))
    expectedStdout: '[3, 3, 2]'
  - testCode: print(list(list_waits([], [5])))
    expectedStdout: '[]'
    hidden: true
  - testCode: print(list(list_waits([1, 2], [])))
    expectedStdout: '[None, None]'
    hidden: true
  - testCode: |
      buses = [0, 8, 8, 20]
      print(list(list_waits([0, 7, 9], buses)))
    expectedStdout: '[0, 1, 11]'
    hidden: true
hints:
  - A bus that has gone for one person has also gone for everyone who comes later.
  - Keep one index into `buses` for the whole function, and only ever move it forwards.
  - For each arrival, add 1 to the index while `index < len(buses) and buses[index] < arrival`.
discussion:
  approach: Walk along both sorted lists together. The bus index skips what has already left and never goes back, so no bus is passed twice.
  cost: Each list is read once. With n people and m buses that is about n + m steps, written O(n + m). Starting again from the first bus for each person could take n times m.
  alternative: |
    `bisect_left` finds the first bus at or after a time by repeatedly
    halving the list. It works even when the arrivals are not sorted.

    ```python
    from bisect import bisect_left

    def list_waits(arrivals, buses):
        for arrival in arrivals:
            index = bisect_left(buses, arrival)
            if index == len(buses):
                yield None
            else:
                yield buses[index] - arrival
    ```
