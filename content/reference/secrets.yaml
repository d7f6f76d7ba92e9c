id: secrets
kind: module
topic: Randomness
name: secrets
signature: import secrets
summary: Random values that are safe for passwords and tokens.
example:
  code: |
    import secrets
    token = secrets.token_hex(8)
    print(len(token))
  expectedOutput: '16'
relatedIds: [random, hashlib]
aliases: [secure random, generate a password, token, SecureRandom]
