id: file-organiser-moving
title: Moving files, with undo
xp: 20
steps:
  - id: make-directory
    kind: code
    title: Make room first
    body: |
      `rename()` won't create a directory for you, so call `mkdir()` on
      the target's parent first.

      `exist_ok=True` means "it's fine if it is already there". Without
      that, your second photo would raise `FileExistsError`.

      > Remove the `mkdir` line and read the error. You'll recognise it next time.
    inputFiles:
      cat.jpg: a photo of a cat
    code: |
      from pathlib import Path

      source = Path("cat.jpg")
      target = Path("images/cat.jpg")

      target.parent.mkdir(exist_ok=True)
      source.rename(target)
      print(source.exists())
      print(target.exists())
    expectedOutput: |
      False
      True

  - id: apply-moves
    kind: exercise
    title: Carry out the plan
    basedOn: file-organiser-planning/print-plan
    body: |
      All the thinking is done, so the dangerous part is three lines long.
      For each `(source, target)` pair, make sure that the target's
      directory exists, then move the file. Print nothing.

      Afterwards, `inbox/Cat.jpg` should be at `inbox/images/cat.jpg`.
    inputFiles: &inbox
      inbox/Cat.jpg: a cat
      inbox/dog.png: a dog
      inbox/Gas Bill.pdf: a bill
    starterCode: |
      def apply_moves(moves):
          """Move sources to targets."""
          # Make the directory, then move.
    solution: |
      def apply_moves(moves):
          """Move sources to targets."""
          for source, target in moves:
              target.parent.mkdir(exist_ok=True)
              source.rename(target)
    incorrectSolutions:
      - |
        def apply_moves(moves):
            for source, target in moves:
                target.parent.mkdir()
                source.rename(target)
    tests:
      - testCode: |
          apply_moves(plan_moves(Path("inbox")))
          path = Path("inbox/images/cat.jpg")
          print(path.read_text())
        expectedStdout: a cat
      - testCode: |
          apply_moves(plan_moves(Path("inbox")))
          print(list_files(Path("inbox")))
        expectedStdout: '[]'
      - inputFiles: { inbox/docs/gas-bill.pdf: an old bill }
        testCode: |
          apply_moves(plan_moves(Path("inbox")))
          for path in list_files(Path("inbox/docs")):
              print(path.name, path.read_text())
        expectedStdout: "gas-bill-2.pdf a bill\ngas-bill.pdf an old bill"
        hidden: true
    hints:
      - Loop over the pairs, with two lines inside the loop.
      - Two photos share one directory, so it may be there already.
      - 'Call `target.parent.mkdir(exist_ok=True)`, then `source.rename(...)`.'

  - id: run-twice
    kind: quiz
    title: Run it twice
    body: An organiser plans a move for each file that is directly inside `inbox`, into directories such as `inbox/images` and `inbox/other`. It has just finished, and someone runs it again by accident. What happens?
    choices:
      - Nothing moves, as the plan is empty
      - Every file gains `-2` in its name
      - The new directories are moved into `inbox/other`
      - It stops with `FileExistsError`
    correctIndex: 0
    explanation: Running it twice has the same effect as running it once. Such a program is called **idempotent**, and it is a fine thing to aim for.
    choiceExplanations:
      - ''
      - That could happen if it looked inside `images` and `docs`. Does it?
      - The plan covers only files, and leaves directories alone.
      - '`exist_ok=True` prevents that error.'

  - id: undo-order
    kind: text
    title: Shoes off, then socks
    body: |
      Because the plan is data, undo is nearly free: it is just another
      plan, with every source and target swapped.

      The order matters too. Suppose one file moved twice:

      ```output
      a -> b
      b -> c
      ```

      You can't begin by moving `b` back to `a`, because there is no `b`
      any more. Undo always takes the **last** step first. Your editor's
      undo button works the same way.

  - id: reverse-moves
    kind: exercise
    title: Plan the way back
    basedOn: apply-moves
    body: |
      Return a **new** list that undoes `moves`, with each pair swapped and
      the last move first. It moves no files itself.

      For `[("a", "b"), ("b", "c")]`, return:

      ```output
      [('c', 'b'), ('b', 'a')]
      ```
    inputFiles: *inbox
    starterCode: |
      def reverse_moves(moves):
          """Return the opposite plan."""
          # Swap the pairs and the order.
    solution: |
      def reverse_moves(moves):
          """Return the opposite plan."""
          return [
              (target, source)
              for source, target in moves[::-1]
          ]
    incorrectSolutions:
      - |
        def reverse_moves(moves):
            return [(target, source) for source, target in moves]
    tests:
      - testCode: |
          moves = [("a", "b"), ("b", "c")]
          print(reverse_moves(moves))
        expectedStdout: "[('c', 'b'), ('b', 'a')]"
      - testCode: |
          moves = plan_moves(Path("inbox"))
          apply_moves(moves)
          apply_moves(reverse_moves(moves))
          for path in list_files(Path("inbox")):
              print(path.name)
        expectedStdout: "Cat.jpg\nGas Bill.pdf\ndog.png"
      - testCode: |
          moves = [("p", "q"), ("x", "y")]
          reverse_moves(moves)
          print(moves)
        expectedStdout: "[('p', 'q'), ('x', 'y')]"
        hidden: true
    hints:
      - 'Two things turn round: the list, and each pair in it.'
      - '`reversed(moves)` goes backwards without changing the original.'
      - '`[(target, source) for source, target in ...]`'

  - id: safe-default
    kind: quiz
    format: select-line
    title: Find the risky check
    body: Files should move only when the user clearly agrees. The last answer here is an empty one.
    code: |
      for answer in ["yes", "no", ""]:
          if answer in "yes":
              print("Moving")
          else:
              print("Cancelled")
    expectedOutput: |
      Moving
      Cancelled
      Cancelled
    actualOutput: |
      Moving
      Cancelled
      Moving
    corrections:
      - { line: 2, code: '    if answer in ("y", "yes"):' }
    explanation: With a string, `in` looks for a substring, and `""` is inside every string. Check against a tuple of whole answers.

  - id: whole-organiser
    kind: exercise
    title: Tidy the inbox
    basedOn: reverse-moves
    snippetTitle: File organiser
    body: |
      Finish `main`, using `confirm_action` for both questions.

      1. Ask whether to move the files. If not, print `Cancelled` and stop.
      2. Apply the moves and print how many, such as `Moved: 3`.
      3. Ask whether to undo. If so, put the files back and print `Undone`.

      > On a computer, change `"inbox"` to a real folder. Try it on a copy first, as a professional would.
    inputFiles: *inbox
    starterCode: |
      def confirm_action(question):
          answer = input(f"{question} y/n: ")
          answer = answer.strip().lower()
          return answer in ("y", "yes")

      def main():
          moves = plan_moves(Path("inbox"))
          if not moves:
              print("Already tidy")
              return
          print_plan(moves)
          # Confirm, move and offer undo.

      main()
    solution: |
      def confirm_action(question):
          answer = input(f"{question} y/n: ")
          answer = answer.strip().lower()
          return answer in ("y", "yes")

      def main():
          moves = plan_moves(Path("inbox"))
          if not moves:
              print("Already tidy")
              return
          print_plan(moves)
          if not confirm_action("Move?"):
              print("Cancelled")
              return
          apply_moves(moves)
          print("Moved:", len(moves))
          if confirm_action("Undo?"):
              apply_moves(reverse_moves(moves))
              print("Undone")

      main()
    incorrectSolutions:
      - |
        moves = plan_moves(Path("inbox"))
        print_plan(moves)
        if input() == "y":
            apply_moves(moves)
            print("Moved:", len(moves))
            if input() == "y":
                reverse_moves(moves)
                print("Undone")
        else:
            print("Cancelled")
    tests:
      - stdin: "y\ny"
        expectedStdout: |
          Cat.jpg -> images/cat.jpg
          Gas Bill.pdf -> docs/gas-bill.pdf
          dog.png -> images/dog.png
          Moved: 3
          Undone
      - stdin: 'n'
        expectedStdout: |
          Cat.jpg -> images/cat.jpg
          Gas Bill.pdf -> docs/gas-bill.pdf
          dog.png -> images/dog.png
          Cancelled
      - stdin: "y\ny"
        testCode: &count-loose |
          loose = list_files(Path("inbox"))
          print("Loose files:", len(loose))
        expectedStdout: 'Loose files: 3'
      - { stdin: "y\nn", testCode: *count-loose, expectedStdout: 'Loose files: 0', hidden: true }
    hints:
      - '`confirm_action("Move?")` asks the question and returns `True` or `False`.'
      - A bare `return` leaves `main` after `Cancelled`. The count is `len(moves)`.
      - '`reverse_moves` only makes a plan. Carry it out with `apply_moves(reverse_moves(moves))`.'

cards:
  - id: idempotent
    stepId: run-twice
    front: What does it mean for a script to be **idempotent**?
    back: Running it twice has the same effect as running it once.
  - id: undo-order
    stepId: undo-order
    front: In what order do you undo a list of changes?
    back: Last one first, because later changes may depend on earlier ones.
