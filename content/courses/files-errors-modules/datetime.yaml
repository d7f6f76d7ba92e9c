id: datetime
title: datetime
xp: 10
introducedConcepts: [module:datetime]
steps:
  - id: dates-are-objects
    kind: code
    title: Let Python keep the calendar
    body: |
      Months are uneven and some years leap, so never do date sums by hand. The
      `datetime` module has a `date` class, made from a year, a month and a day, in
      that order.

      Dates print as year-month-day, which is called **ISO format**, and
      `date.fromisoformat()` reads it back. An earlier date is "less than" a later one.

      > Add `print(date.today())` and Python will tell you today's date.
    code: |
      from datetime import date

      wedding = date(2027, 6, 19)
      print(wedding)
      print(wedding.month)

      fitting = date.fromisoformat("2027-05-08")
      print(fitting < wedding)
    expectedOutput: |
      2027-06-19
      6
      True

  - id: date-sums
    kind: code
    title: How long until then?
    body: |
      Subtract one date from another and you get a `timedelta`, which is a length of
      time. Its `days` attribute is a plain int.

      You can make one yourself, with `days=` or `weeks=`, and add it to a date to
      travel forwards.
    code: |
      from datetime import date, timedelta

      sown = date(2027, 3, 20)
      picked = date(2027, 7, 4)
      print((picked - sown).days)

      print(sown + timedelta(weeks=2))
    expectedOutput: |
      106
      2027-04-03

  - id: past-the-month-end
    kind: quiz
    title: What happens here?
    code: |
      from datetime import date, timedelta

      sent = date(2026, 12, 30)
      print(sent + timedelta(days=3))
    isOutputPrediction: true
    choices: ['2027-01-02', '2026-12-33', '2026-01-02', ValueError]
    correctIndex: 0
    explanation: One day reaches the 31st, and two more reach 2 January. Python rolls the month and the year over for you.
    choiceExplanations:
      - ''
      - A `date` is always a real day in the calendar.
      - The day and month are right, but that is before the parcel was sent.
      - Asking for `date(2026, 12, 33)` would raise that. Adding days is cleverer.

  - id: reminder-date
    kind: quiz
    format: order-lines
    title: Set a reminder
    body: A book is due two weeks after it is borrowed. Print the day before that.
    leadingCode: |
      from datetime import date, timedelta
    code: |
      day = date(2027, 5, 20)
      day += timedelta(weeks=2)
      alert = day - timedelta(days=1)
      print(alert)
    expectedOutput: '2027-06-02'
    explanation: Adding or subtracting a `timedelta` makes a new date, and takes care of the month's end. `alert` is worked out from `day` as it is at that moment.

  - id: days-overdue
    kind: exercise
    title: How late is the invoice?
    body: |
      Complete `count_overdue(due, paid)`. Both arguments are **strings** in ISO
      format. Return how many days after the due date the invoice was paid, or `0` if
      it was on time or early.

      `count_overdue("2027-01-28", "2027-02-03")` returns `6`.
    starterCode: |
      from datetime import date

      def count_overdue(due, paid):
          # Return a number of days
          pass
    solution: |
      from datetime import date

      def count_overdue(due, paid):
          start = date.fromisoformat(due)
          end = date.fromisoformat(paid)
          return max((end - start).days, 0)
    incorrectSolutions:
      - |
        from datetime import date
        def count_overdue(due, paid):
            start = date.fromisoformat(due)
            return abs((date.fromisoformat(paid) - start).days)
    tests:
      - testCode: |
          print(count_overdue(
              "2027-01-28", "2027-02-03"
          ))
        expectedStdout: '6'
      - testCode: |
          print(count_overdue(
              "2027-05-10", "2027-05-01"
          ))
        expectedStdout: '0'
      - testCode: |
          print(count_overdue(
              "2028-02-28", "2028-03-01"
          ))
        expectedStdout: '2'
        hidden: true
    expectedConcepts:
      anyOf: [library:datetime]
      message: That works. Can you turn both strings into dates, and subtract them?
    hints:
      - Turn both strings into dates, then subtract the due date from the paid date.
      - '`date.fromisoformat(due)` makes a date, and the difference between two dates has a `days` attribute.'
      - An early payment gives a negative number, so return `max((end - start).days, 0)`.

  - id: dates-as-text
    kind: code
    title: Dates as people write them
    body: |
      The module also has a class called `datetime`: a date with a time of day.
      `strptime()` **p**arses one, which means reading it from text. `strftime()`
      **f**ormats one as text, and works on dates too. Both use codes:

      - `%d` day, `%m` month, `%Y` year
      - `%H` hour, `%M` minute
      - `%A` weekday name, `%B` month name
    code: |
      from datetime import datetime

      flight = datetime.strptime(
          "14/08/2027 06:35",
          "%d/%m/%Y %H:%M",
      )
      print(flight)
      print(flight.hour)
      print(flight.strftime("%A %d %B"))
    expectedOutput: |
      2027-08-14 06:35:00
      6
      Saturday 14 August

  - id: month-zero
    kind: quiz
    format: select-line
    title: There is no month 0
    body: This should print the date as day, month and year.
    code: |
      from datetime import date

      day = date(2027, 12, 25)
      pattern = "%d/%M/%Y"
      print(day.strftime(pattern))
    expectedOutput: 25/12/2027
    actualOutput: 25/00/2027
    corrections:
      - { line: 4, code: pattern = "%d/%m/%Y" }
    explanation: Capital `%M` is the minute, which is 0 for a plain date. The month is `%m`.

  - id: day-of-birth
    kind: exercise
    title: Which day were you born?
    body: |
      The program reads a date typed as day/month/year. Print the name of its weekday.
      For `20/07/1969`, print `Sunday`.

      `strptime()` raises a `ValueError` for text that isn't a real date, such as
      `30/02/2001`. In that case, print `No such date`.
    starterCode: |
      from datetime import datetime

      text = input("Date: ")
    solution: |
      from datetime import datetime

      text = input("Date: ")
      try:
          born = datetime.strptime(
              text, "%d/%m/%Y"
          )
      except ValueError:
          print("No such date")
      else:
          print(born.strftime("%A"))
    incorrectSolutions:
      - |
        from datetime import datetime
        try:
            born = datetime.strptime(input(), "%m/%d/%Y")
            print(born.strftime("%A"))
        except ValueError:
            print("No such date")
    tests:
      - { stdin: 20/07/1969, expectedStdout: Sunday }
      - { stdin: 30/02/2001, expectedStdout: No such date }
      - { stdin: 29/02/2000, expectedStdout: Tuesday, hidden: true }
    hints:
      - Parse the text inside a `try`. If that works, format the result as a weekday.
      - '`datetime.strptime(text, "%d/%m/%Y")` reads the date.'
      - 'Print `born.strftime("%A")`, and put the other message under `except ValueError:`.'

cards:
  - id: days-between
    stepId: date-sums
    front: How do you get the number of days from the date `start` to the date `end`?
    back: '`(end - start).days`'
  - id: add-days
    stepId: date-sums
    front: How do you get the date 30 days after `sent`?
    back: '`sent + timedelta(days=30)`'
  - id: parse-or-format
    stepId: dates-as-text
    front: What is the difference between `strptime()` and `strftime()`?
    back: '`strptime()` parses text into a datetime. `strftime()` formats a date or datetime as text.'
