id: operator-last-calculator
title: A calculator without brackets
track: interview
topic: Stacks
difficulty: easy
lessonIds: [changing-a-list, split-and-join, stacks]
body: |
  Some financial calculators need no brackets, because the operator
  comes **after** its two numbers: `8 3 -` means 8 minus 3. An operator
  replaces the two latest values with its result, which a later operator
  can then use.

  Return the value of the text `keys` as a whole number. It is always a
  valid calculation, made of whole numbers (perhaps negative), `+`, `-`
  and `*`, with spaces between them.

  `"8 3 - 4 *"` gives `20`.
starterCode: |
  def evaluate_keys(keys):
solution: |
  def evaluate_keys(keys):
      stack = []
      for key in keys.split():
          if key in ["+", "-", "*"]:
              right = stack.pop()
              left = stack.pop()
              if key == "+":
                  stack.append(left + right)
              elif key == "-":
                  stack.append(left - right)
              else:
                  stack.append(left * right)
          else:
              stack.append(int(key))
      return stack.pop()
incorrectSolutions:
  - |
    def evaluate_keys(keys):
        stack = []
        for key in keys.split():
            if key in ["+", "-", "*"]:
                right = stack.pop()
                left = stack.pop()
                if key == "+":
                    stack.append(left + right)
                elif key == "-":
                    stack.append(right - left)
                else:
                    stack.append(left * right)
            else:
                stack.append(int(key))
        return stack.pop()
tests:
  - testCode: print(evaluate_keys("8 3 - 4 *"))
    expectedStdout: '20'
  - testCode: print(evaluate_keys("100 2 15 * -"))
    expectedStdout: '70'
  - testCode: print(evaluate_keys("42"))
    expectedStdout: '42'
  - testCode: print(evaluate_keys("-6 10 +"))
    expectedStdout: '4'
    hidden: true
  - testCode: print(evaluate_keys("1 2 + 3 9 - *"))
    expectedStdout: '-18'
    hidden: true
  - testCode: print(evaluate_keys("9 5 3 1 - - -"))
    expectedStdout: '6'
    hidden: true
hints:
  - Numbers have to wait until an operator needs them, and the latest are needed first.
  - Keep the waiting values in a list. An operator pops two and appends one.
  - 'The first value that you pop is the right-hand one: `right = stack.pop()`, then `left = stack.pop()`.'
discussion:
  approach: Put each number on a **stack**, a list that changes only at its end. An operator takes off the top two and puts back its result, and the one value left at the end is the answer. Python evaluates your own sums in much the same way.
  cost: Each key is handled once, so twice the keys take twice the time, written O(n).
  alternative: |
    The `operator` module has the arithmetic signs as functions. With
    those in a dictionary, a new operator is one more entry.

    ```python
    from operator import add, mul, sub

    OPERATORS = {"+": add, "-": sub, "*": mul}

    def evaluate_keys(keys):
        stack = []
        for key in keys.split():
            if key in OPERATORS:
                value = OPERATORS[key](*stack[-2:])
                stack[-2:] = [value]
            else:
                stack.append(int(key))
        return stack[0]
    ```
