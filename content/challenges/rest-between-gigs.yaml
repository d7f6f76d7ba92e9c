id: rest-between-gigs
title: Rest between gigs
track: interview
topic: Dynamic programming
difficulty: medium
lessonIds: [changing-a-list, looping-with-enumerate, dynamic-programming]
body: |
  A singer is offered a gig every night. `fees` lists what each night
  pays, in whole pounds, and may be empty. After a gig she must rest her
  voice for at least `rest` nights, which can be 0.

  Return the most that she can earn. Her last rest can run past the end
  of the list.

  With `[50, 80, 60, 10]` and a rest of `1`, the answer is `110`, from
  the first and third nights.

  There can be 365 nights, so trying every schedule is too slow.
starterCode: |
  def plan_gigs(fees, rest):
solution: |
  def plan_gigs(fees, rest):
      # best[n] is the maximum for n nights.
      best = [0]
      for night, fee in enumerate(fees):
          earlier = max(night - rest, 0)
          with_gig = best[earlier] + fee
          best.append(max(best[night], with_gig))
      return best[-1]
slowSolution: |
  def plan_gigs(fees, rest):
      if not fees:
          return 0
      return max(
          plan_gigs(fees[1:], rest),
          fees[0] + plan_gigs(fees[rest + 1:], rest),
      )
incorrectSolutions:
  - |
    def plan_gigs(fees, rest):
        step = rest + 1
        return max(sum(fees[i::step]) for i in range(step))
tests:
  - testCode: print(plan_gigs([50, 80, 60, 10], 1))
    expectedStdout: '110'
  - testCode: print(plan_gigs([90, 10, 20, 70], 1))
    expectedStdout: '160'
  - testCode: print(plan_gigs([40, 50, 60, 30, 45], 2))
    expectedStdout: '95'
  - testCode: print(plan_gigs([], 1))
    expectedStdout: '0'
    hidden: true
  - testCode: print(plan_gigs([10, 20, 30], 0))
    expectedStdout: '60'
    hidden: true
  - testCode: print(plan_gigs([20, 75, 30], 5))
    expectedStdout: '75'
    hidden: true
  - testCode: |
      fees = [40, 90, 60, 20, 70] * 73
      print(plan_gigs(fees, 1))
    expectedStdout: '11690'
    timeoutExplanation: The number of schedules multiplies with every night. Store the best total for each number of nights, and build on it.
hints:
  - Each night she either sings or does not. Both choices leave a shorter version of the same question.
  - Keep a list where `best[n]` is the most that she can earn from the first `n` nights. It starts as `[0]`.
  - Singing on the night with index `night` earns `fee + best[max(night - rest, 0)]`. Append that or `best[night]`, whichever is more.
discussion:
  approach: Taking the biggest fee first can block two good neighbours. Instead, record the best total after every night. Tonight's is either last night's, or tonight's fee plus the best from before the rest. Building on stored answers like this is called **dynamic programming**.
  cost: One comparison for each night, so twice the nights take twice the time, written O(n).
  alternative: |
    Only the last few totals are ever read. A `deque` with a `maxlen`
    forgets the older ones for you.

    ```python
    from collections import deque

    def plan_gigs(fees, rest):
        best = deque([0], maxlen=rest + 1)
        for fee in fees:
            with_gig = best[0] + fee
            best.append(max(best[-1], with_gig))
        return best[-1]
    ```
