- code: |
    import json
    json.loads({"a": 1})
  expected:
    title: Wrong json function
    message:
      '`json.loads()` reads text, but was given a dictionary. To turn data into JSON text, use
      `json.dumps()`.'
    line: 2
    entryId: json-loads

- code: |
    open(["a.txt"])
  expected:
    title: File name needed
    message: '`["a.txt"]` is a list, but `open()` needs the name of a file. Give it text, such as
      `"notes.txt"`.'
    line: 1
    entryId: open

- code: |
    open("a.txt", "wb").write("hi")
  expected:
    title: Text and bytes mixed
    message:
      Text and raw bytes cannot be mixed. Convert with `.encode()` or `.decode()`, or leave the
      `b` out of the mode if this is a text file.
    line: 1
    entryId: encoding

- code: |
    price = "2.5"
    print(round(price))
  expected:
    title: Number needed
    message: '`price` holds the text `"2.5"`, but `round()` needs a number. Convert it with `float(price)`.'
    line: 2
    entryId: type-conversion

- code: |
    print(1 in "123")
  expected:
    title: Searching text for non-text
    message: '`1` is a whole number, but `in` can only look for text inside text. Write `str(1)`.'
    line: 1
    entryId: in

- code: |
    score = 5
    open("a.txt", "w").write(score)
  expected:
    title: Text needed
    message: '`score` holds the number `5`, but `write()` needs text. Convert it with `str(score)`.'
    line: 2
    entryId: str

- code: |
    with open("a.txt", "w") as f:
        f.write(["a", "b"])
  expected:
    title: Text needed
    message:
      '`["a", "b"]` is a list, but `write()` needs text. Pass one item at a time, or `join` the
      items first.'
    line: 2
    entryId: str

- code: |
    print(ord("ab"))
  expected:
    title: One character needed
    message: '`ord()` needs exactly one character here, and this text has a different length. Pass a
      single character.'
    line: 1
    entryId: ord

- code: |
    print(isinstance(1, "int"))
  expected:
    title: isinstance needs a type
    message:
      '`"int"` is not a type, and `isinstance()` needs one there. Use a bare class name such as
      `int`, or several in round brackets.'
    line: 1
    entryId: isinstance

- code: |
    from collections import defaultdict
    counts = defaultdict(0)
  expected:
    title: Function needed
    message:
      '`defaultdict()` needs a function that makes the value, not the value itself. Pass a name
      without brackets, such as `int` or `list`.'
    line: 2
    entryId: collections-defaultdict

- code: |
    print("%s is %d" % "Al")
  expected:
    title: Percent placeholders mismatch
    message: The `%s` and `%d` placeholders in this text do not match the values after `%`. Give one
      value of the right type for each, in round brackets, or use an f-string.
    line: 1
    entryId: f-string

- code: |
    with open("a.json", "w") as file:
        file.write({"age": 30})
  expected:
    title: Text needed
    message: '`write()` needs text, not a dictionary. Save it with `json.dump(data, file)`, or write one value at a time.'
    line: 2
    entryId: json

- code: |
    age = 30
    print(isinstance(int, age))
  expected:
    title: isinstance needs a type
    message: The value comes first and the type second. Write `isinstance(age, int)`.
    line: 2
    entryId: isinstance
