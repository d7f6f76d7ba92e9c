id: idea-to-requirements
title: From an idea to requirements
xp: 20
steps:
  - id: one-sentence
    kind: text
    title: Say it in one sentence
    body: |
      Until now, someone has told you what to build. For your own idea, you
      write the brief. Start with something that annoys you, and say **who**
      needs **what**:

      "I keep killing my plants. I want to know which ones to water today."

      You'll think of more: reminders, photos, the weather. Put those on a list
      called Later. The first version is the **smallest one that you would
      really use**.

      > If it won't fit into a few evenings, cut it again.

  - id: make-it-testable
    kind: text
    title: Turn wishes into examples
    body: |
      "It knows when plants are thirsty" is a wish. A **requirement** is
      something that you could check: given this, the program does that.

      To get from one to the other, write examples:

      ```diagram
      kind: table
      columns: [water every, dry for, status]
      rows:
        - [7 days, 3 days, fine]
        - [7 days, 7 days, today]
        - [7 days, 9 days, 2 late]
      highlightRows: [1]
      ```

      They force decisions. Is day 7 due, or late? Nobody else can tell you, so
      choose, and write it down. Each row is now a test.

  - id: spot-the-requirement
    kind: quiz
    title: Which one could you test?
    body: You are planning a program for your reading list.
    choices:
      - It is quick and pleasant to use, even when you own a lot of books
      - It handles mistakes sensibly
      - It suggests good books to read
      - Adding a title twice prints `Already listed`
    correctIndex: 3
    explanation: It names an input and the result, so you can try it and see. The others need examples before you could build them.
    choiceExplanations:
      - How quick, and how many books? Two people could disagree about whether it passes.
      - Which mistakes, and what should happen after each?
      - You would first have to decide what makes a book good.
      - ''

  - id: examples-to-code
    kind: exercise
    title: From examples to code
    body: |
      A plant needs water `every` so many days, and has been dry for `days`.
      Work out the rule from these examples, and write
      `get_status(every, days)` to return the status.

      ```output
      every  days  status
      7      6     fine
      7      7     today
      7      9     2 late
      3      4     1 late
      ```
    starterCode: |
      def get_status(every, days):
          # One branch for each kind of row
          pass
    solution: |
      def get_status(every, days):
          if days < every:
              return "fine"
          if days == every:
              return "today"
          return f"{days - every} late"
    otherSolutions:
      - |
        def get_status(every, days):
            late = days - every
            if late > 0:
                return str(late) + " late"
            return "fine" if late else "today"
    incorrectSolutions:
      - |
        def get_status(every, days):
            return "fine" if days < every else f"{days - every} late"
    tests:
      - { testCode: 'print(get_status(7, 9))', expectedStdout: 2 late }
      - { testCode: 'print(get_status(7, 7))', expectedStdout: today }
      - { testCode: 'print(get_status(7, 6))', expectedStdout: fine }
      - { testCode: 'print(get_status(3, 6), get_status(1, 0))', expectedStdout: 3 late fine, hidden: true }
    hints:
      - Compare the two numbers in each row. There are three possibilities.
      - The status is `"fine"` while `days < every`, and `"today"` when they are equal.
      - Otherwise, return `f"{days - every} late"`.

  - id: choose-the-data
    kind: quiz
    format: fill-gaps
    title: Store the fact that stays true
    body: '"Dry for 3 days" would be wrong by tomorrow. Store the date of the last watering, and work out the rest.'
    code: |
      from datetime import date
      fern = {"every": 7,
              "last": date(2026, 6, 1)}
      today = date(2026, 6, 4)
      gap = ____ - ____
      print(gap.____)
    answer: [today, 'fern["last"]', days]
    distractors: ['fern["every"]', day]
    expectedOutput: '3'
    explanation: Keep the facts, and calculate whatever follows from them. Then nothing that you save can go stale.

  - id: first-version
    kind: exercise
    title: The first version
    body: |
      Write `show_jobs(today)`, where `today` is a `date`. It reads
      `plants.json`, and meets three requirements:

      1. It prints each plant whose status isn't `fine`, in the file's order,
         as in `fern: 2 late`.
      2. A plant whose `last` is `null` has never been watered, so its status
         is `today`.
      3. With nothing to show, it prints `All fine`.
    basedOn: examples-to-code
    inputFiles:
      plants.json: |
        {
          "fern": {"every": 7, "last": "2026-06-01"},
          "aloe": {"every": 21, "last": "2026-06-01"},
          "basil": {"every": 2, "last": null}
        }
    starterCode: |
      import json
      from datetime import date

      def show_jobs(today):
          # One requirement at a time
          pass
    solution: |
      import json
      from datetime import date

      def show_jobs(today):
          with open("plants.json") as file:
              plants = json.load(file)
          jobs = []
          for name, plant in plants.items():
              status = "today"
              if plant["last"] is not None:
                  last = date.fromisoformat(plant["last"])
                  days = (today - last).days
                  status = get_status(plant["every"], days)
              if status != "fine":
                  jobs.append(f"{name}: {status}")
          print("\n".join(jobs) if jobs else "All fine")
    otherSolutions:
      - |
        import json
        from datetime import date
        def show_jobs(today):
            job_count = 0
            for name, plant in json.load(open("plants.json")).items():
                days = plant["every"]
                if plant["last"]:
                    days = (today - date.fromisoformat(plant["last"])).days
                if days >= plant["every"]:
                    print(name + ":", get_status(plant["every"], days))
                    job_count += 1
            if job_count == 0:
                print("All fine")
    incorrectSolutions:
      - |
        import json
        from datetime import date
        def show_jobs(today):
            for name, plant in json.load(open("plants.json")).items():
                days = (today - date.fromisoformat(plant["last"])).days
                if days >= plant["every"]:
                    print(name + ":", get_status(plant["every"], days))
    tests:
      - testCode: |
          from datetime import date
          show_jobs(date(2026, 6, 10))
        expectedStdout: "fern: 2 late\nbasil: today"
      - inputFiles: { plants.json: '{"ivy": {"every": 5, "last": "2026-06-28"}}' }
        testCode: |
          from datetime import date
          show_jobs(date(2026, 7, 2))
          show_jobs(date(2026, 7, 3))
        expectedStdout: "All fine\nivy: today"
      - inputFiles: { plants.json: '{}' }
        testCode: |
          from datetime import date
          show_jobs(date(2026, 1, 1))
        expectedStdout: All fine
        hidden: true
    hints:
      - Load the file and loop over its items. Collect the lines in a list, so that you can tell when there are none.
      - Unless `plant["last"]` is `None`, convert it with `date.fromisoformat()`.
      - The status is `get_status(plant["every"], (today - last).days)`.

  - id: ask-what-if
    kind: quiz
    format: match-pairs
    title: What if?
    body: Next you'll type a plant's name to record a watering. Try what a person might really type.
    code: |
      def get_days(name):
          plants = {"fern": 7, "aloe": 21}
          return plants[name.lower()]
    pairs:
      - [get_days("Fern"), '7']
      - [get_days("ALOE"), '21']
      - [get_days("fern "), KeyError]
    explanation: 'Ask of every input: what if it''s untidy, unknown, empty or repeated? Each answer becomes a requirement.'

  - id: record-a-watering
    kind: exercise
    title: Two more requirements
    body: |
      `water_plant(plants, name, day)` stores `day` as a plant's `last`, and
      returns a message such as `Watered fern`. A week of using it has given you
      two new requirements:

      1. Capitals, and spaces around the name, are ignored.
      2. An unknown name changes nothing, and returns the choices in
         alphabetical order: `Try aloe, fern`.
    starterCode: |
      def water_plant(plants, name, day):
          # Meet the new requirements
          plants[name]["last"] = day
          return f"Watered {name}"
    solution: |
      def water_plant(plants, name, day):
          name = name.strip().lower()
          if name not in plants:
              names = ", ".join(sorted(plants))
              return f"Try {names}"
          plants[name]["last"] = day
          return f"Watered {name}"
    otherSolutions:
      - |
        def water_plant(plants, name, day):
            for key, plant in plants.items():
                if key.upper() == name.upper().strip():
                    plant["last"] = day
                    return "Watered " + key
            return "Try " + ", ".join(sorted(plants))
    incorrectSolutions:
      - |
        def water_plant(plants, name, day):
            name = name.strip().lower()
            plants.setdefault(name, {})["last"] = day
            return f"Watered {name}"
    tests:
      - testCode: |
          plants = {"fern": {"last": None}}
          print(water_plant(plants, " Fern ", "2026-06-10"))
          print(plants["fern"]["last"])
        expectedStdout: "Watered fern\n2026-06-10"
      - testCode: |
          plants = {"fern": {"last": None}, "aloe": {"last": None}}
          print(water_plant(plants, "fren", "2026-06-10"))
          print(len(plants), "plants")
        expectedStdout: "Try aloe, fern\n2 plants"
      - testCode: |
          plants = {"peace lily": {"last": None}}
          print(water_plant(plants, "", "2026-07-01"))
          print(water_plant(plants, "PEACE LILY", "2026-07-01"))
        expectedStdout: "Try peace lily\nWatered peace lily"
        hidden: true
    hints:
      - Tidy the name first. Then leave early if it isn't in the dictionary.
      - Start with `name = name.strip().lower()`.
      - 'Under `if name not in plants:`, return `"Try " + ", ".join(sorted(plants))`.'

  - id: your-turn
    kind: text
    title: Now plan yours
    body: |
      Open the Playground, and write these as comments, for an idea of your own:

      1. Who needs what, in one sentence.
      2. An example of using it, from start to finish.
      3. Three to seven requirements, the simplest first.
      4. The facts that it must remember.
      5. Your Later list.

      Save it as a snippet. That's the hardest part done.

      > When you get stuck, shrink the problem to a few lines and try them in the shell.

cards:
  - id: first-version
    stepId: one-sentence
    front: How big should the first version of your own project be?
    back: The smallest that you would really use. Everything else goes on a list for later.
  - id: testable
    stepId: make-it-testable
    front: What makes a requirement different from a wish?
    back: You can check it. It says what the program does, given some input.
  - id: what-if
    stepId: ask-what-if
    front: Which four "what if" questions find missing requirements for an input?
    back: What if it's untidy, unknown, empty or repeated?
