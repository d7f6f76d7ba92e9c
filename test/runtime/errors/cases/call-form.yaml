- code: |
    pritn "hi"
  expected:
    title: Printing needs print()
    message: Python shows text with `print`, in small letters and with brackets. Write `print("hi")`.
    line: 1
    lessonId: first-program

- code: |
    print "hello"
  expected:
    title: Call without brackets
    message: '`print` needs round brackets around what you give it. Write `print("hello")`.'
    line: 1
    lessonId: first-program

- code: |
    name = input "Name? "
  expected:
    title: Call without brackets
    message: '`input` needs round brackets around what you give it. Write `name = input("Name? ")`.'
    line: 1
    lessonId: first-program

- code: |
    raise ValueError, "bad"
  expected:
    title: raise written incorrectly
    message: The message goes in brackets after the exception's name. Write `raise ValueError("bad")`.
    line: 1
    lessonId: raise

- code: |
    def greet(name):
        print(name)
    call greet("a")
  expected:
    title: Extra word before call
    message: A function runs when you write its name and brackets, without `call`. Write `greet("a")`.
    line: 3
    lessonId: defining-a-function

- code: |
    print good morning
  expected:
    title: Call without brackets
    message: '`print` needs round brackets around what you give it, and text needs quotes. Write
      `print("good morning")`.'
    line: 1
    lessonId: first-program

- code: |
    PRINT total
  expected:
    title: Printing needs print()
    message: Python shows text with `print`, in small letters and with brackets. Write `print(total)`.
    line: 1
    lessonId: first-program

- code: |
    x = 5
    print(type x)
  expected:
    title: Call without brackets
    message: '`type` needs round brackets around what you give it. Write `type(…)`.'
    line: 2
    lessonId: first-program

- code: |
    xs = [1]
    for i, x in enumerate xs:
        print(i)
  expected:
    title: Call without brackets
    message: '`enumerate` needs round brackets around what you give it. Write `for i, x in enumerate(xs):`.'
    line: 2
    lessonId: first-program

- code: |
    with open("a.txt", "w") as f:
        f.write "a"
  expected:
    title: Call without brackets
    message: '`write` needs round brackets around what you give it. Write `f.write("a")`.'
    line: 2
    lessonId: first-program

- code: |
    raise ValueError = ("too big")
  expected:
    title: raise written incorrectly
    message: The message goes in brackets after the exception's name. Write `raise ValueError("too big")`.
    line: 1
    lessonId: raise

- code: |
    word, ok = "cat", True
    if len word > 2 and ok:
        pass
  expected:
    title: Call without brackets
    message: '`len` needs round brackets around what you give it. Write `if len(word) > 2 and ok:`.'
    line: 2
    lessonId: first-program

- code: |
    word = "cat"
    last = len word - 1
  expected:
    title: Call without brackets
    message: '`len` needs round brackets around what you give it. Write `last = len(word) - 1`.'
    line: 2
    lessonId: first-program

- code: |
    a = 1
    print a > 2 and a
  expected:
    title: Call without brackets
    message: '`print` needs round brackets around what you give it. Write `print(a > 2 and a)`.'
    line: 2
    lessonId: first-program
