id: number-bases
items:
  - id: switches-to-number
    format: fill-gaps
    body: Read the row of switches as a binary number.
    code: |
      switches = "1010"
      print(____(switches, ____))
    answer: [int, '2']
    distractors: [bin, '10', '16']
    expectedOutput: '10'
    explanation: '`int()` reads a string in the base that you give it. `bin()` goes the other way.'

  - id: peel-off-bits
    format: order-lines
    body: Write 6 in binary.
    leadingCode: |
      n, bits = 6, ""
    code: |
      while n > 0:
          bits = str(n % 2) + bits
          n //= 2
      print(bits)
    expectedOutput: '110'
    explanation: Take the remainder before you divide. It is the rightmost digit of what is left.

  - id: missing-base
    format: select-line
    body: This should print the value of hex 20, which is two sixteens.
    code: |
      colour = "#20a0ff"
      digits = colour[1:3]
      red = int(digits)
      print(red)
    expectedOutput: '32'
    actualOutput: '20'
    corrections:
      - { line: 3, code: 'red = int(digits, 16)' }
    explanation: Without a second argument, `int()` reads the digits in base 10.

  - id: write-in-a-base
    format: match-pairs
    code: |
      n = 16
    pairs:
      - ['hex(n)[2:]', '"10"']
      - ['bin(n)[2:]', '"10000"']
      - ['hex(n - 1)[2:]', '"f"']
      - ['bin(n - 1)[2:]', '"1111"']
    explanation: Fifteen is the most that one hex digit or four bits can hold. Sixteen needs another place.
