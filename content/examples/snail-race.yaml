id: snail-race
theme: games
title: Snail race
summary: Back a snail and cheer it to the finish line.
code: |
  import random
  import time

  FINISH = 20
  snails = {"Ada": 0, "Bo": 0, "Cy": 0}

  pick = input("Ada, Bo or Cy? ")
  pick = pick.strip().title()

  while FINISH not in snails.values():
      time.sleep(0.3)
      print()
      for name, done in snails.items():
          done += random.randint(2, 7)
          done = min(done, FINISH)
          snails[name] = done
          trail = "." * done + "@/"
          gap = " " * (FINISH - done)
          print(f"{name:4}{trail}{gap}|")

  if snails.get(pick) == FINISH:
      print(f"\nGo, {pick}! You win!")
  else:
      print("\nMaybe next time.")
stdin: Bo
