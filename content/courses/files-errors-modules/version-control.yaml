id: version-control
title: Version control with Git
xp: 10
introducedConcepts: [module:difflib]
steps:
  - id: commits
    kind: text
    title: No more final_v2.py
    body: |
      Nearly every programming team uses **Git**, a free tool that keeps a
      project's history. It isn't part of Python or of this app. On a computer,
      you use it from the terminal:

      ```output
      git init
      git add till.py
      git commit -m "Add the till"
      ```

      `init` makes the directory a **repository**, once. `add` chooses what goes
      into the next **commit**: a snapshot that you can always go back to, with a
      message.

      > Never commit a password. Deleting it later leaves it in the history.

  - id: what-is-committed
    kind: quiz
    title: What did Git keep?
    body: You change both `till.py` and `menu.py`. Then you run `git add till.py` and `git commit -m "Fix VAT"`. Which files' changes are in that commit?
    choices:
      - Both, because you saved them both
      - Only `till.py`
      - Neither, until you upload them
      - Both, because they share a directory
    correctIndex: 1
    explanation: A commit takes what you have added. The other change is still in your file, and `git status` lists it as waiting.
    choiceExplanations:
      - Saving a file doesn't choose it for a commit.
      - ''
      - Commits are made on your own computer, with no connection needed.
      - Git watches the whole directory, but you choose what goes into each commit.

  - id: diffs
    kind: code
    title: Read a diff
    body: |
      `git diff` shows the changes that you haven't added yet. In a **diff**,
      `-` marks a line that was removed and `+` one that was added. A line that
      starts with a space is unchanged.

      `---` and `+++` name the two versions, and `@@` gives the line numbers.

      Python's `difflib` writes the same format, so you can try it here.
    code: |
      from difflib import unified_diff

      old = ["tea = 2", "cake = 3"]
      new = ["tea = 2", "cake = 4", "pie = 5"]

      for line in unified_diff(
          old, new, "old", "new", lineterm=""
      ):
          print(line)
    expectedOutput: |
      --- old
      +++ new
      @@ -1,2 +1,3 @@
       tea = 2
      -cake = 3
      +cake = 4
      +pie = 5

  - id: rebuild-the-versions
    kind: quiz
    format: fill-gaps
    title: Before and after
    body: Work out the two versions from their diff. The slice leaves out its three heading lines.
    code: |
      from difflib import unified_diff
      old = ["eggs", ____]
      new = [____, ____]
      diff = list(unified_diff(old, new))
      print("\n".join(diff[3:]))
    answer: ['"jam"', '"milk"', '"eggs"']
    distractors: ['"+milk"']
    expectedOutput: |
      +milk
       eggs
      -jam
    explanation: The old version is the unchanged lines and the `-` lines. The new one is the unchanged lines and the `+` lines.

  - id: rebuild-the-file
    kind: exercise
    title: What does the file say now?
    body: |
      `get_new_lines(diff)` takes the lines of a diff, without its three heading
      lines. Return a list of the lines of the **new** version, without their
      markers.

      For `[" tea", "-cake", "+pie"]`, return `["tea", "pie"]`.
    starterCode: |
      def get_new_lines(diff):
          # Which lines are still there?
          pass
    solution: |
      def get_new_lines(diff):
          lines = []
          for line in diff:
              if not line.startswith("-"):
                  lines.append(line[1:])
          return lines
    otherSolutions:
      - |
        def get_new_lines(diff):
            return (line[1:] for line in diff if line[0] in "+ ")
    incorrectSolutions:
      - |
        def get_new_lines(diff):
            return [line.lstrip("+ ") for line in diff if "-" not in line]
    tests:
      - testCode: |
          diff = [" tea", "-cake", "+pie"]
          print(list(get_new_lines(diff)))
        expectedStdout: "['tea', 'pie']"
      - testCode: |
          diff = [" if sale:", "+    price -= 1"]
          print(list(get_new_lines(diff)))
        expectedStdout: "['if sale:', '    price -= 1']"
      - testCode: |
          diff = ["-+33", "++44", " ", " -5"]
          print(list(get_new_lines(diff)))
        expectedStdout: "['+44', '', '-5']"
        hidden: true
    hints:
      - The new version has every line except the removed ones. Only the first character is a marker.
      - Skip a line if `line.startswith("-")`.
      - Append `line[1:]` for each of the others, which keeps any indentation.

  - id: branches
    kind: text
    title: Working with other people
    body: |
      A team shares its repository on a site such as GitHub or GitLab. A typical
      change goes like this:

      1. `git switch -c fix-vat` starts a **branch**, your own line of commits.
      2. You commit your work, and `git push` uploads it.
      3. You open a **pull request**, where a colleague reads the diff and
         comments.
      4. The branch is **merged** into the main one. Everyone gets it with
         `git pull`.

      ```diagram
      kind: graph
      code: |
        commits = {
            "Add till": ["Add menu", "Fix VAT"],
            "Add menu": ["Merge"],
            "Fix VAT": ["Merge"],
        }
      value: commits
      highlight: Fix VAT
      caption: The main branch carries on while you work on yours.
      ```

      > Everyone's code gets comments. They're the quickest way to learn on the job.

  - id: whose-change
    kind: quiz
    format: match-pairs
    title: Merge one line
    body: To merge, Git compares both branches with the version that they started from. Here, the line was `1`.
    code: |
      def merge_line(ours, theirs, start=1):
          if ours == start:
              return theirs
          if theirs in (start, ours):
              return ours
          return "conflict"
    pairs:
      - ['merge_line(1, 2)', '2']
      - ['merge_line(3, 1)', '3']
      - ['merge_line(3, 2)', '"conflict"']
    explanation: If only one side changed a line, Git takes that change. If both changed it differently, that is a **conflict**, and a person must decide.

  - id: resolve-conflicts
    kind: exercise
    title: Settle a conflict
    body: |
      When two branches change a line differently, Git writes the conflict into
      the file, our version first:

      ```output
      <<<<<<< HEAD
      vat = 20
      =======
      vat = 21
      >>>>>>> new-rates
      ```

      Write `keep_side(filename, side)`, where `side` is `"ours"` or `"theirs"`.
      Print the file with only that side of every conflict, and no marker lines.
      Lines outside a conflict always stay.

      A marker line starts with `<`, `=` or `>`, seven times over.
    inputFiles:
      rates.txt: "tea = 2\n<<<<<<< HEAD\nvat = 20\n=======\nvat = 21\n>>>>>>> new-rates\ntip = 10\n"
    starterCode: |
      def keep_side(filename, side):
          # Track which section you are in
          pass
    solution: |
      def keep_side(filename, side):
          with open(filename) as file:
              lines = file.read().splitlines()

          section = "both"
          for line in lines:
              if line.startswith("<<<<<<<"):
                  section = "ours"
              elif line.startswith("======="):
                  section = "theirs"
              elif line.startswith(">>>>>>>"):
                  section = "both"
              elif section in ("both", side):
                  print(line)
    otherSolutions:
      - |
        import re
        def keep_side(filename, side):
            pattern = r"<{7}.*?\n(.*?)={7}\n(.*?)>{7}.*?\n"
            kept = r"\1" if side == "ours" else r"\2"
            print(re.sub(pattern, kept, open(filename).read(), flags=re.S))
    incorrectSolutions:
      - |
        def keep_side(filename, side):
            for line in open(filename):
                if line[0] not in "<=>":
                    print(line, end="")
    tests:
      - { testCode: 'keep_side("rates.txt", "ours")', expectedStdout: "tea = 2\nvat = 20\ntip = 10" }
      - { testCode: 'keep_side("rates.txt", "theirs")', expectedStdout: "tea = 2\nvat = 21\ntip = 10" }
      - inputFiles:
          notes.txt: "<<<<<<< HEAD\nMon\n=======\nTue\n  at 9\n>>>>>>> days\n>>> 1 + 1\n===\n<<<<<<< HEAD\nBring tea\n=======\n>>>>>>> days\nEnd\n"
        testCode: keep_side("notes.txt", "theirs")
        expectedStdout: "Tue\n  at 9\n>>> 1 + 1\n===\nEnd"
        hidden: true
    hints:
      - 'At any line you are in one of three sections: ours, theirs, or outside a conflict. Keep that in a variable.'
      - Each marker changes the section, and is not printed. Test for one with `line.startswith("<<<<<<<")`.
      - 'Start with `section = "both"`. After the three marker tests, print under `elif section in ("both", side):`.'

cards:
  - id: commit
    stepId: commits
    front: In Git, what is a **commit**?
    back: A snapshot of the project, with a message, that you can always go back to.
  - id: diff-markers
    stepId: diffs
    front: How does a diff show a line that was edited?
    back: 'As two lines: the old one after `-`, and the new one after `+`.'
  - id: pull-request
    stepId: branches
    front: What is a **pull request**?
    back: A request for colleagues to read the changes on your branch before it is merged.
  - id: conflict
    stepId: whose-change
    front: When does a merge have a **conflict**?
    back: When both branches changed the same lines in different ways.
