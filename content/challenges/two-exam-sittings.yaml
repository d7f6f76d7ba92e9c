id: two-exam-sittings
title: Morning or afternoon?
track: interview
topic: Graphs
difficulty: hard
lessonIds: [unpacking, counting-things, searching-a-graph]
body: |
  A college holds all its exams in one day, each in the morning or the
  afternoon. `clashes` lists tuples of two different exams that share a
  student, and so cannot be in the same sitting.

  Return how many ways there are to give a sitting to every exam named
  in `clashes`. That is `0` if it cannot be done. There is at least one
  clash, and there can be 60 exams.

  `[("art", "law"), ("law", "maths")]` gives `2`: law in the morning and
  the others in the afternoon, or the reverse.
starterCode: |
  def count_timetables(clashes):
solution: |
  def assign_group(links, start, is_morning):
      is_morning[start] = True
      pending = [start]
      while pending:
          exam = pending.pop()
          opposite = not is_morning[exam]
          for other in links[exam]:
              if other not in is_morning:
                  is_morning[other] = opposite
                  pending.append(other)
              elif is_morning[other] != opposite:
                  return False
      return True

  def count_timetables(clashes):
      links = {}
      for first, second in clashes:
          links.setdefault(first, [])
          links.setdefault(second, [])
          links[first].append(second)
          links[second].append(first)
      is_morning = {}
      count = 1
      for exam in links:
          if exam in is_morning:
              continue
          if not assign_group(
              links, exam, is_morning
          ):
              return 0
          count *= 2
      return count
slowSolution: |
  from itertools import product

  def count_timetables(clashes):
      exams = list({exam for pair in clashes for exam in pair})
      count = 0
      for choice in product("AP", repeat=len(exams)):
          sitting = dict(zip(exams, choice))
          count += all(
              sitting[first] != sitting[second]
              for first, second in clashes
          )
      return count
incorrectSolutions:
  - |
    def assign_group(links, start, is_morning):
        is_morning[start] = True
        pending = [start]
        while pending:
            exam = pending.pop()
            opposite = not is_morning[exam]
            for other in links[exam]:
                if other not in is_morning:
                    is_morning[other] = opposite
                    pending.append(other)
                elif is_morning[other] != opposite:
                    return False
        return True

    def count_timetables(clashes):
        links = {}
        for first, second in clashes:
            links.setdefault(first, [])
            links.setdefault(second, [])
            links[first].append(second)
            links[second].append(first)
        is_morning = {}
        count = 1
        for exam in links:
            if exam in is_morning:
                continue
            if not assign_group(
                links, exam, is_morning
            ):
                return 0
            count = 2
        return count
tests:
  - testCode: |
      clashes = [
          ("art", "law"),
          ("law", "maths"),
      ]
      print(count_timetables(clashes))
    expectedStdout: '2'
  - testCode: |
      clashes = [
          ("art", "law"), ("law", "IT"),
          ("IT", "art"),
      ]
      print(count_timetables(clashes))
    expectedStdout: '0'
  - testCode: |
      clashes = [
          ("art", "law"), ("IT", "music"),
      ]
      print(count_timetables(clashes))
    expectedStdout: '4'
  - testCode: |
      clashes = [
          ("A", "B"), ("C", "D"),
          ("B", "D"), ("A", "C"),
      ]
      print(count_timetables(clashes))
    expectedStdout: '2'
    hidden: true
  - testCode: |
      clashes = [
          ("X", "Y"), ("A", "B"),
          ("B", "C"), ("C", "D"),
          ("D", "E"), ("E", "A"),
      ]
      print(count_timetables(clashes))
    expectedStdout: '0'
    hidden: true
  - testCode: |
      clashes = [
          ("A", "B"), ("C", "B"),
          ("D", "E"), ("F", "G"),
          ("G", "F"),
      ]
      print(count_timetables(clashes))
    expectedStdout: '8'
    hidden: true
  - testCode: |
      clashes = [
          (f"oral {n}", f"essay {n}")
          for n in range(30)
      ]
      print(count_timetables(clashes))
    expectedStdout: '1073741824'
    timeoutExplanation: 60 exams have far too many timetables to try or to list. Settle each linked group of exams once, and multiply.
hints:
  - Put one exam in the morning, and every exam linked to it by a chain of clashes has no choice left.
  - Build a dictionary of each exam's clashes, in both directions. Spread out from an unsettled exam, giving each neighbour the opposite sitting.
  - If a neighbour already has the **same** sitting, return `0`. Otherwise each separate group can be flipped as a whole, so it doubles the count.
discussion:
  approach: One choice forces all the others in its linked group, so a search either settles the group or meets a contradiction. A graph that splits into two sides like this is called **bipartite**. Groups do not affect each other, and each has two arrangements.
  cost: Each exam is settled once and each clash is read from both ends. With n exams and m clashes, that is written O(n + m).
  alternative: |
    Give each exam two labels, one for each sitting. A clash ties one
    exam's morning to the other's afternoon, so merge those into a group.
    If an exam's own two labels end up together, there is no timetable.
    This is called **union-find**.

    ```python
    def count_timetables(clashes):
        parents = {}

        def find_root(node):
            parents.setdefault(node, node)
            while parents[node] != node:
                node = parents[node]
            return node

        for first, second in clashes:
            for side in (0, 1):
                left = find_root((first, side))
                right = find_root((second, 1 - side))
                parents[left] = right
            morning = find_root((first, 0))
            if morning == find_root((first, 1)):
                return 0
        roots = set(map(find_root, parents))
        return 2 ** (len(roots) // 2)
    ```
