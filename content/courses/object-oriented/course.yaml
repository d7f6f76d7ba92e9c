id: object-oriented
order: 4
title: Object-Oriented Python
topics: Classes and inheritance
summary: Design your own types, with their own data and behaviour.
modules:
  - id: classes
    title: Classes
    lessons:
      - objects-everywhere
      - first-class
      - init-and-self
      - methods
      - class-attributes
      - objects-in-collections
  - id: designing-classes
    title: Designing classes
    lessons:
      - properties
      - class-and-static-methods
      - composition
      - dataclasses
  - id: inheritance
    title: Inheritance
    lessons:
      - subclasses
      - overriding
      - super
      - polymorphism
      - enums-and-match
  - id: dunder-methods
    title: Dunder methods
    lessons:
      - str-and-repr
      - equality-and-ordering
      - operators
      - containers
      - iterators-and-generators
      - decorators
      - object-oriented-checkpoint
  - id: linked-objects
    title: Linked objects
    lessons:
      - linked-lists
      - trees
      - binary-search-trees
  - id: larger-designs
    title: Larger designs
    lessons:
      - abstract-classes
      - multiple-inheritance
      - collection-type-hints
  - id: object-oriented-finale
    title: A program of your own
    lessons:
      - pool-passes-program
