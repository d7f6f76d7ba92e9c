id: change-on-last-month
title: Up or down on last month?
track: work
topic: Reports
difficulty: easy
lessonIds: [formatting-numbers, else-and-elif]
body: |
  Write a program that reads last month's sales and then this month's.
  Both are whole numbers, zero or more.

  Print `Up` or `Down` and the change as a percentage of **last** month,
  with one decimal place. For `200` and then `225`, print `Up 12.5%`.

  If the two are equal, print `No change`. Otherwise, if last month was 0,
  there is no percentage to give, so print `New sales`.
starterCode: ''
solution: |
  previous = int(input("Last month: "))
  current = int(input("This month: "))
  change = current - previous
  if change == 0:
      print("No change")
  elif previous == 0:
      print("New sales")
  else:
      percent = abs(change) / previous * 100
      word = "Up" if change > 0 else "Down"
      print(f"{word} {percent:.1f}%")
incorrectSolutions:
  - |
    previous = int(input("Last month: "))
    current = int(input("This month: "))
    change = current - previous
    if change == 0:
        print("No change")
    elif previous == 0:
        print("New sales")
    else:
        percent = change / previous * 100
        word = "Up" if change > 0 else "Down"
        print(f"{word} {percent:.1f}%")
tests:
  - stdin: |
      200
      225
    expectedStdout: Up 12.5%
  - stdin: |
      90
      60
    expectedStdout: Down 33.3%
  - stdin: |
      0
      40
    expectedStdout: New sales
  - stdin: |
      0
      0
    expectedStdout: No change
    hidden: true
  - stdin: |
      75
      75
    expectedStdout: No change
    hidden: true
  - stdin: |
      1
      2
    expectedStdout: Up 100.0%
    hidden: true
  - stdin: |
      8
      0
    expectedStdout: Down 100.0%
    hidden: true
hints:
  - Deal with the two special cases before you divide by anything.
  - Use `if`, `elif` and `else`. `abs()` removes the minus sign, and `:.1f` gives one decimal place.
  - The percentage is `abs(current - previous) / previous * 100`.
discussion:
  approach: The order of the branches does the work. Equal months are tested first, so two zeros count as no change, and the division is reached only when it is safe.
  cost: A few sums, however big the figures are.
  alternative: |
    The `%` format multiplies by 100 and adds the percent sign for you.

    ```python
    previous = int(input())
    current = int(input())
    if current == previous:
        print("No change")
    elif not previous:
        print("New sales")
    else:
        ratio = current / previous - 1
        word = "Up" if ratio > 0 else "Down"
        print(f"{word} {abs(ratio):.1%}")
    ```
