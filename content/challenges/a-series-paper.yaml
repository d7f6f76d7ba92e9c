id: a-series-paper
title: From A0 to A4
track: interview
topic: Recursion
difficulty: easy
lessonIds: [division-and-remainders, recursion, unpacking]
body: |
  A sheet of A0 paper is 841 mm wide and 1189 mm high. Each next size is
  the one before cut in half and turned upright: its height is the old
  width, and its width is half the old height, rounded down.

  Return the width and the height, as whole numbers, of the size with
  this `number`, from 0 to 10.

  Size `1` is A1, which is `(594, 841)`.
starterCode: |
  def get_paper_size(number):
solution: |
  def get_paper_size(number):
      if number == 0:
          return 841, 1189
      width, height = get_paper_size(number - 1)
      return height // 2, width
incorrectSolutions:
  - |
    def get_paper_size(number):
        if number == 0:
            return 841, 1189
        width, height = get_paper_size(number - 1)
        return width, height // 2
tests:
  - testCode: print(tuple(get_paper_size(1)))
    expectedStdout: (594, 841)
  - testCode: print(tuple(get_paper_size(0)))
    expectedStdout: (841, 1189)
  - testCode: print(tuple(get_paper_size(4)))
    expectedStdout: (210, 297)
  - testCode: print(tuple(get_paper_size(5)))
    expectedStdout: (148, 210)
    hidden: true
  - testCode: print(tuple(get_paper_size(10)))
    expectedStdout: (26, 37)
    hidden: true
hints:
  - If someone told you the size of A3, you could work out A4 in one step.
  - Let the function call itself for `number - 1`. Size 0 is the case that needs no call.
  - After `width, height = get_paper_size(number - 1)`, return `height // 2, width`.
discussion:
  approach: The rule defines each size by the one before, so the function can do the same. A0 is the **base case**, which stops the calls. Each of the other calls asks for the next larger sheet and cuts it once.
  cost: Size n takes n cuts, written O(n). Each call waits in memory until the one that it made has returned.
  alternative: |
    A function that calls itself just once can usually be a loop. Start
    from the base case and work forwards.

    ```python
    def get_paper_size(number):
        width, height = 841, 1189
        for _ in range(number):
            width, height = height // 2, width
        return [width, height]
    ```
