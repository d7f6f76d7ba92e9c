id: family-generations
title: Count the generations
track: interview
topic: Trees
difficulty: easy
lessonIds: [missing-keys, searching-a-graph, trees]
body: |
  `children` is a family tree: a dictionary from a name to a list of
  that person's children. Someone with no children has an empty list or
  no entry. All names are different, and nobody is in two lists.

  Return how many children `person` has, then how many grandchildren,
  and so on, as a list. Stop before the first empty generation.

  With `{"Ida": ["Joe", "Kay"], "Kay": ["Lee"]}`, `"Ida"` gives
  `[2, 1]`.
starterCode: |
  def count_generations(children, person):
solution: |
  def count_generations(children, person):
      sizes = []
      level = children.get(person, [])
      while level:
          sizes.append(len(level))
          next_level = []
          for name in level:
              next_level += children.get(name, [])
          level = next_level
      return sizes
incorrectSolutions:
  - |
    def count_generations(children, person):
        sizes = []
        level = children.get(person, [])
        while level:
            sizes.append(len(level))
            next_level = []
            for name in level:
                next_level = children.get(name, [])
            level = next_level
        return sizes
tests:
  - testCode: |
      children = {
          "Ida": ["Joe", "Kay"],
          "Kay": ["Lee"],
      }
      result = count_generations(
          children, "Ida"
      )
      print(list(result))
    expectedStdout: '[2, 1]'
  - testCode: |
      children = {
          "Ida": ["Joe", "Kay"],
          "Kay": ["Lee"],
      }
      result = count_generations(
          children, "Kay"
      )
      print(list(result))
    expectedStdout: '[1]'
  - testCode: |
      children = {"Ida": ["Joe"]}
      result = count_generations(
          children, "Joe"
      )
      print(list(result))
    expectedStdout: '[]'
  - testCode: |
      children = {
          "Al": ["Bo", "Cy"],
          "Bo": ["Di", "Ed"],
          "Cy": ["Flo"],
          "Di": [],
          "Ed": ["Gus"],
      }
      result = count_generations(children, "Al")
      print(list(result))
    expectedStdout: '[2, 3, 1]'
    hidden: true
  - testCode: |
      children = {
          "Cy": ["Di"],
          "Bo": ["Cy"],
          "Al": ["Bo"],
      }
      result = count_generations(children, "Al")
      print(list(result))
    expectedStdout: '[1, 1, 1]'
    hidden: true
  - testCode: |
      result = count_generations(
          {"Al": []}, "Al"
      )
      print(list(result))
    expectedStdout: '[]'
    hidden: true
hints:
  - If you have a list of everyone in one generation, you can build the list for the next.
  - Loop while the current generation is not empty. `children.get(name, [])` copes with a missing entry.
  - Record `len(level)`, then collect `children.get(name, [])` for every name in it, and make that the new `level`.
discussion:
  approach: Visit the tree one level at a time, which is called **breadth-first**. It suits any question about how far things are from the top, because everyone at the same distance is in your hands at once.
  cost: Each descendant is handled once, so a family twice as big takes twice the time, written O(n).
  alternative: |
    With recursion, get each child's own list and add the lists together,
    position by position.

    ```python
    from itertools import zip_longest

    def count_generations(children, person):
        lists = [
            count_generations(children, child)
            for child in children.get(person, [])
        ]
        if not lists:
            return ()
        levels = zip_longest(*lists, fillvalue=0)
        return (len(lists), *map(sum, levels))
    ```
