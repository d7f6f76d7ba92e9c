id: context-managers
items:
  - id: hand-over-a-value
    format: fill-gaps
    code: |
      import contextlib
      @contextlib.contextmanager
      def hire_bike():
          ____ "Bike 7"
          print("Returned")
      with hire_bike() ____ bike:
          print(bike)
    answer: [yield, as]
    distractors: [return, in]
    expectedOutput: "Bike 7\nReturned"
    explanation: The value that you `yield` is the one that `as` names. The rest of the function runs after the block.

  - id: clean-up-after-an-error
    format: order-lines
    body: The tap must go off, although the block fails.
    leadingCode: |
      import contextlib
      @contextlib.contextmanager
      def run_tap():
    code: |2
          try:
              yield
          finally:
              print("Tap off")
    trailingCode: |
      try:
          with run_tap():
              print("Filling")
              int("full")
      except ValueError:
          pass
    expectedOutput: "Filling\nTap off"
    explanation: The block's error is raised at the `yield`. Only code under `finally` is sure to run afterwards.

  - id: enter-returns-nothing
    format: select-line
    code: |
      class Locker:
          def __enter__(self):
              self.number = 12
          def __exit__(self, *details):
              print("Emptied")
      with Locker() as number:
          print(number)
    expectedOutput: "12\nEmptied"
    actualOutput: "None\nEmptied"
    corrections:
      - { line: 3, code: '        return 12' }
    explanation: '`as` names whatever `__enter__` returns. With no `return`, that is `None`.'

  - id: order-of-events
    format: match-pairs
    code: |
      log = []
      class Oven:
          def __exit__(self, *details):
              log.append("cool")
          def __enter__(self):
              log.append("heat")
      with Oven():
          log.append("bake")
    pairs:
      - ['log[0]', '"heat"']
      - ['log[1]', '"bake"']
      - ['log[2]', '"cool"']
    explanation: Python calls `__enter__`, runs the block, then calls `__exit__`, whatever their order in the class.
