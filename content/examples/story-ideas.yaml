id: story-ideas
theme: text
title: Story ideas
summary: Mix heroes, quests and twists into a new plot on every run.
code: |
  from random import choice

  # Add your own to any list.
  heroes = [
      "A retired pirate",
      "A nervous dragon",
      "The last postman on Mars",
      "A very polite ghost",
  ]
  quests = [
      "win a baking contest",
      "return a cursed library book",
      "smuggle a piano over the Alps",
      "find out who stole Tuesday",
  ]
  twists = [
      "before the kettle boils",
      "without waking the baby",
      "while disguised as a hedge",
      "with help from a rude parrot",
  ]

  print(choice(heroes), "must")
  print(choice(quests))
  print(choice(twists) + ".")
