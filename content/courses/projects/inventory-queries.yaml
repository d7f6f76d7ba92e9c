id: inventory-queries
title: Asking questions in SQL
xp: 20
steps:
  - id: describe-the-answer
    kind: code
    title: Say what, not how
    body: |
      In Python you'd loop, filter and sort. In SQL you describe the answer,
      and the database works out how to get it.

      ```diagram
      kind: table
      columns: [name, age]
      rows: [[Rex, '9'], [Bo, '1'], [Tig, '4']]
      highlightRows: [0, 2]
      title: WHERE age > 2
      ```

      `ORDER BY` sorts, smallest first. A second column, after a comma,
      settles ties. **Aggregate** functions such as `SUM`, `MAX` and `COUNT`
      boil many rows down to one.

      > Put `DESC` after `ORDER BY age` to get the oldest first.
    code: |
      import sqlite3

      db = sqlite3.connect(":memory:")
      db.execute("""CREATE TABLE pets (
          name TEXT, age INTEGER)""")
      db.execute("""INSERT INTO pets VALUES
          ('Rex', 9), ('Bo', 1), ('Tig', 4)""")

      sql = """SELECT name, age FROM pets
          WHERE age > 2 ORDER BY age"""
      print(db.execute(sql).fetchall())

      sql = "SELECT SUM(age) FROM pets"
      print(db.execute(sql).fetchone())
      db.close()
    expectedOutput: |
      [('Tig', 4), ('Rex', 9)]
      (14,)

  - id: list-low-stock
    kind: exercise
    title: What needs reordering?
    basedOn: inventory-tables/get-stock
    body: |
      Return a list of `(name, stock)` rows for the items with **fewer than**
      `limit` in stock. Put the lowest stock first, and settle ties by name.

      With 40 pens, 3 inks and no tape, a limit of 5 gives:

      ```output
      [('tape', 0), ('ink', 3)]
      ```
    starterCode: |
      def list_low_stock(db, limit):
          """List (name, stock) rows."""
          # Filter and sort in SQL.
    solution: |
      def list_low_stock(db, limit):
          """List (name, stock) rows."""
          sql = """SELECT name, stock
              FROM items WHERE stock < ?
              ORDER BY stock, name"""
          result = db.execute(sql, [limit])
          return result.fetchall()
    incorrectSolutions:
      - |
        def list_low_stock(db, limit):
            sql = """SELECT name, stock FROM items
                WHERE stock <= ? ORDER BY stock"""
            return db.execute(sql, [limit]).fetchall()
    tests:
      - testCode: |
          db = open_database(":memory:")
          add_item(db, "pen", 120, 40)
          add_item(db, "ink", 450, 3)
          add_item(db, "tape", 200, 0)
          print(list_low_stock(db, 5))
        expectedStdout: "[('tape', 0), ('ink', 3)]"
      - testCode: |
          db = open_database(":memory:")
          add_item(db, "ink", 450, 3)
          print(list_low_stock(db, 3))
        expectedStdout: '[]'
      - testCode: |
          db = open_database(":memory:")
          add_item(db, "pad", 300, 7)
          add_item(db, "glue", 150, 7)
          print(list_low_stock(db, 10))
        expectedStdout: "[('glue', 7), ('pad', 7)]"
        hidden: true
    hints:
      - The parts always come in the order `SELECT`, `FROM`, `WHERE`, `ORDER BY`.
      - Use a placeholder for `limit`, and `fetchall()` to get the list.
      - 'The query ends `WHERE stock < ? ORDER BY stock, name`.'

  - id: sum-of-nothing
    kind: text
    title: The sum of nothing
    body: |
      Python's `sum([])` is 0. SQL disagrees: the `SUM` of no rows is
      **NULL**, its word for "no value". That reaches Python as `None`, so a
      new shop's first report could crash.

      `or` gives its right-hand value when the left one is falsy, which makes
      a neat fallback:

      ```python
      row = (None,)
      print(row[0] or 0)
      ```

      ```output
      0
      ```

  - id: get-total-value
    kind: exercise
    title: What is it all worth?
    basedOn: list-low-stock
    body: |
      Return the value of all the stock in pence: each item's price times its
      stock, added up. An empty shop is worth `0`.

      Ten pens at 120 and two inks at 450 come to `2100`. You can multiply
      columns with `*` inside `SUM(...)`.
    starterCode: |
      def get_total_value(db):
          """Return the value in pence."""
          # Let the database add it up.
    solution: |
      def get_total_value(db):
          """Return the value in pence."""
          sql = """SELECT SUM(price * stock)
              FROM items"""
          row = db.execute(sql).fetchone()
          return row[0] or 0
    incorrectSolutions:
      - |
        def get_total_value(db):
            sql = "SELECT SUM(price * stock) FROM items"
            return db.execute(sql).fetchone()[0]
    tests:
      - testCode: |
          db = open_database(":memory:")
          add_item(db, "pen", 120, 10)
          add_item(db, "ink", 450, 2)
          print(get_total_value(db))
        expectedStdout: '2100'
      - testCode: |
          db = open_database(":memory:")
          print(get_total_value(db))
        expectedStdout: '0'
      - testCode: |
          db = open_database(":memory:")
          add_item(db, "tape", 200, 0)
          add_item(db, "pad", 300, 3)
          print(get_total_value(db))
        expectedStdout: '900'
        hidden: true
    hints:
      - The answer comes back as one row with one column.
      - The query is `SELECT SUM(price * stock) FROM items`.
      - 'Fetch the row, then `return row[0] or 0`.'

  - id: update-everything
    kind: quiz
    title: Spot the error
    body: '`UPDATE` changes rows, and `SET` says how. The shop sells one pen and runs this. What happens?'
    code: |
      db.execute("""UPDATE items
          SET stock = stock - 1""")
    choices:
      - Every item in the shop loses one
      - Only the first row loses one
      - The row selected most recently loses one
      - SQLite refuses, as no row is named
    correctIndex: 0
    explanation: Without a `WHERE`, an `UPDATE` applies to every row. Most programmers make this mistake exactly once.
    choiceExplanations:
      - ''
      - SQL works on whole sets of rows. It doesn't stop after one.
      - Each statement stands alone, and knows nothing of earlier queries.
      - It would be kinder if it did, but this is valid SQL.

  - id: change-stock
    kind: exercise
    title: Change one row only
    basedOn: get-total-value
    body: |
      `change_stock` should add `amount` to the stock of the **named item**. A
      sale is a negative amount, so `-5` takes 40 pens down to 35.

      At present it takes five from everything else too. Fix it. It doesn't
      commit, on purpose, and the next lesson shows why.
    starterCode: |
      def change_stock(db, name, amount):
          """Add amount; do not commit."""
          if get_stock(db, name) is None:
              raise ValueError(f"No item: {name}")
          # Update only the named item.
          sql = """UPDATE items
              SET stock = stock + ?"""
          db.execute(sql, [amount])
    solution: |
      def change_stock(db, name, amount):
          """Add amount; do not commit."""
          if get_stock(db, name) is None:
              raise ValueError(f"No item: {name}")
          sql = """UPDATE items
              SET stock = stock + ?
              WHERE name = ?"""
          db.execute(sql, [amount, name])
    incorrectSolutions:
      - |
        def change_stock(db, name, amount):
            sql = """UPDATE items SET stock = stock + ?
                WHERE name = ?"""
            db.execute(sql, [name, amount])
    tests:
      - testCode: |
          db = open_database(":memory:")
          add_item(db, "pen", 120, 40)
          add_item(db, "pad", 300, 12)
          change_stock(db, "pen", -5)
          print(get_stock(db, "pen"))
          print(get_stock(db, "pad"))
        expectedStdout: "35\n12"
      - testCode: |
          db = open_database(":memory:")
          add_item(db, "ink", 450, 3)
          try:
              change_stock(db, "ink", -4)
          except sqlite3.IntegrityError:
              print("Still", get_stock(db, "ink"))
        expectedStdout: Still 3
      - testCode: |
          db = open_database(":memory:")
          add_item(db, "artist's pad", 600, 1)
          change_stock(db, "artist's pad", 9)
          print(get_stock(db, "artist's pad"))
        expectedStdout: '10'
        hidden: true
    hints:
      - The statement needs a condition, and the condition needs a value.
      - Add `WHERE name = ?` to the end of the SQL.
      - Values fill the placeholders from left to right, so pass `[amount, name]`.

cards:
  - id: clause-order
    stepId: describe-the-answer
    front: Which SQL query gets the names in `pets` with an `age` over 2, youngest first?
    back: '`SELECT name FROM pets WHERE age > 2 ORDER BY age`'
  - id: update-without-where
    stepId: update-everything
    front: What does an SQL `UPDATE` do if you leave out `WHERE`?
    back: It changes every row in the table.
