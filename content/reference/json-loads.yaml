id: json-loads
kind: function
topic: Data formats
name: loads
owner: json
signature: json.loads(text)
summary: Turns JSON text into Python values.
parameters:
  text: A string of JSON.
example:
  code: |
    import json
    game = json.loads('{"level": 3}')
    print(game["level"] + 1)
  expectedOutput: '4'
mistake: '`loads` takes a string, and `load` takes an open file.'
relatedIds: [json-dumps, json-load, json-json-decode-error]
stepId: json/back-to-python
aliases: [JSON.parse, parse JSON, string to dictionary, decode JSON]
