id: travel-poster-sky
items:
  - id: quarter-of-the-way
    format: fill-gaps
    body: A colour's red fades from `start` to `end`. Find it a quarter of the way along.
    code: |
      start, end = 200, 120
      gap = ____ - ____
      red = ____ + gap * 0.25
      print(round(red))
    answer: [end, start, start]
    distractors: [end]
    expectedOutput: '180'
    explanation: Begin at `start`, and add a share of `end - start`. That gap is negative here, so the red goes down.

  - id: three-stripes
    format: order-lines
    body: Print the blue of three stripes, rising in equal steps from 100 to 200.
    code: |
      for stripe in range(3):
          share = stripe / 2
          blue = 100 + 100 * share
          print(round(blue))
    expectedOutput: |
      100
      150
      200
    explanation: A stripe's number gives its share of the way, and the share gives its colour. Round last of all.

  - id: fraction-of-a-colour
    format: select-line
    body: This should halve each part of an RGB colour. The parts must be whole numbers.
    code: |
      parts = []
      for part in (240, 100, 60):
          parts.append(part / 2)
      print(tuple(parts))
    expectedOutput: (120, 50, 30)
    actualOutput: (120.0, 50.0, 30.0)
    corrections:
      - { line: 3, code: '    parts.append(round(part / 2))' }
      - { line: 4, code: 'print(tuple(round(p) for p in parts))' }
    explanation: '`/` always gives a float. Round each calculated part, because RGB needs whole numbers from 0 to 255.'

  - id: name-the-mix
    format: match-pairs
    body: Which tint does each RGB colour have?
    code: |
      NAMES = ["red", "green", "blue"]
      def get_tint(*rgb):
          if min(rgb) == max(rgb):
              return "grey"
          index = rgb.index(max(rgb))
          return NAMES[index]
    pairs:
      - ['get_tint(90, 0, 9)', '"red"']
      - ['get_tint(9, 90, 0)', '"green"']
      - ['get_tint(0, 9, 90)', '"blue"']
      - ['get_tint(9, 9, 9)', '"grey"']
    explanation: The three numbers are the amounts of red, green and blue light, in that order. Equal amounts make a grey.
