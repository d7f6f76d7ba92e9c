id: pi-from-darts
theme: numbers
title: Pi from darts
summary: Estimate pi by throwing random darts at a square.
code: |
  import math
  from random import uniform

  # A circle covers pi / 4 of the
  # square that fits around it.
  def estimate_pi(darts):
      hits = 0
      for _ in range(darts):
          x = uniform(-1, 1)
          y = uniform(-1, 1)
          if x * x + y * y <= 1:
              hits += 1
      return 4 * hits / darts

  print(" Darts  Estimate")
  for darts in 5, 50, 500, 50_000:
      pi = estimate_pi(darts)
      print(f"{darts:6,}  {pi:.4f}")

  print(f"  Real  {math.pi:.4f}")
