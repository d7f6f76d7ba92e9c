- code: |
    import numpy
  expected:
    title: Package not available
    message:
      "`numpy` is an extra package, and Snakelet has only Python's standard library. Solve this
      without it, or install it with `pip` on a computer."
    line: 1
    entryId: package

- code: |
    import tkinter
  expected:
    title: Not available in Snakelet
    message:
      '`tkinter` needs parts of a computer that programs in Snakelet cannot use. Try this program
      on a computer.'
    line: 1
    entryId: limits

- code: |
    import threading
    threading.Thread(target=print).start()
  expected:
    title: Not available in Snakelet
    message: Programs here cannot start threads. Try this on a computer.
    line: 2
    entryId: limits

- code: |
    import math.sqrt
  expected:
    title: Not a module
    message: '`sqrt` is not a module inside `math`. To get one name from it, write `from math import sqrt`.'
    line: 1
    entryId: from

- code: |
    open("helpers.py", "w").write("def greet(): pass")
    import helpers.py
  expected:
    title: Not a module
    message: Leave out `.py` when you import. Write `import helpers`.
    line: 2
    entryId: from

- code: |
    import maths
  expected:
    title: Module not found
    message: There is no module called `maths`. Write `math`.
    line: 1
    entryId: module-not-found-error

- code: |
    import helpers
  expected:
    title: Module not found
    message: Snakelet has no module called `helpers`, and there is no file `helpers.py`. Check the
      spelling; extra packages cannot be installed here.
    line: 1
    entryId: module-not-found-error

- code: |
    import dataclass
  expected:
    title: Module not found
    message: '`dataclass` is not a module, but a name inside `dataclasses`. Write `from dataclasses
      import dataclass`.'
    line: 1
    entryId: module-not-found-error

- code: |
    import datetime
    print(datetime.now())
  expected:
    title: datetime module or class
    message: Here `datetime` is the module, and `now` belongs to a class inside it. Write
      `datetime.datetime.now(…)`.
    line: 2
    entryId: datetime-datetime

- code: |
    from datetime import datetime
    print(datetime.datetime.now())
  expected:
    title: datetime module or class
    message:
      After `from datetime import datetime`, that name is the class, not the module. Leave out
      the first `datetime.`.
    line: 2
    entryId: datetime-datetime

- code: |
    import random
    random.randInt(1, 2)
  expected:
    title: Name not in module
    message: The `random` module has nothing called `randInt`. The closest name is `randint`.
    line: 2
    entryId: import

- code: |
    import math
    print(math.round(2.5))
  expected:
    title: Name not in module
    message: The `math` module has nothing called `round`. It is built in, so write `round()` on its own.
    line: 2
    entryId: import

- code: |
    from math import squareroot
  expected:
    title: Name not in module
    message: The `math` module has nothing called `squareroot`. The closest name is `sqrt`.
    line: 1
    entryId: import

- code: |
    from random import random
    random.randint(1, 2)
  expected:
    title: Module name was reused
    message: After `from random import …`, `random` is one function, not the module. Write `import
      random` instead.
    line: 2
    entryId: shadowing

- code: |
    from . import helpers
  expected:
    title: Dot before module name
    message: A dot before a module name only works inside a package. Leave it out, as in `import helpers`.
    line: 1
    entryId: module

- code: |
    import math.sqr
  expected:
    title: Not a module
    message: '`sqr` is not a module inside `math`. To get one name from it, write `from math import sqrt`.'
    line: 1
    entryId: from

- code: |
    import signal
    signal.alarm(1)
  expected:
    title: Not available in Snakelet
    message: '`alarm` needs parts of a computer that programs in Snakelet cannot use. Try this
      program on a computer.'
    line: 2
    entryId: limits

- code: |
    import locale
    locale.setlocale(locale.LC_ALL, "en_US.UTF-8")
    print(locale.currency(5))
  expected:
    title: Not available in Snakelet
    message: Python in Snakelet has no regional settings. Format the amount yourself, as in
      `f"{amount:,.2f}"`.
    line: 3
    entryId: limits

- code: |
    import random
    print(random.gaus(0, 1))
  expected:
    title: Name not in module
    message: The `random` module has nothing called `gaus`. The closest name is `gauss`.
    line: 2
    entryId: import

- code: |
    from random import betavariat
  expected:
    title: Name not in module
    message: The `random` module has nothing called `betavariat`. The closest name is `betavariate`.
    line: 1
    entryId: import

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
