id: compress-by-quarters
title: Compress a picture
track: interview
topic: Recursion
difficulty: medium
lessonIds: [recursion, split-and-join, list-comprehensions]
body: |
  A square picture is a list of texts, `rows`, made of `#` and `.`. Its
  side is 1, 2, 4, 8 or a higher power of two. Return its compressed
  text:

  - A square that is all one character becomes just that character.
  - Any other square becomes its four compressed quarters inside round brackets: top left, top right, bottom left, bottom right.

  `["##..", "##..", "...#", "...."]` gives `"(#..(.#..))"`.
starterCode: |
  def compress_square(rows):
solution: |
  def compress_square(rows):
      pixels = "".join(rows)
      if pixels.count(pixels[0]) == len(pixels):
          return pixels[0]
      half = len(rows) // 2
      text = ""
      for band in [rows[:half], rows[half:]]:
          left = [row[:half] for row in band]
          right = [row[half:] for row in band]
          text += compress_square(left)
          text += compress_square(right)
      return f"({text})"
incorrectSolutions:
  - |
    def compress_square(rows):
        pixels = "".join(rows)
        if len(pixels) == 1:
            return pixels[0]
        half = len(rows) // 2
        text = ""
        for band in [rows[:half], rows[half:]]:
            left = [row[:half] for row in band]
            right = [row[half:] for row in band]
            text += compress_square(left)
            text += compress_square(right)
        return f"({text})"
tests:
  - testCode: |
      rows = [
          "##..", "##..", "...#", "....",
      ]
      print(compress_square(rows))
    expectedStdout: (#..(.#..))
  - testCode: print(compress_square(["##", "##"]))
    expectedStdout: '#'
  - testCode: print(compress_square(["..", "#."]))
    expectedStdout: (..#.)
  - testCode: print(compress_square(["."]))
    expectedStdout: .
    hidden: true
  - testCode: |
      rows = [
          "#.##", ".###", "..##", "..#.",
      ]
      print(compress_square(rows))
    expectedStdout: ((#..#)#.(###.))
    hidden: true
  - testCode: |
      rows = ["........"] * 7 + ["#......."]
      print(compress_square(rows))
    expectedStdout: (..(..(..#.).).)
    hidden: true
hints:
  - Each quarter is itself a square picture, so your function can compress it.
  - First check whether all the characters are the same. If not, slice the rows into a top and a bottom half, and each row into a left and a right half.
  - The top left quarter is `[row[:half] for row in rows[:half]]`.
discussion:
  approach: A plain square is the base case, and a single pixel is always plain, so the splitting must end. Breaking a problem into parts, solving each in the same way and joining the results is called **divide and conquer**. Map apps divide the world into tiles like this.
  cost: Every pixel is read a few times at each level of splitting. A picture 1,024 pixels wide is split at most 10 levels deep, and plain areas stop early.
  alternative: |
    Work from the pixels upwards. Always split, and merge four quarters
    again if they turn out to be the same single character.

    ```python
    def compress_square(rows):
        if len(rows) == 1:
            return rows[0]
        half = len(rows) // 2
        parts = [slice(half), slice(half, None)]
        text = ""
        for y in parts:
            for x in parts:
                square = [row[x] for row in rows[y]]
                text += compress_square(square)
        if text in ("####", "...."):
            return text[0]
        return f"({text})"
    ```
