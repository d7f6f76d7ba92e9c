id: composition
items:
  - id: engine-of-a-car
    format: fill-gaps
    body: Print the power of the car's engine.
    code: |
      class Engine:
          power = 90
      class Car:
          def __init__(self):
              self.engine = Engine()
      car = Car()
      print(____.____.____)
    answer: [car, engine, power]
    distractors: [Car, self]
    expectedOutput: '90'
    explanation: 'Read the dots from left to right: take the car, get its engine, then get that engine''s power.'

  - id: fit-then-pump
    format: order-lines
    body: Fit a tyre to the bike, then pump it up.
    leadingCode: |
      class Tyre:
          psi = 30
      class Bike:
          tyre = None
    code: |
      bike = Bike()
      bike.tyre = Tyre()
      bike.tyre.psi += 20
      print(bike.tyre.psi)
    expectedOutput: '50'
    explanation: Each dot needs an object on its left. The bike must have a tyre before you can reach that tyre's pressure.

  - id: ask-the-cartridge
    format: select-line
    body: The printer should report how much ink its cartridge has.
    code: |
      class Cartridge:
          ink = 40
      class Printer:
          def __init__(self):
              self.part = Cartridge()
          def get_ink(self):
              return self.ink
      print(Printer().get_ink())
    expectedOutput: '40'
    actualOutput: AttributeError
    corrections:
      - {line: 7, code: '        return self.part.ink'}
    explanation: 'An object doesn''t take on the attributes of its parts. It has to go through the part: `self.part.ink`.'

  - id: flats-share-a-boiler
    format: match-pairs
    code: |
      class Boiler:
          heat = 50
      class Flat:
          def __init__(self, boiler):
              self.boiler = boiler
      a = Flat(Boiler())
      b = Flat(Boiler())
      c = Flat(a.boiler)
      c.boiler.heat = 65
    pairs:
      - [a.boiler.heat, '65']
      - [b.boiler.heat, '50']
      - [c.heat, AttributeError]
    explanation: '`a` and `c` hold the very same boiler, and `b` has its own. The heat belongs to a boiler, never to a flat.'
