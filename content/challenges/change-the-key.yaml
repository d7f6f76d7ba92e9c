id: change-the-key
title: Change the key
track: everyday
topic: Text
difficulty: hard
lessonIds: [split-and-join, searching-and-summing, list-comprehensions]
body: |
  A song is too low to sing. Return `line` with every chord in square
  brackets moved `steps` notes up, or down if negative. The notes go
  round in a circle:

  `C C# D D# E F F# G G# A A# B`

  A chord starts with a note. A `b` after its letter means one note
  lower, so `Bb` is `A#`. Always write results with the names above.
  Keep whatever follows the note, such as `m7`, except that a note after
  `/` moves too. Lyrics do not change.

  `"[Am]Come [G/B]home"` with `2` gives `"[Bm]Come [A/C#]home"`.
starterCode: |
  def change_key(line, steps):
solution: |
  NOTES = """C C# D D# E F
  F# G G# A A# B""".split()

  def move_note(part, steps):
      index = NOTES.index(part[0]) + steps
      rest = part[1:]
      if rest.startswith("#"):
          index += 1
          rest = rest[1:]
      elif rest.startswith("b"):
          index -= 1
          rest = rest[1:]
      return NOTES[index % 12] + rest

  def change_key(line, steps):
      result, *pieces = line.split("[")
      for piece in pieces:
          chord, lyric = piece.split("]")
          moved = "/".join([
              move_note(part, steps)
              for part in chord.split("/")
          ])
          result += f"[{moved}]{lyric}"
      return result
incorrectSolutions:
  - |
    NOTES = """C C# D D# E F
    F# G G# A A# B""".split()

    def move_note(part, steps):
        index = NOTES.index(part[0]) + steps
        rest = part[1:]
        if rest.startswith("#"):
            index += 1
            rest = rest[1:]
        elif rest.startswith("b"):
            index -= 1
            rest = rest[1:]
        return NOTES[index] + rest

    def change_key(line, steps):
        result, *pieces = line.split("[")
        for piece in pieces:
            chord, lyric = piece.split("]")
            moved = "/".join([
                move_note(part, steps)
                for part in chord.split("/")
            ])
            result += f"[{moved}]{lyric}"
        return result
tests:
  - testCode: |
      print(change_key("[Am]Come [G/B]home",
          2))
    expectedStdout: '[Bm]Come [A/C#]home'
  - testCode: |
      print(change_key("A [C]Big [F#m7]Day",
          -1))
    expectedStdout: A [B]Big [Fm7]Day
  - testCode: print(change_key("[Bb]Oh [Ebm]no", 0))
    expectedStdout: '[A#]Oh [D#m]no'
  - testCode: print(change_key("Chorus A/B", 5))
    expectedStdout: Chorus A/B
    hidden: true
  - testCode: |
      print(change_key("[Bm7b5][Dsus4/F#]",
          15))
    expectedStdout: '[Dm7b5][Fsus4/A]'
    hidden: true
  - testCode: |
      print(change_key("[Cb]La [E7/Ab]la",
          -14))
    expectedStdout: '[A]La [D7/F#]la'
    hidden: true
hints:
  - 'There are two jobs: finding the chords, and moving one note. Give each its own function.'
  - Turn a note into its index in a list, adjust it for `#` or `b`, and wrap with `% 12`. Splitting on `[`, `]` and `/` finds the parts.
  - The moved part is `NOTES[(index + steps) % 12] + rest`, where `rest` is the text after the note.
discussion:
  approach: Names are awkward to calculate with, so turn each into a number and back. Building a new line, instead of replacing inside the old one, ensures that no chord is moved twice.
  cost: Each chord needs one look through twelve notes, so the time grows with the length of the line.
  alternative: |
    `re.sub` accepts a function. This pattern finds a note that follows
    `[` or `/` and is still inside brackets.

    ```python
    import re

    NOTES = """C C# D D# E F
    F# G G# A A# B""".split()
    SHIFTS = {"#": 1, "b": -1, "": 0}
    NOTE = (r"(?<=[/\[])([A-G])([#b]?)"
            r"(?=[^\[]*\])")

    def change_key(line, steps):
        def move_note(match):
            index = NOTES.index(match[1])
            index += SHIFTS[match[2]] + steps
            return NOTES[index % 12]
        return re.sub(NOTE, move_note, line)
    ```
