id: logging-basic-config
kind: function
topic: Input and output
name: basicConfig
owner: logging
signature: logging.basicConfig(level=WARNING, format=..., filename=None, stream=None)
summary: Chooses which messages are logged, how they look and where they go.
parameters:
  level=WARNING: The least serious level to keep.
  format=...: The layout, with placeholders such as `%(asctime)s`, `%(levelname)s` and `%(message)s`.
  filename=None: A file to add to, in place of the screen.
  stream=None: Where to write if there is no `filename`, such as `sys.stdout`.
example:
  code: |
    import logging, sys
    logging.basicConfig(
        level=logging.INFO,
        format="> %(message)s",
        stream=sys.stdout,
    )
    logging.info("Started")
    logging.basicConfig(
        filename="job.log", force=True
    )
    logging.info("Only in the file")
  expectedOutput: '> Started'
mistake: Call it before the first message. After that it does nothing, unless you pass `force=True`.
relatedIds: [logging, logging-get-logger]
stepId: logging/configure
aliases: [log to a file, log level, log format]
