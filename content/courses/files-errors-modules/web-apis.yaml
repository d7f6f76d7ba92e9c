id: web-apis
title: Data from a web API
xp: 10
introducedConcepts: [module:urllib]
steps:
  - id: request
    kind: code
    title: A website for programs
    body: |
      Many services have a **web API**: addresses that answer with data,
      usually JSON. Your program sends a **request** to an address, or **URL**,
      and gets back a **response**.

      The details of your question follow a `?`, as the **query**. Spaces and
      signs such as `&` need a special spelling there, so let `urlencode()`
      write it.
    code: |
      from urllib.parse import urlencode

      query = urlencode({
          "town": "St Ives",
          "type": "B&B",
      })
      print(query)
      print(f"/rooms?{query}")
    expectedOutput: |
      town=St+Ives&type=B%26B
      /rooms?town=St+Ives&type=B%26B

  - id: build-a-url
    kind: exercise
    title: A search that breaks
    body: |
      `build_url(title, page)` works for `Emma`. For `Salt & Pepper`, the library
      would search for just `Salt`, because `&` starts the next part of a query.

      Fix it with `urlencode()`. Keep `title` before `page`.
    starterCode: |
      BASE = "https://example.com/books"

      def build_url(title, page):
          query = f"title={title}&page={page}"
          return f"{BASE}?{query}"
    solution: |
      from urllib.parse import urlencode

      BASE = "https://example.com/books"

      def build_url(title, page):
          fields = {"title": title, "page": page}
          query = urlencode(fields)
          return f"{BASE}?{query}"
    expectedConcepts:
      anyOf: [library:urllib]
      message: That works for these titles. Can you let `urlencode()` do it, so that every character is covered?
    otherSolutions:
      - |
        import urllib.parse
        def build_url(title, page):
            query = urllib.parse.urlencode({"title": title})
            return f"https://example.com/books?{query}&page={page}"
    incorrectSolutions:
      - |
        def build_url(title, page):
            title = title.replace(" ", "+").replace("&", "%26")
            return f"https://example.com/books?title={title}&page={page}"
    tests:
      - testCode: print(build_url("Salt & Pepper", 1))
        expectedStdout: https://example.com/books?title=Salt+%26+Pepper&page=1
      - testCode: print(build_url("Emma", 2))
        expectedStdout: https://example.com/books?title=Emma&page=2
      - testCode: print(build_url("Why C++?", 10))
        expectedStdout: https://example.com/books?title=Why+C%2B%2B%3F&page=10
        hidden: true
    hints:
      - Put the two values in a dictionary, and let the standard library write the query.
      - Start with `from urllib.parse import urlencode`.
      - 'The query is `urlencode({"title": title, "page": page})`.'

  - id: fetch
    kind: text
    title: Fetching it, on a computer
    body: |
      This app never goes online, so this part needs a computer:

      ```python
      import json
      from urllib.request import urlopen

      with urlopen(url, timeout=10) as response:
          data = json.load(response)
      ```

      Every response has a **status code**. The 400s blame your request, and the
      500s the server. For both, `urlopen()` raises `HTTPError`.

      ```diagram
      kind: table
      columns: [code, meaning]
      rows:
        - ['200', OK]
        - ['404', Not found]
        - ['429', Too many requests]
        - ['500', Server fault]
      ```

      > Save one response to a file, and write your program against that. Professionals do, and so will we.

  - id: explore-a-response
    kind: code
    title: Find your way in
    body: |
      A response usually wraps what you want in other details. Explore it a
      level at a time: print the keys, pick one, and look again.

      ```diagram
      kind: tree
      nodes: { data: ['"next"', { '"results"': { '0': ['"name"', { '"price"': '"night"' }] } }] }
      isIndented: true
      highlight: ['"results"', '0', '"price"', '"night"']
      ```

      Long results come in **pages**. Here, `next` says where the rest is. On
      the last page it would be `null`, which Python reads as `None`.
    inputFiles:
      rooms.json: |
        {
          "next": "/rooms?page=2",
          "results": [
            {
              "name": "Sea View",
              "price": {"night": 85}
            }
          ]
        }
    code: |
      import json

      with open("rooms.json") as file:
          data = json.load(file)

      print(list(data))
      room = data["results"][0]
      print(list(room))
      print(room["price"]["night"])
    expectedOutput: |
      ['next', 'results']
      ['name', 'price']
      85

  - id: follow-the-path
    kind: quiz
    format: fill-gaps
    title: Reach the temperature
    code: |
      data = {"days": [
          {"temp": {"max": 14}},
          {"temp": {"max": 17}},
      ]}
      day = data[____][____]
      print(day[____]["max"])
    answer: ['"days"', '1', '"temp"']
    distractors: ['2', '"1"']
    expectedOutput: '17'
    explanation: Read from the outside in. Curly brackets need a key, and square brackets need an index.

  - id: null-or-missing
    kind: quiz
    format: match-pairs
    title: Null, or not there at all?
    body: An API may send `null` for something that it doesn't know, or leave the key out.
    code: |
      import json
      text = '{"due": null, "late": 0}'
      bus = json.loads(text)
      due = bus.get("due", 5)
      late = bus.get("late", 5)
      bay = bus.get("bay", 5)
    pairs:
      - [print(due), None]
      - [print(late), '0']
      - [print(bay), '5']
      - ['bus["bay"]', KeyError]
    explanation: The default of `get()` covers only a missing key. To cover `null` too, test whether the result `is None`.

  - id: departure-board
    kind: exercise
    title: A departure board
    body: |
      `trains.json` is a saved response. Look inside, then print a line for
      each departure, in order:

      ```output
      09:05 York: on time
      09:20 Hull: 7 min late
      09:41 Leeds: no report
      ```

      A `delay` of 0 is on time. If it's `null` or missing, there is no report.

      With no departures, print `No trains`. A failed request has only
      `{"error": {"code": 429}}`, with some status code. For that, print
      `Error 429`.
    inputFiles:
      trains.json: |
        {
          "station": "Selby",
          "departures": [
            {"time": "09:05", "delay": 0,
             "to": {"id": 4, "name": "York"}},
            {"time": "09:20", "delay": 7,
             "to": {"id": 9, "name": "Hull"}},
            {"time": "09:41", "delay": null,
             "to": {"id": 2, "name": "Leeds"}}
          ]
        }
    starterCode: |
      import json

      # Load it, then handle each case
    solution: |
      import json

      def describe_delay(delay):
          if delay is None:
              return "no report"
          if delay == 0:
              return "on time"
          return f"{delay} min late"

      with open("trains.json") as file:
          data = json.load(file)

      if "error" in data:
          print("Error", data["error"]["code"])
      elif not data["departures"]:
          print("No trains")
      else:
          for train in data["departures"]:
              town = train["to"]["name"]
              note = describe_delay(train.get("delay"))
              print(train["time"], f"{town}: {note}")
    otherSolutions:
      - |
        import json
        from pathlib import Path
        data = json.loads(Path("trains.json").read_text())
        try:
            trains = data["departures"]
        except KeyError:
            print(f"Error {data['error']['code']}")
        else:
            for train in trains:
                delay = train.get("delay")
                notes = {None: "no report", 0: "on time"}
                note = notes.get(delay, f"{delay} min late")
                print(train["time"], train["to"]["name"] + ":", note)
            if trains == []:
                print("No trains")
    incorrectSolutions:
      - |
        import json
        for train in json.load(open("trains.json"))["departures"]:
            delay = train.get("delay")
            note = f"{delay} min late" if delay else "on time"
            print(train["time"], train["to"]["name"] + ":", note)
    tests:
      - { expectedStdout: "09:05 York: on time\n09:20 Hull: 7 min late\n09:41 Leeds: no report" }
      - { inputFiles: { trains.json: '{"error": {"code": 503}}' }, expectedStdout: Error 503 }
      - { inputFiles: { trains.json: '{"station": "Selby", "departures": []}' }, expectedStdout: No trains }
      - inputFiles:
          trains.json: |
            {"station": "Ely", "departures": [
              {"time": "23:50", "to": {"id": 5, "name": "March"}},
              {"time": "00:10", "delay": 1, "to": {"id": 6, "name": "Diss"}}
            ]}
        expectedStdout: "23:50 March: no report\n00:10 Diss: 1 min late"
        hidden: true
    hints:
      - Deal with the error first, then the empty list, and only then loop over the departures.
      - The town is `train["to"]["name"]`. `train.get("delay")` gives `None` whether the delay is `null` or missing.
      - Both `None` and `0` are falsy, so test `delay is None` and `delay == 0` separately.

  - id: api-keys
    kind: code
    title: Keep your key out of the code
    body: |
      Many APIs give you a **key**, a password for your program. Anyone who
      sees it can use your account, so never type it into a script.

      Put it in an **environment variable**, a setting that the computer hands
      to your program. On a Mac or Linux, type `export RAIL_KEY=abc123` in the
      terminal. Python finds it in `os.environ`, which works like a dictionary.
    code: |
      import os

      key = os.environ.get("RAIL_KEY")
      if key is None:
          print("Please set RAIL_KEY")
    expectedOutput: Please set RAIL_KEY

cards:
  - id: urlencode
    stepId: request
    front: Why build a URL's query with `urlencode()` and not an f-string?
    back: It gives spaces and signs such as `&` the special spelling that a URL needs.
  - id: status-codes
    stepId: fetch
    front: What do the status codes 200, 404 and 500 mean?
    back: OK, not found, and a fault in the server.
  - id: where-keys-go
    stepId: api-keys
    front: Where should a script get its API key or password?
    back: From an environment variable, through `os.environ`. Never from the code itself.
