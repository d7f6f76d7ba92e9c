id: changing-a-list
items:
  - id: join-and-serve
    format: fill-gaps
    body: Cy joins the back of the queue. Then serve the person at the front.
    code: |
      queue = ["Al", "Bo"]
      queue.____("Cy")
      print(queue.____(0))
      print(queue)
    answer: [append, pop]
    distractors: [extend, remove, insert]
    expectedOutput: "Al\n['Bo', 'Cy']"
    explanation: '`append()` adds one item at the end. `pop(0)` takes out the first item and returns it.'

  - id: edit-a-playlist
    format: order-lines
    body: Make the playlist come out right.
    leadingCode: |
      songs = ["A", "B"]
    code: |
      songs.pop()
      songs.append("C")
      songs.extend(["D", "E"])
    trailingCode: |
      print(songs)
    expectedOutput: "['A', 'C', 'D', 'E']"
    explanation: '`pop()` takes whatever is last at that moment, so it has to run before anything is added.'

  - id: shopping-list-lost
    format: select-line
    body: This should add rice and cross off eggs.
    code: |
      shop = ["eggs", "tea"]
      shop.remove("eggs")
      shop = shop.append("rice")
      print(shop)
    expectedOutput: "['tea', 'rice']"
    actualOutput: None
    corrections:
      - { line: 3, code: 'shop.append("rice")' }
    explanation: '`append()` changes the list in place and returns `None`. Assigning that result throws the list away.'

  - id: index-or-value
    format: match-pairs
    body: Each line starts from this list.
    code: |
      bags = [2, 0, 1]
    pairs:
      - ['bags.pop()', '1']
      - ['bags.pop(0)', '2']
      - ['bags.pop(1)', '0']
      - ['bags.remove(3)', ValueError]
    explanation: '`pop()` works by index, and takes the last item if you give none. `remove()` looks for a value, which must be there.'
