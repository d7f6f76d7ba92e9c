id: mind-reader
theme: games
title: Mind reader
summary: Think of a number. Python finds it in seven questions or fewer.
code: |
  low, high = 1, 100
  print("Think of a whole number")
  print(f"from {low} to {high}.")
  print("Answer y or n.\n")

  # Every answer rules out half of
  # the numbers that are left.
  questions = 0
  while low < high:
      middle = (low + high) // 2
      reply = input(f"Over {middle}? ")
      if "y" in reply.lower():
          low = middle + 1
      else:
          high = middle
      questions += 1

  print(f"\nYour number is {low}!")
  print("Questions:", questions)
stdin: |
  n
  y
  y
  n
  y
  n
  n
