id: inventory-commands
title: Transactions and the shop till
xp: 20
steps:
  - id: transaction
    kind: code
    title: All or nothing
    body: |
      A customer orders pens and ink. You take the pens out of stock, then
      find that there's no ink. The order is off, but the pens have gone from
      your records.

      A **transaction** is a group of changes that succeed or fail together.
      `with db:` commits them if the block finishes. If an exception escapes
      from the block, it **rolls back** every one. Here, seat 1 is released
      again.
    code: |
      import sqlite3

      db = sqlite3.connect(":memory:")
      db.execute("""CREATE TABLE booked (
          seat INTEGER CHECK (seat < 50))""")
      sql = "INSERT INTO booked VALUES (?)"
      try:
          with db:
              db.execute(sql, [1])
              db.execute(sql, [99])
      except sqlite3.IntegrityError:
          print("Booking failed")

      sql = "SELECT seat FROM booked"
      print(db.execute(sql).fetchall())
      db.close()
    expectedOutput: |
      Booking failed
      []

  - id: with-inside-loop
    kind: quiz
    title: Spot the error
    body: A shop has 40 pens and 3 inks, and its database has a `CHECK` rule against negative stock. The ink in this order breaks that rule. What is in stock afterwards?
    code: |
      order = [("pen", 10), ("ink", 5)]
      for name, count in order:
          with db:
              change_stock(db, name, -count)
    choices: [40 pens and 3 inks, 30 pens and 3 inks, 30 pens and 0 inks, 30 pens and -2 inks]
    correctIndex: 1
    explanation: Each pass is a transaction of its own, so the pens were already committed. The loop belongs inside the `with`.
    choiceExplanations:
      - That is what you want. But how many times does the `with` block end?
      - ''
      - A statement that breaks a constraint is refused outright, not partly done.
      - The constraint never lets a negative stock be stored.

  - id: sell-order
    kind: exercise
    title: Sell a whole order
    basedOn: inventory-queries/change-stock
    body: |
      `order` is a list of `(name, count)` pairs. Take each count out of
      stock, all in **one transaction**. Selling `[("pen", 10)]` takes 40 pens
      down to 30.

      If any line fails, nothing must change. Don't catch the exception,
      because the caller needs to hear about it.
    starterCode: |
      def sell_order(db, order):
          """Apply all lines or none."""
          # Use a single transaction.
    solution: |
      def sell_order(db, order):
          """Apply all lines or none."""
          with db:
              for name, count in order:
                  change_stock(db, name, -count)
    incorrectSolutions:
      - |
        def sell_order(db, order):
            for name, count in order:
                with db:
                    change_stock(db, name, -count)
    tests:
      - testCode: |
          db = open_database(":memory:")
          add_item(db, "pen", 120, 40)
          sell_order(db, [("pen", 10)])
          db.rollback()  # drops uncommitted work
          print(get_stock(db, "pen"))
        expectedStdout: '30'
      - testCode: |
          db = open_database(":memory:")
          add_item(db, "pen", 120, 40)
          add_item(db, "ink", 450, 3)
          order = [("pen", 10), ("ink", 5)]
          try:
              sell_order(db, order)
          except sqlite3.IntegrityError:
              print("Still", get_stock(db, "pen"))
        expectedStdout: Still 40
      - testCode: |
          db = open_database(":memory:")
          add_item(db, "pad", 300, 12)
          try:
              sell_order(db, [("pad", 2), ("yacht", 1)])
          except ValueError:
              print("Still", get_stock(db, "pad"))
        expectedStdout: Still 12
        hidden: true
    hints:
      - '`change_stock` doesn''t commit, so several calls can share one transaction.'
      - 'Start with `with db:` and put the loop inside it.'
      - 'For each pair, call `change_stock(db, name, -count)`.'

  - id: negative-sale
    kind: quiz
    title: Think like a mischief-maker
    body: '`sell_order` has `change_stock` take each count off the stock. The only safeguard is the database''s `CHECK` rule against negative stock. There are 40 pens, and someone orders `-5`. What does this call do?'
    code: |
      sell_order(db, [("pen", -5)])
    choices:
      - It raises `IntegrityError`
      - It leaves 35 pens
      - It leaves 40 pens
      - It leaves 45 pens
    correctIndex: 3
    explanation: Taking away -5 adds 5, and 45 breaks no constraint. The database guards its own rules, but you must still check the input.
    choiceExplanations:
      - The `CHECK` looks at the resulting stock. Is that negative?
      - The count is negated on its way to `change_stock`. What is `-(-5)`?
      - Nothing in the code ignores a negative count.
      - ''

  - id: parse-order
    kind: exercise
    title: Read an order
    basedOn: sell-order
    body: |
      At the till, names and counts alternate. Turn
      `["pen", "2", "ink", "1"]` into `[("pen", 2), ("ink", 1)]`.

      The slices that separate them are ready. If any count isn't made of
      digits alone, as with `-5` or `two`, raise `ValueError("Bad count")`.
    starterCode: |
      def parse_order(words):
          """List (name, count) pairs."""
          if not words or len(words) % 2 == 1:
              raise ValueError("Give NAME COUNT pairs")
          names = words[0::2]
          counts = words[1::2]
          # Check, convert and pair them.
    solution: |
      def parse_order(words):
          """List (name, count) pairs."""
          if not words or len(words) % 2 == 1:
              raise ValueError("Give NAME COUNT pairs")
          names = words[0::2]
          counts = words[1::2]
          order = []
          for name, count in zip(names, counts):
              if not count.isdigit():
                  raise ValueError("Bad count")
              order.append((name, int(count)))
          return order
    incorrectSolutions:
      - |
        def parse_order(words):
            pairs = zip(words[0::2], words[1::2])
            return [(name, int(count)) for name, count in pairs]
    tests:
      - testCode: |
          words = ["pen", "2", "ink", "1"]
          print(parse_order(words))
        expectedStdout: "[('pen', 2), ('ink', 1)]"
      - testCode: |
          try:
              parse_order(["pen", "-5"])
          except ValueError as error:
              print(error)
        expectedStdout: Bad count
      - testCode: |
          print(parse_order(["pad", "12"]))
          try:
              parse_order(["pad", "1", "ink", "two"])
          except ValueError as error:
              print(error)
        expectedStdout: "[('pad', 12)]\nBad count"
        hidden: true
    hints:
      - '`zip(names, counts)` pairs each name with its count.'
      - '`"-5".isdigit()` is `False`, so one test rejects both words and negative numbers.'
      - 'After the guard, append `(name, int(count))` to a list. Return the list at the end.'

  - id: whole-inventory
    kind: exercise
    title: Open the shop
    basedOn: parse-order
    snippetTitle: Shop inventory
    body: |
      The till understands `sell pen 2 ink 1`, `buy ink 10` and `new glue 150`.
      Write its last piece, `print_report`.

      Print each item's name and stock in name order, then the total value.
      Finish with a line for each row of `list_low_stock(db, 5)`:

      ```output
      ink 3
      pen 40
      Value: 6150p
      Reorder ink
      ```

      > Here, `shop.db` starts afresh with every run. Run your snippet in the Playground and tap **Keep** on it, and the shop will remember its stock.
    starterCode: |
      def print_report(db):
          sql = """SELECT name, stock
              FROM items ORDER BY name"""
          # Print stock, value and reorders.

      HELP = """report, new NAME PRICE,
      buy NAME COUNT, sell NAME COUNT, quit"""

      def run_command(db, verb, words):
          if verb == "report":
              print_report(db)
              return
          if verb == "sell":
              sell_order(db, parse_order(words))
          elif verb == "buy":
              order = parse_order(words)
              with db:
                  for name, count in order:
                      change_stock(db, name, count)
          elif verb == "new" and len(words) == 2:
              name, price = words
              if not price.isdigit():
                  raise ValueError("Use whole pence")
              if get_stock(db, name) is not None:
                  raise ValueError("Already listed")
              add_item(db, name, int(price), 0)
          else:
              raise ValueError(HELP)
          print("Done")

      def main():
          db = open_database("shop.db")
          if get_stock(db, "pen") is None:
              add_item(db, "pen", 120, 40)
              add_item(db, "ink", 450, 3)
          while True:
              text = input("Command or help: ")
              words = text.lower().split() or ["help"]
              if words == ["quit"]:
                  break
              try:
                  run_command(db, words[0], words[1:])
              except ValueError as error:
                  print(error)
              except sqlite3.IntegrityError:
                  print("Not enough stock")
              except OverflowError:
                  print("Number too big")
          db.close()

      main()
    solution: |
      def print_report(db):
          sql = """SELECT name, stock
              FROM items ORDER BY name"""
          rows = db.execute(sql).fetchall()
          for name, stock in rows:
              print(name, stock)
          print(f"Value: {get_total_value(db)}p")
          for name, _ in list_low_stock(db, 5):
              print("Reorder", name)

      HELP = """report, new NAME PRICE,
      buy NAME COUNT, sell NAME COUNT, quit"""

      def run_command(db, verb, words):
          if verb == "report":
              print_report(db)
              return
          if verb == "sell":
              sell_order(db, parse_order(words))
          elif verb == "buy":
              order = parse_order(words)
              with db:
                  for name, count in order:
                      change_stock(db, name, count)
          elif verb == "new" and len(words) == 2:
              name, price = words
              if not price.isdigit():
                  raise ValueError("Use whole pence")
              if get_stock(db, name) is not None:
                  raise ValueError("Already listed")
              add_item(db, name, int(price), 0)
          else:
              raise ValueError(HELP)
          print("Done")

      def main():
          db = open_database("shop.db")
          if get_stock(db, "pen") is None:
              add_item(db, "pen", 120, 40)
              add_item(db, "ink", 450, 3)
          while True:
              text = input("Command or help: ")
              words = text.lower().split() or ["help"]
              if words == ["quit"]:
                  break
              try:
                  run_command(db, words[0], words[1:])
              except ValueError as error:
                  print(error)
              except sqlite3.IntegrityError:
                  print("Not enough stock")
              except OverflowError:
                  print("Number too big")
          db.close()

      main()
    incorrectSolutions:
      - |
        db = open_database(":memory:")
        add_item(db, "pen", 120, 40)
        add_item(db, "ink", 450, 3)
        sql = "SELECT name, stock FROM items ORDER BY name"
        for row in db.execute(sql).fetchall():
            print(row)
        print(f"Value: {get_total_value(db)}p")
        for row in list_low_stock(db, 5):
            print("Reorder", row)
    tests:
      - stdin: "report\nquit"
        expectedStdout: "ink 3\npen 40\nValue: 6150p\nReorder ink"
      - stdin: "sell pen 10 ink 5\nbuy ink 7\nsell pen 10 ink 5\nreport\nquit"
        expectedStdout: "Not enough stock\nDone\nDone\nink 5\npen 30\nValue: 5850p"
      - stdin: "new tape 200\nsell pen -5\nreport\nquit"
        expectedStdout: |
          Done
          Bad count
          ink 3
          pen 40
          tape 0
          Value: 6150p
          Reorder tape
          Reorder ink
        hidden: true
      - stdin: "buy ink 1\nreport\nquit"
        expectedStdout: "Done\nink 4\npen 40\nValue: 6600p\nReorder ink"
        hidden: true
    hints:
      - You need a loop, a single `print`, and then another loop.
      - 'Unpack each row with `for name, stock in db.execute(sql).fetchall():`.'
      - 'The middle line is `print(f"Value: {get_total_value(db)}p")`. The low rows unpack just like the first ones.'

  - id: what-next
    kind: text
    title: Start collecting ideas
    body: |
      You started with `print`. You have just built a database application
      with transactions.

      Now watch for something small that annoys you: a rota, a reading list,
      a spreadsheet that you mend every Friday. You have practised the method
      in every project here:

      1. Describe it in plain sentences.
      2. Work out examples by hand.
      3. Choose the data.
      4. Write one small function, and test it.
      5. Repeat until it is useful.

      > Keep a list of ideas. At the end of this course, you'll turn one into a plan.

cards:
  - id: transaction
    stepId: transaction
    front: What is a database **transaction**?
    back: A group of changes that are either all saved (committed) or all undone (rolled back).
  - id: with-connection
    stepId: transaction
    front: 'What does `with db:` do for an `sqlite3` connection?'
    back: It commits when the block finishes, or rolls back if an exception escapes. It doesn't close the connection.
