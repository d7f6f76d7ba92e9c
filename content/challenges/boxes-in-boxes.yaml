id: boxes-in-boxes
title: Boxes inside boxes
track: interview
topic: Recursion
difficulty: easy
lessonIds: [types-of-values, recursion, changing-a-list]
body: |
  After a house move, you have a `box` to unpack. It is a list, and each
  thing in it is either the name of an item or another box, which may
  hold more boxes or be empty.

  Return one flat list of all the names, in the order in which they are
  written. Keep any repeats.

  `["lamp", ["mug", ["spoon"]], "rug"]` gives
  `["lamp", "mug", "spoon", "rug"]`.
starterCode: |
  def unpack_box(box):
solution: |
  def unpack_box(box):
      names = []
      for item in box:
          if type(item) is list:
              names.extend(unpack_box(item))
          else:
              names.append(item)
      return names
incorrectSolutions:
  - |
    def unpack_box(box):
        names = []
        for item in box:
            if type(item) is list:
                names.extend(item)
            else:
                names.append(item)
        return names
tests:
  - testCode: |
      box = [
          "lamp",
          ["mug", ["spoon"]],
          "rug",
      ]
      print(list(unpack_box(box)))
    expectedStdout: "['lamp', 'mug', 'spoon', 'rug']"
  - testCode: print(list(unpack_box(["pan", "lid"])))
    expectedStdout: "['pan', 'lid']"
  - testCode: print(list(unpack_box([[], [[]]])))
    expectedStdout: '[]'
  - testCode: print(list(unpack_box([[[[["ring"]]]]])))
    expectedStdout: "['ring']"
    hidden: true
  - testCode: |
      box = [
          ["cup", "cup"],
          [],
          ["jug", ["cup"]],
      ]
      print(list(unpack_box(box)))
    expectedStdout: "['cup', 'cup', 'jug', 'cup']"
    hidden: true
  - testCode: print(list(unpack_box([])))
    expectedStdout: '[]'
    hidden: true
hints:
  - A box inside a box is the same job again, only smaller.
  - '`type(item) is list` tells you whether you are holding another box. If so, call your function on it.'
  - Use `names.extend(unpack_box(item))` for a box, and `names.append(item)` for a name.
discussion:
  approach: Handle one level, and trust the function with anything deeper. No fixed number of nested loops could do this, because you do not know how deep the boxes go. A box with no boxes in it makes no further call, so the recursion ends by itself.
  cost: Each name is copied once for every box around it, so the time is at most the number of items times the depth.
  alternative: |
    A generator hands over the names one at a time, and `yield from`
    passes on those of an inner box. No lists are built along the way.

    ```python
    def unpack_box(box):
        for item in box:
            if isinstance(item, list):
                yield from unpack_box(item)
            else:
                yield item
    ```
