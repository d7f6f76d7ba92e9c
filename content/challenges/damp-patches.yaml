id: damp-patches
title: Measure the damp patches
track: interview
topic: Graphs
difficulty: medium
lessonIds: [sets, grids, searching-a-graph]
body: |
  A surveyor's scan of a `wall` is a list of texts of equal length,
  where `#` is a damp square and `.` is a dry one. Damp squares belong
  to the same patch if they share a side. Touching at a corner does not
  count.

  Return the number of squares in each patch, largest first. A dry or
  empty wall gives an empty list.

  `["##..", "#..#", "..#."]` gives `[3, 1, 1]`.
starterCode: |
  def measure_patches(wall):
solution: |
  STEPS = [(0, 1), (1, 0), (0, -1), (-1, 0)]

  def remove_patch(damp):
      pending = [damp.pop()]
      size = 0
      while pending:
          x, y = pending.pop()
          size += 1
          for dx, dy in STEPS:
              square = (x + dx, y + dy)
              if square in damp:
                  damp.remove(square)
                  pending.append(square)
      return size

  def measure_patches(wall):
      damp = set()
      for y, row in enumerate(wall):
          for x, char in enumerate(row):
              if char == "#":
                  damp.add((x, y))
      sizes = []
      while damp:
          sizes.append(remove_patch(damp))
      return sorted(sizes, reverse=True)
incorrectSolutions:
  - |
    STEPS = [(0, 1), (1, 0), (0, -1), (-1, 0), (1, -1), (-1, 1)]

    def remove_patch(damp):
        pending = [damp.pop()]
        size = 0
        while pending:
            x, y = pending.pop()
            size += 1
            for dx, dy in STEPS:
                square = (x + dx, y + dy)
                if square in damp:
                    damp.remove(square)
                    pending.append(square)
        return size

    def measure_patches(wall):
        damp = set()
        for y, row in enumerate(wall):
            for x, char in enumerate(row):
                if char == "#":
                    damp.add((x, y))
        sizes = []
        while damp:
            sizes.append(remove_patch(damp))
        return sorted(sizes, reverse=True)
tests:
  - testCode: |
      wall = ["##..", "#..#", "..#."]
      print(list(measure_patches(wall)))
    expectedStdout: '[3, 1, 1]'
  - testCode: |
      wall = ["#.#", "#.#", "###"]
      print(list(measure_patches(wall)))
    expectedStdout: '[7]'
  - testCode: |
      result = measure_patches(["...", "..."])
      print(list(result))
    expectedStdout: '[]'
  - testCode: print(list(measure_patches([])))
    expectedStdout: '[]'
    hidden: true
  - testCode: print(list(measure_patches(["#.###.##"])))
    expectedStdout: '[3, 2, 1]'
    hidden: true
  - testCode: |
      wall = ["#.#", ".#.", "#.#"]
      print(list(measure_patches(wall)))
    expectedStdout: '[1, 1, 1, 1, 1]'
    hidden: true
  - testCode: |
      wall = [
          "#####", "#...#", "#.#.#",
          "#...#", "#####",
      ]
      print(list(measure_patches(wall)))
    expectedStdout: '[16, 1]'
    hidden: true
  - testCode: |
      wall = [
          ".#...#.", "###.###", ".#...#.",
      ]
      print(list(measure_patches(wall)))
    expectedStdout: '[5, 5]'
    hidden: true
hints:
  - Pick any damp square and spread out from it until the patch has no more. Then pick one that you have not reached.
  - Put the `(x, y)` of every damp square in a set. Then a neighbour beyond the edge is simply not in the set.
  - Keep a to-do list. Pop a square, count it, and move each of its four neighbours that is in the set out of it and on to the list.
discussion:
  approach: A grid is a graph in disguise, with each square joined to its four neighbours. Spreading through one patch is called **flood fill**, like the paint bucket in a drawing app. Taking each square out of the set as you reach it stops it from being counted twice. A set's `pop` removes and returns any one of its items, which is all that a new patch needs.
  cost: Each square is read once, and each damp one looks at four neighbours. A wall twice as large takes about twice the time, written O(n).
  alternative: |
    Read the wall once, and let each damp square merge the patches above
    it and to its left. It needs no to-do list, but it is slower when
    there are many patches.

    ```python
    def measure_patches(wall):
        patches = []
        for y, row in enumerate(wall):
            for x, char in enumerate(row):
                if char != "#":
                    continue
                near = {(x - 1, y), (x, y - 1)}
                merged = {(x, y)}
                for patch in patches.copy():
                    if patch & near:
                        merged |= patch
                        patches.remove(patch)
                patches.append(merged)
        return reversed(sorted(map(len, patches)))
    ```
