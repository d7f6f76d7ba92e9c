- code: |
    price = $5.99
  expected:
    title: Symbol on a number
    message:
      A number in Python cannot carry a currency sign or a unit. Write `5.99` instead of `$5.99`,
      and keep the symbol for text in quotes.
    line: 1
    entryId: number-literal

- code: |
    price = £20
  expected:
    title: Symbol on a number
    message:
      A number in Python cannot carry a currency sign or a unit. Write `20` instead of `£20`, and
      keep the symbol for text in quotes.
    line: 1
    entryId: number-literal

- code: |
    tip = 15%
  expected:
    title: Percent sign on number
    message:
      In Python, `%` gives the remainder of a division and does not mean per cent. Write `15 /
      100` instead.
    line: 1
    entryId: number-literal

- code: |
    area = 3 × 4
  expected:
    title: Symbol Python cannot read
    message: Python does not know the symbol `×`. Write `*`.
    line: 1
    entryId: syntax-error

- code: |
    print(😀)
  expected:
    title: Symbol Python cannot read
    message: '`😀` can only appear in text or in a comment. Put it between quotes, or remove it.'
    line: 1
    entryId: syntax-error

- code: |
    day = 07
  expected:
    title: Number starts with zero
    message: A whole number cannot start with `0`. Write `7`, or `"07"` if the zero matters, as in a
      phone number.
    line: 1
    entryId: number-literal

- code: |
    2nd_place = "Bo"
  expected:
    title: Name starts with digit
    message:
      A name cannot start with a digit, so `2nd_place` is not allowed. Start it with a letter, as
      in `place_2`.
    line: 1
    entryId: identifier

- code: |
    mask = 0b102
  expected:
    title: Wrong digit for base
    message:
      Python reads this number as binary. After `0b` only 0 and 1 may follow, after `0o` 0 to 7,
      and after `0x` 0 to 9 and a to f.
    line: 1
    entryId: int

- code: |
    a = 0o18
  expected:
    title: Wrong digit for base
    message:
      Python reads this number as octal. After `0b` only 0 and 1 may follow, after `0o` 0 to 7,
      and after `0x` 0 to 9 and a to f.
    line: 1
    entryId: int

- code: |
    a = 0x1G
  expected:
    title: Wrong digit for base
    message:
      Python reads this number as hexadecimal. After `0b` only 0 and 1 may follow, after `0o` 0
      to 7, and after `0x` 0 to 9 and a to f.
    line: 1
    entryId: int

- code: |
    x = 3
    print(2x)
  expected:
    title: Letters touching a number
    message: Python needs `*` to multiply. Write `2 * x` instead of `2x`.
    line: 2
    entryId: number-literal

- code: |
    weight = 70kg
  expected:
    title: Letters touching a number
    message: '`70kg` is neither a number nor a name, because a name cannot start with a digit. Write
      just `70` for a number, `70 * kg` to multiply, or put text in quotes.'
    line: 1
    entryId: number-literal

- code: |
    x = 5
    print(x:.2f)
  expected:
    title: Letters touching a number
    message: A format such as `.2f` only works inside an f-string. Write `f"{x:.2f}"`.
    line: 2
    entryId: format-spec

- code: |
    x = 1_000_
  expected:
    title: Letters touching a number
    message: An underscore in a number must sit between two digits, as in `1_000`. Remove the extra one.
    line: 1
    entryId: number-literal

- code: |
    $total = 5
  expected:
    title: Stray symbol
    message: '`$` has no meaning in Python code and cannot be part of a name. Remove it, or move it
      inside quotes if it is text.'
    line: 1
    entryId: syntax-error

- code: |
    x = 1
    y = x > 0 ? 1 : 2
  expected:
    title: Stray symbol
    message: Python has no `? :` operator. Write `a if condition else b` instead.
    line: 2
    entryId: conditional-expression

- code: |
    print("a" + \n)
  expected:
    title: Backslash outside quotes
    message: '`\n` only works inside quotes. Write it as text: `"\n"`.'
    line: 1
    entryId: string-literal

- code: |
    half = 10 \ 2
  expected:
    title: Backslash outside quotes
    message: Outside quotes, `\` joins a line to the next one, so nothing may follow it, not even a
      space. To divide, use `/`.
    line: 1
    entryId: string-literal

- code: |
    share = 3 / 4 * 100%
  expected:
    title: Percent sign on number
    message:
      In Python, `%` gives the remainder of a division and does not mean per cent. Remove it, and
      put `"%"` in quotes where you print the result.
    line: 1
    entryId: number-literal

- code: |
    cups = 2½
  expected:
    title: Symbol Python cannot read
    message: Python does not know the symbol `½`. Write the number as a decimal, such as `1.5`.
    line: 1
    entryId: syntax-error

- code: |
    print(4x12)
  expected:
    title: Letters touching a number
    message: Python multiplies with `*`, not `x`. Write `4 * 12`.
    line: 1
    entryId: number-literal

- code: |
    def add_all(1st):
        pass
  expected:
    title: Name starts with digit
    message: A name cannot start with a digit, so `1st` is not allowed. Start it with a letter, as
      in `item_1`.
    line: 1
    entryId: identifier

- code: |
    def add_all(first, 2nd):
        pass
  expected:
    title: Name starts with digit
    message: A name cannot start with a digit, so `2nd` is not allowed. Start it with a letter, as
      in `item_2`.
    line: 1
    entryId: identifier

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
    message: Without quotes, Python reads `@` as code, not as text. Write `at = email.find("@")`.
    line: 2
    entryId: string-literal

- code: |
    print("a", "b", sep=, )
  expected:
    title: Symbol without quotes
    message: Without quotes, Python reads `,` as code, not as text. Write `print("a", "b", sep="," )`.
    line: 1
    entryId: string-literal

- code: |
    print(-----)
  expected:
    title: Symbol without quotes
    message: Without quotes, Python reads `-----` as code, not as text. Write `print("-----")`.
    line: 1
    entryId: string-literal

- code: |
    a = "y"
    if @ in a:
        print(a)
  expected:
    title: Symbol without quotes
    message: Without quotes, Python reads `@` as code, not as text. Write `if "@" in a:`.
    line: 2
    entryId: string-literal

- code: |
    a = "y"
    if a == +:
        print(a)
  expected:
    title: Symbol without quotes
    message: Without quotes, Python reads `+` as code, not as text. Write `if a == "+":`.
    line: 2
    entryId: string-literal

- code: |
    a = "y"
    if a.endswith(.pdf):
        print(a)
  expected:
    title: Symbol without quotes
    message: Without quotes, Python reads `.pdf` as code, not as text. Write `if a.endswith(".pdf"):`.
    line: 2
    entryId: string-literal

- code: |
    s = "a,b"
    print(s.split(,))
  expected:
    title: Symbol without quotes
    message: Without quotes, Python reads `,` as code, not as text. Write `print(s.split(","))`.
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
    message: Without quotes, Python reads `:` as code, not as text. Write `print("09", "30", sep=":")`.
    line: 1
    entryId: string-literal

- code: |
    user = "sam"
    print(user + @ + "mail")
  expected:
    title: Symbol without quotes
    message: Without quotes, Python reads `@` as code, not as text. Write `print(user + "@" + "mail")`.
    line: 2
    entryId: string-literal

- code: |
    print(~ * 20)
  expected:
    title: Symbol without quotes
    message: Without quotes, Python reads `~` as code, not as text. Write `print("~" * 20)`.
    line: 1
    entryId: string-literal

- code: |
    from datetime import date
    print(date.today().strftime(%B))
  expected:
    title: Symbol without quotes
    message: Without quotes, Python reads `%B` as code, not as text. Write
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
    message: Without quotes, Python reads `-` as code, not as text. Write `def draw_line(mark="-"):`.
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
