id: urllib-parse
kind: module
topic: Data formats
name: parse
owner: urllib
signature: import urllib.parse
summary: Builds URLs and takes them apart.
example:
  code: |
    from urllib.parse import urlparse
    url = "https://example.com/map?z=3"
    print(urlparse(url).path)
  expectedOutput: /map
relatedIds: [urllib-parse-urlencode, urllib]
stepId: web-apis/request
aliases: [URL, web address, urlparse]
