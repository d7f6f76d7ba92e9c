id: urllib-parse-urlencode
kind: function
topic: Data formats
name: urlencode
owner: urllib.parse
signature: urlencode(query)
summary: Writes a dictionary as the query of a URL.
parameters:
  query: The names and their values.
example:
  code: |
    from urllib.parse import urlencode
    print(urlencode({"q": "B&B", "n": 2}))
  expectedOutput: q=B%26B&n=2
relatedIds: [urllib-parse, urllib-request-urlopen]
stepId: web-apis/request
aliases: [query string, percent encoding, URLSearchParams]
