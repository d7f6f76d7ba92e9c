id: files-errors-modules
order: 5
title: Files, Errors & Modules
topics: Read, write, recover, import
summary: Work with files, recover from errors and use the standard library.
modules:
  - id: exceptions
    title: Exceptions
    lessons:
      - reading-tracebacks
      - try-and-except
      - several-exceptions
      - else-and-finally
      - raise
      - custom-exceptions
  - id: files
    title: Files
    lessons:
      - reading-a-file
      - line-by-line
      - writing-and-appending
      - missing-files-and-encodings
      - pathlib
      - csv
      - json
  - id: modules
    title: Modules
    lessons:
      - import
      - own-module
      - math-and-statistics
      - datetime
      - collections
      - regular-expressions
      - testing-your-code
      - moving-to-a-computer
      - files-errors-modules-checkpoint
