id: changing-a-list
title: Changing a list
xp: 10
introducedConcepts:
  [method:append, method:insert, method:remove, method:pop, method:extend, syntax:del]
steps:
  - id: replace-and-append
    kind: code
    title: Lists can change
    body: |
      A string never changes: its methods hand you a new one. A list is
      **mutable**, which means that you can change the list itself.

      Assign to an index to replace that item. Call `append()` to add one
      item at the end.
    code: |
      bag = ["map", "sandals"]
      bag[1] = "boots"
      print(bag)

      bag.append("torch")
      print(bag)
    expectedOutput: |
      ['map', 'boots']
      ['map', 'boots', 'torch']

  - id: insert-and-extend
    kind: code
    title: Two more ways to add
    body: |
      `insert(index, item)` puts an item at that index, and the later
      items move along. `extend()` adds every item of another list at the
      end.

      Like `append()`, both change the list **in place**: they alter the
      list that you have, and return `None` rather than a new list.

      ```diagram
      kind: cells
      code: queue = ["Ben"]
      value: queue
      panels:
        - run: queue.insert(0, "Ama")
          highlight: '0'
        - run: queue.extend(["Cy", "Dev"])
          highlight: '[2, 3]'
      ```
    code: |
      queue = ["Ben"]
      queue.insert(0, "Ama")
      print(queue)

      queue.extend(["Cy", "Dev"])
      print(queue)
    expectedOutput: |
      ['Ama', 'Ben']
      ['Ama', 'Ben', 'Cy', 'Dev']

  - id: append-returns-none
    kind: quiz
    title: Look closely at line 2
    body: Nearly everyone writes this once. What does it print?
    code: |
      laps = [62, 60]
      laps = laps.append(59)
      print(laps)
    isOutputPrediction: true
    choices: ['[62, 60, 59]', '[62, 60]', '59', 'None']
    correctIndex: 3
    explanation: '`append()` changed the list and returned `None`, and `laps =` stored that `None`. Write just `laps.append(59)`.'
    choiceExplanations:
      - The list did grow, but then `laps =` stored whatever `append()` returned.
      - Line 2 assigns something new to `laps`. What does `append()` return?
      - '`append()` does not hand back the item that it added.'
      - ''

  - id: urgent-repairs
    kind: exercise
    title: Jump the queue
    body: |
      A caretaker keeps a list of repairs. Complete `add_job` so that an
      urgent job goes at the **front** of `jobs`, and any other job goes at
      the **end**. Change the list in place. There's nothing to return.

      If `jobs` is `["door"]`, then `add_job(jobs, "leak", True)` leaves it
      as `["leak", "door"]`.
    starterCode: |
      def add_job(jobs, job, is_urgent):
          if is_urgent:
              # Put job at index 0
    solution: |
      def add_job(jobs, job, is_urgent):
          if is_urgent:
              jobs.insert(0, job)
          else:
              jobs.append(job)
    incorrectSolutions:
      - |
        def add_job(jobs, job, is_urgent):
            if is_urgent:
                jobs[0] = job
            else:
                jobs.append(job)
      - |
        def add_job(jobs, job, is_urgent):
            if is_urgent:
                jobs.insert(0, job)
            jobs.append(job)
      - |
        def add_job(jobs, job, is_urgent):
            if is_urgent:
                jobs.insert(-1, job)
            else:
                jobs.append(job)
    tests:
      - testCode: |
          jobs = ["door"]
          add_job(jobs, "leak", True)
          print(jobs)
        expectedStdout: "['leak', 'door']"
      - testCode: |
          jobs = ["door", "lift"]
          add_job(jobs, "bulb", False)
          print(jobs)
        expectedStdout: "['door', 'lift', 'bulb']"
      - testCode: |
          jobs = []
          add_job(jobs, "gas", True)
          print(jobs)
        expectedStdout: "['gas']"
        hidden: true
      - testCode: |
          jobs = ["tap", "lock"]
          add_job(jobs, "fuse", True)
          print(jobs)
        expectedStdout: "['fuse', 'tap', 'lock']"
        hidden: true
    hints:
      - Either way, the list grows by one, and no job is replaced.
      - '`insert()` takes an index and an item. `append()` takes only the item.'
      - Write `jobs.insert(0, job)`, then an `else:` with `jobs.append(...)` under it.

  - id: double-recipe
    kind: exercise
    title: Cook for twice as many
    body: |
      A very common way to build a list is to start with an empty one and
      append to it in a loop.

      Add the missing line, so that `double_amounts([200, 50, 3])` returns
      `[400, 100, 6]`.
    starterCode: |
      def double_amounts(amounts):
          doubled = []
          for amount in amounts:
              # Add one item to doubled
          return doubled
    solution: |
      def double_amounts(amounts):
          doubled = []
          for amount in amounts:
              doubled.append(amount * 2)
          return doubled
    incorrectSolutions:
      - |
        def double_amounts(amounts):
            doubled = []
            for amount in amounts:
                doubled = doubled.append(amount * 2)
            return doubled
    tests:
      - testCode: print(double_amounts([200, 50, 3]))
        expectedStdout: '[400, 100, 6]'
      - testCode: print(double_amounts([125]))
        expectedStdout: '[250]'
      - testCode: print(double_amounts([]))
        expectedStdout: '[]'
        hidden: true
    hints:
      - Each time round the loop, one new number goes on the end of `doubled`.
      - Use `append()`, with no `=` in front of it.
      - The line is `doubled.append(...)`, with twice `amount` in the brackets.

  - id: take-items-out
    kind: code
    title: Taking items out
    body: |
      Choose by what you know about the item:

      - `remove(value)` takes out the first item equal to that value. If there is none, you get a `ValueError`.
      - `pop(index)` takes out the item at that index and **returns** it. Plain `pop()` takes the last.
      - `del jobs[index]` deletes by index and gives nothing back.

      > Tap Try it, then Step, and watch the list shrink.
    code: |
      jobs = ["mop", "iron", "shop"]
      jobs.remove("iron")
      print(jobs)

      job = jobs.pop()
      print(job, jobs)

      del jobs[0]
      print(jobs)
    expectedOutput: |
      ['mop', 'shop']
      shop ['mop']
      []

  - id: remove-first-match
    kind: quiz
    title: Which dice are left?
    code: |
      dice = [2, 6, 5, 2]
      dice.remove(2)
      print(dice)
    isOutputPrediction: true
    choices: ['[6, 5, 2]', '[6, 5]', '[2, 6, 2]', '[2, 6, 5]']
    correctIndex: 0
    explanation: '`remove()` searches from the start, takes out the first `2` that it meets, and stops there.'
    choiceExplanations:
      - ''
      - One call to `remove()` takes out only one item.
      - That is what `pop(2)` would leave. `remove()` is given a value, not an index.
      - '`remove()` does not search from the end.'

  - id: work-through-the-pile
    kind: quiz
    format: order-lines
    title: Work through the pile
    body: Deal with the tax letter, and leave the other two on the pile.
    code: |
      pile = ["gas"]
      pile.append("tax")
      print(pile.pop())
      pile.extend(["rent"])
      print(pile)
    otherAnswers: [[1, 4, 2, 3, 5]]
    expectedOutput: |
      tax
      ['gas', 'rent']
    explanation: Plain `pop()` takes whatever is last at that moment, so `"tax"` must be the newest item when it runs.

  - id: rotate-rota
    kind: exercise
    title: Whose turn to wash up?
    body: |
      Write `take_turn(rota)`. It moves the first name to the end of the
      list, changing `rota` in place, and **returns that name**. There is
      always at least one name.

      If `rota` is `["Ivy", "Raj", "Tom"]`, the function returns `"Ivy"`
      and leaves `rota` as `["Raj", "Tom", "Ivy"]`.
    starterCode: |
      def take_turn(rota):
          # Move the first name to the end
    solution: |
      def take_turn(rota):
          name = rota.pop(0)
          rota.append(name)
          return name
    incorrectSolutions:
      - |
        def take_turn(rota):
            name = rota.pop()
            rota.append(name)
            return name
      - |
        def take_turn(rota):
            rota.append(rota[0])
            return rota[0]
    tests:
      - testCode: |
          rota = ["Ivy", "Raj", "Tom"]
          print(take_turn(rota))
          print(rota)
        expectedStdout: |
          Ivy
          ['Raj', 'Tom', 'Ivy']
      - testCode: |
          rota = ["Mei", "Sol"]
          print(take_turn(rota))
          print(rota)
        expectedStdout: |
          Mei
          ['Sol', 'Mei']
      - testCode: |
          rota = ["Kit"]
          print(take_turn(rota))
          print(rota)
        expectedStdout: |
          Kit
          ['Kit']
        hidden: true
    hints:
      - There are three steps. Take the first name out, put it on the end, and return it.
      - '`pop(0)` takes out the first item and hands it to you. Keep it in a variable.'
      - Start with `name = rota.pop(0)`. Then append `name`, and return it.

cards:
  - id: mutable
    stepId: replace-and-append
    front: Lists are **mutable**. What does that mean?
    back: The list itself can be changed after it is made. A string can't.
  - id: append-result
    stepId: append-returns-none
    front: '`laps` is a list. What is wrong with `laps = laps.append(59)`?'
    back: '`append()` returns `None`, so `laps` becomes `None`. Write just `laps.append(59)`.'
  - id: extend
    stepId: insert-and-extend
    front: Which list method adds all the items of another list to the end?
    back: '`extend()`, as in `queue.extend(["Cy", "Dev"])`.'
  - id: pop
    stepId: take-items-out
    front: Which list method takes an item out and returns it?
    back: '`pop()`. It takes the last item, unless you give it an index.'
