- code: |
    while True:
        print("again")
  expected:
    title: Loop has no exit
    message:
      '`while True:` repeats for ever, and this loop has no `break`. Add an `if` with a `break`
      for when it should stop.'
    line: 1
    lessonId: break-and-continue

- code: |
    answer = "y"
    while answer != "y" or answer != "n":
        print("Try again")
  expected:
    title: Condition is always true
    message: '`answer != "y" or answer != "n"` is always true, because a value cannot equal both at
      once. Use `and` instead of `or`.'
    line: 2
    lessonId: and-or-not

- code: |
    count = 0
    while count < 5:
        print(count)
  expected:
    title: Loop variable never changes
    message:
      Nothing inside this loop changes `count`, so `count < 5` stays true for ever. Add a line
      that does, indented inside the loop.
    line: 2
    lessonId: while-loops

- code: |
    count = 0
    while count < 5:
        count + 1
  expected:
    title: Loop variable never changes
    message:
      Nothing inside this loop changes `count`, so `count < 5` stays true for ever. `count + 1`
      works out a value but does not store it, which needs `=` or `+=`.
    line: 2
    lessonId: while-loops

- code: |
    count = 5
    while count > 0:
        print(count)
        count += 1
  expected:
    title: Loop never reaches end
    message:
      '`count += 1` moves `count` away from the end, so `count > 0` stays true. Change it in the
      other direction.'
    line: 2
    lessonId: while-loops

- code: |
    count = 0
    while count < 3:
        count = 0
        print(count)
        count += 1
  expected:
    title: Loop never reaches end
    message:
      '`count = 0` gives `count` the same value on every round, so the loop never ends. Set the
      starting value before the loop.'
    line: 2
    lessonId: while-loops

- code: |
    n = 1
    while n != 10:
        print(n)
        n += 2
  expected:
    title: Loop never reaches end
    message: '`n` never lands exactly on the value that ends `n != 10`. Compare with `<` or `>` instead.'
    line: 2
    lessonId: while-loops

- code: |
    i = 0
    while i < 5:
        if i == 2:
            print("skip")
            continue
        i += 1
  expected:
    title: Loop never reaches end
    message:
      '`continue` on line 5 jumps back before `i += 1` runs, so `i` gets stuck. Update `i` before
      the `continue`.'
    line: 2
    lessonId: while-loops

- code: |
    i = 0
    while i < 5:
        print(i)
        i =+ 1
  expected:
    title: Loop never reaches end
    message: '`i =+ 1` gives `i` the same value on every round, so the loop never ends. Put the sign
      before the `=`, as in `+=`.'
    line: 2
    lessonId: while-loops

- code: |
    items = [1]
    for item in items:
        print(item)
        items.append(item)
  expected:
    title: List grows while looping
    message: The loop adds to `items` while it goes through `items`, so it never reaches the end.
      Collect the new items in a separate list.
    line: 2
    lessonId: changing-a-list

- code: |
    def work():
        return sum(range(10_000))
    while True:
        work()
  expected:
    title: Loop has no exit
    message:
      '`while True:` repeats for ever, and this loop has no `break`. Add an `if` with a `break`
      for when it should stop.'
    line: 3
    lessonId: break-and-continue

- code: |
    n = 0
    while n < 3:
        print(n)
    n += 1
  expected:
    title: Loop variable never changes
    message:
      Nothing inside this loop changes `n`, so `n < 3` stays true for ever. Indent line 4 so that
      it is inside the loop.
    line: 2
    lessonId: while-loops

- code: |
    saved = 0
    gift = 2
    while saved < 9:
        saved =+ gift
        print(saved)
  expected:
    title: Loop never reaches end
    message: '`saved =+ gift` replaces `saved` instead of changing it, so the loop never ends. Write
      `saved += gift`.'
    line: 3
    lessonId: while-loops

- code: |
    saved = 0
    gift = 2
    while saved < 9:
        saved = gift
        print(saved)
  expected:
    title: Loop never reaches end
    message:
      '`saved = gift` gives `saved` the same value on every round, so the loop never ends. To add
      to it, write `saved += gift`.'
    line: 3
    lessonId: while-loops
