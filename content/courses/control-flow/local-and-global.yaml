id: local-and-global
title: Local and global
xp: 10
introducedConcepts: [syntax:global]
steps:
  - id: private-notepad
    kind: code
    title: A private notepad
    body: |
      Each call gets a fresh notepad for its parameters and any variables it
      assigns. These are **local variables**, and the notepad is thrown away
      when the call ends.

      The part of a program where a name can be used is called its **scope**.
      The scope of `grams` is the function's body, so the last line fails. Only
      the returned value gets out.
    code: |
      def weigh_rice(people):
          grams = people * 75
          return grams

      print(weigh_rice(4))
      print(grams)
    expectedOutput: |
      300
    expectedError: "NameError: name 'grams' is not defined"

  - id: shared-noticeboard
    kind: code
    title: A shared noticeboard
    body: |
      A variable created outside every function is **global**. Any function can
      read it.

      That suits a **constant**: a setting that you never change while the
      program runs, named in capitals by custom.

      But **assigning** to a name inside a function makes a local variable,
      even if a global has the same name. So your functions can't overwrite
      anything outside by accident.

      ```diagram
      kind: stack
      hasVariables: true
      caption: Two separate variables are named total.
      ```
    code: |
      SERVICE_FEE = 2
      total = 500

      def add_fee(price):
          total = price + SERVICE_FEE
          return total

      print(add_fee(10))
      print(total)
    expectedOutput: |
      12
      500

  - id: same-name
    kind: quiz
    title: What does this print?
    body: Remember that a parameter is a local variable too.
    code: |
      def raise_volume(volume):
          volume += 5
          print(volume)

      volume = 3
      raise_volume(volume)
      print(volume)
    isOutputPrediction: true
    choices: ["8\n8", "8\n3", "3\n3", "3\n8"]
    correctIndex: 1
    explanation: There are two variables named `volume`. The local one starts at 3, becomes 8 and then disappears. The global one is never touched.
    choiceExplanations:
      - The names match, but are they the same variable?
      - ''
      - Line 3 is inside the function, just after the `+= 5`.
      - The call on line 6 prints before line 7 does.

  - id: match-the-scope
    kind: quiz
    format: match-pairs
    title: Local or global?
    body: What does each give once this program has run?
    code: |
      fee = 2
      total = 50
      def get_bill(cost):
          total = cost + fee
          return total

      paid = get_bill(7)
    pairs:
      - [paid, '9']
      - [total, '50']
      - [cost, NameError]
      - [get_bill(total), '52']
    explanation: The function's `total` and `cost` are local, and vanish when the call ends. The global `total` is untouched.

  - id: lost-result
    kind: exercise
    title: Rescue the result
    body: |
      This should turn a recipe's cups into millilitres, but it ends in a
      `NameError`. Make `convert_cups` **return** its answer, and make the code
      below it print what comes back. For `2`, print `500 ml`.
    starterCode: |
      def convert_cups(cups):
          volume = cups * 250

      cups = int(input("Cups: "))
      convert_cups(cups)
      print(volume, "ml")
    solution: |
      def convert_cups(cups):
          volume = cups * 250
          return volume

      cups = int(input("Cups: "))
      volume = convert_cups(cups)
      print(volume, "ml")
    incorrectSolutions:
      - |
        def convert_cups(cups):
            volume = cups * 250
            return volume

        convert_cups(int(input()))
        print(volume, "ml")
    tests:
      - { stdin: '2', expectedStdout: 500 ml }
      - { stdin: '1', testCode: 'print(convert_cups(3))', expectedStdout: '750' }
      - { stdin: '0', expectedStdout: 0 ml, hidden: true }
    expectedConcepts:
      anyOf: [syntax:return]
      noneOf: [syntax:global]
      message: That works. Can you get the answer out with `return` alone?
    hints:
      - '`volume` is local, so it has gone by the time the last line runs.'
      - Two changes are needed. The function must return the value, and the caller must keep it.
      - Add `return volume` to the body, and change the call to `volume = ...`.

  - id: global-statement
    kind: code
    title: Changing a global on purpose
    body: |
      A deli's ticket machine has to remember its number between calls. The
      line `global ticket` says "in this function, `ticket` means the global
      one", so assigning to it changes the original.

      Without that line, `ticket += 1` would try to add to a local variable that
      has no value yet. Python calls that an `UnboundLocalError`.

      > Tap **Try it** and delete the `global` line to meet that error.
    code: |
      ticket = 0

      def take_ticket():
          global ticket
          ticket += 1
          print("You are number", ticket)

      take_ticket()
      take_ticket()
    expectedOutput: |
      You are number 1
      You are number 2

  - id: step-counter
    kind: exercise
    title: Fix the step counter
    body: |
      `add_steps` should add its argument to the global variable `steps`, but
      calling it causes an error. Fix the function.

      After `add_steps(400)` and `add_steps(250)`, the global `steps` should be
      `650`.
    starterCode: |
      steps = 0

      def add_steps(count):
          steps += count
    solution: |
      steps = 0

      def add_steps(count):
          global steps
          steps += count
    incorrectSolutions:
      - |
        steps = 0

        def add_steps(count):
            steps = 0
            steps += count
    tests:
      - testCode: |
          steps = 0
          add_steps(400)
          add_steps(250)
          print(steps)
        expectedStdout: '650'
      - testCode: |
          steps = 9000
          add_steps(1000)
          print(steps)
        expectedStdout: '10000'
      - testCode: |
          steps = 12
          add_steps(0)
          print(steps)
        expectedStdout: '12'
        hidden: true
    hints:
      - Because the body assigns to `steps`, Python treats that name as local.
      - Tell Python that you mean the variable outside the function.
      - Make `global ...` the first line of the body.

  - id: use-sparingly
    kind: text
    title: Use it sparingly
    body: |
      If any function might change a variable, then every function is a suspect
      when its value goes wrong. Most of the time it is clearer to pass the value
      in and return the new one:

      ```python
      def add_steps(total, count):
          return total + count

      steps = 0
      steps = add_steps(steps, 400)
      print(steps)
      ```

      ```output
      400
      ```

      Now the change is in plain sight, on the line that makes the call.

  - id: who-needs-global
    kind: quiz
    title: Which line needs global?
    body: '`score` is a global variable. Each of these is the only line in a function. Which fails unless you add `global score`?'
    choices: ['`print(score)`', '`return score + 1`', '`score -= 1`', '`bonus = score * 2`']
    correctIndex: 2
    explanation: Only that line assigns to `score`. Reading a global needs no special permission.
    choiceExplanations:
      - Any function may read a global.
      - That works out a new value, but `score` itself stays as it was.
      - ''
      - That line does assign, but to which name?

cards:
  - id: local-variable
    stepId: private-notepad
    front: Where can you use a variable that was created inside a function?
    back: Only inside that function. It is local, and disappears when the call ends.
  - id: when-global
    stepId: global-statement
    front: When does a function need the `global` statement?
    back: When it assigns to a global variable. Just reading one doesn't need it.
  - id: constant
    stepId: shared-noticeboard
    front: What does a name in capitals, such as `MAX_GUESTS`, tell a reader?
    back: It is a constant, a value that isn't meant to change while the program runs.
