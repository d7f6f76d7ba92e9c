id: version-control
items:
  - id: old-then-new
    format: fill-gaps
    body: The meeting has moved from Monday to Friday. Show the end of the diff.
    code: |
      from difflib import unified_diff
      mon, fri = ["Mon"], ["Fri"]
      diff = unified_diff(____, ____)
      print(list(diff)[3:])
    answer: [mon, fri]
    distractors: ['"Mon"']
    expectedOutput: "['-Mon', '+Fri']"
    explanation: A diff goes from the old version to the new one. An edit shows as a removed line and an added line.

  - id: edit-add-commit
    format: order-lines
    body: This models Git with lists. Get the change into the commit.
    leadingCode: |
      files = []
      added = []
    code: |
      files.append("fix")  # edit
      added = files.copy()  # git add
      commit = added.copy()  # git commit
      print(commit)
    expectedOutput: "['fix']"
    explanation: Edit, add, commit. A change that you make after `git add` isn't in the commit unless you add it again.

  - id: count-removed-lines
    format: select-line
    body: This should show only the lines that the diff removes.
    code: |
      diff = ["-x = 1", "+x = -1"]
      for line in diff:
          if "-" in line:
              print(line[1:])
    expectedOutput: x = 1
    actualOutput: "x = 1\nx = -1"
    corrections:
      - { line: 3, code: '    if line.startswith("-"):' }
    explanation: Only the first character of a diff's line is its marker. The rest is the file's own text.

  - id: three-markers
    format: match-pairs
    body: '`mark` maps each line to its marker in the diff.'
    code: |
      from difflib import unified_diff
      old = ["Al", "Bo"]
      new = ["Bo", "Cy"]
      diff = list(unified_diff(old, new))
      mark = {x[1:]: x[0] for x in diff}
    pairs:
      - ['mark["Al"]', '"-"']
      - ['mark["Bo"]', '" "']
      - ['mark["Cy"]', '"+"']
    explanation: A line that is only in the old version gets `-`, and one only in the new gets `+`. A space means unchanged.
