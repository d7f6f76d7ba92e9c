id: calendar-calendar
kind: class
topic: Dates and times
name: Calendar
owner: calendar
signature: Calendar(firstweekday=0)
summary: Arranges the days of a month into whole weeks.
parameters:
  firstweekday=0: The day that starts a week, from 0 for Monday to 6 for Sunday.
example:
  code: |
    from calendar import Calendar
    planner = Calendar(firstweekday=6)
    print(list(planner.iterweekdays()))
  expectedOutput: '[6, 0, 1, 2, 3, 4, 5]'
relatedIds: [calendar-calendar-itermonthdates, calendar-monthrange]
aliases: [weeks of a month, calendar grid]
