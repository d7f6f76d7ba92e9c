id: docstring
kind: syntax
topic: Functions
name: docstring
signature: '"""What it does."""'
summary: A string at the top of a function or class that says what it does.
example:
  code: |
    def double(number):
        """Return twice the number."""
        return number * 2

    print(double.__doc__)
  expectedOutput: Return twice the number.
relatedIds: [comment, type-hint, def]
stepId: docstrings-and-type-hints/label-the-jar
aliases: [__doc__, document a function, JSDoc, Javadoc, help text, __doc__]
