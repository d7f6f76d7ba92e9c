id: matching-shift-cycles
title: Same shifts, different start
track: interview
topic: Hashing
difficulty: medium
lessonIds: [slicing-strings, counting-things]
body: |
  `rotas` maps each nurse's name to a cycle of shifts, such as `"DDNO"`
  for day, day, night, off. Two nurses share a cycle if moving some
  letters from the front of one text to its end gives the other. Equal
  texts share a cycle too, but texts of different lengths never do. No
  text is empty.

  Return the groups of names that share a cycle, in any order. Someone
  who matches nobody is a group of one.

  If Ana has `"DDNO"`, Ben `"NODD"` and Cy `"DNDO"`, the groups are
  `["Ana", "Ben"]` and `["Cy"]`.
starterCode: |
  def group_nurses(rotas):
solution: |
  def make_key(cycle):
      key = cycle
      for index in range(len(cycle)):
          rotated = cycle[index:] + cycle[:index]
          key = min(key, rotated)
      return key

  def group_nurses(rotas):
      groups = {}
      for name, cycle in rotas.items():
          key = make_key(cycle)
          groups.setdefault(key, [])
          groups[key].append(name)
      return list(groups.values())
incorrectSolutions:
  - |
    def make_key(cycle):
        key = cycle
        for index in range(len(cycle)):
            rotated = cycle[index:] + cycle[:index]
            key = min(key, rotated)
        return key

    def group_nurses(rotas):
        groups = {}
        for name, cycle in rotas.items():
            key = "".join(sorted(cycle))
            groups.setdefault(key, [])
            groups[key].append(name)
        return list(groups.values())
tests:
  - testCode: |
      rotas = {
          "Ana": "DDNO",
          "Ben": "NODD",
          "Cy": "DNDO",
      }
      result = group_nurses(rotas)
      print(sorted(map(sorted, result)))
    expectedStdout: "[['Ana', 'Ben'], ['Cy']]"
  - testCode: |
      rotas = {"Di": "DO", "Ed": "DODO"}
      result = group_nurses(rotas)
      print(sorted(map(sorted, result)))
    expectedStdout: "[['Di'], ['Ed']]"
  - testCode: |
      result = group_nurses({})
      print(sorted(map(sorted, result)))
    expectedStdout: '[]'
  - testCode: |
      rotas = {"Flo": "N", "Gus": "N"}
      result = group_nurses(rotas)
      print(sorted(map(sorted, result)))
    expectedStdout: "[['Flo', 'Gus']]"
    hidden: true
  - testCode: |
      rotas = {
          "Al": "ODN",
          "Bo": "OND",
          "Jo": "NOD",
          "Mo": "DNO",
          "Vi": "NDO",
      }
      result = group_nurses(rotas)
      print(sorted(map(sorted, result)))
    expectedStdout: "[['Al', 'Jo', 'Mo'], ['Bo', 'Vi']]"
    hidden: true
hints:
  - Find one way to write a cycle that comes out the same wherever you start it.
  - Make every rotation of the text and take the first in alphabetical order. Use that as a dictionary key.
  - One rotation is `cycle[index:] + cycle[:index]`, and `min` compares texts alphabetically.
discussion:
  approach: Give everything that counts as "the same" one standard spelling, called a **canonical form**. Here that is the alphabetically first rotation. A dictionary then does the grouping, and no two nurses are ever compared.
  cost: Each nurse is handled once, so twice the nurses take twice the time, written O(n). A cycle of 7 shifts needs 7 rotations.
  alternative: |
    A text written out twice contains all its rotations. That makes a neat
    test, but each nurse must be compared with every group so far.

    ```python
    def group_nurses(rotas):
        groups = {}
        for name, cycle in rotas.items():
            key = cycle
            for known in groups:
                if len(known) == len(cycle):
                    if cycle in known * 2:
                        key = known
            groups.setdefault(key, set()).add(name)
        return groups.values()
    ```
