id: web-apis
items:
  - id: encode-a-query
    format: fill-gaps
    code: |
      from urllib.parse import urlencode
      print(urlencode({____: ____}))
    answer: ['"to"', '"New York"']
    distractors: ['"New+York"', '"to="']
    expectedOutput: to=New+York
    explanation: Give `urlencode()` the plain names and values. It adds the `=`, and spells a space as `+`.

  - id: unwrap-a-response
    format: order-lines
    leadingCode: |
      import json
      data = '{"hits": [{"id": 42}]}'
    code: |
      data = json.loads(data)
      data = data["hits"]
      data = data[0]
      print(data["id"])
    expectedOutput: '42'
    explanation: A response is text until you parse it. Then work inwards, one level at a time.

  - id: zero-is-a-reading
    format: select-line
    body: A weather API sends `null` when it has no reading. Tonight it is freezing.
    code: |
      import json
      data = json.loads('{"temp": 0}')
      if not data["temp"]:
          print("No reading")
      else:
          print(data["temp"], "degrees")
    expectedOutput: 0 degrees
    actualOutput: No reading
    corrections:
      - { line: 3, code: 'if data["temp"] is None:' }
    explanation: Zero is falsy too. To find a `null`, test `is None`.

  - id: whose-fault
    format: match-pairs
    code: |
      def get_fault(status):
          if status >= 500:
              return "server"
          if status >= 400:
              return "request"
          return "none"
    pairs:
      - [get_fault(200), '"none"']
      - [get_fault(404), '"request"']
      - [get_fault(503), '"server"']
    explanation: A status in the 400s means that your request needs changing. One in the 500s is the server's trouble, so try later.
