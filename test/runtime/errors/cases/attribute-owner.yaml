- code: |
    class Engine:
        def start(self):
            pass
    class Van:
        def __init__(self):
            self.engine = Engine()
            self.start()
    Van()
  expected:
    title: Belongs to an attribute
    message: '`Van` has no `start`, but `self.engine` does. Write `self.engine.start`.'
    line: 7
    entryId: composition

- code: |
    class Basket:
        def __init__(self):
            self.fruit = []
        def add_item(self, item):
            self.append(item)
    Basket().add_item("fig")
  expected:
    title: Belongs to an attribute
    message: '`Basket` has no `append`, but `self.fruit` does. Write `self.fruit.append`.'
    line: 5
    entryId: composition

- code: |
    class Lamp:
        pass
    lamp = Lamp()
    watts = 40
    watts = lamp.watts
  expected:
    title: Assignment is backwards
    message: '`watts = lamp.watts` reads an attribute that was never set. To store a value on the object, the order is `lamp.watts = watts`.'
    line: 5
    entryId: attribute
