id: or
kind: keyword
topic: Conditions
name: or
signature: a or b
summary: True when at least one side is true.
example:
  code: |
    day = "Sun"
    print(day == "Sat" or day == "Sun")
    nickname = ""
    print(nickname or "Guest")
  expectedOutput: |
    True
    Guest
mistake: 'Each side needs a whole comparison: `day == "Sat" or "Sun"` always counts as true.'
relatedIds: [and, not, any]
stepId: and-or-not/either-and-opposite
aliases: ['||', either, logical or, one or the other, at least one condition]
