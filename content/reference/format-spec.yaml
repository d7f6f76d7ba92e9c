id: format-spec
kind: syntax
topic: Strings
name: format spec
signature: f"{value:spec}"
summary: Sets a value's decimals, width or alignment in an f-string.
parameters:
  .2f: Two decimal places.
  ',': Commas between the thousands.
  .0%: A percentage, with no decimal places.
  '>6': On the right of six columns. `<` is the left, and `^` the centre.
example:
  code: |
    print(f"{3.5:.2f}")
    print(f"{1250000:,}")
    print(f"{0.256:.0%}")
    print(f"[{'tea':>6}]")
  expectedOutput: |
    3.50
    1,250,000
    26%
    [   tea]
mistake: 'The dot matters: `:.2f` gives two decimal places, and `:2f` gives six.'
relatedIds: [f-string, round, format]
stepId: formatting-numbers/fixed-decimals
aliases: [.2f, two decimal places, toFixed, format a number, currency, thousands separator, show as a percentage, align columns, padding, number format]
concepts: ['syntax:format-spec']
