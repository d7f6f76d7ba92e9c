id: objects-everywhere
items:
  - id: keep-the-text
    format: fill-gaps
    body: Print only the values that are text.
    code: |
      for cell in [4, "due", 2.5]:
          if ____(cell, ____):
              print(cell)
    answer: [isinstance, str]
    distractors: [type, '"str"', int]
    expectedOutput: due
    explanation: '`isinstance()` takes a value and a class. The class is written as a bare name, with no quotes.'

  - id: each-its-own-method
    format: fill-gaps
    body: Add the town to the route, in capitals.
    code: |
      town = "bath"
      route = ["ELY"]
      route.____(town.____())
      print(route)
    answer: [append, upper]
    distractors: [add, title]
    expectedOutput: '[''ELY'', ''BATH'']'
    explanation: An object's class decides its methods. Lists have `append()`, and strings have `upper()`.

  - id: string-then-list
    format: order-lines
    body: Print the words in alphabetical order.
    code: |
      fruit = "pear fig"
      fruit = fruit.split()
      fruit.sort()
      print(fruit)
    expectedOutput: '[''fig'', ''pear'']'
    explanation: A string has no `sort()` method. It becomes available once `split()` has given you a list.

  - id: wrap-a-single-tag
    format: order-lines
    body: Count the tags. A lone string counts as one.
    code: |
      tags = "sale"
      if isinstance(tags, str):
          tags = [tags]
      print(len(tags))
    expectedOutput: '1'
    explanation: Put the string in a list before you measure it. Otherwise `len()` counts its letters.

  - id: floats-left-out
    format: select-line
    body: This should add up every number in the list, whole or not.
    code: |
      total = 0
      for cost in [2, "free", 1.5]:
          if isinstance(cost, int):
              total += cost
      print(total)
    expectedOutput: '3.5'
    actualOutput: '2'
    corrections:
      - {line: 3, code: '    if isinstance(cost, (int, float)):'}
    explanation: '`1.5` is a `float`, not an `int`. A tuple of classes accepts either.'

  - id: method-of-another-class
    format: select-line
    body: This should put a second colour in the set.
    code: |
      colours = {"red"}
      colours.append("blue")
      print(len(colours))
    expectedOutput: '2'
    actualOutput: AttributeError
    corrections:
      - {line: 2, code: colours.add("blue")}
      - {line: 1, code: 'colours = ["red"]'}
    explanation: '`append()` belongs to lists. A set is another class, and its method is `add()`.'

  - id: ask-the-right-object
    format: match-pairs
    code: |
      word = "noon"
      days = ["noon", "no"]
    pairs:
      - [word.count("n"), '2']
      - [days.count("n"), '0']
      - [days.count("no"), '1']
      - [days.upper(), AttributeError]
    explanation: Each class has its own methods. A string's `count()` looks at characters, a list's looks at whole items, and only strings have `upper()`.

  - id: class-decides-the-result
    format: match-pairs
    code: |
      a = 3
      b = "3"
      c = [3]
    pairs:
      - [a + a, '6']
      - [b + b, '"33"']
      - [c + c, '[3, 3]']
      - [a + b, TypeError]
    explanation: The class of an object decides what `+` does with it. Ints add, while strings and lists join.
