id: one-timeline
title: One timeline from many servers
track: work
topic: Logs
difficulty: hard
lessonIds: [sorting, datetime]
body: |
  Write `merge_logs(logs)`, given a dictionary from server names to lists
  of lines. An entry looks like this:

  ```output
  2026-05-01 10:30 +02:00 Slow
  ```

  The `+02:00` means two hours ahead of universal time, UTC, and a `-`
  means behind. Any lines after it that start with a space belong to that
  entry. Skip empty lines.

  Return one list of lines, with the entries in UTC order. Break ties by
  server name, then by original order. Extra lines stay unchanged under
  their entry.

  Rewrite each first line with the UTC time and the server. From `rome`,
  this entry becomes:

  ```output
  2026-05-01 08:30 rome Slow
  ```
starterCode: |
  def merge_logs(logs):
solution: |
  from datetime import datetime, timedelta

  FORMAT = "%Y-%m-%d %H:%M"

  def get_utc(line):
      local = datetime.strptime(
          line[:16], FORMAT
      )
      offset = timedelta(
          hours=int(line[18:20]),
          minutes=int(line[21:23]),
      )
      if line[17] == "-":
          offset = -offset
      return (local - offset).strftime(FORMAT)

  def merge_logs(logs):
      entries = []
      for server in sorted(logs):
          for line in logs[server]:
              if line.startswith(" "):
                  entries[-1].append(line)
              elif line:
                  utc = get_utc(line)
                  text = line[24:]
                  entries.append(
                      [f"{utc} {server} {text}"]
                  )
      entries.sort(key=lambda e: e[0][:16])
      merged = []
      for entry in entries:
          merged.extend(entry)
      return merged
incorrectSolutions:
  - |
    from datetime import datetime, timedelta

    FORMAT = "%Y-%m-%d %H:%M"

    def get_utc(line):
        local = datetime.strptime(
            line[:16], FORMAT
        )
        offset = timedelta(
            hours=int(line[18:20]),
            minutes=int(line[21:23]),
        )
        if line[17] == "-":
            offset = -offset
        return (local - offset).strftime(FORMAT)

    def merge_logs(logs):
        entries = []
        for server in sorted(logs):
            for line in logs[server]:
                if line.startswith(" "):
                    entries[-1].append(line)
                elif line:
                    utc = get_utc(line)
                    text = line[24:]
                    entries.append(
                        [f"{utc} {server} {text}"]
                    )
        entries.sort()
        merged = []
        for entry in entries:
            merged.extend(entry)
        return merged
  - |
    from datetime import datetime, timedelta

    FORMAT = "%Y-%m-%d %H:%M"

    def get_utc(line):
        local = datetime.strptime(
            line[:16], FORMAT
        )
        offset = timedelta(
            hours=int(line[18:20]),
            minutes=int(line[21:23]),
        )
        if line[17] == "-":
            offset = -offset
        return (local + offset).strftime(FORMAT)

    def merge_logs(logs):
        entries = []
        for server in sorted(logs):
            for line in logs[server]:
                if line.startswith(" "):
                    entries[-1].append(line)
                elif line:
                    utc = get_utc(line)
                    text = line[24:]
                    entries.append(
                        [f"{utc} {server} {text}"]
                    )
        entries.sort(key=lambda e: e[0][:16])
        merged = []
        for entry in entries:
            merged.extend(entry)
        return merged
tests:
  - testCode: |
      lines = merge_logs({
          "rome": [
              "2026-05-01 10:30 +02:00 Slow",
          ],
          "hull": [
              "2026-05-01 09:45 +01:00 Down",
          ],
      })
      print("\n".join(lines) or "(none)")
    expectedStdout: |
      2026-05-01 08:30 rome Slow
      2026-05-01 08:45 hull Down
  - testCode: |
      lines = merge_logs({
          "db": [
              "2026-05-01 08:00 +00:00 Crash",
              "  in save_order", "",
              "  disk full",
              "2026-05-01 08:02 +00:00 Up",
          ],
          "web": [
              "2026-05-01 08:01 +00:00 No db",
          ],
      })
      print("\n".join(lines) or "(none)")
    expectedStdout: |
      2026-05-01 08:00 db Crash
        in save_order
        disk full
      2026-05-01 08:01 web No db
      2026-05-01 08:02 db Up
  - testCode: |
      lines = merge_logs({"web": []})
      print("\n".join(lines) or "(none)")
    expectedStdout: (none)
  - testCode: |
      lines = merge_logs({
          "a": [
              "2026-12-31 21:00 -03:30 Late",
          ],
          "b": [
              "2027-01-01 09:00 +10:45 Early",
          ],
      })
      print("\n".join(lines) or "(none)")
    expectedStdout: |
      2026-12-31 22:15 b Early
      2027-01-01 00:30 a Late
    hidden: true
  - testCode: |
      lines = merge_logs({
          "a": [
              "2026-05-01 06:00 +00:00 Up",
          ],
          "b": [
              "2026-05-01 06:05 +00:00 Error",
              " no route",
          ],
      })
      print("\n".join(lines) or "(none)")
    expectedStdout: |
      2026-05-01 06:00 a Up
      2026-05-01 06:05 b Error
       no route
    hidden: true
  - testCode: |
      lines = merge_logs({
          "z": [
              "2026-05-01 07:00 +00:00 Stop",
              "2026-05-01 07:00 +00:00 Go",
          ],
          "m": [
              "2026-05-01 08:00 +01:00 Wait",
          ],
      })
      print("\n".join(lines) or "(none)")
    expectedStdout: |
      2026-05-01 07:00 m Wait
      2026-05-01 07:00 z Stop
      2026-05-01 07:00 z Go
    hidden: true
hints:
  - Sort whole entries, not lines. Gather each entry's lines into a small list first.
  - UTC is the local time **minus** the offset. The sign applies to the offset's minutes as well as its hours.
  - Read the servers in `sorted()` order, then sort the entries with a key of the UTC time alone. Ties keep their order.
discussion:
  approach: Python's sort is stable, which means that equal items stay in the order they had. Reading the servers alphabetically and sorting only by time therefore settles both tie rules. Year-first timestamps sort correctly as text.
  cost: Sorting is O(n log n), so twice the entries take a little over twice the time.
  alternative: |
    The `%z` code reads the offset, and `astimezone()` converts to another
    zone.

    ```python
    from datetime import UTC, datetime

    FORMAT = "%Y-%m-%d %H:%M"

    def merge_logs(logs):
        rows = []
        for server, lines in logs.items():
            for line in filter(None, lines):
                if line[0] != " ":
                    utc = datetime.strptime(
                        line[:23], FORMAT + " %z"
                    ).astimezone(UTC)
                    line = (
                        f"{utc:{FORMAT}} {server}"
                        + line[23:]
                    )
                rows.append((utc, server, line))
        rows.sort(key=lambda row: row[:2])
        return (row[2] for row in rows)
    ```
