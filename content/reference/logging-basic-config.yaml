id: logging-basic-config
kind: function
topic: Input and output
name: basicConfig
owner: logging
signature: logging.basicConfig(level=WARNING, format=..., filename=None)
summary: Chooses which messages are logged, how they look and where they go.
parameters:
  level=WARNING: The least serious level to keep.
  format=...: The layout, with placeholders such as `%(asctime)s`, `%(levelname)s` and `%(message)s`.
  filename=None: A file to add to, in place of the screen.
example:
  code: |
    import logging
    logging.basicConfig(
        level=logging.INFO,
        format="> %(message)s",
        filename="job.log",
    )
    logging.info("Started")
    with open("job.log") as file:
        print(file.read())
  expectedOutput: '> Started'
mistake: Call it before the first message. After that it does nothing, unless you pass `force=True`.
relatedIds: [logging, logging-get-logger]
stepId: logging/configure
aliases: [log to a file, log level, log format]
