id: nearest-shared-manager
title: Who can settle it?
track: interview
topic: Trees
difficulty: medium
lessonIds: [missing-keys, sets, trees]
body: |
  A dispute between two colleagues, `first` and `second`, goes to the
  most junior person in charge of both. People count as being in charge
  of themselves and of everyone below them.

  `managers` maps each name to that person's manager. Someone at the
  very top has no entry. Return who settles the dispute, or `None` if
  nobody is in charge of both.

  With `{"Al": "Jo", "Bo": "Mo", "Mo": "Jo", "Jo": "Vi"}`, a dispute
  between `"Al"` and `"Bo"` goes to `"Jo"`.
starterCode: |
  def find_manager(managers, first, second):
solution: |
  def find_manager(managers, first, second):
      chain = set()
      person = first
      while person is not None:
          chain.add(person)
          person = managers.get(person)
      person = second
      while person is not None:
          if person in chain:
              return person
          person = managers.get(person)
      return None
incorrectSolutions:
  - |
    def find_manager(managers, first, second):
        chain = set()
        person = managers.get(first)
        while person is not None:
            chain.add(person)
            person = managers.get(person)
        person = second
        while person is not None:
            if person in chain:
                return person
            person = managers.get(person)
        return None
tests:
  - testCode: |
      managers = {
          "Al": "Jo",
          "Bo": "Mo",
          "Mo": "Jo",
          "Jo": "Vi",
      }
      print(find_manager(managers, "Al", "Bo"))
    expectedStdout: Jo
  - testCode: |
      managers = {"Bo": "Mo", "Mo": "Jo"}
      print(find_manager(managers, "Mo", "Bo"))
    expectedStdout: Mo
  - testCode: |
      managers = {"Al": "Jo", "Bo": "Mo"}
      print(find_manager(managers, "Al", "Bo"))
    expectedStdout: None
  - testCode: |
      managers = {"Al": "Jo"}
      print(find_manager(managers, "Al", "Al"))
    expectedStdout: Al
    hidden: true
  - testCode: |
      managers = {
          "Al": "Bo",
          "Bo": "Cy",
          "Cy": "Di",
      }
      print(find_manager(managers, "Al", "Di"))
    expectedStdout: Di
    hidden: true
  - testCode: |
      managers = {
          "Al": "Bo",
          "Bo": "Cy",
          "Cy": "Di",
          "Ed": "Di",
      }
      print(find_manager(managers, "Al", "Ed"))
    expectedStdout: Di
    hidden: true
hints:
  - Each person has just one route to the top. You want the point where the two routes meet.
  - Climb from `first` and put everyone on the way, including `first`, in a set. Then climb from `second`.
  - '`person = managers.get(person)` climbs one step, and gives `None` past the top. Return the first person on the second climb who is in the set.'
discussion:
  approach: In a tree, each node has one parent, so two routes upwards never part once they have met. Record one route and follow the other until it joins. The meeting point is called the **lowest common ancestor**.
  cost: You climb twice, so the time depends on the number of management levels, however many people work there.
  alternative: |
    List both routes from the top downwards. The answer is the last name
    on which they agree.

    ```python
    def list_chain(managers, person):
        chain = [person]
        while chain[-1] in managers:
            chain.append(managers[chain[-1]])
        return chain[::-1]

    def find_manager(managers, first, second):
        shared = None
        for left, right in zip(
            list_chain(managers, first),
            list_chain(managers, second),
        ):
            if left == right:
                shared = left
        return shared
    ```
