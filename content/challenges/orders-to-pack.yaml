id: orders-to-pack
title: Orders ready to pack
track: work
topic: JSON
difficulty: easy
lessonIds: [missing-keys, json]
body: |
  `orders.json` holds a list of orders from your web shop. Write a program
  that prints a line for each order that is ready to pack, in file order,
  or `Nothing to pack` if none is.

  An order is ready if `"paid"` is `true`, and `"sent"` is `null` or
  missing. A missing `"paid"` means unpaid.

  Print its `"id"` and the total `"qty"` of its `"items"`. An item with no
  `"qty"` counts as 1.

  For the sample file, print `A1: 3`.
inputFiles:
  orders.json: |
    [
      {"id": "A1", "paid": true,
       "items": [
         {"sku": "mug", "qty": 2},
         {"sku": "tea"}]},
      {"id": "A2", "paid": false,
       "items": [{"sku": "jam"}]}
    ]
starterCode: ''
solution: |
  import json

  with open("orders.json") as file:
      orders = json.load(file)

  lines = []
  for order in orders:
      is_waiting = order.get("sent") is None
      if order.get("paid") and is_waiting:
          count = sum(
              item.get("qty", 1)
              for item in order["items"]
          )
          order_id = order["id"]
          lines.append(f"{order_id}: {count}")
  print("\n".join(lines) or "Nothing to pack")
incorrectSolutions:
  - |
    import json

    with open("orders.json") as file:
        orders = json.load(file)

    lines = []
    for order in orders:
        is_waiting = "sent" not in order
        if order.get("paid") and is_waiting:
            count = sum(
                item.get("qty", 1)
                for item in order["items"]
            )
            order_id = order["id"]
            lines.append(f"{order_id}: {count}")
    print("\n".join(lines) or "Nothing to pack")
tests:
  - expectedStdout: 'A1: 3'
  - inputFiles:
      orders.json: |
        [
          {"id": "B1", "paid": true,
           "sent": "2026-04-01",
           "items": [{"qty": 1}]},
          {"id": "B2", "paid": true,
           "sent": null,
           "items": [{"qty": 5}]}
        ]
    expectedStdout: 'B2: 5'
  - inputFiles:
      orders.json: '[]'
    expectedStdout: Nothing to pack
  - inputFiles:
      orders.json: '[{"id": "C1", "items": [{"qty": 4}]}]'
    expectedStdout: Nothing to pack
    hidden: true
  - inputFiles:
      orders.json: |
        [
          {"id": "D9", "paid": true,
           "items": [{"qty": 0}, {}]},
          {"id": "D2", "paid": true,
           "items": []}
        ]
    expectedStdout: |
      D9: 1
      D2: 0
    hidden: true
hints:
  - Once the file is loaded, it is an ordinary list of dictionaries, some with keys missing.
  - '`get()` gives `None` for a missing key, and JSON''s `null` loads as `None` too.'
  - Test `order.get("paid") and order.get("sent") is None`, then add up `item.get("qty", 1)`.
discussion:
  approach: Real JSON often leaves out a key when it has nothing to say. `get()` treats missing and `null` alike, and its second argument supplies a default where you need one.
  cost: Each item is visited once. `json.load()` holds the whole file in memory.
  alternative: |
    A `match` can check several keys of a dictionary at once. The `|` fills
    in a missing `"sent"` first.

    ```python
    import json

    with open("orders.json") as file:
        orders = json.load(file)

    is_empty = True
    for order in orders:
        match {"sent": None} | order:
            case {"paid": True, "sent": None}:
                count = 0
                for item in order["items"]:
                    count += item.get("qty", 1)
                print(order["id"], count, sep=": ")
                is_empty = False
    if is_empty:
        print("Nothing to pack")
    ```
