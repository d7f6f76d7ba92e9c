id: reading-a-file
items:
  - id: show-the-note
    format: fill-gaps
    body: Print the text of `note.txt`.
    inputFiles:
      note.txt: |
        Feed the cat
    code: |
      name = "note.txt"
      ____ open(name) ____ file:
          print(file.____())
    answer: [with, as, read]
    distractors: [for, in, open]
    expectedOutput: Feed the cat
    explanation: '`with ... as` names the open file and closes it afterwards. `read()` returns all of its text.'

  - id: read-while-open
    format: order-lines
    body: '`pin.txt` holds `41`. Print the next number.'
    inputFiles:
      pin.txt: |
        41
    code: |
      with open("pin.txt") as file:
          text = file.read()
      number = int(text)
      print(number + 1)
    expectedOutput: '42'
    explanation: Read inside the `with` block, while the file is open. The text stays in its variable afterwards, ready to convert.

  - id: newline-spoils-the-match
    format: select-line
    body: '`state.txt` holds `open` and a newline. This should recognise it.'
    inputFiles:
      state.txt: |
        open
    code: |
      with open("state.txt") as file:
          state = file.read()
      is_open = state == "open"
      print(is_open)
    expectedOutput: 'True'
    actualOutput: 'False'
    corrections:
      - {line: 2, code: '    state = file.read().strip()'}
      - {line: 3, code: is_open = state.strip() == "open"}
    explanation: '`read()` keeps the newline at the end of the line. Remove it with `strip()` before comparing.'

  - id: text-from-a-file
    format: match-pairs
    body: '`age.txt` holds `35` and a newline.'
    inputFiles:
      age.txt: |
        35
    code: |
      with open("age.txt") as file:
          text = file.read()
    pairs:
      - [len(text), '3']
      - [len(text.strip()), '2']
      - [text + 1, TypeError]
      - [file.read(), ValueError]
    explanation: A file gives you a string, newline included. Once the `with` block ends, the file is closed and can't be read.
