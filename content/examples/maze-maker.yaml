id: maze-maker
theme: games
title: Maze maker
summary: Dig a new maze on every run, then find your way through.
code: |
  import random

  SIZE = 15  # Any odd number
  grid = []
  for _ in range(SIZE):
      grid.append(["##"] * SIZE)

  def can_dig(x, y):
      return (
          0 < x < SIZE
          and 0 < y < SIZE
          and grid[y][x] == "##"
      )

  def dig(x, y):
      grid[y][x] = "  "
      ways = [(1, 0), (-1, 0),
              (0, 1), (0, -1)]
      random.shuffle(ways)
      for dx, dy in ways:
          to_x = x + 2 * dx
          to_y = y + 2 * dy
          if can_dig(to_x, to_y):
              grid[y+dy][x+dx] = "  "
              dig(to_x, to_y)

  dig(1, 1)
  grid[1][0] = "->"
  grid[-2][-1] = "->"
  for row in grid:
      print("".join(row))
