id: objects-in-collections
title: Objects in collections
xp: 10
steps:
  - id: a-list-of-objects
    kind: code
    title: A whole menu
    body: |
      A restaurant with forty dishes doesn't want forty variables. Your
      objects are values like any others, so they can go straight into a
      list.

      On each turn of the loop, `dish` is one whole object. Its name and
      price travel together, so they can never get out of step.

      ```diagram
      kind: objects
      names: [menu]
      ```
    code: |
      class Dish:
          def __init__(self, name, price):
              self.name = name
              self.price = price

      menu = [
          Dish("Ramen", 12),
          Dish("Dal", 8),
      ]
      menu.append(Dish("Jollof", 10))

      for dish in menu:
          print(dish.name, dish.price)
    expectedOutput: |
      Ramen 12
      Dal 8
      Jollof 10

  - id: index-then-dot
    kind: quiz
    format: fill-gaps
    title: Reach into the list
    body: Print the price of the first dish.
    code: |
      class Dish:
          def __init__(self, price):
              self.price = price

      menu = [Dish(12), Dish(8)]
      print(____[____].____)
    answer: [menu, '0', price]
    distractors: [Dish, '1', '"price"']
    expectedOutput: '12'
    explanation: The index picks one object out of the list, and the dot then reads that object's attribute.

  - id: thirsty-plants
    kind: exercise
    title: Which plants need water?
    body: |
      A plant's `days` is the number of days since it was watered.
      Complete `find_dry(plants)` to return a list of the **names** of
      those that have gone 7 days or more, in their original order.

      For a fern on 9 days and an ivy on 2, return `['Fern']`.
    starterCode: |
      class Plant:
          def __init__(self, name, days):
              self.name = name
              self.days = days

      def find_dry(plants):
          # Return a list of names
          pass
    solution: |
      class Plant:
          def __init__(self, name, days):
              self.name = name
              self.days = days

      def find_dry(plants):
          return [
              plant.name
              for plant in plants
              if plant.days >= 7
          ]
    incorrectSolutions:
      - |
        class Plant:
            def __init__(self, name, days):
                self.name, self.days = name, days
        def find_dry(plants):
            return [p.name for p in plants if p.days > 7]
    tests:
      - testCode: |
          fern = Plant("Fern", 9)
          ivy = Plant("Ivy", 2)
          print(find_dry([fern, ivy]))
        expectedStdout: "['Fern']"
      - testCode: |
          mint = Plant("Mint", 7)
          aloe = Plant("Aloe", 30)
          print(find_dry([mint, aloe]))
        expectedStdout: "['Mint', 'Aloe']"
      - { testCode: 'print(find_dry([Plant("Fig", 6)]))', expectedStdout: '[]', hidden: true }
    hints:
      - Test one attribute of each plant, and collect the other.
      - Use a loop with `append()`, or a list comprehension with an `if`.
      - '`return [plant.name for plant in plants if ...]`'

  - id: sort-by-attribute
    kind: code
    title: Say what to compare
    body: |
      Python can't guess whether hills should be ordered by name or by
      height, so plain `sorted(hills)` is a `TypeError`.

      Pass a `key`: a function that takes one object and returns the
      value to compare. `min()` and `max()` accept a `key` too.

      > Change the key to `hill.name` for alphabetical order.
    code: |
      class Hill:
          def __init__(self, name, metres):
              self.name = name
              self.metres = metres

      hills = [
          Hill("Tryfan", 918),
          Hill("Ben Nevis", 1345),
          Hill("Mam Tor", 517),
      ]
      hills.sort(key=lambda hill: hill.metres)
      for hill in hills:
          print(hill.name)
    expectedOutput: |
      Mam Tor
      Tryfan
      Ben Nevis

  - id: what-max-returns
    kind: quiz
    title: What comes back?
    body: '`hills` is a list of `Hill` objects. What does `result` hold?'
    code: |
      result = max(
          hills,
          key=lambda hill: hill.metres,
      )
    choices:
      - The greatest height, as an int
      - The tallest hill's name, as a string
      - A list with the tallest hill first
      - The tallest `Hill` object
    correctIndex: 3
    explanation: The key is used only for comparing. You get the whole object back, so `result.name` and `result.metres` both work.
    choiceExplanations:
      - '`max()` compares the heights, but it always returns one of the items that it was given.'
      - Nothing in this code reads the `name` attribute.
      - '`max()` picks one item. It doesn''t reorder the list.'
      - ''

  - id: cheapest-quote
    kind: exercise
    title: The cheapest quote
    body: |
      Several plumbers have quoted for a job. Complete
      `pick_firm(quotes)` to return the `firm` of the quote with the
      lowest `cost`. There is always at least one quote, and no two cost
      the same.

      If Aqua asks 180 and Drip asks 95, return `"Drip"`.
    starterCode: |
      class Quote:
          def __init__(self, firm, cost):
              self.firm = firm
              self.cost = cost

      def pick_firm(quotes):
          # Return the cheapest firm
          pass
    solution: |
      class Quote:
          def __init__(self, firm, cost):
              self.firm = firm
              self.cost = cost

      def pick_firm(quotes):
          cheapest = min(
              quotes,
              key=lambda quote: quote.cost,
          )
          return cheapest.firm
    incorrectSolutions:
      - |
        class Quote:
            def __init__(self, firm, cost):
                self.firm, self.cost = firm, cost
        def pick_firm(quotes):
            return min(quote.firm for quote in quotes)
    tests:
      - testCode: |
          aqua = Quote("Aqua", 180)
          drip = Quote("Drip", 95)
          print(pick_firm([aqua, drip]))
        expectedStdout: Drip
      - { testCode: 'print(pick_firm([Quote("Flo", 2000)]))', expectedStdout: Flo }
      - testCode: |
          print(pick_firm([
              Quote("Bend", 70),
              Quote("Tap", 60),
              Quote("Valve", 65),
          ]))
        expectedStdout: Tap
        hidden: true
    expectedConcepts:
      anyOf: [syntax:keyword-argument]
      message: That works. Can you do it with `min()` and a `key` too?
    hints:
      - Find the cheapest quote object first. Then read its `firm`.
      - '`min()` takes a `key` function that says which attribute to compare.'
      - '`min(quotes, key=lambda quote: quote.cost)` gives the object you need.'

  - id: hotel-rooms
    kind: exercise
    title: Look a guest up by room
    body: |
      To find an object quickly, keep it in a dictionary. Complete
      `index_guests(guests)` to return a dictionary in which each key is
      a guest's `room` and its value is the whole `Guest` object.

      With Yusuf in room 12, the result's `[12].name` is `"Yusuf"`.
    starterCode: |
      class Guest:
          def __init__(self, name, room):
              self.name = name
              self.room = room

      def index_guests(guests):
          rooms = {}
          # Add each guest to rooms
          return rooms
    solution: |
      class Guest:
          def __init__(self, name, room):
              self.name = name
              self.room = room

      def index_guests(guests):
          rooms = {}
          for guest in guests:
              rooms[guest.room] = guest
          return rooms
    incorrectSolutions:
      - |
        class Guest:
            def __init__(self, name, room):
                self.name, self.room = name, room
        def index_guests(guests):
            return {g.room: g.name for g in guests}
    tests:
      - testCode: |
          guests = [Guest("Yusuf", 12)]
          print(index_guests(guests)[12].name)
        expectedStdout: Yusuf
      - testCode: |
          eva = Guest("Eva", 3)
          lin = Guest("Lin", 8)
          rooms = index_guests([eva, lin])
          print(len(rooms), rooms[8].name)
        expectedStdout: 2 Lin
      - { testCode: 'print(index_guests([]))', expectedStdout: '{}', hidden: true }
    hints:
      - Loop over the guests and add one pair for each.
      - The key is `guest.room`. The value is the guest itself, with no dot.
      - Inside the loop, write `rooms[guest.room] = ...`.

cards:
  - id: collect-attribute
    stepId: thirsty-plants
    front: How do you get a list of the `name` of every object in `plants`?
    back: '`[plant.name for plant in plants]`'
  - id: sort-objects
    stepId: sort-by-attribute
    front: How do you sort the list `hills` by each object's `metres` attribute?
    back: '`hills.sort(key=lambda hill: hill.metres)`'
  - id: max-with-key
    stepId: what-max-returns
    front: Does `max(objects, key=...)` return the biggest key or the object that has it?
    back: The object. The key is used only for comparing.
