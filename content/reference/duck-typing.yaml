id: duck-typing
kind: term
topic: Classes
name: duck typing
summary: Accepting any object that has the method you need, whatever its class.
example:
  code: |
    def count_noes(votes):
        return votes.count("n")

    print(count_noes("ynn"))
    print(count_noes(["y", "n"]))
  expectedOutput: |
    2
    1
relatedIds: [polymorphism, hasattr, isinstance]
stepId: polymorphism/duck-typing
