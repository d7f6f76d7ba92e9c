id: types-of-values
title: Types of values
xp: 10
introducedConcepts: [builtin:type, syntax:boolean]
steps:
  - id: four-types
    kind: text
    title: Four kinds of value
    body: |
      A form has boxes for words, boxes for numbers and boxes to tick.
      Python's values come in different kinds too, called **types**.

      - `str` is a string, such as `"Oslo"`.
      - `int` is an **integer**, or whole number, such as `42` or `-3`.
      - `float` is a number with a decimal point, such as `1.75`.
      - `bool` is a **Boolean**, a yes-or-no value. There are only two, `True` and `False`, written with a capital and no quotes.

  - id: ask-the-type
    kind: code
    title: Ask Python
    body: |
      The `type` function returns the type of any value. To see the
      answer, put the call inside `print`. Python works from the inner
      brackets outwards.

      In the output, "class" is another word for type. The part to read
      is in the quotes.
    code: |
      weight = 2.5
      is_fragile = True
      print(type("Vase"))
      print(type(3))
      print(type(weight))
      print(type(is_fragile))
    expectedOutput: |
      <class 'str'>
      <class 'int'>
      <class 'float'>
      <class 'bool'>

  - id: price-in-quotes
    kind: quiz
    title: What does this print?
    code: |
      price = "4.99"
      print(type(price))
    isOutputPrediction: true
    choices: ["<class 'float'>", "<class 'int'>", '4.99', "<class 'str'>"]
    correctIndex: 3
    explanation: Anything in quotes is a string, however much it looks like a number.
    choiceExplanations:
      - There is a decimal point, but look at what surrounds the value.
      - An `int` is a whole number, with nothing around it.
      - That is what `print(price)` would show. This line asks for the type.
      - ''

  - id: fix-the-types
    kind: exercise
    title: Fix the hotel booking
    body: |
      Every value in this booking is a string. Leave `guest` alone, but
      make `nights` the int 2, `rate` the float 79.5 and `is_paid` the
      Boolean `True`.

      You don't need a `print`. **Run** and **Check** will show the guest
      and the three types for you. For `Ines`, you should see:

      ```output
      Ines
      <class 'int'>
      <class 'float'>
      <class 'bool'>
      ```
    starterCode: |
      guest = input("Guest: ")
      nights = "2"
      rate = "79.5"
      is_paid = "true"
    solution: |
      guest = input("Guest: ")
      nights = 2
      rate = 79.5
      is_paid = True
    incorrectSolutions:
      - |
        guest = input("Guest: ")
        nights = 2
        rate = 79.5
        is_paid = true
      - |
        guest = input("Guest: ")
        nights = 2
        rate = 79.5
        is_paid = "True"
    tests:
      - stdin: Ines
        testCode: |
          print(guest)
          print(type(nights))
          print(type(rate))
          print(type(is_paid))
        expectedStdout: |
          Ines
          <class 'int'>
          <class 'float'>
          <class 'bool'>
      - stdin: Callum
        testCode: print(guest, nights * rate)
        expectedStdout: Callum 159.0
      - stdin: Zara
        testCode: print(guest, nights, rate, is_paid)
        expectedStdout: Zara 2 79.5 True
        hidden: true
    hints:
      - Python tells a value's type from the way it is written.
      - It is the quotes that make these values strings. A Boolean also needs a capital letter.
      - 'Line 2 becomes `nights = 2` and line 4 becomes `is_paid = True`. Line 3 is up to you.'

  - id: type-decides
    kind: code
    title: Why types matter
    body: |
      The type decides what an operator does. Between two numbers, `+`
      adds. Between two strings, it joins them end to end, which Python
      calls **concatenating**.

      With one of each, Python won't guess which you meant. It stops with
      a **TypeError**: a value was the wrong type for the job.
    code: |
      print(20 + 5)
      print("20" + "5")
      print("20" + 5)
    expectedOutput: |
      25
      205
    expectedError: 'TypeError: can only concatenate str (not "int") to str'

  - id: input-is-text
    kind: code
    title: Answers are always strings
    body: |
      Here is something that catches every beginner. Whatever is typed,
      `input` returns a string, even when the answer is all digits.

      That suits a phone number, which you'd never do sums with. It's
      less helpful for an age.

      > The next lesson shows you how to turn that string into a number.
    code: |
      age = input("Age: ")
      print(type(age))
    stdin: '34'
    expectedOutput: |
      Age: 34
      <class 'str'>

  - id: add-two-answers
    kind: quiz
    title: How many are coming?
    body: Someone types `2` and then `3`. What does the last line do?
    code: |
      adults = input("Adults: ")
      children = input("Children: ")
      print(adults + children)
    stdin: "2\n3"
    choices: ['It prints `5`', 'It prints `23`', 'It prints `2 3`', 'It causes a TypeError']
    correctIndex: 1
    explanation: Both answers are strings, so `+` joins `"2"` and `"3"`. That is going to be a crowded table.
    choiceExplanations:
      - That would need two numbers. Which type does `input` return?
      - ''
      - A comma in `print` would add a space, but this line uses `+`.
      - That happens when `+` gets a string and a number. These two values have the same type.

  - id: match-the-types
    kind: quiz
    format: match-pairs
    title: Let the type decide
    pairs:
      - ['4 + 1', '5']
      - ['"4" + "1"', '"41"']
      - ['4.0 + 1', '5.0']
      - ['"4" + 1', TypeError]
    explanation: Numbers add, and a float in the sum makes the answer a float. Two strings join, and one of each is a TypeError.

  - id: fix-phone-number
    kind: exercise
    title: Fix the phone number
    body: |
      Every phone number in an office is 555 followed by an extension.
      This program should join the two, but it stops with a TypeError.
      Fix it. For the extension `0142`, print:

      ```output
      5550142
      ```
    starterCode: |
      prefix = 555
      extension = input("Extension: ")
      print(prefix + extension)
    solution: |
      prefix = "555"
      extension = input("Extension: ")
      print(prefix + extension)
    incorrectSolutions:
      - |
        prefix = 555
        extension = input("Extension: ")
        print(prefix, extension)
    tests:
      - { stdin: '0142', expectedStdout: '5550142' }
      - { stdin: '0199', expectedStdout: '5550199' }
      - { stdin: '0107', expectedStdout: '5550107', hidden: true }
    hints:
      - What is the type of `prefix`? And of `extension`?
      - For `+` to join two values, both must be strings.
      - On line 1, put quotes around `555`.

cards:
  - id: int-or-float
    stepId: four-types
    front: '`7` is an `int`. What type is `7.0`?'
    back: A `float`. A number written with a decimal point is always a float.
  - id: booleans
    stepId: four-types
    front: What are the only two values of the type `bool`?
    back: '`True` and `False`, with a capital letter and no quotes.'
  - id: find-type
    stepId: ask-the-type
    front: How do you see the type of the value in the variable `size`?
    back: '`print(type(size))`'
  - id: input-type
    stepId: input-is-text
    front: Someone answers `input()` by typing `42`. What type of value does it return?
    back: A string, `"42"`. `input` always returns a `str`.
