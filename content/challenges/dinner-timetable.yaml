id: dinner-timetable
title: All ready at once
track: everyday
topic: Dates and times
difficulty: medium
lessonIds: [break-and-continue, unpacking, counting-things]
body: |
  Write a program that reads a serving time as `HH:MM`, then dishes
  until an empty line. Each dish is a name, perhaps of several words,
  then its cooking minutes (1 to 1,000).

  Print when to start each so that all finish together, longest first.
  Dishes that start together share a line, in the order typed. A start
  may fall on the evening before. End with the serving time.

  For `13:00`, `peas 5`, `nut roast 70` and `gravy 5`:

  ```output
  11:50 nut roast
  12:55 peas, gravy
  13:00 serve
  ```

  To pad a number with a zero, use `:02`, so that `f"{5:02}"` gives
  `05`.
starterCode: ''
solution: |
  serve = input("Serve at: ")
  end = int(serve[:2]) * 60 + int(serve[3:])
  dishes = {}
  while True:
      line = input("Dish: ")
      if not line:
          break
      *words, minutes = line.split()
      names = dishes.setdefault(int(minutes), [])
      names.append(" ".join(words))

  for minutes in sorted(dishes, reverse=True):
      start = (end - minutes) % (24 * 60)
      hour, minute = divmod(start, 60)
      names = ", ".join(dishes[minutes])
      print(f"{hour:02}:{minute:02} {names}")
  print(serve, "serve")
incorrectSolutions:
  - |
    serve = input("Serve at: ")
    end = int(serve[:2]) * 60 + int(serve[3:])
    dishes = {}
    while True:
        line = input("Dish: ")
        if not line:
            break
        *words, minutes = line.split()
        names = dishes.setdefault(int(minutes), [])
        names.append(" ".join(words))

    for minutes in sorted(dishes, reverse=True):
        start = (end - minutes)
        hour, minute = divmod(start, 60)
        names = ", ".join(dishes[minutes])
        print(f"{hour:02}:{minute:02} {names}")
    print(serve, "serve")
tests:
  - stdin: "13:00\npeas 5\nnut roast 70\ngravy 5\n\n"
    expectedStdout: |
      11:50 nut roast
      12:55 peas, gravy
      13:00 serve
  - stdin: "08:15\neggs 9\noats 10\n\n"
    expectedStdout: |
      08:05 oats
      08:06 eggs
      08:15 serve
  - stdin: "19:30\n\n"
    expectedStdout: '19:30 serve'
  - stdin: "07:00\ntoast 3\nslow baked beans 600\n\n"
    expectedStdout: |
      21:00 slow baked beans
      06:57 toast
      07:00 serve
    hidden: true
  - stdin: "00:45\n3 bean stew 45\n\n"
    expectedStdout: |
      00:00 3 bean stew
      00:45 serve
    hidden: true
hints:
  - Read all the dishes before you print, and group them by cooking time.
  - Use a dictionary from minutes to a list of names. `*words, minutes = line.split()` separates the last word.
  - Loop over `sorted(dishes, reverse=True)`. Each start is `(end - minutes) % (24 * 60)`.
discussion:
  approach: 'Sorting by cooking time, not by clock time, keeps last night''s dish at the top. The keys must be numbers: as text, "9" would sort after "10".'
  cost: Each dish is read once, and only the different cooking times are sorted.
  alternative: |
    `iter` can call `input` until it returns an empty line, and
    `timedelta` handles midnight.

    ```python
    from collections import defaultdict
    from datetime import datetime, timedelta

    end = datetime.strptime(input(), "%H:%M")
    dishes = defaultdict(list, {0: ["serve"]})
    for line in iter(input, ""):
        name, minutes = line.rsplit(" ", 1)
        dishes[int(minutes)].append(name)
    for n in sorted(dishes, reverse=True):
        start = end - timedelta(minutes=n)
        print(f"{start:%H:%M}", ", ".join(dishes[n]))
    ```
