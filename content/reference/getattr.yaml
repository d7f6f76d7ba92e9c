id: getattr
kind: builtin
topic: Classes
name: getattr
signature: getattr(value, name, default)
summary: Reads an attribute whose name you have as text.
parameters:
  value: The object to read from.
  name: The attribute's name.
  default: What to return if it is missing. Optional.
example:
  code: |
    from datetime import date
    trip = date(2031, 5, 17)
    for part in ["day", "month"]:
        print(getattr(trip, part))
  expectedOutput: |
    17
    5
relatedIds: [hasattr, attribute]
aliases: [attribute by name, dynamic attribute, reflection]
