id: two-pointers
title: Two pointers
xp: 10
steps:
  - id: two-fingers
    kind: text
    title: A finger at each end
    body: |
      You want two talks that fill a 60-minute slot exactly. Trying every pair
      is O(n²). But if the lengths are sorted, you can put a finger on each
      end.

      ```diagram
      kind: cells
      code: |
        talks = [10, 20, 25, 35, 45, 55]
        left, right = 0, 5
      value: talks
      pointers: [left, right]
      highlight: '[left, right]'
      indexes: none
      caption: 10 + 55 is over 60, so right moves next.
      ```

      Is the total too big? Move the right finger to a shorter talk. Too
      small? Move the left one to a longer talk.

      Each finger is an index, called a **pointer**. Every move rules out one
      item for good, so the **two pointers** meet in O(n) steps.

  - id: fill-the-slot
    kind: code
    title: Meet in the middle
    body: |
      10 and 55 are too long together. As 10 is the shortest talk, 55 can't
      work with **any** of them, so it is safe to leave it behind.

      > Change the slot to 62, which no pair fills. What stops the loop now?
    code: |
      talks = [10, 20, 25, 35, 45, 55]
      slot = 60
      left, right = 0, len(talks) - 1
      while left < right:
          total = talks[left] + talks[right]
          print(talks[left], talks[right])
          if total == slot:
              break
          if total < slot:
              left += 1
          else:
              right -= 1
    expectedOutput: |
      10 55
      10 45
      20 45
      20 35
      25 35

  - id: swap-the-ends
    kind: quiz
    format: fill-gaps
    title: Swap the ends
    body: Reverse the list by swapping its ends and moving inwards.
    code: |
      a = [1, 2, 3, 4]
      i, j = 0, 3
      while i ____ j:
          a[i], a[j] = a[j], a[i]
          i ____ 1
          j ____ 1
      print(a)
    answer: ['<', +=, '-=']
    distractors: ['>', '==']
    expectedOutput: '[4, 3, 2, 1]'
    explanation: The pointers step towards each other. Once they meet or cross, every pair has been swapped.

  - id: there-and-back
    kind: exercise
    title: There and back
    body: |
      `is_mirrored` should say whether a route has the same stops forwards and
      backwards, like `["A", "B", "A"]`.

      Only one of its pointers moves. Fix it.
    starterCode: |
      def is_mirrored(stops):
          left, right = 0, len(stops) - 1
          while left < right:
              if stops[left] != stops[right]:
                  return False
              left += 1
          return True
    solution: |
      def is_mirrored(stops):
          left, right = 0, len(stops) - 1
          while left < right:
              if stops[left] != stops[right]:
                  return False
              left += 1
              right -= 1
          return True
    otherSolutions:
      - |
        def is_mirrored(stops):
            return stops == stops[::-1]
    incorrectSolutions:
      - |
        def is_mirrored(stops):
            left, right = 0, len(stops) - 1
            while left < right:
                if stops[left] != stops[right]:
                    return False
                left += 1
                right += 1
            return True
    expectedConcepts:
      anyOf: [syntax:while, syntax:for]
      message: That works. Can you do it with a loop that moves two pointers too?
    tests:
      - testCode: print(is_mirrored(["A", "B", "A"]))
        expectedStdout: 'True'
      - testCode: print(is_mirrored(list("ABCA")))
        expectedStdout: 'False'
      - testCode: |
          for route in ["", "AB", "ABCCBA"]:
              print(is_mirrored(list(route)))
        expectedStdout: |
          True
          False
          True
        hidden: true
    hints:
      - After the first and last stops, which two should be compared?
      - Both pointers must step inwards on every trip.
      - Add `right -= 1` below `left += 1`.

  - id: two-lists
    kind: code
    title: One pointer for each list
    body: |
      Two pointers can also walk along **two** sorted lists. Here they find
      the dates on which both friends are free.

      Whichever pointer is on the earlier date moves on, because that date
      can't appear later in the other list. The loop ends when either list
      runs out.
    code: |
      ana = [2, 5, 9, 14]
      raj = [5, 6, 14, 20]
      i, j = 0, 0
      while i < len(ana) and j < len(raj):
          if ana[i] == raj[j]:
              print("Both free on", ana[i])
          if ana[i] < raj[j]:
              i += 1
          else:
              j += 1
    expectedOutput: |
      Both free on 5
      Both free on 14

  - id: what-is-left
    kind: quiz
    format: match-pairs
    title: What is left over?
    body: |
      The pointers have stopped here. A slice from a pointer gives the items
      that it has not passed.
    code: |
      a = [1, 4]
      b = [2, 6, 8]
      i, j = 2, 1
    pairs:
      - ['a[i:]', '[]']
      - ['b[j:]', '[6, 8]']
      - ['b[j]', '6']
      - ['a[i]', IndexError]
    explanation: '`i` has run off the end of `a`. Indexing there is an error, but slicing safely gives an empty list.'

  - id: merge-timetables
    kind: exercise
    title: Merge two timetables
    body: |
      Two bus routes each have a sorted list of times. Write
      `merge_times(red, blue)` to return one sorted list of them all, keeping
      any repeats. Either list may be empty.

      `[5, 20]` and `[10, 30, 45]` give `[5, 10, 20, 30, 45]`.

      Use two pointers, with no sorting.
    starterCode: ''
    solution: |
      def merge_times(red, blue):
          merged = []
          i, j = 0, 0
          while i < len(red) and j < len(blue):
              if red[i] <= blue[j]:
                  merged.append(red[i])
                  i += 1
              else:
                  merged.append(blue[j])
                  j += 1
          return merged + red[i:] + blue[j:]
    otherSolutions:
      - |
        def merge_times(red, blue):
            return sorted(red + blue)
    incorrectSolutions:
      - |
        def merge_times(red, blue):
            merged = []
            i, j = 0, 0
            while i < len(red) and j < len(blue):
                if red[i] <= blue[j]:
                    merged.append(red[i])
                    i += 1
                else:
                    merged.append(blue[j])
                    j += 1
            return merged
      - |
        def merge_times(red, blue):
            merged = []
            i, j = 0, 0
            while i < len(red) and j < len(blue):
                if red[i] <= blue[j]:
                    merged.append(red[i])
                    i += 1
                else:
                    merged.append(blue[j])
                    j += 1
            return merged + blue[j:]
    expectedConcepts:
      noneOf: [builtin:sorted, method:sort]
      message: That works. Both lists are already in order, so can you merge them without sorting?
    tests:
      - testCode: print(merge_times([5, 20], [10, 30, 45]))
        expectedStdout: '[5, 10, 20, 30, 45]'
      - testCode: print(merge_times([7, 9], []))
        expectedStdout: '[7, 9]'
      - testCode: print(merge_times([3, 4, 8, 9], [1, 2, 4]))
        expectedStdout: '[1, 2, 3, 4, 4, 8, 9]'
        hidden: true
      - testCode: print(merge_times([], []))
        expectedStdout: '[]'
        hidden: true
    hints:
      - The next time is always the earlier of the two under your pointers.
      - While both lists have items left, append the smaller one and move only its pointer.
      - One list will have items left over. End with `return merged + red[i:] + blue[j:]`.

cards:
  - id: total-too-small
    stepId: two-fingers
    front: Two pointers are at the ends of a sorted list, and their total is too small. Which one moves?
    back: The left one, on to a bigger item.
  - id: two-pointer-cost
    stepId: two-fingers
    front: Why is a two-pointer search O(n)?
    back: Every step moves a pointer past one item, and neither ever goes back.
  - id: merge-leftovers
    stepId: merge-timetables
    front: You are merging two sorted lists, and one runs out. What is left to do?
    back: Add the rest of the other list, which is already in order.
