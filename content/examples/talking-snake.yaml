id: talking-snake
theme: text
title: Talking snake
summary: Put your words in a snake's speech bubble.
code: |
  from textwrap import wrap

  SNAKE = r"""    \    ____
       \  / o o\
          \  __/--<
          / /   __
         ( (___/ _\__
          \_____/ \__>"""

  words = input("What shall I say? ")
  lines = wrap(words, 24) or ["Hiss!"]
  width = max(map(len, lines))
  edge = "-" * (width + 2)

  print(f".{edge}.")
  for line in lines:
      print(f"| {line:{width}} |")
  print(f"'{edge}'")
  print(SNAKE)
stdin: A little practice every day goes a long way.
