id: printing-several-things
items:
  - id: final-score
    format: fill-gaps
    body: Show the score with a dash in the middle.
    code: |
      print(3, 1, ____=____)
    answer: [sep, '"-"']
    distractors: [end, '-', '" "']
    expectedOutput: '3-1'
    explanation: '`sep=` sets what goes between the arguments. The separator is text, so it needs quotes.'

  - id: saving-message
    format: order-lines
    body: Print the first three pieces on one line.
    code: |
      print("Saving", end="")
      print("...", end="")
      print("done")
      print("Bye")
    expectedOutput: "Saving...done\nBye"
    explanation: '`end=""` keeps the next `print` on the same line. The first `print` without it finishes that line.'

  - id: gate-on-one-line
    format: select-line
    body: The gate should have a line to itself, above the time.
    code: |
      print("Gate")
      print(14)
      print(9, 30, sep=":")
    expectedOutput: "Gate 14\n9:30"
    actualOutput: "Gate\n14\n9:30"
    corrections:
      - { line: 1, code: 'print("Gate", end=" ")' }
    explanation: '`print` moves to a new line when it has finished. `end=" "` swaps that move for a space.'

  - id: between-the-arguments
    format: match-pairs
    pairs:
      - ['print(4, 2)', '4 2']
      - ['print("4, 2")', '4, 2']
      - ['print(4,2,sep="")', '42']
      - ['print(4,2,sep=",")', '4,2']
    explanation: A comma between arguments prints as a space, unless `sep=` says otherwise. A comma inside quotes is just text.
