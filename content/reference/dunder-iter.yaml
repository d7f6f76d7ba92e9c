id: dunder-iter
kind: syntax
topic: Classes
name: __iter__
signature: 'def __iter__(self):'
summary: Lets a `for` loop go through your object.
example:
  code: |
    class Meal:
        def __iter__(self):
            yield "soup"
            yield "pie"

    for course in Meal():
        print(course)
  expectedOutput: |
    soup
    pie
relatedIds: [iter, yield, iterable]
stepId: iterators-and-generators/loop-over-your-class
aliases: [make a class iterable, loop over my object]
