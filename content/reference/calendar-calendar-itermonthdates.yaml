id: calendar-calendar-itermonthdates
kind: method
topic: Dates and times
name: itermonthdates
owner: calendar.Calendar
signature: planner.itermonthdates(year, month)
summary: Gives every date in the weeks that a month touches.
parameters:
  year: The year, in full.
  month: From 1 to 12.
example:
  code: |
    from calendar import Calendar
    dates = Calendar().itermonthdates(
        2031, 5)
    print(next(dates))
  expectedOutput: '2031-04-28'
mistake: It includes the neighbouring months' days that fill the first and last week.
relatedIds: [calendar-calendar, calendar-monthrange]
aliases: [every date in a month, loop over a month]
