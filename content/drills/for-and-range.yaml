id: for-and-range
items:
  - id: even-house-numbers
    format: fill-gaps
    body: Visit the even houses from 2 to 6.
    code: |
      for house in range(
          ____, ____, ____
      ):
          print(house)
    answer: ['2', '7', '2']
    distractors: ['6', '0', '3']
    expectedOutput: "2\n4\n6"
    explanation: The three numbers are start, stop and step. The stop is left out, so it must be beyond 6.

  - id: warm-up-once
    format: order-lines
    body: Warm up once, then run the laps.
    code: |
      print("Warm up")
      for lap in range(1, 3):
          label = f"Lap {lap}"
          print(label)
    expectedOutput: "Warm up\nLap 1\nLap 2"
    explanation: A line above the loop runs once. The indented lines run in order on every pass.

  - id: last-page-missing
    format: select-line
    body: This should print every page of a three-page letter.
    code: |
      pages = 3
      print(pages, "pages:", end=" ")
      for page in range(1, pages):
          print(page, end=" ")
    expectedOutput: '3 pages: 1 2 3'
    actualOutput: '3 pages: 1 2'
    corrections:
      - { line: 3, code: 'for page in range(1, pages + 1):' }
    explanation: A range stops just before its stop value. To include the last page, stop at `pages + 1`.

  - id: last-number-of-a-range
    format: match-pairs
    body: Match each variable to its final value.
    code: |
      for n in range(4):
          a = n
      for n in range(0, 4, 2):
          b = n
      for n in range(4, 0, -1):
          c = n
    pairs:
      - ['a', '3']
      - ['b', '2']
      - ['c', '1']
    explanation: Whichever way a range counts, it leaves out its stop. These give 0 to 3, then 0 and 2, then 4 down to 1.
