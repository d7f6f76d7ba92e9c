id: naming-things
title: Naming things
xp: 10
steps:
  - id: names-explain
    kind: text
    title: Names tell the story
    body: |
      What is this line for?

      ```python
      c = a * b
      ```

      It could be anything. Here it is again with different names:

      ```python
      fuel_cost = litres * litre_price
      ```

      Python is equally happy with both, but people aren't. You will read
      your code far more often than you write it, so choose names that
      say what each value means.

  - id: naming-rules
    kind: text
    title: What Python allows
    body: |
      You can invent almost any name, within three rules:

      - Use only letters, digits and the **underscore**, `_`. Spaces and dashes aren't allowed.
      - Don't start with a digit. `line2` is fine, but `2line` is not.
      - Don't use a **keyword**, one of the few words that Python reserves for itself, such as `if`, `for`, `from` and `class`.

      Break one of these and you get a SyntaxError.

      > No need to memorise the keywords. The editor shows them in a different colour.

  - id: spot-valid-name
    kind: quiz
    format: select-line
    title: Find the invalid name
    body: Python refuses one of these names, so nothing runs.
    code: |
      driver_1 = "Mina"
      2nd_driver = "Yusuf"
      van2 = "blue"
      print("Rota saved")
    expectedOutput: Rota saved
    actualOutput: SyntaxError
    corrections:
      - { line: 2, code: driver_2 = "Yusuf" }
    explanation: A name may contain digits, but it can't start with one. `driver_2` would do.

  - id: fix-invalid-names
    kind: exercise
    title: Two names to mend
    body: |
      Python refuses both of the names in this leisure centre timetable.
      Choose names that it allows, and change them everywhere they
      appear. The program should print:

      ```output
      Yoga at 6
      ```
    starterCode: |
      class = "Yoga"
      start time = 6
      print(class, "at", start time)
    solution: |
      class_name = "Yoga"
      start_time = 6
      print(class_name, "at", start_time)
    incorrectSolutions:
      - |
        class = "Yoga"
        start_time = 6
        print(class, "at", start_time)
    tests:
      - { expectedStdout: Yoga at 6 }
    hints:
      - One name is a keyword. The other has a space in it.
      - An underscore can replace a space. A keyword is fine as part of a longer name.
      - Try `class_name` and `start_time`, and remember to change line 3 as well.

  - id: snake-case
    kind: code
    title: Capitals count
    body: |
      Names are **case-sensitive**: a capital letter and a small one
      count as different. The two names below belong to two separate
      variables, which is a mix-up waiting to happen.

      ```diagram
      kind: objects
      names: [seats_left, Seats_Left]
      ```

      To avoid it, Python programmers write variables in small letters,
      with underscores between the words: `seats_left`. The style is
      called **snake case**.

      > Snake case. I couldn't have named it better myself.
    code: |
      seats_left = 40
      Seats_Left = 2
      print(seats_left)
      print(Seats_Left)
    expectedOutput: |
      40
      2

  - id: predict-case
    kind: quiz
    title: What does this print?
    code: |
      points = 10
      Points = 50
      points += 1
      print(points)
    isOutputPrediction: true
    choices: ['51', '11', '61', 'NameError']
    correctIndex: 1
    explanation: Line 2 creates a separate variable. `points` goes from 10 to 11, and `Points` is never used.
    choiceExplanations:
      - Compare the names on lines 1 and 2, letter by letter.
      - ''
      - Only line 3 adds anything, and it adds 1.
      - Every name here is given a value before it is used.

  - id: names-already-taken
    kind: code
    title: Leave print its name
    body: |
      `print` isn't a keyword, so Python lets you use it as a variable.
      Don't! The name then stands for your value, and no longer for the
      function.

      Line 2 here tries to call the number 25. In plain words, the error
      says "a whole number isn't a function". A name such as `print_count`
      avoids the clash.
    code: |
      print = 25
      print("Photos ordered")
    expectedError: "TypeError: 'int' object is not callable"

  - id: silent-misspelling
    kind: exercise
    title: The missing discount
    body: |
      A coat costs 80, with 15 off in the sale. This program shows no
      error, but it still charges the full price. Find out why, and make
      it print:

      ```output
      To pay: 65
      ```
    starterCode: |
      coat_price = 80
      discount = 15
      coat_Price = coat_price - discount
      print("To pay:", coat_price)
    solution: |
      coat_price = 80
      discount = 15
      coat_price = coat_price - discount
      print("To pay:", coat_price)
    incorrectSolutions:
      - |
        coat_price = 80
        discount = 15
        coat_Price -= discount
        print("To pay:", coat_price)
    tests:
      - { expectedStdout: 'To pay: 65' }
    hints:
      - The program was meant to have two variables. Count how many it really has.
      - Names are case-sensitive, so line 3 creates a new variable by accident.
      - On line 3, change the capital `P` to a small one.

cards:
  - id: digit-first
    stepId: naming-rules
    front: Why can't `1st_prize` be the name of a variable?
    back: A name can't start with a digit. `first_prize` and `prize_1` are both fine.
  - id: case-sensitive
    stepId: snake-case
    front: Are `total` and `Total` the same variable?
    back: No. Names in Python are case-sensitive.
  - id: snake-case
    stepId: snake-case
    front: How would a Python programmer write "date of birth" as a variable name?
    back: '`date_of_birth`, in snake case: small letters, with underscores between the words.'
