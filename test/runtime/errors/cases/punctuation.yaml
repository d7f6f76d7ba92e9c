- code: |
    x = 5
    if x > 1 and < 10:
        print(x)
  expected:
    title: Half a comparison
    message: 'Each side of `and` must be a whole comparison. Repeat the name: `if x > 1 and x < 10:`.'
    line: 2
    entryId: and

- code: |
    x = 5 + * 2
  expected:
    title: Two operators together
    message: '`+` is followed straight away by `*`. Remove one of them, or put a value between them.'
    line: 1
    entryId: expression

- code: |
    total =
  expected:
    title: Missing value
    message: '`=` needs a value after it, on the same line. Add the value that you want to store.'
    line: 1
    entryId: expression

- code: |
    print("a" + )
  expected:
    title: Missing value
    message: '`+` needs a value after it. Add the value, or remove the `+`.'
    line: 1
    entryId: expression

- code: |
    x = 1
    if x > 1 and
        x < 5:
        pass
  expected:
    title: Missing value
    message: '`and` needs a value after it, on the same line. Add the value, or remove the `and`.'
    line: 2
    entryId: expression

- code: |
    print(1,, 2)
  expected:
    title: Comma in wrong place
    message: There is a comma here with no value before it. Remove the extra comma, or fill in the value.
    line: 1
    entryId: comma

- code: |
    day = input()
    if day == "Sat", "Sun":
        print("weekend")
  expected:
    title: Comma in wrong place
    message:
      A condition cannot contain a comma. Join conditions with `and` or `or`, test several values
      with `in (1, 2)`, and write decimals with a dot.
    line: 2
    entryId: and

- code: |
    name = "a"
    name.
  expected:
    title: Dot in wrong place
    message: A dot must sit between a value and a name, as in `name.upper()`. Add what is missing,
      remove the dot, or use a comma to separate two values.
    line: 2
    entryId: dot-notation

- code: |
    print("hi"):
  expected:
    title: Colon in wrong place
    message: Only a line that starts a block, such as `if` or `def`, ends with a colon. Write `print("hi")`.
    line: 1
    entryId: colon

- code: |
    time = 10:30
  expected:
    title: Colon in wrong place
    message:
      Python did not expect a colon here. Use `=` to store a value, or put quotes around it if it
      is part of some text.
    line: 1
    entryId: colon

- code: |
    for i, in range(3) :: pass
  expected:
    title: Colon in wrong place
    message: This line needs exactly one colon, at its very end. Remove the other one.
    line: 1
    entryId: colon

- code: |
    print("a"; "b")
  expected:
    title: Semicolon in wrong place
    message:
      Python does not use a semicolon here. Separate values with commas, and put each instruction
      on its own line.
    line: 1
    entryId: statement

- code: |
    print{"hi"}
  expected:
    title: Wrong kind of brackets
    message: Curly brackets cannot follow `print`. Use `( )` to call a function, or `[ ]` to get an item.
    line: 1
    entryId: brackets

- code: |
    x = 5
    print("x is" {x})
  expected:
    title: Wrong kind of brackets
    message: Braces only show a value when they are inside the quotes of an f-string, as in `f"Hello
      {name}"`.
    line: 2
    entryId: brackets

- code: |
    people = [
        {"name": "a"}
        {"name": "b"},
    ]
  expected:
    title: Wrong kind of brackets
    message: Two dictionaries or sets follow each other here. Add a comma after the first `}`.
    line: 2
    entryId: brackets

- code: |
    x = 1 for i in range(3): print(i)
  expected:
    title: Keyword in mid-line
    message:
      '`for` cannot be in the middle of this line. Start a new line with it, and indent the code
      that belongs to it.'
    line: 1
    entryId: keyword

- code: |
    a = 1 as b
  expected:
    title: Keyword out of place
    message: "`as` is one of Python's own words, and it has no meaning in this position. Put it in
      quotes if it is text, choose another word for a name, or remove it."
    line: 1
    entryId: keyword

- code: |
    n = 5
    if n > 3:
        print(n)
    elif > 1:
        print(0)
  expected:
    title: Half a comparison
    message: '`>` needs a value on each side, even when the line above names it. Write the variable
      before `>`.'
    line: 4
    entryId: and

- code: |
    def f(a; b):
        pass
  expected:
    title: Semicolon in wrong place
    message:
      Python does not use a semicolon here. Separate values with commas, and put each instruction
      on its own line.
    line: 1
    entryId: statement

- code: |
    print(12 : 4)
  expected:
    title: Colon in wrong place
    message: Python divides with `/`, not with a colon. To separate two values, use a comma.
    line: 1
    entryId: colon

- code: |
    rate = 1.5.
  expected:
    title: Dot in wrong place
    message: A dot must sit between a value and a name, as in `name.upper()`. Add what is missing,
      remove the dot, or use a comma to separate two values.
    line: 1
    entryId: dot-notation

- code: |
    name = "Al"
    print(f"Hi" {name} "!")
  expected:
    title: Wrong kind of brackets
    message: Braces only show a value when they are inside the quotes of an f-string, as in `f"Hello
      {name}"`.
    line: 2
    entryId: brackets

- code: |
    city = "Oslo"
    print(<city>)
  expected:
    title: Name in angle brackets
    message: In an example, `<city>` stands for a name or a value of your own. Write yours without
      the `<` and `>`.
    line: 2
    entryId: variable

- code: |
    name = <your name>
  expected:
    title: Name in angle brackets
    message: In an example, `<your name>` stands for a name or a value of your own. Write yours
      without the `<` and `>`.
    line: 1
    entryId: variable

- code: |
    for n in range(9): if n % 3 print n
  expected:
    title: Keyword in mid-line
    message: '`if` cannot be in the middle of this line. Start a new line with it, and indent the
      code that belongs to it.'
    line: 1
    entryId: keyword

- code: |
    name = input()
    or "Guest"
  expected:
    title: Missing value
    message: '`or` needs a value or a name in front of it, on the same line. Add one, or put quotes around the symbol if it is text.'
    line: 2
    entryId: expression
