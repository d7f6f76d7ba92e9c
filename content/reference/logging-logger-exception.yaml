id: logging-logger-exception
kind: method
topic: Input and output
name: exception
owner: logging.Logger
signature: logger.exception(message)
summary: Inside an `except` block, logs an error with its traceback.
parameters:
  message: The text to log above the traceback.
example:
  code: |
    import logging
    logging.basicConfig(filename="a.log")
    logger = logging.getLogger("till")
    try:
        int("ten")
    except ValueError:
        logger.exception("Bad price")
    with open("a.log") as file:
        print("Traceback" in file.read())
  expectedOutput: 'True'
relatedIds: [logging-get-logger, logging-error, traceback]
stepId: logging/named-loggers
aliases: [log a stack trace]
