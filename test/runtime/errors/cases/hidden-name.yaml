- code: |
    def f():
        result = 5
    f()
    print(result)
  expected:
    title: Name lives somewhere else
    message:
      '`result` is created inside `f`, so it only exists there. Return it, and store the result
      of the call: `result = f()`.'
    line: 4
    entryId: scope

- code: |
    def greet(name):
        print(name)
    greet(name)
  expected:
    title: Name lives somewhere else
    message:
      '`name` is a parameter of `greet`, so it only exists inside that function. Here, use a real
      value or a variable of your own.'
    line: 3
    entryId: scope

- code: |
    def area(w, h):
        result = w * h
        return result
    area(3, 4)
    print(result)
  expected:
    title: Name lives somewhere else
    message:
      '`result` is created inside `area`, so it only exists there. Store the result of the call:
      `result = area(…)`.'
    line: 5
    entryId: scope

- code: |
    def main():
        x = 5
        show()
    def show():
        print(x)
    main()
  expected:
    title: Name lives somewhere else
    message: '`x` only exists inside `main`, so `show` cannot see it. Pass it in as a parameter, or
      create it here.'
    line: 5
    entryId: scope

- code: |
    class Dog:
        def bark(self):
            print("woof")
    d = Dog()
    bark(d)
  expected:
    title: Name lives somewhere else
    message: '`bark` belongs to the class `Dog`, so it needs an object and a dot in front. Write `d.bark`.'
    line: 5
    entryId: attribute

- code: |
    squares = [n * n for n in range(3)]
    print(n)
  expected:
    title: Name only inside comprehension
    message:
      '`n` only exists inside the comprehension on line 1. Use the result of the comprehension
      instead.'
    line: 2
    entryId: list-comprehension

- code: |
    words = ["pear", "fig"]
    print(sorted(words, key=lambda w: len(word)))
  expected:
    title: Lambda uses another name
    message: This `lambda` calls its value `w`, but then uses `word`. After the colon, work with `w` instead.
    line: 2
    entryId: lambda

- code: |
    class Cat:
        def __init__(self, age):
            self.age = age
    def find_old(cats):
        return [cat for cat in cats if age > 9]
    tom = Cat(3)
    find_old([tom])
  expected:
    title: Name lives somewhere else
    message: '`age` belongs to the class `Cat`, so it needs an object and a dot in front. Write `cat.age`.'
    line: 5
    entryId: attribute

- code: |
    print(math.pi)
  expected:
    title: Module not imported
    message:
      '`math` is a module, which has to be imported before you use it. Add `import math` at the
      top of your program.'
    line: 1
    entryId: import

- code: |
    print(Math.sqrt(4))
  expected:
    title: Module not imported
    message:
      The module is called `math`, in small letters. Write it that way, with `import math` at the
      top of your program.
    line: 1
    entryId: import

- code: |
    from math import sqrt
    print(math.sqrt(2))
  expected:
    title: Module not imported
    message:
      '`from math import …` brings in single names, not `math` itself. Leave out `math.` here, or
      add `import math`.'
    line: 2
    entryId: import

- code: |
    x = np.array([1])
  expected:
    title: Package not available
    message: "`np` is an extra package, and Snakelet has only Python's standard library. Solve this
      without it, or install it with `pip` on a computer."
    line: 1
    entryId: package

- code: |
    import math
    print(sqrt(4))
  expected:
    title: Module name missing
    message: '`sqrt` lives in the `math` module. Write `math.sqrt`.'
    line: 2
    entryId: import
