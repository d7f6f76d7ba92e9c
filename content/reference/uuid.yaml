id: uuid
kind: module
topic: Randomness
name: uuid
signature: import uuid
summary: Makes identifiers that are, in practice, never repeated.
example:
  code: |
    import uuid
    order_id = str(uuid.uuid4())
    print(len(order_id))
  expectedOutput: '36'
relatedIds: [secrets, random]
aliases: [unique id, GUID, randomUUID]
