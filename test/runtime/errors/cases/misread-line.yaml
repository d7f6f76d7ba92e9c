- code: |
    def double(int: size):
        return size * 2
    double(1)
  expected:
    title: Name and type swapped
    message: "A parameter's name comes before the colon, and its type after it. Write `size: int`.
      Python stopped on line 2, but the cause is on line 1."
    line: 1
    entryId: type-hint

- code: |
    def greet(name: "you"):
        pass
    greet()
  expected:
    title: Colon instead of =
    message: A colon gives `name` a type hint, not a default value. Write `name="you"`. Python
      stopped on line 3, but the cause is on line 1.
    line: 1
    entryId: default-parameter

- code: |
    age: 5
    print(age)
  expected:
    title: Colon instead of =
    message: The colon on line 1 only describes `age`, and gives it no value. Write `age = 5`.
      Python noticed it on line 2.
    line: 1
    entryId: assignment

- code: |
    total == 0
  expected:
    title: Double == when storing
    message: Two equals signs compare, and one stores a value. Write `total = 0`.
    line: 1
    entryId: assignment

- code: |
    d = {"a": 1}
    d["b"] == 2
  expected:
    title: Double == when storing
    message: Two equals signs compare, and one stores a value. Write `d["b"] = 2`.
    line: 2
    entryId: assignment

- code: |
    class Dog:
        def __init__(self, name):
            self.name == name
    Dog("a")
  expected:
    title: Double == when storing
    message: Two equals signs compare, and one stores a value. Write `self.name = name`.
    line: 3
    entryId: assignment
