id: sets
items:
  - id: start-an-empty-set
    format: fill-gaps
    body: Count the different visitors.
    code: |
      seen = ____
      for name in ["Al", "Bo", "Al"]:
          seen.____(name)
      print(len(seen))
    answer: ['set()', add]
    distractors: ['{}', '[]', append]
    expectedOutput: '2'
    explanation: An empty set is `set()`, because `{}` is a dictionary. `add()` ignores a value that is already there.

  - id: spot-the-repeat
    format: order-lines
    body: Print only the number that comes up twice.
    leadingCode: |
      seen = set()
    code: |
      for n in [4, 7, 4]:
          if n in seen:
              print(n)
          seen.add(n)
    expectedOutput: '4'
    explanation: Check before you add. The other way round, every number would already be in the set.

  - id: different-birds
    format: select-line
    body: This should count the different kinds of bird.
    code: |
      birds = ["owl", "jay", "owl"]
      kinds = list(birds)
      print(len(kinds), "kinds")
      print(len(birds), "birds")
    expectedOutput: "2 kinds\n3 birds"
    actualOutput: "3 kinds\n3 birds"
    corrections:
      - { line: 2, code: 'kinds = set(birds)' }
      - { line: 3, code: 'print(len(set(kinds)), "kinds")' }
    explanation: A list keeps its duplicates. `set()` holds each value only once.

  - id: once-each
    format: match-pairs
    code: |
      dice = {5, 2, 5, 2}
      dice.add(2)
    pairs:
      - ['len(dice)', '2']
      - ['sum(dice)', '7']
      - ['sorted(dice)[1]', '5']
      - ['dice[1]', TypeError]
    explanation: The set holds just 2 and 5. It has no indexes, but `sorted()` turns it into a list that does.
