id: zip-archives
items:
  - id: name-inside-the-archive
    format: fill-gaps
    body: Store the file `out/a.txt` under a shorter name.
    inputFiles:
      out/a.txt: Hello
    code: |
      from zipfile import ZipFile
      with ZipFile("b.zip", ____) as box:
          box.write(____, ____)
          print(box.namelist())
    answer: ['"w"', '"out/a.txt"', '"a.txt"']
    distractors: ['"r"']
    expectedOutput: "['a.txt']"
    explanation: '`write()` takes the path of the file first, then the name that it gets inside the archive.'

  - id: pack-then-unpack
    format: order-lines
    leadingCode: |
      import os
      from zipfile import ZipFile
    code: |
      with ZipFile("m.zip", "w") as new:
          new.writestr("map", "North")
      with ZipFile("m.zip") as old:
          old.extractall("out")
      print(os.listdir("out"))
    expectedOutput: "['map']"
    explanation: An archive is complete only when its `with` block ends. After that, you can open it and extract its members.

  - id: member-is-bytes
    format: select-line
    code: |
      from zipfile import ZipFile
      with ZipFile("n.zip", "w") as box:
          box.writestr("note", "Back at 6")
          print(box.read("note"))
    expectedOutput: Back at 6
    actualOutput: b'Back at 6'
    corrections:
      - { line: 4, code: '    print(box.read("note").decode())' }
    explanation: '`read()` always gives bytes, even for a member that was written from a string. `decode()` turns them into text.'

  - id: three-modes
    format: match-pairs
    code: |
      from zipfile import ZipFile
      with ZipFile("z.zip", "w") as box:
          box.writestr("a", "1")
      def add_b(mode):
          with ZipFile("z.zip", mode) as z:
              z.writestr("b", "2")
              return z.namelist()
    pairs:
      - [add_b("a"), '["a", "b"]']
      - [add_b("w"), '["b"]']
      - [add_b("r"), ValueError]
    explanation: 'The modes are those of `open()`: append keeps the old members, write starts again, and read allows no changes.'
