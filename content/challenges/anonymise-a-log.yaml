id: anonymise-a-log
title: Make a log safe to share
track: work
topic: Logs
difficulty: medium
lessonIds: [missing-keys, regular-expressions]
body: |
  A supplier needs your log, but mustn't see customers' email addresses.
  Write `hide_emails(lines)` to return the lines with each address
  replaced by `<user1>`, `<user2>` and so on.

  Number the addresses in the order that they first appear. The same
  address, in any capitals, always gets the same label.

  An address is one or more letters, digits or `._+-` characters, then
  `@`, then two or more parts joined by dots. Those parts have letters,
  digits, `_` or `-`. Change nothing else, including a full stop after an
  address.

  `"Sent to jo@a.test."` becomes `"Sent to <user1>."`.
starterCode: |
  def hide_emails(lines):
solution: |
  import re

  EMAIL = r"[\w.+-]+@[\w-]+(\.[\w-]+)+"

  def hide_emails(lines):
      numbers = {}

      def get_label(found):
          email = found.group(0).lower()
          if email not in numbers:
              numbers[email] = len(numbers) + 1
          return f"<user{numbers[email]}>"

      return [
          re.sub(EMAIL, get_label, line)
          for line in lines
      ]
incorrectSolutions:
  - |
    import re

    EMAIL = r"[\w.+-]+@[\w.-]+"

    def hide_emails(lines):
        numbers = {}

        def get_label(found):
            email = found.group(0).lower()
            if email not in numbers:
                numbers[email] = len(numbers) + 1
            return f"<user{numbers[email]}>"

        return [
            re.sub(EMAIL, get_label, line)
            for line in lines
        ]
tests:
  - testCode: |
      lines = hide_emails([
          "Sent to jo@a.test.",
      ])
      print("\n".join(lines) or "(none)")
    expectedStdout: Sent to <user1>.
  - testCode: |
      lines = hide_emails([
          "zo@a.test to al@b.test",
          "AL@B.test bounced",
      ])
      print("\n".join(lines) or "(none)")
    expectedStdout: |
      <user1> to <user2>
      <user2> bounced
  - testCode: |
      lines = hide_emails([
          "3 @ 4.50 by root@server",
      ])
      print("\n".join(lines) or "(none)")
    expectedStdout: 3 @ 4.50 by root@server
  - testCode: |
      lines = hide_emails([
          "to=(a.b_c+1-x@my-co.uk.test),ok",
      ])
      print("\n".join(lines) or "(none)")
    expectedStdout: to=(<user1>),ok
    hidden: true
  - testCode: |
      lines = hide_emails([
          "an@a.test,dan@a.test,an@a.test",
      ])
      print("\n".join(lines) or "(none)")
    expectedStdout: <user1>,<user2>,<user1>
    hidden: true
  - testCode: |
      lines = hide_emails([])
      print("\n".join(lines) or "(none)")
    expectedStdout: (none)
    hidden: true
hints:
  - You need a pattern that finds addresses, and a dictionary that remembers their numbers from line to line.
  - In place of replacement text, `re.sub()` accepts a function. It is given each match and returns the new text.
  - Try the pattern `r"[\w.+-]+@[\w-]+(\.[\w-]+)+"`, and use `found.group(0).lower()` as the key.
discussion:
  approach: Steady labels let the supplier follow one customer through the log without knowing who it is. Replacing each match where it stands is safer than `replace()`, which would find `an@a.test` inside `dan@a.test`.
  cost: Each line is scanned once, and each label takes one dictionary lookup.
  alternative: |
    A `defaultdict` can hand out the next number whenever it meets a new
    key.

    ```python
    import re
    from collections import defaultdict

    EMAIL = r"[\w.+-]+@[\w-]+(\.[\w-]+)+"

    def hide_emails(lines):
        ids = defaultdict(lambda: len(ids) + 1)

        def get_label(found):
            number = ids[found[0].lower()]
            return f"<user{number}>"

        for line in lines:
            yield re.sub(EMAIL, get_label, line)
    ```
