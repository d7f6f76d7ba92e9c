id: car-park-machine
title: The car park machine
track: everyday
topic: Numbers
difficulty: easy
lessonIds: [division-and-remainders, min-max-abs, else-and-elif]
body: |
  Write a program that reads a stay in whole minutes and prints the
  charge.

  - A stay of 20 minutes or less is free.
  - Otherwise, each full 24 hours costs 14.
  - The time left over costs 3 for every hour or part of an hour, but never more than 14.

  The free minutes are not taken off a longer stay. `1510` minutes is
  one day and 70 minutes, so it prints:

  ```output
  Pay 20
  ```

  A free stay prints `Pay 0`.
starterCode: ''
solution: |
  minutes = int(input("Minutes: "))
  if minutes <= 20:
      charge = 0
  else:
      hours = (minutes + 59) // 60
      days = hours // 24
      extra = min(hours % 24 * 3, 14)
      charge = days * 14 + extra
  print("Pay", charge)
incorrectSolutions:
  - |
    minutes = int(input("Minutes: "))
    if minutes <= 20:
        charge = 0
    else:
        hours = (minutes + 59) // 60
        days = hours // 24
        extra = hours % 24 * 3
        charge = days * 14 + extra
    print("Pay", charge)
tests:
  - stdin: |
      1510
    expectedStdout: Pay 20
  - stdin: |
      20
    expectedStdout: Pay 0
  - stdin: |
      21
    expectedStdout: Pay 3
  - stdin: |
      120
    expectedStdout: Pay 6
  - stdin: |
      1380
    expectedStdout: Pay 14
  - stdin: |
      1441
    expectedStdout: Pay 17
    hidden: true
  - stdin: |
      2880
    expectedStdout: Pay 28
    hidden: true
  - stdin: |
      5
    expectedStdout: Pay 0
    hidden: true
hints:
  - Deal with the free stay first. For the others, count the hours that have been started.
  - '`// 24` and `% 24` split hours into days and spare hours. `min` applies a cap.'
  - After `hours = (minutes + 59) // 60`, the spare hours cost `min(hours % 24 * 3, 14)`.
discussion:
  approach: Round up to hours once, then price the days and the spare hours separately. A price cap is simply the smaller of two numbers.
  cost: Division counts the days in one step, however long the stay.
  alternative: |
    A loop can take off one day at a time. It is slower for a long stay,
    but follows the rules closely.

    ```python
    left = int(input())
    charge = 0
    if left > 20:
        while left > 0:
            hours = (left + 59) // 60
            charge += min(hours * 3, 14)
            left -= 24 * 60
    print("Pay", charge)
    ```
