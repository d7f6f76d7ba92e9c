id: split-and-join
items:
  - id: commas-to-dashes
    format: fill-gaps
    body: Turn the commas into dashes.
    code: |
      stops = "Ely,Rye".____(",")
      print(____.____(stops))
    answer: [split, '"-"', join]
    distractors: ['","', strip]
    expectedOutput: Ely-Rye
    explanation: '`split()` cuts a string into a list. `join()` is called on the new separator, and takes the list.'

  - id: swap-one-word
    format: order-lines
    body: Change the middle word.
    code: |
      text = "see you soon"
      words = text.split()
      words[1] = "Jo"
      text = " ".join(words)
    trailingCode: |
      print(text)
    expectedOutput: see Jo soon
    explanation: A string can't be changed, but a list can. Split it, change the list, then join it up again.

  - id: joined-back-to-front
    format: select-line
    body: This should put a plus sign between the toppings.
    code: |
      text = "ham egg"
      items = text.split()
      print(items.join("+"))
    expectedOutput: ham+egg
    actualOutput: AttributeError
    corrections:
      - { line: 3, code: 'print("+".join(items))' }
    explanation: '`join()` belongs to the separator, not to the list. The list goes in the brackets.'

  - id: where-it-cuts
    format: match-pairs
    code: |
      text = "a b,c"
    pairs:
      - ['text.split()', '["a", "b,c"]']
      - ['text.split(",")', '["a b", "c"]']
      - ['text.splitlines()', '["a b,c"]']
      - ['text.split("b")', '["a ", ",c"]']
    explanation: '`split()` cuts at spaces unless you give it a separator, which it throws away. With nowhere to cut, you get a list of one.'
