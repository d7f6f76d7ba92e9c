id: rock-paper-scissors
theme: games
title: Rock, paper, scissors
summary: Play three rounds against Python.
code: |
  import random

  BEATS = {
      "rock": "scissors",
      "paper": "rock",
      "scissors": "paper",
  }
  wins = losses = 0

  for _ in range(3):
      you = ""
      while you not in BEATS:
          print("Rock, paper, scissors?")
          you = input("> ")
          you = you.strip().lower()

      me = random.choice(list(BEATS))
      print(f"I chose {me}.")
      if you == me:
          print("A draw.\n")
      elif BEATS[you] == me:
          print("You win!\n")
          wins += 1
      else:
          print("I win!\n")
          losses += 1

  print(f"You {wins}, Python {losses}")
stdin: |
  rock
  spoon
  Paper
  scissors
