id: writing-and-appending
items:
  - id: add-to-the-list
    format: fill-gaps
    body: '`buy.txt` holds the line `tea`. Add `jam` after it.'
    inputFiles:
      buy.txt: |
        tea
    code: |
      name = "buy.txt"
      with open(name, ____) as file:
          file.____("jam")
      with open(name) as file:
          print(file.read())
    answer: ['"a"', write]
    distractors: ['"w"', '"r"', append]
    expectedOutput: |
      tea
      jam
    explanation: Mode `"a"` keeps what is there and adds to the end. The method is `write()` in either mode.

  - id: start-then-extend
    format: order-lines
    body: Start the file afresh, then add to it.
    leadingCode: |
      name = "plan.txt"
    code: |
      with open(name, "w") as file:
          file.write("Wash ")
      with open(name, "a") as file:
          file.write("Dry")
    trailingCode: |
      with open(name) as file:
          print(file.read())
    expectedOutput: Wash Dry
    explanation: Opening with `"w"` empties the file, so it has to come before the text that you append.

  - id: names-run-together
    format: select-line
    body: This should save each name on its own line.
    code: |
      name = "team.txt"
      with open(name, "w") as file:
          for player in ["Al", "Jo"]:
              file.write(player)
      with open(name) as file:
          print(file.read())
    expectedOutput: |
      Al
      Jo
    actualOutput: AlJo
    corrections:
      - {line: 4, code: '        file.write(player + "\n")'}
      - {line: 3, code: '    for player in ["Al\n", "Jo\n"]:'}
    explanation: Unlike `print()`, `write()` adds nothing. You supply each newline yourself.

  - id: what-each-mode-leaves
    format: match-pairs
    body: Before each call, `log.txt` holds just `A`.
    inputFiles:
      log.txt: A
    code: |
      name = "log.txt"
      def log_text(mode, text):
          with open(name, mode) as file:
              file.write(text)
          with open(name) as file:
              return file.read()
    pairs:
      - ['log_text("a", "B")', '"AB"']
      - ['log_text("w", "B")', '"B"']
      - ['log_text("a", "")', '"A"']
      - ['log_text("w", 7)', TypeError]
    explanation: '`"a"` keeps the old text and `"w"` wipes it. In both modes, `write()` takes only strings.'
