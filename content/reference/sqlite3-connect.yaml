id: sqlite3-connect
kind: function
topic: Data formats
name: connect
owner: sqlite3
signature: sqlite3.connect(database)
summary: Opens a database, creating it if need be.
parameters:
  database: A file name, or `":memory:"` for one that is not saved.
example:
  code: |
    import sqlite3
    db = sqlite3.connect(":memory:")
    db.execute("CREATE TABLE pet(name)")
    sql = "SELECT COUNT(*) FROM pet"
    print(db.execute(sql).fetchone())
    db.close()
  expectedOutput: (0,)
relatedIds: [sqlite3-connection-execute, sqlite3-connection-commit, sqlite3-connection-close]
stepId: inventory-tables/first-sql
aliases: [open a database, create a database, getConnection, connection]
