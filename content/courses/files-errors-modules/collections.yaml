id: collections
title: collections
xp: 10
steps:
  - id: counter
    kind: code
    title: Counting in one line
    body: |
      You know how to count things with a loop and a dictionary. The `collections`
      module has containers that do such everyday jobs for you.

      Give `Counter` anything that you can loop over, and it builds a dictionary of
      counts. `most_common(2)` lists the top two as `(item, count)` pairs, biggest
      first.
    code: |
      from collections import Counter

      orders = Counter([
          "tea", "latte", "tea",
          "mocha", "latte", "tea",
      ])
      print(orders["latte"])
      print(orders.most_common(2))
      print(orders["cocoa"])  # never ordered
    expectedOutput: |
      2
      [('tea', 3), ('latte', 2)]
      0

  - id: shape-of-the-answer
    kind: quiz
    format: match-pairs
    title: The shape of the answer
    code: |
      from collections import Counter

      letters = Counter("banana")
      top = letters.most_common(1)
    pairs:
      - [top, '[("a", 3)]']
      - ['top[0]', '("a", 3)']
      - ['letters["a"]', '3']
      - ['letters["z"]', '0']
    explanation: '`most_common()` always gives a list of pairs, even a list of one. An item that was never seen has a count of 0.'

  - id: office-vote
    kind: exercise
    title: Count the votes
    body: |
      The office has voted on its summer outing, and `votes.txt` has one vote on each
      line. Print the winner and its number of votes. There is never a tie.

      For the sample file:

      ```output
      boat trip wins with 3
      ```
    inputFiles:
      votes.txt: |
        bowling
        boat trip
        picnic
        boat trip
        bowling
        boat trip
    starterCode: |
      from collections import Counter

      with open("votes.txt") as file:
          votes = file.read().splitlines()
    solution: |
      from collections import Counter

      with open("votes.txt") as file:
          votes = file.read().splitlines()
      counts = Counter(votes)
      winner, count = counts.most_common(1)[0]
      print(winner, "wins with", count)
    incorrectSolutions:
      - |
        from collections import Counter
        with open("votes.txt") as file:
            counts = Counter(file.read().splitlines())
        print(max(counts), "wins with", max(counts.values()))
    tests:
      - { expectedStdout: boat trip wins with 3 }
      - { inputFiles: { votes.txt: "zoo\nkarting\nkarting\n" }, expectedStdout: karting wins with 2 }
      - { inputFiles: { votes.txt: "museum\n" }, expectedStdout: museum wins with 1, hidden: true }
    expectedConcepts:
      anyOf: [library:collections.Counter]
      message: That works. Can you give all the votes to `Counter()`, and let it do the counting?
    hints:
      - Make a `Counter` from the list, and ask it for the single most common item.
      - '`Counter(votes).most_common(1)` is a list with one pair in it.'
      - Unpack that pair with `winner, count = Counter(votes).most_common(1)[0]`.

  - id: defaultdict
    kind: code
    title: Sorting things into groups
    body: |
      A `defaultdict` is a dictionary that fills in missing keys by itself. You give it
      a function that makes the starting value: `list` for an empty list, or `int` for
      zero. Pass it without brackets.

      So you can append to a day's list without first checking that the day is there.
    code: |
      from collections import defaultdict

      helpers = defaultdict(list)
      helpers["Sat"].append("Nils")
      helpers["Sun"].append("Aisha")
      helpers["Sat"].append("Mateo")

      for day, names in helpers.items():
          print(day, names)
    expectedOutput: |
      Sat ['Nils', 'Mateo']
      Sun ['Aisha']

  - id: looking-creates
    kind: quiz
    title: Only looking?
    code: |
      from collections import defaultdict

      goals = defaultdict(int)
      goals["Kerr"] += 2
      print(goals["Marta"], len(goals))
    isOutputPrediction: true
    choices: ['0 1', '0 2', 'None 1', KeyError]
    correctIndex: 1
    explanation: Merely reading a missing key adds it, with the starting value. To check without adding, use `in`.
    choiceExplanations:
      - That is how `get()` with a default behaves. What does a `defaultdict` do about a missing key?
      - ''
      - The starting value comes from calling `int()`.
      - That is what a plain dictionary would do.

  - id: group-expenses
    kind: exercise
    title: Who spent what?
    body: |
      After a holiday, friends list what they paid as `(name, amount)` pairs. Complete
      `group_costs(costs)` to return a dictionary from each name to a list of that
      person's amounts, in order.

      For `[("Jo", 5), ("Raf", 9), ("Jo", 2)]`, it holds
      `{'Jo': [5, 2], 'Raf': [9]}`.
    starterCode: |
      from collections import defaultdict

      def group_costs(costs):
          # Return the groups
          pass
    solution: |
      from collections import defaultdict

      def group_costs(costs):
          groups = defaultdict(list)
          for name, amount in costs:
              groups[name].append(amount)
          return groups
    incorrectSolutions:
      - |
        def group_costs(costs):
            return {name: [amount] for name, amount in costs}
    tests:
      - testCode: |
          costs = [("Jo", 5), ("Raf", 9), ("Jo", 2)]
          print(dict(group_costs(costs)))
        expectedStdout: "{'Jo': [5, 2], 'Raf': [9]}"
      - testCode: |
          costs = [("Sia", 4), ("Sia", 4)]
          print(group_costs(costs)["Sia"])
        expectedStdout: '[4, 4]'
      - { testCode: 'print(len(group_costs([])))', expectedStdout: '0', hidden: true }
    expectedConcepts:
      anyOf: [library:collections.defaultdict]
      message: That works. Can you let a `defaultdict` deal with the new names by itself?
    hints:
      - Each name needs a list, which should appear the first time that the name does.
      - Start with `groups = defaultdict(list)`, and unpack each pair in a `for` loop.
      - In the loop, call `groups[name].append(amount)`. Then return `groups`.

  - id: deque
    kind: code
    title: A queue with two ends
    body: |
      This module is also home to `deque`, the container for queues. Remember that
      `append()` joins the back and `popleft()` takes from the front.

      Give it a `maxlen` and it never grows beyond that. Each new item pushes the oldest
      one out, which is ideal for a "recently played" list.

      ```diagram
      kind: cells
      code: |
        from collections import deque
        recent = deque(["Rain", "Gold"], maxlen=2)
      value: recent
      indexes: none
      panels:
        - title: Full, with maxlen=2
        - run: recent.append("Echo")
          highlight: '1'
      ```
    code: |
      from collections import deque

      queue = deque(["Orla", "Ken"])
      queue.append("Dina")
      print(queue.popleft())

      recent = deque(maxlen=2)
      for song in ["Rain", "Gold", "Echo"]:
          recent.append(song)
      print(list(recent))
    expectedOutput: |
      Orla
      ['Gold', 'Echo']

  - id: fair-helpdesk
    kind: exercise
    title: An unfair helpdesk
    body: |
      Callers are complaining that whoever rang last gets answered first. Fix
      `answer_call(queue)` so that it removes and returns the name at the **front** of
      the deque. If nobody is waiting, it should return `"Nobody"` and not crash.

      With Tess and then Vik waiting, it returns `"Tess"`.
    starterCode: |
      from collections import deque

      def answer_call(queue):
          return queue.pop()
    solution: |
      from collections import deque

      def answer_call(queue):
          if not queue:
              return "Nobody"
          return queue.popleft()
    incorrectSolutions:
      - |
        from collections import deque
        def answer_call(queue):
            return queue[0] if queue else "Nobody"
    tests:
      - testCode: |
          queue = deque(["Tess", "Vik"])
          print(answer_call(queue))
          print(list(queue))
        expectedStdout: "Tess\n['Vik']"
      - { testCode: 'print(answer_call(deque()))', expectedStdout: Nobody }
      - testCode: |
          queue = deque(["Hugo"])
          print(answer_call(queue))
          print(answer_call(queue))
        expectedStdout: "Hugo\nNobody"
        hidden: true
    expectedConcepts:
      noneOf: [syntax:del, method:remove, method:reverse]
      message: That works. Can you let `popleft()` take the name off the front?
    hints:
      - '`pop()` takes from the back. You want the other end.'
      - Like an empty list, an empty deque counts as false.
      - 'Return `"Nobody"` under `if not queue:`. Otherwise return `queue.popleft()`.'

cards:
  - id: top-three
    stepId: counter
    front: How do you get the three most frequent items of the list `words`, with their counts?
    back: '`Counter(words).most_common(3)`, using `Counter` from `collections`.'
  - id: defaultdict-missing-key
    stepId: defaultdict
    front: What does a `defaultdict(list)` do when you look up a missing key with square brackets?
    back: It adds the key with a new empty list, and gives you that list.
  - id: front-of-queue
    stepId: deque
    front: Which method removes and returns the item at the front of a `deque`?
    back: '`popleft()`'
