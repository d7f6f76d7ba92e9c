id: shortest-excerpt
title: The shortest excerpt
track: interview
topic: Two pointers
difficulty: hard
lessonIds: [counting-things, sets, two-pointers]
body: |
  A search engine shows the shortest excerpt of a page that contains all
  your search terms, in any order.

  `words` is the page as a list of lower-case words, and `terms` lists
  one or more different words. Return the indexes of the excerpt's first
  and last word. If several are equally short, choose the earliest.
  Return `None` if a term is missing.

  For `["tea", "or", "hot", "milk", "tea"]` and the terms
  `["tea", "milk"]`, the answer is `(3, 4)`.

  A page can have 50,000 words, so reading on from every word is too
  slow.
starterCode: |
  def find_excerpt(words, terms):
solution: |
  def find_excerpt(words, terms):
      required = set(terms)
      counts = {}
      best = None
      best_span = len(words)
      start = 0
      for end, word in enumerate(words):
          if word in required:
              count = counts.get(word, 0)
              counts[word] = count + 1
          while len(counts) == len(required):
              if end - start < best_span:
                  best = (start, end)
                  best_span = end - start
              dropped = words[start]
              if dropped in counts:
                  counts[dropped] -= 1
                  if counts[dropped] == 0:
                      del counts[dropped]
              start += 1
      return best
slowSolution: |
  def find_excerpt(words, terms):
      best = None
      for start in range(len(words)):
          missing = set(terms)
          for end in range(start, len(words)):
              missing.discard(words[end])
              if not missing:
                  span = end - start
                  if not best or span < best[1] - best[0]:
                      best = (start, end)
                  break
      return best
incorrectSolutions:
  - |
    def find_excerpt(words, terms):
        required = set(terms)
        counts = {}
        best = None
        best_span = len(words)
        start = 0
        for end, word in enumerate(words):
            if word in required:
                count = counts.get(word, 0)
                counts[word] = count + 1
            while len(counts) == len(required):
                if end - start <= best_span:
                    best = (start, end)
                    best_span = end - start
                dropped = words[start]
                if dropped in counts:
                    counts[dropped] -= 1
                    if counts[dropped] == 0:
                        del counts[dropped]
                start += 1
        return best
tests:
  - testCode: |
      words = [
          "tea", "or", "hot", "milk", "tea",
      ]
      terms = ["tea", "milk"]
      result = find_excerpt(words, terms)
      print(result and tuple(result))
    expectedStdout: (3, 4)
  - testCode: |
      words = ["red", "bus", "red"]
      result = find_excerpt(
          words, ["bus", "red"]
      )
      print(result and tuple(result))
    expectedStdout: (0, 1)
  - testCode: |
      words = ["red", "red"]
      result = find_excerpt(
          words, ["red", "van"]
      )
      print(result and tuple(result))
    expectedStdout: None
  - testCode: |
      result = find_excerpt([], ["map"])
      print(result and tuple(result))
    expectedStdout: None
    hidden: true
  - testCode: |
      words = ["a", "map", "a", "map"]
      result = find_excerpt(words, ["map"])
      print(result and tuple(result))
    expectedStdout: (1, 1)
    hidden: true
  - testCode: |
      words = ["sun", "and", "sea"]
      result = find_excerpt(
          words, ["sea", "sun"]
      )
      print(result and tuple(result))
    expectedStdout: (0, 2)
    hidden: true
  - testCode: |
      words = [
          "egg", "egg", "ham", "on", "ham",
          "pie", "egg", "in", "ham",
      ]
      terms = ["pie", "ham", "egg"]
      result = find_excerpt(words, terms)
      print(result and tuple(result))
    expectedStdout: (4, 6)
    hidden: true
  - testCode: |
      words = ["egg", "egg", "ham"]
      result = find_excerpt(
          words, ["ham", "egg"]
      )
      print(result and tuple(result))
    expectedStdout: (1, 2)
    hidden: true
  - testCode: |
      words = ["tea", "and"] * 25_000
      words.append("cake")
      terms = ["cake", "tea"]
      print(tuple(find_excerpt(words, terms)))
    expectedStdout: (49998, 50000)
    timeoutExplanation: Reading on from each of 50,000 words takes over a billion steps. Keep one window whose two ends only move forwards.
hints:
  - Grow a window to the right until it holds every term. Then shrink it from the left for as long as it still does.
  - A dictionary can count how often each term is in the window. Delete a term when its count reaches zero.
  - Use `while len(counts) == len(terms):` to record the window if it is the shortest yet, drop `words[start]` and add 1 to `start`.
discussion:
  approach: Slide a window along the page, growing it until it is complete and shrinking it until it is not. The counts tell you whether a word that leaves was the last of its kind. Replacing the best only with a strictly shorter window keeps the earliest.
  cost: Each word enters and leaves the window once, so twice the words take twice the time, written O(n).
  alternative: |
    Remember where you last saw each term. The best excerpt that ends here
    starts at the oldest of those. It is less code, but `min` reads every
    term each time.

    ```python
    def find_excerpt(words, terms):
        latest = {}
        found = []
        for end, word in enumerate(words):
            if word in terms:
                latest[word] = end
            if len(latest) == len(terms):
                start = min(latest.values())
                span = end - start
                found.append([span, start, end])
        return min(found)[1:] if found else None
    ```
