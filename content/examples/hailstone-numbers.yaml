id: hailstone-numbers
theme: numbers
title: Hailstone numbers
summary: Two simple rules that always seem to end at 1. Nobody knows why.
code: |
  number = 7  # Now try 27
  path = [number]

  # Even: halve it.
  # Odd: triple it and add one.
  while number > 1:
      if number % 2 == 0:
          number //= 2
      else:
          number = number * 3 + 1
      path.append(number)

  peak = max(path)
  for value in path:
      length = value * 24 // peak + 1
      print(f"{value:5}", "#" * length)

  print(f"\nSteps: {len(path) - 1}")
  print(f"Highest: {peak}")
