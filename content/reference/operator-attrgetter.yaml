id: operator-attrgetter
kind: function
topic: Algorithms
name: attrgetter
owner: operator
signature: attrgetter(*names)
summary: Makes a function that reads an attribute.
parameters:
  '*names': The attribute's name, as text. Several give a tuple.
example:
  code: |
    from datetime import date
    from operator import attrgetter
    get_month = attrgetter("month")
    print(get_month(date(2031, 5, 17)))
  expectedOutput: '5'
relatedIds: [operator-itemgetter, getattr]
aliases: [sort by an attribute, Comparator.comparing]
