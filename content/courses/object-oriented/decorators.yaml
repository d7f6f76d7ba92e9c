id: decorators
title: Decorators
xp: 10
steps:
  - id: wrap-by-hand
    kind: code
    title: A function that makes a function
    body: |
      You've used `@cache`, `@property` and `@dataclass`. To see how such
      things work, let's start without the `@`.

      `add_border` takes a function. Inside, it defines a new one, a
      **wrapper**, which calls the original with something extra around
      it. Then it returns the wrapper, without calling it.

      The wrapper remembers `func`, even after `add_border` has finished.
    code: |
      def add_border(func):
          def wrapper():
              print("-----")
              func()
              print("-----")
          return wrapper

      def show_sign():
          print("SALE!")

      show_sign = add_border(show_sign)
      show_sign()
    expectedOutput: |
      -----
      SALE!
      -----

  - id: the-at-sign
    kind: text
    title: That is all a decorator is
    body: |
      The last example replaced a function with its wrapped version:

      ```python
      show_sign = add_border(show_sign)
      ```

      The `@` line is a short way to write exactly that:

      ```python
      @add_border
      def show_sign():
          print("SALE!")
      ```

      So a **decorator** takes a function and returns what should be used
      in its place. Write an extra step once, such as a password check or
      a timer, and one line adds it to any function.

  - id: what-to-return
    kind: quiz
    format: order-lines
    title: Assemble a decorator
    body: Station announcements are made twice.
    code: |
      def repeat_call(func):
          def wrapper():
              for _ in range(2):
                  func()
          return wrapper
    trailingCode: |
      @repeat_call
      def give_warning():
          print("Mind the gap")

      give_warning()
    expectedOutput: |
      Mind the gap
      Mind the gap
    explanation: The decorator defines the wrapper, then returns it without calling it. The wrapper runs later, each time the decorated function is called.

  - id: sign-off
    kind: exercise
    title: Always say thank you
    body: |
      Finish the decorator `add_thanks`, for functions that take no
      arguments. Each time a decorated function is called, it should run
      as usual and then print `Thank you!`

      Calling `print_receipt()` should show:

      ```output
      Total: 12
      Thank you!
      ```
    starterCode: |
      def add_thanks(func):
          # Define and return a wrapper
          return func

      @add_thanks
      def print_receipt():
          print("Total: 12")
    solution: |
      def add_thanks(func):
          def wrapper():
              func()
              print("Thank you!")
          return wrapper

      @add_thanks
      def print_receipt():
          print("Total: 12")
    incorrectSolutions:
      - |
        def add_thanks(func):
            func()
            print("Thank you!")
            return func
        @add_thanks
        def print_receipt():
            print("Total: 12")
    tests:
      - { testCode: 'print_receipt()', expectedStdout: "Total: 12\nThank you!" }
      - testCode: |
          @add_thanks
          def end_survey():
              print("All done")

          end_survey()
        expectedStdout: "All done\nThank you!"
      - testCode: |
          print_receipt()
          print_receipt()
        expectedStdout: "Total: 12\nThank you!\nTotal: 12\nThank you!"
        hidden: true
    hints:
      - Inside `add_thanks`, define a second function that does both jobs.
      - '`def wrapper():` should call `func()` and then print the thanks.'
      - Change `return func` to `return wrapper`, lined up with `def wrapper`.

  - id: pass-it-through
    kind: code
    title: Arguments in, result out
    body: |
      Most functions take arguments and return something, so a wrapper
      must pass both through.

      `*args` gathers whatever arguments were given, and `func(*args)`
      spreads them out again. Add `**kwargs` in both places to pass keyword
      arguments too. Then **return** the result.
    code: |
      def log_call(func):
          def wrapper(*args):
              print("Called with", args)
              return func(*args)
          return wrapper

      @log_call
      def split_bill(total, people):
          return total / people

      print(split_bill(90, 4))
    expectedOutput: |
      Called with (90, 4)
      22.5

  - id: lost-result
    kind: quiz
    title: What happens here?
    code: |
      def check_call(func):
          def wrapper(*args):
              func(*args)
          return wrapper

      @check_call
      def add_tip(bill):
          return bill + 5

      print(add_tip(20))
    isOutputPrediction: true
    choices: ['25', '20', None, TypeError]
    correctIndex: 2
    explanation: '`add_tip` now means `wrapper`, which gets 25 from the original but has no `return` of its own.'
    choiceExplanations:
      - The original does work that out. What does line 3 do with it?
      - Nothing here returns the argument as it came in.
      - ''
      - '`*args` passes the 20 on correctly, so the call succeeds.'

  - id: keep-the-name
    kind: code
    title: Keep the original's name
    body: |
      Every function stores its name in an attribute, `__name__`. Once
      decorated, all of yours would claim to be `wrapper`, and would lose
      their docstrings too.

      The `functools` module has the cure. Put `@wraps(func)` above your
      wrapper and it copies those details across.

      > Delete line 4 and run it again to see the difference.
    code: |
      from functools import wraps

      def make_upper(func):
          @wraps(func)
          def wrapper(*args):
              return func(*args).upper()
          return wrapper

      @make_upper
      def greet_guest(name):
          return f"Welcome, {name}"

      print(greet_guest("Sofia"))
      print(greet_guest.__name__)
    expectedOutput: |
      WELCOME, SOFIA
      greet_guest

  - id: round-prices
    kind: exercise
    title: Round every price
    body: |
      Write a decorator `round_result`. The decorated function should take
      the same arguments as before, however many, and return its result
      rounded to 2 decimal places. It should keep its `__name__`. You
      needn't handle keyword arguments.

      Then `share_cost(10, 3)` returns `3.33`.
    starterCode: |
      from functools import wraps

      # Define round_result here

      @round_result
      def share_cost(cost, people):
          return cost / people
    solution: |
      from functools import wraps

      def round_result(func):
          @wraps(func)
          def wrapper(*args):
              return round(func(*args), 2)
          return wrapper

      @round_result
      def share_cost(cost, people):
          return cost / people
    incorrectSolutions:
      - |
        def round_result(func):
            def wrapper(*args):
                return round(func(*args), 2)
            return wrapper
        @round_result
        def share_cost(cost, people):
            return cost / people
    tests:
      - { testCode: 'print(share_cost(10, 3))', expectedStdout: '3.33' }
      - { testCode: 'print(share_cost.__name__)', expectedStdout: share_cost }
      - testCode: |
          @round_result
          def add_tax(price):
              return price * 1.2

          print(add_tax(4.99))
        expectedStdout: '5.99'
        hidden: true
    expectedConcepts:
      anyOf: [library:functools]
      message: That works. Can you let `@wraps` keep the name for you?
    hints:
      - It has the same shape as the last example. Only what happens to the result is different.
      - 'Inside `def round_result(func):`, put `@wraps(func)` above `def wrapper(*args):`.'
      - The wrapper returns `round(func(*args), 2)`, and the decorator returns `wrapper`.

cards:
  - id: at-sign-meaning
    stepId: the-at-sign
    front: '`@add_border` above `def show_sign():` is short for which assignment?'
    back: '`show_sign = add_border(show_sign)`'
  - id: wrapper-returns-none
    stepId: lost-result
    front: Once you decorate a function, it always returns `None`. What is the likely bug?
    back: The wrapper calls the original but doesn't `return` its result.
  - id: why-wraps
    stepId: keep-the-name
    front: What does `@wraps(func)` from `functools` do?
    back: It copies the original function's name and docstring onto the wrapper.
