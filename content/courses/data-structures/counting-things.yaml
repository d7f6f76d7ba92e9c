id: counting-things
title: Counting things
xp: 10
introducedConcepts: [method:setdefault]
steps:
  - id: keep-a-tally
    kind: code
    title: Keep a tally
    body: |
      Imagine counting the birds in a garden. When you see a new kind, you
      write down its name and a 1. When you see it again, you add to its
      number.

      A dictionary can do just that. Start with an empty one, `{}`. The
      things that you count are the keys, and the counts are the values.

      ```diagram
      kind: table
      loop: [bird, counts]
      ```

      > This one is good to watch. Tap Try it, then Step.
    code: |
      birds = ["wren", "crow", "wren"]
      counts = {}
      for bird in birds:
          if bird in counts:
              counts[bird] += 1
          else:
              counts[bird] = 1
      print(counts)
    expectedOutput: |
      {'wren': 2, 'crow': 1}

  - id: no-starting-count
    kind: quiz
    title: Can we just add 1?
    body: This tries to count T-shirt sizes without checking for new ones. What happens?
    code: |
      counts = {}
      for size in ["M", "L", "M"]:
          counts[size] += 1
      print(counts["M"])
    isOutputPrediction: true
    choices: ['2', '1', 'IndexError', 'KeyError']
    correctIndex: 3
    explanation: '`+=` has to read the old value before it can add to it. The first time round, there is no `"M"` to read.'
    choiceExplanations:
      - That would need a new key to start at 0 by itself. Does it?
      - Look at the very first time round. What is there to add 1 to?
      - That error is for a position past the end of a list, and `counts` is a dictionary.
      - ''

  - id: count-with-get
    kind: text
    title: Start from zero
    body: |
      What we need is "the count so far, or 0 if there isn't one". That is
      exactly what `get()` with a default gives. Add 1, and store the
      result under the same key.

      ```python
      counts = {}
      for size in ["M", "L", "M"]:
          count = counts.get(size, 0)
          counts[size] = count + 1
      print(counts)
      print(max(counts, key=counts.get))
      ```

      ```output
      {'M': 2, 'L': 1}
      M
      ```

      The last line finds the most common size. `max()` goes through the
      sizes, and `key=counts.get` makes it compare them by their counts.
      This is the `key=` that you used for sorting, not a dictionary's key.

  - id: count-words
    kind: exercise
    title: Your favourite words
    body: |
      Write `count_words(text)` to help a speechwriter spot repeats. It
      returns a dictionary of each word, in **lower case**, and how often
      it appears. The text has no punctuation.

      `count_words("Yes we can yes")` returns
      `{"yes": 2, "we": 1, "can": 1}`, with the words in the order that
      they first appear.
    starterCode: |
      def count_words(text):
          counts = {}
    solution: |
      def count_words(text):
          counts = {}
          words = text.lower().split()
          for word in words:
              count = counts.get(word, 0)
              counts[word] = count + 1
          return counts
    otherSolutions:
      - |
        from collections import Counter

        def count_words(text):
            return Counter(text.lower().split())
    incorrectSolutions:
      - |
        def count_words(text):
            counts = {}
            for word in text.split():
                counts[word] = counts.get(word, 0) + 1
            return counts
      - |
        def count_words(text):
            counts = {}
            for word in text.lower():
                counts[word] = counts.get(word, 0) + 1
            return counts
    tests:
      - testCode: |
          text = "Yes we can yes"
          print(dict(count_words(text)))
        expectedStdout: "{'yes': 2, 'we': 1, 'can': 1}"
      - testCode: |
          text = "no No NO not"
          print(dict(count_words(text)))
        expectedStdout: "{'no': 3, 'not': 1}"
      - testCode: |
          text = "Ask and ask"
          print(dict(count_words(text)))
        expectedStdout: "{'ask': 2, 'and': 1}"
        hidden: true
    hints:
      - Turn the text into a list of lower-case words, then keep a tally of them.
      - Loop over `text.lower().split()`. `counts.get(word, 0)` is the count so far.
      - In the loop, write `counts[word] = counts.get(word, 0) + ...`. Return `counts` at the end.

  - id: best-seller
    kind: exercise
    title: Why is it always tea?
    body: |
      `find_favourite` should return the drink that was ordered most often.
      For `["tea", "latte", "latte"]`, that is `"latte"`, but it says
      `"tea"`.

      There are two bugs: one in the counting, and one in picking the
      winner. Fix both. There will always be a single winner.
    starterCode: |
      def find_favourite(orders):
          counts = {}
          for drink in orders:
              count = counts.get(drink, 0)
              counts[drink] = count
          return max(counts)
    solution: |
      def find_favourite(orders):
          counts = {}
          for drink in orders:
              count = counts.get(drink, 0)
              counts[drink] = count + 1
          return max(counts, key=counts.get)
    incorrectSolutions:
      - |
        def find_favourite(orders):
            counts = {}
            for drink in orders:
                counts[drink] = counts.get(drink, 0)
            return max(counts, key=counts.get)
      - |
        def find_favourite(orders):
            counts = {}
            for drink in orders:
                counts[drink] = counts.get(drink, 0) + 1
            return max(counts.values())
    tests:
      - testCode: |
          orders = ["tea", "latte", "latte"]
          print(find_favourite(orders))
        expectedStdout: latte
      - testCode: print(find_favourite(["juice"]))
        expectedStdout: juice
      - testCode: |
          print(find_favourite([
              "chai", "cola", "cola", "water"
          ]))
        expectedStdout: cola
        hidden: true
    hints:
      - Print `counts` just before the `return`. Are the numbers right? And what does `max()` compare?
      - Each order should add 1. Without a `key`, `max()` picks the name that is last in the alphabet.
      - Store `count + 1`, and end with `return max(counts, key=...)`.

  - id: group-with-setdefault
    kind: code
    title: Not how many, but which
    body: |
      To sort things into groups, keep a **list** under each key, and
      append to it.

      `setdefault(key, [])` returns the list for that key. If the key is
      new, it first **stores** the empty list in the dictionary. That is
      how it differs from `get()`, which never stores anything.

      ```diagram
      kind: objects
      names: [rota]
      ```
    code: |
      rota = {}
      offers = [
          ("Sat", "Ali"),
          ("Sun", "Bea"),
          ("Sat", "Col"),
      ]
      for day, name in offers:
          team = rota.setdefault(day, [])
          team.append(name)
      print(rota["Sat"])
    expectedOutput: |
      ['Ali', 'Col']

  - id: setdefault-existing-key
    kind: quiz
    format: order-lines
    title: Which default is kept?
    body: A new guest gets 1 towel, then asks for 2 more.
    leadingCode: |
      towels = {}
    code: |
      towels.setdefault("Jo", 1)
      towels["Jo"] += 2
      print(towels.setdefault("Jo", 0))
    expectedOutput: '3'
    explanation: '`setdefault()` stores its default only when the key is new. Once the key exists, it returns the value and changes nothing.'

  - id: group-by-initial
    kind: exercise
    title: Lay out the name badges
    body: |
      At a conference, badges are laid out by first letter. Complete
      `group_names` so that it returns a dictionary with a list of names
      for each first letter. Keep the order in which they arrive. Every
      name starts with a capital.

      `["Mo", "Li", "Mia"]` gives `{"M": ["Mo", "Mia"], "L": ["Li"]}`.
    starterCode: |
      def group_names(names):
          groups = {}
          for name in names:
              key = name[0]
              # Add name to key's list
          return groups
    solution: |
      def group_names(names):
          groups = {}
          for name in names:
              key = name[0]
              groups.setdefault(key, [])
              groups[key].append(name)
          return groups
    otherSolutions:
      - |
        def group_names(names):
            from collections import defaultdict
            groups = defaultdict(list)
            for name in names:
                key = name[0]
                groups.setdefault(key, [])
                groups[key].append(name)
            return groups
    incorrectSolutions:
      - |
        def group_names(names):
            groups = {}
            for name in names:
                groups[name[0]] = [name]
            return groups
      - |
        def group_names(names):
            groups = {}
            for name in names:
                groups.get(name[0], []).append(name)
            return groups
    tests:
      - testCode: |
          names = ["Mo", "Li", "Mia"]
          print(dict(group_names(names)))
        expectedStdout: "{'M': ['Mo', 'Mia'], 'L': ['Li']}"
      - testCode: |
          names = ["Ed", "Ed"]
          print(dict(group_names(names)))
        expectedStdout: "{'E': ['Ed', 'Ed']}"
      - testCode: print(dict(group_names([])))
        expectedStdout: '{}'
        hidden: true
    expectedConcepts:
      anyOf: [method:setdefault, library:collections]
      message: That works. Can you let `setdefault()` start each list?
    hints:
      - Make sure that the letter has a list, then append the name to that list.
      - '`groups.setdefault(key, [])` stores an empty list only if the key is new.'
      - After that line, write `groups[key].append(...)`.

cards:
  - id: add-one
    stepId: count-with-get
    front: How do you add 1 to `counts[word]` when `word` may not be a key yet?
    back: '`counts[word] = counts.get(word, 0) + 1`'
  - id: most-common
    stepId: count-with-get
    front: How do you find the key with the largest value in the dictionary `counts`?
    back: '`max(counts, key=counts.get)`'
  - id: setdefault
    stepId: group-with-setdefault
    front: For a missing key, what does a dictionary's `setdefault()` do that `get()` doesn't?
    back: It stores the default under that key, as well as returning it.
