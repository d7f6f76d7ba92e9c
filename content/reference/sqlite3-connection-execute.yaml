id: sqlite3-connection-execute
kind: method
topic: Data formats
name: execute
owner: sqlite3.Connection
signature: db.execute(sql, values)
summary: Runs one SQL statement.
parameters:
  sql: The statement, with a `?` for each value.
  values: A tuple or list that fills the question marks. Optional.
example:
  code: |
    import sqlite3
    db = sqlite3.connect(":memory:")
    sql = "SELECT upper(?)"
    rows = db.execute(sql, ["O'Hara"])
    print(rows.fetchone())
    db.close()
  expectedOutput: ("O'HARA",)
mistake: Never put values into SQL with an f-string. Use `?`, so that they cannot be read as commands.
relatedIds: [sqlite3-cursor-fetchall, sqlite3-cursor-fetchone, sqlite3-connection-commit]
stepId: inventory-tables/first-sql
aliases: [run SQL, query, SELECT, INSERT, prepared statement, placeholder, SQL injection]
