id: line-by-line
items:
  - id: count-the-jobs
    format: fill-gaps
    body: '`jobs.txt` has two jobs, with a blank line between them. Count the jobs.'
    inputFiles:
      jobs.txt: |
        mop

        dust
    code: |
      count = 0
      with open("jobs.txt") as file:
          for line in ____:
              if ____:
                  count += 1
      print(count)
    answer: [file, line.strip()]
    distractors: [file.read(), line]
    expectedOutput: '2'
    explanation: Looping over the file gives lines. A blank one still holds its newline, so it is empty only after `strip()`.

  - id: heading-then-numbers
    format: order-lines
    body: '`km.txt` has the lines `Runs`, `5` and `8`. Print each distance doubled.'
    inputFiles:
      km.txt: |
        Runs
        5
        8
    code: |
      with open("km.txt") as file:
          file.readline()
          for line in file:
              print(int(line) * 2)
    expectedOutput: |
      10
      16
    explanation: '`readline()` takes the heading out of the way, and the loop carries on from the second line.'

  - id: characters-not-lines
    format: select-line
    body: '`tips.txt` has the lines `12` and `30`. This should add them up.'
    inputFiles:
      tips.txt: |
        12
        30
    code: |
      total = 0
      with open("tips.txt") as file:
          for line in file.read():
              total += int(line)
      print(total)
    expectedOutput: '42'
    actualOutput: ValueError
    corrections:
      - {line: 3, code: '    for line in file:'}
    explanation: '`read()` gives one string, and looping over a string gives characters. Loop over the file itself to get lines.'

  - id: where-the-file-has-got-to
    format: match-pairs
    body: '`days.txt` has the lines `Mon`, `Tue` and `Wed`.'
    inputFiles:
      days.txt: |
        Mon
        Tue
        Wed
    code: |
      with open("days.txt") as file:
          a = file.readline()
          b = list(file)
          c = list(file)
    pairs:
      - [len(a), '4']
      - [len(b), '2']
      - [len(c), '0']
    explanation: '`a` is `Mon` plus its newline. The file keeps its position, so `b` gets the other two lines and `c` gets none.'
