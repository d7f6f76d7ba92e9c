- code: |
    if True:
        x = 1
    	y = 2
  expected:
    title: Tabs mixed with spaces
    message:
      This block is indented with tabs on some lines and spaces on others. Delete the indentation
      and redo it with four spaces for each level.
    line: 3
    entryId: indentation

- code: |
    if True:
    print(1)
  expected:
    title: Block needs indented lines
    message: The `if` on line 1 needs at least one indented line under it. Start line 2 further in
      than the `if`, usually by four spaces.
    line: 2
    entryId: indentation

- code: |
    def greet():
        # later
  expected:
    title: Block needs indented lines
    message: The `def` on line 1 has no code under it, and comments do not count. Add an indented
      line, or `pass` if there is nothing to do yet. Python noticed it on line 2.
    line: 1
    entryId: indentation

- code: |
    x = 1
        y = 2
  expected:
    title: Unexpected indentation
    message:
      This line is indented further than line 1, which does not start a block with a keyword and
      `:`. Line the two up.
    line: 2
    entryId: indentation

- code: |2
     print(1)
  expected:
    title: Unexpected indentation
    message: This line starts with spaces, but it is not inside a block. Remove the spaces in front of it.
    line: 1
    entryId: indentation

- code: |
    x = 5
    if x > 3:
        print("big")
    else: x < 3
        print("small")
  expected:
    title: Code after the colon
    message: Line 4 already has code after its colon, so no indented lines can follow. Write `elif x
      < 3:`. Python noticed it on line 5.
    line: 4
    entryId: colon

- code: |
    if True:
        x = 1
      y = 2
  expected:
    title: Indentation does not match
    message:
      This line starts with 2 spaces, but the blocks above it use 0 or 4. Line it up exactly with
      the block that it belongs to.
    line: 3
    entryId: indentation

- code: |
    x = 3
    if x == 3:
        print("three")

        
     print("done")
  expected:
    title: Indentation does not match
    message:
      This line starts with 1 space, but the blocks above it use 0 or 4. Line it up exactly with
      the block that it belongs to.
    line: 6
    entryId: indentation

- code: |
    class A:
            x = 1
        y = 2
  expected:
    title: Indentation does not match
    message:
      This line starts with 4 spaces, but its block begins on line 2 with 8. Give every line of a
      block the same indentation.
    line: 3
    entryId: indentation

- code: |
    @property
    x = 1
  expected:
    title: Decorator without a function
    message: '`@property` must be followed straight away by a `def` with the same indentation.'
    line: 2
    entryId: decorator

- code: |
    if True:
        # later
    print("done")
  expected:
    title: Block needs indented lines
    message:
      The `if` on line 1 needs at least one indented line under it, and comments do not count.
      Indent line 3 if it belongs there; if not, add the missing code or `pass`.
    line: 3
    entryId: indentation

- code: |
    class Lamp:
    lamp = Lamp()
  expected:
    title: Block needs indented lines
    message: The `class` on line 1 has no code under it, and comments do not count. Add an indented
      line, or `pass` if there is nothing to do yet. Python noticed it on line 2.
    line: 1
    entryId: indentation

- code: |
    def show():
       print(1)
        print(2)
  expected:
    title: Unexpected indentation
    message: This line is indented further than line 2, which does not start a block with a keyword
      and `:`. Line the two up.
    line: 3
    entryId: indentation

- code: |
    While (1 > 2)
        print(1)
  expected:
    title: Keyword spelt differently
    message: Line 1 only starts a block with `while` in small letters and a colon at the end. Write
      `while (1 > 2):`. Python noticed it on line 2.
    line: 1
    entryId: keyword

- code: |
    class A:
        pass
    class B: A
        pass
  expected:
    title: Code after the colon
    message: Line 3 already has code after its colon, so no indented lines can follow. Write `class
      B(A):`. Python noticed it on line 4.
    line: 3
    entryId: colon

- code: |
    for n in range(3): n % 3
        print(n)
  expected:
    title: Code after the colon
    message: Line 1 already has code after its colon, so no indented lines can follow. Move that
      code down to an indented line of its own.
    line: 2
    entryId: colon
