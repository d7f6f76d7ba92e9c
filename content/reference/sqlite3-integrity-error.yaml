id: sqlite3-integrity-error
kind: exception
topic: Data formats
name: IntegrityError
owner: sqlite3
summary: Raised when a change would break one of a table's rules.
example:
  code: |
    import sqlite3
    db = sqlite3.connect(":memory:")
    sql = "CREATE TABLE seat(n UNIQUE)"
    db.execute(sql)
    sql = "INSERT INTO seat VALUES (7)"
    db.execute(sql)
    db.execute(sql)
  expectedError: 'sqlite3.IntegrityError: UNIQUE constraint failed: seat.n'
relatedIds: [sqlite3-connection-execute, sqlite3-connection-rollback]
stepId: inventory-commands/transaction
aliases: [UNIQUE constraint failed, duplicate row, CHECK constraint failed]
