id: logging-level-debug
kind: attribute
topic: Input and output
name: DEBUG
owner: logging
signature: logging.DEBUG
summary: The lowest level, which lets every message through.
example:
  code: |
    import logging, sys
    logging.basicConfig(
        level=logging.DEBUG,
        stream=sys.stdout,
    )
    logging.debug("Row 4")
    logging.info("Started")
    logging.warning("Low ink")
  expectedOutput: |
    DEBUG:root:Row 4
    INFO:root:Started
    WARNING:root:Low ink
mistake: In capitals it is a level. The function that logs a message is `logging.debug()`.
relatedIds: [logging-basic-config, logging-debug]
stepId: logging/configure
