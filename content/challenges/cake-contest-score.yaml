id: cake-contest-score
title: Judging the cake contest
track: everyday
topic: Lists
difficulty: easy
lessonIds: [slicing-lists, searching-and-summing, sorting]
body: |
  One grumpy judge should not decide the contest. For every full five
  marks in `marks`, drop one lowest and one highest. So four marks lose
  none, five to nine lose one from each end, and ten lose two from each
  end.

  Return the average of the rest, unrounded, or `None` if there are no
  marks.

  `[7, 1, 8, 10, 9]` keeps 7, 8 and 9, and scores `8`.
starterCode: |
  def score_cake(marks):
solution: |
  def score_cake(marks):
      if not marks:
          return None
      drop = len(marks) // 5
      end = len(marks) - drop
      kept = sorted(marks)[drop:end]
      return sum(kept) / len(kept)
incorrectSolutions:
  - |
    def score_cake(marks):
        if not marks:
            return None
        drop = len(marks) // 5
        end = len(marks) - drop
        kept = sorted(marks)[drop:-drop]
        return sum(kept) / len(kept)
tests:
  - testCode: |
      score = score_cake([7, 1, 8, 10, 9])
      print(f"{score:.2f}")
    expectedStdout: '8.00'
  - testCode: |
      score = score_cake([2, 9, 9, 9])
      print(f"{score:.2f}")
    expectedStdout: '7.25'
  - testCode: print(score_cake([]))
    expectedStdout: None
  - testCode: |
      score = score_cake([9, 4, 4, 9, 9, 6])
      print(f"{score:.2f}")
    expectedStdout: '7.00'
    hidden: true
  - testCode: |
      score = score_cake([1, 5, 6, 8, 10] * 2)
      print(f"{score:.2f}")
    expectedStdout: '6.33'
    hidden: true
hints:
  - Once the marks are in order, the ones to drop are at the two ends.
  - '`len(marks) // 5` says how many to drop from each end. A slice keeps the middle.'
  - Use `sorted(marks)[drop:len(marks) - drop]`.
discussion:
  approach: This is called a trimmed mean. The slice `[drop:-drop]` looks neater, but it is empty when `drop` is 0, because -0 is just 0.
  cost: 'Sorting does most of the work: twice the marks take a little over twice the time.'
  alternative: |
    Remove the extremes from a copy, one pair at a time. `remove` takes
    out only one of several equal marks.

    ```python
    from statistics import mean

    def score_cake(marks):
        kept = list(marks)
        for _ in range(len(marks) // 5):
            kept.remove(min(kept))
            kept.remove(max(kept))
        return mean(kept) if kept else None
    ```
