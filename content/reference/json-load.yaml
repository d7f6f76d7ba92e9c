id: json-load
kind: function
topic: Data formats
name: load
owner: json
signature: json.load(file)
summary: Reads a file of JSON into Python values.
parameters:
  file: A file that is open for reading.
example:
  code: |
    import json
    with open("game.json") as file:
        game = json.load(file)
    print(game["level"])
  inputFiles:
    game.json: '{"level": 3}'
  expectedOutput: '3'
mistake: It takes the open file, not the file's name.
relatedIds: [json-dump, json-loads]
stepId: json/save-and-load
aliases: [read a JSON file, load saved data, load settings]
