id: objects-everywhere
title: Objects everywhere
xp: 10
introducedConcepts: [builtin:isinstance]
steps:
  - id: data-and-behaviour
    kind: text
    title: You already use objects
    body: |
      A string holds some letters, and it knows how to turn them into
      capitals. A list holds items, and it knows how to sort them.

      A bundle of data and the things you can do with it is called an
      **object**. Every value in Python is one.

      An object's type, also called its **class**, decides what it can
      do. `str` and `list` are classes. In this course you will design
      your own: a `Ticket`, a `Recipe`, a `BankAccount`.

  - id: instances
    kind: code
    title: One class, many objects
    body: |
      `"leeds"` and `"york"` are two objects of one class. We say that
      each is an **instance** of `str`.

      They hold different data but offer the same **methods**, the
      functions that you call with a dot. A list belongs to another
      class, so it has other methods.
    code: |
      home = "leeds"
      work = "york"
      print(type(home))
      print(home.title(), work.title())

      stops = [work, home]
      print(type(stops))
      stops.sort()
      print(stops)
    expectedOutput: |
      <class 'str'>
      Leeds York
      <class 'list'>
      ['leeds', 'york']

  - id: borrowed-method
    kind: quiz
    format: select-line
    title: A borrowed method
    body: Asking an object for a method that its class doesn't have causes an `AttributeError`. This should print the last guest in small letters.
    code: |
      guest = "amara"
      guests = [guest.title()]
      guests.append("BEN")
      print(guests.lower())
    expectedOutput: ben
    actualOutput: AttributeError
    corrections:
      - { line: 4, code: 'print(guests[-1].lower())' }
    explanation: '`lower()` belongs to strings, and `guests` is a list. `guests[-1].lower()` would ask one of the strings inside it.'

  - id: asking-the-class
    kind: code
    title: Is it one of these?
    body: |
      `isinstance(value, SomeClass)` asks whether a value is an instance
      of that class, and answers `True` or `False`.

      Write the class with no quotes and no brackets after it. To accept
      any of several classes, put them in a tuple.

      > Is `"4.5"` a float? Put quotes round the price and find out.
    code: |
      price = 4.5
      print(isinstance(price, float))
      print(isinstance(price, int))

      numeric = (int, float)
      print(isinstance(price, numeric))
    expectedOutput: |
      True
      False
      True

  - id: one-guest-or-many
    kind: exercise
    title: One guest or many?
    body: |
      A restaurant booking is either one name, as a string, or a list of
      names. `count_guests(booking)` should return how many people are
      coming, but it lays five places for `"Priya"`.

      Fix it so that any string gives `1` and a list still gives its
      length: `count_guests(["Al", "Bo"])` is `2`.
    starterCode: |
      def count_guests(booking):
          # Check for a string first
          return len(booking)
    solution: |
      def count_guests(booking):
          if isinstance(booking, str):
              return 1
          return len(booking)
    incorrectSolutions:
      - |
        def count_guests(booking):
            if booking == str:
                return 1
            return len(booking)
    tests:
      - { testCode: 'print(count_guests("Priya"))', expectedStdout: '1' }
      - { testCode: 'print(count_guests(["Al", "Bo"]))', expectedStdout: '2' }
      - { testCode: 'print(count_guests([]))', expectedStdout: '0', hidden: true }
      - { testCode: 'print(count_guests("Mary Ann"))', expectedStdout: '1', hidden: true }
    expectedConcepts:
      anyOf: [builtin:isinstance]
      message: That works. Can you ask with `isinstance()` too?
    hints:
      - '`len()` of a string counts its letters, so strings need their own answer.'
      - '`isinstance(booking, str)` is `True` when the booking is one name.'
      - 'Above the last line, add `if isinstance(booking, str):` and return 1 inside it.'

  - id: looks-like-a-number
    kind: quiz
    format: match-pairs
    title: Looks like a number
    code: |
      a = 38
      b = "40"
    pairs:
      - ['isinstance(a, int)', 'True']
      - ['isinstance(b, int)', 'False']
      - [b.count("4"), '1']
      - [a + b, TypeError]
    explanation: The quotes make `b` an instance of `str`, whatever it looks like. It has string methods, and can't be added to an int.

  - id: messy-column
    kind: exercise
    title: Add up a messy column
    body: |
      A spreadsheet column mixes numbers with notes and gaps. Write
      `sum_numbers(cells)` to return the total of the ints and floats in
      the list, skipping everything else, even text like `"7"`.

      `sum_numbers([2, "n/a", 1.5])` returns `3.5`. With no numbers at
      all, return `0`.
    starterCode: |
      def sum_numbers(cells):
          total = 0
          # Add each int or float to total
          return total
    solution: |
      def sum_numbers(cells):
          total = 0
          for cell in cells:
              if isinstance(cell, (int, float)):
                  total += cell
          return total
    incorrectSolutions:
      - |
        def sum_numbers(cells):
            return sum(c for c in cells if isinstance(c, int))
    tests:
      - { testCode: 'print(sum_numbers([2, "n/a", 1.5]))', expectedStdout: '3.5' }
      - { testCode: 'print(sum_numbers([10, "7", 5]))', expectedStdout: '15' }
      - { testCode: 'print(sum_numbers([None, "late"]))', expectedStdout: '0', hidden: true }
    expectedConcepts:
      anyOf: [builtin:isinstance]
      message: That works. Can you pick out the numbers with `isinstance()` too?
    hints:
      - Loop over the cells, and check the class of each before you add it.
      - '`isinstance()` accepts a tuple of classes, such as `(int, float)`.'
      - 'Inside `for cell in cells:`, write `if isinstance(cell, (int, float)):` and add the cell to `total`.'

cards:
  - id: what-is-an-instance
    stepId: instances
    front: In Python, what is an **instance**?
    back: One particular object of a class. `"leeds"` is an instance of the class `str`.
  - id: check-class
    stepId: asking-the-class
    front: How do you check whether `price` is an int or a float?
    back: '`isinstance(price, (int, float))`'
  - id: missing-method
    stepId: borrowed-method
    front: Which error do you get when you call a method that the object's class doesn't have?
    back: '`AttributeError`. For example, a list has no `lower()`.'
