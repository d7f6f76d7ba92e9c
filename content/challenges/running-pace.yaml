id: running-pace
title: Running pace
track: everyday
topic: Numbers
difficulty: easy
lessonIds: [converting-types, division-and-remainders, formatting-numbers]
body: |
  Runners compare runs by the time that one kilometre takes. Write a
  program that reads three lines: the distance in kilometres (above
  zero, perhaps with decimals), then the run's whole minutes, then its
  extra seconds.

  Print the pace as minutes and two-digit seconds, rounded to the
  nearest second. For `5`, `27` and `30`:

  ```output
  5:30 per km
  ```

  To pad a number with a zero, use `:02`, so that `f"{5:02}"` gives
  `05`.
starterCode: ''
solution: |
  km = float(input("Kilometres: "))
  minutes = int(input("Minutes: "))
  seconds = int(input("Seconds: "))
  total = minutes * 60 + seconds
  pace = round(total / km)
  whole = pace // 60
  extra = pace % 60
  print(f"{whole}:{extra:02} per km")
incorrectSolutions:
  - |
    km = float(input("Kilometres: "))
    minutes = int(input("Minutes: "))
    seconds = int(input("Seconds: "))
    total = minutes * 60 + seconds
    pace = int(total / km)
    whole = pace // 60
    extra = pace % 60
    print(f"{whole}:{extra:02} per km")
tests:
  - stdin: |
      5
      27
      30
    expectedStdout: '5:30 per km'
  - stdin: |
      10
      60
      50
    expectedStdout: '6:05 per km'
  - stdin: |
      2.5
      15
      0
    expectedStdout: '6:00 per km'
  - stdin: |
      10
      49
      58
    expectedStdout: '5:00 per km'
    hidden: true
  - stdin: |
      21.1
      120
      0
    expectedStdout: '5:41 per km'
    hidden: true
  - stdin: |
      1
      12
      59
    expectedStdout: '12:59 per km'
    hidden: true
hints:
  - Turn the whole time into seconds before you divide.
  - Round the seconds per kilometre first. Then `//` and `%` split them into minutes and seconds.
  - With `pace` in whole seconds, print `f"{pace // 60}:{pace % 60:02} per km"`.
discussion:
  approach: Convert to the smallest unit, calculate, and convert back at the end. Rounding before the split is what stops 299.8 seconds from appearing as 4:60.
  cost: There is no loop, so a marathon takes no longer to work out than a jog.
  alternative: |
    `divmod` gives the whole part and the remainder in one call.

    ```python
    km = float(input())
    total = int(input()) * 60
    total += int(input())
    m, s = divmod(round(total / km), 60)
    print(f"{m}:{s:02} per km")
    ```
