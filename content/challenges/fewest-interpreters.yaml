id: fewest-interpreters
title: A chain of interpreters
track: interview
topic: Graphs
difficulty: medium
lessonIds: [while-loops, set-operations, searching-a-graph]
body: |
  A hospital must get a message from the language `source` into the
  language `target`. `staff` has one list for each interpreter, holding
  the languages that they speak. An interpreter can translate between
  any two of their languages, and pass the message to another.

  Return the fewest interpreters needed, or `None` if it cannot be done.
  If the two languages are the same, the answer is `0`.

  With `[["en", "fr"], ["fr", "ar", "so"]]`, going from `"en"` to `"so"`
  takes `2`.
starterCode: |
  def count_relays(staff, source, target):
solution: |
  def count_relays(staff, source, target):
      reached = {source}
      count = 0
      while target not in reached:
          expanded = set(reached)
          for languages in staff:
              spoken = set(languages)
              if spoken & reached:
                  expanded = expanded | spoken
          if expanded == reached:
              return None
          reached = expanded
          count += 1
      return count
incorrectSolutions:
  - |
    def count_relays(staff, source, target):
        reached = {source}
        count = 0
        while target not in reached:
            expanded = set(reached)
            for languages in staff:
                spoken = set(languages)
                if spoken & expanded:
                    expanded = expanded | spoken
            if expanded == reached:
                return None
            reached = expanded
            count += 1
        return count
tests:
  - testCode: |
      staff = [
          ["en", "fr"],
          ["fr", "ar", "so"],
      ]
      print(count_relays(staff, "en", "so"))
    expectedStdout: '2'
  - testCode: |
      staff = [["en", "fr"], ["pl", "uk"]]
      print(count_relays(staff, "en", "uk"))
    expectedStdout: None
  - testCode: |
      staff = [
          ["en", "fr"],
          ["fr", "de"],
          ["de", "it", "en"],
      ]
      print(count_relays(staff, "en", "de"))
    expectedStdout: '1'
  - testCode: print(count_relays([], "cy", "cy"))
    expectedStdout: '0'
    hidden: true
  - testCode: |
      staff = [["en", "fr"]]
      print(count_relays(staff, "ja", "en"))
    expectedStdout: None
    hidden: true
  - testCode: |
      staff = [
          ["ur", "hi"], ["es", "pt"],
          ["en", "es"], ["hi", "en"],
      ]
      print(count_relays(staff, "pt", "ur"))
    expectedStdout: '4'
    hidden: true
  - testCode: |
      staff = [
          ["en", "fr"], ["fr", "de"],
          ["de", "en"],
      ]
      print(count_relays(staff, "en", "zh"))
    expectedStdout: None
    hidden: true
  - testCode: |
      staff = [
          ["en", "ru"], ["en", "fr"],
          ["fr", "de"], ["de", "pl"],
          ["ru", "pl"], ["pl", "uk"],
      ]
      print(count_relays(staff, "en", "uk"))
    expectedStdout: '3'
    hidden: true
hints:
  - Which languages can you reach with one interpreter? And with one more after that?
  - Keep a set of the languages reached so far. In each round, add all the languages of everyone who speaks one of them.
  - Build each round's result in a **new** set, so that a round adds only one step. If it is no bigger than the old set, return `None`.
discussion:
  approach: Spread outwards one interpreter at a time, like a ripple. This is **breadth-first search**. Every chain of one is tried before any chain of two, so the first round that reaches the target gives the shortest chain.
  cost: Each round reads the whole staff list, so the work is roughly the number of interpreters times the length of the chain.
  alternative: |
    The usual form of this search keeps a queue of languages with their
    distances. A `deque` hands them back in the order in which they were
    found.

    ```python
    from collections import deque

    def count_relays(staff, source, target):
        links = {}
        for languages in staff:
            for language in languages:
                links.setdefault(language, [])
                links[language] += languages
        counts = {source: 0}
        queue = deque([source])
        while queue:
            current = queue.popleft()
            count = counts[current] + 1
            for other in links.get(current, []):
                if other not in counts:
                    counts[other] = count
                    queue.append(other)
        return counts.get(target)
    ```
