id: logging
title: Keeping a log
xp: 10
introducedConcepts: [module:logging]
steps:
  - id: levels
    kind: code
    title: What happened overnight?
    body: |
      A script that runs at 3 a.m. has nobody watching. It needs a **log**: a
      record of what it did.

      The `logging` module gives each message a **level**. Unless you say
      otherwise, only warnings and worse are shown.

      ```diagram
      kind: table
      columns: [level, use it for]
      rows:
        - [DEBUG, Fine detail]
        - [INFO, Routine events]
        - [WARNING, Something odd]
        - [ERROR, A failed task]
        - [CRITICAL, Can't carry on]
      highlightRows: [2, 3, 4]
      ```

      > `root` is the name of the default logger. Its messages go to a second
      > output, `sys.stderr`, which keeps them out of your results.
    code: |
      import logging

      logging.debug("Row 4 is ['tea', '']")
      logging.info("Read 120 rows")
      logging.warning("Row 4 has no price")
      logging.error("Cannot save")
    expectedOutput: |
      WARNING:root:Row 4 has no price
      ERROR:root:Cannot save

  - id: configure
    kind: code
    title: Turn the detail up or down
    body: |
      Call `basicConfig()` **once, before any message**. `level` is the least
      serious level to show, and `format` lays out each line, with placeholders
      such as `%(message)s`.

      That's the gain over `print()`. Your debugging lines can stay in the
      program, silent until you need them.

      > Change `INFO` to `DEBUG`. Then add `%(asctime)s` to the format, for the date and time.
    code: |
      import logging

      logging.basicConfig(
          level=logging.INFO,
          format="%(levelname)s %(message)s",
      )

      logging.debug("Opening prices.csv")
      logging.info("Read 120 rows")
      logging.warning("Row 4 has no price")
    expectedOutput: |
      INFO Read 120 rows
      WARNING Row 4 has no price

  - id: missing-message
    kind: quiz
    format: select-line
    title: The missing message
    body: Both messages should appear.
    code: |
      import logging
      level = logging.WARNING
      logging.basicConfig(level=level)
      logging.info("Started")
      logging.error("No paper")
    expectedOutput: |
      INFO:root:Started
      ERROR:root:No paper
    actualOutput: ERROR:root:No paper
    corrections:
      - { line: 2, code: level = logging.INFO }
      - { line: 3, code: logging.basicConfig(level=logging.INFO) }
    explanation: A message appears only if it is at least as serious as the level that you set. `INFO` is below `WARNING`.

  - id: log-to-a-file
    kind: exercise
    title: Keep it in a file
    body: |
      Pass `filename=` to `basicConfig()`, and the messages are added to the end
      of that file instead.

      Set up logging so that everything from `INFO` upwards goes to `job.log`,
      in lines like this:

      ```output
      INFO: Backup started
      ```

      Run and Check log some messages for you.
    starterCode: |
      import logging

      # Set the file, level and format
    solution: |
      import logging

      logging.basicConfig(
          filename="job.log",
          level=logging.INFO,
          format="%(levelname)s: %(message)s",
      )
    otherSolutions:
      - |
        from logging import basicConfig
        basicConfig(level="INFO", filename="job.log", style="{",
                    format="{levelname}: {message}")
    incorrectSolutions:
      - |
        import logging
        logging.basicConfig(filename="job.log", level=logging.DEBUG,
                            format="%(levelname)s: %(message)s")
      - |
        import logging
        logging.basicConfig(filename="job.log")
        logging.basicConfig(level=logging.INFO,
                            format="%(levelname)s: %(message)s")
    tests:
      - testCode: |
          import logging, pathlib
          logging.info("Backup started")
          print(pathlib.Path("job.log").read_text())
        expectedStdout: 'INFO: Backup started'
      - testCode: |
          import logging, pathlib
          logging.debug("Checking the drive")
          logging.error("Drive full")
          print(pathlib.Path("job.log").read_text())
        expectedStdout: 'ERROR: Drive full'
      - testCode: |
          import logging, pathlib
          logging.warning("Slow")
          logging.info("Done")
          print(pathlib.Path("job.log").read_text())
        expectedStdout: "WARNING: Slow\nINFO: Done"
        hidden: true
    hints:
      - Make one call to `logging.basicConfig()`, with three keyword arguments.
      - Two of them are `filename="job.log"` and `level=logging.INFO`.
      - 'The third is `format="%(levelname)s: %(message)s"`.'

  - id: named-loggers
    kind: code
    title: Say where it came from
    body: |
      In a bigger program, each module gets its own **logger**, named after the
      module. It has the same methods, and the log shows who spoke.

      Inside an `except` block, use `exception()`. It logs an error with the
      whole traceback, so your script can carry on and you still have the
      evidence. Here we print just the log's first and last lines.
    code: |
      import logging
      from pathlib import Path

      logging.basicConfig(filename="job.log")
      logger = logging.getLogger(__name__)

      try:
          print(90 / 0)
      except ZeroDivisionError:
          logger.exception("No average")

      text = Path("job.log").read_text()
      print(text.splitlines()[0])
      print(text.splitlines()[-1])
    expectedOutput: |
      ERROR:__main__:No average
      ZeroDivisionError: division by zero

  - id: choose-the-levels
    kind: quiz
    format: fill-gaps
    title: Two loggers
    body: '`settings.py` sets the level to `WARNING`, and the format to the name and the message.'
    inputFiles:
      settings.py: |
        import logging
        import sys

        logging.basicConfig(
            level=logging.WARNING,
            format="%(name)s: %(message)s",
            stream=sys.stdout,
            force=True,
        )
    code: |
      import logging, settings
      till = logging.____("till")
      door = logging.getLogger("door")
      door.____("Opened")
      till.____("Low on change")
    answer: [getLogger, info, warning]
    distractors: [basicConfig, print]
    expectedOutput: 'till: Low on change'
    explanation: Routine events are `info`, which this level hides. Something that may need attention is a `warning`.

  - id: log-an-import
    kind: exercise
    title: Log the stock count
    body: |
      `count_stock(filename)` reads lines such as `nails,40` and returns the
      total of the whole numbers. It prints nothing, but uses `logger`:

      - A line that isn't a name, one comma and a whole number is skipped, with
        a warning such as `Bad line 2`.
      - At the end, an info message counts the good lines: `Lines read: 2`.
      - For a missing file, log only an error such as `No file june.txt`, with
        no traceback, and return 0.
    inputFiles:
      stock.txt: |
        nails,40
        glue,lots
        tape,5
    starterCode: |
      import logging
      import sys

      # Check reads only sys.stdout
      logging.basicConfig(
          stream=sys.stdout,
          level=logging.INFO,
          format="%(levelname)s %(message)s",
      )
      logger = logging.getLogger(__name__)

      def count_stock(filename):
          # Read, add up and log
          pass
    solution: |
      import logging
      import sys

      # Check reads only sys.stdout
      logging.basicConfig(
          stream=sys.stdout,
          level=logging.INFO,
          format="%(levelname)s %(message)s",
      )
      logger = logging.getLogger(__name__)

      def count_stock(filename):
          try:
              with open(filename) as file:
                  lines = file.read().splitlines()
          except FileNotFoundError:
              logger.error(f"No file {filename}")
              return 0

          counts = []
          for number, line in enumerate(lines, 1):
              try:
                  _, count = line.split(",")
                  counts.append(int(count))
              except ValueError:
                  logger.warning(f"Bad line {number}")
          logger.info(f"Lines read: {len(counts)}")
          return sum(counts)
    otherSolutions:
      - |
        import logging, os, sys
        logging.basicConfig(stream=sys.stdout, level="INFO",
                            format="%(levelname)s %(message)s")
        def count_stock(filename):
            if not os.path.exists(filename):
                logging.error("No file %s", filename)
                return 0
            total = line_count = 0
            for index, line in enumerate(open(filename)):
                logging.debug(line)
                cells = line.strip().split(",")
                if len(cells) == 2 and cells[1].isdigit():
                    total += int(cells[1])
                    line_count += 1
                else:
                    logging.warning("Bad line %d", index + 1)
            logging.info("Lines read: %d", line_count)
            return total
    incorrectSolutions:
      - |
        def count_stock(filename):
            total = 0
            for line in open(filename):
                try:
                    total += int(line.split(",")[1])
                except ValueError:
                    pass
            return total
    tests:
      - testCode: print(count_stock("stock.txt"))
        expectedStdout: "WARNING Bad line 2\nINFO Lines read: 2\n45"
      - testCode: print(count_stock("june.txt"))
        expectedStdout: "ERROR No file june.txt\n0"
      - inputFiles: { shed.txt: "rope\npegs,0\nwire,1,5\n" }
        testCode: print(count_stock("shed.txt"))
        expectedStdout: "WARNING Bad line 1\nWARNING Bad line 3\nINFO Lines read: 1\n0"
        hidden: true
    hints:
      - 'You need two `try` statements: one round opening the file, and one inside the loop.'
      - '`enumerate(lines, 1)` numbers the lines. Unpacking the wrong number of parts raises `ValueError`, just as `int("lots")` does.'
      - 'Under `except ValueError:`, call `logger.warning(f"Bad line {number}")`. The other two are `logger.info()` and `logger.error()`.'

cards:
  - id: five-levels
    stepId: levels
    front: What are the five logging levels, from least to most serious?
    back: '`DEBUG`, `INFO`, `WARNING`, `ERROR`, `CRITICAL`.'
  - id: info-is-hidden
    stepId: configure
    front: '`logging.info("Started")` shows nothing. What is missing?'
    back: '`logging.basicConfig(level=logging.INFO)`, before the first message.'
  - id: log-a-traceback
    stepId: named-loggers
    front: In an `except` block, how do you log a message together with the traceback?
    back: '`logger.exception("Your message")`'
