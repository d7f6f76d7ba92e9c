id: three-wrong-passwords
title: Three wrong passwords
track: work
topic: Logs
difficulty: medium
lessonIds: [unpacking, counting-things, sets]
body: |
  The helpdesk wants to know who has been locked out. Write
  `find_locked(events)`. Each event is `(second, user, result)`, where the
  result is `"ok"` or `"fail"`. The events are in time order.

  An account locks when it has three failures with at most 60 seconds from
  the first to the third. A success wipes that user's earlier failures,
  but never unlocks the account.

  Return the locked users, once each and in any order.

  If Al fails at seconds 0, 20 and 60, the answer is `["Al"]`.
starterCode: |
  def find_locked(events):
solution: |
  def find_locked(events):
      failures = {}
      locked = set()
      for second, user, result in events:
          if result == "ok":
              failures[user] = []
          else:
              times = failures.get(user, [])
              times = times[-2:] + [second]
              failures[user] = times
              span = second - times[0]
              if len(times) == 3 and span <= 60:
                  locked.add(user)
      return locked
incorrectSolutions:
  - |
    def find_locked(events):
        failures = {}
        locked = set()
        for second, user, result in events:
            if result == "ok":
                failures = {}
            else:
                times = failures.get(user, [])
                times = times[-2:] + [second]
                failures[user] = times
                span = second - times[0]
                if len(times) == 3 and span <= 60:
                    locked.add(user)
        return locked
tests:
  - testCode: |
      users = find_locked([
          (0, "Al", "fail"),
          (20, "Al", "fail"),
          (60, "Al", "fail"),
      ])
      print(sorted(users))
    expectedStdout: '[''Al'']'
  - testCode: |
      users = find_locked([
          (0, "Bo", "fail"),
          (30, "Bo", "fail"),
          (61, "Bo", "fail"),
      ])
      print(sorted(users))
    expectedStdout: '[]'
  - testCode: |
      users = find_locked([
          (1, "Cy", "fail"),
          (2, "Di", "fail"),
          (3, "Cy", "fail"),
          (4, "Cy", "ok"),
          (5, "Cy", "fail"),
          (6, "Di", "fail"),
          (7, "Di", "fail"),
      ])
      print(sorted(users))
    expectedStdout: '[''Di'']'
  - testCode: |
      users = find_locked([
          (0, "Ed", "fail"),
          (55, "Ed", "fail"),
          (70, "Ed", "fail"),
          (80, "Ed", "fail"),
          (85, "Ed", "fail"),
          (90, "Ed", "ok"),
      ])
      print(sorted(users))
    expectedStdout: '[''Ed'']'
    hidden: true
  - testCode: |
      users = find_locked(
          [(9, "Jo", "fail"), (9, "Fi", "fail")] * 3,
      )
      print(sorted(users))
    expectedStdout: '[''Fi'', ''Jo'']'
    hidden: true
  - testCode: |
      users = find_locked([])
      print(sorted(users))
    expectedStdout: '[]'
    hidden: true
hints:
  - Each user needs their own record, and only their latest three failures can matter.
  - Keep a dictionary from user to a list of failure times. Empty that list on a success.
  - After adding a failure, lock the user if `len(times) >= 3 and second - times[-3] <= 60`.
discussion:
  approach: Looking back from each new failure is called a sliding window. Counting in fixed minutes instead would miss a burst that straddles two of them.
  cost: One step for each event, and at most three times stored for each user.
  alternative: |
    A `deque` with a `maxlen` of 3 drops the oldest failure by itself.

    ```python
    from collections import defaultdict, deque

    def find_locked(events):
        failures = defaultdict(
            lambda: deque(maxlen=3)
        )
        locked = set()
        for second, user, result in events:
            times = failures[user]
            times.append(second)
            if result == "ok":
                times.clear()
            elif len(times) == 3:
                if second - times[0] <= 60:
                    locked.add(user)
        return list(locked)
    ```
