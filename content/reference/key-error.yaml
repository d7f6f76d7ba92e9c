id: key-error
kind: exception
topic: Errors
name: KeyError
summary: A dictionary does not have the key that you asked for.
example:
  code: |
    prices = {"tea": 2}
    print(prices["pie"])
  expectedError: 'KeyError: ''pie'''
mistake: 'Keys must match exactly: `"Tea"` is not `"tea"`, and `"1"` is not `1`.'
relatedIds: [dict-get, in, lookup-error]
stepId: missing-keys/key-error
aliases: [missing key, key not found, not in the dictionary, '#N/A']
