id: shop-sign-letters
title: Change the shop sign
track: interview
topic: Hashing
difficulty: easy
lessonIds: [looping-over-text, counting-things]
body: |
  Your shop sign is made of separate brass letters. It says `old`, and
  you want it to say `new`. Return how many letters you must buy if you
  reuse all that you can.

  Both texts hold only letters and spaces, and either may be empty.
  Spaces are free, and upper and lower case count as the same letter.

  Going from `"Tea Room"` to `"Tomato"` takes `1` letter: you have
  everything but a second T.
starterCode: |
  def count_to_buy(old, new):
solution: |
  def count_to_buy(old, new):
      spare = {}
      for letter in old.lower():
          count = spare.get(letter, 0)
          spare[letter] = count + 1
      missing = 0
      for letter in new.lower():
          if spare.get(letter, 0) > 0:
              spare[letter] -= 1
          elif letter != " ":
              missing += 1
      return missing
incorrectSolutions:
  - |
    def count_to_buy(old, new):
        return len(set(new.lower()) - set(old.lower()))
tests:
  - testCode: print(count_to_buy("Tea Room", "Tomato"))
    expectedStdout: '1'
  - testCode: print(count_to_buy("BAKER", "break"))
    expectedStdout: '0'
  - testCode: print(count_to_buy("Deli", "Old Mill"))
    expectedStdout: '4'
  - testCode: print(count_to_buy("", "Books"))
    expectedStdout: '5'
    hidden: true
  - testCode: print(count_to_buy("Cafe", ""))
    expectedStdout: '0'
    hidden: true
  - testCode: print(count_to_buy("Bar", "B A N A N A"))
    expectedStdout: '4'
    hidden: true
hints:
  - It matters how many of each letter you own, not just which letters.
  - Count the old letters in a dictionary. Then go through the new sign and use them up.
  - If `spare.get(letter, 0) > 0`, take one away. Otherwise, unless it is a space, you must buy it.
discussion:
  approach: 'Treat the old sign as stock: a dictionary from each letter to how many are left. Each letter of the new sign comes out of that stock or goes on the bill.'
  cost: Each sign is read once, so the time grows in step with the text, written O(n). The dictionary has one entry for each different character.
  alternative: |
    `Counter` does the counting, and subtracting one from another keeps
    only what is short.

    ```python
    from collections import Counter

    def count_to_buy(old, new):
        letters = new.lower().replace(" ", "")
        spare = Counter(old.lower())
        return (Counter(letters) - spare).total()
    ```
