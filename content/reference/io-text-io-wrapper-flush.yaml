id: io-text-io-wrapper-flush
kind: method
topic: Files
name: flush
owner: io.TextIOWrapper
signature: file.flush()
summary: Passes on any writing that Python is holding back, without closing.
example:
  code: |
    from pathlib import Path
    log = Path("log.txt")
    with open(log, "w") as file:
        file.write("Ran 5 km")
        file.flush()
        print(log.read_text())
  expectedOutput: Ran 5 km
relatedIds: [io-text-io-wrapper-write, io-text-io-wrapper-close]
aliases: [fflush, write now, empty the buffer]
