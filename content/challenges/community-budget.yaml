id: community-budget
title: Spend the town's budget
track: interview
topic: Dynamic programming
difficulty: hard
lessonIds: [unpacking, looping-over-items, dynamic-programming]
body: |
  Residents have voted on some `projects`, each a tuple
  `(name, cost, votes)` with a different name and positive whole
  numbers. A project is funded once, in full, or not at all.

  Return the names, in any order, of the projects that win the most
  votes in total without costing more than `budget`. If choices tie on
  votes, take the cheapest. No test has a tie beyond that.

  With `[("pool", 6, 70), ("park", 5, 50), ("hall", 5, 45)]` and `10`,
  fund the park and the hall.

  There can be 60 projects and a budget of 300, so trying every
  combination is too slow.
starterCode: |
  def choose_projects(projects, budget):
solution: |
  def choose_projects(projects, budget):
      # Maps an exact cost to (votes, names).
      best = {0: (0, [])}
      for name, cost, votes in projects:
          previous = best.copy()
          for spent in previous:
              total = spent + cost
              if total > budget:
                  continue
              score, names = previous[spent]
              score += votes
              if (total not in best
                      or score > best[total][0]):
                  chosen = names + [name]
                  best[total] = (score, chosen)
      best_cost = max(
          sorted(best),
          key=lambda spent: best[spent][0],
      )
      return best[best_cost][1]
slowSolution: |
  def search_choices(projects, budget):
      if not projects:
          return 0, budget, []
      name, cost, votes = projects[0]
      best = search_choices(projects[1:], budget)
      if cost <= budget:
          score, spare, names = search_choices(
              projects[1:], budget - cost
          )
          funded = (score + votes, spare, names + [name])
          best = max(best, funded)
      return best

  def choose_projects(projects, budget):
      return search_choices(projects, budget)[2]
incorrectSolutions:
  - |
    def choose_projects(projects, budget):
        names = []
        ranked = sorted(projects, key=lambda p: p[1] / p[2])
        for name, cost, votes in ranked:
            if cost <= budget:
                budget -= cost
                names.append(name)
        return names
tests:
  - testCode: |
      projects = [
          ("pool", 6, 70), ("park", 5, 50),
          ("hall", 5, 45),
      ]
      result = choose_projects(projects, 10)
      print(sorted(result))
    expectedStdout: "['hall', 'park']"
  - testCode: |
      projects = [
          ("clock", 8, 30),
          ("bench", 5, 30),
      ]
      result = choose_projects(projects, 9)
      print(sorted(result))
    expectedStdout: "['bench']"
  - testCode: |
      projects = [("bridge", 50, 900)]
      result = choose_projects(projects, 20)
      print(sorted(result))
    expectedStdout: '[]'
  - testCode: print(sorted(choose_projects([], 10)))
    expectedStdout: '[]'
    hidden: true
  - testCode: |
      projects = [
          ("trees", 2, 40),
          ("lights", 7, 50),
      ]
      result = choose_projects(projects, 8)
      print(sorted(result))
    expectedStdout: "['lights']"
    hidden: true
  - testCode: |
      projects = [
          ("bins", 3, 10), ("path", 3, 25),
          ("pond", 3, 15), ("gate", 1, 1),
      ]
      result = choose_projects(projects, 6)
      print(sorted(result))
    expectedStdout: "['path', 'pond']"
    hidden: true
  - testCode: |
      projects = [
          ("bins", 1, 1), ("path", 2, 1),
      ]
      result = choose_projects(projects, 30)
      print(sorted(result))
    expectedStdout: "['bins', 'path']"
    hidden: true
  - testCode: |
      projects = [
          (f"plan {n}", 10, n)
          for n in range(10, 70)
      ]
      names = sorted(choose_projects(projects, 300))
      print(len(names), names[0], names[-1])
    expectedStdout: 30 plan 40 plan 69
    timeoutExplanation: Each project doubles the number of combinations, but there are only 301 amounts that you could spend. Keep the best choice for each amount.
hints:
  - Of two choices that cost exactly the same, only the one with more votes is worth remembering.
  - Keep a dictionary from an amount spent to the best `(votes, names)` for it. Take the projects one at a time, and try adding each to every entry.
  - Loop over a **copy** of the dictionary, so that a project is not added twice. At the end, take the lowest amount that has the most votes.
discussion:
  approach: Picking the best value for money first can leave an awkward remainder unspent. Instead, keep the best choice for each exact cost, and let every project try to improve on those. This is the **knapsack problem**, which turns up wherever things compete for limited money, space or time.
  cost: Each project is tried with at most one entry for each amount. For 60 projects and a budget of 300, that is about 18,000 steps at most.
  alternative: |
    Ask "fund it or skip it?" recursively, and cache the answer for each
    project and remaining budget. Comparing `(votes, money left)` tuples
    settles ties.

    ```python
    from functools import cache

    def choose_projects(projects, budget):
        @cache
        def choose_from(index, money):
            if index == len(projects):
                return 0, money, ()
            name, cost, votes = projects[index]
            skipped = choose_from(index + 1, money)
            if cost > money:
                return skipped
            score, spare, names = choose_from(
                index + 1, money - cost
            )
            names += (name,)
            funded = (score + votes, spare, names)
            return max(skipped, funded)

        return choose_from(0, budget)[2]
    ```
