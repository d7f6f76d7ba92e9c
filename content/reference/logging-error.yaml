id: logging-error
kind: function
topic: Input and output
name: error
owner: logging
signature: logging.error(message)
summary: Logs that something has failed.
parameters:
  message: The text to log.
example:
  code: |
    import logging
    logging.error("Cannot save")
  expectedOutput: ERROR:root:Cannot save
relatedIds: [logging-logger-exception, logging-basic-config]
stepId: logging/levels
aliases: [logger.error]
