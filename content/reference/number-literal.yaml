id: number-literal
kind: term
topic: Numbers
name: writing numbers
summary: A number is written in digits, with a dot for decimals and no quotes.
example:
  code: |
    price = 1250.5
    print(price * 2)
  expectedOutput: '2501.0'
mistake: 'Leave out units, currency and percent signs, commas and leading zeros: `1250`, not `£1,250`.'
relatedIds: [int, float]
stepId: numbers-and-arithmetic/four-operators
aliases: [number literal, invalid decimal literal]
