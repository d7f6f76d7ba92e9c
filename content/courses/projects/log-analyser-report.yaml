id: log-analyser-report
title: Charting an outage
xp: 20
steps:
  - id: scaling
    kind: code
    title: A chart made of text
    body: |
      A shape is quicker to read than a column of figures, and `"#" * 8` is
      all the graphics you need. But 4,000 hashes won't fit on a screen.

      **Scale** each bar: multiply by the width that you have, then divide
      by the largest value. Round up with `ceil`, so that a small count
      never disappears.
    code: |
      from math import ceil

      sales = [4000, 1900, 30]
      for count in sales:
          size = count * 8 / max(sales)
          print("#" * ceil(size))
    expectedOutput: |
      ########
      ####
      #

  - id: scale-a-bar
    kind: quiz
    format: order-lines
    title: Scale a bar
    body: The largest count is 4000, and it gets 8 hashes. Draw the bar for 1100.
    leadingCode: |
      from math import ceil
    code: |
      size = 1100 / 4000
      size *= 8
      size = ceil(size)
      print("#" * size)
    expectedOutput: '###'
    explanation: Scale first, and round up last. Rounding the fraction too early would give every bar the full width.

  - id: print-chart
    kind: exercise
    title: Draw the errors
    basedOn: log-analyser-counting/find-slowest
    body: |
      Print a line for each hour, **in order**: the hour, its bar and its
      count. The largest count gets 10 hashes, and the others are scaled and
      rounded up. With no counts, print nothing.

      For `{"10": 40, "09": 5}`:

      ```output
      09 ## 5
      10 ########## 40
      ```
    starterCode: |
      def print_chart(counts):
          """Print one bar per hour."""
          # default applies if counts is empty.
          peak = max(counts.values(), default=0)
          # Print the scaled bars.
    solution: |
      def print_chart(counts):
          """Print one bar per hour."""
          # default applies if counts is empty.
          peak = max(counts.values(), default=0)
          for hour in sorted(counts):
              count = counts[hour]
              size = ceil(count * 10 / peak)
              print(hour, "#" * size, count)
    incorrectSolutions:
      - |
        def print_chart(counts):
            for hour, count in sorted(counts.items()):
                size = count * 10 // max(counts.values())
                print(hour, "#" * size, count)
    tests:
      - testCode: 'print_chart({"10": 40, "09": 5})'
        expectedStdout: "09 ## 5\n10 ########## 40"
      - testCode: 'print_chart({"22": 500, "23": 1})'
        expectedStdout: "22 ########## 500\n23 # 1"
      - testCode: |
          print_chart({})
          print_chart({"07": 2})
        expectedStdout: '07 ########## 2'
        hidden: true
    hints:
      - '`sorted(counts)` gives the hours in order.'
      - The length of a bar is `ceil(count * 10 / peak)`.
      - 'Finish each pass with `print(hour, "#" * size, count)`.'

  - id: streaks
    kind: text
    title: Bad luck or an outage?
    body: |
      Scattered errors are a nuisance. Errors **in a row** mean that the shop
      was down. To find the longest run, remember two things as you go: the
      **current** run and the **longest** so far. Trace it by hand first:

      ```diagram
      kind: table
      code: |
        current = longest = 0
        for status in [500, 503, 200, 500]:
            current = current + 1 if status >= 500 else 0
            longest = max(longest, current)
      loop: [status, current, longest]
      highlightRows: [2]
      ```

      A success resets the current run, but never the record.

      > That's how I work out your best streak, too.

  - id: last-run
    kind: quiz
    title: What does this print?
    body: This looks for the longest run of server errors, and updates the record whenever a run ends.
    code: |
      current, longest = 0, 0
      for status in [500, 200, 500, 500]:
          if status >= 500:
              current += 1
          else:
              longest = max(longest, current)
              current = 0
      print(longest)
    isOutputPrediction: true
    choices: ['0', '1', '2', '3']
    correctIndex: 1
    explanation: No success follows the last run, so it is never recorded. Always test with a run at the very end of the data.
    choiceExplanations:
      - The `else` runs once, at the 200, and `current` isn't 0 then.
      - ''
      - That is the true longest run. Does the `else` ever run after it?
      - That is the number of errors, but the 200 resets `current`.

  - id: find-outage
    kind: exercise
    title: Find the longest outage
    basedOn: print-chart
    body: |
      Return the longest run of consecutive errors as a **list of entries**,
      so that the report can say when it happened. If two runs tie, keep the
      first. With no errors, return `[]`.

      In the sample log, it is the entries at `10:02` and `10:04`.
    inputFiles:
      shop.log: |
        09:14 GET /shop 500 30ms
        09:40 GET /shop 200 32ms
        10:02 POST /pay 503 2900ms
        10:04 POST /pay 503 3100ms
    starterCode: |
      def find_outage(entries):
          """List the longest error run."""
          current, longest = [], []
          for entry in entries:
              # Extend or reset, then compare.
          return longest
    solution: |
      def find_outage(entries):
          """List the longest error run."""
          current, longest = [], []
          for entry in entries:
              if is_error(entry):
                  current.append(entry)
              else:
                  current = []
              if len(current) > len(longest):
                  longest = current
          return longest
    incorrectSolutions:
      - |
        def find_outage(entries):
            current, longest = [], []
            for entry in entries:
                if is_error(entry):
                    current.append(entry)
                else:
                    longest = max(longest, current, key=len)
                    current = []
            return longest
    tests:
      - testCode: |
          entries = list(read_log("shop.log"))
          for entry in find_outage(entries):
              print(entry.time)
        expectedStdout: "10:02\n10:04"
      - testCode: |
          entry = Entry("12:00", "/shop", 200, 9)
          print(find_outage([entry]))
        expectedStdout: '[]'
      - testCode: |
          entries = list(read_log("shop.log"))
          for entry in find_outage(entries[:3]):
              print(entry.time)
        expectedStdout: '09:14'
        hidden: true
    hints:
      - An error joins `current`. Anything else starts a new empty list, with `current = []`.
      - Compare the two lengths on every pass, so that a run at the end still counts.
      - 'Finish with `if len(current) > len(longest):` and `longest = current`.'

  - id: exhausted
    kind: quiz
    title: Is anything left?
    body: An empty list is falsy. What about a generator that has run out? Choose what this prints.
    code: |
      def read_durations():
          yield 30
          yield 50

      durations = read_durations()
      print(sum(durations))
      if durations:
          print(list(durations))
      else:
          print("Empty")
    isOutputPrediction: true
    choices:
      - |-
        80
        [30, 50]
      - |-
        80
        Empty
      - |-
        80
        []
    correctIndex: 2
    explanation: A generator can't know that it is empty without running, so it is always truthy. To test for emptiness or make several passes, collect it with `list()` first.
    choiceExplanations:
      - A list would give that. Does a generator go back to its start?
      - An `if` never asks a generator for a value, so how could it tell?
      - ''

  - id: whole-analyser
    kind: exercise
    title: Solve the case
    basedOn: find-outage
    snippetTitle: Log analyser
    body: |
      Finish `main`. Read the entries of `shop.log`. If there are none, print
      only `No requests`. Otherwise call `print_summary`. Then, unless
      `find_outage` gives an empty list, print the times of its first and last
      entries:

      ```output
      Outage: 10:02 to 10:19
      ```

      > "It was broken earlier" has become a start time, an end time and a suspect.
    inputFiles:
      shop.log: |
        09:05 GET /shop 200 31ms
        09:14 POST /pay 200 240ms
        09:31 GET /hats 404 9ms
        09:48 POST /pay 500 2100ms
        09:55 GET /shop 200 38ms
        10:02 POST /pay 503 2900ms
        10:04 POST /pay 503 3100ms
        10:11 GET /shop 503 950ms
        10:19 POST /pay 503 3000ms
        restarting
        10:26 GET /shop 200 29ms
        10:40 POST /pay 200 190ms
        11:03 GET /help 200 22ms
        11:17 GET /help 500 25ms
        11:30 GET /shop 200 33ms
        11:42 GET /shop 200 30ms
    starterCode: |
      def print_summary(entries):
          rate = get_error_rate(entries)
          path, duration = find_slowest(entries)
          print("Requests:", len(entries))
          print(f"Slowest: {path} {duration:.0f}ms")
          print(f"Errors: {rate:.0%}")
          print_chart(count_errors(entries))

      def main():
          """Report on shop.log."""
          # Read, summarise, show the outage.

      main()
    solution: |
      def print_summary(entries):
          rate = get_error_rate(entries)
          path, duration = find_slowest(entries)
          print("Requests:", len(entries))
          print(f"Slowest: {path} {duration:.0f}ms")
          print(f"Errors: {rate:.0%}")
          print_chart(count_errors(entries))

      def main():
          """Report on shop.log."""
          entries = list(read_log("shop.log"))
          if not entries:
              print("No requests")
              return
          print_summary(entries)
          outage = find_outage(entries)
          if outage:
              start = outage[0].time
              end = outage[-1].time
              print(f"Outage: {start} to {end}")

      main()
    incorrectSolutions:
      - |
        entries = read_log("shop.log")
        print("Requests:", len(entries))
    tests:
      - expectedStdout: |
          Requests: 15
          Slowest: /pay 2500ms
          Errors: 40%
          09 ### 1
          10 ########## 4
          11 ### 1
          Outage: 10:02 to 10:19
      - inputFiles: { shop.log: "08:00 GET /shop 200 30ms\n" }
        expectedStdout: "Requests: 1\nSlowest: /shop 30ms\nErrors: 0%"
      - inputFiles: { shop.log: "starting\n" }
        expectedStdout: No requests
        hidden: true
    hints:
      - You need the entries more than once, so start with `entries = list(read_log("shop.log"))`.
      - 'Two lists might be empty: the entries and the outage. Check each before you use it.'
      - Under `if outage:`, the two times are `outage[0].time` and `outage[-1].time`.

cards:
  - id: scale-a-bar
    stepId: scaling
    front: How do you scale a chart's bars so that the largest value, `peak`, is exactly `width` characters long?
    back: Give each bar a length of `value * width / peak`, rounded to a whole number.
  - id: longest-run
    stepId: streaks
    front: Which two things do you track to find the longest streak in one pass?
    back: The current run, which resets when the streak breaks, and the longest run so far, which never does.
  - id: generator-once
    stepId: exhausted
    front: '`entries` is a generator. What must you do before `if not entries:` can tell you that it is empty?'
    back: Collect it with `list()`. A generator is always truthy, even when it has nothing to give.
