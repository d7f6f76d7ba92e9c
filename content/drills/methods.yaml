id: methods
items:
  - id: turn-the-page
    format: fill-gaps
    body: Move the bookmark on by one page.
    code: |
      class Book:
          def __init__(self):
              self.page = 1
          def turn_page(____):
              ____ += 1
      novel = Book()
      ____.turn_page()
      print(novel.page)
    answer: [self, self.page, novel]
    distractors: [page, Book]
    expectedOutput: '2'
    explanation: The object before the dot arrives in the method as `self`, so `self.page` is this book's page.

  - id: fill-then-halve
    format: order-lines
    body: End up with 8 litres in the tank.
    leadingCode: |
      class Tank:
          def use_half(self):
              self.litres //= 2
      tank = Tank()
    code: |
      tank.litres = 10
      tank.use_half()
      tank.litres += 3
      print(tank.litres)
    expectedOutput: '8'
    explanation: A method works on the attributes as they are when you call it. Half of 10 is 5, and 3 more make 8.

  - id: switch-never-pressed
    format: select-line
    body: This should switch the fan on.
    code: |
      class Fan:
          def __init__(self):
              self.state = "off"
          def start_motor(self):
              self.state = "on"
      fan = Fan()
      fan.start_motor
      print(fan.state)
    expectedOutput: 'on'
    actualOutput: 'off'
    corrections:
      - {line: 7, code: fan.start_motor()}
    explanation: Naming a method doesn't run it. The brackets make the call, even when there are no arguments.

  - id: two-taxi-fares
    format: match-pairs
    code: |
      class Taxi:
          def __init__(self, rate):
              self.rate = rate
          def get_fare(self, km):
              return self.rate * km
      day, late = Taxi(2), Taxi(5)
    pairs:
      - [day.get_fare(3), '6']
      - [late.get_fare(3), '15']
      - [day.get_fare(), TypeError]
      - [get_fare(3), NameError]
    explanation: A method is reached through an object, which becomes `self`. You still supply every other argument.
