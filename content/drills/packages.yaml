id: packages
items:
  - id: module-from-a-package
    format: fill-gaps
    body: '`zoo/hours.py` contains `OPENS = 9`.'
    inputFiles:
      zoo/__init__.py: |
        """Runs the zoo."""
      zoo/hours.py: |
        OPENS = 9
    code: |
      from ____ import ____
      print(hours.OPENS)
    answer: [zoo, hours]
    distractors: [zoo.hours, hours.py, OPENS]
    expectedOutput: '9'
    explanation: You get the name that follows `import`. The last line uses `hours`, so import the module from its package.

  - id: same-name-twice
    format: order-lines
    body: '`inn/bar.py` sets `OPENS = 17`, and `inn/desk.py` sets `OPENS = 7`.'
    inputFiles:
      inn/__init__.py: |
        """Runs the inn."""
      inn/bar.py: |
        OPENS = 17
      inn/desk.py: |
        OPENS = 7
    code: |
      from inn.desk import OPENS
      first = OPENS
      from inn.bar import OPENS
      print(first, OPENS)
    expectedOutput: 7 17
    explanation: Two modules of a package can use the same name. In your program, the later import replaces the earlier one.

  - id: missing-package-name
    format: select-line
    body: '`pool/lanes.py` contains `COUNT = 6`.'
    inputFiles:
      pool/__init__.py: |
        """Runs the pool."""
      pool/lanes.py: |
        COUNT = 6
    code: |
      from lanes import COUNT
      swimmers = COUNT * 4
      print(swimmers)
    expectedOutput: '24'
    actualOutput: ModuleNotFoundError
    corrections:
      - { line: 1, code: from pool.lanes import COUNT }
    explanation: Python doesn't search inside directories for a module. Name the package too, as in `pool.lanes`.

  - id: dotted-names
    format: match-pairs
    body: '`bus/fares.py` contains `DAY = 5`.'
    inputFiles:
      bus/__init__.py: |
        """Runs the buses."""
      bus/fares.py: |
        DAY = 5
    code: |
      import bus.fares
    pairs:
      - [bus.fares.DAY, '5']
      - [bus.DAY, AttributeError]
      - [fares.DAY, NameError]
    explanation: After `import bus.fares`, you must write the whole dotted name. `from bus import fares` would give you the short one.
