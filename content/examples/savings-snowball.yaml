id: savings-snowball
theme: numbers
title: Savings snowball
summary: Watch a small monthly saving grow with compound interest.
code: |
  MONTHLY = 50
  RATE = 0.05  # 5% a year
  YEARS = 30

  balance = paid = 0
  print("Year   Paid in   Balance")

  for year in range(1, YEARS + 1):
      for month in range(12):
          balance *= 1 + RATE / 12
          balance += MONTHLY
          paid += MONTHLY
      if year % 5 == 0:
          print(
              f"{year:4}{paid:10,}"
              f"{balance:10,.0f}"
          )

  earned = balance - paid
  print(f"\nInterest: {earned:,.0f}")
