id: containers
items:
  - id: nut-free-menu
    format: fill-gaps
    body: Make `in` say that the menu has anything except nuts.
    code: |
      class Menu:
          def ____(self, food):
              return ____ != "nuts"
      print("nuts" in Menu())
      print("rice" in Menu())
    answer: [__contains__, food]
    distractors: [__in__, __len__, self]
    expectedOutput: |
      False
      True
    explanation: '`in` calls `__contains__`. The container is `self`, and the value being looked for is the other parameter.'

  - id: pages-from-one
    format: order-lines
    body: Make `[1]` give the first page.
    leadingCode: |
      class Leaflet:
          pages = ["Cover", "Map"]
    code: |2
          def __getitem__(self, index):
              index -= 1
              return self.pages[index]
      print(Leaflet()[1])
    expectedOutput: Cover
    explanation: Whatever is in the square brackets goes to `__getitem__`, which can adjust it before asking the list.

  - id: length-is-a-list
    format: select-line
    body: '`len()` should give the number of people in the queue.'
    code: |
      class Queue:
          def __init__(self, names):
              self.names = names
          def __len__(self):
              return self.names
      print(len(Queue(["Al", "Jo"])))
    expectedOutput: '2'
    actualOutput: TypeError
    corrections:
      - {line: 5, code: '        return len(self.names)'}
    explanation: '`__len__` must return a whole number. Pass the job on to the list inside with `len(self.names)`.'

  - id: even-house-numbers
    format: match-pairs
    code: |
      class Street:
          def __len__(self):
              return 9
          def __getitem__(self, index):
              return index * 2
          def __contains__(self, house):
              return house % 2 == 0
      road = Street()
    pairs:
      - [len(road), '9']
      - ['road[9]', '18']
      - [9 in road, 'False']
      - [40 in road, 'True']
    explanation: '`len()`, square brackets and `in` each call their own method, and the class decides what each one means.'
