id: datetime
items:
  - id: due-in-a-fortnight
    format: fill-gaps
    body: The book is due two weeks after it is lent.
    code: |
      import datetime as dt
      lent = dt.date(2026, 3, 25)
      loan = dt.____(____=2)
      print(lent + loan)
    answer: [timedelta, weeks]
    distractors: [date, days, months]
    expectedOutput: '2026-04-08'
    explanation: A `timedelta` is a length of time. Add it to a date, and Python deals with the end of the month.

  - id: parse-add-format
    format: order-lines
    body: Print the day and month of the next day.
    leadingCode: |
      import datetime as dt
      day = "2026-06-30"
    code: |
      day = dt.date.fromisoformat(day)
      day += dt.timedelta(days=1)
      day = day.strftime("%d/%m")
      print(day)
    expectedOutput: 01/07
    explanation: Date sums work only on dates. Parse the text first, and turn it back into text last.

  - id: day-and-month-swapped
    format: select-line
    body: The party is on 4 July. This should print its month.
    code: |
      from datetime import date
      party = date(2026, 4, 7)
      month = party.strftime("%B")
      print(month)
    expectedOutput: July
    actualOutput: April
    corrections:
      - {line: 2, code: 'party = date(2026, 7, 4)'}
    explanation: '`date()` takes the biggest unit first: year, month, day.'

  - id: sums-with-dates
    format: match-pairs
    code: |
      from datetime import date
      a = date(2026, 1, 30)
      b = date(2026, 2, 4)
    pairs:
      - [(b - a).days, '5']
      - [b.day - a.day, '-26']
      - [b.month, '2']
      - [a + b, TypeError]
    explanation: Subtracting dates counts the real days between them, while `.day` is only the day of the month. Two dates can't be added.
