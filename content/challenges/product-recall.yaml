id: product-recall
title: Trace a recall
track: interview
topic: Graphs
difficulty: easy
lessonIds: [missing-keys, sets, searching-a-graph]
body: |
  A bakery has had a bad delivery of the ingredient `source`. `used_in`
  maps an ingredient to a list of the things made with it, which may go
  into other things in turn. Something that goes into nothing has no
  entry.

  Return everything that must be thrown away, including `source`, once
  each and in any order. Beware of loops: yesterday's dough can go into
  the starter that makes today's dough.

  With `{"egg": ["custard"], "custard": ["tart"], "jam": ["tart"]}`, bad
  `"egg"` spoils `"egg"`, `"custard"` and `"tart"`.
starterCode: |
  def trace_recall(used_in, source):
solution: |
  def trace_recall(used_in, source):
      spoiled = {source}
      pending = [source]
      while pending:
          item = pending.pop()
          for product in used_in.get(item, []):
              if product not in spoiled:
                  spoiled.add(product)
                  pending.append(product)
      return spoiled
incorrectSolutions:
  - |
    def trace_recall(used_in, source):
        return [source] + used_in.get(source, [])
tests:
  - testCode: |
      used_in = {
          "egg": ["custard"],
          "custard": ["tart"],
          "jam": ["tart"],
      }
      result = trace_recall(used_in, "egg")
      print(sorted(result))
    expectedStdout: "['custard', 'egg', 'tart']"
  - testCode: |
      used_in = {"jam": ["tart"]}
      result = trace_recall(used_in, "salt")
      print(sorted(result))
    expectedStdout: "['salt']"
  - testCode: |
      used_in = {
          "starter": ["dough"],
          "dough": ["starter", "loaf"],
      }
      result = trace_recall(used_in, "dough")
      print(sorted(result))
    expectedStdout: "['dough', 'loaf', 'starter']"
  - testCode: |
      used_in = {
          "milk": ["icing", "sponge"],
          "icing": ["cake"],
          "sponge": ["cake"],
          "cake": ["hamper"],
      }
      result = trace_recall(used_in, "milk")
      print(sorted(result))
    expectedStdout: "['cake', 'hamper', 'icing', 'milk', 'sponge']"
    hidden: true
  - testCode: |
      used_in = {
          "plum": ["jam"],
          "jam": ["tart", "bun"],
      }
      result = trace_recall(used_in, "jam")
      print(sorted(result))
    expectedStdout: "['bun', 'jam', 'tart']"
    hidden: true
hints:
  - Each spoiled thing may spoil more. Keep a to-do list of those that you have not followed up yet.
  - Keep a set of everything found so far as well, so that a loop cannot send you round for ever.
  - Pop an item. For each product in `used_in.get(item, [])` that is not in the set, add it to both the set and the to-do list.
discussion:
  approach: The arrows from ingredients to products form a **graph**, and the task is to find all that can be reached from one point. A to-do list and a set of what has been seen are the heart of nearly every graph search.
  cost: Each spoiled thing is followed up once and each of its arrows is read once, so the time grows in step with the part of the graph that is affected.
  alternative: |
    Recursion can replace the to-do list. Following each trail to its end
    before trying the next is called **depth-first search**.

    ```python
    def trace_recall(used_in, source):
        spoiled = set()

        def visit_item(item):
            if item not in spoiled:
                spoiled.add(item)
                for other in used_in.get(item, []):
                    visit_item(other)

        visit_item(source)
        return list(spoiled)
    ```
