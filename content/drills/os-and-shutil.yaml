id: os-and-shutil
items:
  - id: keep-the-original
    format: fill-gaps
    body: '`box` holds one file, `a`. End up with two.'
    inputFiles:
      box/a: Keys
    code: |
      import os, shutil
      shutil.____(____, ____)
      print(sorted(os.listdir("box")))
    answer: [copy, '"box/a"', '"box/b"']
    distractors: [move]
    expectedOutput: "['a', 'b']"
    explanation: The source comes first and the target second. `move()` would leave only the new name.

  - id: copy-before-deleting
    format: order-lines
    body: Rescue `old/cv.txt` before its directory is deleted.
    inputFiles:
      old/cv.txt: Baker
    leadingCode: |
      import os, shutil
    code: |
      os.makedirs("new")
      shutil.copy("old/cv.txt", "new")
      shutil.rmtree("old")
    trailingCode: |
      print(os.listdir("new"))
    expectedOutput: "['cv.txt']"
    explanation: Make the target, copy, and delete last. `rmtree()` takes everything inside with it, for good.

  - id: second-run-fails
    format: select-line
    body: This should work whether or not the directory is already there.
    code: |
      import os
      for day in ["Mon", "Tue"]:
          os.makedirs("logs/may")
          print(day, "ready")
    expectedOutput: "Mon ready\nTue ready"
    actualOutput: "Mon ready\nFileExistsError"
    corrections:
      - { line: 3, code: '    os.makedirs("logs/may", exist_ok=True)' }
    explanation: Making a directory that exists is an error, unless you pass `exist_ok=True`.

  - id: three-parts-of-a-walk
    format: match-pairs
    body: The only files are `car/mot` and `car/old/tax`.
    inputFiles:
      car/mot: Passed
      car/old/tax: Paid
    code: |
      import os
      first, second = os.walk("car")
    pairs:
      - ['first[1]', '["old"]']
      - ['first[2]', '["mot"]']
      - ['second[1]', '[]']
      - ['second[2]', '["tax"]']
    explanation: For each directory, `walk()` gives its path, then its directories, then its files.
