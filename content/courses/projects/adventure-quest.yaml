id: adventure-quest
title: Understanding typed commands
xp: 20
steps:
  - id: commands
    kind: text
    title: From English to a method call
    body: |
      Your engine understands `game.take_item("key")`. Your player types
      `Grab the key`. Cross that gap in two short hops:

      1. **Parse** the text into standard words: `["take", "key"]`.
      2. **Match** those words to an action.

      ```diagram
      kind: table
      columns: [typed, standard word]
      rows: [[Grab, take], [the, (ignored)], [key, key]]
      ```

      Kept apart, each hop is simple. You can teach the parser new slang
      without touching the actions, and add actions without worrying
      about capitals or stray spaces.

  - id: synonym-lookup
    kind: quiz
    format: match-pairs
    title: Look up the slang
    code: |
      slang = {"n": "north"}
      a, b = "n", "go"
    pairs:
      - ['slang.get(a, a)', '"north"']
      - ['slang.get(b, b)', '"go"']
      - ['slang.get(b, a)', '"n"']
      - ['slang[b]', KeyError]
    explanation: With the word as its own default, `get()` translates the words that it knows and leaves the rest alone.

  - id: parse-command
    kind: exercise
    title: Boil a sentence down
    basedOn: adventure-items/take-exit
    body: |
      Return the words of `text` as a list, in lower case. Leave out any
      that are in `IGNORED`, and translate any that are in `SYNONYMS`.

      `parse_command("Grab the key")` returns `['take', 'key']`.
    starterCode: |
      IGNORED = {"the", "a", "to"}
      SYNONYMS = {
          "grab": "take", "get": "take",
          "walk": "go", "climb": "go",
          "n": "north", "s": "south",
          "e": "east", "w": "west",
      }

      def parse_command(text):
          """Return the standard words."""
          # Split, filter and translate.
    solution: |
      IGNORED = {"the", "a", "to"}
      SYNONYMS = {
          "grab": "take", "get": "take",
          "walk": "go", "climb": "go",
          "n": "north", "s": "south",
          "e": "east", "w": "west",
      }

      def parse_command(text):
          """Return the standard words."""
          return [
              SYNONYMS.get(word, word)
              for word in text.lower().split()
              if word not in IGNORED
          ]
    incorrectSolutions:
      - |
        def parse_command(text):
            words = text.lower().split()
            ignored = {"the", "a", "to"}
            return [word for word in words if word not in ignored]
    tests:
      - { testCode: 'print(parse_command("Grab the key"))', expectedStdout: "['take', 'key']" }
      - { testCode: 'print(parse_command(" go  N "))', expectedStdout: "['go', 'north']" }
      - testCode: |
          print(parse_command("Take A torch"))
          print(parse_command(""))
        expectedStdout: "['take', 'torch']\n[]"
        hidden: true
    hints:
      - Lower the case and split first. Then deal with one word at a time.
      - One list comprehension can both filter and translate.
      - '`[SYNONYMS.get(word, word) for word in text.lower().split() if ...]`'

  - id: list-patterns
    kind: code
    title: Match the shape of a list
    body: |
      `match` can do more than compare values. The pattern
      `["eat", food]` fits a list of **exactly two** items that starts
      with `"eat"`. The name without quotes **captures** the other item
      in a variable.

      You need no length checks, and you can't get an `IndexError`.
    code: |
      def print_reply(words):
          match words:
              case ["sleep"]:
                  print("Zzz")
              case ["eat", food]:
                  print("Lovely", food)
              case _:
                  print("Pardon?")

      print_reply(["eat", "chips"])
      print_reply(["sleep"])
      print_reply([])
    expectedOutput: |
      Lovely chips
      Zzz
      Pardon?

  - id: too-many-words
    kind: quiz
    title: Which case runs?
    body: Choose what this prints.
    code: |
      match ["take", "old", "key"]:
          case ["take"]:
              print("Take what?")
          case ["take", item]:
              print("Got", item)
          case _:
              print("Pardon?")
    isOutputPrediction: true
    choices: [Got old, 'Pardon?', Got old key, 'Take what?']
    correctIndex: 1
    explanation: A list pattern must account for every item. Neither has room for three, so `case _` runs.
    choiceExplanations:
      - That would leave `"key"` over, and a pattern doesn't ignore extra items.
      - ''
      - A name in a pattern captures exactly one item.
      - '`["take"]` fits only a list with a single item.'

  - id: run-command
    kind: exercise
    title: Wire up the verbs
    basedOn: parse-command
    body: |
      Add two cases:

      - `take` and an item: print what `game.take_item` returns.
      - `go` and a direction: print what `game.take_exit` returns, then
        describe the current room, whether or not the player moved.

      In the hall, `["go", "south"]` prints:

      ```output
      You go south.
      Waves pound the beach.
      Exits: north, east
      ```
    starterCode: |
      HELP = "Try: go north, take ITEM, look, bag, quit"

      def run_command(game, words):
          match words:
              # Add the take and go cases.
              case ["look"]:
                  describe_room(game.room)
              case ["bag"]:
                  if game.bag:
                      print(", ".join(game.bag))
                  else:
                      print("Empty.")
              case _:
                  print(HELP)
    solution: |
      HELP = "Try: go north, take ITEM, look, bag, quit"

      def run_command(game, words):
          match words:
              case ["take", item]:
                  print(game.take_item(item))
              case ["go", direction]:
                  print(game.take_exit(direction))
                  describe_room(game.room)
              case ["look"]:
                  describe_room(game.room)
              case ["bag"]:
                  if game.bag:
                      print(", ".join(game.bag))
                  else:
                      print("Empty.")
              case _:
                  print(HELP)
    incorrectSolutions:
      - |
        def run_command(game, words):
            match words:
                case ["take", item]:
                    game.take_item(item)
                case ["go", direction]:
                    game.take_exit(direction)
                    describe_room(game.room)
    expectedConcepts:
      anyOf: [syntax:match]
      message: That works. Can you handle the commands as cases of a `match`?
    tests:
      - testCode: |
          game = Game(build_world(), "hall")
          run_command(game, ["go", "south"])
        expectedStdout: "You go south.\nWaves pound the beach.\nExits: north, east"
      - testCode: |
          game = Game(build_world(), "hall")
          run_command(game, ["take", "oil"])
          run_command(game, ["bag"])
        expectedStdout: "Taken.\noil"
      - testCode: |
          game = Game(build_world(), "tower")
          run_command(game, ["go"])
          run_command(game, ["go", "up"])
        expectedStdout: |
          Try: go north, take ITEM, look, bag, quit
          No way through.
          The great lamp has run dry.
          Exits: down
        hidden: true
    hints:
      - Each new pattern has a word in quotes followed by a name without them.
      - The methods return their messages, so wrap each call in `print()`.
      - 'One is `case ["take", item]:` with `print(game.take_item(item))`. The other ends with `describe_room(game.room)`.'

  - id: whole-game
    kind: exercise
    title: Save the ship
    basedOn: run-command
    snippetTitle: The lighthouse adventure
    body: |
      Finish the loop. If `words` is `["quit"]`, print `Goodbye.` and stop.
      Otherwise run the command. Then, if `has_won(game)`, print this and
      stop:

      ```output
      Light! The ship is saved.
      ```

      > Play it through, then make it yours. Add a cellar or a shipwreck, and `find_bad_exits` will check your map.
    starterCode: |
      def has_won(game):
          tower = game.world["tower"]
          has_oil = "oil" in game.bag
          return game.room is tower and has_oil

      def main():
          game = Game(build_world(), "beach")
          for name in find_bad_exits(game.world):
              print("Missing room:", name)
          print("Relight the lighthouse!")
          print(HELP)
          describe_room(game.room)
          while True:
              words = parse_command(input("> "))
              # Quit, act, then test for a win.

      main()
    solution: |
      def has_won(game):
          tower = game.world["tower"]
          has_oil = "oil" in game.bag
          return game.room is tower and has_oil

      def main():
          game = Game(build_world(), "beach")
          for name in find_bad_exits(game.world):
              print("Missing room:", name)
          print("Relight the lighthouse!")
          print(HELP)
          describe_room(game.room)
          while True:
              words = parse_command(input("> "))
              if words == ["quit"]:
                  print("Goodbye.")
                  break
              run_command(game, words)
              if has_won(game):
                  print("Light! The ship is saved.")
                  break

      main()
    incorrectSolutions:
      - |
        game = Game(build_world(), "beach")
        print("Relight the lighthouse!")
        print(HELP)
        describe_room(game.room)
        while True:
            words = parse_command(input("> "))
            run_command(game, words)
            if words == ["quit"]:
                print("Goodbye.")
                break
    tests:
      - stdin: "bag\nquit"
        expectedStdout: |
          Relight the lighthouse!
          Try: go north, take ITEM, look, bag, quit
          Waves pound the beach.
          Exits: north, east
          Empty.
          Goodbye.
      - stdin: "grab a crab\nQuit"
        expectedStdout: |
          Relight the lighthouse!
          Try: go north, take ITEM, look, bag, quit
          Waves pound the beach.
          Exits: north, east
          No crab here.
          Goodbye.
        hidden: true
      - stdin: "go n\ntake torch\ntake oil\ngo s\ngo e\ntake key\ngo w\ngo n\ngo up"
        expectedStdout: |
          Relight the lighthouse!
          Try: go north, take ITEM, look, bag, quit
          Waves pound the beach.
          Exits: north, east
          You go north.
          The keeper's hall is empty.
          You see: torch, oil
          Exits: south, up
          Taken.
          Taken.
          You go south.
          Waves pound the beach.
          Exits: north, east
          You go east.
          Something glints in the cave.
          You see: key
          Exits: west
          Taken.
          You go west.
          Waves pound the beach.
          Exits: north, east
          You go north.
          The keeper's hall is empty.
          Exits: south, up
          You go up.
          The great lamp has run dry.
          Exits: down
          Light! The ship is saved.
    hints:
      - There are two ways out of the loop. One comes before the command runs and one after.
      - '`words` is a list, so compare it with `["quit"]`. Use `break` to stop.'
      - 'Between the two `if` statements goes `run_command(game, words)`.'

cards:
  - id: get-self-default
    stepId: synonym-lookup
    front: What does `table.get(word, word)` give?
    back: The value stored under `word` if there is one, and otherwise `word` itself.
  - id: list-pattern
    stepId: list-patterns
    front: 'Which lists does `case ["go", direction]:` match?'
    back: Those with exactly two items, of which the first is `"go"`. The second is stored in `direction`.
  - id: parse-then-act
    stepId: commands
    front: Why parse a typed command in one function and carry it out in another?
    back: Each can be tested and changed alone. New wording affects only the parser, and the actions see only tidy input.
