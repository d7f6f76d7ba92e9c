- code: |
    age = 4
    print(f{age} years old)
  expected:
    title: f-string written incorrectly
    message: An f-string still needs its quotes. Write `print(f"{age} years old")`.
    line: 2
    entryId: f-string

- code: |
    print(Hello, world!)
  expected:
    title: Text without quotes
    message: 'Without quotes, Python reads these words as code. Put quotes around the text:
      `print("Hello, world!")`.'
    line: 1
    entryId: string-literal

- code: |
    email = input()
    at = email.find(@)
  expected:
    title: Symbol without quotes
    message: Without quotes, Python reads `@` as code. To use it as text, write `at = email.find("@")`.
    line: 2
    entryId: string-literal

- code: |
    print("a", "b", sep=, )
  expected:
    title: Symbol without quotes
    message: Without quotes, Python reads `,` as code. To use it as text, write `print("a", "b", sep="," )`.
    line: 1
    entryId: string-literal

- code: |
    print(-----)
  expected:
    title: Symbol without quotes
    message: Without quotes, Python reads `-----` as code. To use it as text, write `print("-----")`.
    line: 1
    entryId: string-literal

- code: |
    a = "y"
    if @ in a:
        print(a)
  expected:
    title: Symbol without quotes
    message: Without quotes, Python reads `@` as code. To use it as text, write `if "@" in a:`.
    line: 2
    entryId: string-literal

- code: |
    a = "y"
    if a == +:
        print(a)
  expected:
    title: Symbol without quotes
    message: Without quotes, Python reads `+` as code. To use it as text, write `if a == "+":`.
    line: 2
    entryId: string-literal

- code: |
    a = "y"
    if a.endswith(.pdf):
        print(a)
  expected:
    title: Symbol without quotes
    message: Without quotes, Python reads `.pdf` as code. To use it as text, write `if a.endswith(".pdf"):`.
    line: 2
    entryId: string-literal

- code: |
    s = "a,b"
    print(s.split(,))
  expected:
    title: Symbol without quotes
    message: Without quotes, Python reads `,` as code. To use it as text, write `print(s.split(","))`.
    line: 2
    entryId: string-literal

- code: |
    raise ValueError(bad value)
  expected:
    title: Text without quotes
    message: 'Without quotes, Python reads these words as code. Put quotes around the text:
      `ValueError("bad value")`.'
    line: 1
    entryId: string-literal

- code: |
    import re
    re.findall(\d+, "a")
  expected:
    title: Pattern without quotes
    message: A pattern is text, so it needs quotes, with an `r` in front. Write `r"\d+"`.
    line: 2
    entryId: raw-string

- code: |
    print("09", "30", sep=:)
  expected:
    title: Symbol without quotes
    message: Without quotes, Python reads `:` as code. To use it as text, write `print("09", "30",
      sep=":")`.
    line: 1
    entryId: string-literal

- code: |
    user = "sam"
    print(user + @ + "mail")
  expected:
    title: Symbol without quotes
    message: Without quotes, Python reads `@` as code. To use it as text, write `print(user + "@" +
      "mail")`.
    line: 2
    entryId: string-literal

- code: |
    print(~ * 20)
  expected:
    title: Symbol without quotes
    message: Without quotes, Python reads `~` as code. To use it as text, write `print("~" * 20)`.
    line: 1
    entryId: string-literal

- code: |
    from datetime import date
    print(date.today().strftime(%B))
  expected:
    title: Symbol without quotes
    message: Without quotes, Python reads `%B` as code. To use it as text, write
      `print(date.today().strftime("%B"))`.
    line: 2
    entryId: string-literal

- code: |
    path = /home/al/notes.txt
  expected:
    title: Path without quotes
    message: A path or an address is text, so it needs quotes. Write `"/home/al/notes.txt"`.
    line: 1
    entryId: string-literal

- code: |
    file = open(D:\notes.txt)
  expected:
    title: Path without quotes
    message: A path or an address is text, so it needs quotes. Write `"D:\\notes.txt"`.
    line: 1
    entryId: string-literal

- code: |
    def draw_line(mark=-):
        pass
  expected:
    title: Symbol without quotes
    message: Without quotes, Python reads `-` as code. To use it as text, write `def draw_line(mark="-"):`.
    line: 1
    entryId: string-literal

- code: |
    cost = 4
    print(Total cost: cost)
  expected:
    title: Text without quotes
    message: 'Without quotes, Python reads these words as code. Put quotes around the text:
      `print("Total cost:", cost)`.'
    line: 2
    entryId: string-literal

- code: |
    name = "Al"
    print(Enter your name)
  expected:
    title: Text without quotes
    message: 'Without quotes, Python reads these words as code. Put quotes around the text:
      `print("Enter your name")`.'
    line: 2
    entryId: string-literal
