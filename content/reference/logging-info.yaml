id: logging-info
kind: function
topic: Input and output
name: info
owner: logging
signature: logging.info(message)
summary: Logs a routine event.
parameters:
  message: The text to log.
example:
  code: |
    import logging
    logging.basicConfig(level="INFO")
    logging.info("Backup started")
  expectedOutput: INFO:root:Backup started
mistake: It is hidden unless you lower the level with `basicConfig()`.
relatedIds: [logging-warning, logging-basic-config]
stepId: logging/levels
aliases: [logger.info]
