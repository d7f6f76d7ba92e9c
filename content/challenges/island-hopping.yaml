id: island-hopping
title: Island hopping
track: interview
topic: Graphs
difficulty: hard
lessonIds: [counting-things, heaps, searching-a-graph]
body: |
  `ferries` is a timetable of `(origin, destination, leaves, arrives)`
  tuples, in no particular order. Times are whole hours, and each ferry
  sails once, one way, and arrives later than it leaves.

  You are on the island `start` at hour 0. You can wait as long as you
  like, and can catch a ferry that leaves at the very hour you arrive.
  Return the earliest hour at which you can be on the island `goal`, or
  `None` if you cannot get there.

  With `[("A", "C", 1, 9), ("A", "B", 2, 4), ("B", "C", 4, 6)]`, you can
  get from `"A"` to `"C"` by hour `6`.
starterCode: |
  def find_arrival(ferries, start, goal):
solution: |
  def group_by_origin(ferries):
      sailings = {}
      for ferry in ferries:
          sailings.setdefault(ferry[0], [])
          sailings[ferry[0]].append(ferry[1:])
      return sailings

  def find_arrival(ferries, start, goal):
      sailings = group_by_origin(ferries)
      earliest = {}
      pending = [(0, start)]
      while pending:
          hour, island = min(pending)
          pending.remove((hour, island))
          if island in earliest:
              continue
          earliest[island] = hour
          options = sailings.get(island, [])
          for port, leaves, arrives in options:
              if leaves >= hour:
                  pending.append((arrives, port))
      return earliest.get(goal)
incorrectSolutions:
  - |
    def group_by_origin(ferries):
        sailings = {}
        for ferry in ferries:
            sailings.setdefault(ferry[0], [])
            sailings[ferry[0]].append(ferry[1:])
        return sailings

    def find_arrival(ferries, start, goal):
        sailings = group_by_origin(ferries)
        earliest = {}
        pending = [(0, start)]
        while pending:
            hour, island = min(pending)
            pending.remove((hour, island))
            if island in earliest:
                continue
            earliest[island] = hour
            options = sailings.get(island, [])
            for port, leaves, arrives in options:
                if arrives >= hour:
                    pending.append((arrives, port))
        return earliest.get(goal)
tests:
  - testCode: |
      ferries = [
          ("A", "C", 1, 9),
          ("A", "B", 2, 4),
          ("B", "C", 4, 6),
      ]
      print(find_arrival(ferries, "A", "C"))
    expectedStdout: '6'
  - testCode: |
      ferries = [
          ("A", "B", 2, 5),
          ("B", "C", 4, 6),
      ]
      print(find_arrival(ferries, "A", "C"))
    expectedStdout: None
  - testCode: print(find_arrival([], "A", "A"))
    expectedStdout: '0'
  - testCode: |
      ferries = [("B", "A", 1, 2)]
      print(find_arrival(ferries, "A", "B"))
    expectedStdout: None
    hidden: true
  - testCode: |
      ferries = [
          ("C", "D", 5, 7),
          ("C", "D", 9, 11),
          ("A", "C", 0, 8),
          ("B", "C", 3, 4),
          ("A", "B", 0, 2),
      ]
      print(find_arrival(ferries, "A", "D"))
    expectedStdout: '7'
    hidden: true
  - testCode: |
      ferries = [
          ("P", "Q", 1, 2),
          ("Q", "P", 3, 4),
          ("P", "R", 5, 20),
          ("P", "R", 10, 12),
      ]
      print(find_arrival(ferries, "P", "R"))
    expectedStdout: '12'
    hidden: true
  - testCode: |
      ferries = [
          ("A", "B", 0, 1),
          ("B", "A", 1, 2),
      ]
      print(find_arrival(ferries, "A", "A"))
    expectedStdout: '0'
    hidden: true
hints:
  - Reaching an island earlier is never worse, because you can wait. So you need only the earliest hour for each island.
  - Keep a list of possible `(hour, island)` arrivals, and always deal with the earliest next. The first time an island comes up is its best.
  - Take `min(pending)` and skip it if that island is settled. Otherwise add `(arrives, destination)` for each of its ferries with `leaves >= hour`.
discussion:
  approach: Always settle the earliest arrival that is still pending. Nothing can beat it, as every other route is already later and ferries never go back in time. This is **Dijkstra's algorithm**, the idea behind most journey planners.
  cost: Each ferry joins the list at most once, but `min` reads the whole list each time. At worst, twice the ferries take four times as long, written O(n²). For a big timetable, the `heapq` module finds the earliest much faster.
  alternative: |
    A timetable allows a shortcut. Go through the ferries in order of
    departure: any ferry that could bring you to this one has been seen
    already. Only the sorting takes more than one pass.

    ```python
    from math import inf

    def find_arrival(ferries, start, goal):
        earliest = {start: 0}
        for origin, port, leaves, arrives in sorted(
            ferries, key=lambda ferry: ferry[2]
        ):
            if earliest.get(origin, inf) <= leaves:
                known = earliest.get(port, inf)
                earliest[port] = min(known, arrives)
        return earliest.get(goal)
    ```
