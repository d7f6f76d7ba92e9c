id: age-in-months
title: How old is the baby?
track: everyday
topic: Dates and times
difficulty: easy
lessonIds: [slicing-strings, else-and-elif, return-values]
body: |
  `born` and `today` are dates written as `YYYY-MM-DD`, and `today` is
  never the earlier. A month of age is complete when the day of the
  month reaches the day of birth, or on the next 1st if the month is too
  short.

  Under two years, return the complete months, such as `0 months`,
  `1 month` or `18 months`. From then on, return the complete years,
  such as `2 years`.

  Born on `"2024-11-20"`, a baby is `"3 months"` old on `"2025-03-05"`.
starterCode: |
  def describe_age(born, today):
solution: |
  def describe_age(born, today):
      years = int(today[:4]) - int(born[:4])
      months = int(today[5:7]) - int(born[5:7])
      months += years * 12
      if int(today[8:]) < int(born[8:]):
          months -= 1
      if months >= 24:
          return f"{months // 12} years"
      if months == 1:
          return "1 month"
      return f"{months} months"
incorrectSolutions:
  - |
    def describe_age(born, today):
        years = int(today[:4]) - int(born[:4])
        months = int(today[5:7]) - int(born[5:7])
        months += years * 12
        if int(today[8:]) < int(born[8:]):
            pass
        if months >= 24:
            return f"{months // 12} years"
        if months == 1:
            return "1 month"
        return f"{months} months"
tests:
  - testCode: |
      print(describe_age("2024-11-20",
          "2025-03-05"))
    expectedStdout: '3 months'
  - testCode: |
      print(describe_age("2025-01-31",
          "2025-03-01"))
    expectedStdout: '1 month'
  - testCode: |
      print(describe_age("2023-06-15",
          "2025-06-15"))
    expectedStdout: '2 years'
  - testCode: |
      print(describe_age("2023-06-15",
          "2025-06-14"))
    expectedStdout: '23 months'
  - testCode: |
      print(describe_age("2025-01-31",
          "2025-02-28"))
    expectedStdout: '0 months'
    hidden: true
  - testCode: |
      print(describe_age("1999-02-09",
          "2025-12-10"))
    expectedStdout: '26 years'
    hidden: true
  - testCode: |
      print(describe_age("2025-02-09",
          "2025-12-10"))
    expectedStdout: '10 months'
    hidden: true
hints:
  - Count the calendar months between the dates, then check whether the last one is complete.
  - Slice out each year, month and day. Every year of difference is 12 months.
  - Take one month off if `int(today[8:]) < int(born[8:])`.
discussion:
  approach: Months vary in length, so dividing a number of days by 30 slowly drifts. Subtracting the calendar's own numbers is exact, and the years follow from the months.
  cost: 'There is no loop: any age takes the same time.'
  alternative: |
    `date` objects give the parts names, and reject an impossible date.

    ```python
    from datetime import date

    def describe_age(born, today):
        a = date.fromisoformat(born)
        b = date.fromisoformat(today)
        months = (b.year - a.year) * 12
        months += b.month - a.month
        if b.day < a.day:
            months -= 1
        if months >= 24:
            return f"{months // 12} years"
        ending = "" if months == 1 else "s"
        return f"{months} month{ending}"
    ```
