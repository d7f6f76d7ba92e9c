id: queues
items:
  - id: oldest-ticket
    format: fill-gaps
    body: Answer the ticket that has waited longest.
    code: |
      from collections import ____
      tickets = deque([41, 42, 43])
      print(tickets.____())
    answer: [deque, popleft]
    distractors: [queue, pop]
    expectedOutput: '41'
    explanation: '`popleft()` takes from the front of a deque. Plain `pop()` would take the newest ticket.'

  - id: song-to-the-back
    format: order-lines
    body: Move the first song to the back, then show the queue.
    leadingCode: |
      from collections import deque
    code: |
      songs = deque(["A", "B", "C"])
      played = songs.popleft()
      songs.append(played)
      print(list(songs))
    expectedOutput: "['B', 'C', 'A']"
    explanation: The song leaves the front before it can join the back.

  - id: queue-jumper
    format: select-line
    body: Patients should be seen in the order in which they arrived.
    code: |
      from collections import deque
      room = deque(["Una", "Vic"])
      while room:
          name = room.pop()
          print(name)
    expectedOutput: |
      Una
      Vic
    actualOutput: |
      Vic
      Una
    corrections:
      - { line: 4, code: '    name = room.popleft()' }
    explanation: '`pop()` takes the latest arrival, as a stack would. A queue needs `popleft()`.'

  - id: after-two-calls
    format: match-pairs
    code: |
      from collections import deque
      calls = deque([5, 6, 7])
      calls.append(8)
      first = calls.popleft()
    pairs:
      - [first, '5']
      - ['calls[0]', '6']
      - ['calls[-1]', '8']
      - [len(calls), '3']
    explanation: 8 joined the back and 5 left the front, so the queue holds 6, 7 and 8.
