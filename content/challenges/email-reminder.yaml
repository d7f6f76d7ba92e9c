id: email-reminder
title: Which email was it?
track: everyday
topic: Text
difficulty: easy
lessonIds: [slicing-strings, cleaning-up-text, finding-and-replacing]
body: |
  A sign-in page hints at your email address without giving it away.
  Write a program that reads an address, removes any spaces around it
  and makes it lower case.

  Print it with a `*` in place of each character before the `@`, except
  the first and the last. There are always at least two characters
  before the `@`.

  For `Marta@example.com`:

  ```output
  m***a@example.com
  ```
starterCode: ''
solution: |
  email = input("Email: ")
  email = email.strip().lower()
  at_index = email.find("@")
  stars = "*" * (at_index - 2)
  ending = email[at_index - 1:]
  print(email[0] + stars + ending)
incorrectSolutions:
  - |
    email = input("Email: ")
    email = email.strip().lower()
    at_index = email.find("@")
    stars = "***"
    ending = email[at_index - 1:]
    print(email[0] + stars + ending)
tests:
  - stdin: |
      Marta@example.com
    expectedStdout: m***a@example.com
  - stdin: |
      jo@example.org
    expectedStdout: jo@example.org
  - stdin: "  TOM@EXAMPLE.NET \n"
    expectedStdout: t*m@example.net
  - stdin: |
      anna.hanna@example.com
    expectedStdout: a********a@example.com
    hidden: true
  - stdin: |
      sam@mail.example.com
    expectedStdout: s*m@mail.example.com
    hidden: true
hints:
  - 'Build the result from three pieces: the first character, some stars and the ending.'
  - '`find("@")` gives the index of the `@`, which is also the number of characters before it.'
  - The stars are `"*" * (at_index - 2)`, and the ending is `email[at_index - 1:]`.
discussion:
  approach: Find one landmark and measure everything from it. Using `replace` on the middle letters would be risky, because the same letters may appear after the `@`.
  cost: Each string operation reads the address at most once.
  alternative: |
    `partition` splits at the `@`, and `ljust` pads with any character.

    ```python
    email = input().strip().lower()
    name, at, host = email.partition("@")
    start = name[0].ljust(len(name) - 1, "*")
    print(start + name[-1] + at + host)
    ```
