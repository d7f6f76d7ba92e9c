id: logging-level-warning
kind: attribute
topic: Input and output
name: WARNING
owner: logging
signature: logging.WARNING
summary: The starting level, which shows only warnings and worse.
example:
  code: |
    import logging, sys
    logging.basicConfig(
        level=logging.WARNING,
        stream=sys.stdout,
    )
    logging.debug("Row 4")
    logging.info("Started")
    logging.warning("Low ink")
  expectedOutput: |
    WARNING:root:Low ink
mistake: In capitals it is a level. The function that logs a message is `logging.warning()`.
relatedIds: [logging-basic-config, logging-warning]
stepId: logging/configure
