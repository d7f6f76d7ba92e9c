id: json-dump
kind: function
topic: Data formats
name: dump
owner: json
signature: json.dump(value, file, indent=None)
summary: Writes a value to a file as JSON.
parameters:
  value: The data to save.
  file: A file that is open for writing.
  indent=None: Spaces to indent by, given by name. Leave it out for one line.
example:
  code: |
    import json
    with open("game.json", "w") as file:
        json.dump({"level": 3}, file)
    with open("game.json") as file:
        print(file.read())
  expectedOutput: '{"level": 3}'
relatedIds: [json-load, json-dumps]
stepId: json/save-and-load
aliases: [save JSON to a file, write a JSON file, save progress]
