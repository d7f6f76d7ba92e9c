id: asking-with-input
title: Asking with input()
xp: 10
introducedConcepts: [builtin:input]
steps:
  - id: ask-a-question
    kind: code
    title: A program that listens
    body: |
      So far, your programs have done the same thing on every run. The
      `input` function lets them ask a question.

      It shows a message, called the **prompt**, and waits for someone to
      type an answer. Then it **returns** that answer: it hands it back
      to your code, ready to be assigned to a variable.

      > In this run, someone typed Priya. Tap Try it, then Run, and give your own name.
    code: |
      name = input("Your name? ")
      print("Lovely to meet you,", name)
    stdin: Priya
    expectedOutput: |
      Your name? Priya
      Lovely to meet you, Priya

  - id: what-is-stored
    kind: quiz
    title: What gets stored?
    body: This line runs, and the customer types `tea`. What is the value of `drink` now?
    code: |
      drink = input("Your order? ")
    choices: ['`"Your order? "`', '`"Your order? tea"`', '`"tea"`', '`"drink"`']
    correctIndex: 2
    explanation: '`input` returns only what was typed. The prompt is shown on the screen, but it is not stored.'
    choiceExplanations:
      - That is the prompt, which you give to `input`. What does `input` give back?
      - That is how the screen looks, but the customer typed only part of it.
      - ''
      - That is the name of the variable, not its value.

  - id: destination
    kind: exercise
    title: Where to?
    body: |
      This ticket machine asks for a city. Add a line that prints
      `Ticket to` followed by the answer. If someone types `Bath`, print:

      ```output
      Ticket to Bath
      ```

      With **Run**, you type the answer yourself. **Check** types several
      different cities for you, so your code has to work for any of them.
      One is a **hidden** test, whose expected output you aren't shown.
    starterCode: |
      city = input("Where to? ")
    solution: |
      city = input("Where to? ")
      print("Ticket to", city)
    incorrectSolutions:
      - |
        city = input("Where to? ")
        print("Ticket to Bath")
      - |
        city = input("Where to? ")
        print("Ticket to city")
    tests:
      - { stdin: Bath, expectedStdout: Ticket to Bath }
      - { stdin: Glasgow, expectedStdout: Ticket to Glasgow }
      - { stdin: St Albans, expectedStdout: Ticket to St Albans, hidden: true }
    hints:
      - You can't know the city in advance, but the variable `city` will hold it.
      - 'Give `print` two arguments: a string and the variable.'
      - 'Write `print("Ticket to", ...)` with the variable in place of the dots.'

  - id: several-questions
    kind: code
    title: One question at a time
    body: |
      Each call to `input` reads one answer, so two questions need two
      calls and two variables. Python waits at the first before it moves
      on to the second.

      Notice the space at the end of each prompt. Without it, the answer
      would be squashed up against the question.
    code: |
      dish = input("Dish: ")
      side = input("Side: ")
      print("One", dish, "with", side)
    stdin: |
      curry
      rice
    expectedOutput: |
      Dish: curry
      Side: rice
      One curry with rice

  - id: lost-answer
    kind: quiz
    format: fill-gaps
    title: Keep the answer
    body: Ask for a colour, then repeat it back. The customer types `teal`.
    code: |
      ____ = ____("Colour: ")
      print("You chose", ____)
    answer: [colour, input, colour]
    distractors: ['"colour"', print]
    expectedOutput: |
      Colour: teal
      You chose teal
    stdin: teal
    explanation: '`input` returns the answer, and assigning it to `colour` keeps it. Without quotes, the name stands for that answer.'

  - id: fix-fixture
    kind: exercise
    title: Playing themselves
    body: |
      This program asks for the home team and then the away team, but it
      announces the same team twice. Fix it. For `Ghana` and `Wales`,
      print:

      ```output
      Ghana v Wales
      ```
    starterCode: |
      team = input("Home: ")
      team = input("Away: ")
      print(team, "v", team)
    solution: |
      home = input("Home: ")
      away = input("Away: ")
      print(home, "v", away)
    incorrectSolutions:
      - |
        team = input("Home: ")
        away = input("Away: ")
        print(team, "v", team)
    tests:
      - { stdin: "Ghana\nWales", expectedStdout: Ghana v Wales }
      - { stdin: "Japan\nChile", expectedStdout: Japan v Chile }
      - { stdin: "New Zealand\nFiji", expectedStdout: New Zealand v Fiji, hidden: true }
    hints:
      - A variable has one value at a time, so the second answer replaces the first.
      - Give each answer a variable of its own, and use both on the last line.
      - 'Change line 2 to `away = input("Away: ")`, then finish with `print(team, "v", ...)`.'

  - id: gift-tag
    kind: exercise
    title: Write a gift tag
    body: |
      Ask who a present is for, and then who it is from. For the answers
      `Kofi` and `Elsa`, print:

      ```output
      To Kofi from Elsa
      ```

      Word the two prompts however you like. **Check** always ignores the
      prompt inside `input`, and marks only what you `print`.
    starterCode: ''
    solution: |
      friend = input("For: ")
      sender = input("From: ")
      print("To", friend, "from", sender)
    incorrectSolutions:
      - |
        name = input("For: ")
        name = input("From: ")
        print("To", name, "from", name)
    tests:
      - { stdin: "Kofi\nElsa", expectedStdout: To Kofi from Elsa }
      - { stdin: "Mum\nRavi", expectedStdout: To Mum from Ravi }
      - { stdin: "Dr Chen\nall of us", expectedStdout: To Dr Chen from all of us, hidden: true }
    hints:
      - You need three lines. Two of them ask, and one prints.
      - 'Keep each answer in its own variable, such as `friend = input("For: ")`. `for` and `from` are keywords, so they won''t do as names.'
      - 'The last line has four arguments: `print("To", friend, "from", ...)`.'

cards:
  - id: keep-an-answer
    stepId: ask-a-question
    front: How do you ask for someone's name and keep the answer?
    back: |
      Assign what `input` returns to a variable.

      ```python
      name = input("Your name? ")
      ```
  - id: prompt
    stepId: ask-a-question
    front: What is the string in the brackets of `input("Town? ")` for?
    back: It is the **prompt**, the message shown while the program waits for an answer.
  - id: returns
    stepId: ask-a-question
    front: What does it mean to say that a function **returns** a value?
    back: It hands the value back to your code, which can then store it or use it. `input` returns what was typed.
