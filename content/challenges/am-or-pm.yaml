id: am-or-pm
title: From am and pm
track: everyday
topic: Dates and times
difficulty: easy
lessonIds: [formatting-numbers, testing-text, return-values]
body: |
  People type times in all sorts of ways. Return `text` as `HH:MM` on
  the 24-hour clock.

  It has an hour from 1 to 12, perhaps a `:` or `.` and two digits of
  minutes, then `am` or `pm`. Ignore case and spaces. `12am` is
  midnight, `00:00`, and `12pm` is noon.

  `"7.30 PM"` gives `"19:30"`.

  To pad a number with a zero, use `:02`, so that `f"{5:02}"` gives
  `05`.
starterCode: |
  def convert_time(text):
solution: |
  def convert_time(text):
      text = text.lower().replace(" ", "")
      clock = text[:-2].replace(".", ":")
      if ":" not in clock:
          clock += ":00"
      hour = int(clock[:-3]) % 12
      if text.endswith("pm"):
          hour += 12
      return f"{hour:02}:{clock[-2:]}"
incorrectSolutions:
  - |
    def convert_time(text):
        text = text.lower().replace(" ", "")
        clock = text[:-2].replace(".", ":")
        if ":" not in clock:
            clock += ":00"
        hour = int(clock[:-3])
        if text.endswith("pm"):
            hour += 12
        return f"{hour:02}:{clock[-2:]}"
tests:
  - testCode: print(convert_time("7.30 PM"))
    expectedStdout: '19:30'
  - testCode: print(convert_time("9am"))
    expectedStdout: '09:00'
  - testCode: print(convert_time("12:05am"))
    expectedStdout: '00:05'
  - testCode: print(convert_time(" 12 pm "))
    expectedStdout: '12:00'
    hidden: true
  - testCode: print(convert_time("11:59Pm"))
    expectedStdout: '23:59'
    hidden: true
hints:
  - 'Tidy the text into one shape first: no spaces, lower case, and always a colon and minutes.'
  - Slice from the end, because the hour may have one digit or two.
  - Take `int(clock[:-3]) % 12`, then add 12 for `pm`.
discussion:
  approach: Making varied input uniform first is called normalising, and it leaves only one case to convert. `% 12` turns twelve into zero, which fixes noon and midnight together.
  cost: The text is only a few characters, and each step reads it once.
  alternative: |
    Once the text is tidy, `strptime` can read it: `%I` is a 12-hour hour
    and `%p` is am or pm.

    ```python
    from datetime import datetime

    def convert_time(text):
        text = text.replace(" ", "")
        text = text.replace(".", ":")
        form = "%I:%M%p" if ":" in text else "%I%p"
        time = datetime.strptime(text, form)
        return f"{time:%H:%M}"
    ```
