id: fire-drill-roll-call
title: Who is still inside?
track: work
topic: Logs
difficulty: easy
lessonIds: [split-and-join, sets]
body: |
  The fire alarm has gone off, and the warden needs a list. Write
  `find_inside(lines, alarm)`.

  Each line of the door log is a time, `IN` or `OUT`, and a name, such as
  `"08:55 IN Mary Ann"`. The lines are in time order. Ignore those later
  than `alarm`, but count any at that very minute.

  Return the names, in any order, of everyone whose latest line says `IN`.
  People forget to swipe, so an `OUT` may have no `IN`, and either can
  repeat.

  With `["08:00 IN Al", "08:30 IN Bo", "09:00 OUT Al"]` and `"10:00"`,
  only `Bo` is inside.
starterCode: |
  def find_inside(lines, alarm):
solution: |
  def find_inside(lines, alarm):
      inside = set()
      for line in lines:
          time, action, *words = line.split()
          if time > alarm:
              break
          name = " ".join(words)
          if action == "IN":
              inside.add(name)
          else:
              inside.discard(name)
      return inside
incorrectSolutions:
  - |
    def find_inside(lines, alarm):
        inside = set()
        for line in lines:
            time, action, *words = line.split()
            if time > alarm:
                break
            name = " ".join(words)
            if action == "IN":
                inside.add(name)
            else:
                inside.remove(name)
        return inside
tests:
  - testCode: |
      names = find_inside(
          [
              "08:00 IN Al", "08:30 IN Bo",
              "09:00 OUT Al",
          ],
          "10:00",
      )
      print(sorted(names))
    expectedStdout: '[''Bo'']'
  - testCode: |
      names = find_inside(
          [
              "08:55 IN Mary Ann",
              "12:01 OUT Mary Ann",
          ],
          "12:00",
      )
      print(sorted(names))
    expectedStdout: '[''Mary Ann'']'
  - testCode: |
      names = find_inside(
          ["07:00 OUT Cy"],
          "09:00",
      )
      print(sorted(names))
    expectedStdout: '[]'
  - testCode: |
      names = find_inside(
          [
              "08:00 IN Di", "08:10 IN Di",
              "09:00 OUT Di", "09:00 IN Ed",
          ],
          "09:00",
      )
      print(sorted(names))
    expectedStdout: '[''Ed'']'
    hidden: true
  - testCode: |
      names = find_inside(
          [
              "08:00 IN Jo", "08:05 OUT Jo",
              "08:06 OUT INES",
              "08:20 IN Jo",
              "08:21 IN Jo Li",
          ],
          "13:00",
      )
      print(sorted(names))
    expectedStdout: '[''Jo'', ''Jo Li'']'
    hidden: true
  - testCode: |
      names = find_inside([], "09:00")
      print(sorted(names))
    expectedStdout: '[]'
    hidden: true
hints:
  - Replay the morning line by line, keeping track of who is inside, and stop at the alarm.
  - Use a set. Times such as `"08:55"` compare correctly as strings.
  - Call `add(name)` for `IN` and `discard(name)` for `OUT`. Unlike `remove()`, it doesn't mind a missing name.
discussion:
  approach: 'Replaying a log rebuilds the state at any moment. A set forgives both kinds of missed swipe: adding twice changes nothing, and so does discarding someone who isn''t there.'
  cost: One step for each line up to the alarm.
  alternative: |
    Or record each person's latest action in a dictionary. `split(" ", 2)`
    stops after two cuts, so a name keeps its spaces.

    ```python
    def find_inside(lines, alarm):
        actions = {}
        for line in lines:
            time, word, name = line.split(" ", 2)
            if time <= alarm:
                actions[name] = word
        return [
            name for name in actions
            if actions[name] == "IN"
        ]
    ```
