- code: |
    def loud(f):
        def wrapper():
            f()
    @loud
    def hi():
        pass
    hi()
  expected:
    title: Decorator returns no function
    message:
      '`@loud` replaced `hi` with `None`. A decorator must end by returning its inner function,
      without brackets: `return wrapper`.'
    line: 7
    entryId: decorator

- code: |
    def deco(f):
        def w():
            return f()
        return w()
    @deco
    def g():
        return "a"
    g()
  expected:
    title: Decorator returns no function
    message: '`@deco` replaced `g` with text. A decorator must end by returning its inner function,
      without brackets: `return wrapper`.'
    line: 8
    entryId: decorator

- code: |
    def deco(f):
        def w():
            return f()
        return w
    @deco
    def g(x):
        return x
    g(1)
  expected:
    title: Wrapper must pass values
    message: The call goes to `w` inside `deco`, which does not accept these values. Give it `*args,
      **kwargs`, and pass both on to the function. Python stopped on line 8, but the cause is on
      line 2.
    line: 2
    entryId: decorator

- code: |
    class A:
        @name.setter
        def name(self, v):
            pass
  expected:
    title: Setter without its property
    message:
      '`@name.setter` needs a property called `name` above it. First write `def name(self):` with
      `@property` on the line before.'
    line: 2
    entryId: property-setter

- code: |
    class A:
        @staticmethod
        def f(self):
            pass
    A().f()
  expected:
    title: Decorator does not fit
    message: A static method is not given the object. Remove either `self` or `@staticmethod`.
      Python stopped on line 5, but the cause is on line 3.
    line: 3
    entryId: classmethod

- code: |
    class A:
        def f(cls):
            pass
    A.f()
  expected:
    title: Decorator does not fit
    message: Python only fills in `cls` for a class method. Put `@classmethod` above `f`. Python
      stopped on line 4, but the cause is on line 2.
    line: 2
    entryId: classmethod

- code: |
    class Dog:
        @setter
        def age(self, v):
            pass
  expected:
    title: Setter without its property
    message: A setter is marked with the name of its property. Write `@age.setter`.
    line: 2
    entryId: property-setter

- code: |
    class Oven:
        @property
        def heat(self):
            return 1
        @heat.set
        def heat(self, value):
            pass
  expected:
    title: Setter without its property
    message: A setter is marked with the name of its property. Write `@heat.setter`.
    line: 5
    entryId: property-setter
