id: inventory-tables
title: Your first database
xp: 20
introducedConcepts: [module:sqlite3]
steps:
  - id: why-a-database
    kind: text
    title: Beyond the JSON file
    body: |
      This project tracks the stock of a stationery shop. The contact
      book rewrote its whole file for every change. A **database** can change
      one record among millions, and enforce rules as it does.

      It keeps data in **tables**, with named **columns** and a **row** for
      each record. Prices here are in pence:

      ```diagram
      kind: table
      columns: [name, price, stock]
      rows: [[pen, '120', '40'], [ink, '450', '3']]
      ```

      You talk to it in a language called **SQL**. Python comes with a
      database, SQLite, in the `sqlite3` module.

  - id: first-sql
    kind: code
    title: Three sentences of SQL
    body: |
      `connect` opens a database file, or a temporary one for `":memory:"`.
      `execute` sends it one SQL statement:

      - `CREATE TABLE` names the columns and their types.
      - `INSERT` adds a row.
      - `SELECT` reads columns `FROM` a table, and `fetchall()` returns the
        rows as a list of tuples.

      Text inside SQL takes single quotes.
    code: |
      import sqlite3

      db = sqlite3.connect(":memory:")
      db.execute("""CREATE TABLE pets (
          name TEXT, age INTEGER)""")
      db.execute("""INSERT INTO pets
          VALUES ('Rex', 4)""")
      sql = "SELECT name, age FROM pets"
      print(db.execute(sql).fetchall())
      db.close()
    expectedOutput: |
      [('Rex', 4)]

  - id: open-database
    kind: exercise
    title: Design the table
    body: |
      A **constraint** is a rule that the database enforces by raising
      `sqlite3.IntegrityError`. Here, `PRIMARY KEY` forbids two rows with the
      same name, and `CHECK` forbids a negative price. `IF NOT EXISTS` leaves
      an existing table alone.

      These strings join into one statement. Add another for a third column,
      `stock`: a whole number that may be 0, but never less.
    starterCode: |
      import sqlite3

      CREATE_SQL = (
          "CREATE TABLE IF NOT EXISTS items ("
          "name TEXT PRIMARY KEY, "
          "price INTEGER CHECK (price >= 0), "
          # Add the stock column.
          ")"
      )

      def open_database(path):
          db = sqlite3.connect(path)
          db.execute(CREATE_SQL)
          return db
    solution: |
      import sqlite3

      CREATE_SQL = (
          "CREATE TABLE IF NOT EXISTS items ("
          "name TEXT PRIMARY KEY, "
          "price INTEGER CHECK (price >= 0), "
          "stock INTEGER CHECK (stock >= 0)"
          ")"
      )

      def open_database(path):
          db = sqlite3.connect(path)
          db.execute(CREATE_SQL)
          return db
    incorrectSolutions:
      - |
        import sqlite3

        def open_database(path):
            db = sqlite3.connect(path)
            db.execute("""CREATE TABLE items (
              name TEXT PRIMARY KEY,
              price INTEGER, stock INTEGER)""")
            return db
    tests:
      - testCode: |
          db = open_database(":memory:")
          db.execute("""INSERT INTO items
              VALUES ('pen', 120, 40)""")
          sql = "SELECT name, stock FROM items"
          print(db.execute(sql).fetchall())
        expectedStdout: "[('pen', 40)]"
      - testCode: |
          db = open_database(":memory:")
          try:
              db.execute("""INSERT INTO items
                  VALUES ('pen', 120, -1)""")
          except sqlite3.IntegrityError:
              print("Refused")
        expectedStdout: Refused
      - testCode: |
          db = open_database(":memory:")
          db.execute("INSERT INTO items VALUES ('ink', 450, 0)")
          print(db.execute("SELECT stock FROM items").fetchall())
        expectedStdout: '[(0,)]'
        hidden: true
    hints:
      - A column is a name, a type and then any constraints. The `price` line is a good model.
      - Unlike Python, SQL allows no comma after the last item.
      - 'Write `"stock INTEGER CHECK (...)"`, with the quotes.'

  - id: placeholders
    kind: code
    title: Never paste values into SQL
    body: |
      Build SQL with an f-string, and the apostrophe in `O'Malley` would end
      the text early. Worse, someone could type SQL of their own and have it
      run. That attack is **SQL injection**.

      Instead, write a `?` **placeholder** for each value, and pass the values
      separately in a list or tuple.

      `WHERE` picks the rows that fit a condition, with a single `=` for
      "equals". `fetchone()` gives the first of them, or `None`.
    code: |
      import sqlite3

      db = sqlite3.connect(":memory:")
      db.execute("""CREATE TABLE pets (
          name TEXT, age INTEGER)""")
      sql = "INSERT INTO pets VALUES (?, ?)"
      db.execute(sql, ["O'Malley", 7])

      sql = """SELECT name, age FROM pets
          WHERE age = ?"""
      print(db.execute(sql, [7]).fetchone())
      print(db.execute(sql, [2]).fetchone())
      db.close()
    expectedOutput: |
      ("O'Malley", 7)
      None

  - id: add-item
    kind: exercise
    title: Fix the unsafe insert
    basedOn: open-database
    body: |
      This works for `pen`, but crashes on `artist's pad`. Rewrite it with
      placeholders, so that any name is stored exactly as given.

      Keep the `with db:` line. Changes are provisional until you **commit**
      them, and that block commits as it ends.
    starterCode: |
      def add_item(db, name, price, stock):
          # Use placeholders instead.
          sql = f"""INSERT INTO items VALUES
              ('{name}', {price}, {stock})"""
          with db:
              db.execute(sql)
    solution: |
      def add_item(db, name, price, stock):
          sql = """INSERT INTO items
              VALUES (?, ?, ?)"""
          with db:
              db.execute(sql, [name, price, stock])
    incorrectSolutions:
      - |
        def add_item(db, name, price, stock):
            sql = "INSERT INTO items VALUES ('?', ?, ?)"
            with db:
                db.execute(sql, [name, price, stock])
    expectedConcepts:
      anyOf: [syntax:with]
      message: That works. Can you keep the `with db:` block, which commits for you?
    tests:
      - testCode: |
          db = open_database(":memory:")
          add_item(db, "artist's pad", 600, 5)
          sql = "SELECT name FROM items"
          print(db.execute(sql).fetchone()[0])
        expectedStdout: artist's pad
      - testCode: |
          db = open_database(":memory:")
          add_item(db, "pen", 120, 40)
          db.rollback()  # drops uncommitted rows
          sql = "SELECT price, stock FROM items"
          print(db.execute(sql).fetchall())
        expectedStdout: '[(120, 40)]'
      - testCode: |
          db = open_database(":memory:")
          add_item(db, "Jo's 12\" ruler", 90, 1)
          sql = "SELECT name FROM items"
          print(db.execute(sql).fetchone()[0])
        expectedStdout: Jo's 12" ruler
        hidden: true
    hints:
      - The SQL should be a plain string with no values in it at all.
      - Drop the `f` and write `(?, ?, ?)`. A placeholder takes no quotes, even for text.
      - 'Pass the values with `db.execute(sql, [name, price, stock])`.'

  - id: row-is-a-tuple
    kind: quiz
    format: match-pairs
    title: Rows are tuples
    body: '`SELECT` can do a sum without any table.'
    code: |
      import sqlite3
      db = sqlite3.connect(":memory:")
      result = db.execute("SELECT 2 + 3")
      rows = result.fetchall()
      db.close()
    pairs:
      - [rows, '[(5,)]']
      - ['rows[0]', '(5,)']
      - ['rows[0][0]', '5']
      - [len(rows), '1']
    explanation: A row is a tuple, even with one column. `fetchall()` gives a list of rows, and `fetchone()` gives one row, or `None`.

  - id: get-stock
    kind: exercise
    title: How many have we got?
    basedOn: add-item
    body: |
      Write a query of your own. Return the stock of the named item as a
      plain number, such as `40` for `"pen"`, or `None` if the table has no
      such item.
    starterCode: |
      def get_stock(db, name):
          """Return the stock or None."""
          # Select one row from items.
    solution: |
      def get_stock(db, name):
          """Return the stock or None."""
          sql = """SELECT stock FROM items
              WHERE name = ?"""
          result = db.execute(sql, [name])
          row = result.fetchone()
          if row is None:
              return None
          return row[0]
    incorrectSolutions:
      - |
        def get_stock(db, name):
            sql = "SELECT stock FROM items WHERE name = ?"
            return db.execute(sql, [name]).fetchone()[0]
    tests:
      - testCode: |
          db = open_database(":memory:")
          add_item(db, "ink", 450, 3)
          add_item(db, "pen", 120, 40)
          print(get_stock(db, "pen"))
        expectedStdout: '40'
      - testCode: |
          db = open_database(":memory:")
          print(get_stock(db, "glue"))
        expectedStdout: None
      - testCode: |
          db = open_database(":memory:")
          add_item(db, "artist's pad", 600, 0)
          print(get_stock(db, "artist's pad"))
        expectedStdout: '0'
        hidden: true
    hints:
      - Fetch one row, check that there was one, then take the value out of it.
      - The query is `SELECT stock FROM items WHERE name = ?`.
      - 'After `row = db.execute(sql, [name]).fetchone()`, return `row[0]` unless `row` is `None`.'

cards:
  - id: placeholders
    stepId: placeholders
    front: How do you safely use a Python value in an SQLite statement?
    back: Write `?` in the SQL and pass the value separately, as in `db.execute(sql, [name])`. An f-string invites SQL injection.
  - id: fetchone
    stepId: row-is-a-tuple
    front: What does `fetchone()` return in `sqlite3`?
    back: The next row as a tuple, even for a single column, or `None` if there isn't one.
  - id: primary-key
    stepId: open-database
    front: What does `PRIMARY KEY` promise about a column in an SQL table?
    back: No two rows have the same value there, so the value identifies its row.
