- code: |
    people = [
        ("a", 1)
        ("b", 2),
    ]
  expected:
    title: Not a function
    message: '`("a", 1)` is a tuple, so round brackets cannot call it. A comma or an operator is
      missing before `("b", 2)`.'
    line: 2
    entryId: brackets

- code: |
    bill = float(input("Bill: "))
    tip = bill * 0,15
    print(f"Tip: {tip:.2f}")
  stdin:
    - '20'
  expected:
    title: Comma makes a tuple
    message: The comma in `bill * 0,15` on line 2 makes `tip` a group of separate numbers. Use a dot
      for decimals, and nothing between thousands. Python noticed it on line 3.
    line: 2
    entryId: tuple-literal

- code: |
    class A:
        def __init__(self):
            self.n = 1,
        def f(self):
            return self.n + 1
    A().f()
  expected:
    title: Comma makes a tuple
    message: The comma at the end of line 3 turns `self.n` into a tuple. Remove it. Python noticed
      it on line 5.
    line: 3
    entryId: tuple-literal

- code: |
    t = (1)
    print(t[0])
  expected:
    title: Tuple needs a comma
    message: Brackets alone do not make a tuple, so `(1)` on line 1 is just a number. Write `(1,)`.
      Python noticed it on line 2.
    line: 1
    entryId: tuple-literal

- code: |
    s = {}
    s.add(1)
  expected:
    title: Wrong kind of collection
    message: '`{}` makes an empty dictionary, not a set. For a set, write `s = set()`; to fill a
      dictionary, write `s[key] = value`. Python stopped on line 2, but the cause is on line 1.'
    line: 1
    entryId: brackets

- code: |
    d = []
    d["a"] = 1
  expected:
    title: Wrong kind of collection
    message: '`[]` on line 1 makes a list, but `d` is used with keys. For a dictionary, write `d =
      {}`. Python noticed it on line 2.'
    line: 1
    entryId: brackets

- code: |
    xs = list[1, 2]
    xs.append(3)
  expected:
    title: Type stored, not called
    message: Without round brackets, line 1 stores the type `list` itself in `xs`. Write `xs = [1,
      2]`. Python noticed it on line 2.
    line: 1
    entryId: function

- code: |
    age = input()
    int(age)
    print(age + 1)
  stdin:
    - '5'
  expected:
    title: Result was not stored
    message: '`int(age)` on line 2 makes a new value, but leaves `age` as it was. Write `age =
      int(age)`. Python noticed it on line 3.'
    line: 2
    entryId: type-conversion

- code: |
    fruits = ["apple" "banana"]
    print(fruits[1])
  expected:
    title: Items joined into one
    message: Without a comma between them, `"apple"` and `"banana"` on line 1 become one item. Add
      the comma. Python noticed it on line 2.
    line: 1
    entryId: comma

- code: |
    price = "£4"
    price.strip("£")
    print(int(price))
  expected:
    title: Result was not stored
    message: '`price.strip("£")` on line 2 makes a new value, but leaves `price` as it was. Write
      `price = price.strip("£")`. Python noticed it on line 3.'
    line: 2
    entryId: immutable

- code: |
    weeks = input()
    days = weeks * 7
    print(days + 1)
  stdin:
    - '2'
  expected:
    title: Text repeated, not multiplied
    message: '`weeks` is text from `input()`, so `weeks * 7` on line 2 only repeats it. Use
      `int(weeks)` there. Python noticed it on line 3.'
    line: 2
    entryId: type-conversion

- code: |
    days = ["Mon, Tue"]
    print(days[1])
  expected:
    title: Items joined into one
    message: '`["Mon, Tue"]` on line 1 has only one item, because its commas are inside the quotes.
      Give each item its own pair of quotes. Python noticed it on line 2.'
    line: 1
    entryId: comma
