id: time-tracker-program
items:
  - id: command-and-details
    format: fill-gaps
    body: Separate the command from the words after it.
    code: |
      line = "move desk attic"
      command, ____ = line.____()
      print(command, rest)
    answer: ['*rest', split]
    distractors: [rest, strip]
    expectedOutput: move ['desk', 'attic']
    explanation: The first word picks the command, and the starred name collects however many words follow.

  - id: totals-from-entries
    format: order-lines
    body: Work out the totals from the stored entries.
    leadingCode: |
      log = [("bus", 2), ("bus", 3)]
    code: |
      spent = {}
      for kind, cost in log:
          old = spent.get(kind, 0)
          spent[kind] = old + cost
      print(spent)
    expectedOutput: "{'bus': 5}"
    explanation: A program that keeps every entry can build its totals afresh whenever it needs them.

  - id: whole-line-compared
    format: select-line
    body: This should recognise the `add` command.
    code: |
      line = "add rice"
      words = line.split()
      if line == "add":
          print("Added", words[1])
      else:
          print("Unknown")
    expectedOutput: Added rice
    actualOutput: Unknown
    corrections:
      - { line: 3, code: 'if words[0] == "add":' }
    explanation: The command is only the first word. The whole line includes its details too.

  - id: parts-of-a-command
    format: match-pairs
    code: |
      words = "pay rent 600".split()
    pairs:
      - ['words[0]', '"pay"']
      - ['words[2]', '"600"']
      - ['int(words[2])', '600']
      - ['words[3]', IndexError]
    explanation: Every piece of a typed command is a string until you convert it.
