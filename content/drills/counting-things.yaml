id: counting-things
items:
  - id: tally-the-votes
    format: fill-gaps
    body: Count the votes for each name.
    code: |
      box = {}
      for who in ["Al", "Bo", "Al"]:
          n = box.____(who, ____)
          box[who] = n + ____
      print(box)
    answer: [get, '0', '1']
    distractors: [count, None, who]
    expectedOutput: "{'Al': 2, 'Bo': 1}"
    explanation: '`get(who, 0)` gives 0 for a name that has no votes yet, so its first vote makes 1.'

  - id: count-the-letters
    format: order-lines
    body: Count the letters, then show the count of one of them.
    code: |
      seen = {}
      for c in "banana":
          seen[c] = seen.get(c, 0) + 1
      print(seen["a"])
    expectedOutput: '3'
    explanation: The empty dictionary must exist before the loop fills it, and the count is complete only after the loop.

  - id: stuck-at-zero
    format: select-line
    body: This should count the orders for tea.
    code: |
      orders = {}
      for cup in ["tea", "cola", "tea"]:
          count = orders.get(cup, 0)
          orders[cup] = count
      print(orders["tea"])
    expectedOutput: '2'
    actualOutput: '0'
    corrections:
      - { line: 4, code: '    orders[cup] = count + 1' }
      - { line: 3, code: '    count = orders.get(cup, 0) + 1' }
    explanation: The old count was stored again unchanged. Each order has to add 1.

  - id: read-a-tally
    format: match-pairs
    code: |
      pets = {"cat": 3, "dog": 4}
    pairs:
      - ['pets["cat"]', '3']
      - ['pets.get("ox", 0)', '0']
      - ['len(pets)', '2']
      - ['pets["ox"]', KeyError]
    explanation: Square brackets need the key to exist. `get()` falls back on its default, and `len()` counts the keys.
