id: mixed-date-styles
title: A column of mixed dates
track: work
topic: Cleaning data
difficulty: medium
lessonIds: [try-and-except, datetime]
body: |
  Four people have typed dates into one column. Write `clean_date(text)`
  to return the date as `YYYY-MM-DD`. These styles all mean 3 April 2026,
  and give `"2026-04-03"`:

  - `2026-04-03`
  - `03/04/2026` or `3.4.2026`
  - `3 Apr 2026` or `3 April 2026`

  Years have four digits. Days and months may have a leading zero or not.
  Ignore capitals, and spaces at either end.

  Return `None` for any other style, or for a date that doesn't exist.
starterCode: |
  def clean_date(text):
solution: |
  from datetime import datetime

  FORMATS = [
      "%Y-%m-%d", "%d/%m/%Y", "%d.%m.%Y",
      "%d %b %Y", "%d %B %Y",
  ]

  def clean_date(text):
      for date_format in FORMATS:
          try:
              day = datetime.strptime(
                  text.strip(), date_format
              )
          except ValueError:
              continue
          return day.strftime("%Y-%m-%d")
      return None
incorrectSolutions:
  - |
    from datetime import datetime

    FORMATS = [
        "%Y-%m-%d", "%m/%d/%Y", "%d.%m.%Y",
        "%d %b %Y", "%d %B %Y",
    ]

    def clean_date(text):
        for date_format in FORMATS:
            try:
                day = datetime.strptime(
                    text.strip(), date_format
                )
            except ValueError:
                continue
            return day.strftime("%Y-%m-%d")
        return None
tests:
  - testCode: print(clean_date("03/04/2026"))
    expectedStdout: '2026-04-03'
  - testCode: print(clean_date(" 9 SEP 2025 "))
    expectedStdout: '2025-09-09'
  - testCode: print(clean_date("31/04/2026"))
    expectedStdout: None
  - testCode: print(clean_date("29.2.2028"))
    expectedStdout: '2028-02-29'
    hidden: true
  - testCode: print(clean_date("17 january 2027"))
    expectedStdout: '2027-01-17'
    hidden: true
  - testCode: print(clean_date("2026-7-05"))
    expectedStdout: '2026-07-05'
    hidden: true
  - testCode: print(clean_date("12/25/2026"))
    expectedStdout: None
    hidden: true
  - testCode: print(clean_date("next Friday"))
    expectedStdout: None
    hidden: true
hints:
  - You needn't work out which style it is. Try each in turn until one fits.
  - '`datetime.strptime()` raises `ValueError` when the text doesn''t fit. `%b` is a short month name, and `%B` a full one.'
  - 'Loop over a list of formats such as `"%d %b %Y"`, with `except ValueError: continue` inside the loop.'
discussion:
  approach: The styles are data in a list, so a new one needs no new logic. `strptime()` also knows the calendar, and refuses 31 April for you.
  cost: At most five attempts for each date, however long the column is.
  alternative: |
    `contextlib.suppress()` is a shorter way to say "ignore this exception
    and carry on".

    ```python
    from contextlib import suppress
    from datetime import datetime

    def clean_date(text):
        for style in (
            "%Y-%m-%d", "%d/%m/%Y",
            "%d.%m.%Y", "%d %b %Y", "%d %B %Y",
        ):
            with suppress(ValueError):
                return datetime.strptime(
                    text.strip(), style
                ).date().isoformat()
    ```
