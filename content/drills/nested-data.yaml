id: nested-data
items:
  - id: second-pet
    format: fill-gaps
    body: Show the name of the second pet.
    code: |
      pets = [
          {"name": "Rex", "age": 4},
          {"name": "Tib", "age": 2},
      ]
      print(pets[____][____])
    answer: ['1', '"name"']
    distractors: ['0', '2', '"Tib"']
    expectedOutput: Tib
    explanation: Read from left to right. The index picks a record from the list, and the key picks a value from that record.

  - id: fill-the-inner-list
    format: order-lines
    body: Give the trip a list of stops, and add one.
    code: |
      trip = {}
      trip["stops"] = []
      trip["stops"].append("Rye")
      print(trip)
    expectedOutput: "{'stops': ['Rye']}"
    explanation: Build from the outside in. The brackets lead to the real inner list, so appending to it changes the trip.

  - id: whole-list-not-record
    format: select-line
    body: This should print each book's title.
    code: |
      books = [
          {"title": "Emma"},
          {"title": "Kim"},
      ]
      for book in books:
          print(books["title"])
    expectedOutput: "Emma\nKim"
    actualOutput: TypeError
    corrections:
      - { line: 6, code: '    print(book["title"])' }
    explanation: '`books` is the whole list, which has no keys. The loop variable, `book`, holds one record.'

  - id: inside-a-bus-route
    format: match-pairs
    code: |
      bus = {"to": ["Ayr", "Ely"]}
    pairs:
      - ['bus["to"][1]', '"Ely"']
      - ['bus["to"][1][0]', '"E"']
      - ['bus["to"][0][1]', '"y"']
      - ['bus[0]', KeyError]
    explanation: 'Each pair of brackets goes one level in: a key for the dictionary, an index for the list, then an index for the string.'
