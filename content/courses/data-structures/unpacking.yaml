id: unpacking
title: Unpacking
xp: 10
introducedConcepts: [syntax:unpacking, syntax:starred-target, builtin:divmod]
steps:
  - id: name-the-parts
    kind: code
    title: Give each part a name
    body: |
      Next week, will you remember what `flight[1]` means? Names are
      kinder than indexes.

      Put several names to the left of `=`, and Python hands out the items
      in order, one to each. This is **unpacking**, and it works on lists
      as well as tuples. If there are more or fewer names than items, you
      get a `ValueError`.
    code: |
      flight = ("Lima", 14, "09:40")
      city, gate, time = flight
      print(f"{time} to {city}")
      print(f"Go to gate {gate}")
    expectedOutput: |
      09:40 to Lima
      Go to gate 14

  - id: swap-values
    kind: quiz
    title: Changing ends
    body: |
      Python builds the whole tuple on the right of `=` before it assigns
      anything. So what does this print?
    code: |
      left, right = "Ada", "Bo"
      left, right = right, left
      print(left, right)
    isOutputPrediction: true
    choices: ['Bo Ada', 'Bo Bo', 'Ada Bo', 'Ada Ada']
    correctIndex: 0
    explanation: The right side becomes `("Bo", "Ada")`, which is then unpacked. This is how you swap two variables in Python.
    choiceExplanations:
      - ''
      - Two separate assignments would do that. Here both old values are read first.
      - That is how things stand after line 1. Line 2 assigns to both names again.
      - The tuple on the right holds both players, so neither is lost.

  - id: unpack-a-result
    kind: code
    title: Catch two results
    body: |
      When a function returns a tuple, you can unpack it straight away.

      The built-in `divmod()` does `//` and `%` in one go. It returns how
      many whole times one number fits into another, and what is left
      over. Here, 27 eggs go into boxes of 6.
    code: |
      print(divmod(27, 6))

      boxes, spare = divmod(27, 6)
      print(boxes, "boxes")
      print(spare, "spare")
    expectedOutput: |
      (4, 3)
      4 boxes
      3 spare

  - id: film-length
    kind: exercise
    title: How long is the film?
    body: |
      A cinema stores each film's length in minutes. Fill in the missing
      line, so that `format_length(135)` returns `"2h 15m"`. See if you
      can set both variables at once.
    starterCode: |
      def format_length(total):
          # Assign hours and mins
          return f"{hours}h {mins}m"
    solution: |
      def format_length(total):
          hours, mins = divmod(total, 60)
          return f"{hours}h {mins}m"
    incorrectSolutions:
      - |
        def format_length(total):
            mins, hours = divmod(total, 60)
            return f"{hours}h {mins}m"
    tests:
      - testCode: print(format_length(135))
        expectedStdout: 2h 15m
      - testCode: print(format_length(59))
        expectedStdout: 0h 59m
      - testCode: print(format_length(60))
        expectedStdout: 1h 0m
        hidden: true
    expectedConcepts:
      anyOf: [syntax:unpacking]
      message: That works. Can you set both variables in one line, by unpacking?
    hints:
      - The hours are how many times 60 fits into `total`. The minutes are what is left over.
      - '`divmod(total, 60)` returns both, in that order.'
      - Write `hours, mins = ...` in place of the comment.

  - id: star-takes-the-rest
    kind: text
    title: And all the rest
    body: |
      What if you don't know how many items there will be? Put a `*`
      before **one** of the names. The others take an item each, and the
      starred name collects whatever is left. It always gets a list, even
      if that list is empty.

      ```python
      words = "buy oat milk".split()
      command, *rest = words
      print(command)
      print(rest)
      ```

      ```output
      buy
      ['oat', 'milk']
      ```

      ```diagram
      kind: objects
      names: [command, rest]
      highlight: [rest]
      ```

  - id: star-in-the-middle
    kind: quiz
    format: match-pairs
    title: Who gets what?
    code: |
      route = ("Bath", "York", "Hull")
      a, *b, c = route
    pairs:
      - [b, '["York"]']
      - [c, '"Hull"']
      - ['b[0]', '"York"']
      - [a, '"Bath"']
    explanation: The plain names take the first and last items. The starred name takes what is left, and is always a list, even for one item.

  - id: author-name
    kind: exercise
    title: For the library catalogue
    body: |
      A library files each author under the last word of their name. The
      program reads a name of **two or more** words. Print the last word, a
      comma, and then the others. For `Tess Ama Okoro`, print:

      ```output
      Okoro, Tess Ama
      ```

      One line of unpacking is all that's missing.
    starterCode: |
      words = input("Author: ").split()
      # Assign others and last
      print(last + ",", " ".join(others))
    solution: |
      words = input("Author: ").split()
      *others, last = words
      print(last + ",", " ".join(others))
    incorrectSolutions:
      - |
        words = input("Author: ").split()
        others, last = words
        print(last + ",", " ".join(others))
      - |
        words = input("Author: ").split()
        last, *others = words
        print(last + ",", " ".join(others))
    tests:
      - { stdin: Tess Ama Okoro, expectedStdout: 'Okoro, Tess Ama' }
      - { stdin: Ivan Petrov, expectedStdout: 'Petrov, Ivan' }
      - { stdin: A J K Shah, expectedStdout: 'Shah, A J K', hidden: true }
    expectedConcepts:
      anyOf: [syntax:starred-target]
      message: That works. Can you do it by unpacking, with a starred name?
    hints:
      - '`last` takes exactly one word, and `others` collects everything before it.'
      - The starred name can come first.
      - Write `*others, ... = words` in place of the comment.

  - id: unpack-in-a-loop
    kind: code
    title: Unpacking in a loop
    body: |
      You have unpacked before. `enumerate()` gives a tuple each time
      round, and `for i, item` takes it apart.

      The same works for any list of tuples. Write one loop variable for
      each part.
    code: |
      walks = [("Mon", 4), ("Sat", 11)]
      for day, distance in walks:
          print(f"{day}: {distance} km")
    expectedOutput: |
      Mon: 4 km
      Sat: 11 km

  - id: invoice-total
    kind: exercise
    title: Total the invoice
    body: |
      Each row of a decorator's invoice is a tuple of a name, a quantity
      and the price of one. Write `get_total(rows)`, which returns the cost
      of everything, or `0` if there are no rows.

      For `[("paint", 2, 15), ("tape", 3, 2)]`, that is 30 plus 6, so it
      returns `36`.
    starterCode: |
      def get_total(rows):
          total = 0
    solution: |
      def get_total(rows):
          total = 0
          for name, count, price in rows:
              total += count * price
          return total
    incorrectSolutions:
      - |
        def get_total(rows):
            total = 0
            for count, price in rows:
                total += count * price
            return total
    tests:
      - testCode: |
          print(get_total([
              ("paint", 2, 15),
              ("tape", 3, 2),
          ]))
        expectedStdout: '36'
      - testCode: print(get_total([("brush", 1, 7)]))
        expectedStdout: '7'
      - testCode: print(get_total([]))
        expectedStdout: '0'
        hidden: true
    expectedConcepts:
      anyOf: [syntax:unpacking, syntax:loop-unpacking]
      message: That works. Can you unpack each row into three names?
    hints:
      - For each row, multiply the quantity by the price and add it to `total`.
      - Each tuple has three parts, so the loop needs three names, even though you use only two.
      - Write `for name, count, price in rows:` and add to `total` inside. Return it after the loop.

cards:
  - id: count-must-match
    stepId: name-the-parts
    front: What happens when you run `a, b = (1, 2, 3)`?
    back: A `ValueError`. Unpacking needs exactly one name for each item, unless a name has a star.
  - id: swap
    stepId: swap-values
    front: How do you swap the values of `a` and `b` in one line?
    back: '`a, b = b, a`'
  - id: divmod
    stepId: unpack-a-result
    front: What does `divmod(17, 5)` return?
    back: '`(3, 2)`, the results of `17 // 5` and `17 % 5`.'
  - id: starred-name
    stepId: star-takes-the-rest
    front: After `first, *rest = (1, 2, 3)`, what is `rest`?
    back: '`[2, 3]`. A starred name collects the remaining items in a list.'
