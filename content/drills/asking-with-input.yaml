id: asking-with-input
items:
  - id: ask-for-a-pet
    format: fill-gaps
    body: Ask for a pet's name, then use it. Someone types `Rex`.
    code: |
      pet = ____("Pet? ")
      print("Good dog,", ____)
    stdin: Rex
    answer: [input, pet]
    distractors: [print, '"pet"', Rex]
    expectedOutput: "Pet? Rex\nGood dog, Rex"
    explanation: '`input` returns what was typed, and the variable keeps it for later.'

  - id: ask-then-answer
    format: order-lines
    body: Ask about a journey. Someone types `Ely`, then `Rye`.
    code: |
      start = input("From? ")
      stop = input("To? ")
      print(start, "to", stop)
    stdin: "Ely\nRye"
    expectedOutput: "From? Ely\nTo? Rye\nEly to Rye"
    explanation: Python waits at each `input` in turn. An answer can be printed only after it has been read.

  - id: unkept-size
    format: select-line
    body: This should repeat the customer's own order. They type `tea`, then `large`.
    code: |
      size = "small"
      drink = input("Drink? ")
      input("Size? ")
      print(size, drink)
    stdin: "tea\nlarge"
    expectedOutput: "Drink? tea\nSize? large\nlarge tea"
    actualOutput: "Drink? tea\nSize? large\nsmall tea"
    corrections:
      - { line: 3, code: 'size = input("Size? ")' }
    explanation: An answer is lost unless you assign it to a variable, so `size` kept its old value.

  - id: prompt-without-a-question
    format: select-line
    body: This should ask for a town. The answer will be `Hull`.
    code: |
      town = print("Town? ")
      weather = "Rain"
      print(weather, "in", town)
    stdin: Hull
    expectedOutput: "Town? Hull\nRain in Hull"
    actualOutput: "Town?\nRain in None"
    corrections:
      - { line: 1, code: 'town = input("Town? ")' }
    explanation: '`print` only shows the question. `input` shows it, waits for an answer and returns it.'
