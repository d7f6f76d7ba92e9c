- code: |
    print(eval("1 +"))
  expected:
    title: Mistake in other code
    message:
      The text given to `eval()` is not valid Python. To read a number, use `int()` or `float()`
      instead.
    line: 1
    entryId: syntax-error

- code: |
    >>> print("hi")
  expected:
    title: Copied along with code
    message: Marks such as `>>>` come from an interactive Python session and are not part of the
      code. Delete them from the start of each line.
    line: 1
    entryId: syntax-error

- code: |
    pip install requests
  expected:
    title: Packages cannot be installed
    message: This is a command for a computer's terminal, not Python code. Snakelet has Python's
      standard library only, so remove the line.
    line: 1
    entryId: package

- code: |
    python main.py
  expected:
    title: A terminal command
    message:
      "`python main.py` is a command for a computer's terminal, not Python code. Remove it: here,
      the Run button starts your program."
    line: 1
    entryId: syntax-error

- code: |
    ```python
    print(1)
  expected:
    title: Copied along with code
    message: The three backticks only mark where code starts and ends on a web page. Delete this line.
    line: 1
    entryId: syntax-error

- code: |
    1 total = 0
  expected:
    title: Copied along with code
    message: This line starts with a number, which looks like a copied line number. Write `total = 0`.
    line: 1
    entryId: syntax-error

- code: |
    // don't forget
    print(1)
  expected:
    title: Wrong comment mark
    message: Python comments start with `#`. Write `#` instead of `//`.
    line: 1
    entryId: comment

- code: |
    x = 5 // the start value
  expected:
    title: Wrong comment mark
    message: Python comments start with `#`. Write `#` instead of `//`.
    line: 1
    entryId: comment

- code: |
    1 if age > 17:
    2     print(age)
  expected:
    title: Copied along with code
    message: This line starts with a number, which looks like a copied line number. Write `if age > 17:`.
    line: 1
    entryId: syntax-error
