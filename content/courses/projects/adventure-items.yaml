id: adventure-items
title: Items and locked doors
xp: 20
steps:
  - id: why-a-class
    kind: text
    title: When a class earns its keep
    body: |
      Try planning the player's actions as plain functions:

      ```python
      take_item(world, room, bag, "key")
      take_exit(world, room, bag, "up")
      ```

      The same three values travel everywhere together, and the actions
      change them. That is the sign that you want a class. A `Game` will
      hold the world, the current room and the player's bag.

      You'll grow it one method at a time. Each new method is indented,
      because it continues the class above it.

  - id: game-class
    kind: exercise
    title: Start a game
    basedOn: adventure-rooms/find-bad-exits
    body: |
      Write `__init__` so that `Game(world, "beach")` has three attributes:

      - `world`: the dictionary that was passed in
      - `room`: the `Room` **object** with that name
      - `bag`: an empty list
    starterCode: |
      class Game:
          """The state of one adventure."""

          # Define __init__ here.
    solution: |
      class Game:
          """The state of one adventure."""

          def __init__(self, world, start):
              self.world = world
              self.room = world[start]
              self.bag = []
    incorrectSolutions:
      - |
        class Game:
            def __init__(self, world, start):
                self.world = world
                self.room = start
                self.bag = []
    tests:
      - testCode: |
          game = Game(build_world(), "beach")
          print(game.room.text)
          print(game.bag)
        expectedStdout: "Waves pound the beach.\n[]"
      - testCode: |
          game = Game(build_world(), "cave")
          print(game.room.items)
          print(len(game.world))
        expectedStdout: "['key']\n4"
      - testCode: |
          Game(build_world(), "hall").bag.append("oil")
          print(Game(build_world(), "hall").bag)
        expectedStdout: '[]'
        hidden: true
    hints:
      - After `self`, the method takes the world and the name of the first room.
      - 'Begin with `def __init__(self, world, start):` and set three attributes on `self`.'
      - 'Turn the name into an object with a lookup: `self.room = world[start]`.'

  - id: same-room
    kind: quiz
    title: What does this print?
    body: If the player empties the current room, will the world remember?
    code: |
      world = {"hall": ["torch", "oil"]}
      room = world["hall"]
      room.remove("oil")
      print(world["hall"])
    isOutputPrediction: true
    choices: ["['torch']", "['torch', 'oil']", "['oil']", '[]']
    correctIndex: 0
    explanation: '`room` and `world["hall"]` are one object. In tic-tac-toe that sharing was a bug. Here it is just what you want.'
    choiceExplanations:
      - ''
      - That would be so if line 2 made a copy. Does it?
      - '`remove()` takes out the item that you name.'
      - Only one item was removed.

  - id: take-item
    kind: exercise
    title: Fix the bottomless oil can
    basedOn: game-class
    body: |
      A tester has found that they can take the same item again and again.

      Fix `take_item` so that the item really **moves** from the room to
      the bag. Taking `"oil"` twice should return `"Taken."` and then
      `"No oil here."`.
    starterCode: |2
          def take_item(self, item):
              if item not in self.room.items:
                  return f"No {item} here."
              # One step is missing here.
              self.bag.append(item)
              return "Taken."
    solution: |2
          def take_item(self, item):
              if item not in self.room.items:
                  return f"No {item} here."
              self.room.items.remove(item)
              self.bag.append(item)
              return "Taken."
    incorrectSolutions:
      - |2
            def take_item(self, item):
                if item not in self.room.items:
                    return f"No {item} here."
                self.room.items = []
                self.bag.append(item)
                return "Taken."
    tests:
      - testCode: |
          game = Game(build_world(), "hall")
          print(game.take_item("oil"))
          print(game.take_item("oil"))
        expectedStdout: "Taken.\nNo oil here."
      - testCode: |
          game = Game(build_world(), "hall")
          game.take_item("torch")
          print(game.bag, game.room.items)
        expectedStdout: "['torch'] ['oil']"
      - testCode: |
          game = Game(build_world(), "beach")
          print(game.take_item("key"), game.bag)
        expectedStdout: No key here. []
        hidden: true
    hints:
      - After the method runs, the item is in two lists.
      - Take just that one item out of the room's list.
      - Call `remove(item)` on `self.room.items`.

  - id: check-then-change
    kind: code
    title: Check first, change last
    body: |
      This door says no, yet look where the player ends up. The code
      changed the state **before** it checked the rule.

      Give every action the same shape: all the reasons to refuse come
      first, and the changes come last. Then a refused action leaves no
      trace.
    code: |
      def enter_vault(player):
          player["room"] = "vault"
          if "pass" not in player["bag"]:
              return "No entry."
          return "You go in."

      player = {"room": "lobby", "bag": []}
      print(enter_vault(player))
      print(player["room"])
    expectedOutput: |
      No entry.
      vault

  - id: locked-condition
    kind: quiz
    format: select-line
    title: Find the wrong lock
    body: '`needs` names the item that a room requires, or is `""` for an open room. Anyone may enter an open room.'
    code: |
      def try_door(needs, bag):
          if needs not in bag:
              return "Locked"
          return "Open"
      print(try_door("key", ["map"]))
      print(try_door("", ["map"]))
    expectedOutput: |
      Locked
      Open
    actualOutput: |
      Locked
      Locked
    corrections:
      - { line: 2, code: '    if needs and needs not in bag:' }
    explanation: '`""` is not in the bag either, so open rooms are locked too. Check first that the room needs anything at all.'

  - id: take-exit
    kind: exercise
    title: Go through a door
    basedOn: take-item
    body: |
      The first guard is written, and `target` is the room ahead. If it
      needs an item that isn't in the bag, stay put and return a message
      such as `"You need a torch."`.

      Otherwise make it the current room and return a message such as
      `"You go north."`. The item stays in the bag.
    starterCode: |2
          def take_exit(self, direction):
              exits = self.room.exits
              if direction not in exits:
                  return "No way through."
              name = exits[direction]
              target = self.world[name]
              # Check the lock, then move.
    solution: |2
          def take_exit(self, direction):
              exits = self.room.exits
              if direction not in exits:
                  return "No way through."
              name = exits[direction]
              target = self.world[name]
              needs = target.needs
              if needs and needs not in self.bag:
                  return f"You need a {needs}."
              self.room = target
              return f"You go {direction}."
    incorrectSolutions:
      - |2
            def take_exit(self, direction):
                self.room = self.world[self.room.exits[direction]]
                needs = self.room.needs
                if needs and needs not in self.bag:
                    return f"You need a {needs}."
                return f"You go {direction}."
    tests:
      - testCode: |
          game = Game(build_world(), "beach")
          print(game.take_exit("north"))
          print(game.room.text)
        expectedStdout: "You go north.\nThe keeper's hall is empty."
      - testCode: |
          game = Game(build_world(), "beach")
          print(game.take_exit("east"))
          print(game.room.text)
        expectedStdout: "You need a torch.\nWaves pound the beach."
      - testCode: |
          game = Game(build_world(), "hall")
          game.bag = ["oil"]
          print(game.take_exit("up"))
          game.bag = ["key"]
          print(game.take_exit("up"), game.bag)
        expectedStdout: "You need a key.\nYou go up. ['key']"
        hidden: true
    hints:
      - The lock belongs to the room ahead, so look at `target.needs`.
      - 'The guard is `if target.needs and target.needs not in self.bag:`.'
      - 'After the guard, set `self.room = target` and return `f"You go {direction}."`.'

cards:
  - id: when-a-class
    stepId: why-a-class
    front: Several functions all take the same three arguments and change them. What does that suggest?
    back: A class. The three values become its attributes, and the functions become its methods.
  - id: check-then-change
    stepId: check-then-change
    front: Why should a method make all its checks before it changes anything?
    back: So that a refused action leaves the state exactly as it was, never half changed.
