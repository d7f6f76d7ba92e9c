id: deepest-reply
title: The deepest reply
track: interview
topic: Trees
difficulty: easy
lessonIds: [recursion, unpacking, trees]
body: |
  On a forum, a `comment` is a tuple `(author, replies)`, where
  `replies` is a list of more comments.

  Return the number of comments in the longest chain of replies to
  replies, counting the first comment too. A comment with no replies
  gives `1`.

  `("Ana", [("Ben", []), ("Cy", [("Di", [])])])` gives `3`, for Ana, Cy
  and Di.
starterCode: |
  def measure_depth(comment):
solution: |
  def measure_depth(comment):
      author, replies = comment
      deepest = 0
      for reply in replies:
          depth = measure_depth(reply)
          deepest = max(deepest, depth)
      return deepest + 1
incorrectSolutions:
  - |
    def measure_depth(comment):
        author, replies = comment
        deepest = 0
        for reply in replies:
            depth = measure_depth(reply)
            deepest = depth
        return deepest + 1
tests:
  - testCode: |
      comment = (
          "Ana",
          [
              ("Ben", []),
              ("Cy", [("Di", [])]),
          ],
      )
      print(measure_depth(comment))
    expectedStdout: '3'
  - testCode: print(measure_depth(("Ana", [])))
    expectedStdout: '1'
  - testCode: |
      comment = (
          "Ana",
          [
              ("Ben", []), ("Cy", []),
              ("Di", []),
          ],
      )
      print(measure_depth(comment))
    expectedStdout: '2'
  - testCode: |
      comment = (
          "Al",
          [
              (
                  "Bo",
                  [("Al", [("Bo", [])])],
              ),
              ("Cy", []),
          ],
      )
      print(measure_depth(comment))
    expectedStdout: '4'
    hidden: true
  - testCode: |
      comment = (
          "Al",
          [
              ("Bo", [("Ed", [])]),
              ("Cy", [("Di", [])]),
          ],
      )
      print(measure_depth(comment))
    expectedStdout: '3'
    hidden: true
hints:
  - A comment's chain is one longer than the longest chain among its replies.
  - Call your function on each reply, and keep the largest result.
  - Start with `deepest = 0`, update it with `max(deepest, measure_depth(reply))`, and return `deepest + 1`.
discussion:
  approach: 'Data that branches like this is a **tree**, and most tree problems have one shape: ask each child the same question, then combine the answers. With no replies the loop never runs, so no separate base case is needed.'
  cost: Each comment is visited once, so twice the comments take twice the time, written O(n).
  alternative: |
    Go down one whole level at a time, and count the levels. This works
    even for a chain too deep for recursion.

    ```python
    def measure_depth(comment):
        level = [comment]
        depth = 0
        while level:
            depth += 1
            level = [
                reply
                for author, replies in level
                for reply in replies
            ]
        return depth
    ```
