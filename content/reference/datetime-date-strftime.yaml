id: datetime-date-strftime
kind: method
topic: Dates and times
name: strftime
owner: datetime.date
signature: birthday.strftime(format)
summary: Writes a date as text in a layout that you choose.
parameters:
  format: 'Text with codes: `%d` day, `%m` month, `%Y` year, `%A` day name, `%B` month name.'
example:
  code: |
    from datetime import date
    trip = date(2031, 5, 17)
    print(trip.strftime("%d/%m/%Y"))
    print(trip.strftime("%A %d %B"))
  expectedOutput: |
    17/05/2031
    Saturday 17 May
relatedIds: [datetime-datetime-strptime, datetime-date-isoformat]
stepId: datetime/dates-as-text
aliases: [format a date, date to string, toLocaleDateString, name of the day, dd/mm/yyyy]
