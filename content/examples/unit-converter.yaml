id: unit-converter
theme: files
title: Unit converter
summary: Give it a number and a unit as arguments.
code: |
  import sys

  UNITS = {
      "km": (0.6214, "miles"),
      "kg": (2.2046, "pounds"),
      "cm": (0.3937, "inches"),
      "l": (1.7598, "pints"),
  }

  words = sys.argv[1:]
  if not words or len(words) % 2:
      sys.exit("Try the arguments 5 km")

  for i in range(0, len(words), 2):
      amount, unit = words[i : i + 2]
      if unit not in UNITS:
          sys.exit(f"What is {unit}?")
      factor, name = UNITS[unit]
      result = float(amount) * factor
      print(amount, unit, "=", end=" ")
      print(f"{result:.1f} {name}")
argumentText: 42 km 3 kg 2 l
