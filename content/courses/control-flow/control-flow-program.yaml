id: control-flow-program
title: 'Your program: darts scorer'
xp: 20
steps:
  - id: the-brief
    kind: text
    title: No more chalk
    body: |
      Priya practises darts, and would rather throw than subtract. She starts
      on 301. Each turn scores from 0 to 180, which comes off her total, and
      she must finish on exactly 0.

      Scoring more than she has left is a **bust**. It uses up a turn, but
      her total stays as it was.

      You'll write her scorer from an empty file. It has a loop and several
      decisions, so it deserves a plan.

  - id: play-it-on-paper
    kind: text
    title: Play a game on paper
    body: |
      For a program with a loop, the example to work by hand is a whole
      conversation. Put a mistake in it, because people make them.

      ```diagram
      kind: table
      columns: [typed, reply, left, turns]
      rows:
        - ['180', 'Left: 121', '121', '1']
        - [ten, Not a score, '121', '1']
        - ['140', Bust, '121', '2']
        - ['121', Out in 3 turns, '0', '3']
      highlightColumns: [2, 3]
      ```

      To write each reply, you had to remember two numbers. They are the
      program's **state**: the variables that you set before the loop and
      update inside it.

  - id: where-state-lives
    kind: quiz
    format: order-lines
    title: Before, inside or after?
    body: Count the laps of a swim, and report once at the end.
    code: |
      laps = 0
      while laps < 3:
          laps += 1
      print("Laps:", laps)
    expectedOutput: 'Laps: 3'
    explanation: State is set once before the loop, changed inside it, and still there afterwards.

  - id: skeleton
    kind: code
    title: Build the skeleton first
    body: |
      Start with a loop that can read an answer and stop. Leave a comment for
      each thing still to come. This is a **skeleton**, here for a cloakroom
      counter.

      Each requirement then becomes one more branch. Test for commands first,
      then for bad input. Whatever is left is safe to convert with `int()`.

      > When a condition gets long, move it into a function with a clear name.
    code: |
      coats = 0
      while True:
          answer = input("Coats: ")
          if answer == "quit":
              break
          # Later: a "total" command
          # Later: refuse bad input
          else:
              coats += int(answer)
      print(coats)
    stdin: "2\n3\nquit"
    expectedOutput: |
      Coats: 2
      Coats: 3
      Coats: quit
      5

  - id: check-before-converting
    kind: quiz
    format: fill-gaps
    title: Check before you convert
    body: A dice roll is a whole number up to 6. The word `six` must be refused without a crash.
    code: |
      text = "six"
      if ____ ____ ____:
          print("A roll")
      else:
          print("Not a roll")
    answer: [text.isdigit(), and, int(text) <= 6]
    distractors: [or]
    expectedOutput: Not a roll
    explanation: When the left side of `and` is false, Python skips the right side, so `int()` never sees the word.

  - id: darts-scorer
    kind: exercise
    title: Write the darts scorer
    body: |
      Start on 301, and keep reading one answer at a time. Print one line in
      reply to each.

      For `60`, `45` and `quit`, print:

      ```output
      Left: 241
      Left: 196
      Bye
      ```

      Every score counts as a turn, even a bust. No other answer does.
    snippetTitle: Darts scorer
    requirements:
      countdown: Takes each score off and prints what is left. `quit` prints `Bye` and ends the program.
      refuse: Prints `Not a score` for anything but a command or a whole number from 0 to 180.
      bust: Prints `Bust` for a score above what is left, and keeps the total.
      finish: On reaching exactly 0, prints a line such as `Out in 3 turns` instead, and ends.
      average: '`average` prints the points taken off per turn, as in `Average: 52.5`, with one decimal place. It is 0.0 before the first turn.'
      tidy: Ignores capitals, and spaces around an answer.
    starterCode: ''
    solution: |
      def is_score(text):
          return text.isdigit() and int(text) <= 180

      left = 301
      turns = 0
      while True:
          answer = input("> ").strip().lower()
          if answer == "quit":
              print("Bye")
              break
          elif answer == "average":
              mean = (301 - left) / max(turns, 1)
              print(f"Average: {mean:.1f}")
          elif not is_score(answer):
              print("Not a score")
          else:
              score = int(answer)
              turns += 1
              if score == left:
                  print(f"Out in {turns} turns")
                  break
              elif score > left:
                  print("Bust")
              else:
                  left -= score
                  print("Left:", left)
    otherSolutions:
      - |
        def play_game():
            scored = 0
            turns = 0
            while scored != 301:
                answer = input().lower().strip()
                if answer == "quit":
                    return "Bye"
                if answer == "average":
                    mean = scored / turns if turns else 0.0
                    print("Average:", round(mean, 1))
                    continue
                if not answer.isdigit() or int(answer) > 180:
                    print("Not a score")
                    continue
                turns += 1
                if scored + int(answer) > 301:
                    print("Bust")
                    continue
                scored += int(answer)
                if scored < 301:
                    print(f"Left: {301 - scored}")
            return f"Out in {turns} turns"

        print(play_game())
    incorrectSolutions:
      - |
        left = 301
        while True:
            answer = input()
            if answer == "quit":
                print("Bye")
                break
            left -= int(answer)
            print("Left:", left)
    tests:
      - { requirementId: countdown, stdin: "60\n45\nquit", expectedStdout: "Left: 241\nLeft: 196\nBye" }
      - { requirementId: countdown, stdin: "0\n180\n120\nquit", expectedStdout: "Left: 301\nLeft: 121\nLeft: 1\nBye", hidden: true }
      - { requirementId: refuse, stdin: "ten\n181\n26\nquit", expectedStdout: "Not a score\nNot a score\nLeft: 275\nBye" }
      - { requirementId: refuse, stdin: "-5\n\n2.5\nquit", expectedStdout: "Not a score\nNot a score\nNot a score\nBye", hidden: true }
      - { requirementId: bust, stdin: "180\n122\n21\nquit", expectedStdout: "Left: 121\nBust\nLeft: 100\nBye" }
      - { requirementId: finish, stdin: "180\nten\n140\n121", expectedStdout: "Left: 121\nNot a score\nBust\nOut in 3 turns" }
      - { requirementId: finish, stdin: "150\n0\n200\n150\n1", expectedStdout: "Left: 151\nLeft: 151\nNot a score\nLeft: 1\nOut in 4 turns", hidden: true }
      - { requirementId: average, stdin: "average\n60\n45\naverage\nquit", expectedStdout: "Average: 0.0\nLeft: 241\nLeft: 196\nAverage: 52.5\nBye" }
      - { requirementId: average, stdin: "170\naverage\n140\n0\naverage\nquit", expectedStdout: "Left: 131\nAverage: 170.0\nBust\nLeft: 131\nAverage: 56.7\nBye", hidden: true }
      - { requirementId: tidy, stdin: " 41 \nAverage\nQUIT ", expectedStdout: "Left: 260\nAverage: 41.0\nBye" }
    hints:
      - 'Begin with the skeleton: `left = 301`, a `while True:` loop, and a branch for `quit`. Check it, then add one branch at a time.'
      - Test for the two commands, then for a bad score. In the `else`, add 1 to `turns` and compare the score with `left`.
      - A score passes `text.isdigit() and int(text) <= 180`. The average is `(301 - left) / max(turns, 1)`, which never divides by zero.

cards:
  - id: state
    stepId: play-it-on-paper
    front: What is a program's **state**?
    back: The values that it remembers as it runs, such as a score. Set them before the loop and update them inside it.
  - id: skeleton
    stepId: skeleton
    front: What do you write first in a program that takes commands?
    back: 'A skeleton: a loop that reads an answer and can quit. Each command then adds a branch.'
