id: tuples
title: Tuples
xp: 10
introducedConcepts: [syntax:tuple, builtin:tuple]
steps:
  - id: values-that-belong-together
    kind: text
    title: One thing with several parts
    body: |
      A date is three numbers: year, month and day. It would make no sense
      to append a fourth, or to sort them. Each position has its own
      meaning.

      A **tuple** is a fixed group of values like this. Write it with
      round brackets, and read it just as you read a list: indexes,
      slices, `len()`, `in` and `for` all work.

      ```python
      wedding = (2019, 6, 22)
      print(wedding[0])
      print(wedding[1:])
      ```

      ```output
      2019
      (6, 22)
      ```

      > Some say "tupple" and some say "toople". Both are fine.

  - id: cannot-change
    kind: code
    title: Fixed for good
    body: |
      Like a string, a tuple is **immutable**: once it is made, you can't replace, add or
      remove an item. So no alias can rearrange it behind your back.

      For a different value, build a new tuple, as line 2 does. Line 4
      tries to change one in place, and Python refuses.
    code: |
      seat = ("F", 12)
      seat = (seat[0], 13)
      print(seat)
      seat[1] = 14
    expectedOutput: |
      ('F', 13)
    expectedError: "TypeError: 'tuple' object does not support item assignment"

  - id: allowed-on-a-tuple
    kind: quiz
    format: match-pairs
    title: What can a tuple do?
    body: A rug measures 200 by 140 centimetres.
    code: |
      size = (200, 140)
    pairs:
      - ['size[-1]', '140']
      - ['size[::-1]', '(140, 200)']
      - [len(size), '2']
      - [size.append(2), AttributeError]
    explanation: Reading a tuple works as it does for a list, and a slice makes a new tuple. Methods that would change it, like `append()`, don't exist.

  - id: clocks-forward
    kind: exercise
    title: The clocks go forward
    body: |
      A time is stored as the tuple `(hour, minute)`. `add_hour` should
      return the time one hour later, as a tuple: `(9, 30)` gives
      `(10, 30)`, and `(23, 5)` gives `(0, 5)`.

      It works out the new hour correctly, then crashes. Fix it.
    starterCode: |
      def add_hour(time):
          hour = (time[0] + 1) % 24
          time[0] = hour
          return time
    solution: |
      def add_hour(time):
          hour = (time[0] + 1) % 24
          return (hour, time[1])
    incorrectSolutions:
      - |
        def add_hour(time):
            hour = (time[0] + 1) % 24
            return [hour, time[1]]
    tests:
      - testCode: print(add_hour((9, 30)))
        expectedStdout: (10, 30)
      - testCode: print(add_hour((23, 5)))
        expectedStdout: (0, 5)
      - testCode: print(add_hour((0, 0)))
        expectedStdout: (1, 0)
        hidden: true
    hints:
      - You can't change the tuple, but you can return a new one.
      - The new tuple holds `hour` and the old minute, which is `time[1]`.
      - Delete line 3, and end with `return (hour, ...)`.

  - id: commas-make-tuples
    kind: code
    title: It's the comma that counts
    body: |
      The brackets can often be left out, because it's really the
      **comma** that makes a tuple. Even a tuple of one item needs a
      comma. Without it, the brackets only group, as they do in
      arithmetic.

      You can also turn a list into a tuple with `tuple()`.
    code: |
      score = 3, 1
      print(score)

      print(type((5,)))
      print(type((5)))

      print(tuple([255, 160, 0]))
    expectedOutput: |
      (3, 1)
      <class 'tuple'>
      <class 'int'>
      (255, 160, 0)

  - id: missing-comma
    kind: quiz
    title: How many days off?
    body: |
      Ravi has one day off a week. What does his program print?
    code: |
      days_off = ("Sunday")
      print(len(days_off))
    isOutputPrediction: true
    choices: ['1', '0', 'TypeError', '6']
    correctIndex: 3
    explanation: With no comma, this is just the string `"Sunday"`, which has six characters. The tuple would be `("Sunday",)`.
    choiceExplanations:
      - That would be right for a tuple of one item. Is something missing from line 1?
      - There is a value between the brackets, so nothing here is empty.
      - Line 1 is valid, and it makes a value that `len()` can measure.
      - ''

  - id: price-range
    kind: exercise
    title: Two answers at once
    body: |
      A function returns one value, but that value can be a tuple. It's
      the usual way to give back two answers.

      Write `find_range(rents)`. It takes a list of at least one rent and
      returns a tuple of the lowest and the highest.
      `find_range([900, 650, 780])` returns `(650, 900)`.
    starterCode: ''
    solution: |
      def find_range(rents):
          return min(rents), max(rents)
    incorrectSolutions:
      - |
        def find_range(rents):
            return [min(rents), max(rents)]
      - |
        def find_range(rents):
            return rents[0], rents[-1]
    tests:
      - testCode: print(find_range([900, 650, 780]))
        expectedStdout: (650, 900)
      - testCode: print(find_range([400, 1200]))
        expectedStdout: (400, 1200)
      - testCode: print(find_range([725]))
        expectedStdout: (725, 725)
        hidden: true
    hints:
      - Find the two numbers, and return them together.
      - '`min()` and `max()` each accept a list. A comma between two values makes a tuple.'
      - Under `def find_range(rents):` write `return min(rents), ...`.

cards:
  - id: tuple-or-list
    stepId: cannot-change
    front: What can you do to a list that you can't do to a tuple?
    back: Change it. A tuple is immutable, so its items can't be replaced, added or removed.
  - id: one-item
    stepId: commas-make-tuples
    front: How do you write a tuple whose only item is `5`?
    back: '`(5,)`. Without the comma, `(5)` is just the number.'
  - id: return-two
    stepId: price-range
    front: What type of value does `return low, high` give back?
    back: One tuple, which holds both values.
