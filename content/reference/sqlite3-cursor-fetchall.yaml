id: sqlite3-cursor-fetchall
kind: method
topic: Data formats
name: fetchall
owner: sqlite3.Cursor
signature: rows.fetchall()
summary: Gives the remaining rows of a query, as a list of tuples.
example:
  code: |
    import sqlite3
    db = sqlite3.connect(":memory:")
    sql = "VALUES ('tea',2), ('pie',6)"
    print(db.execute(sql).fetchall())
    db.close()
  expectedOutput: '[(''tea'', 2), (''pie'', 6)]'
relatedIds: [sqlite3-cursor-fetchone, sqlite3-connection-execute]
stepId: inventory-tables/first-sql
aliases: [all query results, ResultSet, get all rows]
