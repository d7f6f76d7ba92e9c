id: joint-second
title: Joint second
track: everyday
topic: Lists
difficulty: medium
lessonIds: [sorting, looping-over-items]
body: |
  Quiz night is over. `scores` maps each team's name to its points.
  Return the results as strings, highest score first. Tied teams go in
  name order.

  Tied teams share a position, marked with `=`, and the positions that
  they use up are skipped. No teams give an empty list.

  `{"Owls": 7, "Bees": 9, "Elks": 7, "Cats": 2}` gives
  `["1 Bees", "2= Elks", "2= Owls", "4 Cats"]`.
starterCode: |
  def rank_teams(scores):
solution: |
  def rank_teams(scores):
      names = sorted(
          scores,
          key=lambda n: (-scores[n], n))
      points = sorted(
          scores.values(), reverse=True)
      lines = []
      for name in names:
          score = scores[name]
          rank = str(points.index(score) + 1)
          if points.count(score) > 1:
              rank += "="
          lines.append(f"{rank} {name}")
      return lines
incorrectSolutions:
  - |
    def rank_teams(scores):
        names = sorted(
            scores,
            key=lambda n: -scores[n])
        points = sorted(
            scores.values(), reverse=True)
        lines = []
        for name in names:
            score = scores[name]
            rank = str(points.index(score) + 1)
            if points.count(score) > 1:
                rank += "="
            lines.append(f"{rank} {name}")
        return lines
tests:
  - testCode: |
      result = rank_teams(
          {"Owls": 7, "Bees": 9, "Elks": 7,
           "Cats": 2})
      print(list(result))
    expectedStdout: '[''1 Bees'', ''2= Elks'', ''2= Owls'', ''4 Cats'']'
  - testCode: |
      result = rank_teams(
          {"Ants": 9, "Yaks": 10})
      print(list(result))
    expectedStdout: '[''1 Yaks'', ''2 Ants'']'
  - testCode: print(list(rank_teams({})))
    expectedStdout: '[]'
  - testCode: |
      result = rank_teams(
          {"C": 0, "B": 0, "A": 0})
      print(list(result))
    expectedStdout: '[''1= A'', ''1= B'', ''1= C'']'
    hidden: true
  - testCode: |
      result = rank_teams(
          {"A": 1, "B": 5, "C": 1, "D": 5})
      print(list(result))
    expectedStdout: '[''1= B'', ''1= D'', ''3= A'', ''3= C'']'
    hidden: true
hints:
  - A team's position is one more than the number of teams that beat it.
  - Sort the names with the key `(-score, name)`. Keep a sorted list of the points too.
  - With the points highest first, the position is `points.index(score) + 1`.
discussion:
  approach: '`index` finds the first of several equal scores, so tied teams share a position and the next one is skipped for free. Negating the score sorts it downwards while names still go upwards.'
  cost: Each team searches all the points, so twice the teams take four times as long, written O(n²). That is fine for any pub.
  alternative: |
    `groupby` takes each group of tied teams in turn, and avoids the
    repeated searches.

    ```python
    from itertools import groupby

    def rank_teams(scores):
        names = sorted(scores)
        names.sort(key=scores.get, reverse=True)
        rank = 1
        for _, group in groupby(names, scores.get):
            tied = list(group)
            mark = "=" if len(tied) > 1 else ""
            for name in tied:
                yield f"{rank}{mark} {name}"
            rank += len(tied)
    ```
