id: data-structures-checkpoint
title: 'Checkpoint: film night'
xp: 20
steps:
  - id: the-ballots
    kind: text
    title: What shall we watch?
    body: |
      Your film club votes in its group chat. Each member sends one
      message, naming every film that they would be happy to see:

      ```output
      Ana: Jaws, Up
      Raj:up,UP , Big
      ```

      Real data is untidy, and Raj seems to be voting twice. You'll clean up
      the messages, count the votes and announce the result.

      > There's no new Python here. The skill is choosing the right structure for each job.

  - id: split-a-message
    kind: quiz
    title: A first cut
    body: This cuts up a chat message with `split()`. What exactly does it print?
    code: |
      line = "Ana: Jaws, Up"
      name, rest = line.split(":")
      print(rest.split(","))
    isOutputPrediction: true
    choices:
      - "[' Jaws', ' Up']"
      - "['Jaws', 'Up']"
      - "['Jaws, Up']"
      - "['Ana: Jaws', ' Up']"
    correctIndex: 0
    explanation: Given a separator, `split()` removes only that. The spaces stay, so each piece needs `strip()`.
    choiceExplanations:
      - ''
      - That is what we'd like. Has anything removed the spaces?
      - The text after the colon contains a comma, so `split(",")` does cut it.
      - Line 2 has already unpacked the name into a variable of its own.

  - id: parse-ballot
    kind: exercise
    title: Read one message
    body: |
      Finish `parse_vote`. It returns a **tuple** of two things:

      - the name, just as it is
      - a sorted **list** of the films, in lower case, with no spaces at either end and no duplicates

      `"Raj:up,UP , Big"` gives `("Raj", ["big", "up"])`. A title can have
      more than one word.
    starterCode: |
      def parse_vote(line):
          name, rest = line.split(":")
    solution: |
      def parse_vote(line):
          name, rest = line.split(":")
          films = {
              film.strip().lower()
              for film in rest.split(",")
          }
          return name, sorted(films)
    incorrectSolutions:
      - |
        def parse_vote(line):
            name, rest = line.split(":")
            films = rest.lower().split(",")
            return name, sorted(film.strip() for film in films)
      - |
        def parse_vote(line):
            name, rest = line.split(":")
            films = rest.lower().replace(" ", "").split(",")
            return name, sorted(set(films))
    tests:
      - testCode: |
          print(parse_vote("Raj:up,UP , Big"))
        expectedStdout: "('Raj', ['big', 'up'])"
      - testCode: |
          print(parse_vote("Flo: Top Hat"))
        expectedStdout: "('Flo', ['top hat'])"
      - testCode: |
          line = "Mei Li: Up, Coco, Elf, coco"
          print(parse_vote(line))
        expectedStdout: "('Mei Li', ['coco', 'elf', 'up'])"
        hidden: true
    hints:
      - Split `rest` at the commas and clean each piece. Which structure drops duplicates?
      - Build a set of `film.strip().lower()`. Then `sorted()` turns it into a list.
      - Write `films = {... for film in rest.split(",")}`, then `return name, sorted(films)`.

  - id: one-vote-each
    kind: quiz
    title: Ana changes her mind
    body: |
      Each member of a film club votes by sending a message that names
      some films. A second message should **replace** their first. Which
      way of storing the votes does that with no extra work?
    choices:
      - A list of tuples, each with a name and its films
      - A set of all the films
      - A dictionary with names as keys
      - A dictionary with films as keys
    correctIndex: 2
    explanation: A key appears only once, so `votes[name] = films` replaces whatever that member said before.
    choiceExplanations:
      - Appending would keep both of Ana's messages. You would have to search for the old one.
      - A set would drop repeats, but it wouldn't record whose vote is whose.
      - ''
      - Ana's old choices would still be there, under the films that she named first.

  - id: tidy-the-snacks
    kind: quiz
    format: order-lines
    title: From text to a count
    body: The club is ordering snacks too. Count the different ones.
    leadingCode: |
      order = "Nuts nuts Figs"
    code: |
      order = order.lower()
      order = order.split()
      order = set(order)
      print(len(order))
    expectedOutput: '2'
    explanation: Each step needs the right structure. Only a string has `lower()` and `split()`, and the set must be made from the list of words.

  - id: count-votes
    kind: exercise
    title: Count the votes
    body: |
      The cleaned votes now look like this:

      ```python
      votes = {
          "Ana": ["jaws", "up"],
          "Raj": ["big", "up"],
      }
      ```

      Write `count_votes(votes)`. It returns a dictionary of each film and
      how many members chose it. Here that is
      `{"jaws": 1, "up": 2, "big": 1}`. The keys can be in any order, because
      the tests sort the pairs.
    starterCode: |
      def count_votes(votes):
          # Return a count for each film
    solution: |
      def count_votes(votes):
          counts = {}
          for films in votes.values():
              for film in films:
                  n = counts.get(film, 0)
                  counts[film] = n + 1
          return counts
    incorrectSolutions:
      - |
        def count_votes(votes):
            return {name: len(votes[name]) for name in votes}
      - |
        def count_votes(votes):
            counts = {}
            for films in votes.values():
                for film in films:
                    counts[film] = 1
            return counts
    tests:
      - testCode: |
          counts = count_votes({
              "Ana": ["jaws", "up"],
              "Raj": ["big", "up"],
          })
          print(dict(sorted(counts.items())))
        expectedStdout: "{'big': 1, 'jaws': 1, 'up': 2}"
      - testCode: print(count_votes({}))
        expectedStdout: '{}'
      - testCode: |
          print(count_votes({
              "Flo": ["elf"],
              "Obi": ["elf"],
              "Sid": ["elf"],
          }))
        expectedStdout: "{'elf': 3}"
        hidden: true
    hints:
      - The names don't matter now. Visit each member's list, then each film in it, and keep a tally.
      - Start with `counts = {}`. Put `for film in films:` inside `for films in votes.values():`.
      - In the inner loop, write `counts[film] = counts.get(film, 0) + ...`. Return `counts` after both loops.

  - id: max-with-a-tie
    kind: quiz
    title: Too close to call
    body: |
      Two films have tied. This program prints only `up`. Why is `elf`
      missing?
    code: |
      counts = {"up": 3, "elf": 3}
      print(max(counts, key=counts.get))
    choices:
      - A dictionary can't hold the value 3 twice
      - '`max()` returns a single key even when there is a tie'
      - '`max()` compared the titles, not the counts'
    correctIndex: 1
    explanation: '`max()` gives a single answer, and in a tie it is the first that it met. To be fair to both films, you will need a filter.'
    choiceExplanations:
      - Keys must be different, but values can repeat freely.
      - ''
      - It would without `key=counts.get`. With it, the counts are compared.

  - id: announce-winners
    kind: exercise
    title: And the winner is
    body: |
      Write `find_winners(counts)`. It returns one **string** that names the
      film with the most votes. If several tie, it names them all in
      alphabetical order, with `" or "` between them. There is always at
      least one film.

      - `{"up": 2, "big": 1}` gives `"up"`
      - `{"up": 3, "elf": 3}` gives `"elf or up"`
    starterCode: ''
    solution: |
      def find_winners(counts):
          highest = max(counts.values())
          films = sorted(
              film for film in counts
              if counts[film] == highest
          )
          return " or ".join(films)
    incorrectSolutions:
      - |
        def find_winners(counts):
            return max(counts, key=counts.get)
      - |
        def find_winners(counts):
            highest = max(counts.values())
            films = [f for f in counts if counts[f] == highest]
            return " or ".join(films)
    tests:
      - testCode: |
          counts = {"up": 2, "big": 1}
          print(find_winners(counts))
        expectedStdout: up
      - testCode: |
          counts = {"up": 3, "elf": 3}
          print(find_winners(counts))
        expectedStdout: elf or up
      - testCode: |
          print(find_winners({
              "up": 1,
              "jaws": 4,
              "big": 4,
              "coco": 4,
          }))
        expectedStdout: big or coco or jaws
        hidden: true
    hints:
      - Find the highest count first. Then keep every film that has that count.
      - '`max(counts.values())` is the highest count. A comprehension with an `if` can pick out the films.'
      - With those films in a list, finish with `return " or ".join(sorted(...))`.

  - id: what-comes-next
    kind: text
    title: Pass the popcorn
    body: |
      You took untidy text, gave it a shape, and got an answer out of it. A
      set removed the repeats, a tuple carried two results, a dictionary
      kept the count, and a list put the winners in order. A great deal of
      everyday programming is exactly this.

      Next, you'll put these structures to work on bigger problems, where
      a good plan can turn an hour's wait into a blink.

cards:
  - id: split-keeps-spaces
    stepId: split-a-message
    front: What does `"a, b".split(",")` give?
    back: '`["a", " b"]`. The space stays, until you call `strip()` on that piece.'
  - id: sorted-unique
    stepId: parse-ballot
    front: How do you get a sorted list of the values in `films`, with no duplicates?
    back: '`sorted(set(films))`'
  - id: max-tie
    stepId: max-with-a-tie
    front: Which item does `max()` return when several tie for the largest?
    back: Only the first that it meets. To get them all, filter for the items that equal the largest value.
