id: habit-tracker
theme: files
title: Habit tracker
summary: Tick off the habits in the arguments, then keep the file to remember them.
code: |
  import json
  import sys
  from pathlib import Path

  # After a run, keep habits.json so that
  # the next run carries on from there.
  path = Path("habits.json")
  habits = json.loads(path.read_text())

  for name in sys.argv[1:]:
      count = habits.get(name, 0)
      habits[name] = count + 1

  for name, count in habits.items():
      print(f"{name:7}{'#' * count}", count)

  text = json.dumps(habits, indent=2)
  path.write_text(text)
argumentText: Python Walk
inputFiles:
  habits.json: |
    {
      "Python": 8,
      "Walk": 5,
      "Read": 3,
      "Cook": 4
    }
