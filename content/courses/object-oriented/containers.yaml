id: containers
title: Containers
xp: 10
steps:
  - id: feel-built-in
    kind: text
    title: Make it feel built in
    body: |
      A **container** is an object that holds other values, as lists and
      dictionaries do. If you write one, people will expect the usual
      tools to work on it. Each is a dunder method away:

      - `len(rota)` calls `__len__`
      - `"Ola" in rota` calls `__contains__`
      - `rota[0]` calls `__getitem__`
      - `rota[0] = "Kit"` calls `__setitem__`

      Most take a single line, which passes the job to a list or
      dictionary inside your object.

  - id: guest-list
    kind: code
    title: How many, and who?
    body: |
      Why not just use a list? Because now the rules are yours. This guest
      list finds a name however it is capitalised.

      In `"ZARA" in party`, the container is `self`, even though it's
      written on the right. The value being looked for is the other
      parameter.
    code: |
      class GuestList:
          def __init__(self, names):
              self.names = names

          def __len__(self):
              return len(self.names)

          def __contains__(self, name):
              return name.title() in self.names

      party = GuestList(["Zara", "Piotr"])
      print(len(party))
      print("ZARA" in party)
      print("Max" in party)
    expectedOutput: |
      2
      True
      False

  - id: your-own-length
    kind: quiz
    format: match-pairs
    title: Your own rules
    code: |
      class Shelf:
          def __len__(self):
              return 5

          def __getitem__(self, key):
              return key * 2

      shelf = Shelf()
    pairs:
      - [len(shelf), '5']
      - ['shelf[5]', '10']
      - ['shelf["5"]', '"55"']
      - ['len(shelf["5"])', '2']
    explanation: '`len()` reports whatever `__len__` returns. Square brackets hand their contents to `__getitem__`, and Python checks nothing else.'

  - id: opening-hours
    kind: exercise
    title: Is the shop open?
    body: |
      A container needn't store every value that it holds. Make `in` work
      on `Hours`: an hour is in if it is `start` or later, and before
      `end`.

      `9 in Hours(9, 17)` is `True`. `17 in Hours(9, 17)` is `False`.
    starterCode: |
      class Hours:
          def __init__(self, start, end):
              self.start = start
              self.end = end

          # Add the method for in here
    solution: |
      class Hours:
          def __init__(self, start, end):
              self.start = start
              self.end = end

          def __contains__(self, hour):
              return self.start <= hour < self.end
    incorrectSolutions:
      - |
        class Hours:
            def __init__(self, start, end):
                self.start, self.end = start, end
            def __contains__(self, hour):
                return self.start <= hour <= self.end
    tests:
      - { testCode: 'print(9 in Hours(9, 17))', expectedStdout: 'True' }
      - { testCode: 'print(17 in Hours(9, 17))', expectedStdout: 'False' }
      - testCode: |
          cafe = Hours(7, 12)
          print(6 in cafe, 11 in cafe, 13 in cafe)
        expectedStdout: False True False
        hidden: true
    hints:
      - No list is needed. Compare the hour with the two ends.
      - 'The method is `def __contains__(self, hour):`, and it returns `True` or `False`.'
      - Return `hour >= self.start and ...`.

  - id: square-brackets
    kind: code
    title: Your own square brackets
    body: |
      Whatever is written between the square brackets is passed to
      `__getitem__`. It can be an index, a string or anything else.

      Assigning calls `__setitem__` instead, with the key and then the new
      value. This diary answers "free" where a dictionary would give a
      `KeyError`.
    code: |
      class Diary:
          def __init__(self):
              self.plans = {}

          def __getitem__(self, day):
              return self.plans.get(day, "free")

          def __setitem__(self, day, plan):
              self.plans[day] = plan

      week = Diary()
      week["Tue"] = "dentist"
      print(week["Tue"])
      print(week["Wed"])
    expectedOutput: |
      dentist
      free

  - id: read-then-write
    kind: quiz
    title: Which methods run?
    body: '`scores` is an instance of your own container class. Which of its methods does this line call?'
    code: |
      scores["Mina"] = scores["Mina"] + 1
    choices:
      - '`__getitem__`, then `__setitem__`'
      - '`__setitem__`, then `__getitem__`'
      - '`__contains__`, then `__add__`'
    correctIndex: 0
    explanation: The right side is worked out first, which reads the old score. Then the result is stored.
    choiceExplanations:
      - ''
      - Does Python know what to store when it starts on this line?
      - There is no `in` on this line, and the `+` works on the score, not on the container.

  - id: music-chart
    kind: exercise
    title: Number one is number one
    body: |
      Nobody calls the top song "number zero". Add two methods to `Chart`:

      - `len(chart)` gives the number of songs.
      - `chart[1]` gives the first song, `chart[2]` the second, and so on.

      For `Chart(["Rain", "Gold"])`, `chart[2]` is `"Gold"`. You'll only
      be asked for positions that exist.
    starterCode: |
      class Chart:
          def __init__(self, songs):
              self.songs = songs

          # Add both methods here
    solution: |
      class Chart:
          def __init__(self, songs):
              self.songs = songs

          def __len__(self):
              return len(self.songs)

          def __getitem__(self, rank):
              return self.songs[rank - 1]
    incorrectSolutions:
      - |
        class Chart:
            def __init__(self, songs):
                self.songs = songs
            def __len__(self):
                return len(self.songs)
            def __getitem__(self, rank):
                return self.songs[rank]
    tests:
      - testCode: |
          chart = Chart(["Rain", "Gold"])
          print(chart[1], chart[2])
        expectedStdout: Rain Gold
      - { testCode: 'print(len(Chart([])))', expectedStdout: '0' }
      - testCode: |
          chart = Chart(["Echo", "Home", "Blue"])
          print(len(chart), chart[3])
        expectedStdout: 3 Blue
        hidden: true
    hints:
      - Both methods pass the job to `self.songs`. The list still counts from 0.
      - You need `__len__(self)` and `__getitem__(self, rank)`.
      - One returns `len(self.songs)`, and the other `self.songs[rank - 1]`.

cards:
  - id: len-method
    stepId: guest-list
    front: Which method makes `len()` work on your own class?
    back: '`__len__(self)`, which returns an int.'
  - id: in-method
    stepId: guest-list
    front: Which method call is behind `name in party`?
    back: '`party.__contains__(name)`'
  - id: brackets-method
    stepId: square-brackets
    front: Which method runs when you read `week["Tue"]` from an object of your own class?
    back: '`__getitem__`, with `"Tue"` as its argument.'
