id: number-bases
title: Number bases
xp: 10
introducedConcepts: [builtin:bin, builtin:hex]
steps:
  - id: place-values
    kind: text
    title: Counting with two digits
    body: |
      In 305, each place is worth ten times the one to its right. That is
      **base** 10.

      Computers use base 2, or **binary**. Its only digits are 0 and 1, called
      **bits**, and each place is worth twice the one to its right. So binary
      1101 is 8 + 4 + 1, which is 13.

      ```diagram
      kind: table
      code: |
        places = [8, 4, 2, 1]
        bits = [int(bit) for bit in f"{13:b}"]
      value: '[(place, bit, place * bit) for place, bit in zip(places, bits)]'
      columns: [Place, Bit, Worth]
      highlightColumns: [2]
      ```

      **Hexadecimal**, or hex, is base 16. After 9, it uses `a` to `f` for ten
      to fifteen. You may have seen it in colours, such as `#ff8800`.

  - id: there-and-back
    kind: code
    title: There and back
    body: |
      `bin()` and `hex()` write a number as a string, with `0b` or `0x` in
      front to show the base.

      For the digits alone, use `b` or `x` in an f-string. `02x` pads with
      zeros to two digits.

      To read such a string, give `int()` the base as a second argument.
    code: |
      print(bin(13), hex(255))
      print(f"{13:b} {10:02x}")

      print(int("1101", 2))
      print(int("ff", 16))
    expectedOutput: |
      0b1101 0xff
      1101 0a
      13
      255

  - id: same-digits
    kind: quiz
    format: match-pairs
    title: Same digits, different base
    pairs:
      - ['int("11", 2)', '3']
      - ['int("11", 16)', '17']
      - [int("11"), '11']
      - ['int("12", 2)', ValueError]
    explanation: '`11` means one of the base, plus one. Binary has no digit 2.'

  - id: read-a-colour
    kind: exercise
    title: Read a colour
    body: |
      After its `#`, a web colour has two hex digits each for red, green and
      blue. Complete `read_colour` to return the three as a tuple of numbers.

      `read_colour("#ff8000")` returns `(255, 128, 0)`.
    starterCode: |
      def read_colour(text):
          # Convert each pair of digits
    solution: |
      def read_colour(text):
          red = int(text[1:3], 16)
          green = int(text[3:5], 16)
          blue = int(text[5:], 16)
          return red, green, blue
    otherSolutions:
      - |
        def read_colour(text):
            return tuple(bytes.fromhex(text[1:]))
    incorrectSolutions:
      - |
        def read_colour(text):
            red = int(text[1:3], 16)
            green = int(text[2:4], 16)
            blue = int(text[5:], 16)
            return red, green, blue
    tests:
      - testCode: print(read_colour("#ff8000"))
        expectedStdout: (255, 128, 0)
      - testCode: print(read_colour("#0a0b0c"))
        expectedStdout: (10, 11, 12)
      - testCode: print(read_colour("#1234EF"))
        expectedStdout: (18, 52, 239)
        hidden: true
    hints:
      - Slice out each pair of digits. The `#` is at index 0.
      - '`int(pair, 16)` reads a pair as hex.'
      - Start with `red = int(text[1:3], 16)`.

  - id: digit-by-digit
    kind: code
    title: Any base you like
    body: |
      To write a number in any base, keep dividing by the base. Each remainder
      is a digit, starting from the **right**, so put each new one in front.

      > Change `base` to 8, and then to 10. Any higher, and you need letters
      > for the extra digits.
    code: |
      number, base = 13, 2
      text = ""
      while number > 0:
          number, digit = divmod(number, base)
          text = str(digit) + text
          print(text, "with", number, "to go")
    expectedOutput: |
      1 with 6 to go
      01 with 3 to go
      101 with 1 to go
      1101 with 0 to go

  - id: read-the-bits
    kind: quiz
    format: fill-gaps
    title: And back again
    body: |
      To read digits from the left, multiply what you have by the base, then
      add the next digit. Read this binary number.
    code: |
      value = ____
      for bit in "110":
          value = value * ____
          value += ____
      print(value)
    answer: ['0', '2', int(bit)]
    distractors: ['10', bit]
    expectedOutput: '6'
    explanation: 'Each new digit moves the earlier ones up a place: 1, then 3, then 6.'

  - id: booking-codes
    kind: exercise
    title: Short booking codes
    body: |
      A hotel shortens its booking numbers by writing them in base 20. Its
      digits are in `DIGITS`, so `B` is 0, `C` is 1 and `Z` is 19.

      Write `make_code(number)` to return the code, and `read_code(code)` to
      return the number.

      41 is two twenties and one, so its code is `"DC"`. The code for 0 is
      `"B"`.
    starterCode: |
      DIGITS = "BCDFGHJKLMNPQRSTVWXZ"

      # Define both functions here
    solution: |
      DIGITS = "BCDFGHJKLMNPQRSTVWXZ"

      def make_code(number):
          if number == 0:
              return DIGITS[0]
          code = ""
          while number > 0:
              number, digit = divmod(number, 20)
              code = DIGITS[digit] + code
          return code

      def read_code(code):
          number = 0
          for char in code:
              digit = DIGITS.index(char)
              number = number * 20 + digit
          return number
    otherSolutions:
      - |
        DIGITS = "BCDFGHJKLMNPQRSTVWXZ"

        def make_code(number):
            rest, digit = divmod(number, 20)
            start = make_code(rest) if rest else ""
            return start + DIGITS[digit]

        def read_code(code):
            return sum(
                DIGITS.find(c) * 20 ** i
                for i, c in enumerate(code[::-1]))
    incorrectSolutions:
      - |
        DIGITS = "BCDFGHJKLMNPQRSTVWXZ"

        def make_code(number):
            if number == 0:
                return DIGITS[0]
            code = ""
            while number > 0:
                number, digit = divmod(number, 20)
                code = code + DIGITS[digit]
            return code

        def read_code(code):
            number = 0
            for char in code:
                digit = DIGITS.index(char)
                number = number * 20 + digit
            return number
      - |
        DIGITS = "BCDFGHJKLMNPQRSTVWXZ"

        def make_code(number):
            code = ""
            while number > 0:
                number, digit = divmod(number, 20)
                code = DIGITS[digit] + code
            return code

        def read_code(code):
            number = 0
            for char in code:
                digit = DIGITS.index(char)
                number = number * 20 + digit
            return number
    tests:
      - testCode: |
          print(make_code(41))
          print(read_code("DC"))
        expectedStdout: |
          DC
          41
      - testCode: |
          print(make_code(0))
          print(read_code("B"))
        expectedStdout: |
          B
          0
      - testCode: |
          for n in [1, 19, 20, 400, 987654]:
              code = make_code(n)
              print(code, read_code(code))
        expectedStdout: |
          C 1
          Z 19
          CB 20
          CBB 400
          JFMDS 987654
        hidden: true
    hints:
      - To make a code, keep dividing by 20. To read one, keep multiplying by 20.
      - '`DIGITS[digit]` gives a letter, and `DIGITS.index(char)` gives its value. Zero needs its own `if`.'
      - One loop needs `code = DIGITS[digit] + code`, and the other `number = number * 20 + digit`.

cards:
  - id: binary-value
    stepId: place-values
    front: What is binary 101 in base 10?
    back: It is 5, as the places are worth 4, 2 and 1.
  - id: read-hex
    stepId: there-and-back
    front: How do you turn the hex string `"ff"` into a number?
    back: '`int("ff", 16)`'
  - id: last-digit-in-base
    stepId: digit-by-digit
    front: How do you get a number's last digit in some base?
    back: 'Take the remainder: `number % base`.'
