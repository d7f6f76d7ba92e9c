id: log-analyser-counting
title: Finding errors and slow pages
xp: 20
steps:
  - id: count-or-rate
    kind: quiz
    title: Which day was worse?
    body: |
      A shop's website logs every request that it gets.

      On Monday, 50 of 10,000 requests failed. On Sunday, 20 of 100 failed.
      Which figure shows how likely a customer was to hit trouble?
    choices:
      - The number of failures
      - Failures divided by requests
      - Requests with the failures taken away
    correctIndex: 1
    explanation: That is the **error rate**. It was 0.5% on Monday and 20% on Sunday, although Monday had more failures.
    choiceExplanations:
      - A busy day has more of everything, failures included.
      - ''
      - That mostly tells you how busy the day was.

  - id: error-rate
    kind: exercise
    title: Work out the error rate
    basedOn: log-analyser-parsing/read-log
    body: |
      Return the share of `entries`, a list, that are errors, as a number
      from 0 to 1. Two errors in eight entries give `0.25`.

      A quiet night leaves an empty log. Return `0` for that, rather than
      crashing.
    inputFiles: &log
      shop.log: |
        09:14 GET /shop 200 30ms
        09:40 GET /hats 404 10ms
        10:02 POST /pay 503 2900ms
        10:05 GET /shop 200 900ms
        10:09 POST /pay 200 180ms
        11:30 GET /shop 200 36ms
        11:31 POST /pay 500 2400ms
        11:45 GET /help 200 20ms
    starterCode: |
      def is_error(entry):
          return entry.status >= 500

      def get_error_rate(entries):
          """Return a share from 0 to 1."""
          # Divide errors by entries.
    solution: |
      def is_error(entry):
          return entry.status >= 500

      def get_error_rate(entries):
          """Return a share from 0 to 1."""
          if not entries:
              return 0
          errors = [
              entry for entry in entries
              if is_error(entry)
          ]
          return len(errors) / len(entries)
    incorrectSolutions:
      - |
        def get_error_rate(entries):
            errors = sum(entry.status >= 500 for entry in entries)
            return errors / len(entries)
    tests:
      - testCode: |
          entries = list(read_log("shop.log"))
          print(get_error_rate(entries))
        expectedStdout: '0.25'
      - { testCode: 'print(get_error_rate([]) == 0)', expectedStdout: 'True' }
      - testCode: |
          entries = list(read_log("shop.log"))
          print(get_error_rate(entries[1:3]))
        expectedStdout: '0.5'
        hidden: true
    hints:
      - Whenever you divide, ask whether the bottom number could be zero.
      - Start with a guard for the empty list. Then count the entries for which `is_error` is true.
      - 'With `errors = [entry for entry in entries if is_error(entry)]`, divide one length by the other.'

  - id: count-a-part
    kind: code
    title: Count by the part that matters
    body: |
      Nearly every timestamp is different, so counting them tells you
      nothing. Cut each down to something coarser and a pattern appears.
      This is called putting values into **buckets**.

      Here, dates go into buckets by month.
    code: |
      from collections import Counter

      days = ["03 May", "19 May", "02 Jun"]
      months = Counter(
          day[3:] for day in days
      )
      print(months["May"], months["Dec"])
      print(months.most_common(1))
    expectedOutput: |
      2 0
      [('May', 2)]

  - id: count-errors
    kind: exercise
    title: When did it go wrong?
    basedOn: error-rate
    body: |
      Return a `Counter` of the **errors** in each hour. The key is the
      first two characters of the time, so an error at `10:02` counts
      towards `"10"`. Hours without errors are left out.
    inputFiles: *log
    starterCode: |
      def count_errors(entries):
          """Count the errors per hour."""
          # Bucket the errors by hour.
    solution: |
      def count_errors(entries):
          """Count the errors per hour."""
          return Counter(
              entry.time[:2]
              for entry in entries
              if is_error(entry)
          )
    incorrectSolutions:
      - |
        def count_errors(entries):
            return Counter(entry.time[:2] for entry in entries)
    tests:
      - testCode: |
          entries = list(read_log("shop.log"))
          counts = count_errors(entries)
          print(sorted(counts.items()))
        expectedStdout: "[('10', 1), ('11', 1)]"
      - testCode: |
          counts = count_errors([
              Entry("08:01", "/pay", 500, 9),
              Entry("08:59", "/pay", 502, 9),
          ])
          print(counts["08"])
        expectedStdout: '2'
      - { testCode: 'print(len(count_errors([])))', expectedStdout: '0', hidden: true }
    hints:
      - Keep the errors, cut each time down to its hour, and let `Counter` do the rest.
      - The hour is `entry.time[:2]`.
      - '`Counter(entry.time[:2] for entry in entries if ...)`'

  - id: outlier
    kind: code
    title: The average that nobody got
    body: |
      Four visitors got this page in a blink, and one waited nine seconds.
      The mean says that it takes nearly two seconds, which describes none
      of them.

      A value far from the rest is an **outlier**. The median, the middle
      value, barely notices one, so it is the better guide to a typical
      visit.

      ```diagram
      kind: cells
      value: durations
      indexes: none
      pointers: { median: 2, outlier: 4 }
      highlight: '2'
      ```
    code: |
      from statistics import mean, median

      durations = [30, 35, 40, 45, 9000]
      print(mean(durations))
      print(median(durations))
    expectedOutput: |
      1830
      40

  - id: max-by-value
    kind: quiz
    format: match-pairs
    title: Which maximum?
    code: |
      ms = {"/pay": 800, "/shop": 40}
      get = ms.get
    pairs:
      - [max(ms), '"/shop"']
      - [max(ms.values()), '800']
      - ['max(ms, key=get)', '"/pay"']
      - ['ms[max(ms)]', '40']
    explanation: Plain `max` compares the keys, so it picks the last in alphabetical order. With `key=`, it compares their values and still returns a key.

  - id: find-slowest
    kind: exercise
    title: Find the slowest page
    basedOn: count-errors
    body: |
      The end of this function picks the path with the highest median. Write
      the start: fill `durations` so that it maps each path to a **list** of
      all its durations, such as `"/shop": [30, 900, 36]`.

      For the sample log, the function then returns `('/pay', 2400)`.
    inputFiles: *log
    starterCode: |
      def find_slowest(entries):
          """Return (path, median ms)."""
          durations = {}
          # Group the durations by path.
          medians = {
              path: median(durations[path])
              for path in durations
          }
          path = max(medians, key=medians.get)
          return path, medians[path]
    solution: |
      def find_slowest(entries):
          """Return (path, median ms)."""
          durations = {}
          for entry in entries:
              path = entry.path
              group = durations.setdefault(path, [])
              group.append(entry.duration)
          medians = {
              path: median(durations[path])
              for path in durations
          }
          path = max(medians, key=medians.get)
          return path, medians[path]
    incorrectSolutions:
      - |
        def find_slowest(entries):
            medians = {}
            for entry in entries:
                medians[entry.path] = median([entry.duration])
            path = max(medians, key=medians.get)
            return path, medians[path]
    tests:
      - testCode: |
          entries = list(read_log("shop.log"))
          print(find_slowest(entries))
        expectedStdout: "('/pay', 2400)"
      - testCode: |
          print(find_slowest([
              Entry("09:00", "/map", 200, 70),
              Entry("09:01", "/faq", 200, 10),
              Entry("09:02", "/faq", 200, 12),
              Entry("09:03", "/faq", 200, 999),
          ]))
        expectedStdout: "('/map', 70)"
      - testCode: print(find_slowest(list(read_log("shop.log"))[:2]))
        expectedStdout: "('/shop', 30)"
        hidden: true
    hints:
      - A path needs an empty list the first time that you meet it. After that, you append.
      - '`setdefault(key, [])` creates the list if necessary, and returns it.'
      - 'For each entry, `durations.setdefault(entry.path, []).append(...)`.'

cards:
  - id: median-for-typical
    stepId: outlier
    front: Why describe typical response times with the median rather than the mean?
    back: A few very slow requests drag the mean up, while the median stays with the middle value.
  - id: key-with-largest-value
    stepId: max-by-value
    front: '`scores` maps names to points. Why does plain `max(scores)` not find the winner?'
    back: It compares the keys, so you get the last name alphabetically. Add `key=scores.get`.
