id: json-dumps
kind: function
topic: Data formats
name: dumps
owner: json
signature: json.dumps(value, indent=None, sort_keys=False, ensure_ascii=True)
summary: Turns a value into JSON text.
parameters:
  value: A dictionary, list, string, number, Boolean or `None`.
  indent=None: Spaces to indent by, given by name. Leave it out for one line.
  sort_keys=False: '`True` puts the keys in order.'
  ensure_ascii=True: '`False` keeps characters such as é as they are.'
example:
  code: |
    import json
    game = {"level": 3, "pet": None}
    print(json.dumps(game))
  expectedOutput: '{"level": 3, "pet": null}'
mistake: JSON keys are always text, so the key `1` comes back as `"1"`.
relatedIds: [json-loads, json-dump]
stepId: json/data-as-text
aliases: [JSON.stringify, dictionary to JSON, to a JSON string, pretty JSON]
