id: urllib-request-urlopen
kind: function
topic: Data formats
name: urlopen
owner: urllib.request
signature: urlopen(url, timeout=None)
summary: Sends a request, and returns a response that you read like a file.
parameters:
  url: The address.
  timeout=None: The seconds to wait for the server. Give it by name.
example:
  code: |
    from urllib.request import urlopen
    # A data: URL holds its own answer
    with urlopen("data:,Hi") as response:
        print(response.read().decode())
  expectedOutput: Hi
mistake: This app never goes online, so a web address works only on a computer.
relatedIds: [urllib-parse-urlencode, json-load]
stepId: web-apis/fetch
aliases: [download, fetch, requests.get, status code, HTTPError, call an API]
