id: who-is-coming
title: Who is coming?
track: everyday
topic: Text
difficulty: easy
lessonIds: [else-and-elif, return-values, lists]
body: |
  An invitation shows who has said yes. Return its line for the list
  `names`, keeping their order.

  - No names: `Nobody is coming`
  - One: `Ada is coming`
  - Two: `Ada and Raj are coming`
  - Three: `Ada, Raj and Mo are coming`
  - More: the first two names, and a count of the others

  So `["Ada", "Raj", "Mo", "Liv"]` gives
  `Ada, Raj and 2 others are coming`.
starterCode: |
  def describe_guests(names):
solution: |
  def describe_guests(names):
      count = len(names)
      if count == 0:
          return "Nobody is coming"
      if count == 1:
          return f"{names[0]} is coming"
      start = names[0]
      if count > 2:
          start += ", " + names[1]
      end = names[-1]
      if count > 3:
          end = f"{count - 2} others"
      return f"{start} and {end} are coming"
incorrectSolutions:
  - |
    def describe_guests(names):
        count = len(names)
        if count == 0:
            return "Nobody is coming"
        if count == 1:
            return f"{names[0]} is coming"
        start = names[0]
        if count > 2:
            start += ", " + names[1]
        end = names[-1]
        if count > 2:
            end = f"{count - 2} others"
        return f"{start} and {end} are coming"
tests:
  - testCode: |
      print(describe_guests(
          ["Ada", "Raj", "Mo", "Liv"]))
    expectedStdout: Ada, Raj and 2 others are coming
  - testCode: print(describe_guests([]))
    expectedStdout: Nobody is coming
  - testCode: print(describe_guests(["Kit"]))
    expectedStdout: Kit is coming
  - testCode: print(describe_guests(["Zoe", "Ben"]))
    expectedStdout: Zoe and Ben are coming
    hidden: true
  - testCode: |
      print(describe_guests(
          ["Uma", "Eli", "Jo"]))
    expectedStdout: Uma, Eli and Jo are coming
    hidden: true
  - testCode: print(describe_guests(list("ABCDEFG")))
    expectedStdout: A, B and 5 others are coming
    hidden: true
hints:
  - The length of the list decides the shape of the sentence.
  - Check `len(names)` from the smallest case upwards, so that you never read an index that is not there.
  - For four or more, the last part is `f"{len(names) - 2} others"`.
discussion:
  approach: Return early for the two cases that use "is". The others all share one pattern, a start and an end joined by "and", so only those two pieces vary.
  cost: At most three names are read, even if thousands are coming.
  alternative: |
    `match` can describe each shape of list directly.

    ```python
    def describe_guests(names):
        match names:
            case []:
                who = "Nobody is"
            case [a]:
                who = f"{a} is"
            case [a, b]:
                who = f"{a} and {b} are"
            case [a, b, c]:
                who = f"{a}, {b} and {c} are"
            case [a, b, *rest]:
                who = f"{a}, {b} and {len(rest)}"
                who += " others are"
        return who + " coming"
    ```
