id: projects-program
title: 'Your program: meal planner'
xp: 20
steps:
  - id: the-brief
    kind: text
    title: What's for dinner?
    body: |
      "I plan the week's dinners, then forget half of what they need. I want the
      shopping list to write itself."

      That's Jonah's sentence. Here is his example of using it:

      ```output
      > plan mon omelette
      Planned
      > plan tue fried rice
      Planned
      > have 4 eggs
      Noted
      > shop
      1 cheese
      1 eggs
      2 rice
      ```

      This is your last program here, and every decision inside it is yours.

  - id: plan-the-data
    kind: text
    title: Find the facts
    body: |
      The nouns in a brief are usually its data, and the verbs its functions.
      Jonah has three sets of facts, and each is looked up by a name:

      - **recipes**: from a dish to its ingredients and their amounts
      - **week**: from a day to a dish
      - **cupboard**: from an ingredient to the amount that he has

      ```diagram
      kind: graph
      code: |
        sources = {
            "recipes": ["shopping list"],
            "week": ["shopping list"],
            "cupboard": ["shopping list"],
        }
      value: sources
      rows: [[recipes, week, cupboard], [shopping list]]
      highlight: shopping list
      ```

      The shopping list isn't among them. It follows from the other three, so
      work it out afresh each time. Then changing a dinner can't leave it wrong.

  - id: work-the-list
    kind: quiz
    format: match-pairs
    title: Try the hard part first
    body: Before you build round an idea, test it on a few lines. Can a `Counter` do the shopping sums?
    code: |
      from collections import Counter
      need = Counter({"egg": 3})
      need += Counter({"egg": 2, "ham": 2})
      have = Counter({"egg": 4, "ham": 6})
      buy = need - have
    pairs:
      - ['need["egg"]', '5']
      - ['buy["egg"]', '1']
      - ['buy["ham"]', '0']
      - [list(buy), '["egg"]']
    explanation: It can. Counters add and subtract, and subtraction drops anything that would be zero or less.

  - id: names-with-spaces
    kind: code
    title: Names with spaces
    body: |
      Here's another part worth trying on its own. `plan tue fried rice` has four
      words, but only three parts.

      In a list pattern, a starred name collects the remaining words, and `join()`
      puts them back together. Adding `if words` makes the case fit only when
      there is at least one.
    code: |
      for line in [
          "Plan tue Fried  rice", "plan tue"
      ]:
          match line.lower().split():
              case ["plan", day, *words] if words:
                  print(day, "->", " ".join(words))
              case _:
                  print("Unknown command")
    expectedOutput: |
      tue -> fried rice
      Unknown command

  - id: weekday-order
    kind: quiz
    format: select-line
    title: A strange week
    body: Jonah planned Friday before Monday. The days should be shown in the order of the week.
    code: |
      DAYS = ["mon", "wed", "fri"]
      week = {"fri": "pie", "mon": "soup"}
      for day in sorted(week):
          if day in week:
              print(day, week[day])
    expectedOutput: "mon soup\nfri pie"
    actualOutput: "fri pie\nmon soup"
    corrections:
      - { line: 3, code: 'for day in DAYS:' }
    explanation: '`sorted()` puts names in alphabetical order. When you need an order of your own, keep it in a list and loop over that.'

  - id: after-this
    kind: text
    title: And after that?
    body: |
      You started with one `print`. You're about to write some 60 lines from an
      empty file, with only a list of requirements for company.

      When you finish, it's saved in My snippets. Put your own recipes in, and
      tap **Keep** on `saved.json` so that it remembers. Use it for a week, and
      add the command that you find yourself wanting.

      Then go back to the idea that you planned in the last lesson, and build
      that.

      > You will still get stuck, as every programmer does. Now you know what to do next.

  - id: meal-planner
    kind: exercise
    title: Write the meal planner
    body: |
      Load `recipes.json`, then read commands until `quit`. The days are `mon`,
      `tue`, `wed`, `thu`, `fri`, `sat` and `sun`.

      After `plan mon omelette`, `week` prints:

      ```output
      mon: omelette
      ```

      And `shop` prints:

      ```output
      1 cheese
      3 eggs
      ```

      Your own file, `saved.json`, looks like this:

      ```output
      {"week": {"mon": "omelette"},
       "cupboard": {"eggs": 4}}
      ```
    inputFiles:
      recipes.json: |
        {
          "omelette": {"eggs": 3, "cheese": 1},
          "fried rice": {"rice": 2, "eggs": 2},
          "soup": {"red onions": 2, "carrots": 4}
        }
    snippetTitle: Meal planner
    requirements:
      recipes: '`recipes` prints each dish on a line, in alphabetical order. `quit` prints nothing, and an unknown command prints `Unknown command`.'
      plan: "`plan DAY DISH` sets that day's dinner and prints `Planned`. It checks the day first, then the dish, and refuses with `No such day` or `No such dish`."
      week: '`week` shows the planned days, from Monday to Sunday, or `Nothing planned`.'
      shop: "`shop` adds up the week's ingredients, and shows them in alphabetical order, or `Nothing to buy`."
      have: '`have 4 eggs` sets the amount in the cupboard and prints `Noted`, or `Bad amount` unless it is digits. `shop` shows only what is still needed.'
      tidy: Ignores capitals and extra spaces. An empty line, or a command with a part missing, is an unknown command.
      remember: Saves the week and the cupboard in `saved.json`, and loads that at the start if it exists.
    starterCode: ''
    solution: |
      import json
      from collections import Counter
      from pathlib import Path

      DAYS = "mon tue wed thu fri sat sun".split()
      RECIPES = Path("recipes.json")
      SAVED = Path("saved.json")

      def plan_dinner(recipes, week, day, dish):
          if day not in DAYS:
              return "No such day"
          if dish not in recipes:
              return "No such dish"
          week[day] = dish
          return "Planned"

      def set_stock(cupboard, amount, item):
          if not amount.isdigit():
              return "Bad amount"
          cupboard[item] = int(amount)
          return "Noted"

      def format_week(week):
          days = [day for day in DAYS if day in week]
          lines = [f"{day}: {week[day]}" for day in days]
          return "\n".join(lines) or "Nothing planned"

      def format_shopping(recipes, week, cupboard):
          needed = Counter()
          for dish in week.values():
              needed += Counter(recipes[dish])
          items = sorted((needed - Counter(cupboard)).items())
          lines = [f"{count} {item}" for item, count in items]
          return "\n".join(lines) or "Nothing to buy"

      def run_command(words, recipes, state):
          week, cupboard = state["week"], state["cupboard"]
          match words:
              case ["recipes"]:
                  return "\n".join(sorted(recipes))
              case ["plan", day, *rest] if rest:
                  dish = " ".join(rest)
                  return plan_dinner(recipes, week, day, dish)
              case ["week"]:
                  return format_week(week)
              case ["shop"]:
                  return format_shopping(recipes, week, cupboard)
              case ["have", amount, *rest] if rest:
                  item = " ".join(rest)
                  return set_stock(cupboard, amount, item)
              case _:
                  return "Unknown command"

      def main():
          recipes = json.loads(RECIPES.read_text())
          state = {"week": {}, "cupboard": {}}
          if SAVED.exists():
              state = json.loads(SAVED.read_text())
          while True:
              words = input("> ").lower().split()
              if words == ["quit"]:
                  break
              print(run_command(words, recipes, state))
              SAVED.write_text(json.dumps(state))

      if __name__ == "__main__":
          main()
    otherSolutions:
      - |
        import json
        recipes = json.load(open("recipes.json"))
        days = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"]
        try:
            saved = json.load(open("saved.json"))
            week, cupboard = saved["week"], saved["cupboard"]
        except FileNotFoundError:
            week, cupboard = {}, {}
        while (line := " ".join(input().lower().split())) != "quit":
            words = line.split(" ", 2)
            if line == "recipes":
                print(*sorted(recipes), sep="\n")
            elif line == "week":
                for day in sorted(week, key=days.index):
                    print(day + ":", week[day])
                if not week:
                    print("Nothing planned")
            elif line == "shop":
                totals = {item: -count for item, count in cupboard.items()}
                for dish in week.values():
                    for item, count in recipes[dish].items():
                        totals[item] = totals.get(item, 0) + count
                items = sorted(item for item in totals if totals[item] > 0)
                for item in items:
                    print(totals[item], item)
                if not items:
                    print("Nothing to buy")
            elif len(words) == 3 and words[0] == "plan":
                if words[1] in days and words[2] in recipes:
                    week[words[1]] = words[2]
                    print("Planned")
                else:
                    print("No such", "dish" if words[1] in days else "day")
            elif len(words) == 3 and words[0] == "have":
                if words[1].isdecimal():
                    cupboard[words[2]] = int(words[1])
                print("Noted" if words[1].isdecimal() else "Bad amount")
            else:
                print("Unknown command")
        with open("saved.json", "w") as file:
            json.dump({"cupboard": cupboard, "week": week}, file, indent=2)
    incorrectSolutions:
      - |
        import json
        recipes = json.load(open("recipes.json"))
        for line in iter(input, "quit"):
            if line == "recipes":
                print("\n".join(sorted(recipes)))
            else:
                print("Planned" if line.startswith("plan") else "Unknown command")
    tests:
      - requirementId: recipes
        stdin: "recipes\ncook\nquit"
        expectedStdout: "fried rice\nomelette\nsoup\nUnknown command"
      - requirementId: recipes
        inputFiles: { recipes.json: '{"toast": {"bread": 2}, "dal": {"lentils": 1}}' }
        stdin: "recipes\nquit"
        expectedStdout: "dal\ntoast"
        hidden: true
      - requirementId: plan
        stdin: "plan tue fried rice\nplan mon pizza\nplan soon pizza\nquit"
        expectedStdout: "Planned\nNo such dish\nNo such day"
      - requirementId: week
        stdin: "week\nplan fri soup\nplan mon omelette\nweek\nquit"
        expectedStdout: "Nothing planned\nPlanned\nPlanned\nmon: omelette\nfri: soup"
      - requirementId: week
        stdin: "plan sun soup\nplan sun fried rice\nplan sun pie\nplan thu soup\nweek\nquit"
        expectedStdout: "Planned\nPlanned\nNo such dish\nPlanned\nthu: soup\nsun: fried rice"
        hidden: true
      - requirementId: shop
        stdin: "shop\nplan mon omelette\nplan tue fried rice\nshop\nquit"
        expectedStdout: "Nothing to buy\nPlanned\nPlanned\n1 cheese\n5 eggs\n2 rice"
      - requirementId: shop
        stdin: "plan wed omelette\nplan wed soup\nshop\nplan sat soup\nshop\nquit"
        expectedStdout: "Planned\nPlanned\n4 carrots\n2 red onions\nPlanned\n8 carrots\n4 red onions"
        hidden: true
      - requirementId: have
        stdin: "plan mon omelette\nhave 2 eggs\nhave 5 cheese\nhave some eggs\nshop\nquit"
        expectedStdout: "Planned\nNoted\nNoted\nBad amount\n1 eggs"
      - requirementId: have
        stdin: "plan mon soup\nhave 2 red onions\nhave 4 carrots\nhave 1 jam\nshop\nhave 0 carrots\nhave -1 carrots\nshop\nquit"
        expectedStdout: "Planned\nNoted\nNoted\nNoted\nNothing to buy\nNoted\nBad amount\n4 carrots"
        hidden: true
      - requirementId: tidy
        stdin: " Plan  TUE Fried  Rice \n\nplan mon\nhave 4\nWeek\nQUIT"
        expectedStdout: "Planned\nUnknown command\nUnknown command\nUnknown command\ntue: fried rice"
      - requirementId: remember
        inputFiles: { saved.json: '{"week": {"mon": "omelette"}, "cupboard": {"eggs": 4}}' }
        stdin: "week\nshop\nquit"
        expectedStdout: "mon: omelette\n1 cheese"
      - requirementId: remember
        stdin: "plan sat soup\nhave 3 carrots\nquit"
        testCode: |
          import json
          with open("saved.json") as file:
              saved = json.load(file)
          print(saved["week"]["sat"])
          print(saved["cupboard"]["carrots"])
        expectedStdout: "soup\n3"
    hints:
      - Start with the command loop and `recipes`. Give each later command a function of its own, and tap Check after each one.
      - 'Match on `input().lower().split()`, with patterns such as `case ["plan", day, *rest] if rest:`. Keep `week` and `cupboard` as dictionaries.'
      - For `shop`, add `Counter(recipes[dish])` for each dish in `week.values()`, then subtract `Counter(cupboard)` and sort the items.

cards:
  - id: derived-data
    stepId: plan-the-data
    front: A value can be worked out from other data that your program keeps. Why not store it too?
    back: It would be wrong as soon as the other data changed. Work it out when it is needed.
  - id: hard-part-first
    stepId: work-the-list
    front: You aren't sure that one part of your plan will work. What should you do first?
    back: Try that part on its own, in a few lines, before you build the rest around it.
