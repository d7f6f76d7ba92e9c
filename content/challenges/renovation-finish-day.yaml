id: renovation-finish-day
title: When will the builders finish?
track: interview
topic: Graphs
difficulty: hard
lessonIds: [unpacking, counting-things, searching-a-graph]
body: |
  `jobs` maps each job in a renovation to a tuple `(days, needs)`: how
  many whole days it takes, and a list of the jobs that must finish
  before it starts. Every job that is needed has its own entry, and any
  number of jobs can run at once.

  Return the fewest days that the whole renovation can take, which is
  `0` with no jobs. Return `None` if some jobs wait for each other in a
  circle.

  If wiring takes 3 days, plumbing takes 5, and plaster takes 2 and
  needs both, the answer is `7`.

  There can be 200 jobs, joined by billions of different chains.
starterCode: |
  def count_build_days(jobs):
solution: |
  def count_build_days(jobs):
      waiting = {}
      unlocks = {}
      ready = []
      for job, (days, needs) in jobs.items():
          waiting[job] = len(needs)
          if not needs:
              ready.append(job)
          for need in needs:
              unlocks.setdefault(need, [])
              unlocks[need].append(job)
      finish = {}
      while ready:
          job = ready.pop()
          days, needs = jobs[job]
          start = 0
          for need in needs:
              start = max(start, finish[need])
          finish[job] = start + days
          for other in unlocks.get(job, []):
              waiting[other] -= 1
              if waiting[other] == 0:
                  ready.append(other)
      if len(finish) < len(jobs):
          return None
      return max(finish.values(), default=0)
slowSolution: |
  def count_build_days(jobs):
      def find_finish(job, path):
          if job in path:
              return float("inf")
          days, needs = jobs[job]
          ends = [find_finish(n, path | {job}) for n in needs]
          return days + max(ends, default=0)

      ends = [find_finish(job, set()) for job in jobs]
      total = max(ends, default=0)
      return None if total == float("inf") else total
incorrectSolutions:
  - |
    def count_build_days(jobs):
        waiting = {}
        unlocks = {}
        ready = []
        for job, (days, needs) in jobs.items():
            waiting[job] = len(needs)
            if not needs:
                ready.append(job)
            for need in needs:
                unlocks.setdefault(need, [])
                unlocks[need].append(job)
        finish = {}
        while ready:
            job = ready.pop()
            days, needs = jobs[job]
            start = 0
            for need in needs:
                start = start + finish[need]
            finish[job] = start + days
            for other in unlocks.get(job, []):
                waiting[other] -= 1
                if waiting[other] == 0:
                    ready.append(other)
        if len(finish) < len(jobs):
            return None
        return max(finish.values(), default=0)
tests:
  - testCode: |
      jobs = {
          "wiring": (3, []),
          "plumbing": (5, []),
          "plaster": (
              2,
              ["wiring", "plumbing"],
          ),
      }
      print(count_build_days(jobs))
    expectedStdout: '7'
  - testCode: |
      jobs = {
          "paint": (2, ["wall"]),
          "wall": (4, []),
          "roof": (9, []),
      }
      print(count_build_days(jobs))
    expectedStdout: '9'
  - testCode: |
      jobs = {
          "skip": (1, []),
          "floor": (2, ["doors"]),
          "doors": (1, ["floor"]),
      }
      print(count_build_days(jobs))
    expectedStdout: None
  - testCode: print(count_build_days({}))
    expectedStdout: '0'
    hidden: true
  - testCode: |
      jobs = {
          "D": (1, ["B", "C"]),
          "C": (2, ["A"]),
          "B": (6, ["A"]),
          "A": (3, []),
      }
      print(count_build_days(jobs))
    expectedStdout: '10'
    hidden: true
  - testCode: |
      jobs = {
          "A": (1, []),
          "B": (1, ["A", "D"]),
          "C": (1, ["B"]),
          "D": (1, ["C"]),
      }
      print(count_build_days(jobs))
    expectedStdout: None
    hidden: true
  - testCode: 'print(count_build_days({"A": (4, [])}))'
    expectedStdout: '4'
    hidden: true
  - testCode: |
      names = [f"job {n}" for n in range(200)]
      jobs = {}
      for n, name in enumerate(names):
          jobs[name] = (2, names[:n][-2:])
      print(count_build_days(jobs))
    expectedStdout: '400'
    timeoutExplanation: Following every chain works out the same jobs billions of times. Work out each job's finish day once, and store it.
hints:
  - A job finishes its own number of days after the latest of the jobs that it needs. So work those out first.
  - Count how many jobs each one is still waiting for, and keep a list of those that are ready. Finishing a job lowers the counts of the jobs that need it.
  - When `waiting[other]` reaches 0, append `other` to `ready`. If `ready` runs out with jobs unfinished, there is a circle.
discussion:
  approach: Take the jobs in an order where each comes after all that it needs, called a **topological order**, and store each finish day. Jobs in a circle never become ready, so they show up as missing at the end. Planners call the longest chain the critical path. With no jobs at all, `max` returns its `default`.
  cost: Each job and each link is handled a fixed number of times. With n jobs and m links, that is written O(n + m).
  alternative: |
    The standard library's `graphlib` finds the order for you, and raises
    `CycleError` for a circle.

    ```python
    import graphlib

    def count_build_days(jobs):
        graph = {job: jobs[job][1] for job in jobs}
        sorter = graphlib.TopologicalSorter(graph)
        try:
            order = list(sorter.static_order())
        except graphlib.CycleError:
            return None
        finish = {}
        for job in order:
            days, needs = jobs[job]
            ends = [finish[need] for need in needs]
            finish[job] = days + max([0, *ends])
        return max(finish.values(), default=0)
    ```
