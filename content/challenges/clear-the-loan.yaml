id: clear-the-loan
title: Clear the loan
track: everyday
topic: Numbers
difficulty: easy
lessonIds: [while-loops, return-values]
body: |
  Return how many months it takes to pay off `debt`. Each month, `rate`
  per cent of what you owe is added as interest, rounded down to a whole
  number. Then `payment` is taken off. All three are whole numbers.

  A debt of `100` at `10` per cent, paying `50`, falls to 60, then 16,
  then nothing: `3` months.

  No debt takes `0` months. If the payment is too small ever to clear
  the debt, return `None`.
starterCode: |
  def count_months(debt, rate, payment):
solution: |
  def count_months(debt, rate, payment):
      months = 0
      while debt > 0:
          interest = debt * rate // 100
          if payment <= interest:
              return None
          debt += interest - payment
          months += 1
      return months
incorrectSolutions:
  - |
    def count_months(debt, rate, payment):
        months = 0
        while debt > 0:
            interest = debt * rate // 100
            if payment <= interest:
                return None
            debt -= payment
            months += 1
        return months
tests:
  - testCode: print(count_months(100, 10, 50))
    expectedStdout: '3'
  - testCode: print(count_months(600, 0, 100))
    expectedStdout: '6'
  - testCode: print(count_months(1000, 2, 20))
    expectedStdout: None
  - testCode: print(count_months(0, 5, 0))
    expectedStdout: '0'
  - testCode: print(count_months(100, 1, 100))
    expectedStdout: '2'
  - testCode: print(count_months(500, 10, 20))
    expectedStdout: None
    hidden: true
  - testCode: print(count_months(99, 1, 1))
    expectedStdout: '99'
    hidden: true
  - testCode: print(count_months(1000, 10, 400))
    expectedStdout: '4'
    hidden: true
hints:
  - Play the loan out one month at a time, and count the months.
  - Loop `while debt > 0`. If a payment does not beat the interest, the debt will never shrink.
  - Work out `interest = debt * rate // 100`, and return `None` if `payment <= interest`.
discussion:
  approach: You do not know the number of repeats in advance, which is the job of `while`. Checking that each month makes progress keeps the loop from running for ever.
  cost: The loop runs once for each month of the loan.
  alternative: |
    Recursion says that the answer is one month plus the answer for the
    smaller debt. Python limits its depth, so the loop is safer for very
    long loans.

    ```python
    def count_months(debt, rate, payment):
        if debt <= 0:
            return 0
        paid = payment - debt * rate // 100
        if paid <= 0:
            return None
        return 1 + count_months(
            debt - paid, rate, payment)
    ```
