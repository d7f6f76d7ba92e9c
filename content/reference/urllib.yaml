id: urllib
kind: module
topic: Data formats
name: urllib
signature: import urllib.parse
summary: A package for building web addresses and fetching from them.
example:
  code: |
    from urllib import parse
    print(parse.urlencode({"page": 2}))
  expectedOutput: page=2
mistake: This app never goes online. Work with a saved response here.
relatedIds: [urllib-parse, urllib-request-urlopen, json]
stepId: web-apis/request
aliases: [web API, HTTP, REST, internet]
