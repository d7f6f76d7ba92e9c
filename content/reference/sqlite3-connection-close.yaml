id: sqlite3-connection-close
kind: method
topic: Data formats
name: close
owner: sqlite3.Connection
signature: db.close()
summary: Closes a database, without committing.
example:
  code: |
    import sqlite3
    db = sqlite3.connect(":memory:")
    db.close()
    try:
        db.execute("SELECT 1")
    except sqlite3.ProgrammingError:
        print("Already closed")
  expectedOutput: Already closed
relatedIds: [sqlite3-connection-commit, sqlite3-connect]
stepId: inventory-tables/first-sql
aliases: [close a database, disconnect]
