id: aliases-and-copies
title: Aliases and copies
xp: 10
introducedConcepts: [method:copy]
steps:
  - id: surprise-olives
    kind: code
    title: Who ordered olives?
    body: |
      Yusuf wants the same pizza as Rosa, plus olives. This program looks
      as if it does just that. But look at what happens to Rosa's order.

      > Tap Try it, then Step. Watch the two names after line 2.
    code: |
      rosa = ["cheese", "tomato"]
      yusuf = rosa
      yusuf.append("olives")
      print(rosa)
    expectedOutput: |
      ['cheese', 'tomato', 'olives']

  - id: two-names-one-list
    kind: text
    title: Two names, one list
    body: |
      Assignment never copies. `yusuf = rosa` gives the **same** list a
      second name, called an **alias**. Change the list through either
      name, and both show the change. You never noticed this with numbers
      or strings, because they can't be changed in place.

      ```diagram
      kind: objects
      code: rosa = ["cheese", "tomato"]
      names: [rosa, yusuf]
      panels:
        - run: yusuf = rosa
        - run: yusuf = rosa.copy()
      ```

      For a separate list with the same items, call `copy()`.

      ```python
      rosa = ["cheese", "tomato"]
      yusuf = rosa.copy()
      yusuf.append("olives")
      print(rosa)
      print(yusuf)
      ```

      ```output
      ['cheese', 'tomato']
      ['cheese', 'tomato', 'olives']
      ```

  - id: equal-or-same
    kind: quiz
    title: Equal, or the very same?
    body: |
      `==` asks whether two lists hold equal items. `is` asks whether they
      are one and the same list. What does this print?
    code: |
      plan = [5, 10]
      backup = plan.copy()
      print(backup == plan)
      print(backup is plan)
    isOutputPrediction: true
    choices: ["True\nTrue", "True\nFalse", "False\nFalse", "False\nTrue"]
    correctIndex: 1
    explanation: A copy holds equal items, so `==` gives `True`. It's a separate list, so `is` gives `False`.
    choiceExplanations:
      - That is what an alias would give. What does `copy()` make?
      - ''
      - Both lists hold 5 and then 10, and `==` looks only at the items.
      - If they were one list, their items could hardly differ.

  - id: copy-in-time
    kind: quiz
    format: order-lines
    title: Copy at the right moment
    body: The saved route should include the bank, but not the gym.
    code: |
      route = ["home"]
      route.append("bank")
      saved = route.copy()
      route.append("gym")
    trailingCode: |
      print(saved)
    expectedOutput: "['home', 'bank']"
    explanation: A copy holds the items that the list has at that moment. Later changes to the original don't reach it.

  - id: lists-in-functions
    kind: code
    title: A parameter is an alias too
    body: |
      Pass a list to a function, and the parameter becomes another name
      for it. If the function changes the list in place, the change is
      still there after the call.

      That's useful when you mean it. When you don't, it makes a bug that
      shows up far from its cause.

      ```diagram
      kind: objects
      code: bills = [60, 45, 80]
      names: { bills: bills, items: bills }
      caption: As the call begins, both names point at one list.
      ```
    code: |
      def get_last(items):
          return items.pop()

      bills = [60, 45, 80]
      print(get_last(bills))
      print(bills)  # 80 was removed
    expectedOutput: |
      80
      [60, 45]

  - id: keep-the-marks
    kind: exercise
    title: The vanishing mark
    body: |
      A teacher ignores each student's lowest mark. `get_total` returns
      the right total, but it also wipes that mark from her records!

      Fix it so that the list passed in doesn't change. For `[7, 3, 9]`,
      it should still return `16`.
    starterCode: |
      def get_total(marks):
          kept = marks
          kept.remove(min(kept))
          return sum(kept)
    solution: |
      def get_total(marks):
          kept = marks.copy()
          kept.remove(min(kept))
          return sum(kept)
    incorrectSolutions:
      - |
        def get_total(marks):
            marks.sort()
            return sum(marks[1:])
    tests:
      - testCode: |
          marks = [7, 3, 9]
          print(get_total(marks))
          print(marks)
        expectedStdout: "16\n[7, 3, 9]"
      - testCode: |
          marks = [4, 8, 4]
          print(get_total(marks))
          print(marks)
        expectedStdout: "12\n[4, 8, 4]"
      - testCode: |
          marks = [6]
          print(get_total(marks))
          print(marks)
        expectedStdout: "0\n[6]"
        hidden: true
    hints:
      - '`kept` and `marks` are two names for one list.'
      - Give `kept` a list of its own with `copy()`.
      - Only line 2 changes. Add `.copy()` to the end of it.

  - id: reassign-an-alias
    kind: quiz
    title: Follow the names
    body: Adding two lists with `+` builds a **new** list from the items of both. What does this print?
    code: |
      old = [1]
      new = old
      new.append(2)
      new = new + [3]
      print(old)
    isOutputPrediction: true
    choices: ['[1]', '[1, 2, 3]', '[1, 2]', '[1, 3]']
    correctIndex: 2
    explanation: Line 3 changes the list that both names share. Line 4 builds another list and moves only the name `new` to it.
    choiceExplanations:
      - Line 2 makes no copy, so think about which list line 3 changes.
      - Line 4 doesn't change a list in place. It assigns a different list to one name.
      - ''
      - Which of lines 3 and 4 changes a list in place, and which builds a new one?

  - id: add-encore
    kind: exercise
    title: One more song
    body: |
      A choir sometimes ends by singing its opening song again. Write
      `add_encore(songs)`. It returns a **new** list with the first song
      repeated at the end, and leaves `songs` as it was. There is always
      at least one song.

      `add_encore(["Rise", "Home"])` returns `["Rise", "Home", "Rise"]`.
    starterCode: ''
    solution: |
      def add_encore(songs):
          concert = songs.copy()
          concert.append(songs[0])
          return concert
    incorrectSolutions:
      - |
        def add_encore(songs):
            concert = songs
            concert.append(songs[0])
            return concert
    tests:
      - testCode: |
          songs = ["Rise", "Home"]
          print(add_encore(songs))
          print(songs)
        expectedStdout: |
          ['Rise', 'Home', 'Rise']
          ['Rise', 'Home']
      - testCode: print(add_encore(["A", "B", "C"]))
        expectedStdout: "['A', 'B', 'C', 'A']"
      - testCode: |
          songs = ["Joy"]
          print(add_encore(songs))
          print(songs)
        expectedStdout: |
          ['Joy', 'Joy']
          ['Joy']
        hidden: true
    hints:
      - Make a separate list first, and change only that one.
      - Under `def add_encore(songs):`, start with `concert = songs.copy()`.
      - Then `concert.append(songs[...])`, and return `concert`.

cards:
  - id: assignment-aliases
    stepId: two-names-one-list
    front: '`a` is a list. After `b = a`, how many lists are there?'
    back: One, with two names. A change made through `b` shows in `a` too.
  - id: make-a-copy
    stepId: two-names-one-list
    front: How do you make a separate list with the same items as the list `plan`?
    back: '`plan.copy()`'
  - id: is-for-lists
    stepId: equal-or-same
    front: For two lists, what does `a is b` ask?
    back: Whether they are one and the same list. To compare their items, use `==`.
  - id: list-argument
    stepId: lists-in-functions
    front: A function appends to a list that was passed to it. Does the original list change?
    back: Yes. The parameter is another name for the same list, not a copy.
