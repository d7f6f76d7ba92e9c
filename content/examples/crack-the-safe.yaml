id: crack-the-safe
theme: games
title: Crack the safe
summary: Work out a three-digit code from the clues.
code: |
  import random

  code = random.sample("123456", 3)
  print("3 different digits, 1 to 6.")
  print("# right digit, right place")
  print("? right digit, wrong place")
  print(". not in the code\n")

  for turn in range(1, 6):
      guess = input(f"Try {turn}/5: ")
      clue = ""
      for got, real in zip(guess, code):
          if got == real:
              clue += "#"
          elif got in code:
              clue += "?"
          else:
              clue += "."
      print("   Clue:", clue)
      if clue == "###":
          print("Click. It's open!")
          break

  print("The code was", "".join(code))
stdin: |
  123
  456
  214
  365
  531
