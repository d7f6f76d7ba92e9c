- code: |
    open("random.py", "w").close()
    import random
    print(random.randint(1, 6))
  expected:
    title: File hides a module
    message:
      "Your file `random.py` has the same name as Python's `random` module, so it was imported
      instead. Give your file another name."
    line: 3
    entryId: shadowing

- code: |
    open("json.py", "w").close()
    from json import loads
  expected:
    title: File hides a module
    message:
      "Your file `json.py` has the same name as Python's `json` module, so it was imported instead.
      Give your file another name."
    line: 2
    entryId: shadowing

- code: |
    with open("csv.py", "w") as file:
        file.write("import csv\nrows = csv.reader([])")
    import csv
  expected:
    title: File hides a module
    message:
      "Your file `csv.py` has the same name as Python's `csv` module, so it was imported instead.
      Give your file another name."
    line: 2
    entryId: shadowing
