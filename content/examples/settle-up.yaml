id: settle-up
theme: work
title: Settle up
summary: Share the cost of a team trip and see who owes what.
code: |
  paid = {
      "Amara": 84.00,
      "Ben": 12.50,
      "Chen": 0,
      "Dalia": 43.50,
  }

  total = sum(paid.values())
  share = total / len(paid)
  print(f"Total: {total:.2f}")
  print(f"Each:  {share:.2f}\n")

  for name, amount in paid.items():
      gap = round(amount - share, 2)
      if gap > 0:
          print(name, f"gets {gap:.2f}")
      elif gap < 0:
          print(name, f"owes {-gap:.2f}")
      else:
          print(name, "is all square")
