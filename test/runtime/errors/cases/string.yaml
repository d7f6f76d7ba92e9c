- code: |
    x =​ 1
  expected:
    title: Invisible character
    message:
      There is an invisible character here, which often comes with copied text. Delete the line
      and type it again.
    line: 1
    entryId: syntax-error

- code: |
    print(`hi`)
  expected:
    title: Backticks instead of quotes
    message: Python does not use backticks. Put text between `"` quotes instead.
    line: 1
    entryId: string-literal

- code: |
    print(“hello”)
  expected:
    title: Curly quotes
    message:
      This line has a curly quote, and Python only understands straight ones. Retype it as `"` or
      `'`.
    line: 1
    entryId: string-literal

- code: |
    print('It's late')
  expected:
    title: Apostrophe ends the text
    message:
      The `'` inside your text ends it too early. Put double quotes (`"`) around the whole text,
      or write `\'` inside it.
    line: 1
    entryId: string-literal

- code: |
    path = "C:\temp\"
  expected:
    title: Backslash hides the quote
    message: A backslash before a quote makes that quote part of the text, so this text never ends.
      Write `\\` for a real backslash, or add a closing quote.
    line: 1
    entryId: escape-sequence

- code: |
    text = """hello
    print(text)
  expected:
    title: Triple quotes never closed
    message:
      The text that starts here with `"""` never ends. Close it with the same three quotes, or
      use one quote at each end.
    line: 1
    entryId: string-literal

- code: |
    print("hello')
  expected:
    title: Missing quote
    message: One `"` on this line has no partner. Give every piece of text the same quote at its
      start and its end.
    line: 1
    entryId: string-literal

- code: |
    print(I'm here)
  expected:
    title: Text without quotes
    message:
      Python reads these words as code, and the apostrophe as the start of some text. Put double
      quotes around the words, or start them with `#` if they are a comment.
    line: 1
    entryId: string-literal

- code: |
    print("hello)
  expected:
    title: Missing quote
    message: One `"` on this line has no partner. Give every piece of text the same quote at its
      start and its end.
    line: 1
    entryId: string-literal

- code: |
    print(hello")
  expected:
    title: Missing quote
    message: One `"` on this line has no partner. Give every piece of text the same quote at its
      start and its end.
    line: 1
    entryId: string-literal

- code: |
    name = "Al"
    print("Hi, " + name + "!)
  expected:
    title: Missing quote
    message: One `"` on this line has no partner. Give every piece of text the same quote at its
      start and its end.
    line: 2
    entryId: string-literal

- code: |
    print("one
    two")
  expected:
    title: Missing quote
    message: One `"` on this line has no partner. Give every piece of text the same quote at its
      start and its end, or use triple quotes for text on several lines.
    line: 1
    entryId: string-literal

- code: |
    print("C:\Users\me")
  expected:
    title: Backslash in text
    message:
      In text, a backslash starts a special code such as `\n`, and this one is not a valid code.
      Write `\\` for a real backslash, or put `r` before the opening quote.
    line: 1
    entryId: escape-sequence

- code: |
    print(f"Total: {}")
  expected:
    title: Braces need one value
    message: 'The braces of an f-string must hold one complete value, such as `{price}`, with any
      format after a colon: `{price:.2f}`. Move other words and symbols outside the braces.'
    line: 1
    entryId: f-string

- code: |
    name = "Al"
    print(f"Hi name}")
  expected:
    title: Unmatched brace in f-string
    message:
      This f-string has a `}` with no `{` before it. Add the `{`, remove the `}`, or write `}}`
      to show a real brace.
    line: 2
    entryId: f-string

- code: |
    name = "Al"
    print(f"Hi {name")
  expected:
    title: Unclosed brace in f-string
    message: A `{` in this f-string is never closed. Add `}` straight after the value that it shows.
    line: 2
    entryId: f-string

- code: |
    name = "Al"
    print(f"Hi {name!}")
  expected:
    title: Braces need one value
    message: 'The braces of an f-string must hold one complete value, such as `{price}`, with any
      format after a colon: `{price:.2f}`. Move other words and symbols outside the braces.'
    line: 2
    entryId: f-string

- code: |
    print(f"Hi {first name}")
  expected:
    title: Braces need one value
    message: 'The braces of an f-string must hold one complete value, such as `{price}`, with any
      format after a colon: `{price:.2f}`. Move other words and symbols outside the braces.'
    line: 1
    entryId: f-string

- code: |
    data = b"café"
  expected:
    title: Text and bytes mixed
    message:
      A `b` before the quotes makes raw bytes, which hold only plain ASCII and cannot be joined
      to text. Remove the `b`, and use `.encode()` if you need bytes.
    line: 1
    entryId: encoding

- code: |
    print(fb"x")
  expected:
    title: Clashing letters before quotes
    message: Text cannot have both `b` and `f` before its opening quote. Keep only one of them.
    line: 1
    entryId: f-string

- code: |
    print('tea'")
  expected:
    title: Missing quote
    message: One `"` on this line has no partner. Give every piece of text the same quote at its
      start and its end.
    line: 1
    entryId: string-literal

- code: |
    word = "sale"
    print(f"The sign says "{word}" today")
  expected:
    title: Quote ends the text
    message: The `"` inside your text ends it too early. Put single quotes (`'`) around the whole text, or write `\"` inside it.
    line: 2
    entryId: string-literal

- code: |
    name = "Al"
    print(f "Hi {name}")
  expected:
    title: Space before the quote
    message: The `f` must touch the opening quote. Write `print(f"Hi {name}")`.
    line: 2
    entryId: f-string

- code: |
    x = 2.5
    print(f{x})
  expected:
    title: f-string written incorrectly
    message: An f-string still needs its quotes. Write `print(f"{x}")`.
    line: 2
    entryId: f-string

- code: |
    x = 2.5
    print("Total {x}"f)
  expected:
    title: f-string written incorrectly
    message: The `f` goes before the opening quote. Write `print(f"Total {x}")`.
    line: 2
    entryId: f-string

- code: |
    digits = r "\d+"
  expected:
    title: Space before the quote
    message: The `r` must touch the opening quote. Write `digits = r"\d+"`.
    line: 1
    entryId: raw-string
