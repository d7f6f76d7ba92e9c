id: what-a-job-needs
items:
  - id: both-sides-of-the-edge
    format: fill-gaps
    body: You can vote from 18. Test the age on each side of that boundary.
    code: |
      def can_vote(age):
          return age >= 18
      assert not can_vote(____)
      assert can_vote(____)
      print("Passed")
    answer: ['17', '18']
    distractors: ['"18"']
    expectedOutput: Passed
    explanation: Most slips are off by one, so test the last value that fails and the first that passes.

  - id: arrange-act-assert
    format: order-lines
    body: A test sets something up, acts on it, and checks the result.
    code: |
      def test_pop_shortens():
          queue = ["Al", "Bo"]
          queue.pop()
          assert len(queue) == 1
    trailingCode: |
      test_pop_shortens()
      print("Passed")
    expectedOutput: Passed
    explanation: This shape is known as arrange, act, assert. pytest would find the function by its name, and call it for you.

  - id: review-a-shared-list
    format: select-line
    body: 'Review this code: sorting the copy should leave the original alone.'
    code: |
      arrivals = ["Zoe", "Al"]
      register = arrivals
      register.sort()
      print(*arrivals, "|", *register)
    expectedOutput: Zoe Al | Al Zoe
    actualOutput: Al Zoe | Al Zoe
    corrections:
      - { line: 2, code: register = arrivals.copy() }
      - { line: 3, code: register = sorted(register) }
    explanation: Assignment never copies a list. Spotting a bug like this in someone else's code is a common interview task.

  - id: try-the-edges
    format: match-pairs
    body: Before you say that it's done, try the edges.
    code: |
      def get_mean(values):
          return sum(values) / len(values)
    pairs:
      - ['get_mean([2, 4])', '3.0']
      - ['get_mean([2])', '2.0']
      - ['get_mean(["2"])', TypeError]
    explanation: Try a typical input, the smallest one and an invalid one. Then ask what an empty list should give.
