id: pool-passes-program
items:
  - id: class-from-a-word
    format: fill-gaps
    body: Make an object of the kind that was typed.
    code: |
      class Van:
          def __str__(self):
              return "A van"
      kinds = {"van": ____}
      word = "van"
      print(kinds[____]())
    answer: [Van, word]
    distractors: [Van(), '"word"']
    expectedOutput: A van
    explanation: A class is a value, so a dictionary can hold it. Look it up, then call it to make an object.

  - id: refuse-then-spend
    format: order-lines
    body: Refuse when no tokens are left. Otherwise spend one.
    leadingCode: |
      class Purse:
          tokens = 1
          def spend(self):
    code: |2
              if self.tokens == 0:
                  return False
              self.tokens -= 1
              return True
    trailingCode: |
      p = Purse()
      print(p.spend(), p.spend())
    expectedOutput: True False
    explanation: Check the rule before changing anything, so that a refusal leaves the object as it was.

  - id: one-shared-locker
    format: select-line
    body: Each member should have a separate locker.
    code: |
      class Locker:
          item = "empty"
      own = {"Al": Locker()}
      own["Bo"] = own["Al"]
      own["Al"].item = "towel"
      print(own["Al"].item)
      print(own["Bo"].item)
    expectedOutput: |
      towel
      empty
    actualOutput: |
      towel
      towel
    corrections:
      - { line: 4, code: 'own["Bo"] = Locker()' }
    explanation: Both keys referred to one object. Call the class again for each person.

  - id: objects-by-name
    format: match-pairs
    code: |
      class Tab:
          def __init__(self, due):
              self.due = due
      t = {"Al": Tab(4), "Bo": Tab(9)}
      t["Al"].due += 2
    pairs:
      - ['t["Al"].due', '6']
      - ['t["Bo"].due', '9']
      - ['"Cy" in t', 'False']
      - ['t["Cy"].due', KeyError]
    explanation: Each name leads to its own object. Check with `in` before you look up a name that someone typed.
