id: split-a-long-post
title: Split a long post
track: everyday
topic: Text
difficulty: hard
lessonIds: [while-loops, split-and-join, list-comprehensions]
body: |
  Split `text` into posts of at most `limit` characters, and return them
  in order. Keep words whole, with single spaces between them.

  If everything fits in one post, it has no label. Otherwise each post
  ends with a space and a label such as `2/3`, which counts towards the
  limit. Use the fewest posts, filling each before starting the next.
  There may be ten or more.

  Every word fits beside its label. No words means no posts.

  `"we got the keys today"` with `12` gives
  `["we got 1/3", "the keys 2/3", "today 3/3"]`.
starterCode: |
  def split_post(text, limit):
solution: |
  def pack_words(words, limit, total):
      posts = [words[0]]
      for word in words[1:]:
          longer = f"{posts[-1]} {word}"
          label = f" {len(posts)}/{total}"
          if len(longer + label) <= limit:
              posts[-1] = longer
          else:
              posts.append(word)
      return posts

  def split_post(text, limit):
      words = text.split()
      tidy = " ".join(words)
      if len(tidy) <= limit:
          return [tidy] if words else []
      total = 1
      posts = pack_words(words, limit, total)
      while len(posts) != total:
          total = len(posts)
          posts = pack_words(words, limit, total)
      return [
          f"{post} {number}/{total}"
          for number, post in enumerate(posts, 1)
      ]
incorrectSolutions:
  - |
    def pack_words(words, limit, total):
        posts = [words[0]]
        for word in words[1:]:
            longer = f"{posts[-1]} {word}"
            label = " 1/1"
            if len(longer + label) <= limit:
                posts[-1] = longer
            else:
                posts.append(word)
        return posts

    def split_post(text, limit):
        words = text.split()
        tidy = " ".join(words)
        if len(tidy) <= limit:
            return [tidy] if words else []
        total = 1
        posts = pack_words(words, limit, total)
        while len(posts) != total:
            total = len(posts)
            posts = pack_words(words, limit, total)
        return [
            f"{post} {number}/{total}"
            for number, post in enumerate(posts, 1)
        ]
tests:
  - testCode: |
      result = split_post(
          "we got the keys today", 12)
      print(list(result))
    expectedStdout: '[''we got 1/3'', ''the keys 2/3'', ''today 3/3'']'
  - testCode: |
      result = split_post(" all  done ", 8)
      print(list(result))
    expectedStdout: '[''all done'']'
  - testCode: print(list(split_post(" ", 10)))
    expectedStdout: '[]'
  - testCode: |
      posts = list(split_post("ha " * 20, 9))
      print(posts[0], posts[-1], sep="\n")
    expectedStdout: |
      ha 1/20
      ha 20/20
  - testCode: |
      posts = list(split_post("ho " * 22, 10))
      print(posts[8:])
    expectedStdout: '[''ho ho 9/13'', ''ho 10/13'', ''ho 11/13'', ''ho 12/13'', ''ho 13/13'']'
    hidden: true
  - testCode: |
      posts = list(split_post("la " * 18, 9))
      print(posts[-1])
    expectedStdout: la la 9/9
    hidden: true
  - testCode: |
      result = split_post("I am on my way",
          13)
      print(list(result))
    expectedStdout: '[''I am on 1/2'', ''my way 2/2'']'
    hidden: true
hints:
  - The label's length depends on the number of posts, which depends on the label's length. Guess the total, then check your guess.
  - Write a helper that packs the words for a guessed total. If it makes a different number of posts, try again with that number.
  - Loop `while len(posts) != total`, setting `total = len(posts)` and packing again. Add the labels last.
discussion:
  approach: When two values depend on each other, start with a low guess and repeat until nothing changes. A longer label can only increase the count, so the first total that agrees with itself is the smallest.
  cost: Each packing reads every word once. The result only changes when the total gains a digit, so a few rounds are enough.
  alternative: |
    Only the number of digits in the total matters. Try one digit, then
    two, until the posts can be numbered.

    ```python
    from itertools import count

    def split_post(text, limit):
        words = text.split()
        tidy = " ".join(words)
        if len(tidy) <= limit:
            return (tidy,) if words else ()
        for digits in count(1):
            posts = words[:1]
            for word in words[1:]:
                draft = f"{posts[-1]} {word}"
                size = len(f"{draft} {len(posts)}/")
                if size + digits <= limit:
                    posts[-1] = draft
                else:
                    posts.append(word)
            if len(posts) < 10 ** digits:
                return (
                    f"{p} {n}/{len(posts)}"
                    for n, p in enumerate(posts, 1))
    ```
