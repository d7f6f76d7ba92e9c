id: moving-to-a-computer
title: Moving to a computer
xp: 10
introducedConcepts: [module:sys]
steps:
  - id: same-python
    kind: text
    title: It's the same Python
    body: |
      All that you've learnt works on a computer too, where your programs can change your
      real files, not just copies. You don't need one to finish this app, but when the
      day comes:

      1. Install Python, free from python.org. Linux usually has it already.
      2. Open a code editor. IDLE comes with that download, and Visual Studio Code is a
         popular next step.
      3. Save your program with a name ending in `.py`, such as `hello.py`.

      A program in a file like this is often called a **script**.

  - id: the-terminal
    kind: text
    title: Run it from the terminal
    body: |
      A **terminal** is a window where you type commands to the computer. Look for the
      app called Terminal or PowerShell.

      Use `cd`, "change directory", to go to where your script is. Then give Python its
      name:

      ```output
      cd Documents
      python3 hello.py
      ```

      On Windows, type `py` in place of `python3`.

      > If you see `>>>`, you've started Python with no script, and you're in a shell like the Playground's. Type `exit()` to get back out.

  - id: arguments
    kind: code
    title: Words after the name
    body: |
      Any words that you type after the script's name are **command-line arguments**:

      ```output
      python3 invite.py Noor Felix
      ```

      Python puts them in a list of strings, `sys.argv`, with the script's own name
      first. This example fills in the list just as that command would. In the Playground,
      tap **+**, then **Arguments**, to give real ones.
    code: |
      import sys

      # With real arguments, leave this line out
      sys.argv = ["invite.py", "Noor", "Felix"]

      print("Running", sys.argv[0])
      for name in sys.argv[1:]:
          print(f"Do come, {name}!")
    expectedOutput: |
      Running invite.py
      Do come, Noor!
      Do come, Felix!

  - id: which-argument
    kind: quiz
    format: match-pairs
    title: Read the arguments
    body: This is what `python3 tip.py 90 4` puts in `sys.argv`.
    code: |
      import sys

      sys.argv = "tip.py 90 4".split()
    pairs:
      - ['sys.argv[0]', '"tip.py"']
      - ['sys.argv[1]', '"90"']
      - ['int(sys.argv[1])', '90']
      - [len(sys.argv), '3']
    explanation: The script's own name comes first, and counts towards the length. Every argument is a string until you convert it.

  - id: usage-message
    kind: exercise
    title: A script with manners
    body: |
      `python3 hours.py 3` should print `180`, the number of minutes in 3 hours. Finish
      `print_minutes()`, which gets that whole number from `sys.argv`.

      Unless there is exactly one argument after the script's name, show this reminder with
      `print()` instead, and don't exit:

      ```output
      Usage: hours.py HOURS
      ```

      Run and Check fill in `sys.argv` and call the function for you.
    starterCode: |
      import sys

      def print_minutes():
          # Check sys.argv, then use it
          pass
    solution: |
      import sys

      def print_minutes():
          if len(sys.argv) != 2:
              print("Usage: hours.py HOURS")
          else:
              print(int(sys.argv[1]) * 60)
    incorrectSolutions:
      - |
        import sys
        def print_minutes():
            if len(sys.argv) != 1:
                print("Usage: hours.py HOURS")
            else:
                print(int(sys.argv[0]) * 60)
    tests:
      - testCode: |
          sys.argv = ["hours.py", "3"]
          print_minutes()
        expectedStdout: '180'
      - testCode: |
          sys.argv = ["hours.py"]
          print_minutes()
        expectedStdout: 'Usage: hours.py HOURS'
      - testCode: |
          sys.argv = ["hours.py", "24"]
          print_minutes()
          sys.argv = ["hours.py", "1", "2"]
          print_minutes()
        expectedStdout: "1440\nUsage: hours.py HOURS"
        hidden: true
    hints:
      - With one argument the list has two items, because the script's name comes first.
      - 'Print the reminder under `if len(sys.argv) != 2:`.'
      - Otherwise, print `int(sys.argv[1]) * 60`.

  - id: packages
    kind: text
    title: Other people's code
    body: |
      Beyond the standard library are **packages** that people share, such as `openpyxl`
      for spreadsheets. A tool called **pip** installs them. Give each project a
      **virtual environment**, a private directory for its packages:

      ```output
      python3 -m venv .venv
      source .venv/bin/activate
      pip install openpyxl
      ```

      Those commands create one, switch to it, and install into it. On Windows, the
      second is `.venv\Scripts\activate`.

      > This app has no pip. On a computer, check a package's spelling first, because anyone can publish one.

  - id: module-not-found
    kind: quiz
    title: A friend's script won't start
    body: 'On your computer, it stops at line 1 with `ModuleNotFoundError: No module named ''openpyxl''`. What should you do?'
    choices:
      - Add `pip install openpyxl` to the top of the script
      - Save an empty file called `openpyxl.py`
      - Type `pip install openpyxl` in the terminal
      - Install Python again
    correctIndex: 2
    explanation: The package is on your friend's computer but not on yours. Activate the project's virtual environment, install it, and run the script again.
    choiceExplanations:
      - That isn't Python code, so it would be a `SyntaxError`.
      - The import would work, but none of the functions that the script needs would be in it.
      - ''
      - Python itself is fine. This module isn't part of the standard library.

  - id: stop-early
    kind: exercise
    title: Stop with a clear message
    body: |
      People who use your script shouldn't have to read a traceback.
      `sys.exit("message")` shows the message and ends the program, by raising an
      exception called `SystemExit`.

      When the file is missing, make `load_report` exit with `Cannot find` and the file's
      name, as in `Cannot find june.txt`. Otherwise it still returns the text.
    inputFiles:
      may.txt: |
        Sales are up.
    starterCode: |
      import sys

      def load_report(filename):
          with open(filename) as file:
              return file.read()
    solution: |
      import sys

      def load_report(filename):
          try:
              with open(filename) as file:
                  return file.read()
          except FileNotFoundError:
              sys.exit(f"Cannot find {filename}")
    incorrectSolutions:
      - |
        def load_report(filename):
            try:
                with open(filename) as file:
                    return file.read()
            except FileNotFoundError:
                print("Cannot find", filename)
    tests:
      - testCode: |
          try:
              load_report("june.txt")
          except SystemExit as error:
              print("Exited:", error)
        expectedStdout: 'Exited: Cannot find june.txt'
      - { testCode: 'print(load_report("may.txt"))', expectedStdout: Sales are up. }
      - testCode: |
          try:
              load_report("notes.md")
          except SystemExit as error:
              print("Exited:", error)
        expectedStdout: 'Exited: Cannot find notes.md'
        hidden: true
    hints:
      - Catch the exception that a missing file raises, and exit from the `except` block.
      - 'Put the `with` inside a `try`, followed by `except FileNotFoundError:`.'
      - '`sys.exit()` takes just one argument, so write `sys.exit(f"Cannot find {filename}")`.'

cards:
  - id: run-a-script
    stepId: the-terminal
    front: Which terminal command runs the script `hello.py`?
    back: '`python3 hello.py`, or `py hello.py` on Windows.'
  - id: argv-contents
    stepId: which-argument
    front: After `python3 share.py 90 4`, what is in `sys.argv`?
    back: '`["share.py", "90", "4"]`. The script''s name comes first, and every item is a string.'
  - id: what-is-pip
    stepId: packages
    front: What does **pip** do?
    back: It installs packages that aren't in the standard library. You run it in a terminal, not in your code.
  - id: exit-with-message
    stepId: stop-early
    front: How do you end a script early with an error message and no traceback?
    back: '`sys.exit("Your message")`'
