id: sqlite3-connection-rollback
kind: method
topic: Data formats
name: rollback
owner: sqlite3.Connection
signature: db.rollback()
summary: Undoes the changes to rows since the last commit.
example:
  code: |
    import sqlite3
    db = sqlite3.connect(":memory:")
    db.execute("CREATE TABLE run(km)")
    sql = "INSERT INTO run VALUES (5)"
    db.execute(sql)
    db.rollback()
    sql = "SELECT * FROM run"
    print(db.execute(sql).fetchall())
  expectedOutput: '[]'
mistake: You rarely need to call it. `with db:` rolls back when its block raises an exception.
relatedIds: [sqlite3-connection-commit, sqlite3-connection-execute]
stepId: inventory-commands/transaction
aliases: [undo database changes, cancel a transaction]
