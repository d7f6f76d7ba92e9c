id: polymorphism
items:
  - id: ask-each-one
    format: fill-gaps
    body: Let each way of paying give its own fee.
    code: |
      class Cash:
          def get_fee(self):
              return 0
      class Card:
          def ____(self):
              return 2
      for method in [Cash(), Card()]:
          print(____.get_fee())
    answer: [get_fee, method]
    distractors: [get_card_fee, Cash(), self]
    expectedOutput: |
      0
      2
    explanation: When classes share a method name, one call serves them all. The object decides which code runs.

  - id: edit-in-turn
    format: order-lines
    body: Pass the text through each tool, and print the final result.
    leadingCode: |
      class Trim:
          def edit_text(self, text):
              return text[:3]
      class Shout:
          def edit_text(self, text):
              return text.upper()
    code: |
      day = "monday"
      for tool in [Trim(), Shout()]:
          day = tool.edit_text(day)
      print(day)
    expectedOutput: MON
    explanation: The loop makes the same call each time, and each object does its own kind of editing.

  - id: odd-one-out
    format: select-line
    body: Every kind of alert should answer to `send_alert()`.
    code: |
      class Text:
          def send_text(self):
              print("Ping")
      class Bell:
          def send_alert(self):
              print("Dong")
      for alert in [Text(), Bell()]:
          alert.send_alert()
    expectedOutput: |
      Ping
      Dong
    actualOutput: AttributeError
    corrections:
      - {line: 2, code: '    def send_alert(self):'}
    explanation: The classes need no shared parent, but they must agree on the method's name.

  - id: anything-that-counts
    format: match-pairs
    code: |
      def count_a(items):
          return items.count("a")
    pairs:
      - [count_a("aha"), '2']
      - ['count_a(["aha"])', '0']
      - ['count_a(("a", 2))', '1']
      - ['count_a({"a"})', AttributeError]
    explanation: The function takes any object with a `count()` method, and each class counts in its own way. Sets have no such method.
