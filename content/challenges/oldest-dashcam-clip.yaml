id: oldest-dashcam-clip
title: The oldest dashcam clip
track: interview
topic: Binary search
difficulty: medium
lessonIds: [while-loops, lists, binary-search]
body: |
  A dashcam fills its memory slots in order. When it runs out, it goes
  back to slot 0 and records over the oldest clips.

  `times` holds the time of the clip in each slot, so the numbers rise,
  drop at most once, and rise again, staying below the first. They are
  all different, and there is at least one. Return the index of the
  oldest clip.

  For `[60, 70, 20, 30, 40]` the answer is `2`.

  Your function is called 6,000 times on 300,000 slots, so `min` is too
  slow.
starterCode: |
  def find_oldest(times):
solution: |
  def find_oldest(times):
      low = 0
      high = len(times) - 1
      while low < high:
          middle = (low + high) // 2
          if times[middle] > times[high]:
              low = middle + 1
          else:
              high = middle
      return low
slowSolution: |
  def find_oldest(times):
      return times.index(min(times))
incorrectSolutions:
  - |
    def find_oldest(times):
        low = 0
        high = len(times) - 1
        while low < high:
            middle = (low + high) // 2
            if times[middle] >= times[0]:
                low = middle + 1
            else:
                high = middle
        return low
tests:
  - testCode: print(find_oldest([60, 70, 20, 30, 40]))
    expectedStdout: '2'
  - testCode: print(find_oldest([10, 20, 30, 40]))
    expectedStdout: '0'
  - testCode: print(find_oldest([5, 6, 7, 8, 1]))
    expectedStdout: '4'
  - testCode: print(find_oldest([15]))
    expectedStdout: '0'
    hidden: true
  - testCode: print(find_oldest([9, 3]))
    expectedStdout: '1'
    hidden: true
  - testCode: |
      times = [90, 10, 20, 30, 40, 50]
      print(find_oldest(times))
    expectedStdout: '1'
    hidden: true
  - testCode: print(find_oldest([4, 5, 6, 7, 8, 2, 3]))
    expectedStdout: '5'
    hidden: true
  - testCode: |
      times = list(range(300_000, 450_000))
      times += range(150_000, 300_000)
      for time in range(450_000, 456_000):
          times[find_oldest(times)] = time
      print(find_oldest(times))
    expectedStdout: '156000'
    timeoutExplanation: '`min` and `index` read the slots one by one, billions of reads in all. One look at the middle slot tells you which half holds the drop.'
hints:
  - Compare the middle slot with the last one. Which side of the middle must the drop be on?
  - Keep `low` and `high` around the slots that could be the oldest, and halve that range until one is left.
  - If `times[middle] > times[high]`, the drop is to the right, so `low = middle + 1`. Otherwise `high = middle`.
discussion:
  approach: Binary search does not need a fully sorted list, only a way to tell which half to keep. A middle clip that is newer than the one at `high` means that the drop lies between them. Otherwise that half rises steadily, and the oldest is the middle or before it.
  cost: 300,000 slots take about 18 steps, and twice as many take one more. That is written O(log n).
  alternative: |
    Ask of each clip, "is it no newer than the last slot?" The answers go
    from `False` to `True` at the oldest clip, and `bisect_left` finds
    that point.

    ```python
    from bisect import bisect_left

    def find_oldest(times):
        return bisect_left(
            times,
            True,
            key=lambda time: time <= times[-1],
        )
    ```
