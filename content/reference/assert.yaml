id: assert
kind: keyword
topic: Errors
name: assert
signature: assert condition, message
summary: Raises an `AssertionError` if a condition is false.
example:
  code: |
    total = 3 * 4
    assert total == 12, "Wrong total"
    print("All good")
  expectedOutput: All good
mistake: 'Put no brackets around both parts: `assert (ok, "why")` tests a tuple, and always passes.'
relatedIds: [assertion-error, raise, unittest]
stepId: tracking-down-a-bug/assert
aliases: [sanity check, check an assumption, assertion, verify, expect, quick test]
concepts: ['syntax:assert']
