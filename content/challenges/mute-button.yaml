id: mute-button
title: The mute button
track: everyday
topic: Objects
difficulty: easy
lessonIds: [min-max-abs, methods]
body: |
  A new `Speaker()` is at volume 5 and is not muted. Give it three
  methods:

  - `get_volume()` returns the volume, or `0` while muted.
  - `toggle_mute()` mutes it, or brings back the volume that it had.
  - `change_volume(step)` unmutes it and adds `step` to the volume that it had, staying within 0 to 10.

  Mute a new speaker and its volume is `0`. Then change it by `2`, and
  it is `7`.
starterCode: |
  class Speaker:
solution: |
  class Speaker:
      def __init__(self):
          self.level = 5
          self.is_muted = False

      def get_volume(self):
          if self.is_muted:
              return 0
          return self.level

      def toggle_mute(self):
          self.is_muted = not self.is_muted

      def change_volume(self, step):
          self.is_muted = False
          level = self.level + step
          self.level = max(0, min(level, 10))
incorrectSolutions:
  - |
    class Speaker:
        def __init__(self):
            self.level = 5
            self.is_muted = False

        def get_volume(self):
            if self.is_muted:
                return 0
            return self.level

        def toggle_mute(self):
            self.is_muted = True

        def change_volume(self, step):
            self.is_muted = False
            level = self.level + step
            self.level = max(0, min(level, 10))
tests:
  - testCode: |
      radio = Speaker()
      radio.toggle_mute()
      print(radio.get_volume())
      radio.change_volume(2)
      print(radio.get_volume())
    expectedStdout: |
      0
      7
  - testCode: print(Speaker().get_volume())
    expectedStdout: '5'
  - testCode: |
      radio = Speaker()
      radio.change_volume(20)
      radio.change_volume(-1)
      print(radio.get_volume())
    expectedStdout: '9'
  - testCode: |
      radio = Speaker()
      radio.change_volume(-8)
      print(radio.get_volume())
    expectedStdout: '0'
    hidden: true
  - testCode: |
      radio = Speaker()
      radio.change_volume(3)
      radio.toggle_mute()
      radio.toggle_mute()
      print(radio.get_volume())
    expectedStdout: '8'
    hidden: true
hints:
  - Muting must not destroy the volume, so store the two facts separately.
  - Keep a number and a true-or-false attribute. `not` flips the second, and `min` with `max` keeps the first in range.
  - Use `self.level = max(0, min(self.level + step, 10))`.
discussion:
  approach: Store the facts, and work out what is heard only when asked. With nothing to save and restore, there is nothing to fall out of step.
  cost: Every method takes the same tiny amount of time.
  alternative: |
    Store muting as a multiplier of 1 or 0, as sound software often does.

    ```python
    class Speaker:
        def __init__(self):
            self.level, self.gain = 5, 1

        def get_volume(self):
            return self.level * self.gain

        def toggle_mute(self):
            self.gain = 1 - self.gain

        def change_volume(self, step):
            level = max(self.level + step, 0)
            self.level = min(level, 10)
            self.gain = 1
    ```
