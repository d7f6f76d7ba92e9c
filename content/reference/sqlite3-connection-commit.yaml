id: sqlite3-connection-commit
kind: method
topic: Data formats
name: commit
owner: sqlite3.Connection
signature: db.commit()
summary: Makes the changes since the last commit permanent.
example:
  code: |
    import sqlite3
    db = sqlite3.connect(":memory:")
    db.execute("CREATE TABLE run(km)")
    sql = "INSERT INTO run VALUES (5)"
    db.execute(sql)
    print(db.in_transaction)
    db.commit()
    print(db.in_transaction)
  expectedOutput: |
    True
    False
mistake: Closing the database without a commit loses those changes.
relatedIds: [sqlite3-connection-rollback, sqlite3-connection-execute]
stepId: inventory-commands/transaction
aliases: [save database changes, transaction]
