id: abstract-classes
items:
  - id: complete-the-cat
    format: fill-gaps
    body: Make a kind of `Pet` that Python lets you create.
    code: |
      from abc import ABC, abstractmethod
      class Pet(ABC):
          @abstractmethod
          def speak(self):
              pass
      class Cat(____):
          def ____(self):
              return "Miaow"
      print(isinstance(Cat(), Pet))
    answer: [Pet, speak]
    distractors: [ABC, miaow]
    expectedOutput: 'True'
    explanation: A subclass can be created only once it overrides every abstract method of its parent.

  - id: mark-as-required
    format: order-lines
    body: Make `Job` abstract, with one required method. The last line prints its name.
    leadingCode: |
      from abc import ABC, abstractmethod
    code: |
      class Job(ABC):
          @abstractmethod
          def run(self):
              pass
    trailingCode: |
      print(set(Job.__abstractmethods__))
    expectedOutput: "{'run'}"
    explanation: The class inherits from `ABC`, and the decorator goes directly above the method that subclasses must supply.

  - id: abstract-object
    format: select-line
    body: This should make a dog and let it speak.
    code: |
      from abc import ABC, abstractmethod
      class Pet(ABC):
          @abstractmethod
          def speak(self):
              pass
      class Dog(Pet):
          def speak(self):
              return "Woof"
      rex = Pet()
      print(rex.speak())
    expectedOutput: Woof
    actualOutput: TypeError
    corrections:
      - { line: 9, code: rex = Dog() }
    explanation: You can't make an object of an abstract class. Make one of a subclass that supplies the method.

  - id: which-can-be-made
    format: match-pairs
    code: |
      from abc import ABC, abstractmethod
      class Pet(ABC):
          @abstractmethod
          def speak(self):
              pass
      class Hen(Pet):
          def speak(self):
              return "Cluck"
    pairs:
      - [Pet().speak(), TypeError]
      - [Hen().speak(), '"Cluck"']
      - [Hen().fly(), AttributeError]
    explanation: The abstract class refuses to make an object, with a `TypeError`. Its complete subclass behaves like any other class.
