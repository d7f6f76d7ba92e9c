id: hashtag-readings
title: How many ways to read it?
track: interview
topic: Dynamic programming
difficulty: medium
lessonIds: [nested-loops, changing-a-list, dynamic-programming]
body: |
  Before a campaign goes out, you check whether its hashtag can be
  misread. Return the number of ways to split the whole of `tag` into
  words from the list `words`. A word can be used more than once.

  Everything is in lower case, the words are all different, and neither
  the tag nor any word is empty.

  With the words `["no", "now", "here", "where"]`, the tag `"nowhere"`
  has `2` readings.

  A tag can have 300 letters, and far too many readings to list.
starterCode: |
  def count_readings(tag, words):
solution: |
  def count_readings(tag, words):
      # counts[n] is the result for tag[:n].
      counts = [1]
      for end in range(1, len(tag) + 1):
          prefix = tag[:end]
          total = 0
          for word in words:
              if prefix.endswith(word):
                  total += counts[end - len(word)]
          counts.append(total)
      return counts[-1]
slowSolution: |
  def count_readings(tag, words):
      if not tag:
          return 1
      return sum(
          count_readings(tag[len(word):], words)
          for word in words
          if tag.startswith(word)
      )
incorrectSolutions:
  - |
    def count_readings(tag, words):
        # counts[n] is the result for tag[:n].
        counts = [1]
        for end in range(1, len(tag) + 1):
            prefix = tag[:end]
            total = 0
            for word in words:
                if prefix.endswith(word):
                    total = counts[end - len(word)]
            counts.append(total)
        return counts[-1]
tests:
  - testCode: |
      words = ["no", "now", "here", "where"]
      print(count_readings("nowhere", words))
    expectedStdout: '2'
  - testCode: |
      words = ["tea", "time"]
      print(count_readings("teatimes", words))
    expectedStdout: '0'
  - testCode: print(count_readings("byebye", ["bye"]))
    expectedStdout: '1'
  - testCode: print(count_readings("sale", []))
    expectedStdout: '0'
    hidden: true
  - testCode: |
      words = [
          "car", "carpet", "carpets", "pet",
          "pets", "sale", "ale",
      ]
      print(count_readings("carpetsale", words))
    expectedStdout: '4'
    hidden: true
  - testCode: print(count_readings("mytea", ["tea"]))
    expectedStdout: '0'
    hidden: true
  - testCode: |
      words = ["seas", "sea", "side"]
      print(count_readings("seaside", words))
    expectedStdout: '1'
    hidden: true
  - testCode: |
      words = ["no", "now", "here", "where"]
      tag = "nowhere" * 40
      print(count_readings(tag, words))
    expectedStdout: '1099511627776'
    timeoutExplanation: This tag has over a trillion readings. Count the readings of each beginning of the tag once, and store them.
hints:
  - Every reading ends with some word. Take that word off, and you have a reading of a shorter tag.
  - Build a list where `counts[n]` is the number of readings of the first `n` letters. Start it with `[1]`.
  - For each word where `tag[:end].endswith(word)`, add `counts[end - len(word)]` to the count for `end`.
discussion:
  approach: Work along the tag, and store how many readings end at each position. A word that ends here carries over all the readings that ended just before it. A position that no reading reaches holds 0, so dead ends take care of themselves.
  cost: Each word is tried once at each position. For 300 letters and 100 words, that is 30,000 checks, however many readings there are.
  alternative: |
    Recursion can take words off the front, while `functools.cache`
    remembers the count for each starting position.

    ```python
    from functools import cache

    def count_readings(tag, words):
        @cache
        def count_from(start):
            if start == len(tag):
                return 1
            total = 0
            for word in words:
                if tag.startswith(word, start):
                    end = start + len(word)
                    total += count_from(end)
            return total

        return count_from(0)
    ```
