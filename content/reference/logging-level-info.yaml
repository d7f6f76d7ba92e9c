id: logging-level-info
kind: attribute
topic: Input and output
name: INFO
owner: logging
signature: logging.INFO
summary: The level that shows routine events, and hides only `debug()` messages.
example:
  code: |
    import logging, sys
    logging.basicConfig(
        level=logging.INFO,
        stream=sys.stdout,
    )
    logging.debug("Row 4")
    logging.info("Started")
    logging.warning("Low ink")
  expectedOutput: |
    INFO:root:Started
    WARNING:root:Low ink
mistake: In capitals it is a level. The function that logs a message is `logging.info()`.
relatedIds: [logging-basic-config, logging-info]
stepId: logging/configure
