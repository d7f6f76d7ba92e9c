id: looping-with-enumerate
items:
  - id: number-the-steps
    format: fill-gaps
    body: Number the steps from 1.
    code: |
      steps = ["Mix", "Bake"]
      for ____, ____ in enumerate(
          steps, ____
      ):
          print(n, step)
    answer: ['n', step, 'start=1']
    distractors: ['start=0', 'first=1']
    expectedOutput: "1 Mix\n2 Bake"
    explanation: '`enumerate()` supplies the number first and the item second. `start=1` changes only the numbers.'

  - id: double-in-place
    format: order-lines
    body: Double each amount in the list itself.
    code: |
      grams = [50, 80]
      for i, gram in enumerate(grams):
          gram *= 2
          grams[i] = gram
      print(grams)
    expectedOutput: '[100, 160]'
    explanation: Changing the loop variable leaves the list alone. The new value gets in only when you assign it to the index.

  - id: prices-unchanged
    format: select-line
    body: This should put each price in the list up by 1.
    code: |
      prices = [4, 7]
      for i, price in enumerate(prices):
          price = price + 1
      print(prices)
    expectedOutput: '[5, 8]'
    actualOutput: '[4, 7]'
    corrections:
      - { line: 3, code: '    prices[i] = price + 1' }
    explanation: Assigning to the loop variable changes only that variable. To replace an item, assign to its index.

  - id: index-then-item
    format: match-pairs
    code: |
      left = []
      right = []
      for a, b in enumerate([1, 2]):
          left.append(a)
          right.append(b)
    pairs:
      - [left, '[0, 1]']
      - [right, '[1, 2]']
      - ['a', '1']
      - ['b', '2']
    explanation: The first variable gets the index, counted from 0, and the second gets the item. Both keep their last values after the loop.
