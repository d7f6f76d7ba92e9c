id: polymorphism
kind: term
topic: Classes
name: polymorphism
summary: Different types answering the same call, each in its own way.
example:
  code: |
    for thing in ["banana", ["a", "b"]]:
        print(thing.count("a"))
  expectedOutput: |
    3
    1
relatedIds: [duck-typing, overriding, inheritance, abc-abc]
stepId: polymorphism/one-request
aliases: [same method different classes]
