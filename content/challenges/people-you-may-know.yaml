id: people-you-may-know
title: People you may know
track: interview
topic: Graphs
difficulty: easy
lessonIds: [sorting, counting-things, graphs]
body: |
  `friends` maps every member's name to a list of their friends.
  Friendship always goes both ways.

  Suggest a new friend for the member `name`: the person who shares the
  most friends with them and is not their friend already. In a tie,
  choose the first alphabetically. Return `None` if no such person
  shares a friend.

  If Al knows Bo and Cy, who both know Di, the suggestion for `"Al"` is
  `"Di"`.
starterCode: |
  def suggest_friend(friends, name):
solution: |
  def suggest_friend(friends, name):
      known = friends[name] + [name]
      shared = {}
      for friend in friends[name]:
          for person in friends[friend]:
              if person not in known:
                  count = shared.get(person, 0)
                  shared[person] = count + 1
      if not shared:
          return None
      return max(sorted(shared), key=shared.get)
incorrectSolutions:
  - |
    def suggest_friend(friends, name):
        known = friends[name]
        shared = {}
        for friend in friends[name]:
            for person in friends[friend]:
                if person not in known:
                    count = shared.get(person, 0)
                    shared[person] = count + 1
        if not shared:
            return None
        return max(sorted(shared), key=shared.get)
tests:
  - testCode: |
      friends = {
          "Al": ["Bo", "Cy"],
          "Bo": ["Al", "Di"],
          "Cy": ["Al", "Di"],
          "Di": ["Bo", "Cy"],
      }
      print(suggest_friend(friends, "Al"))
    expectedStdout: Di
  - testCode: |
      friends = {
          "Al": ["Bo"],
          "Bo": ["Vi", "Al", "Ed"],
          "Ed": ["Bo"],
          "Vi": ["Bo"],
      }
      print(suggest_friend(friends, "Al"))
    expectedStdout: Ed
  - testCode: |
      friends = {
          "Al": ["Bo", "Cy"],
          "Bo": ["Al", "Cy"],
          "Cy": ["Al", "Bo"],
      }
      print(suggest_friend(friends, "Bo"))
    expectedStdout: None
  - testCode: |
      friends = {
          "Al": [],
          "Bo": ["Cy"],
          "Cy": ["Bo"],
      }
      print(suggest_friend(friends, "Al"))
    expectedStdout: None
    hidden: true
  - testCode: |
      friends = {
          "Jo": ["Bo", "Cy"],
          "Bo": ["Al", "Jo", "Vi"],
          "Cy": ["Jo", "Vi"],
          "Al": ["Bo"],
          "Vi": ["Bo", "Cy"],
      }
      print(suggest_friend(friends, "Jo"))
    expectedStdout: Vi
    hidden: true
hints:
  - Everyone worth suggesting is a friend of a friend.
  - Use two nested loops, and count in a dictionary how often each person turns up. Skip `name` and their friends.
  - '`max(sorted(shared), key=shared.get)` picks the highest count, and keeps the first name in a tie.'
discussion:
  approach: People joined by friendships form a **graph**, and a dictionary of each one's neighbours is the usual way to store it. Walk two steps out from the member. Each different way of reaching someone is one shared friend.
  cost: You read only the lists of the member's friends. With 100 friends who have 100 each, that is 10,000 names, however large the whole site is.
  alternative: |
    With sets, `&` gives the shared friends directly. This version looks
    at every member of the site, so it is slower on a large one.

    ```python
    def suggest_friend(friends, name):
        known = set(friends[name])
        best, best_count = None, 0
        for person in sorted(friends):
            if person == name or person in known:
                continue
            shared = known & set(friends[person])
            if len(shared) > best_count:
                best = person
                best_count = len(shared)
        return best
    ```
