id: adventure-rooms
title: Mapping an adventure world
xp: 20
steps:
  - id: story
    kind: text
    title: The light has gone out
    body: |
      A ship is heading for the rocks and the lighthouse is dark. In this
      **text adventure**, the player saves it by typing commands such as
      `go north`. Sketch the map before you code:

      ```diagram
      kind: graph
      code: |
        rooms = {
            "tower": ["hall"],
            "hall": ["tower", "beach"],
            "beach": ["hall", "cave"],
            "cave": ["beach"],
        }
      value: rooms
      rows: [[tower], [hall], [beach, cave]]
      highlight: beach
      caption: From the beach, the cave is east and the hall is north. The tower is up from the hall.
      ```

      Keep two things apart. The **world** is data: rooms, exits and
      items. The **engine** is code that can play any world. Then a new
      room needs no new logic.

  - id: own-list
    kind: code
    title: Say only what is different
    body: |
      A dataclass suits a room. Most rooms are empty and unlocked, so give
      those fields defaults. Then each room mentions only what makes it special.

      To set a later field and leave an earlier one alone, pass it by **keyword**.
      The iron chest skips `items`, so `default_factory` makes it a new empty list.

      > Remove `needs=` and see which field the key lands in.
    code: |
      from dataclasses import dataclass, field

      @dataclass
      class Chest:
          name: str
          items: list = field(
              default_factory=list
          )
          needs: str = ""

      print(Chest("oak", ["map"]))
      print(Chest("iron", needs="key"))
    expectedOutput: |
      Chest(name='oak', items=['map'], needs='')
      Chest(name='iron', items=[], needs='key')

  - id: describe-room
    kind: exercise
    title: Describe a room
    body: |
      `exits` maps each direction to a room's name. `needs` is for locked
      rooms, later on.

      Print the room's text, its items **if it has any**, and its
      directions. Keep their stored order and separate them with `", "`:

      ```output
      A shed.
      You see: rope, oar
      Exits: west, down
      ```
    starterCode: |
      from dataclasses import dataclass, field

      @dataclass
      class Room:
          text: str
          exits: dict
          items: list = field(
              default_factory=list
          )
          needs: str = ""

      def describe_room(room):
          print(room.text)
          # Print the items and the exits.
    solution: |
      from dataclasses import dataclass, field

      @dataclass
      class Room:
          text: str
          exits: dict
          items: list = field(
              default_factory=list
          )
          needs: str = ""

      def describe_room(room):
          print(room.text)
          if room.items:
              items = ", ".join(room.items)
              print("You see:", items)
          print("Exits:", ", ".join(room.exits))
    incorrectSolutions:
      - |
        from dataclasses import dataclass, field

        @dataclass
        class Room:
            text: str
            exits: dict
            items: list = field(default_factory=list)

        def describe_room(room):
            print(room.text)
            print("You see:", ", ".join(room.items))
            print("Exits:", ", ".join(room.exits))
    tests:
      - testCode: |
          describe_room(Room(
              "A shed.",
              {"west": "yard", "down": "pit"},
              ["rope", "oar"],
          ))
        expectedStdout: "A shed.\nYou see: rope, oar\nExits: west, down"
      - testCode: |
          pit = Room("A pit.", {"up": "shed"})
          describe_room(pit)
        expectedStdout: "A pit.\nExits: up"
      - testCode: |
          describe_room(Room("A yard.", {"in": "shed"}, ["cat"]))
        expectedStdout: "A yard.\nYou see: cat\nExits: in"
        hidden: true
    hints:
      - An empty list is falsy, so `if room.items:` skips the middle line when there is nothing to see.
      - '`", ".join(...)` takes a list. Given a dictionary, it joins the keys.'
      - 'The last line is `print("Exits:", ", ".join(room.exits))`.'

  - id: follow-exits
    kind: quiz
    title: What does this print?
    body: Walking is just looking up one name after another.
    code: |
      exits = {
          "yard": {"east": "shed"},
          "shed": {"east": "pond"},
          "pond": {"east": "wood"},
      }
      location = "yard"
      for _ in range(2):
          location = exits[location]["east"]
      print(location)
    isOutputPrediction: true
    choices: [shed, pond, wood, east]
    correctIndex: 1
    explanation: The result of one lookup is the key for the next, so the walk goes from yard to shed to pond.
    choiceExplanations:
      - That is where the first pass ends. The second pass starts from there.
      - ''
      - That is three steps away. How many passes does the loop make?
      - '`"east"` is a key. A lookup gives you the value stored under it.'

  - id: build-world
    kind: exercise
    title: Dig the cave
    basedOn: describe-room
    body: |
      The world is a dictionary of rooms by name. A function builds it, so
      that each game and each test gets a fresh one.

      Add the missing room under the name `"cave"`. Its one exit, `"west"`,
      leads to `"beach"`, and its one item is a `"key"`. It is dark, so it
      `needs` a `"torch"`. The text is yours to invent.
    starterCode: |
      def build_world():
          world = {}
          world["beach"] = Room(
              "Waves pound the beach.",
              {"north": "hall", "east": "cave"},
          )
          world["hall"] = Room(
              "The keeper's hall is empty.",
              {"south": "beach", "up": "tower"},
              ["torch", "oil"],
          )
          world["tower"] = Room(
              "The great lamp has run dry.",
              {"down": "hall"},
              needs="key",
          )
          # Add the cave.
          return world
    solution: |
      def build_world():
          world = {}
          world["beach"] = Room(
              "Waves pound the beach.",
              {"north": "hall", "east": "cave"},
          )
          world["hall"] = Room(
              "The keeper's hall is empty.",
              {"south": "beach", "up": "tower"},
              ["torch", "oil"],
          )
          world["tower"] = Room(
              "The great lamp has run dry.",
              {"down": "hall"},
              needs="key",
          )
          world["cave"] = Room(
              "Something glints in the cave.",
              {"west": "beach"},
              ["key"],
              needs="torch",
          )
          return world
    incorrectSolutions:
      - |
        def build_world():
            cave = Room("Damp.", {"beach": "west"}, ["key"])
            return {"cave": cave}
    tests:
      - { testCode: 'print(build_world()["cave"].exits)', expectedStdout: "{'west': 'beach'}" }
      - testCode: |
          cave = build_world()["cave"]
          print(cave.items, cave.needs)
        expectedStdout: "['key'] torch"
      - { testCode: 'print(build_world()["tower"].needs)', expectedStdout: key, hidden: true }
    hints:
      - The hall shows how to give a room items, and the tower shows how to lock one.
      - '`Room` takes the text, a dictionary of exits, a list of items and then `needs`.'
      - '`world["cave"] = Room("...", {"west": "beach"}, [...], needs=...)`'

  - id: typo-in-data
    kind: quiz
    title: A typo in the map
    body: In a text adventure, each `Room` stores its exits as directions that lead to room names. You mistype one as `"towr"`, a room that doesn't exist. When does Python complain?
    choices:
      - Before the program starts to run
      - When that `Room` object is created
      - When a player tries to take that exit
      - When the room's exits are printed
    correctIndex: 2
    explanation: Only the lookup `world["towr"]` fails. In a big world that could stay hidden for months, so let a function check the data.
    choiceExplanations:
      - At that stage Python checks only syntax, and `"towr"` is a valid string.
      - A room just stores its exits. It knows nothing about other rooms.
      - ''
      - That prints the directions, without following any of them.

  - id: find-bad-exits
    kind: exercise
    title: Check the map
    basedOn: build-world
    body: |
      Look at every exit of every room. Return a list of the destinations
      that aren't in `world`, in the order that you meet them.

      A sound map gives `[]`. One with that typo gives `['towr']`.
    starterCode: |
      def find_bad_exits(world):
          """List unknown destinations."""
          missing = []
          # Check every room's exits.
          return missing
    solution: |
      def find_bad_exits(world):
          """List unknown destinations."""
          missing = []
          for room in world.values():
              for name in room.exits.values():
                  if name not in world:
                      missing.append(name)
          return missing
    incorrectSolutions:
      - |
        def find_bad_exits(world):
            return [
                name for room in world.values()
                for name in room.exits if name not in world
            ]
    tests:
      - testCode: |
          world = build_world()
          world["hall"].exits["up"] = "towr"
          print(find_bad_exits(world))
        expectedStdout: "['towr']"
      - { testCode: 'print(find_bad_exits(build_world()))', expectedStdout: '[]' }
      - testCode: |
          beach = build_world()["beach"]
          print(find_bad_exits({"beach": beach}))
        expectedStdout: "['hall', 'cave']"
        hidden: true
    hints:
      - You need a loop over the rooms and, inside it, a loop over one room's destinations.
      - Both are the **values** of a dictionary, not its keys.
      - 'Under `for name in room.exits.values():`, append `name` if it is `not in world`.'

cards:
  - id: default-factory
    stepId: own-list
    front: A dataclass `Chest` has the fields `name`, `items` and `needs`. The last two have defaults. How do you set `needs` but not `items`?
    back: Pass it by keyword, as in `Chest("iron", needs="key")`.
  - id: data-and-engine
    stepId: story
    front: Why keep a game's rooms in a data structure instead of in `if` statements?
    back: You can add rooms without touching the logic, and code can check the data for mistakes.
