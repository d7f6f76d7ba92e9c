id: chess-clock
title: The chess clock
track: everyday
topic: Objects
difficulty: medium
lessonIds: [lists, methods]
body: |
  `ChessClock(seconds, bonus)` gives players 0 and 1 `seconds` each.
  Player 0's clock starts running at time 0. Each method is told the
  time `now`, in whole seconds, which never goes backwards.

  - `end_turn(now)` stops the running clock, adds `bonus` to it and starts the other. If the running clock has reached 0, the game is over and this does nothing.
  - `get_time(player, now)` returns that player's seconds left, never below 0.

  With `ChessClock(60, 2)` and a turn ended at 10, the players have `52`
  and `55` at time 15.
starterCode: |
  class ChessClock:
solution: |
  class ChessClock:
      def __init__(self, seconds, bonus):
          self.times = [seconds, seconds]
          self.bonus = bonus
          self.active = 0
          self.started = 0

      def get_time(self, player, now):
          left = self.times[player]
          if player == self.active:
              left -= now - self.started
          return max(left, 0)

      def end_turn(self, now):
          player = self.active
          left = self.get_time(player, now)
          if left == 0:
              return
          self.times[player] = left + self.bonus
          self.active = 1 - player
          self.started = now
incorrectSolutions:
  - |
    class ChessClock:
        def __init__(self, seconds, bonus):
            self.times = [seconds, seconds]
            self.bonus = bonus
            self.active = 0
            self.started = 0

        def get_time(self, player, now):
            left = self.times[player]
            if player == self.active:
                left -= now - self.started
            return max(left, 0)

        def end_turn(self, now):
            player = self.active
            left = self.get_time(player, now)
            if left < 0:
                return
            self.times[player] = left + self.bonus
            self.active = 1 - player
            self.started = now
tests:
  - testCode: |
      clock = ChessClock(60, 2)
      clock.end_turn(10)
      print(clock.get_time(0, 15))
      print(clock.get_time(1, 15))
    expectedStdout: |
      52
      55
  - testCode: |
      clock = ChessClock(30, 0)
      for now in [5, 5, 99]:
          print(clock.get_time(0, now))
    expectedStdout: |
      25
      25
      0
  - testCode: |
      clock = ChessClock(30, 5)
      clock.end_turn(30)
      print(clock.get_time(0, 40))
      print(clock.get_time(1, 40))
    expectedStdout: |
      0
      30
  - testCode: |
      clock = ChessClock(60, 3)
      for now in [1, 21, 25]:
          clock.end_turn(now)
      print(clock.get_time(0, 30))
      print(clock.get_time(1, 30))
    expectedStdout: |
      61
      38
    hidden: true
  - testCode: |
      clock = ChessClock(10, 4)
      for now in [9, 25, 26]:
          clock.end_turn(now)
      print(clock.get_time(0, 50))
      print(clock.get_time(1, 50))
    expectedStdout: |
      5
      0
    hidden: true
hints:
  - Nothing has to tick. Remember when the turn began, and subtract when asked.
  - Store both players' times, whose turn it is and when it started. Write `get_time` first, and call it from `end_turn`.
  - For the active player, the time left is `self.times[player] - (now - self.started)`.
discussion:
  approach: Reading the clock changes nothing, so it is safe to ask as often as you like. Passing in `now` lets a test play an hour's game in an instant.
  cost: Each call is a few sums, however long the game.
  alternative: |
    Store the moment at which the running clock will reach zero, and the
    waiting player's seconds.

    ```python
    class ChessClock:
        def __init__(self, seconds, bonus):
            self.deadline = seconds
            self.waiting = seconds
            self.bonus = bonus
            self.active = 0

        def get_time(self, player, now):
            if player != self.active:
                return self.waiting
            return max(self.deadline - now, 0)

        def end_turn(self, now):
            left = self.deadline - now
            if left > 0:
                self.deadline = now + self.waiting
                self.waiting = left + self.bonus
                self.active = 1 - self.active
    ```
