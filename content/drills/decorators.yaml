id: decorators
items:
  - id: shout-the-result
    format: fill-gaps
    body: Make the decorator turn a result into capitals.
    code: |
      def use_capitals(func):
          def wrapper():
              return ____.upper()
          return ____
      @use_capitals
      def get_sign():
          return "exit"
      print(get_sign())
    answer: [func(), wrapper]
    distractors: [func, wrapper()]
    expectedOutput: EXIT
    explanation: The wrapper calls the original to get its result. The decorator returns the wrapper itself, without calling it.

  - id: before-and-after
    format: order-lines
    body: Make the wrapper knock before each call.
    leadingCode: |
      def add_knock(func):
    code: |2
          def wrapper():
              print("Knock")
              func()
          return wrapper
    trailingCode: |
      @add_knock
      def say_hello():
          print("Hello")
      say_hello()
    expectedOutput: |
      Knock
      Hello
    explanation: The wrapper decides what happens around the original call. It has to be defined before the decorator returns it.

  - id: wrapper-never-used
    format: select-line
    body: The decorator should add 2 to whatever the function returns.
    code: |
      def add_postage(func):
          def wrapper():
              return func() + 2
          return func
      @add_postage
      def get_price():
          return 10
      print(get_price())
    expectedOutput: '12'
    actualOutput: '10'
    corrections:
      - {line: 4, code: '    return wrapper'}
    explanation: Whatever a decorator returns takes the function's place. Returning `func` puts the original straight back.

  - id: wrapped-or-not
    format: match-pairs
    code: |
      def double_result(func):
          def wrapper(*args):
              return func(*args) * 2
          return wrapper
      @double_result
      def add_one(number):
          return number + 1
    pairs:
      - [add_one(3), '8']
      - [add_one(0), '2']
      - [add_one.__name__, '"wrapper"']
      - [add_one(), TypeError]
    explanation: The name `add_one` now refers to the wrapper. It passes its arguments to the original and doubles what comes back.
