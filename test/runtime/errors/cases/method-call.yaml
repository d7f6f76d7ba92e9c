- code: |
    class Dog:
        def bark():
            pass
    Dog().bark()
  expected:
    title: Method is missing self
    message: 'Python passes the object itself to a method as an extra first value. Add a parameter
      for it: `def bark(self):`. Python stopped on line 4, but the cause is on line 2.'
    line: 2
    entryId: method

- code: |
    class Dog:
        def bark(self):
            pass
    rex = Dog
    rex.bark()
  expected:
    title: Method needs an object
    message: '`rex` is the class itself, because line 4 has no brackets after `Dog`. Write `rex =
      Dog(…)` to make an object. Python noticed it on line 5.'
    line: 4
    entryId: class

- code: |
    class Car:
        def a(self):
            return 1
    print(Car.a())
  expected:
    title: Method needs an object
    message:
      '`a` is called on the class `Car`, but works on one object. Make an object with `Car(…)`
      and call `a` on that.'
    line: 4
    entryId: class

- code: |
    class Dog:
        def _init_(self, name):
            pass
    Dog("Rex")
  expected:
    title: Class has no __init__
    message: Python looks for a method called exactly `__init__`, with two underscores on each side.
      Rename `_init_`. Python stopped on line 4, but the cause is on line 2.
    line: 2
    entryId: object-init

- code: |
    class Jar:
        def fill(self, grams):
            print(self.grams)
    Jar().fill(2)
  expected:
    title: Parameter needs no self
    message: '`grams` is a parameter of this method, not an attribute of the object. Write `grams`
      without `self.`.'
    line: 3
    entryId: parameter

- code: |
    class Tank:
        def fill(self, litres):
            pass
    class Car:
        def __init__(self):
            self.tank = Tank
        def refuel(self):
            self.tank.fill(5)
    Car().refuel()
  expected:
    title: Method needs an object
    message: '`self.tank` is the class itself, because line 6 has no brackets after `Tank`. Write
      `self.tank = Tank(…)` to make an object. Python noticed it on line 8.'
    line: 6
    entryId: class

- code: |
    class Pet:
        def speak(self):
            pass
    class Cat(Pet):
        def speak(self):
            Pet.speak()
    Cat().speak()
  expected:
    title: Method needs an object
    message: Called on the class, `speak` does not receive `self`. Write `super().speak(…)` instead.
    line: 6
    entryId: super
