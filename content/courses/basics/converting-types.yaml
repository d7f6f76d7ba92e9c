id: converting-types
title: Converting types
xp: 10
introducedConcepts: [builtin:int, builtin:float, builtin:str]
steps:
  - id: string-to-int
    kind: code
    title: From text to number
    body: |
      `input` gives you a string, and you can't do sums with a string.
      First you have to **convert** it: make a matching value of another
      type.

      The `int` function takes a string of digits, such as `"34"`, and
      returns the integer `34`.

      ```diagram
      kind: objects
      names: [answer, age]
      highlight: [age]
      caption: One is text. The other is a number.
      ```
    code: |
      answer = input("Age: ")
      age = int(answer)
      print("Next birthday:", age + 1)
    stdin: '34'
    expectedOutput: |
      Age: 34
      Next birthday: 35

  - id: conversion-not-kept
    kind: quiz
    title: What does this print?
    body: '`int` returns a new value. Watch what happens to it here.'
    code: |
      laps = "4"
      int(laps)
      print(laps + laps)
    isOutputPrediction: true
    choices: ['8', '4', '44', 'TypeError']
    correctIndex: 2
    explanation: Line 2 makes the number 4 but doesn't keep it, so `laps` is still a string. `laps = int(laps)` would keep it.
    choiceExplanations:
      - That would need `laps` to be a number. Does line 2 assign anything?
      - The last line uses `laps` twice.
      - ''
      - Both sides of the `+` have the same type, so Python is happy with it.

  - id: convert-in-order
    kind: quiz
    format: order-lines
    title: Convert, then calculate
    body: A recipe is being doubled, and someone types `3` for the eggs.
    code: |
      eggs = input("Eggs: ")
      eggs = int(eggs)
      eggs += eggs
      print(eggs)
    expectedOutput: |
      Eggs: 3
      6
    stdin: '3'
    explanation: Convert before you calculate. While `eggs` is still a string, adding it to itself makes `"33"`.

  - id: ask-and-convert
    kind: exercise
    title: Ask and convert in one go
    body: |
      You can put `input` inside `int`, as line 1 does here. Python asks
      first, then converts the answer.

      This program should turn a film's length into minutes, but line 2
      is unfinished. Fix it. For `2` hours and `15` minutes, print:

      ```output
      135 minutes
      ```
    starterCode: |
      hours = int(input("Hours: "))
      minutes = input("Minutes: ")
      total = hours * 60 + minutes
      print(total, "minutes")
    solution: |
      hours = int(input("Hours: "))
      minutes = int(input("Minutes: "))
      total = hours * 60 + minutes
      print(total, "minutes")
    incorrectSolutions:
      - |
        hours = int(input("Hours: "))
        minutes = input(int("Minutes: "))
        total = hours * 60 + minutes
        print(total, "minutes")
    tests:
      - { stdin: "2\n15", expectedStdout: 135 minutes }
      - { stdin: "1\n38", expectedStdout: 98 minutes }
      - { stdin: "0\n45", expectedStdout: 45 minutes, hidden: true }
    hints:
      - '`minutes` is still a string when line 3 tries to add it.'
      - Wrap the whole `input(...)` call in `int(...)`.
      - 'Line 2 starts `minutes = int(input(` and ends with two closing brackets.'

  - id: string-to-float
    kind: code
    title: When it might have a decimal point
    body: |
      Use `int` for things that you count, like people. For things that
      you measure, like weight, distance or money, use the `float`
      function.

      It accepts whole numbers too: `float("3")` returns `3.0`.
    code: |
      kilos = float(input("Kilos: "))
      print("Grams:", kilos * 1000)
    stdin: '1.25'
    expectedOutput: |
      Kilos: 1.25
      Grams: 1250.0

  - id: value-error
    kind: code
    title: Not everything converts
    body: |
      When you give `int` a string, it has to be a whole number written in
      digits. `"ten"` won't do, and nor will `"9.5"`.

      The result is a **ValueError**. A string was an acceptable type, but
      this particular value was no use.

      > "Invalid literal for int() with base 10" just means "this text isn't an ordinary whole number".
    code: |
      size = int(input("Shoe size: "))
      print("Looking for size", size)
    stdin: '9.5'
    expectedOutput: |
      Shoe size: 9.5
    expectedError: "ValueError: invalid literal for int() with base 10: '9.5'"

  - id: other-conversions
    kind: code
    title: Two more conversions
    body: |
      The `str` function goes the other way, and makes a string from any
      value. That lets you join a number to some text with `+`.

      You can also give `int` a float instead of a string. It drops
      everything after the decimal point, and never rounds up.
    code: |
      row = 14
      print("Seat " + str(row) + "C")

      years = 17.9
      print("Age", int(years))
    expectedOutput: |
      Seat 14C
      Age 17

  - id: pick-conversion
    kind: quiz
    format: fill-gaps
    title: Convert there and back
    body: Show how far a temperature is above 37 degrees.
    code: |
      text = "38.5"
      rise = ____(text) - 37
      print("Up " + ____(rise))
    answer: [float, str]
    distractors: [int, type]
    expectedOutput: Up 1.5
    explanation: The text has a decimal point, so it needs `float`. The answer has to be a string again before `+` can join it.

  - id: pool-distance
    kind: exercise
    title: How far did you swim?
    body: |
      Ask for the length of a pool in metres, which may have a decimal
      point. Then ask how many lengths were swum, which is a whole
      number. Print the distance as a float. For `12.5` and `10`, print:

      ```output
      125.0
      ```
    starterCode: ''
    solution: |
      metres = float(input("Pool: "))
      lengths = int(input("Lengths: "))
      print(metres * lengths)
    incorrectSolutions:
      - |
        metres = int(input("Pool: "))
        lengths = int(input("Lengths: "))
        print(metres * lengths)
      - |
        metres = input("Pool: ")
        lengths = int(input("Lengths: "))
        print(metres * lengths)
    tests:
      - { stdin: "12.5\n10", expectedStdout: '125.0' }
      - { stdin: "25\n32", expectedStdout: '800.0' }
      - { stdin: "33.5\n3", expectedStdout: '100.5', hidden: true }
    hints:
      - Read two answers, convert each to a number, then multiply them.
      - The first answer needs `float` and the second needs `int`.
      - 'Start with `metres = float(input("Pool: "))` and finish with `print(metres * lengths)`.'

cards:
  - id: read-whole-number
    stepId: ask-and-convert
    front: How do you ask for a whole number, ready to use in a calculation?
    back: |
      Put `input` inside `int`.

      ```python
      age = int(input("Age: "))
      ```
  - id: int-of-decimal-string
    stepId: value-error
    front: What happens when Python runs `int("2.5")`?
    back: It stops with a `ValueError`, because the string is not a whole number. Use `float("2.5")`.
  - id: int-of-float
    stepId: other-conversions
    front: What does `int(3.99)` return?
    back: '`3`. It drops everything after the decimal point.'
  - id: number-to-string
    stepId: other-conversions
    front: How do you turn the number `12` into the string `"12"`?
    back: '`str(12)`'
