id: json-json-decode-error
kind: exception
topic: Data formats
name: JSONDecodeError
owner: json
summary: Raised when text is not valid JSON.
example:
  code: |
    import json
    try:
        json.loads("{'level': 3}")
    except json.JSONDecodeError:
        print("Not valid JSON")
  expectedOutput: Not valid JSON
mistake: JSON needs double quotes, and an empty file is not valid JSON.
relatedIds: [json-loads, value-error]
stepId: json/back-to-python
aliases: [invalid JSON, expecting value, corrupt file]
