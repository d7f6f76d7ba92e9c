id: use-it-up
title: Use it up
track: everyday
topic: Objects
difficulty: hard
lessonIds: [nested-data, filtering, methods]
body: |
  Write `Fridge()`, which starts empty. Days are numbers, and never go
  backwards.

  - `add_food(name, count, last_day)` adds items that are good up to and including `last_day`.
  - `count_food(name, today)` returns how many are still good, or `0` for an unknown food.
  - `cook_meal(recipe, today)` takes a dictionary of names and counts. If there is enough good food, it uses the items that expire soonest and returns `True`. Otherwise it uses **nothing** and returns `False`.

  Add 4 eggs good until day 9, and 2 until day 3. Cook 3 on day 1, and
  `3` are left on day 5.
starterCode: |
  class Fridge:
solution: |
  class Fridge:
      def __init__(self):
          self.foods = {}

      def add_food(self, name, count, last_day):
          days = self.foods.setdefault(name, [])
          days.extend([last_day] * count)
          days.sort()

      def list_good(self, name, today):
          days = self.foods.get(name, [])
          return [day for day in days
                  if day >= today]

      def count_food(self, name, today):
          return len(self.list_good(name, today))

      def cook_meal(self, recipe, today):
          for name, count in recipe.items():
              stock = self.count_food(name, today)
              if stock < count:
                  return False
          for name, count in recipe.items():
              good = self.list_good(name, today)
              self.foods[name] = good[count:]
          return True
incorrectSolutions:
  - |
    class Fridge:
        def __init__(self):
            self.foods = {}

        def add_food(self, name, count, last_day):
            days = self.foods.setdefault(name, [])
            days.extend([last_day] * count)

        def list_good(self, name, today):
            days = self.foods.get(name, [])
            return [day for day in days
                    if day >= today]

        def count_food(self, name, today):
            return len(self.list_good(name, today))

        def cook_meal(self, recipe, today):
            for name, count in recipe.items():
                stock = self.count_food(name, today)
                if stock < count:
                    return False
            for name, count in recipe.items():
                good = self.list_good(name, today)
                self.foods[name] = good[count:]
            return True
tests:
  - testCode: |
      f = Fridge()
      f.add_food("egg", 4, 9)
      f.add_food("egg", 2, 3)
      print(f.cook_meal({"egg": 3}, 1))
      print(f.count_food("egg", 5))
    expectedStdout: |
      True
      3
  - testCode: |
      f = Fridge()
      f.add_food("egg", 2, 9)
      meal = {"egg": 2, "leek": 1}
      print(f.cook_meal(meal, 1))
      print(f.count_food("egg", 1))
    expectedStdout: |
      False
      2
  - testCode: |
      f = Fridge()
      f.add_food("fig", 5, 4)
      print(f.count_food("fig", 4))
      print(f.cook_meal({"fig": 1}, 5))
    expectedStdout: |
      5
      False
  - testCode: |
      Fridge().add_food("jam", 1, 9)
      print(Fridge().count_food("jam", 1))
    expectedStdout: '0'
    hidden: true
  - testCode: |
      f = Fridge()
      f.add_food("egg", 3, 1)
      f.add_food("egg", 3, 8)
      f.add_food("leek", 1, 2)
      meal = {"egg": 2, "leek": 1}
      print(f.cook_meal(meal, 2))
      print(f.count_food("egg", 2))
      print(f.count_food("leek", 2))
    expectedStdout: |
      True
      1
      0
    hidden: true
hints:
  - Check the whole recipe before you take anything out.
  - For each food, keep a sorted list with one last day for every item. A helper can return those that are still good.
  - In a second loop over the recipe, set `self.foods[name] = good[count:]`.
discussion:
  approach: Checking everything and only then changing anything makes a meal all or nothing, which programmers call atomic. With the items sorted by date, using those that expire soonest is just a slice. `[last_day] * count` repeats the day once for each item.
  cost: It stores one number for each item. That suits eggs, but not thousands of grams of flour.
  alternative: |
    Store a count for each last day. Large amounts then take no more room
    than small ones.

    ```python
    from collections import Counter, defaultdict

    class Fridge:
        def __init__(self):
            self.foods = defaultdict(Counter)

        def add_food(self, name, count, last_day):
            self.foods[name][last_day] += count

        def count_food(self, name, today):
            stock = self.foods[name]
            return sum(stock[day] for day in stock
                       if day >= today)

        def cook_meal(self, recipe, today):
            if any(self.count_food(name, today) < n
                   for name, n in recipe.items()):
                return False
            for name, count in recipe.items():
                stock = self.foods[name]
                for day in sorted(stock):
                    if day >= today:
                        used = min(count, stock[day])
                        stock[day] -= used
                        count -= used
            return True
    ```
