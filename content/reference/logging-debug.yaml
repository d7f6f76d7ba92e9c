id: logging-debug
kind: function
topic: Input and output
name: debug
owner: logging
signature: logging.debug(message)
summary: Logs a detail that helps to track down a bug.
parameters:
  message: The text to log.
example:
  code: |
    import logging
    logging.basicConfig(level="DEBUG")
    logging.debug("Row 4 is empty")
  expectedOutput: DEBUG:root:Row 4 is empty
mistake: It is hidden unless you lower the level with `basicConfig()`.
relatedIds: [logging-info, logging-basic-config]
stepId: logging/levels
aliases: [logger.debug]
