id: yoga-waiting-list
title: The waiting list
track: everyday
topic: Objects
difficulty: medium
lessonIds: [searching-and-summing, methods]
body: |
  `YogaClass(size)` has room for `size` people. Anyone else waits, in
  order of booking.

  - `add_person(name)` books them or puts them on the waiting list. Adding someone again changes nothing.
  - `remove_person(name)` takes them off, if they are there. It returns the name of whoever moves into the class as a result, or `None`.
  - `get_status(name)` returns `booked`, `unknown`, or their position in the queue, as in `waiting 1`.

  With room for one, add Al and then Bo. Bo is `waiting 1`, and removing
  Al returns `Bo`.
starterCode: |
  class YogaClass:
solution: |
  class YogaClass:
      def __init__(self, size):
          self.size = size
          self.names = []

      def add_person(self, name):
          if name not in self.names:
              self.names.append(name)

      def get_status(self, name):
          if name not in self.names:
              return "unknown"
          position = self.names.index(name) + 1
          if position <= self.size:
              return "booked"
          return f"waiting {position - self.size}"

      def remove_person(self, name):
          status = self.get_status(name)
          if status != "unknown":
              self.names.remove(name)
          is_full = len(self.names) >= self.size
          if status == "booked" and is_full:
              return self.names[self.size - 1]
          return None
incorrectSolutions:
  - |
    class YogaClass:
        def __init__(self, size):
            self.size = size
            self.names = []

        def add_person(self, name):
            if name not in self.names:
                self.names.append(name)

        def get_status(self, name):
            if name not in self.names:
                return "unknown"
            position = self.names.index(name) + 1
            if position <= self.size:
                return "booked"
            return f"waiting {position - self.size}"

        def remove_person(self, name):
            status = self.get_status(name)
            if status != "unknown":
                self.names.remove(name)
            is_full = len(self.names) >= self.size
            if is_full:
                return self.names[self.size - 1]
            return None
tests:
  - testCode: |
      yoga = YogaClass(1)
      yoga.add_person("Al")
      yoga.add_person("Bo")
      print(yoga.get_status("Bo"))
      print(yoga.remove_person("Al"))
    expectedStdout: |
      waiting 1
      Bo
  - testCode: |
      yoga = YogaClass(2)
      print(yoga.remove_person("Al"))
      print(yoga.get_status("Al"))
    expectedStdout: |
      None
      unknown
  - testCode: |
      yoga = YogaClass(1)
      for name in "ABACBD":
          yoga.add_person(name)
      print(yoga.get_status("B"))
      print(yoga.remove_person("B"))
      print(yoga.get_status("D"))
    expectedStdout: |
      waiting 1
      None
      waiting 2
  - testCode: |
      yoga = YogaClass(2)
      for name in "ABCD":
          yoga.add_person(name)
      print(yoga.remove_person("A"))
      for name in "ABCD":
          print(yoga.get_status(name))
    expectedStdout: |
      C
      unknown
      booked
      booked
      waiting 1
    hidden: true
  - testCode: |
      yoga = YogaClass(1)
      yoga.add_person("Al")
      print(yoga.remove_person("Al"))
      yoga.add_person("Bo")
      yoga.add_person("Al")
      print(yoga.get_status("Al"))
    expectedStdout: |
      None
      waiting 1
    hidden: true
hints:
  - One list is enough. The first `size` names are booked, and the rest are waiting.
  - '`index` gives someone''s position. When you `remove` a name, everyone behind it moves up.'
  - If a booked person left and the class is still full, return `self.names[self.size - 1]`.
discussion:
  approach: With one list, a person's status follows from their position. Nobody can be both booked and waiting, and moving up happens by itself.
  cost: Each method searches the list, so twice the people take twice the time.
  alternative: |
    Two collections mirror the paper version: a set for the class and a
    list for the queue.

    ```python
    class YogaClass:
        def __init__(self, size):
            self.size = size
            self.booked = set()
            self.queue = []

        def add_person(self, name):
            if len(self.booked) < self.size:
                self.booked.add(name)
            elif self.get_status(name) == "unknown":
                self.queue.append(name)

        def get_status(self, name):
            if name in self.booked:
                return "booked"
            if name in self.queue:
                index = self.queue.index(name)
                return f"waiting {index + 1}"
            return "unknown"

        def remove_person(self, name):
            if name in self.queue:
                self.queue.remove(name)
            elif name in self.booked:
                self.booked.remove(name)
                if self.queue:
                    self.booked.add(self.queue[0])
                    return self.queue.pop(0)
    ```
