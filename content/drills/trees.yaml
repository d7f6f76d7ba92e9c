id: trees
items:
  - id: weigh-the-bike
    format: fill-gaps
    body: Add up the weight of a part and everything below it.
    code: |
      class Part:
          def __init__(self, kg, *parts):
              self.kg = kg
              self.parts = parts
      def weigh(p):
          below = map(____, p.parts)
          return ____ + sum(below)
      bike = Part(5, Part(2, Part(1)))
      print(weigh(bike))
    answer: [weigh, p.kg]
    distractors: [len, p.parts, '1']
    expectedOutput: '8'
    explanation: A tree's total is the root's own value plus the total of each smaller tree below it.

  - id: children-first
    format: order-lines
    body: Print each task only after the tasks below it.
    leadingCode: |
      def do(task):
    code: |2
          name, below = task
          for child in below:
              do(child)
          print(name)
    trailingCode: |
      do(("tea", [("boil", [])]))
    expectedOutput: |
      boil
      tea
    explanation: With the recursive calls first, the leaves are handled before their parent, and the root comes last.

  - id: only-one-level
    format: select-line
    body: Each post is a list of its replies. This should count every post.
    code: |
      def count(post):
          total = 1
          for reply in post:
              total += 1
          return total
      print(count([[[], [], []], []]))
    expectedOutput: '6'
    actualOutput: '3'
    corrections:
      - { line: 4, code: '        total += count(reply)' }
    explanation: Adding 1 counts only the direct replies. The recursive call counts the replies to those as well.

  - id: parts-of-a-tree
    format: match-pairs
    code: |
      class Part:
          def __init__(self, kg, *parts):
              self.kg = kg
              self.parts = parts
      a = Part(7, Part(4))
      b = Part(9, a, Part(6))
    pairs:
      - ['b.parts[0].kg', '7']
      - ['b.parts[1].kg', '6']
      - [len(b.parts), '2']
      - [len(a.parts), '1']
    explanation: A node lists only its own children. Its grandchildren belong to them.
