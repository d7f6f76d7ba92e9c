- code: |
    print("hi"
    print("there")
  expected:
    title: Bracket never closed
    message: The `(` after `print` is opened but never closed. Add the missing `)` where that part ends.
    line: 1
    entryId: brackets

- code: |
    names = ["a", "b",
    print(names)
  expected:
    title: Bracket never closed
    message: The `[` on this line is opened but never closed. Add the missing `]` where that part ends.
    line: 1
    entryId: brackets

- code: |
    print("hi"))
  expected:
    title: Bracket never opened
    message:
      This line has a `)` with no `(` to match it. Remove it, or add the opening bracket that is
      missing.
    line: 1
    entryId: brackets

- code: |
    items = [1, 2, 3)
  expected:
    title: Brackets do not match
    message:
      The `[` needs a `]` to close it, but Python met `)` first. Check that every bracket has a
      partner of the same shape.
    line: 1
    entryId: brackets

- code: |
    x = 1
    if (x > 0:
        print(x)
  expected:
    title: Bracket never closed
    message: The `(` on line 2 is never closed, so Python reads on past it. Add the missing `)`.
    line: 2
    entryId: brackets

- code: |
    while 1:
     while 1:
      while 1:
       while 1:
        while 1:
         while 1:
          while 1:
           while 1:
            while 1:
             while 1:
              while 1:
               while 1:
                while 1:
                 while 1:
                  while 1:
                   while 1:
                    while 1:
                     while 1:
                      while 1:
                       while 1:
                        while 1:
                         while 1: pass
  expected:
    title: Nested too deeply
    message:
      There are more brackets or blocks inside one another than Python can follow. Split the work
      into smaller steps or functions.
    line: 22
    entryId: brackets

- code: |
    print(len("tea")
    if True:
        print("jam"))
  expected:
    title: Bracket never closed
    message: The `(` on line 1 is never closed, so Python reads on past it. Add the missing `)`.
      Python noticed it on line 2.
    line: 1
    entryId: brackets

- code: |
    width = 5
    print(# * width)
  expected:
    title: Comment hides the bracket
    message:
      '`#` starts a comment, so Python skips the rest of this line, including the `)`. Put the
      `#` in quotes if it is text, or move it outside the brackets.'
    line: 2
    entryId: comment

- code: |
    print("a"  # the title (short)
  expected:
    title: Bracket never closed
    message: The `(` after `print` is opened but never closed. Add the missing `)` where that part ends.
    line: 1
    entryId: brackets

- code: |
    price = 3.456
    shown = round(price * 2), 1)
  expected:
    title: Bracket closes too early
    message: '`round(` is closed before the comma, so the last `)` has no partner. If the rest belongs inside, write `shown = round(price * 2, 1)`.'
    line: 2
    entryId: brackets

- code: |
    width = int(input("Width: ")
    height = int(input("Height: ")
    print(width * height)
  expected:
    title: Bracket never closed
    message: The `(` on line 1 is never closed, so Python reads on past it. Add the missing `)`.
    line: 1
    entryId: brackets

- code: |
    width = int(input("Width: ")
    height = int(input("Height: ")
    area = width * height
  expected:
    title: Bracket never closed
    message: The `(` on line 1 is never closed, so Python reads on past it. Add the missing `)`.
    line: 1
    entryId: brackets

- code: |
    width = int(input("Width: ")
    height = int(input("Height: ")
  expected:
    title: Bracket never closed
    message: The `(` on line 1 is never closed, so Python reads on past it. Add the missing `)`.
    line: 1
    entryId: brackets

- code: |
    print(len("a")
    print(len("b")
    print(len("c")
  expected:
    title: Bracket never closed
    message: The `(` on line 1 is never closed, so Python reads on past it. Add the missing `)`.
    line: 1
    entryId: brackets

- code: |
    print "hello"
  expected:
    title: Call without brackets
    message: '`print` needs round brackets around what you give it. Write `print("hello")`.'
    line: 1
    entryId: function

- code: |
    name = input "Name? "
  expected:
    title: Call without brackets
    message: '`input` needs round brackets around what you give it. Write `name = input("Name? ")`.'
    line: 1
    entryId: function

- code: |
    print good morning
  expected:
    title: Call without brackets
    message: '`print` needs round brackets around what you give it, and text needs quotes. Write
      `print("good morning")`.'
    line: 1
    entryId: function

- code: |
    x = 5
    print(type x)
  expected:
    title: Call without brackets
    message: '`type` needs round brackets around what you give it. Write `type(…)`.'
    line: 2
    entryId: function

- code: |
    xs = [1]
    for i, x in enumerate xs:
        print(i)
  expected:
    title: Call without brackets
    message: '`enumerate` needs round brackets around what you give it. Write `for i, x in enumerate(xs):`.'
    line: 2
    entryId: function

- code: |
    with open("a.txt", "w") as f:
        f.write "a"
  expected:
    title: Call without brackets
    message: '`write` needs round brackets around what you give it. Write `f.write("a")`.'
    line: 2
    entryId: function

- code: |
    word, ok = "cat", True
    if len word > 2 and ok:
        pass
  expected:
    title: Call without brackets
    message: '`len` needs round brackets around what you give it. Write `if len(word) > 2 and ok:`.'
    line: 2
    entryId: function

- code: |
    word = "cat"
    last = len word - 1
  expected:
    title: Call without brackets
    message: '`len` needs round brackets around what you give it. Write `last = len(word) - 1`.'
    line: 2
    entryId: function

- code: |
    a = 1
    print a > 2 and a
  expected:
    title: Call without brackets
    message: '`print` needs round brackets around what you give it. Write `print(a > 2 and a)`.'
    line: 2
    entryId: function

- code: |
    print("Hello)"
  expected:
    title: Bracket never closed
    message: The `(` after `print` is opened but never closed. Move the `)` outside the quotes.
    line: 1
    entryId: brackets

- code: |
    try:
        age = int(input()
    except ValueError:
        print("No"))
  expected:
    title: Bracket never closed
    message: The `(` on line 2 is never closed, so Python reads on past it. Add the missing `)`. Python noticed it on line 3.
    line: 2
    entryId: brackets
