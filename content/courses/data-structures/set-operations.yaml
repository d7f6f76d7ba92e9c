id: set-operations
title: Set operations
xp: 10
introducedConcepts: [syntax:set-operator]
steps:
  - id: both-and-either
    kind: code
    title: When can we meet?
    body: |
      Hugo and Asha have each listed the days that they're free. With
      sets, you can compare their diaries without a loop.

      - `a & b` is the **intersection**: the items that are in both.
      - `a | b` is the **union**: the items that are in at least one.

      Each gives a new set, and leaves the two originals alone.
    code: |
      hugo = {"Mon", "Tue"}
      asha = {"Tue", "Wed"}
      print(hugo & asha)
      print(sorted(hugo | asha))
    expectedOutput: |
      {'Tue'}
      ['Mon', 'Tue', 'Wed']

  - id: size-of-union
    kind: quiz
    title: How many invitations?
    body: Twins are sharing a party, and each has written a guest list.
    code: |
      ola = {"Ben", "Chi", "Dot"}
      ife = {"Dot", "Eli"}
      print(len(ola | ife))
    isOutputPrediction: true
    choices: ['4', '5', '1', '3']
    correctIndex: 0
    explanation: The union holds everyone from either list. It's a set, so Dot is in it only once.
    choiceExplanations:
      - ''
      - The result is a set too. Can it hold the same name twice?
      - That counts the people on both lists, which is what `&` finds.
      - A union leaves nobody out.

  - id: allergy-check
    kind: exercise
    title: The bug on the menu
    body: |
      `find_risks` takes two sets: what is in a dish, and what a diner
      must avoid. It should return a sorted list of the things that are in
      **both**.

      For `{"egg", "rice"}` and `{"egg", "nuts"}`, that is `["egg"]`. The
      code reads well in English, but it gives the wrong answer. Fix it.
    starterCode: |
      def find_risks(dish, avoid):
          return sorted(dish and avoid)
    solution: |
      def find_risks(dish, avoid):
          return sorted(dish & avoid)
    incorrectSolutions:
      - |
        def find_risks(dish, avoid):
            return sorted(dish | avoid)
    tests:
      - testCode: |
          dish = {"egg", "rice"}
          avoid = {"egg", "nuts"}
          print(find_risks(dish, avoid))
        expectedStdout: "['egg']"
      - testCode: |
          print(find_risks({"pea"}, {"soy"}))
        expectedStdout: '[]'
      - testCode: |
          dish = {"soy", "milk", "oats"}
          avoid = {"milk", "fish", "soy"}
          print(find_risks(dish, avoid))
        expectedStdout: "['milk', 'soy']"
        hidden: true
      - testCode: |
          dish = {"rye", "egg", "soy", "cod"}
          print(find_risks(dish, dish))
        expectedStdout: "['cod', 'egg', 'rye', 'soy']"
        hidden: true
    expectedConcepts:
      anyOf: [syntax:set-operator, method:intersection]
      message: That works. Can you find what is in both sets with `&` too?
    hints:
      - '`and` only asks whether each side is truthy. It never compares the items.'
      - You need the intersection of the two sets.
      - Replace the word `and` with the `&` operator.

  - id: difference
    kind: code
    title: What is left to buy?
    body: |
      `a - b` is the **difference**: start with `a`, and take away anything
      that is also in `b`.

      As with numbers, the order matters. The recipe minus the cupboard is
      your shopping list. The cupboard minus the recipe is what you won't
      be using today.
    code: |
      recipe = {"eggs", "flour", "milk"}
      cupboard = {"flour", "rice"}
      print(sorted(recipe - cupboard))
      print(sorted(cupboard - recipe))
    expectedOutput: |
      ['eggs', 'milk']
      ['rice']

  - id: new-members
    kind: quiz
    format: match-pairs
    title: Who came and who went?
    body: A book club compares last month's membership numbers with this month's.
    code: |
      before = {1, 2}
      now = {2, 3}
    pairs:
      - [now - before, '{3}']
      - [before - now, '{1}']
      - [now & before, '{2}']
      - [now | before, '{1, 2, 3}']
    explanation: '`now - before` is the newcomer, and `before - now` is who left. `&` finds who stayed, and `|` gathers everyone.'

  - id: subset
    kind: text
    title: Have I got everything?
    body: |
      One set is a **subset** of another if every one of its items is in
      the other too. Ask with `<=`. On sets, it compares what is inside,
      not how big they are.

      ```python
      needed = {"keys", "pass"}
      bag = {"keys", "pen", "book"}
      print(needed <= bag)
      bag.add("pass")
      print(needed <= bag)
      ```

      ```output
      False
      True
      ```

  - id: uncovered-shifts
    kind: exercise
    title: Gaps in the rota
    body: |
      A food bank is run by paid staff and by volunteers. `find_gaps` takes
      three sets of dates: the `days` that it opens, the days covered by
      `staff`, and those covered by `helpers`.

      Return a **sorted list** of the opening days that nobody covers.
      `find_gaps({1, 2, 3, 4}, {1}, {1, 3})` returns `[2, 4]`.
    starterCode: |
      def find_gaps(days, staff, helpers):
          # Return the days in neither set
    solution: |
      def find_gaps(days, staff, helpers):
          covered = staff | helpers
          return sorted(days - covered)
    incorrectSolutions:
      - |
        def find_gaps(days, staff, helpers):
            return sorted(days - (staff & helpers))
      - |
        def find_gaps(days, staff, helpers):
            return sorted(days - staff | helpers)
    tests:
      - testCode: |
          days = {1, 2, 3, 4}
          print(find_gaps(days, {1}, {1, 3}))
        expectedStdout: '[2, 4]'
      - testCode: |
          days = {5, 6}
          print(find_gaps(days, {5, 9}, {6}))
        expectedStdout: '[]'
      - testCode: |
          days = {16, 7, 25}
          print(find_gaps(days, set(), set()))
        expectedStdout: '[7, 16, 25]'
        hidden: true
    expectedConcepts:
      noneOf: [syntax:for, syntax:comprehension-filter]
      message: That works. Can you do it with set operators alone, and no `for`?
    hints:
      - First find every day that somebody covers. Then take those away from the opening days.
      - '`covered = staff | helpers` does the first part, and `-` does the second.'
      - Finish with `return sorted(days - ...)`.

cards:
  - id: intersection
    stepId: both-and-either
    front: How do you get the items that are in both of the sets `a` and `b`?
    back: '`a & b`, the intersection.'
  - id: union
    stepId: both-and-either
    front: For two sets, what does `a | b` give?
    back: The union, a new set of everything that is in at least one of them.
  - id: difference
    stepId: difference
    front: What is `{1, 2} - {2, 3}`?
    back: '`{1}`, the items of the first set that are not in the second.'
  - id: subset
    stepId: subset
    front: For two sets, what does `a <= b` ask?
    back: Whether every item of `a` is also in `b`, which makes `a` a subset of `b`.
