id: json
title: JSON
xp: 10
introducedConcepts: [module:json]
steps:
  - id: data-as-text
    kind: code
    title: When data isn't a table
    body: |
      How would you save a dictionary with a list inside it? **JSON**, said like
      "Jason", is a text format for just that. Apps and websites everywhere use
      it to swap data.

      `json.dumps()` turns a value into a JSON string. It looks much like Python,
      but strings always have double quotes, and `True`, `False` and `None` become
      `true`, `false` and `null`.
    code: |
      import json

      pet = {
          "name": "Miso",
          "kg": [3.9, 4.2],
          "chipped": True,
          "vet": None,
      }
      print(json.dumps(pet))
    expectedOutput: |
      {"name": "Miso", "kg": [3.9, 4.2], "chipped": true, "vet": null}

  - id: back-to-python
    kind: code
    title: And back again
    body: |
      `json.loads()` takes JSON text and builds the Python value. Unlike with CSV,
      numbers come back as numbers, ready for sums.

      If the text isn't valid JSON, you get a `json.JSONDecodeError`, which is a
      kind of `ValueError`.

      > Delete the closing `}` and see how precisely the error points at the problem.
    code: |
      import json

      text = '{"town": "Oslo", "temps": [3, 7]}'
      forecast = json.loads(text)
      print(forecast["town"])
      print(max(forecast["temps"]) + 1)
    expectedOutput: |
      Oslo
      8

  - id: valid-json
    kind: quiz
    format: select-line
    title: Not quite JSON
    body: One of these texts isn't valid JSON.
    code: |
      import json

      print(json.loads('{"paid": true}'))
      print(json.loads('{"tip": None}'))
      print(json.loads('["tea", 2.5]'))
    expectedOutput: |
      {'paid': True}
      {'tip': None}
      ['tea', 2.5]
    actualOutput: |
      {'paid': True}
      JSONDecodeError
    corrections:
      - { line: 4, code: 'print(json.loads(''{"tip": null}''))' }
    explanation: "JSON has its own words: `true`, `false` and `null`. Python's `True`, `False` and `None` aren't allowed in the text."

  - id: save-and-load
    kind: code
    title: Straight to a file
    body: |
      The `s` in `dumps` and `loads` stands for "string". Leave it off to work
      with an open file: `json.dump(value, file)` saves, and `json.load(file)`
      loads.

      `indent=2` spreads the text over several lines, so that people can read it
      too.

      > Run this with Try it, then open `game.json` and have a look.
    code: |
      import json

      game = {"level": 3, "bag": ["rope"]}
      with open("game.json", "w") as file:
          json.dump(game, file, indent=2)

      with open("game.json") as file:
          saved = json.load(file)
      print(saved["bag"][0])
      print(saved == game)
    expectedOutput: |
      rope
      True

  - id: online-order
    kind: exercise
    title: Read an online order
    body: |
      `order.json` has a `"customer"` and a list of `"items"`. Each item is a
      dictionary with a `"price"`. Print the customer's name and the total of the
      prices.

      For the sample file:

      ```output
      Farah owes 23
      ```
    inputFiles:
      order.json: |
        {
          "customer": "Farah",
          "items": [
            {"name": "Lamp", "price": 19},
            {"name": "Bulb", "price": 4}
          ]
        }
    starterCode: |
      import json
    solution: |
      import json

      with open("order.json") as file:
          order = json.load(file)
      total = 0
      for item in order["items"]:
          total += item["price"]
      print(order["customer"], "owes", total)
    incorrectSolutions:
      - |
        import json
        order = json.loads("order.json")
        total = sum(item["price"] for item in order["items"])
        print(order["customer"], "owes", total)
    tests:
      - { expectedStdout: Farah owes 23 }
      - inputFiles:
          order.json: |
            {
              "customer": "Jon",
              "items": [
                {"name": "Rug", "price": 80}
              ]
            }
        expectedStdout: Jon owes 80
      - inputFiles: { order.json: '{"customer": "Uma", "items": []}' }
        expectedStdout: Uma owes 0
        hidden: true
    expectedConcepts:
      anyOf: [library:json]
      message: That works. Can you let the `json` module do all the reading?
    hints:
      - Once it's loaded, this is an ordinary dictionary with a list of dictionaries inside.
      - Open the file and call `order = json.load(file)`. Then loop over `order["items"]`.
      - Add up each `item["price"]`, and finish with `print(order["customer"], "owes", total)`.

  - id: keys-become-strings
    kind: quiz
    title: There and back
    body: JSON has fewer types than Python. It has lists but no tuples, and its keys are always strings. So what does this print?
    code: |
      import json

      text = json.dumps({7: (1, 2)})
      print(json.loads(text))
    isOutputPrediction: true
    choices:
      - '{7: (1, 2)}'
      - "{'7': [1, 2]}"
      - '{7: [1, 2]}'
      - "{'7': (1, 2)}"
    correctIndex: 1
    explanation: The key became a string and the tuple became a list. After loading, you would have to look up `"7"`, not `7`.
    choiceExplanations:
      - The text keeps no record of the original Python types.
      - ''
      - Can JSON text have a number as a key?
      - The key is right, but JSON has no way to mark a tuple.

  - id: change-a-setting
    kind: exercise
    title: Make the change stick
    body: |
      To change a JSON file, you load it, change the data and write it **all**
      back. This function forgets the last part. Finish it.

      After `save_setting("volume", 9)`, `app.json` should hold valid JSON with the
      new volume, and with the other settings as they were.
    inputFiles:
      app.json: |
        {"volume": 4, "dark": true}
    starterCode: |
      import json

      def save_setting(key, value):
          with open("app.json") as file:
              settings = json.load(file)
          settings[key] = value
          # Write settings to the file
    solution: |
      import json

      def save_setting(key, value):
          with open("app.json") as file:
              settings = json.load(file)
          settings[key] = value
          with open("app.json", "w") as file:
              json.dump(settings, file)
    incorrectSolutions:
      - |
        import json
        def save_setting(key, value):
            with open("app.json", "a") as file:
                json.dump({key: value}, file)
    tests:
      - testCode: |
          save_setting("volume", 9)
          with open("app.json") as file:
              saved = json.load(file)
          print(saved["volume"], saved["dark"])
        expectedStdout: 9 True
      - testCode: |
          save_setting("language", "Welsh")
          with open("app.json") as file:
              print(json.load(file)["language"])
        expectedStdout: Welsh
      - testCode: |
          save_setting("dark", False)
          save_setting("volume", 0)
          with open("app.json") as file:
              saved = json.load(file)
          print(saved["volume"], saved["dark"])
        expectedStdout: 0 False
        hidden: true
    hints:
      - Changing the dictionary doesn't change the file. Open the file a second time.
      - Use mode `"w"`. Appending would leave two dictionaries in the file, which isn't valid JSON.
      - Inside the new `with`, call `json.dump(settings, file)`.

cards:
  - id: none-in-json
    stepId: data-as-text
    front: How is Python's `None` written in JSON?
    back: '`null`'
  - id: load-or-loads
    stepId: save-and-load
    front: What is the difference between `json.load()` and `json.loads()`?
    back: '`load()` reads from an open file. `loads()` reads from a string.'
  - id: dump-to-file
    stepId: save-and-load
    front: How do you save the dictionary `game` as JSON in a `file` that is open for writing?
    back: '`json.dump(game, file)`'
  - id: int-keys
    stepId: keys-become-strings
    front: A dictionary with the key `7` is saved as JSON and loaded again. What is the key now?
    back: The string `"7"`. JSON keys are always strings.
