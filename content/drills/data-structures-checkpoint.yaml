id: data-structures-checkpoint
items:
  - id: tidy-the-tags
    format: fill-gaps
    body: List each tag once, in alphabetical order.
    code: |
      text = "sun,art,sun"
      tags = ____(text.____(","))
      print(____(tags))
    answer: [set, split, sorted]
    distractors: [join, dict, sort]
    expectedOutput: "['art', 'sun']"
    explanation: '`split()` makes a list, `set()` removes the repeats, and `sorted()` puts what is left in order.'

  - id: most-ordered-dish
    format: order-lines
    body: Find the dish that was ordered most.
    leadingCode: |
      orders = "pie dal dal".split()
    code: |
      tally = {}
      for dish in orders:
          count = tally.get(dish, 0)
          tally[dish] = count + 1
      print(max(tally, key=tally.get))
    expectedOutput: dal
    explanation: Finish the tally before looking for the winner. `key=tally.get` makes `max()` compare the counts.

  - id: scores-still-text
    format: select-line
    body: This should find the player with the highest score.
    code: |
      scores = {}
      for entry in ["Al:9", "Bo:12"]:
          name, score = entry.split(":")
          scores[name] = score
      print(max(scores, key=scores.get))
    expectedOutput: Bo
    actualOutput: Al
    corrections:
      - { line: 4, code: '    scores[name] = int(score)' }
      - { line: 5, code: 'print(max(scores, key=lambda n: int(scores[n])))' }
    explanation: '`split()` gives strings, and as text `"9"` comes after `"12"`. Convert the scores before comparing them.'

  - id: one-text-four-shapes
    format: match-pairs
    code: |
      text = "to be to do"
      words = text.split()
      sizes = {w: len(w) for w in words}
    pairs:
      - ['len(text)', '11']
      - ['len(words)', '4']
      - ['len(sizes)', '3']
      - ['sizes["to"]', '2']
    explanation: "`len()` counts a string's characters, a list's items or a dictionary's keys. A repeated word makes only one key."
