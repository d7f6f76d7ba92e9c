id: open-now
title: Is it open now?
track: everyday
topic: Dates and times
difficulty: hard
lessonIds: [while-loops, unpacking, sets]
body: |
  `hours` lists a cafe's weekly openings in any order, such as
  `"Fri 18:00-02:00"`. Days are `Mon` to `Sun`, in three letters. An end
  that is not after its start is on the next day. The cafe is open at a
  start time and closed at an end time, but openings that touch or
  overlap join up.

  For the time `now`, return its state and the next change, as
  `Open until Sat 02:00` or `Closed until Fri 18:00`. If it never
  changes, return `Always open` or `Always closed`.

  With just the opening above, `"Sat 01:15"` gives
  `"Open until Sat 02:00"`.

  To pad a number with a zero, use `:02`, so that `f"{5:02}"` gives
  `05`.
starterCode: |
  def get_status(hours, now):
solution: |
  DAYS = "Mon Tue Wed Thu Fri Sat Sun".split()
  DAY = 24 * 60
  WEEK = 7 * DAY

  def parse_time(day, clock):
      hour, minute = clock.split(":")
      minutes = int(hour) * 60 + int(minute)
      return DAYS.index(day) * DAY + minutes

  def format_time(time):
      day, minutes = divmod(time, DAY)
      hour, minute = divmod(minutes, 60)
      return f"{DAYS[day]} {hour:02}:{minute:02}"

  def get_status(hours, now):
      open_times = set()
      for opening in hours:
          day, period = opening.split()
          first, last = period.split("-")
          start = parse_time(day, first)
          end = parse_time(day, last)
          if end <= start:
              end += DAY
          for time in range(start, end):
              open_times.add(time % WEEK)
      day, clock = now.split()
      time = parse_time(day, clock)
      is_open = time in open_times
      state = "Open" if is_open else "Closed"
      if len(open_times) in (0, WEEK):
          return "Always " + state.lower()
      while (time in open_times) == is_open:
          time = (time + 1) % WEEK
      return f"{state} until {format_time(time)}"
incorrectSolutions:
  - |
    DAYS = "Mon Tue Wed Thu Fri Sat Sun".split()
    DAY = 24 * 60
    WEEK = 7 * DAY

    def parse_time(day, clock):
        hour, minute = clock.split(":")
        minutes = int(hour) * 60 + int(minute)
        return DAYS.index(day) * DAY + minutes

    def format_time(time):
        day, minutes = divmod(time, DAY)
        hour, minute = divmod(minutes, 60)
        return f"{DAYS[day]} {hour:02}:{minute:02}"

    def get_status(hours, now):
        open_times = set()
        for opening in hours:
            day, period = opening.split()
            first, last = period.split("-")
            start = parse_time(day, first)
            end = parse_time(day, last)
            if end <= start:
                end += DAY
            for time in range(start, end):
                open_times.add(time)
        day, clock = now.split()
        time = parse_time(day, clock)
        is_open = time in open_times
        state = "Open" if is_open else "Closed"
        if len(open_times) in (0, WEEK):
            return "Always " + state.lower()
        while (time in open_times) == is_open:
            time = (time + 1) % WEEK
        return f"{state} until {format_time(time)}"
tests:
  - testCode: |
      print(get_status(["Fri 18:00-02:00"],
          "Sat 01:15"))
    expectedStdout: Open until Sat 02:00
  - testCode: |
      print(get_status(["Tue 09:30-17:00"],
          "Tue 17:00"))
    expectedStdout: Closed until Tue 09:30
  - testCode: |
      print(get_status(
          ["Wed 12:00-15:00",
           "Wed 08:00-12:00",
           "Wed 14:00-16:45"], "Wed 08:00"))
    expectedStdout: Open until Wed 16:45
  - testCode: |
      print(get_status(["Sun 23:45-01:00"],
          "Sun 23:44"))
    expectedStdout: Closed until Sun 23:45
  - testCode: print(get_status([], "Mon 10:00"))
    expectedStdout: Always closed
  - testCode: |
      print(get_status(["Sun 22:00-03:00"],
          "Mon 00:00"))
    expectedStdout: Open until Mon 03:00
    hidden: true
  - testCode: |
      print(get_status(["Thu 06:00-06:00"],
          "Thu 23:59"))
    expectedStdout: Open until Fri 06:00
    hidden: true
  - testCode: |
      days = "Mon Tue Wed Thu Fri Sat Sun"
      hours = [day + " 00:00-00:00"
               for day in days.split()]
      print(get_status(hours, "Sun 12:00"))
    expectedStdout: Always open
    hidden: true
hints:
  - 'Turn each day and time into one number: the minutes since Monday began.'
  - A week has only 10,080 minutes, so put every open one in a set. `% WEEK` carries Sunday night into Monday.
  - Deal with an empty or full set first. Then repeat `time = (time + 1) % WEEK` until `time in open_times` changes.
discussion:
  approach: The right representation makes the hard rules vanish. In a set of minutes, touching and overlapping openings join up by themselves, and their order does not matter.
  cost: It stores at most 10,080 minutes, and searches at most one week ahead.
  alternative: |
    The state can only change at a start or an end, so test just those
    moments, nearest first.

    ```python
    DAYS = "Mon Tue Wed Thu Fri Sat Sun".split()
    WEEK = 10080

    def parse_time(day, clock):
        hour = DAYS.index(day) * 24 + int(clock[:2])
        return hour * 60 + int(clock[3:5])

    def get_status(hours, now):
        spans, edges = [], []
        for text in hours:
            start = parse_time(text[:3], text[4:])
            end = parse_time(text[:3], text[10:])
            size = (end - start) % 1440 or 1440
            spans.append((start, size))
            edges += [start, (start + size) % WEEK]

        def get_state(time):
            for start, size in spans:
                if (time - start) % WEEK < size:
                    return "Open"
            return "Closed"

        time = parse_time(now[:3], now[4:])
        state = get_state(time)
        edges.sort(key=lambda t: (t - time) % WEEK)
        for edge in edges:
            if get_state(edge) != state:
                h, m = divmod(edge % 1440, 60)
                day = DAYS[edge // 1440]
                return (f"{state} until {day} "
                        f"{h:02}:{m:02}")
        return "Always " + state.lower()
    ```
