id: logging
kind: module
topic: Input and output
name: logging
signature: import logging
summary: Records messages about a running program, by how serious they are.
example:
  code: |
    import logging
    logging.info("Started")
    logging.warning("Low ink")
  expectedOutput: WARNING:root:Low ink
mistake: Unless you set a lower level, `debug()` and `info()` messages are hidden.
relatedIds: [logging-basic-config, logging-info, logging-warning, logging-get-logger, print]
stepId: logging/levels
aliases: [logger, log messages, console.warn, log4j, debug messages]
