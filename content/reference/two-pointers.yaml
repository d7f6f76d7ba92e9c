id: two-pointers
kind: term
topic: Algorithms
name: two pointers
summary: Moves two indexes through the data, so that one pass is enough.
example:
  code: |
    kg = [1, 3, 6, 10]
    left, right = 0, len(kg) - 1
    while left < right:
        print(kg[left], kg[right])
        left += 1
        right -= 1
  expectedOutput: |
    1 10
    3 6
relatedIds: [binary-search, big-o, while]
stepId: two-pointers/two-fingers
aliases: [merge sorted lists, meet in the middle]
