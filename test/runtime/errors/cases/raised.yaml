- code: |
    raise "too big"
  expected:
    title: Not an exception
    message: '`raise` needs an exception, not a plain value. Wrap your message in one, as in `raise
      ValueError("…")`.'
    line: 1
    entryId: raise

- code: |
    class TooBig:
        pass
    raise TooBig()
  expected:
    title: Not an exception
    message: '`TooBig` is an ordinary class, so it cannot be raised. Define it with `class
      TooBig(Exception):`.'
    line: 3
    entryId: custom-exception

- code: |
    raise NotImplemented
  expected:
    title: Not an exception
    message:
      '`NotImplemented` is a value to return, not an exception. Write `return NotImplemented` or
      `raise NotImplementedError`.'
    line: 1
    entryId: raise

- code: |
    try:
        int("a")
    except "ValueError":
        pass
  expected:
    title: except needs exception types
    message:
      '`"ValueError"` is not an exception type. After `except`, name a class that inherits from
      `Exception`, or several in round brackets.'
    line: 3
    entryId: except

- code: |
    class E:
        pass
    def f():
        raise ValueError
  testCode: |-
    try: f()
    except E: pass
  expected:
    title: except needs exception types
    message: The check tries to catch your class, but it is not an exception. Define it as `class
      Name(Exception):`.
    line: null
    entryId: except

- code: |
    total = 5
    assert total == 6
  expected:
    title: Assertion was false
    message: The check `total == 6` turned out false. `total` holds the number `5`. Either the code
      before it or the check itself needs fixing.
    line: 2
    entryId: assertion-error

- code: |
    def f():
        return 1
  testCode: assert f() == 2, "expected 2"
  expected:
    title: Assertion was false
    message:
      A check on your code failed with `expected 2`. Compare what your code returns with what is
      expected.
    line: null
    entryId: assertion-error

- code: |
    class Shape:
        def area(self):
            raise NotImplementedError
    Shape().area()
  expected:
    title: Not written yet
    message:
      '`area` is only a placeholder that raises this error. Write its code, or override it in the
      subclass under exactly the same name.'
    line: 3
    entryId: not-implemented-error

- code: |
    import sys
    sys.exit(2)
  expected:
    title: Program chose to exit
    message: The program stopped itself with the exit value `2`, which signals a failure. Call
      `sys.exit()` with no value for a normal end.
    line: 2
    entryId: sys-exit

- code: |
    raise
  expected:
    title: Nothing to raise
    message:
      '`raise` on its own only works inside an `except` block. Say what to raise, as in `raise
      ValueError("…")`.'
    line: 1
    entryId: raise

- code: |
    raise ValueError("too young")
  expected:
    title: Your code raised this
    message:
      This `raise` ran with the message `too young`, and nothing caught it. If that is expected,
      catch it with `except ValueError:`; if not, check the condition that leads here.
    line: 1
    entryId: raise

- code: |
    def BadError(Exception):
        pass
    raise BadError("x")
  expected:
    title: Not an exception
    message: '`BadError` is a function, so it cannot be raised. Define it with `class
      BadError(Exception):`.'
    line: 3
    entryId: custom-exception
