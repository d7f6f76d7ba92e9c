id: logging
items:
  - id: level-and-format
    format: fill-gaps
    body: The last two arguments send the log to the screen, replacing any earlier set-up.
    code: |
      import logging, sys
      logging.basicConfig(
          level=logging.____,
          format=____,
          stream=sys.stdout, force=True)
      logging.debug("Checking")
      logging.info("Saved")
    answer: [INFO, '"%(message)s"']
    distractors: [DEBUG, ERROR, '"%(levelname)s"']
    expectedOutput: Saved
    explanation: '`level` is the least serious level that appears, and `%(message)s` stands for your text.'

  - id: warn-then-summarise
    format: order-lines
    body: Importing `settings.py` sets up logging, with the level `INFO`.
    inputFiles:
      settings.py: |
        import logging
        import sys

        logging.basicConfig(
            level=logging.INFO,
            format="%(levelname)s %(message)s",
            stream=sys.stdout,
            force=True,
        )
    leadingCode: |
      import logging, settings
    code: |
      logger = logging.getLogger("post")
      for size in [0, 0]:
          logger.warning("Empty parcel")
      logger.info("Finished")
    expectedOutput: |
      WARNING Empty parcel
      WARNING Empty parcel
      INFO Finished
    explanation: Get the logger once. Warn about each problem as it happens, and log the summary after the loop.

  - id: too-quiet
    format: select-line
    body: A failed payment is serious, and should be in the log.
    code: |
      import logging
      logger = logging.getLogger("shop")
      logger.debug("Payment failed")
      logger.warning("Low stock")
    expectedOutput: "Payment failed\nLow stock"
    actualOutput: Low stock
    corrections:
      - { line: 3, code: logger.error("Payment failed") }
    explanation: Choose the level by how serious the event is. `debug()` messages are hidden unless you ask for them.

  - id: compare-the-levels
    format: match-pairs
    body: Each level is a number. The more serious, the higher.
    code: |
      import logging
    pairs:
      - [logging.DEBUG, '10']
      - [logging.INFO, '20']
      - [logging.WARNING, '30']
      - [logging.ERROR, '40']
    explanation: A message appears when its number is at least that of the level you set.
