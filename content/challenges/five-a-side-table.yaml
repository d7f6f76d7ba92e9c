id: five-a-side-table
title: The five-a-side table
track: everyday
topic: Games
difficulty: hard
lessonIds: [sorting, unpacking, line-by-line]
body: |
  Write a program that reads `results.txt` and prints the league table.
  Each line is a match, such as `Rovers 2-2 Old Boys`. Names may have
  spaces, but no hyphens. Skip blank lines.

  A win earns 3 points and a draw 1. The score `P-P` means postponed: it
  earns nothing, but both teams are listed.

  Order by most points, best goal difference (scored minus let in), most
  goals scored, then name. Print each name, points and signed goal
  difference:

  ```output
  Old Boys 4 +2
  Rovers 1 +0
  Mill Lane 0 -2
  ```
inputFiles:
  results.txt: |
    Old Boys 3-1 Mill Lane
    Rovers 2-2 Old Boys
starterCode: ''
solution: |
  teams = {}

  def record_match(name, scored, let_in):
      team = teams.setdefault(name, {
          "points": 0, "lead": 0, "goals": 0})
      if scored == "P":
          return
      lead = int(scored) - int(let_in)
      team["goals"] += int(scored)
      team["lead"] += lead
      if lead > 0:
          team["points"] += 3
      elif lead == 0:
          team["points"] += 1

  def get_sort_key(name):
      team = teams[name]
      return (-team["points"], -team["lead"],
              -team["goals"], name)

  with open("results.txt") as file:
      for line in file:
          if not line.strip():
              continue
          left, right = line.split("-")
          *home, home_goals = left.split()
          away_goals, *away = right.split()
          record_match(" ".join(home),
                       home_goals, away_goals)
          record_match(" ".join(away),
                       away_goals, home_goals)

  for name in sorted(teams, key=get_sort_key):
      points = teams[name]["points"]
      lead = teams[name]["lead"]
      print(f"{name} {points} {lead:+}")
incorrectSolutions:
  - |
    teams = {}

    def record_match(name, scored, let_in):
        team = teams.setdefault(name, {
            "points": 0, "lead": 0, "goals": 0})
        if scored == "P":
            return
        lead = int(scored) - int(let_in)
        team["goals"] += int(scored)
        team["lead"] += lead
        if lead > 0:
            team["points"] += 3
        elif lead == 0:
            team["points"] += 1

    def get_sort_key(name):
        team = teams[name]
        return (-team["points"], -team["lead"],
                name)

    with open("results.txt") as file:
        for line in file:
            if not line.strip():
                continue
            left, right = line.split("-")
            *home, home_goals = left.split()
            away_goals, *away = right.split()
            record_match(" ".join(home),
                         home_goals, away_goals)
            record_match(" ".join(away),
                         away_goals, home_goals)

    for name in sorted(teams, key=get_sort_key):
        points = teams[name]["points"]
        lead = teams[name]["lead"]
        print(f"{name} {points} {lead:+}")
tests:
  - expectedStdout: |
      Old Boys 4 +2
      Rovers 1 +0
      Mill Lane 0 -2
  - inputFiles:
      results.txt: |
        Wasps P-P Ants

        Bees 0-1 Moths
    expectedStdout: |
      Moths 3 +1
      Ants 0 +0
      Wasps 0 +0
      Bees 0 -1
  - inputFiles:
      results.txt: |
        Ash 1-0 Elm
        Oak 9-10 Yew
    expectedStdout: |
      Yew 3 +1
      Ash 3 +1
      Oak 0 -1
      Elm 0 -1
  - inputFiles:
      results.txt: |
        Ash 1-0 Elm
        Elm 0-1 Ash
        Elm 8-0 Ash
    expectedStdout: |
      Ash 6 -6
      Elm 3 +6
    hidden: true
  - inputFiles:
      results.txt: |
        Unit 5 0-0 3 Lions
    expectedStdout: |
      3 Lions 1 +0
      Unit 5 1 +0
    hidden: true
hints:
  - 'There are three stages: take a line apart, update both teams, then sort and print.'
  - Split at the hyphen. The goals are the last word on the left and the first on the right. One function can record a match from either team's side.
  - Sort by `(-points, -lead, -goals, name)`. The format `{lead:+}` always shows a sign.
discussion:
  approach: Recording each match twice, once from each side, avoids separate code for home and away. A tuple key lists the tie-breakers in order, with a minus sign wherever more is better.
  cost: Each line is read once, and only three numbers are kept for each team.
  alternative: |
    A regular expression takes the line apart, and counters start every
    team at zero.

    ```python
    import re
    from collections import Counter

    points = Counter()
    leads = Counter()
    goals = Counter()
    with open("results.txt") as file:
        games = re.findall(
            r"(.+) (\w+)-(\w+) (.+)", file.read())
    for home, h, a, away in games:
        for name, x, y in (home, h, a), (away, a, h):
            points[name] += 0
            if x != "P":
                x, y = int(x), int(y)
                goals[name] += x
                leads[name] += x - y
                if x >= y:
                    points[name] += 3 if x > y else 1
    for n in sorted(points, key=lambda n: (
            -points[n], -leads[n], -goals[n], n)):
        print(f"{n} {points[n]} {leads[n]:+}")
    ```
