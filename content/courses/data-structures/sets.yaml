id: sets
title: Sets
xp: 10
introducedConcepts: [syntax:set, builtin:set, method:add, method:discard]
steps:
  - id: each-value-once
    kind: text
    title: In or out
    body: |
      Which countries have you visited? Going to Peru twice doesn't make it
      two countries, and the order of your trips doesn't matter.

      A **set** is made for questions like this. It holds each value only
      **once**. Write it with curly brackets, like a dictionary that has
      keys but no values.

      ```python
      visited = {"Peru", "Fiji", "Peru"}
      print(len(visited))
      print("Fiji" in visited)
      ```

      ```output
      2
      True
      ```

  - id: remove-duplicates
    kind: code
    title: Drop the repeats
    body: |
      `set()` makes a set from a list, and any **duplicates**, or repeated
      values, disappear.

      In exchange, you give up order. A set has no first item and no
      indexes. You can print it or loop over it, but the items may come out
      in any order. When that matters, use `sorted()`, which gives you a
      list.
    code: |
      swipes = ["Kai", "Ana", "Kai", "Kai"]
      people = set(swipes)
      print(len(swipes), "gym visits")
      print(len(people), "people")
      print(sorted(people))
    expectedOutput: |
      4 gym visits
      2 people
      ['Ana', 'Kai']

  - id: no-indexes
    kind: quiz
    title: What happens here?
    code: |
      colours = {"red", "gold", "blue"}
      print(colours[0])
    isOutputPrediction: true
    choices: ['red', 'blue', 'None', 'TypeError']
    correctIndex: 3
    explanation: A set's items have no positions, so square brackets don't work on it at all. `sorted(colours)[0]` would give `blue`.
    choiceExplanations:
      - That was typed first, but does a set remember the order?
      - A set doesn't keep its items in alphabetical order.
      - Square brackets never fall back on `None`. You may be thinking of `get()`.
      - ''

  - id: mailing-list
    kind: exercise
    title: How many people signed?
    body: |
      Some people have signed an online petition more than once. The
      program reads their usernames on one line, with spaces between.

      Print how many **different** usernames there are. Capitals make no
      difference, so `Jo` and `jo` are the same person. For `jo raj Jo`,
      print:

      ```output
      2
      ```
    starterCode: |
      line = input("Usernames: ")
    solution: |
      line = input("Usernames: ")
      names = line.lower().split()
      print(len(set(names)))
    incorrectSolutions:
      - |
        line = input("Usernames: ")
        print(len(set(line.split())))
      - |
        line = input("Usernames: ")
        print(len(set(line.lower())))
    tests:
      - { stdin: jo raj Jo, expectedStdout: '2' }
      - { stdin: amy ben cho, expectedStdout: '3' }
      - { stdin: TAM tam Tam tam, expectedStdout: '1', hidden: true }
    expectedConcepts:
      anyOf: [builtin:set, syntax:set, syntax:set-comprehension]
      message: That works. Can you let a set remove the duplicates?
    hints:
      - Get a list of lower-case names, drop the duplicates, and count what is left.
      - '`line.lower().split()` makes the list, and `set()` drops the duplicates.'
      - Store the list in `names`, then `print(len(set(...)))`.

  - id: add-and-discard
    kind: code
    title: Coming and going
    body: |
      This set tracks who is in the building. `add()` puts a value in, and
      does nothing if it's already there. `discard()` takes a value out,
      and does nothing if it isn't there.

      > An empty set is `set()`. Dictionaries got to `{}` first!
    code: |
      inside = set()
      inside.add("Dara")
      inside.add("Yan")
      inside.add("Yan")
      inside.discard("Dara")
      inside.discard("Lou")
      print(inside)
    expectedOutput: |
      {'Yan'}

  - id: empty-set-error
    kind: quiz
    format: select-line
    title: Not quite a set
    body: This should count the different kinds of music.
    code: |
      likes = {}
      likes.add("jazz")
      likes.add("folk")
      likes.add("jazz")
      print(len(likes))
    expectedOutput: '2'
    actualOutput: AttributeError
    corrections:
      - { line: 1, code: likes = set() }
    explanation: '`{}` makes an empty dictionary, which has no `add()`. An empty set is `set()`.'

  - id: first-repeat
    kind: exercise
    title: That ticket has been used
    body: |
      A set is a handy memory of what a loop has already seen.

      `tickets` lists the numbers scanned at a gate, in order. Complete
      `find_repeat` so that it returns a number as soon as it turns up for
      the **second** time. With no repeats, it returns `None`.

      `find_repeat([7, 4, 4, 7])` returns `4`.
    starterCode: |
      def find_repeat(tickets):
          seen = set()
          for ticket in tickets:
              # Check ticket, then store it
          return None
    solution: |
      def find_repeat(tickets):
          seen = set()
          for ticket in tickets:
              if ticket in seen:
                  return ticket
              seen.add(ticket)
          return None
    incorrectSolutions:
      - |
        def find_repeat(tickets):
            seen = set()
            for ticket in tickets:
                seen.add(ticket)
                if ticket in seen:
                    return ticket
            return None
    tests:
      - testCode: print(find_repeat([7, 4, 4, 7]))
        expectedStdout: '4'
      - testCode: print(find_repeat([1, 2, 3]))
        expectedStdout: None
      - testCode: print(find_repeat([9, 5, 8, 9]))
        expectedStdout: '9'
        hidden: true
    expectedConcepts:
      anyOf: [builtin:set, syntax:set, syntax:set-comprehension]
      message: That works. Can you remember the tickets in a set too?
    hints:
      - If a ticket is already in `seen`, it's the answer. If not, remember it for later.
      - Test with `in` first, and call `add()` afterwards. The other way round, every ticket looks like a repeat.
      - Write `if ticket in seen:` with `return ticket` under it. After the `if`, write `seen.add(...)`.

cards:
  - id: count-different
    stepId: remove-duplicates
    front: How do you count the different values in the list `names`?
    back: '`len(set(names))`. A set holds each value only once.'
  - id: no-order
    stepId: remove-duplicates
    front: In what order does a loop visit the items of a set?
    back: In no order that you can rely on. Use `sorted()` when it matters.
  - id: empty-set
    stepId: add-and-discard
    front: How do you make an empty set?
    back: '`set()`. Writing `{}` makes an empty dictionary.'
  - id: discard
    stepId: add-and-discard
    front: Which set method takes out a value, with no error if it isn't there?
    back: '`discard()`'
