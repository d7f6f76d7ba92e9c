id: slicing-strings
items:
  - id: hidden-word
    format: fill-gaps
    body: Slice out the word hidden inside.
    code: |
      word = "scarf"
      print(word[____:____])
    answer: ['1', '4']
    distractors: ['0', '2', '3']
    expectedOutput: car
    explanation: A slice stops just before its second index, so `[1:4]` takes characters 1, 2 and 3.

  - id: trim-and-turn
    format: order-lines
    body: Turn one word into another.
    code: |
      word = "drawer"
      word = word[:4]
      word = word[::-1]
      print(word)
    expectedOutput: ward
    explanation: '`[:4]` keeps `draw`, and a step of `-1` reverses it. Reversing first would keep the other end.'

  - id: hours-and-minutes
    format: select-line
    body: This should split a time into hours and minutes.
    code: |
      time = "18:45"
      hours = time[:1]
      minutes = time[-2:]
      print(hours, minutes)
    expectedOutput: '18 45'
    actualOutput: '1 45'
    corrections:
      - { line: 2, code: 'hours = time[:2]' }
    explanation: A slice stops before its second index. To get characters 0 and 1, stop at 2.

  - id: slices-of-carpet
    format: match-pairs
    code: |
      word = "carpet"
    pairs:
      - ['word[:3]', '"car"']
      - ['word[3:]', '"pet"']
      - ['word[1:4]', '"arp"']
      - ['word[::2]', '"cre"']
    explanation: A missing start means the beginning, and a missing stop means the end. A third number is the step.
