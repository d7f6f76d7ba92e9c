id: dict-and-set-comprehensions
title: Dict and set comprehensions
xp: 10
introducedConcepts: [syntax:dict-comprehension, syntax:set-comprehension]
steps:
  - id: build-a-dictionary
    kind: code
    title: Everyone starts on 501
    body: |
      Comprehensions aren't only for lists. Use curly brackets, and write
      `key: value` before the `for`, and you have a **dict comprehension**.

      It makes one pair for each item. This one sets up the scoreboard for
      a game of darts.
    code: |
      players = ["Gwen", "Tao"]
      scores = {
          name: 501 for name in players
      }
      print(scores)
    expectedOutput: |
      {'Gwen': 501, 'Tao': 501}

  - id: from-another-dictionary
    kind: code
    title: A new dictionary from an old one
    body: |
      Loop over `items()`, and you have a key and a value to work with. You
      can change either, and filter with `if` as before.

      Here a timesheet becomes wages at 14 an hour, leaving out
      anyone who didn't work.
    code: |
      hours = {"Ewa": 5, "Jay": 0, "Lu": 2}
      wages = {
          name: time * 14
          for name, time in hours.items()
          if time > 0
      }
      print(wages)
    expectedOutput: |
      {'Ewa': 70, 'Lu': 28}

  - id: scale-recipe
    kind: exercise
    title: Pack for the whole trip
    body: |
      `daily` is a dictionary of what a walker needs for one day. Write
      `scale_supplies(daily, days)`, which returns a **new** dictionary with
      every amount multiplied by `days`. `daily` must not change.

      `{"oats": 80, "tea": 3}` for `4` days gives
      `{"oats": 320, "tea": 12}`.
    starterCode: |
      def scale_supplies(daily, days):
          # Return a new dictionary
    solution: |
      def scale_supplies(daily, days):
          return {
              item: n * days
              for item, n in daily.items()
          }
    incorrectSolutions:
      - |
        def scale_supplies(daily, days):
            return {item: n * days for item, n in daily}
      - |
        def scale_supplies(daily, days):
            for item in daily:
                daily[item] *= days
            return daily
    tests:
      - testCode: |
          daily = {"oats": 80, "tea": 3}
          print(scale_supplies(daily, 4))
          print(daily)
        expectedStdout: |
          {'oats': 320, 'tea': 12}
          {'oats': 80, 'tea': 3}
      - testCode: |
          daily = {"socks": 2}
          print(scale_supplies(daily, 7))
        expectedStdout: "{'socks': 14}"
      - testCode: print(scale_supplies({}, 3))
        expectedStdout: '{}'
        hidden: true
    expectedConcepts:
      anyOf: [syntax:dict-comprehension]
      message: That works. Can you write it as a dict comprehension too?
    hints:
      - Each key stays the same, and each value is multiplied.
      - The loop part is `for item, n in daily.items()`.
      - 'Return `{item: ... for item, n in daily.items()}`.'

  - id: flip-the-pairs
    kind: quiz
    title: Turn it round
    body: Swapping keys and values lets you look things up the other way. But two of these people share a floor. What is printed?
    code: |
      staff = {"Al": 1, "Bo": 2, "Cy": 1}
      by_floor = {
          floor: name
          for name, floor in staff.items()
      }
      print(by_floor[1])
    isOutputPrediction: true
    choices: ['Al', "['Al', 'Cy']", 'Cy', 'Bo']
    correctIndex: 2
    explanation: A dictionary holds each key once. When the key `1` comes round again, its new value replaces the old one.
    choiceExplanations:
      - That is stored under `1` at first. What happens when the same key is set again?
      - Nothing here builds a list. Each key gets a single name.
      - ''
      - In a dictionary, `[1]` means the key `1`, not the second position.

  - id: wrong-way-round
    kind: quiz
    format: select-line
    title: A failed look-up
    body: '`sizes` should have each word as a key, and its length as the value.'
    code: |
      words = ["fig", "melon"]
      sizes = {
          len(word): word
          for word in words
      }
      print(sizes["melon"])
    expectedOutput: '5'
    actualOutput: KeyError
    corrections:
      - { line: 3, code: '    word: len(word)' }
    explanation: The key goes before the colon, and the value after it. Here the lengths became the keys.

  - id: build-a-set
    kind: code
    title: No colon? That's a set
    body: |
      With curly brackets and a single expression, you get a **set
      comprehension**. Any duplicates among the results disappear.

      Which years do these photos come from? Slice the year off each date,
      and let the set do the rest.
    code: |
      dates = [
          "2024-06-01",
          "2021-12-25",
          "2024-08-17",
      ]
      years = {date[:4] for date in dates}
      print(sorted(years))
    expectedOutput: |
      ['2021', '2024']

  - id: which-structure
    kind: quiz
    title: What have we built?
    body: What does `result` hold after this runs?
    code: |
      tags = ["Art", "art", "DIY"]
      result = {
          tag.lower() for tag in tags
      }
    choices:
      - A set with two items
      - A set with three items
      - A dictionary with two pairs
      - A dictionary with three pairs
    correctIndex: 0
    explanation: With no colon, it's a set. `"Art"` and `"art"` both become `"art"`, which is kept once.
    choiceExplanations:
      - ''
      - The three tags start out different. Are they still different after `lower()`?
      - A dictionary needs a key and a value before the `for`.
      - Look for a colon, and think about what `lower()` does to the first tag.

  - id: email-domains
    kind: exercise
    title: Where do they work?
    body: |
      The part of an email address after the `@` is its **domain**.
      `find_domains` should return a sorted list of the domains, in lower
      case, with each one only **once**.

      For `["a@zoo.test", "b@Zoo.test"]`, it should return `["zoo.test"]`.
      Two small changes will fix it.
    starterCode: |
      def find_domains(emails):
          domains = [
              email.split("@")[1]
              for email in emails
          ]
          return sorted(domains)
    solution: |
      def find_domains(emails):
          domains = {
              email.lower().split("@")[1]
              for email in emails
          }
          return sorted(domains)
    incorrectSolutions:
      - |
        def find_domains(emails):
            return sorted({e.split("@")[1] for e in emails})
      - |
        def find_domains(emails):
            domains = [e.lower().split("@")[1] for e in emails]
            return sorted(domains)
    tests:
      - testCode: |
          print(find_domains([
              "a@zoo.test", "b@Zoo.test"
          ]))
        expectedStdout: "['zoo.test']"
      - testCode: |
          print(find_domains([
              "jo@vet.test", "jo@inn.test"
          ]))
        expectedStdout: "['inn.test', 'vet.test']"
      - testCode: |
          print(find_domains([
              "x@B.TEST",
              "y@a.test",
              "z@b.test",
          ]))
        expectedStdout: "['a.test', 'b.test']"
        hidden: true
    expectedConcepts:
      anyOf: [syntax:set-comprehension]
      message: That works. Can you write it with a set comprehension too?
    hints:
      - A list keeps duplicates. And to Python, `Zoo.test` and `zoo.test` aren't duplicates yet.
      - Turn the list comprehension into a set comprehension, and use `lower()` in its expression.
      - Use `{` and `}` on lines 2 and 5, and begin line 3 with `email.lower()`.

cards:
  - id: dict-comprehension
    stepId: build-a-dictionary
    front: Which comprehension makes a dictionary that gives every name in `players` the value `0`?
    back: '`{name: 0 for name in players}`'
  - id: repeated-key
    stepId: flip-the-pairs
    front: A dict comprehension produces the same key twice. Which value is kept?
    back: The later one. It replaces the earlier value.
  - id: set-comprehension
    stepId: build-a-set
    front: What type of value does `{word[0] for word in words}` make?
    back: 'A set. A dict comprehension would have `key: value` before the `for`.'
