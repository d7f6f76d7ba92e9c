id: heading-breadcrumbs
title: Breadcrumbs for headings
track: interview
topic: Stacks
difficulty: easy
lessonIds: [split-and-join, unpacking, stacks]
body: |
  A handbook's `headings` are `(level, title)` tuples in reading order.
  Level 1 is a chapter, level 2 a section inside it, and so on. The
  first heading has level 1, and a level is never more than one above
  the level before it.

  Return a list with the full trail of each heading: the titles that it
  sits inside, then its own, joined by `" > "`.

  `[(1, "Pay"), (2, "Tax"), (1, "Leave")]` gives
  `["Pay", "Pay > Tax", "Leave"]`.
starterCode: |
  def list_trails(headings):
solution: |
  def list_trails(headings):
      trails = []
      stack = []
      for level, title in headings:
          while len(stack) >= level:
              stack.pop()
          stack.append(title)
          trails.append(" > ".join(stack))
      return trails
incorrectSolutions:
  - |
    def list_trails(headings):
        trails = []
        stack = []
        for level, title in headings:
            if len(stack) >= level:
                stack.pop()
            stack.append(title)
            trails.append(" > ".join(stack))
        return trails
tests:
  - testCode: |
      headings = [
          (1, "Pay"), (2, "Tax"),
          (1, "Leave"),
      ]
      print(list(list_trails(headings)))
    expectedStdout: "['Pay', 'Pay > Tax', 'Leave']"
  - testCode: |
      headings = [
          (1, "IT"), (2, "Mail"),
          (2, "Wifi"),
      ]
      print(list(list_trails(headings)))
    expectedStdout: "['IT', 'IT > Mail', 'IT > Wifi']"
  - testCode: print(list(list_trails([])))
    expectedStdout: '[]'
  - testCode: |
      headings = [
          (1, "A"), (2, "B"), (3, "C"),
          (2, "D"),
      ]
      print(list(list_trails(headings)))
    expectedStdout: "['A', 'A > B', 'A > B > C', 'A > D']"
    hidden: true
  - testCode: |
      headings = [
          (1, "A"), (2, "A"), (3, "B"),
          (1, "C"), (2, "B"),
      ]
      print(list(list_trails(headings)))
    expectedStdout: "['A', 'A > A', 'A > A > B', 'C', 'C > B']"
    hidden: true
hints:
  - Keep track of the headings that are still open. A new heading closes those at its own level or deeper.
  - Hold the open titles in a list. Before a level 3 heading is added, that list should have two titles.
  - 'Write `while len(stack) >= level: stack.pop()`, then append the title and join the list.'
discussion:
  approach: "The open headings form a **stack**: the one opened last is the first to close. Pop until only the new heading's parents remain, add it, and the stack is its trail."
  cost: Each title is added once and popped at most once. With only a few levels, twice the headings take twice the time, written O(n).
  alternative: |
    A slice can drop all the closed headings at once.

    ```python
    def list_trails(headings):
        path = []
        for level, title in headings:
            path = path[:level - 1] + [title]
            yield " > ".join(path)
    ```
