id: nested-data
title: Nested data
xp: 10
steps:
  - id: one-level-at-a-time
    kind: code
    title: Structures inside structures
    body: |
      A dictionary can describe one thing, with a key for each fact about
      it. That is often called a **record**. Its values can be lists, or
      even other dictionaries. Data with one structure inside another is
      **nested**.

      To reach inside, add one pair of square brackets for each level, and
      read from left to right. `flat["rent"]` is a dictionary, so
      `["month"]` looks inside that.

      ```diagram
      kind: objects
      names: [flat]
      ```
    code: |
      flat = {
          "town": "Derby",
          "rooms": ["hall", "kitchen"],
          "rent": {"month": 650},
      }
      print(flat["rent"])
      print(flat["rent"]["month"])
      print(flat["rooms"][0])
    expectedOutput: |
      {'month': 650}
      650
      hall

  - id: follow-the-brackets
    kind: quiz
    title: Follow the brackets
    body: Take them one pair at a time. What is printed?
    code: |
      menu = {
          "hot": ["soup", "rice"],
          "cold": ["salad"],
      }
      print(menu["hot"][1][0])
    isOutputPrediction: true
    choices: ['soup', 'rice', 'r', 's']
    correctIndex: 2
    explanation: '`menu["hot"]` is the list, `[1]` picks `"rice"` from it, and `[0]` picks the first character of that string.'
    choiceExplanations:
      - The `[0]` applies to the result of `[1]`, not to the list.
      - That is `menu["hot"][1]`. There is one more pair of brackets to go.
      - ''
      - Which dish is at index 1?

  - id: list-of-records
    kind: code
    title: A list of records
    body: |
      Here is the shape that you'll meet most often: a list of
      dictionaries that all have the same keys. Think of a spreadsheet,
      where each dictionary is a row and the keys are the column headings.

      Loop over the list, and you get one whole record at a time.

      > Inside an f-string, single quotes around the key are easier to read.
    code: |
      cats = [
          {"name": "Miso", "age": 3},
          {"name": "Otto", "age": 12},
      ]
      for cat in cats:
          age = cat["age"]
          print(f"{cat['name']} is {age}")
    expectedOutput: |
      Miso is 3
      Otto is 12

  - id: reach-the-platform
    kind: quiz
    format: fill-gaps
    title: Find the platform
    body: Print the platform for Ely.
    code: |
      trains = [
          {"to": "Ayr", "platform": 2},
          {"to": "Ely", "platform": 7},
      ]
      print(trains[____][____])
    answer: ['1', '"platform"']
    distractors: ['"Ely"', '2', '"to"']
    expectedOutput: '7'
    explanation: '`trains` is a list, so an index comes first and picks one record. That record is a dictionary, so a key comes next.'

  - id: unpaid-invoices
    kind: exercise
    title: What am I owed?
    body: |
      A translator keeps a list of jobs. Each is a dictionary with a
      `"fee"`, and a `"paid"` that is `True` or `False`.

      ```python
      jobs = [
          {"fee": 120, "paid": False},
          {"fee": 300, "paid": True},
          {"fee": 45, "paid": False},
      ]
      ```

      Write `sum_unpaid(jobs)`, which returns the total of the fees that
      are **not** paid. Here that is `165`. If nothing is owed, it is `0`.
    starterCode: |
      def sum_unpaid(jobs):
          # Return the total of unpaid fees
    solution: |
      def sum_unpaid(jobs):
          total = 0
          for job in jobs:
              if not job["paid"]:
                  total += job["fee"]
          return total
    incorrectSolutions:
      - |
        def sum_unpaid(jobs):
            total = 0
            for job in jobs:
                if job["paid"]:
                    total += job["fee"]
            return total
    tests:
      - testCode: |
          print(sum_unpaid([
              {"fee": 120, "paid": False},
              {"fee": 300, "paid": True},
              {"fee": 45, "paid": False},
          ]))
        expectedStdout: '165'
      - testCode: |
          jobs = [{"fee": 80, "paid": True}]
          print(sum_unpaid(jobs))
        expectedStdout: '0'
      - testCode: |
          jobs = [{"fee": 60, "paid": False}]
          print(sum_unpaid(jobs))
        expectedStdout: '60'
        hidden: true
    hints:
      - Keep a running total, and look at one job at a time.
      - Inside `for job in jobs:`, the two facts are `job["paid"]` and `job["fee"]`.
      - Under `if not job["paid"]:`, write `total += ...`. Return the total after the loop.

  - id: sort-records
    kind: code
    title: Comparing records
    body: |
      Python can't tell which of two dictionaries should come first. To sort
      records, give `sorted()` a `key` function that takes one record and
      returns the value to compare.

      The same `key` works for `min()` and `max()`. They return the **whole
      record**, so you can then read any part of it.
    code: |
      hills = [
          {"name": "Tor", "height": 520},
          {"name": "Law", "height": 180},
      ]
      lowest = min(
          hills,
          key=lambda hill: hill["height"],
      )
      print(lowest)
      print(lowest["name"])
    expectedOutput: |
      {'name': 'Law', 'height': 180}
      Law

  - id: books-by-year
    kind: exercise
    title: Read them in order
    body: |
      Each book in a series is a record:

      ```python
      books = [
          {"title": "Dusk", "year": 2012},
          {"title": "Noon", "year": 2009},
      ]
      ```

      Write `print_titles(books)`, which **prints** only the titles, one on
      each line, with the oldest first. Here it prints `Noon`, then `Dusk`.
      No two books share a year.
    starterCode: |
      def print_titles(books):
          # Sort by year, then loop
    solution: |
      def print_titles(books):
          by_year = sorted(
              books,
              key=lambda book: book["year"],
          )
          for book in by_year:
              print(book["title"])
    incorrectSolutions:
      - |
        def print_titles(books):
            for book in sorted(books):
                print(book["title"])
      - |
        def print_titles(books):
            for book in reversed(books):
                print(book["title"])
    tests:
      - testCode: |
          print_titles([
              {"title": "Dusk", "year": 2012},
              {"title": "Noon", "year": 2009},
          ])
        expectedStdout: "Noon\nDusk"
      - testCode: |
          print_titles([
              {"title": "Salt", "year": 1987},
          ])
        expectedStdout: Salt
      - testCode: |
          print_titles([
              {"title": "Oak", "year": 2001},
              {"title": "Ash", "year": 2020},
              {"title": "Elm", "year": 1999},
          ])
        expectedStdout: "Elm\nOak\nAsh"
        hidden: true
    expectedConcepts:
      anyOf: [syntax:keyword-argument]
      message: That works. Can you sort the records with a `key` too?
    hints:
      - Sort the whole records by their years, then print one part of each.
      - 'The `key` function is `lambda book: book["year"]`.'
      - Store `sorted(books, key=...)` in a variable. Loop over it, and `print(book["title"])`.

  - id: change-nested-data
    kind: text
    title: Changing what's inside
    body: |
      The brackets lead you to the real inner list or dictionary, not to a
      copy. So you can assign to it or call its methods, and the outer
      structure shows the change.

      ```python
      order = {"table": 4, "food": []}
      order["food"].append("naan")
      print(order)
      ```

      ```output
      {'table': 4, 'food': ['naan']}
      ```

      Take care with `copy()` here. It makes a **shallow** copy: the outer
      structure is new, but anything nested inside is still shared.

      ```diagram
      kind: objects
      run: spare = order.copy()
      names: [order, spare]
      ```

  - id: enrol-a-student
    kind: exercise
    title: Join the evening class
    body: |
      A college stores its classes like this:

      ```python
      classes = {
          "art": {
              "room": 2,
              "names": ["Bo"],
          },
      }
      ```

      `add_name(classes, "art", "Sia")` should add Sia to the end of that
      class's `"names"`, but it crashes. Tap Run, read the error, and fix
      it. The class always exists, and nothing needs to be returned.
    starterCode: |
      def add_name(classes, title, name):
          record = classes[title]
          record.append(name)
    solution: |
      def add_name(classes, title, name):
          record = classes[title]
          record["names"].append(name)
    incorrectSolutions:
      - |
        def add_name(classes, title, name):
            classes[title]["names"] = [name]
    tests:
      - testCode: |
          art = {"room": 2, "names": ["Bo"]}
          classes = {"art": art}
          add_name(classes, "art", "Sia")
          print(classes["art"])
        expectedStdout: "{'room': 2, 'names': ['Bo', 'Sia']}"
      - testCode: |
          judo = {"room": 5, "names": []}
          classes = {"judo": judo}
          add_name(classes, "judo", "Ren")
          print(classes["judo"])
        expectedStdout: "{'room': 5, 'names': ['Ren']}"
      - testCode: |
          classes = {
              "art": {"room": 2, "names": []},
              "tap": {"room": 3, "names": []},
          }
          add_name(classes, "tap", "Gus")
          print(classes["art"]["names"])
          print(classes["tap"]["names"])
        expectedStdout: "[]\n['Gus']"
        hidden: true
    hints:
      - '`record` is a dictionary. The list is one level further in.'
      - The list is stored under the key `"names"`.
      - Line 3 becomes `record[...].append(name)`.

cards:
  - id: read-a-record
    stepId: reach-the-platform
    front: '`cats` is a list of dictionaries. How do you read the `"name"` of the first one?'
    back: '`cats[0]["name"]`. Work from the outside in, with one pair of brackets for each level.'
  - id: append-inside
    stepId: change-nested-data
    front: The dictionary `order` has a list under the key `"food"`. How do you add `"naan"` to that list?
    back: '`order["food"].append("naan")`'
  - id: shallow-copy
    stepId: change-nested-data
    front: When you call `copy()` on a list or dictionary, are the lists nested inside it copied too?
    back: No. The copy is **shallow**, so it shares the inner lists with the original.
  - id: sort-records
    stepId: sort-records
    front: '`books` is a list of dictionaries. How do you sort it by each one''s `"year"`?'
    back: '`sorted(books, key=lambda book: book["year"])`'
