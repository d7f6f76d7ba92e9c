id: road-to-the-final
title: The road to the final
track: interview
topic: Trees
difficulty: medium
lessonIds: [recursion, dictionaries, trees]
body: |
  A knockout `draw` is either a player's name, or a tuple of two smaller
  draws whose winners meet. `ratings` maps each name to a number. The
  higher rating always wins, and in a tie the player from the first of
  the two draws wins.

  Return the champion and a list of the players that the champion beats,
  in the order of the matches.

  In `(("Al", "Bo"), "Cy")`, with Al rated 5, Bo 9 and Cy 7, the answer
  is `("Bo", ["Al", "Cy"])`.
starterCode: |
  def play_draw(draw, ratings):
solution: |
  def play_draw(draw, ratings):
      if type(draw) is str:
          return draw, []
      left, left_beaten = play_draw(
          draw[0], ratings
      )
      right, right_beaten = play_draw(
          draw[1], ratings
      )
      if ratings[left] >= ratings[right]:
          return left, left_beaten + [right]
      return right, right_beaten + [left]
incorrectSolutions:
  - |
    def play_draw(draw, ratings):
        if type(draw) is str:
            return draw, []
        left, left_beaten = play_draw(
            draw[0], ratings
        )
        right, right_beaten = play_draw(
            draw[1], ratings
        )
        if ratings[left] > ratings[right]:
            return left, left_beaten + [right]
        return right, right_beaten + [left]
tests:
  - testCode: |
      draw = (("Al", "Bo"), "Cy")
      ratings = {"Al": 5, "Bo": 9, "Cy": 7}
      result = play_draw(draw, ratings)
      print(result[0], list(result[1]))
    expectedStdout: Bo ['Al', 'Cy']
  - testCode: |
      result = play_draw("Al", {"Al": 5})
      print(result[0], list(result[1]))
    expectedStdout: Al []
  - testCode: |
      ratings = {"Cy": 4, "Di": 4}
      result = play_draw(("Di", "Cy"), ratings)
      print(result[0], list(result[1]))
    expectedStdout: Di ['Cy']
  - testCode: |
      draw = (("Al", "Bo"), ("Cy", "Di"))
      ratings = {
          "Al": 2,
          "Bo": 3,
          "Cy": 8,
          "Di": 6,
      }
      result = play_draw(draw, ratings)
      print(result[0], list(result[1]))
    expectedStdout: Cy ['Di', 'Bo']
    hidden: true
  - testCode: |
      draw = (
          "Al",
          (("Bo", "Cy"), ("Di", "Ed")),
      )
      ratings = {
          "Al": 1,
          "Bo": 5,
          "Cy": 5,
          "Di": 2,
          "Ed": 7,
      }
      result = play_draw(draw, ratings)
      print(result[0], list(result[1]))
    expectedStdout: Ed ['Di', 'Bo', 'Al']
    hidden: true
hints:
  - To play the final, you first need the winner of each half, and who each of them has beaten.
  - 'Call your function on both halves. A single name is the base case: that player wins, having beaten nobody.'
  - If `ratings[left] >= ratings[right]`, return `left, left_beaten + [right]`. Otherwise do the same for `right`.
discussion:
  approach: The draw is a tree with players at its leaves, and results flow from the leaves to the top. Each call returns two things, so its caller has all that it needs. Dealing with both children before their parent is called **post-order**.
  cost: Every match knocks out one player, so n players need n - 1 matches. Each match also copies one short list.
  alternative: |
    `match` can tell the two shapes apart and unpack them in one go.
    Sorting keeps equal items in their order, which settles a tie.

    ```python
    def play_draw(draw, ratings):
        match draw:
            case (first, second):
                winner, loser = sorted(
                    [
                        play_draw(first, ratings),
                        play_draw(second, ratings),
                    ],
                    key=lambda run: -ratings[run[0]],
                )
                name, beaten = winner
                return [name, (*beaten, loser[0])]
            case name:
                return [name, ()]
    ```
