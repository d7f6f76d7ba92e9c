id: missing-files-and-encodings
items:
  - id: first-run-default
    format: fill-gaps
    body: There is no `me.txt` yet. Fall back on a default.
    code: |
      try:
          with open("me.txt", ____):
              print("Welcome back")
      except ____:
          print("Hello, stranger")
    answer: ['"r"', FileNotFoundError]
    distractors: ['"w"', '"a"', NameError]
    expectedOutput: Hello, stranger
    explanation: Only reading a missing file raises `FileNotFoundError`. The other two modes would create it.

  - id: measure-the-bytes
    format: order-lines
    body: Print how many bytes the name takes, then the name itself.
    leadingCode: |
      name = "Zoë"
    code: |
      name = name.encode("utf-8")
      print(len(name))
      name = name.decode("utf-8")
      print(name)
    expectedOutput: |
      4
      Zoë
    explanation: '`encode()` turns text into bytes, where `ë` takes two. `decode()` turns them back into three characters.'

  - id: mismatched-encodings
    format: select-line
    body: The word should survive being stored as UTF-8.
    code: |
      word = "thé"
      data = word.encode("utf-8")
      text = data.decode("latin-1")
      print(text)
    expectedOutput: thé
    actualOutput: thÃ©
    corrections:
      - {line: 3, code: text = data.decode("utf-8")}
      - {line: 2, code: data = word.encode("latin-1")}
    explanation: Bytes must be decoded with the encoding that made them. Latin-1 reads the two bytes of `é` as two characters.

  - id: characters-and-bytes
    format: match-pairs
    body: With no argument, `decode()` uses UTF-8.
    code: |
      word = "été"
      a = word.encode("utf-8")
      b = word.encode("latin-1")
    pairs:
      - [len(a), '5']
      - [len(b), '3']
      - [a.decode(), '"été"']
      - [b.decode(), UnicodeDecodeError]
    explanation: UTF-8 uses two bytes for `é`, and Latin-1 uses one. That single byte isn't valid UTF-8 here.
