id: dynamic-programming
kind: term
topic: Algorithms
name: dynamic programming
summary: Builds each answer from the stored answers to smaller cases.
example:
  code: |
    ways = [1, 1]
    for stair in range(2, 6):
        ways.append(ways[-1] + ways[-2])
    print(ways)
  expectedOutput: '[1, 1, 2, 3, 5, 8]'
relatedIds: [memoisation, big-o]
stepId: dynamic-programming/smallest-first
aliases: [DP, bottom-up, tabulation]
