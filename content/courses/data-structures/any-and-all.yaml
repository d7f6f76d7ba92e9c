id: any-and-all
title: any and all
xp: 10
introducedConcepts: [builtin:any, builtin:all, syntax:generator-expression]
steps:
  - id: one-answer
    kind: text
    title: One answer for the whole list
    body: |
      Three friends owe you for concert tickets. Has anyone paid? Has
      everyone?

      `any()` returns `True` if **at least one** item is truthy. `all()`
      returns `True` if **every** item is. They are like a long chain of
      `or`, and a long chain of `and`.

      ```python
      has_paid = [True, False, True]
      print(any(has_paid))
      print(all(has_paid))
      ```

      ```output
      True
      False
      ```

  - id: test-each-item
    kind: code
    title: Ask a question of each item
    body: |
      Usually you have to work out the `True` and `False` values first. A
      comprehension does that, as line 2 shows.

      When it's the only argument, you can drop the square brackets. That
      makes it a **generator expression**, which hands over its values one
      at a time instead of building a list. `any()` and `all()` stop as
      soon as they know the answer.
    code: |
      ages = [34, 15, 61]
      print([age < 18 for age in ages])
      print(any(age < 18 for age in ages))
      print(all(age < 18 for age in ages))
    expectedOutput: |
      [False, True, False]
      True
      False

  - id: fridge-check
    kind: quiz
    format: fill-gaps
    title: Was the fridge safe?
    body: A café's fridge must **never** be above 5 degrees. Print whether it kept to that on each of two days.
    code: |
      for log in [[3, 7, 2], [4, 5]]:
          print(____(
              n ____ 5 for n in log
          ))
    answer: [all, <=]
    distractors: [any, '>', <]
    expectedOutput: |
      False
      True
    explanation: The rule has to hold for every reading, so it needs `all()`. With `any()`, one cold reading would hide a warm one.

  - id: password-digit
    kind: exercise
    title: Must contain a number
    body: |
      A sign-up form accepts a password if it has **at least 8**
      characters and **at least one** of them is a digit.

      Finish `check_password` so that it returns `True` or `False`.
      `"teapot42"` is accepted, but `"teapots!"` and `"tea4two"` are not.
    starterCode: |
      def check_password(text):
          is_long = len(text) >= 8
    solution: |
      def check_password(text):
          is_long = len(text) >= 8
          has_digit = any(
              char.isdigit()
              for char in text
          )
          return is_long and has_digit
    incorrectSolutions:
      - |
        def check_password(text):
            return len(text) >= 8 and text.isdigit()
      - |
        def check_password(text):
            return any(char.isdigit() for char in text)
    tests:
      - testCode: print(check_password("teapot42"))
        expectedStdout: 'True'
      - testCode: print(check_password("teapots!"))
        expectedStdout: 'False'
      - testCode: print(check_password("tea4two"))
        expectedStdout: 'False'
      - testCode: |
          print(check_password("0 biscuits"))
          print(check_password("12345678"))
          print(check_password(""))
        expectedStdout: "True\nTrue\nFalse"
        hidden: true
    expectedConcepts:
      anyOf: [builtin:any, builtin:all]
      message: That works. Can you look for the digit with `any()` too?
    hints:
      - You can loop over a string's characters. Is any of them a digit?
      - '`any(char.isdigit() for char in text)` answers that.'
      - Store that answer in `has_digit`, then `return is_long and ...`.

  - id: all-of-nothing
    kind: quiz
    title: An empty to-do list
    body: |
      `any()` hunts for a truthy item, and says `False` if it finds none.
      `all()` hunts for a falsy item, and says `False` only if it finds
      one. So what does this print?
    code: |
      done = []
      print(any(done), all(done))
    isOutputPrediction: true
    choices: ['False False', 'True True', 'True False', 'False True']
    correctIndex: 3
    explanation: No job is done, but no job is unfinished either. `all()` of an empty list is `True`, so check for an empty list when that isn't what you want.
    choiceExplanations:
      - '`all()` needs to find a falsy item before it says `False`. Is there one?'
      - '`any()` needs at least one truthy item.'
      - Neither function finds what it is hunting for. What does each say then?
      - ''

  - id: sum-a-generator
    kind: code
    title: Not just any and all
    body: |
      A generator expression can feed other functions too, such as `sum()`,
      `min()`, `max()` and `join()`. It can end with an `if` filter, like
      any comprehension.

      These are the minutes by which four buses were late. Adding up a `1`
      for each late bus counts them.
    code: |
      late = [0, 12, 0, 4]
      print(sum(1 for n in late if n > 0))
      print("+".join(str(n) for n in late))
    expectedOutput: |
      2
      0+12+0+4

  - id: project-status
    kind: exercise
    title: How is the move going?
    body: |
      `jobs` lists how far along each job is in a house move, from 0 to 100
      per cent. There is at least one. Write `get_status(jobs)` to return:

      - `"done"` if they are all 100
      - otherwise `"started"` if any is above 0
      - otherwise `"waiting"`

      `get_status([100, 0, 40])` returns `"started"`.
    starterCode: ''
    solution: |
      def get_status(jobs):
          if all(n == 100 for n in jobs):
              return "done"
          if any(n > 0 for n in jobs):
              return "started"
          return "waiting"
    incorrectSolutions:
      - |
        def get_status(jobs):
            if any(n > 0 for n in jobs):
                return "started"
            if all(n == 100 for n in jobs):
                return "done"
            return "waiting"
      - |
        def get_status(jobs):
            if all(jobs):
                return "done"
            if any(jobs):
                return "started"
            return "waiting"
    tests:
      - testCode: print(get_status([100, 0, 40]))
        expectedStdout: started
      - testCode: print(get_status([100, 100]))
        expectedStdout: done
      - testCode: print(get_status([0, 0, 0]))
        expectedStdout: waiting
      - testCode: print(get_status([99, 100]))
        expectedStdout: started
        hidden: true
      - testCode: print(get_status([0, 1]))
        expectedStdout: started
        hidden: true
    expectedConcepts:
      anyOf: [builtin:any, builtin:all]
      message: That works. Can you write the conditions with `all()` and `any()` too?
    hints:
      - Ask the strictest question first, because a finished move has also started.
      - '`all(n == 100 for n in jobs)` is the first condition. The second uses `any()`.'
      - After the first `if` returns `"done"`, write `if any(n > 0 for n in jobs):`. End with `return "waiting"`.

cards:
  - id: any
    stepId: test-each-item
    front: How do you ask, in one line, whether at least one number in `ages` is below 18?
    back: '`any(age < 18 for age in ages)`'
  - id: all-empty
    stepId: all-of-nothing
    front: What does `all([])` return?
    back: '`True`, because no item fails.'
  - id: generator-expression
    stepId: test-each-item
    front: How does a generator expression differ from a list comprehension?
    back: It hands over its values one at a time, as they are needed, instead of building a list.
