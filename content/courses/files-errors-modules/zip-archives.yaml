id: zip-archives
title: Zip archives
xp: 10
introducedConcepts: [module:zipfile]
steps:
  - id: make-an-archive
    kind: code
    title: Many files in one
    body: |
      A zip **archive** packs many files into one, ready to send. The files
      inside are its **members**.

      `ZipFile` opens one much as `open()` does, with the modes `"r"`, `"w"` and
      `"a"`. `write()` adds an existing file, and a second argument gives it a
      different name inside. `writestr()` makes a member from a string.
      `namelist()` lists them.

      ```diagram
      kind: tree
      paths: '["pack.zip/" + name for name in archive.namelist()]'
      ```
    inputFiles:
      may/sales.csv: "item,sold\nJam,4\n"
    code: |
      from zipfile import ZipFile

      with ZipFile("pack.zip", "w") as archive:
          archive.write("may/sales.csv")
          archive.write("may/sales.csv", "may.csv")
          archive.writestr("note.txt", "For Jo")
          for name in archive.namelist():
              print(name)
    expectedOutput: |
      may/sales.csv
      may.csv
      note.txt

  - id: compress
    kind: code
    title: Ask for it to be smaller
    body: |
      You might expect a zip file to be small, but by default Python only
      bundles the files. Pass `ZIP_DEFLATED` to **compress** them as well.
      Nothing is lost, and repetitive text shrinks enormously.

      > To zip a whole directory in one line, use
      > `shutil.make_archive("pack", "zip", "may")`. It puts everything in
      > `may` into `pack.zip`.
    code: |
      from pathlib import Path
      from zipfile import ZipFile, ZIP_DEFLATED

      text = "Door opened\n" * 5000
      with ZipFile(
          "log.zip", "w", ZIP_DEFLATED
      ) as archive:
          archive.writestr("door.log", text)

      size = len(Path("log.zip").read_bytes())
      print("Text:", len(text), "bytes")
      print("Zip under 500:", size < 500)
    expectedOutput: |
      Text: 60000 bytes
      Zip under 500: True

  - id: pack-the-reports
    kind: exercise
    title: Pack the reports
    body: |
      Write `pack_reports(directory)`. It puts each `.csv` file that is directly
      in that directory into a new `reports.zip`, replacing any old one.

      Each member has just the file's name, such as `sales.csv`, without the
      directory.
    inputFiles:
      may/sales.csv: Jam,4
      may/costs.csv: Jars,1
      may/notes.txt: Private
    starterCode: |
      from pathlib import Path
      from zipfile import ZipFile

      def pack_reports(directory):
          # Add each CSV file to reports.zip
          pass
    solution: |
      from pathlib import Path
      from zipfile import ZipFile

      def pack_reports(directory):
          paths = Path(directory).glob("*.csv")
          with ZipFile("reports.zip", "w") as archive:
              for path in paths:
                  archive.write(path, path.name)
    otherSolutions:
      - |
        import os, zipfile
        def pack_reports(directory):
            archive = zipfile.ZipFile("reports.zip", "w")
            for name in sorted(os.listdir(directory), reverse=True):
                if name.endswith(".csv"):
                    with open(f"{directory}/{name}") as file:
                        archive.writestr(name, file.read())
            archive.close()
    incorrectSolutions:
      - |
        from pathlib import Path
        from zipfile import ZipFile
        def pack_reports(directory):
            with ZipFile("reports.zip", "w") as archive:
                for path in Path(directory).glob("*.csv"):
                    archive.write(path)
      - |
        from pathlib import Path
        from zipfile import ZipFile
        def pack_reports(directory):
            for path in Path(directory).glob("*.csv"):
                with ZipFile("reports.zip", "a") as archive:
                    archive.write(path, path.name)
    tests:
      - testCode: |
          from zipfile import ZipFile
          pack_reports("may")
          print(sorted(ZipFile("reports.zip").namelist()))
        expectedStdout: "['costs.csv', 'sales.csv']"
      - testCode: |
          from zipfile import ZipFile
          pack_reports("may")
          print(ZipFile("reports.zip").read("sales.csv").decode())
        expectedStdout: Jam,4
      - inputFiles: { june/rent.csv: 'Stall,30' }
        testCode: |
          from zipfile import ZipFile
          pack_reports("may")
          pack_reports("june")
          print(ZipFile("reports.zip").namelist())
        expectedStdout: "['rent.csv']"
        hidden: true
    hints:
      - Open the archive once, for writing, and loop over the files inside the `with` block.
      - '`Path(directory).glob("*.csv")` finds the files.'
      - '`archive.write(path, path.name)` stores a file under its bare name.'

  - id: read-an-archive
    kind: code
    title: Look inside
    body: |
      You needn't unpack an archive to use it. `read()` gives you one member as
      **bytes**, which Python shows with a `b` in front. A member might be a
      photo, so it's up to you to `decode()` text.

      When you do want the files, `extractall()` unpacks them into a directory.

      > Unpack into a new directory. Files with the same names are replaced without warning.
    inputFiles:
      trip/plan.txt: Ferry at 9
    code: |
      import os
      import shutil
      from zipfile import ZipFile

      shutil.make_archive("trip", "zip", "trip")

      with ZipFile("trip.zip") as archive:
          data = archive.read("plan.txt")
          archive.extractall("unpacked")
      print(data)
      print(data.decode())
      print(os.listdir("unpacked"))
    expectedOutput: |
      b'Ferry at 9'
      Ferry at 9
      ['plan.txt']

  - id: bytes-or-text
    kind: quiz
    format: match-pairs
    title: What comes out?
    code: |
      from zipfile import ZipFile
      with ZipFile("a.zip", "w") as box:
          box.writestr("x", "hi")
      box = ZipFile("a.zip")
      data = box.read("x")
    pairs:
      - [data, b"hi"]
      - [data.decode(), '"hi"']
      - [box.namelist(), '["x"]']
      - [box.read("hi"), KeyError]
    explanation: A member is found by its name, like a key in a dictionary, and its contents come back as bytes.

  - id: add-a-member
    kind: quiz
    format: fill-gaps
    title: Add one more
    body: Add February without losing January.
    code: |
      from zipfile import ZipFile
      with ZipFile("y.zip", "w") as year:
          year.writestr("jan", "31")
      with ZipFile("y.zip", ____) as year:
          year.____("feb", "28")
          print(year.namelist())
    answer: ['"a"', writestr]
    distractors: ['"w"', '"r"', write]
    expectedOutput: "['jan', 'feb']"
    explanation: As with any file, `"w"` starts again and `"a"` adds. `write()` would look for a file called `feb`.

  - id: search-an-archive
    kind: exercise
    title: Search the old letters
    body: |
      Write `search_zip(filename, word)`. Look through the archive's `.txt`
      members, which are UTF-8, in alphabetical order.

      Print each line that contains `word`, ignoring case, after its member's
      name and its line number. For `rent`:

      ```output
      april.txt:2: Rent is due.
      may.txt:1: The rent went up.
      ```

      If there are none at all, print `No matches`.

      Run and Check zip the `letters` directory for you.
    inputFiles:
      letters/may.txt: "The rent went up.\nSee you at the café.\n"
      letters/april.txt: "Dear Sam,\nRent is due.\n"
      letters/sums.csv: "rent,700\ngas,60\n"
    starterCode: |
      def search_zip(filename, word):
          # Each member, then each line
          pass
    solution: |
      from zipfile import ZipFile

      def search_zip(filename, word):
          is_found = False
          with ZipFile(filename) as archive:
              for name in sorted(archive.namelist()):
                  if not name.endswith(".txt"):
                      continue
                  text = archive.read(name).decode()
                  lines = text.splitlines()
                  for number, line in enumerate(lines, 1):
                      if word.lower() in line.lower():
                          print(f"{name}:{number}: {line}")
                          is_found = True
          if not is_found:
              print("No matches")
    otherSolutions:
      - |
        import zipfile
        from pathlib import Path
        def search_zip(filename, word):
            zipfile.ZipFile(filename).extractall("out")
            matches = [
                f"{path.name}:{index + 1}: {line}"
                for path in sorted(Path("out").glob("*.txt"))
                for index, line in enumerate(path.read_text().split("\n"))
                if word.upper() in line.upper()
            ]
            print("\n".join(matches) or "No matches")
    incorrectSolutions:
      - |
        from zipfile import ZipFile
        def search_zip(filename, word):
            archive = ZipFile(filename)
            for name in sorted(archive.namelist()):
                lines = archive.read(name).decode().splitlines()
                for number, line in enumerate(lines, 1):
                    if word.lower() in line.lower():
                        print(f"{name}:{number}: {line}")
    tests:
      - setupCode: __import__("shutil").make_archive("letters", "zip", "letters")
        testCode: search_zip("letters.zip", "rent")
        expectedStdout: "april.txt:2: Rent is due.\nmay.txt:1: The rent went up."
      - setupCode: __import__("shutil").make_archive("letters", "zip", "letters")
        testCode: search_zip("letters.zip", "gas")
        expectedStdout: No matches
      - testCode: |
          from zipfile import ZipFile
          with ZipFile("diary.zip", "w") as diary:
              diary.writestr("tue.txt", "café\nhome\ncafé again")
              diary.writestr("mon.txt", "\nNew café")
          search_zip("diary.zip", "CAFÉ")
        expectedStdout: "mon.txt:2: New café\ntue.txt:1: café\ntue.txt:3: café again"
        hidden: true
    hints:
      - You need a loop over the members, a loop over each one's lines, and a variable that remembers whether anything matched.
      - Loop over `sorted(archive.namelist())`. A member's lines are `archive.read(name).decode().splitlines()`.
      - 'Under `for number, line in enumerate(lines, 1):`, test `word.lower() in line.lower()`.'

cards:
  - id: list-members
    stepId: make-an-archive
    front: How do you get the names of the files in an open `ZipFile` called `archive`?
    back: '`archive.namelist()`'
  - id: not-smaller
    stepId: compress
    front: An archive made with `ZipFile(name, "w")` is no smaller than its files. Why?
    back: By default they are only bundled. Pass `ZIP_DEFLATED` to compress them.
  - id: member-type
    stepId: read-an-archive
    front: What type does `archive.read("plan.txt")` return?
    back: Bytes. Call `decode()` on them to get a string.
