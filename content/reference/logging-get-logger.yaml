id: logging-get-logger
kind: function
topic: Input and output
name: getLogger
owner: logging
signature: logging.getLogger(name)
summary: Returns the logger with a name, which has `info()`, `warning()` and the rest.
parameters:
  name: Usually `__name__`, the module's name.
example:
  code: |
    import logging
    logging.basicConfig()
    logger = logging.getLogger("till")
    logger.warning("Low on change")
  expectedOutput: WARNING:till:Low on change
relatedIds: [logging-basic-config, logging-logger-exception]
stepId: logging/named-loggers
aliases: [named logger]
