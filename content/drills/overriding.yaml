id: overriding
items:
  - id: quieter-alarm
    format: fill-gaps
    body: Make the watch buzz instead of ringing.
    code: |
      class Clock:
          def get_sound(self):
              return "Ring"
          def play_alarm(self):
              print(self.get_sound())
      class Watch(____):
          def ____(self):
              return "Buzz"
      Watch().play_alarm()
    answer: [Clock, get_sound]
    distractors: [play_alarm, get_buzz, self]
    expectedOutput: Buzz
    explanation: An override has exactly the name of the method that it replaces. The parent's other methods then use it too.

  - id: first-class-stamp
    format: order-lines
    body: Ordinary post takes 3 days, and express post takes 1.
    code: |
      class Post:
          days = 3
      class Express(Post):
          days = 1
    trailingCode: |
      print(Post().days, Express().days)
    expectedOutput: 3 1
    explanation: Python looks in the object's own class first. The override changes `Express` and leaves `Post` as it was.

  - id: override-misnamed
    format: select-line
    body: A member's fee should override the usual fee.
    code: |
      class Visitor:
          def get_fee(self):
              return 8
      class Member(Visitor):
          def get_fees(self):
              return 0
      for user in [Visitor(), Member()]:
          print(user.get_fee())
    expectedOutput: |
      8
      0
    actualOutput: |
      8
      8
    corrections:
      - {line: 5, code: '    def get_fee(self):'}
    explanation: A slightly different name makes a new method rather than an override, so the parent's version still runs.

  - id: nearest-size
    format: match-pairs
    code: |
      class Cup:
          ml = 200
          def get_ml(self):
              return self.ml
      class Mug(Cup):
          ml = 350
      class Jug(Mug):
          def get_ml(self):
              return self.ml * 2
    pairs:
      - [Cup().get_ml(), '200']
      - [Mug().get_ml(), '350']
      - [Jug().get_ml(), '700']
    explanation: Every search starts in the object's own class and moves up, stopping at the first match. A jug finds `ml` in `Mug`.
