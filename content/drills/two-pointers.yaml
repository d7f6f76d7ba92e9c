id: two-pointers
items:
  - id: pair-for-nine
    format: fill-gaps
    body: Move the pointers until the two weights make 9.
    code: |
      kg = [1, 3, 6, 10]
      i, j = 0, 3
      while kg[i] + kg[j] != 9:
          if kg[i] + kg[j] < 9:
              ____ += 1
          else:
              ____ -= 1
      print(i, j)
    answer: [i, j]
    distractors: [kg]
    expectedOutput: 1 2
    explanation: In a sorted list, moving the left pointer raises the total, and moving the right one lowers it.

  - id: outside-in
    format: order-lines
    body: Pair the players from the outside in.
    leadingCode: |
      team = ["Al", "Bo", "Cy", "Di"]
    code: |
      i, j = 0, 3
      while i < j:
          print(team[i], team[j])
          i, j = i + 1, j - 1
    expectedOutput: |
      Al Di
      Bo Cy
    explanation: Use the pair under the pointers first, and only then move them inwards.

  - id: pointer-past-end
    format: select-line
    body: This should add the cheapest price to the dearest.
    code: |
      costs = [2, 5, 9]
      left = 0
      right = len(costs)
      print(costs[left] + costs[right])
    expectedOutput: '11'
    actualOutput: IndexError
    corrections:
      - { line: 3, code: right = len(costs) - 1 }
      - { line: 4, code: 'print(costs[left] + costs[-1])' }
    explanation: The right pointer starts on the last item, whose index is one less than the length.

  - id: under-the-pointers
    format: match-pairs
    code: |
      a = [10, 20, 30, 50]
      i, j = 0, len(a) - 1
    pairs:
      - ['a[i] + a[j]', '60']
      - ['a[i + 1] + a[j]', '70']
      - ['a[i] + a[j - 1]', '40']
    explanation: Moving the left pointer inwards makes the total bigger. Moving the right one makes it smaller.
