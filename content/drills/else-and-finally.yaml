id: else-and-finally
items:
  - id: success-then-always
    format: fill-gaps
    body: Say `Booked` only on success, and `Bye` every time.
    code: |
      for text in ["2", "x"]:
          try:
              seats = int(text)
          ____ ValueError:
              pass
          ____:
              print("Booked")
          ____:
              print("Bye")
    answer: [except, else, finally]
    distractors: [then, always]
    expectedOutput: |
      Booked
      Bye
      Bye
    explanation: '`else` runs only when the `try` raised nothing. `finally` runs either way.'

  - id: always-shut-the-gate
    format: order-lines
    body: Report the problem, then shut the gate whatever happened.
    leadingCode: |
      try:
          sheep = int("lots")
    code: |
      except ValueError:
          print("Lost count")
      finally:
          print("Gate shut")
    expectedOutput: |
      Lost count
      Gate shut
    explanation: '`finally` comes last, and runs after any `except` block has finished.'

  - id: tap-left-running
    format: select-line
    body: The tap should be turned off whatever happens. One keyword is wrong.
    code: |
      try:
          litres = int("full")
      except ValueError:
          print("Bad amount")
      else:
          print("Tap off")
    expectedOutput: |
      Bad amount
      Tap off
    actualOutput: Bad amount
    corrections:
      - {line: 5, code: 'finally:'}
    explanation: '`else` is skipped after an exception. A job that must always be done belongs in `finally`.'

  - id: trace-the-blocks
    format: match-pairs
    code: |
      def run_job(value):
          try:
              int(value)
          except ValueError:
              print("A", end="")
          except TypeError:
              return
          else:
              print("B", end="")
          finally:
              print("C")
    pairs:
      - [run_job("7"), BC]
      - [run_job("x"), AC]
      - [run_job(None), C]
    explanation: '`else` runs only on success. `finally` runs every time, even on the way out through a `return`.'
