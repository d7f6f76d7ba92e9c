id: stacks
items:
  - id: undo-an-edit
    format: fill-gaps
    body: Record an edit, then undo the latest one.
    code: |
      edits = ["crop", "blur"]
      edits.____("tint")
      print("Undo", edits.____)
    answer: [append, pop()]
    distractors: [pop(0), extend]
    expectedOutput: Undo tint
    explanation: A stack adds and removes at the same end, so the latest edit is undone first.

  - id: unload-the-van
    format: order-lines
    body: Load the van, then unload it from the door end.
    leadingCode: |
      van = []
    code: |
      for item in ["bed", "lamp"]:
          van.append(item)
      while van:
          print(van.pop())
    expectedOutput: |
      lamp
      bed
    explanation: Pushing everything and then popping everything reverses the order.

  - id: wrong-end-of-stack
    format: select-line
    body: Going back should leave the latest screen.
    code: |
      screens = ["menu", "inbox"]
      screens.append("letter")
      screens.pop(0)
      print(screens)
    expectedOutput: "['menu', 'inbox']"
    actualOutput: "['inbox', 'letter']"
    corrections:
      - { line: 3, code: screens.pop() }
    explanation: The top of a stack is the list's end. `pop(0)` takes from the bottom.

  - id: read-the-stack
    format: match-pairs
    code: |
      pile = [4, 7]
      pile.append(9)
      gone = pile.pop()
    pairs:
      - [gone, '9']
      - ['pile[-1]', '7']
      - [len(pile), '2']
      - ['[].pop()', IndexError]
    explanation: The 9 went on last and came off first, leaving 7 on top. An empty stack has nothing to pop.
