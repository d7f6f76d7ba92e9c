id: every-product-variant
title: Every product variant
track: interview
topic: Recursion
difficulty: easy
lessonIds: [recursion, changing-a-list, slicing-lists]
body: |
  An online shop needs a stock code for every variant of a product.
  `options` holds one or more lists of choices, such as sizes and
  colours. A code takes one choice from each list, in order, joined by
  `-`.

  Return all the codes, in any order. No list repeats a choice. If any
  list is empty, there are no codes.

  `[["S", "L"], ["red", "tan"]]` gives `"S-red"`, `"S-tan"`, `"L-red"`
  and `"L-tan"`.
starterCode: |
  def list_codes(options):
solution: |
  def list_codes(options):
      if len(options) == 1:
          return list(options[0])
      endings = list_codes(options[1:])
      codes = []
      for choice in options[0]:
          for ending in endings:
              codes.append(f"{choice}-{ending}")
      return codes
incorrectSolutions:
  - |
    def list_codes(options):
        if len(options) == 1:
            return list(options[0])
        endings = options[1]
        codes = []
        for choice in options[0]:
            for ending in endings:
                codes.append(f"{choice}-{ending}")
        return codes
tests:
  - testCode: |
      options = [["S", "L"], ["red", "tan"]]
      print(sorted(list_codes(options)))
    expectedStdout: "['L-red', 'L-tan', 'S-red', 'S-tan']"
  - testCode: |
      result = list_codes([["oak", "ash"]])
      print(sorted(result))
    expectedStdout: "['ash', 'oak']"
  - testCode: |
      options = [
          ["mug"], ["S", "L"], ["gift"],
      ]
      print(sorted(list_codes(options)))
    expectedStdout: "['mug-L-gift', 'mug-S-gift']"
  - testCode: |
      options = [["S", "L"], [], ["red"]]
      print(sorted(list_codes(options)))
    expectedStdout: '[]'
    hidden: true
  - testCode: |
      options = [
          ["a", "b"], ["c"], ["d"], ["e"],
          ["a", "f"],
      ]
      print(sorted(list_codes(options)))
    expectedStdout: "['a-c-d-e-a', 'a-c-d-e-f', 'b-c-d-e-a', 'b-c-d-e-f']"
    hidden: true
hints:
  - Suppose that you already had all the codes for every list but the first. How would you finish?
  - Call your function on `options[1:]`. When only one list is left, its choices are the codes.
  - For each `choice` in `options[0]` and each `ending` from the call, add `f"{choice}-{ending}"`.
discussion:
  approach: 'You would need one nested loop for each list, but you do not know how many lists there are. Recursion supplies them: each call puts its own choices in front of every ending that the later lists make.'
  cost: The number of codes is all the lists' lengths multiplied together, and no method can take fewer steps than that. One more list of three choices triples the work.
  alternative: |
    `itertools.product` makes every combination of one item from each
    list.

    ```python
    from itertools import product

    def list_codes(options):
        return {
            "-".join(choices)
            for choices in product(*options)
        }
    ```
