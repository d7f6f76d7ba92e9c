id: searching-a-graph
items:
  - id: skip-seen-pages
    format: fill-gaps
    body: Queue only the pages that have not been seen, once each.
    code: |
      seen, queue = {"home"}, []
      for page in ["faq", "home", "faq"]:
          if page not in ____:
              seen.____(page)
              queue.____(page)
      print(queue)
    answer: [seen, add, append]
    distractors: [queue]
    expectedOutput: "['faq']"
    explanation: Marking a node as soon as it is found stops it from joining the queue twice.

  - id: follow-until-seen
    format: order-lines
    body: Follow the signs until you come back to somewhere that you have been.
    leadingCode: |
      sign = {"A": "B", "B": "A"}
      at, seen = "A", []
    code: |
      while at not in seen:
          seen.append(at)
          at = sign[at]
      print(seen)
    expectedOutput: "['A', 'B']"
    explanation: Record each node before you leave it. Meeting one again means that the path is a circle.

  - id: nearest-last
    format: select-line
    body: A search should visit the nearer stop first.
    code: |
      from collections import deque
      queue = deque(["near"])
      queue.append("far")
      while queue:
          print(queue.pop())
    expectedOutput: |
      near
      far
    actualOutput: |
      far
      near
    corrections:
      - { line: 3, code: queue.appendleft("far") }
      - { line: 5, code: '    print(queue.popleft())' }
    explanation: Breadth-first search takes the node that has waited longest, with `popleft()`.

  - id: read-the-distances
    format: match-pairs
    body: A breadth-first search from A recorded these distances.
    code: |
      hops = {"A": 0, "B": 1,
              "C": 1, "D": 2}
    pairs:
      - ['hops["A"]', '0']
      - [max(hops.values()), '2']
      - [len(hops), '4']
      - ['"E" in hops', 'False']
    explanation: The start is 0 edges away, and the furthest node is 2. A node that cannot be reached is never recorded.
