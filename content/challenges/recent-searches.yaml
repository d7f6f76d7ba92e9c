id: recent-searches
title: Recent searches
track: everyday
topic: Objects
difficulty: easy
lessonIds: [aliases-and-copies, methods]
body: |
  `History(limit)` remembers up to `limit` searches, dropping the oldest
  when it is full.

  - `add_search(text)` stores the text in lower case, without spaces at the ends. A blank search is ignored. A repeat moves to the front instead of appearing twice.
  - `list_searches()` returns a list of them, newest first. Later searches must not change a list already returned.

  After `Tea`, `jam` and `tea`, the list is `["tea", "jam"]`.
starterCode: |
  class History:
solution: |
  class History:
      def __init__(self, limit):
          self.limit = limit
          self.items = []

      def add_search(self, text):
          text = text.strip().lower()
          if not text:
              return
          if text in self.items:
              self.items.remove(text)
          self.items.insert(0, text)
          if len(self.items) > self.limit:
              self.items.pop()

      def list_searches(self):
          return self.items.copy()
incorrectSolutions:
  - |
    class History:
        def __init__(self, limit):
            self.limit = limit
            self.items = []

        def add_search(self, text):
            text = text.strip().lower()
            if not text:
                return
            if text in self.items:
                self.items.remove(text)
            self.items.insert(0, text)
            if len(self.items) > self.limit:
                self.items.pop()

        def list_searches(self):
            return self.items
tests:
  - testCode: |
      past = History(3)
      for text in ["Tea", "jam", "tea"]:
          past.add_search(text)
      print(list(past.list_searches()))
    expectedStdout: '[''tea'', ''jam'']'
  - testCode: |
      past = History(2)
      for text in ["a", "b", "a", "c"]:
          past.add_search(text)
      print(list(past.list_searches()))
    expectedStdout: '[''c'', ''a'']'
  - testCode: |
      past = History(3)
      past.add_search(" Bus times ")
      past.add_search("  ")
      print(list(past.list_searches()))
    expectedStdout: '[''bus times'']'
  - testCode: |
      History(2).add_search("maps")
      past = History(2)
      print(list(past.list_searches()))
    expectedStdout: '[]'
    hidden: true
  - testCode: |
      past = History(3)
      past.add_search("rain")
      before = past.list_searches()
      past.add_search("snow")
      print(list(before))
    expectedStdout: '[''rain'']'
    hidden: true
hints:
  - Keep a list with the newest search at index 0.
  - Tidy the text, `remove` it if it is there, `insert` it at the front, and `pop` the last item if there are too many.
  - In `list_searches`, return `self.items.copy()`.
discussion:
  approach: Removing and then inserting handles new and repeated searches alike. Returning a copy keeps the object's own list private.
  cost: Adding looks through at most `limit` searches, so it stays fast however long the app is used.
  alternative: |
    A dictionary keeps its keys in order and never repeats one. Storing
    the result as a tuple means that nobody can change it.

    ```python
    class History:
        def __init__(self, limit):
            self.limit = limit
            self.items = ()

        def add_search(self, text):
            text = text.strip().lower()
            if text:
                keys = dict.fromkeys(
                    (text, *self.items))
                self.items = tuple(keys)[:self.limit]

        def list_searches(self):
            return list(self.items)
    ```
