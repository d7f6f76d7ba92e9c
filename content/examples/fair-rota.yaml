id: fair-rota
theme: work
title: Fair rota
summary: Rotate the jobs so that everyone takes a turn at each.
code: |
  from collections import deque

  names = ["Ivy", "Jon", "Kofi", "Lena"]
  jobs = [
      "Open up",
      "Phones",
      "Deliveries",
      "Lock up",
  ]

  team = deque(names)
  for week in range(len(team)):
      print(f"Week {week + 1}")
      for job, name in zip(jobs, team):
          print(f"  {job:.<14}{name}")
      print()
      # Everyone moves one job along.
      team.rotate()
