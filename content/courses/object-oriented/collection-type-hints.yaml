id: collection-type-hints
title: Type hints for collections
xp: 10
steps:
  - id: say-what-is-inside
    kind: code
    title: A list of what?
    body: |
      The hint `list` leaves a reader guessing. Names? Prices? Put the type of
      the items in square brackets.

      - `list[str]` and `set[int]` give the type of every item.
      - `dict[str, float]` gives the keys, then the values.
      - `tuple[str, int]` gives each position in turn.

      Variables can have hints too: `names: list[str] = []`.
    code: |
      def find_dearest(
          prices: dict[str, float],
      ) -> tuple[str, float]:
          name = max(prices, key=prices.get)
          return name, prices[name]

      menu = {"tea": 2.2, "pie": 4.5}
      print(find_dearest(menu))
    expectedOutput: |
      ('pie', 4.5)

  - id: describe-the-stock
    kind: quiz
    format: fill-gaps
    title: Fit the hint
    body: Give `stock` a value that fits its hint.
    code: |
      stock: dict[str, list[int]]
      stock = {____: ____}
      for name, boxes in stock.items():
          print(name.title(), sum(boxes))
    answer: ['"pens"', '[4, 9]']
    distractors: ['["pens"]', '["4", "9"]', '13']
    expectedOutput: Pens 13
    explanation: Hints nest just as the data does. The keys are strings, and each value is a list of integers.

  - id: hint-the-function
    kind: exercise
    title: Add the hints
    body: |
      `count_words` takes a list of strings, and returns a dictionary from
      each word to a whole number. Add full type hints for its parameter and
      its result.
    starterCode: |
      def count_words(words):
          counts = {}
          for word in words:
              count = counts.get(word, 0)
              counts[word] = count + 1
          return counts
    solution: |
      def count_words(
          words: list[str],
      ) -> dict[str, int]:
          counts = {}
          for word in words:
              count = counts.get(word, 0)
              counts[word] = count + 1
          return counts
    otherSolutions:
      - |
        Counts = dict[str, int]

        def count_words(words: list[str]) -> Counts:
            return {w: words.count(w)
                    for w in words}
    incorrectSolutions:
      - |
        def count_words(
            words: list,
        ) -> dict[str, int]:
            counts = {}
            for word in words:
                count = counts.get(word, 0)
                counts[word] = count + 1
            return counts
      - |
        def count_words(
            words: list[str],
        ) -> dict[int, str]:
            counts = {}
            for word in words:
                count = counts.get(word, 0)
                counts[word] = count + 1
            return counts
    tests:
      - testCode: |
          hints = count_words.__annotations__
          print(hints.get("words"))
        expectedStdout: list[str]
      - testCode: |
          hints = count_words.__annotations__
          print(hints.get("return"))
        expectedStdout: dict[str, int]
      - testCode: print(count_words(["a", "b", "a"]))
        expectedStdout: "{'a': 2, 'b': 1}"
        hidden: true
    hints:
      - A parameter's hint follows a colon. The result's hint follows `->`.
      - Put the types of the contents in square brackets. A dictionary needs two.
      - 'Use `words: list[str]` and `-> dict[str, int]`.'

  - id: or-none
    kind: code
    title: It might be missing
    body: |
      Your own classes are types too, so `list[Guest]` is a list of guests.

      A `|` between types means "or". `Guest | None` warns whoever calls this
      function to check the result before using it.
    code: |
      from dataclasses import dataclass

      @dataclass
      class Guest:
          name: str
          needs: set[str]

      def find_vegan(
          guests: list[Guest],
      ) -> Guest | None:
          for guest in guests:
              if "vegan" in guest.needs:
                  return guest
          return None

      print(find_vegan([Guest("Al", set())]))
    expectedOutput: |
      None

  - id: not-enforced
    kind: quiz
    title: What does this print?
    code: |
      sizes: list[int] = [8, 10]
      sizes.append("12")
      print(sizes[-1] * 2)
    isOutputPrediction: true
    choices:
      - '24'
      - TypeError
      - '1212'
      - '20'
    correctIndex: 2
    explanation: Python doesn't enforce hints. On a computer, a **type checker** such as mypy reads them and points out line 2 before you run it.
    choiceExplanations:
      - A hint never converts anything. What type was appended?
      - Does Python look at hints while a program runs?
      - ''
      - Nothing stops the `append()`, so the list has a new last item.

  - id: breaks-its-hint
    kind: quiz
    format: select-line
    title: Hold it to its word
    body: |
      The hints are right. Be the type checker, and find the line that breaks
      them.
    code: |
      def get_tags(text: str) -> set[str]:
          words: list[str] = text.split()
          return words
      tags = get_tags("sea sun sea")
      print(len(tags), "different")
    expectedOutput: 2 different
    actualOutput: 3 different
    corrections:
      - { line: 3, code: '    return set(words)' }
    explanation: The function promises a set, but returns a list, so the repeat is counted.

  - id: typed-gradebook
    kind: exercise
    title: A well-labelled class
    body: |
      Write a class `Gradebook`, made with no arguments, with these methods.
      Hint every parameter but `self`, and each result, including what a
      collection holds. Names are strings, and marks are integers.

      - `add_mark(name, mark)` records a mark, and returns `None`.
      - `get_marks(name)` returns that person's marks in the order added, or
        an empty list.
      - `get_best(name)` returns their highest mark, or `None`.
      - `get_names()` returns the set of people with marks.
    starterCode: ''
    solution: |
      class Gradebook:
          def __init__(self) -> None:
              self.marks: dict[str, list[int]] = {}

          def add_mark(self, name: str, mark: int) -> None:
              marks = self.marks.setdefault(name, [])
              marks.append(mark)

          def get_marks(self, name: str) -> list[int]:
              return self.marks.get(name, [])

          def get_best(self, name: str) -> int | None:
              marks = self.get_marks(name)
              return max(marks) if marks else None

          def get_names(self) -> set[str]:
              return set(self.marks)
    otherSolutions:
      - |
        class Gradebook:
            def __init__(self):
                self.rows = []

            def add_mark(self, name: str, mark: int) -> None:
                self.rows.append((name, mark))

            def get_marks(self, name: str) -> list[int]:
                return [m for n, m in self.rows
                        if n == name]

            def get_best(self, name: str) -> None | int:
                marks = self.get_marks(name)
                return max(marks, default=None)

            def get_names(self) -> set[str]:
                return {n for n, m in self.rows}
    incorrectSolutions:
      - |
        class Gradebook:
            def __init__(self) -> None:
                self.marks: dict[str, list[int]] = {}

            def add_mark(self, name: str, mark: int) -> None:
                marks = self.marks.setdefault(name, [])
                marks.append(mark)

            def get_marks(self, name: str) -> list[int]:
                return self.marks.get(name, [])

            def get_best(self, name: str) -> int:
                marks = self.get_marks(name)
                return max(marks) if marks else None

            def get_names(self) -> set[str]:
                return set(self.marks)
      - |
        class Gradebook:
            def __init__(self) -> None:
                self.marks: dict[str, list[int]] = {}

            def add_mark(self, name: str, mark: int) -> None:
                marks = self.marks.setdefault(name, [])
                marks.append(mark)

            def get_marks(self, name: str) -> list[int]:
                return self.marks.get(name, [])

            def get_best(self, name: str) -> int | None:
                marks = self.get_marks(name)
                return max(marks) if marks else None

            def get_names(self) -> set:
                return set(self.marks)
    tests:
      - testCode: |
          book = Gradebook()
          book.add_mark("Al", 9)
          book.add_mark("Al", 6)
          for name in ["Al", "Bo"]:
              print(book.get_marks(name))
              print(book.get_best(name))
          print(book.get_names())
        expectedStdout: |
          [9, 6]
          9
          []
          None
          {'Al'}
      - testCode: |
          book = Gradebook()
          print(book.add_mark.__annotations__)
          print(book.get_marks.__annotations__)
          print(book.get_names.__annotations__)
        expectedStdout: |
          {'name': <class 'str'>, 'mark': <class 'int'>, 'return': None}
          {'name': <class 'str'>, 'return': list[int]}
          {'return': set[str]}
      - testCode: |
          hints = Gradebook.get_best.__annotations__
          print(hints.get("name") == str)
          print(hints.get("return") == int | None)
        expectedStdout: |
          True
          True
      - testCode: |
          Gradebook().add_mark("Cy", 5)
          book = Gradebook()
          book.add_mark("Cy", 0)
          print(book.get_best("Cy"))
        expectedStdout: '0'
        hidden: true
    hints:
      - Keep a dictionary from each name to a list of marks. Get the methods working, then add the hints.
      - The four results are `None`, `list[int]`, `int | None` and `set[str]`.
      - 'One method starts `def get_best(self, name: str) -> int | None:`.'

cards:
  - id: dictionary-hint
    stepId: say-what-is-inside
    front: 'What is the type hint for a dictionary like `{"tea": 2.5}`?'
    back: '`dict[str, float]`: the keys, then the values.'
  - id: optional-result
    stepId: or-none
    front: How do you hint a result that is a string, or else `None`?
    back: '`-> str | None`'
  - id: who-checks-hints
    stepId: not-enforced
    front: What happens if you append a string to a `list[int]`?
    back: Python allows it. Only a type checker, such as mypy, points it out.
