id: sqlite3-cursor-fetchone
kind: method
topic: Data formats
name: fetchone
owner: sqlite3.Cursor
signature: rows.fetchone()
summary: Gives the next row of a query, or `None` if there isn't one.
example:
  code: |
    import sqlite3
    db = sqlite3.connect(":memory:")
    rows = db.execute("SELECT 6 * 7")
    print(rows.fetchone())
    print(rows.fetchone())
    db.close()
  expectedOutput: |
    (42,)
    None
mistake: A row is a tuple even with one column, so take `row[0]`.
relatedIds: [sqlite3-cursor-fetchall, sqlite3-connection-execute]
stepId: inventory-tables/placeholders
aliases: [first query result, get one row]
