id: sqlite3
kind: module
topic: Data formats
name: sqlite3
signature: import sqlite3
summary: Keeps data in a database that you question with SQL.
example:
  code: |
    import sqlite3
    db = sqlite3.connect(":memory:")
    rows = db.execute("SELECT 6 * 7")
    print(rows.fetchone())
    db.close()
  expectedOutput: (42,)
relatedIds: [sqlite3-connect, sqlite3-connection-execute]
stepId: inventory-tables/why-a-database
aliases: [database, SQL, SQLite, JDBC, tables and queries]
