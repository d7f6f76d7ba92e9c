id: whose-serve
title: Whose serve is it?
track: everyday
topic: Games
difficulty: medium
lessonIds: [division-and-remainders, else-and-elif, return-values]
body: |
  A and B are playing table tennis. The string `points` shows who has
  won each point so far, and never goes past the end of the game.

  A serves for the first two points, B for the next two, and so on. From
  10-10, the serve changes after every point, starting with A. A player
  wins with at least 11 points and a lead of two or more.

  Return the score, with A's first, and who serves next or has won:
  `"ABA"` gives `"2-1, B serves"`. A finished game looks like
  `"11-4, A wins"`.
starterCode: |
  def call_score(points):
solution: |
  def call_score(points):
      a = points.count("A")
      b = points.count("B")
      if max(a, b) >= 11 and abs(a - b) >= 2:
          winner = "A" if a > b else "B"
          return f"{a}-{b}, {winner} wins"
      turn = a + b
      if turn < 20:
          turn //= 2
      server = "AB"[turn % 2]
      return f"{a}-{b}, {server} serves"
incorrectSolutions:
  - |
    def call_score(points):
        a = points.count("A")
        b = points.count("B")
        if max(a, b) >= 11:
            winner = "A" if a > b else "B"
            return f"{a}-{b}, {winner} wins"
        turn = a + b
        if turn < 20:
            turn //= 2
        server = "AB"[turn % 2]
        return f"{a}-{b}, {server} serves"
tests:
  - testCode: print(call_score("ABA"))
    expectedStdout: '2-1, B serves'
  - testCode: print(call_score(""))
    expectedStdout: '0-0, A serves'
  - testCode: print(call_score("B" * 4 + "A" * 11))
    expectedStdout: '11-4, A wins'
  - testCode: print(call_score("AB" * 10 + "A"))
    expectedStdout: '11-10, B serves'
  - testCode: print(call_score("AB" * 9 + "B"))
    expectedStdout: '9-10, B serves'
  - testCode: print(call_score("ABBBA"))
    expectedStdout: '2-3, A serves'
  - testCode: print(call_score("AB" * 11))
    expectedStdout: '11-11, A serves'
    hidden: true
  - testCode: print(call_score("AB" * 11 + "BB"))
    expectedStdout: '11-13, B wins'
    hidden: true
  - testCode: print(call_score("AB" * 8 + "AA"))
    expectedStdout: '10-8, B serves'
    hidden: true
hints:
  - You need not replay the game. The two totals tell you everything.
  - Check for a winner first. Before 10-10, `// 2` turns the points played into the number of changes of serve.
  - Halve `turn = a + b` only while it is under 20. The server is then `"AB"[turn % 2]`.
discussion:
  approach: A pattern that repeats can be calculated instead of acted out. Whole division counts the turns, and the remainder says whose turn it is.
  cost: Counting reads the string twice. The rest is a few sums.
  alternative: |
    You can also replay the game as an umpire would, swapping the server
    when it is due.

    ```python
    def call_score(points):
        server, receiver = "A", "B"
        for played in range(1, len(points) + 1):
            if played % 2 == 0 or played > 20:
                server, receiver = receiver, server
        a, b = map(points.count, "AB")
        if max(a, b) > 10 and abs(a - b) > 1:
            return f"{a}-{b}, {points[-1]} wins"
        return f"{a}-{b}, {server} serves"
    ```
