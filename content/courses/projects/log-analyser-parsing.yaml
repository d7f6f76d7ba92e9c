id: log-analyser-parsing
title: Parsing a server log
xp: 20
steps:
  - id: incident
    kind: text
    title: What happened this morning?
    body: |
      Customers say that the online shop "was broken earlier". Its **server**,
      the computer that runs it, keeps a **log** with a line for each request:

      ```output
      09:14 GET /shop 200 35ms
      10:02 POST /pay 503 2900ms
      ```

      Each has a time, an action (`GET` fetches, `POST` sends), a page's path, a
      **status code** and a duration in milliseconds. Status 200 means success.
      The 400s mean a bad request, such as a missing page. From 500 up, the
      server failed.

      Real logs have millions of lines. Let Python read them.

  - id: named-groups
    kind: code
    title: Give your groups names
    body: |
      A regular expression can check a line's shape and pick it apart in
      one go. Counting brackets gets hard, so name each group with
      `(?P<name>...)` and read it with `match["name"]`. Here `match` is just
      a variable, not the `match` statement.

      `\d+` matches digits, and `\S+` a run of anything but whitespace.
      `re.fullmatch` returns `None` unless the **whole** text fits.

      > Strings side by side inside brackets join up, so a long pattern can have a line for each part.
    code: |
      import re

      pattern = (
          r"(?P<item>\S+) "
          r"x(?P<count>\d+)"
      )
      match = re.fullmatch(pattern, "mug x12")
      print(match["item"], match["count"])
      print(re.fullmatch(pattern, "mug"))
    expectedOutput: |
      mug 12
      None

  - id: line-pattern
    kind: exercise
    title: Finish the pattern
    body: |
      Add the last two named groups: `status`, which is exactly three
      digits, and `duration`, which is one or more. A space separates them.
      The closing `ms` must be there, but outside the group.

      In this line, they capture `200` and `35`:

      ```output
      09:14 GET /shop 200 35ms
      ```
    starterCode: |
      import re
      from collections import Counter
      from dataclasses import dataclass
      from math import ceil
      from statistics import median

      PATTERN = (
          r"(?P<time>\d\d:\d\d) "
          r"[A-Z]+ "
          r"(?P<path>\S+) "
          # Add status and duration.
      )
    solution: |
      import re
      from collections import Counter
      from dataclasses import dataclass
      from math import ceil
      from statistics import median

      PATTERN = (
          r"(?P<time>\d\d:\d\d) "
          r"[A-Z]+ "
          r"(?P<path>\S+) "
          r"(?P<status>\d\d\d) "
          r"(?P<duration>\d+)ms"
      )
    incorrectSolutions:
      - |
        import re

        PATTERN = (
            r"(?P<time>\d\d:\d\d) [A-Z]+ (?P<path>\S+) "
            r"(?P<status>\d\d\d) (?P<duration>\d+ms)"
        )
    tests:
      - testCode: |
          line = "09:14 GET /shop 200 35ms"
          match = re.fullmatch(PATTERN, line)
          if match:
              print(match["status"])
              print(match["duration"])
          else:
              print("No match")
        expectedStdout: "200\n35"
      - testCode: |
          line = "09:14 GET /shop 20 35ms"
          print(re.fullmatch(PATTERN, line))
        expectedStdout: None
      - testCode: |
          line = "10:02 POST /pay 503 2900ms"
          print(re.fullmatch(PATTERN, line)["duration"])
        expectedStdout: '2900'
        hidden: true
    hints:
      - Copy the shape of the `path` line, including the space before its closing quote.
      - Three digits are `\d\d\d`, and one or more are `\d+`. Put no commas between the strings.
      - 'The last line is `r"(?P<duration>\d+)ms"`.'

  - id: groups-are-text
    kind: quiz
    format: select-line
    title: Find the wrong type
    body: This should say whether a status is a server error.
    code: |
      import re
      pattern = r"(?P<code>\d+)"
      match = re.fullmatch(pattern, "503")
      status = match["code"]
      print(status >= 500)
    expectedOutput: 'True'
    actualOutput: TypeError
    corrections:
      - { line: 4, code: 'status = int(match["code"])' }
      - { line: 5, code: print(int(status) >= 500) }
    explanation: A group is always a string, even when it matched only digits. Convert it before you compare it with a number.

  - id: parse-line
    kind: exercise
    title: From a line to an entry
    basedOn: line-pattern
    body: |
      Return an `Entry` made from the four groups, with `status` and
      `duration` as **ints**. Logs also hold stray notes such as
      `restarting`, so return `None` for a line that doesn't match.

      `09:14 GET /shop 200 35ms` gives `Entry("09:14", "/shop", 200, 35)`.
    starterCode: |
      @dataclass
      class Entry:
          time: str
          path: str
          status: int
          duration: int

      def parse_line(line):
          """Return an Entry or None."""
          text = line.strip()
          match = re.fullmatch(PATTERN, text)
          # Handle no match, then a match.
    solution: |
      @dataclass
      class Entry:
          time: str
          path: str
          status: int
          duration: int

      def parse_line(line):
          """Return an Entry or None."""
          text = line.strip()
          match = re.fullmatch(PATTERN, text)
          if match is None:
              return None
          return Entry(
              match["time"], match["path"],
              int(match["status"]),
              int(match["duration"]),
          )
    incorrectSolutions:
      - |
        @dataclass
        class Entry:
            time: str
            path: str
            status: int
            duration: int

        def parse_line(line):
            match = re.fullmatch(PATTERN, line.strip())
            if match:
                return Entry(*match.groups())
    tests:
      - testCode: |
          line = "09:14 GET /shop 200 35ms"
          entry = parse_line(line)
          print(entry.time, entry.path)
          print([entry.status, entry.duration])
        expectedStdout: "09:14 /shop\n[200, 35]"
      - { testCode: 'print(parse_line("restarting"))', expectedStdout: None }
      - testCode: print(parse_line("23:59 PUT /a 404 7ms").status + 1)
        expectedStdout: '405'
        hidden: true
    hints:
      - '`match` may be `None`, so guard against that before you read any group.'
      - Pass the groups to `Entry` in the order of its fields.
      - '`Entry(match["time"], match["path"], int(match["status"]), ...)`'

  - id: lazy-reading
    kind: code
    title: One line at a time
    body: |
      A log can be bigger than your computer's memory. A generator copes,
      because it does only enough work to hand over the next item.

      Watch which lines are read here. The caller stops at the first
      failure, so the last one is never touched.
    code: |
      def read_lines():
          for line in ["ok", "fail", "ok"]:
              print("reading", line)
              yield line

      for line in read_lines():
          if line == "fail":
              break
    expectedOutput: |
      reading ok
      reading fail

  - id: read-log
    kind: exercise
    title: Stream the log
    basedOn: parse-line
    body: |
      Write a generator that opens the file and **yields** an `Entry` for
      each line that parses, passing over the rest.

      The sample file gives three entries, with statuses 200, 503 and 200.
    inputFiles:
      shop.log: |
        09:14 GET /shop 200 35ms
        10:02 POST /pay 503 2900ms
        restarting
        10:09 POST /pay 200 180ms
    starterCode: |
      def read_log(filename):
          """Yield each valid Entry."""
          # Parse the file line by line.
    solution: |
      def read_log(filename):
          """Yield each valid Entry."""
          with open(filename) as file:
              for line in file:
                  entry = parse_line(line)
                  if entry is not None:
                      yield entry
    incorrectSolutions:
      - |
        def read_log(filename):
            with open(filename) as file:
                for line in file:
                    yield parse_line(line)
    expectedConcepts:
      anyOf: [syntax:yield, syntax:yield-from]
      message: That works. Can you make `read_log` a generator, with `yield`?
    tests:
      - testCode: |
          for entry in read_log("shop.log"):
              print(entry.status)
        expectedStdout: "200\n503\n200"
      - { testCode: 'print(next(read_log("shop.log")).path)', expectedStdout: /shop }
      - inputFiles: { quiet.log: "starting\n\nstopping\n" }
        testCode: print(list(read_log("quiet.log")))
        expectedStdout: '[]'
        hidden: true
    hints:
      - Looping over an open file reads it a line at a time.
      - Give each line to `parse_line`, and look at the result before you pass it on.
      - 'Under `if entry is not None:`, write `yield entry`.'

cards:
  - id: named-group
    stepId: named-groups
    front: How do you name a group in a regular expression, and read what it captured?
    back: Write `(?P<year>\d+)` in the pattern, then `match["year"]`. The result is a string.
  - id: stream-large-files
    stepId: lazy-reading
    front: Why read a huge file with a generator instead of into a list?
    back: Only one item is in memory at a time, and the caller can stop early without reading the rest.
