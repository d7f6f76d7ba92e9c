id: variables
title: Variables
xp: 10
introducedConcepts: [syntax:assignment]
steps:
  - id: name-a-value
    kind: text
    title: Give a value a name
    body: |
      You save a phone number under a name so that you never have to
      type it again. Programs do the same with numbers and strings.

      A **variable** is a name that stands for a value. You create one
      with `=`, which is called **assignment**. The name goes on the
      left and the value on the right.

      ```python
      guests = 8
      print(guests)
      ```

      ```output
      8
      ```

      > Read `=` as "is set to": guests is set to 8.

  - id: use-it-again
    kind: code
    title: Write it once, use it often
    body: |
      Once a variable exists, you can use its name wherever you would
      have written the value. An assignment prints nothing by itself.

      ```diagram
      kind: objects
      names: [host, guests]
      caption: Each name points to its value. Python labels a string "str" and a whole number "int".
      ```

      The assignment has to come first. Use a name before it has a value
      and you get a NameError.

      > Four more people are coming. Tap Try it, change the 8 to 12, and watch both amounts follow.
    code: |
      host = "Imani"
      guests = 8
      print("Dinner with", host)
      print("Plates:", guests)
      print("Dumplings:", guests * 5)
    expectedOutput: |
      Dinner with Imani
      Plates: 8
      Dumplings: 40

  - id: name-or-string
    kind: quiz
    title: What does this print?
    body: Notice where the quotes are, and where they aren't.
    code: |
      city = "Lagos"
      print("city", city)
    isOutputPrediction: true
    choices: ['Lagos Lagos', 'city city', 'Lagos city', 'city Lagos']
    correctIndex: 3
    explanation: With quotes, `"city"` is just a four-letter string. Without them, `city` is the variable, and Python uses its value.
    choiceExplanations:
      - The first argument is in quotes. Python doesn't look for variables inside an ordinary string.
      - The second argument has no quotes, so Python treats it as a name.
      - Arguments are printed in order. Which of the two has the quotes?
      - ''

  - id: create-two
    kind: exercise
    title: Fill in the vet's record
    body: |
      The last line uses two variables that don't exist yet. Above it,
      set `pet` to the string `Milo` and `age` to the number 3, so that
      the program prints:

      ```output
      Milo is 3
      ```

      **Check** looks at your variables as well as the output.
    starterCode: |
      # Assign pet and age here

      print(pet, "is", age)
    solution: |
      # Assign pet and age here
      pet = "Milo"
      age = 3
      print(pet, "is", age)
    incorrectSolutions:
      - |
        pet = Milo
        age = 3
        print(pet, "is", age)
      - |
        print(pet, "is", age)
        pet = "Milo"
        age = 3
      - |
        pet = "Milo"
        age = "3"
        print(pet, "is", age)
    tests:
      - { expectedStdout: Milo is 3 }
      - { testCode: 'print(pet, age + 1)', expectedStdout: Milo 4 }
    hints:
      - You need two assignments, each on its own line, before the `print`.
      - Write the name, then `=`, then the value. A string needs quotes and a number doesn't.
      - 'The first is `pet = "Milo"`. The second starts `age =`.'

  - id: store-a-result
    kind: code
    title: Keep an answer for later
    body: |
      The right-hand side of `=` can be a calculation. Python works it
      out first, then gives the name to the answer.

      This lets you solve a problem in small steps, each with a name
      that says what it is.
    code: |
      nights = 3
      rate = 70
      room = nights * rate
      total = room + 15
      print("Room:", room)
      print("With parking:", total)
    expectedOutput: |
      Room: 210
      With parking: 225

  - id: pick-assignment
    kind: quiz
    format: order-lines
    title: Count the eggs
    body: Eggs come in boxes of six, and 5 go into a cake. Work out how many are left.
    code: |
      boxes = 4
      eggs = boxes * 6
      left = eggs - 5
      print(left)
    expectedOutput: '19'
    explanation: Each line uses the name that the line before it assigns. A name has to have a value before you use it.

  - id: weekly-pay
    kind: exercise
    title: Work out the wages
    body: |
      Dev worked 32 hours at a rate of 14 an hour. Multiply the two
      variables and assign the answer to a new one called `pay`. Then
      use it to print:

      ```output
      Pay: 448
      ```
    starterCode: |
      hours = 32
      rate = 14
    solution: |
      hours = 32
      rate = 14
      pay = hours * rate
      print("Pay:", pay)
    incorrectSolutions:
      - |
        hours = 32
        rate = 14
        pay = hours * rate
        print("Pay:", "pay")
      - |
        hours = 32
        rate = 14
        print("Pay: 448")
    expectedConcepts:
      anyOf: [syntax:arithmetic]
      message: That works. Can you have Python multiply `hours` by `rate`?
    tests:
      - { expectedStdout: 'Pay: 448' }
      - { testCode: print(pay), expectedStdout: '448' }
    hints:
      - Add two lines, one to calculate and one to print.
      - The first starts `pay =` and multiplies with `*`. The second gives `print` a label and the variable.
      - Write `pay = hours * rate`, then `print("Pay:", ...)` with no quotes around the variable.

cards:
  - id: create-variable
    stepId: name-a-value
    front: How do you create a variable called `price` with the value 20?
    back: '`price = 20`. The name goes on the left of `=` and the value on the right.'
  - id: quotes-or-not
    stepId: name-or-string
    front: How do `print(total)` and `print("total")` differ?
    back: The first shows the value of the variable `total`. The second shows the word itself.
  - id: right-side-first
    stepId: store-a-result
    front: In `cost = 3 * 4`, what does Python do first?
    back: It works out the right-hand side. Then it assigns the answer, `12`, to `cost`.
