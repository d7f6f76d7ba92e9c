id: calendar
kind: module
topic: Dates and times
name: calendar
signature: import calendar
summary: Facts about months and years, and printed calendars.
example:
  code: |
    import calendar
    print(calendar.isleap(2032))
    print(calendar.month_name[5])
  expectedOutput: |
    True
    May
relatedIds: [calendar-monthrange, calendar-month, calendar-calendar, datetime]
aliases: [leap year, isleap, month names, day names]
