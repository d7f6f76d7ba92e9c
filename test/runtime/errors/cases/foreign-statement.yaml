- code: |
    for (int i = 0; i < 5; i++):
        print(i)
  expected:
    title: Loop from another language
    message: Python counts with `range`. For example, `for i in range(1, 6):` repeats its block for 1 to 5.
    line: 1
    entryId: for

- code: |
    do:
        print(1)
  expected:
    title: Loop from another language
    message: Python has no `do` loop. Use `while True:` and leave it with `break`.
    line: 1
    entryId: while

- code: |
    goto 10
  expected:
    title: Loop from another language
    message: Python has no `goto`. Use a `while` loop to go back to earlier lines.
    line: 1
    entryId: while

- code: |
    x = 1
    if (x > 0) {
        print(x)
    }
  expected:
    title: Braces around a block
    message: Python does not put `{ }` around a block. End its first line with `:` and indent the
      lines that belong to it.
    line: 2
    entryId: indentation

- code: |
    x = 1
    if x > 1:
        print(1)
    else if x > 0:
        print(2)
  expected:
    title: Word from another language
    message: Python says `elif` instead of `else if`. Write `elif x > 0:`.
    line: 4
    entryId: elif

- code: |
    function greet():
        print("hi")
  expected:
    title: Word from another language
    message: Python says `def` instead of `function`. Write `def greet():`.
    line: 1
    entryId: def

- code: |
    let total = 0
  expected:
    title: No declaration needed
    message:
      Python creates a variable when you give it a value, so it needs no `let` in front. Write
      `total = 0`.
    line: 1
    entryId: assignment

- code: |
    int age = 5
  expected:
    title: No declaration needed
    message:
      Python creates a variable when you give it a value, so it needs no `int` in front. Write
      `age = 5`.
    line: 1
    entryId: assignment

- code: |
    class Dog:
        pass
    rex = new Dog()
  expected:
    title: No new needed
    message: Python makes an object when you call its class, without `new`. Write `rex = Dog()`.
    line: 3
    entryId: class

- code: |
    x = 1
    if x > 0 then
        print(x)
  expected:
    title: Word instead of colon
    message: Python uses a colon where other languages say `then`. Write `if x > 0:`.
    line: 2
    entryId: colon

- code: |
    if True:
        print(1)
    end if
  expected:
    title: No block marker needed
    message: A Python block ends where its indentation ends. Delete `end if`.
    line: 3
    entryId: indentation

- code: |
    def make():
        return new Box()
  expected:
    title: No new needed
    message: Python makes an object when you call its class, without `new`. Write `return Box()`.
    line: 2
    entryId: class

- code: |
    int x = 5, y = 6
  expected:
    title: No declaration needed
    message: Python needs no `int` in front of a variable, and takes one assignment a line. Write `x
      = 5`, and put the next one on a new line.
    line: 1
    entryId: assignment

- code: |
    int x, y;
  expected:
    title: No declaration needed
    message: Python needs no `int` in front of a variable, and takes one assignment a line. Write `x
      = …`, and put the next one on a new line.
    line: 1
    entryId: assignment

- code: |
    pritn "hi"
  expected:
    title: Printing needs print()
    message: Python shows text with `print`, in small letters and with brackets. Write `print("hi")`.
    line: 1
    entryId: print

- code: |
    def greet(name):
        print(name)
    call greet("a")
  expected:
    title: Extra word before call
    message: A function runs when you write its name and brackets, without `call`. Write `greet("a")`.
    line: 3
    entryId: function

- code: |
    PRINT total
  expected:
    title: Printing needs print()
    message: Python shows text with `print`, in small letters and with brackets. Write `print(total)`.
    line: 1
    entryId: print

- code: |
    def area(w: int, h: int) => int:
        return w
  expected:
    title: Type hint written incorrectly
    message: 'A return type goes after `->`, and the colon comes last. Write `def area(w: int, h:
      int) -> int:`.'
    line: 1
    entryId: type-hint

- code: |
    def area(w: int, h: int): -> int
        return w
  expected:
    title: Type hint written incorrectly
    message: 'A return type goes after `->`, and the colon comes last. Write `def area(w: int, h:
      int) -> int:`.'
    line: 1
    entryId: type-hint

- code: |
    def area(w: int, h: int) > int:
        return w
  expected:
    title: Type hint written incorrectly
    message: 'A return type goes after `->`, and the colon comes last. Write `def area(w: int, h:
      int) -> int:`.'
    line: 1
    entryId: type-hint

- code: |
    declare int total = 0
  expected:
    title: No declaration needed
    message: Python creates a variable when you give it a value, so it needs no `declare int` in
      front. Write `total = 0`.
    line: 1
    entryId: assignment

- code: |
    if True:
        then total += 1
  expected:
    title: No block marker needed
    message: A Python block starts without `then`. Write `total += 1`.
    line: 2
    entryId: indentation

- code: |
    echo "test";
  expected:
    title: Printing needs print()
    message: Python shows text with `print`, in small letters and with brackets. Write `print("test")`.
    line: 1
    entryId: print

- code: |
    for n in range(3):
        {
        total = n
        }
  expected:
    title: Braces around a block
    message: Python does not put `{ }` around a block. End its first line with `:` and indent the
      lines that belong to it. Python stopped on line 3, but the cause is on line 2.
    line: 2
    entryId: indentation

- code: |
    with open("notes.txt") as file {
        print(file.read())
    }
  expected:
    title: Braces around a block
    message: Python does not put `{ }` around a block. End its first line with `:` and indent the lines that belong to it.
    line: 1
    entryId: indentation

- code: |
    if age > 17:
        pass
    else then
        pass
  expected:
    title: Word instead of colon
    message: Python uses a colon where other languages say `then`. Write `else:`.
    line: 3
    entryId: colon

- code: |
    class Dog:
        pass
    end class
  expected:
    title: No block marker needed
    message: A Python block ends where its indentation ends. Delete `end class`.
    line: 3
    entryId: indentation
