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
  - id: office-work
    title: Office work
    lessons:
      - office-csv
      - writing-reports
      - os-and-shutil
      - zip-archives
  - id: web-and-email
    title: Web and email
    lessons:
      - reading-html
      - web-apis
      - composing-email
  - id: tools-for-others
    title: Tools for other people
    lessons:
      - argparse
      - logging
      - context-managers
      - packages
  - id: towards-a-job
    title: Towards a job
    lessons:
      - version-control
      - what-a-job-needs
  - id: files-errors-modules-finale
    title: A program of your own
    lessons:
      - files-errors-modules-program
