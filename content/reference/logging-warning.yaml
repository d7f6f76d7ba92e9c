id: logging-warning
kind: function
topic: Input and output
name: warning
owner: logging
signature: logging.warning(message)
summary: Logs something unexpected that the program can get past.
parameters:
  message: The text to log.
example:
  code: |
    import logging
    logging.warning("Low ink")
  expectedOutput: WARNING:root:Low ink
relatedIds: [logging-error, logging-basic-config]
stepId: logging/levels
aliases: [logger.warning]
