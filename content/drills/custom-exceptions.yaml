id: custom-exceptions
items:
  - id: define-a-jam
    format: fill-gaps
    body: Define an exception of your own, and set it off.
    code: |
      class JamError(____):
          pass
      try:
          ____ JamError("Tray 2")
      except JamError as error:
          print(error)
    answer: [Exception, raise]
    distractors: [Error, self, return]
    expectedOutput: Tray 2
    explanation: A subclass of `Exception` can be raised and caught like any other, message and all.

  - id: child-before-parent
    format: order-lines
    body: Give a late return its own reply.
    leadingCode: |
      class LateError(Exception):
          pass
      for kind in [LateError, KeyError]:
          try:
              raise kind()
    code: |2
          except LateError:
              print("Pay a fine")
          except Exception:
              print("Ask staff")
    expectedOutput: |
      Pay a fine
      Ask staff
    explanation: Your class is a kind of `Exception`, so a general block placed first would catch it too.

  - id: not-in-the-family
    format: select-line
    body: '`PinError` should be a kind of `BankError`.'
    code: |
      class BankError(Exception):
          pass
      class PinError(Exception):
          pass
      try:
          raise PinError()
      except BankError:
          print("Declined")
    expectedOutput: Declined
    actualOutput: PinError
    corrections:
      - {line: 3, code: 'class PinError(BankError):'}
      - {line: 7, code: 'except PinError:'}
    explanation: An `except` catches the class that it names and its subclasses. Sharing a parent isn't enough.

  - id: facts-on-an-exception
    format: match-pairs
    code: |
      class FullError(Exception):
          def __init__(self, extra):
              super().__init__("Full")
              self.extra = extra
      error = FullError(3)
    pairs:
      - [str(error), '"Full"']
      - [error.extra, '3']
      - [error.message, AttributeError]
    explanation: The text passed up to `Exception` is what `str()` gives. Any other fact is there only if you store it in an attribute.
