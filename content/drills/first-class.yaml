id: first-class
items:
  - id: define-a-kettle
    format: fill-gaps
    body: Define a class and make one instance of it.
    code: |
      ____ Kettle:
          pass
      mine = ____
      print(isinstance(mine, Kettle))
    answer: [class, Kettle()]
    distractors: [def, Kettle, new Kettle()]
    expectedOutput: 'True'
    explanation: '`class` defines the type, and calling it with brackets makes an instance.'

  - id: one-more-passenger
    format: fill-gaps
    body: One more passenger boards this bus.
    code: |
      class Bus:
          pass
      bus = Bus()
      bus.riders = 8
      ____ += 1
      print(____.riders)
    answer: [bus.riders, bus]
    distractors: [riders, Bus]
    expectedOutput: '9'
    explanation: An attribute belongs to one object, so you reach it through that object's name and a dot.

  - id: pitch-a-tent
    format: order-lines
    body: Make a tent for two, then add a bed.
    leadingCode: |
      class Tent:
          pass
    code: |
      tent = Tent()
      tent.beds = 2
      tent.beds += 1
      print(tent.beds)
    expectedOutput: '3'
    explanation: The object must exist before it gets an attribute, and the attribute must exist before `+=` can change it.

  - id: keep-the-first-mug
    format: order-lines
    body: Make two separate mugs, and keep the first as `old`.
    leadingCode: |
      class Mug:
          pass
      mug = Mug()
      mug.size = "small"
    code: |
      old = mug
      mug = Mug()
      mug.size = "large"
      print(old.size, mug.size)
    expectedOutput: small large
    explanation: '`old = mug` gives the first mug a second name. Only another call to `Mug()` makes a separate object.'

  - id: one-lamp-two-names
    format: select-line
    body: The desk and the hall should each have their own lamp.
    code: |
      class Lamp:
          pass
      desk = Lamp()
      hall = desk
      desk.watts = 5
      hall.watts = 9
      print(desk.watts, hall.watts)
    expectedOutput: 5 9
    actualOutput: 9 9
    corrections:
      - {line: 4, code: hall = Lamp()}
    explanation: Assignment never copies an object. A second lamp needs a second call to `Lamp()`.

  - id: variable-not-attribute
    format: select-line
    body: This should give the boat a name and print it.
    code: |
      class Boat:
          pass
      boat = Boat()
      name = "Puffin"
      print(boat.name)
    expectedOutput: Puffin
    actualOutput: AttributeError
    corrections:
      - {line: 4, code: boat.name = "Puffin"}
      - {line: 5, code: print(name)}
    explanation: Without `boat.` in front, `name` is an ordinary variable that has nothing to do with the boat.

  - id: whose-attribute
    format: match-pairs
    code: |
      class Cat:
          pass
      tom, kit = Cat(), Cat()
      tom.age = 9
      kit.age = tom.age - 7
      tom.age += 1
    pairs:
      - [tom.age, '10']
      - [kit.age, '2']
      - [kit.name, AttributeError]
      - [age, NameError]
    explanation: Each instance keeps its own attributes. One that was never set is an `AttributeError`, and a bare `age` is just an unknown variable.

  - id: count-the-jars
    format: match-pairs
    code: |
      class Jar:
          pass
      a, b = Jar(), Jar()
      c = a
      a.coins, b.coins = 1, 2
      c.coins += 5
    pairs:
      - [a.coins, '6']
      - [b.coins, '2']
      - [a is c, 'True']
      - [a is b, 'False']
    explanation: Two calls make two jars. `c` is another name for `a`, so a change through either shows in both.
