id: biggest-mural
title: The biggest mural
track: interview
topic: Stacks
difficulty: hard
lessonIds: [while-loops, unpacking, stacks]
body: |
  A terrace of buildings stands side by side with no gaps. `walls` lists
  their `(width, height)` from left to right, in whole metres.

  An artist wants to paint one upright rectangle. It can run across
  neighbouring walls, but no part may stick out above a roof. Return the
  largest possible area, or `0` if there are no walls.

  For `[(2, 3), (3, 6), (1, 5)]` the answer is `20`: 4 metres wide and 5
  high, on the last two walls.

  There can be 30,000 walls, so trying every stretch is too slow.
starterCode: |
  def find_mural_area(walls):
solution: |
  def find_mural_area(walls):
      stack = []
      position = 0
      largest = 0
      # The final height of 0 empties the stack.
      for width, height in walls + [(0, 0)]:
          start = position
          while stack and stack[-1][1] >= height:
              start, top = stack.pop()
              area = (position - start) * top
              largest = max(largest, area)
          stack.append((start, height))
          position += width
      return largest
slowSolution: |
  def find_mural_area(walls):
      largest = 0
      for start in range(len(walls)):
          span = 0
          lowest = walls[start][1]
          for width, height in walls[start:]:
              span += width
              lowest = min(lowest, height)
              largest = max(largest, span * lowest)
      return largest
incorrectSolutions:
  - |
    def find_mural_area(walls):
        stack = []
        position = 0
        largest = 0
        # The final height of 0 empties the stack.
        for width, height in walls + [(0, 0)]:
            start = position
            while stack and stack[-1][1] >= height:
                start, top = stack.pop()
                area = (position - start) * top
                largest = max(largest, area)
            stack.append((position, height))
            position += width
        return largest
tests:
  - testCode: |
      walls = [(2, 3), (3, 6), (1, 5)]
      print(find_mural_area(walls))
    expectedStdout: '20'
  - testCode: print(find_mural_area([(4, 7)]))
    expectedStdout: '28'
  - testCode: |
      walls = [(1, 9), (5, 2), (1, 9)]
      print(find_mural_area(walls))
    expectedStdout: '14'
  - testCode: print(find_mural_area([]))
    expectedStdout: '0'
    hidden: true
  - testCode: |
      walls = [
          (2, 4), (2, 4), (1, 0), (3, 5),
      ]
      print(find_mural_area(walls))
    expectedStdout: '16'
    hidden: true
  - testCode: |
      walls = [
          (1, 1), (1, 4), (1, 5), (1, 6),
      ]
      print(find_mural_area(walls))
    expectedStdout: '12'
    hidden: true
  - testCode: |
      walls = [(3, 1), (1, 2), (4, 1)]
      print(find_mural_area(walls))
    expectedStdout: '8'
    hidden: true
  - testCode: |
      walls = [(1, h) for h in range(30_000)]
      print(find_mural_area(walls))
    expectedStdout: '225000000'
    timeoutExplanation: 30,000 walls make 450 million stretches. Keep the rectangles that can still grow on a stack, and measure each just once.
hints:
  - A rectangle of a given height can keep growing to the right until a lower wall stops it.
  - Keep a stack of `(start, height)` for the rectangles still growing. A lower wall pops the taller ones, and that is when you measure them.
  - The new wall's rectangle begins at the `start` of the last one that it popped. Add a wall of height 0 at the end to measure the leftovers.
discussion:
  approach: The stack holds unfinished rectangles, lowest at the bottom. Each wall finishes those that are at least as tall as itself, and takes over their starting point, because its own height fits across all of them.
  cost: Each wall is added once and popped at most once, so twice the walls take twice the time, written O(n).
  alternative: |
    Take the walls from tallest to lowest, and join each to the stretches
    already taken on either side. Sorting makes this a little slower.

    ```python
    def find_mural_area(walls):
        spans = []
        end = 0
        for width, height in walls:
            spans.append((height, end, end + width))
            end += width
        spans.sort(reverse=True)
        starts, ends = {}, {}
        largest = 0
        for height, start, end in spans:
            start = starts.pop(start, start)
            end = ends.pop(end, end)
            starts[end], ends[start] = start, end
            area = (end - start) * height
            largest = max(largest, area)
        return largest
    ```
