id: packages
title: Packages
xp: 10
steps:
  - id: a-directory-of-modules
    kind: code
    title: A directory of modules
    body: |
      When a program grows to many modules, you group them. A **package** is a
      directory of modules, with a file called `__init__.py`, which can be empty.

      ```diagram
      kind: tree
      paths: [cafe/__init__.py, cafe/menu.py, cafe/staff.py]
      ```

      In an import, a dot takes the place of each slash, so `cafe/menu.py` is
      `cafe.menu`. You've used packages already, in `html.parser` and
      `urllib.parse`.

      > To make one in the Playground, add a file with a name such as `cafe/menu.py`.
    inputFiles:
      cafe/__init__.py: |
        """Runs the cafe."""
      cafe/menu.py: |
        PRICES = {"tea": 2, "scone": 3}
      cafe/staff.py: |
        def get_cook(day):
            return "Al" if day == "Sun" else "Bea"
    code: |
      from cafe import staff
      from cafe.menu import PRICES

      print(staff.get_cook("Mon"))
      print(PRICES["scone"])
    expectedOutput: |
      Bea
      3

  - id: dotted-path
    kind: quiz
    format: fill-gaps
    title: From a path to an import
    body: '`gym/fees.py` contains `MONTHLY = 30`.'
    inputFiles:
      gym/__init__.py: |
        """Runs the gym."""
      gym/fees.py: |
        MONTHLY = 30
    code: |
      from ____ import ____
      print(MONTHLY)
    answer: [gym.fees, MONTHLY]
    distractors: [gym/fees, gym.fees.py, fees]
    expectedOutput: '30'
    explanation: Start from the package, join the names with dots, and leave off `.py`.

  - id: init-file
    kind: code
    title: The front door
    body: |
      `__init__.py` runs when its package is first imported, and its names become
      the package's own. Look inside: this one imports `get_bill`, so that users
      needn't know which module it's in.

      Its `from .till` is a **relative import**. The dot means "in this same
      package", so it works only in a package's modules, and not in the script
      that you run.
    inputFiles:
      cafe/__init__.py: |
        from .till import get_bill
      cafe/till.py: |
        from .menu import PRICES

        def get_bill(order):
            return sum(PRICES[item] for item in order)
      cafe/menu.py: |
        PRICES = {"tea": 2, "scone": 3}
    code: |
      import cafe

      order = ["tea", "tea", "scone"]
      print(cafe.get_bill(order))
    expectedOutput: '7'

  - id: which-names
    kind: quiz
    format: match-pairs
    title: Which names can you reach?
    body: '`farm/hens.py` sets `EGGS = 6` and `AGE = 2`. `farm/__init__.py` has just `from .hens import EGGS`.'
    inputFiles:
      farm/__init__.py: |
        from .hens import EGGS
      farm/hens.py: |
        EGGS = 6
        AGE = 2
    code: |
      import farm
    pairs:
      - [farm.EGGS, '6']
      - [farm.hens.AGE, '2']
      - [farm.AGE, AttributeError]
      - [EGGS, NameError]
    explanation: The package offers only what `__init__.py` brings in. Anything else is still in its own module.

  - id: mend-the-imports
    kind: exercise
    title: After the tidy-up
    body: |
      A colleague has moved `rates.py` into the `post` package, and `labels.py`
      into `post/printing`, a package inside that one.

      Mend the two imports. For `bath` and `250`, the program prints:

      ```output
      [BATH] 150p
      ```
    inputFiles:
      post/__init__.py: |
        """Sends parcels."""
      post/rates.py: |
        def get_pence(grams):
            return 90 if grams <= 100 else 150
      post/printing/__init__.py: |
        """Prints for parcels."""
      post/printing/labels.py: |
        def make_label(town):
            return f"[{town.upper()}]"
    starterCode: |
      import rates
      from labels import make_label

      label = make_label(input("Town: "))
      grams = int(input("Grams: "))
      print(label, f"{rates.get_pence(grams)}p")
    solution: |
      from post import rates
      from post.printing.labels import make_label

      label = make_label(input("Town: "))
      grams = int(input("Grams: "))
      print(label, f"{rates.get_pence(grams)}p")
    otherSolutions:
      - |
        import post.rates as rates
        from post.printing import labels
        print(labels.make_label(input()), f"{rates.get_pence(int(input()))}p")
    incorrectSolutions:
      - |
        import post.rates
        from post.printing.labels import make_label
        print(make_label(input()), f"{rates.get_pence(int(input()))}p")
    tests:
      - { stdin: "bath\n250", expectedStdout: '[BATH] 150p' }
      - { stdin: "Rye\n100", expectedStdout: '[RYE] 90p' }
      - { stdin: "oban\n20", expectedStdout: '[OBAN] 90p', hidden: true }
    hints:
      - Write each file's new path with dots, and without `.py`.
      - The last line uses the name `rates`, and `from post import rates` provides it.
      - The other is `from post.printing.labels import make_label`.

  - id: project-layout
    kind: text
    title: How a project is laid out
    body: |
      Open a Python project at work, and you'll usually find something like this:

      ```diagram
      kind: tree
      paths:
        - project/README.md
        - project/requirements.txt
        - project/cafe/__init__.py
        - project/cafe/till.py
        - project/tests/test_till.py
      ```

      The **README** says what it does and how to run it. `requirements.txt`
      lists its **dependencies**, the other people's packages that it needs.
      `pip install -r requirements.txt` fetches them all. Many projects list
      them in `pyproject.toml` instead.

      > In code that's new to you, read the README, then `__init__.py`, then the tests.

  - id: use-a-package
    kind: exercise
    title: Someone else's package
    body: |
      Your new team has a `hotel` package. Read its files, and use it to price
      the stays in `stays.csv`. Don't copy its rules, as they often change.

      Print a line for each guest, then the total. If the package refuses a
      stay, show its reason and carry on.

      ```output
      Ana: £160.00
      Raj: no such room
      Mei: £312.50
      Total: £472.50
      ```
    inputFiles:
      stays.csv: |
        guest,room,nights
        Ana,double,2
        Raj,suite,1
        Mei,single,5
      hotel/__init__.py: |
        """Prices stays. See also hotel.money."""
        from .rooms import BookingError, get_cost
      hotel/rooms.py: |
        RATES = {"single": 6250, "double": 8000}

        class BookingError(Exception):
            """Its message is the reason."""

        def get_cost(room: str, nights: int) -> int:
            """Return the cost in pence."""
            if room not in RATES:
                raise BookingError("no such room")
            if nights > 14:
                raise BookingError("too long")
            return RATES[room] * nights
      hotel/money.py: |
        def format_pence(pence: int) -> str:
            """Return text such as £12.50."""
            return f"£{pence / 100:,.2f}"
    starterCode: |
      # What does the package offer?
    solution: |
      import csv

      from hotel import BookingError, get_cost
      from hotel.money import format_pence

      total = 0
      with open("stays.csv") as file:
          for row in csv.DictReader(file):
              label = row["guest"] + ":"
              nights = int(row["nights"])
              try:
                  cost = get_cost(row["room"], nights)
              except BookingError as error:
                  print(label, error)
              else:
                  print(label, format_pence(cost))
                  total += cost
      print("Total:", format_pence(total))
    otherSolutions:
      - |
        import hotel.money
        from hotel import rooms
        costs = []
        for line in open("stays.csv").readlines()[1:]:
            guest, room, nights = line.split(",")
            try:
                costs.append(rooms.get_cost(room, int(nights)))
                print(f"{guest}: {hotel.money.format_pence(costs[-1])}")
            except rooms.BookingError as error:
                print(f"{guest}: {error}")
        print("Total:", hotel.money.format_pence(sum(costs)))
    incorrectSolutions:
      - |
        import csv
        from hotel import get_cost
        from hotel.money import format_pence
        total = 0
        for row in csv.DictReader(open("stays.csv")):
            try:
                cost = get_cost(row["room"], int(row["nights"]))
                total += cost
                print(row["guest"] + ":", format_pence(cost))
            except Exception:
                print(row["guest"] + ": no such room")
        print("Total:", format_pence(total))
    tests:
      - { expectedStdout: "Ana: £160.00\nRaj: no such room\nMei: £312.50\nTotal: £472.50" }
      - inputFiles: { stays.csv: "guest,room,nights\nJo,single,15\nAl,double,14\n" }
        expectedStdout: "Jo: too long\nAl: £1,120.00\nTotal: £1,120.00"
      - inputFiles:
          hotel/rooms.py: |
            class BookingError(Exception):
                pass

            def get_cost(room, nights):
                if room != "suite":
                    raise BookingError("full")
                return 19900 * nights
        expectedStdout: "Ana: full\nRaj: £199.00\nMei: full\nTotal: £199.00"
        hidden: true
    hints:
      - 'You need three things from the package: a function for the cost, one to format money, and its exception.'
      - Import `BookingError` and `get_cost` from `hotel`, and `format_pence` from `hotel.money`.
      - 'In the loop, try `get_cost(row["room"], int(row["nights"]))`. Under `except BookingError as error:`, print the guest and `error`.'

cards:
  - id: import-from-package
    stepId: a-directory-of-modules
    front: How do you import `PRICES` from the file `cafe/menu.py`?
    back: '`from cafe.menu import PRICES`'
  - id: init-runs
    stepId: init-file
    front: When does a package's `__init__.py` run?
    back: The first time that the package, or anything in it, is imported.
  - id: relative-import
    stepId: init-file
    front: What does the dot mean in `from .menu import PRICES`?
    back: '`menu` is in the same package as this module.'
  - id: requirements-file
    stepId: project-layout
    front: What is `requirements.txt` for?
    back: It lists the packages that a project needs, for `pip install -r requirements.txt`.
