id: dice-roller
theme: games
title: Dice roller
summary: Roll three dice and draw their faces.
code: |
  import random

  FACES = {
      1: ["     ", "  o  ", "     "],
      2: ["o    ", "     ", "    o"],
      3: ["o    ", "  o  ", "    o"],
      4: ["o   o", "     ", "o   o"],
      5: ["o   o", "  o  ", "o   o"],
      6: ["o   o", "o   o", "o   o"],
  }

  dice = []
  for _ in range(3):
      roll = random.randint(1, 6)
      dice.append(roll)

  edge = "+-------+ " * len(dice)
  print(edge)
  for row in range(3):
      for die in dice:
          dots = FACES[die][row]
          print(f"| {dots} |", end=" ")
      print()
  print(edge)

  print("Total:", sum(dice))
  if len(set(dice)) == 1:
      print("All the same. Lucky!")
