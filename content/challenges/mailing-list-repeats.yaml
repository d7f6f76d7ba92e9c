id: mailing-list-repeats
title: One newsletter each
track: work
topic: Cleaning data
difficulty: easy
lessonIds: [cleaning-up-text, sets]
body: |
  Some customers get the newsletter twice. Write `remove_repeats(emails)`
  to return a list with each address once, in the original order.

  Remove spaces from both ends of each address, and drop any entry that is
  then empty. Addresses that differ only in capitals are the same, and the
  first spelling is the one to keep.

  `["Jo@a.test", " jo@A.test", "al@a.test"]` gives
  `["Jo@a.test", "al@a.test"]`.
starterCode: |
  def remove_repeats(emails):
solution: |
  def remove_repeats(emails):
      seen = set()
      unique_emails = []
      for email in emails:
          email = email.strip()
          key = email.lower()
          if key and key not in seen:
              seen.add(key)
              unique_emails.append(email)
      return unique_emails
incorrectSolutions:
  - |
    def remove_repeats(emails):
        seen = set()
        unique_emails = []
        for email in emails:
            email = email.strip()
            key = email.lower()
            if key and key not in seen:
                seen.add(key)
                unique_emails.append(key)
        return unique_emails
tests:
  - testCode: |
      emails = remove_repeats([
          "Jo@a.test", " jo@A.test",
          "al@a.test",
      ])
      print(list(emails))
    expectedStdout: '[''Jo@a.test'', ''al@a.test'']'
  - testCode: |
      emails = remove_repeats([
          "", " bo@b.test ", "  ",
      ])
      print(list(emails))
    expectedStdout: '[''bo@b.test'']'
  - testCode: |
      emails = remove_repeats([])
      print(list(emails))
    expectedStdout: '[]'
  - testCode: |
      emails = remove_repeats([
          "z@c.test", "m@c.test",
          "Z@C.TEST", "a@c.test",
          "m@c.test",
      ])
      print(list(emails))
    expectedStdout: '[''z@c.test'', ''m@c.test'', ''a@c.test'']'
    hidden: true
  - testCode: |
      emails = remove_repeats([
          "ann@d.test", "jo.ann@d.test",
      ])
      print(list(emails))
    expectedStdout: '[''ann@d.test'', ''jo.ann@d.test'']'
    hidden: true
hints:
  - The form that you compare needn't be the form that you keep.
  - Remember lower-case addresses in a set, and collect the original spellings in a list.
  - With `key = email.lower()`, keep the address `if key and key not in seen`.
discussion:
  approach: Compare a tidied key but keep the original value. The set answers "have I met this?", and the list remembers the order.
  cost: 'A set lookup takes one step, so twice the addresses take twice the time: O(n).'
  alternative: |
    A dictionary can do both jobs. It keeps its order, and `setdefault()`
    stores only the first value for a key.

    ```python
    def remove_repeats(emails):
        by_key = {}
        for email in map(str.strip, emails):
            if email:
                key = email.lower()
                by_key.setdefault(key, email)
        return by_key.values()
    ```
