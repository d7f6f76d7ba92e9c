id: local-landing-time
title: What time do we land?
track: everyday
topic: Dates and times
difficulty: easy
lessonIds: [division-and-remainders, slicing-strings, formatting-numbers]
body: |
  Write a program that reads three lines: a take-off time as `HH:MM` on
  the 24-hour clock, the flight's length in minutes, and how many whole
  hours the destination's clocks are ahead (negative if behind).

  Print the local landing time as `HH:MM`, from `00:00` to `23:59`. The
  day does not matter.

  For `22:30`, `135` and `1`:

  ```output
  01:45
  ```

  To pad a number with a zero, use `:02`, so that `f"{5:02}"` gives
  `05`.
starterCode: ''
solution: |
  start = input("Take-off: ")
  flight = int(input("Minutes: "))
  ahead = int(input("Hours ahead: "))
  total = (int(start[:2]) + ahead) * 60
  total += int(start[3:]) + flight
  hour = total // 60 % 24
  minute = total % 60
  print(f"{hour:02}:{minute:02}")
incorrectSolutions:
  - |
    start = input("Take-off: ")
    flight = int(input("Minutes: "))
    ahead = int(input("Hours ahead: "))
    total = (int(start[:2]) + ahead) * 60
    total += int(start[3:]) + flight
    hour = total // 60
    minute = total % 60
    print(f"{hour:02}:{minute:02}")
tests:
  - stdin: |
      22:30
      135
      1
    expectedStdout: '01:45'
  - stdin: |
      09:05
      60
      0
    expectedStdout: '10:05'
  - stdin: |
      00:10
      45
      -1
    expectedStdout: '23:55'
  - stdin: |
      21:15
      45
      2
    expectedStdout: '00:00'
    hidden: true
  - stdin: |
      13:59
      1325
      11
    expectedStdout: '23:04'
    hidden: true
hints:
  - Turn everything into minutes after midnight, add it up, and turn it back.
  - Slices pick out the hours and minutes. `% 24` wraps the hour round, and `:02` pads a number with a zero.
  - The hour is `total // 60 % 24`, and the minute is `total % 60`.
discussion:
  approach: A single number of minutes needs no carrying between units. Python's `//` and `%` also handle a negative total, so landing on the previous day needs no special case.
  cost: It takes the same few sums for any flight.
  alternative: |
    The `datetime` module does the carrying and the formatting for you.

    ```python
    from datetime import datetime, timedelta

    time = datetime.strptime(input(), "%H:%M")
    time += timedelta(minutes=int(input()))
    time += timedelta(hours=int(input()))
    print(f"{time:%H:%M}")
    ```
