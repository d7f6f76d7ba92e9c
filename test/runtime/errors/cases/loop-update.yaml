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
    entryId: infinite-loop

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
    entryId: infinite-loop

- code: |
    n = 1
    while n != 10:
        print(n)
        n += 2
  expected:
    title: Loop never reaches end
    message: '`n` never lands exactly on the value that ends `n != 10`. Compare with `<` or `>` instead.'
    line: 2
    entryId: infinite-loop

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
    entryId: infinite-loop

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
    entryId: infinite-loop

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
    entryId: infinite-loop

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
    entryId: infinite-loop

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
    entryId: infinite-loop

- code: |
    size = 0
    while size < 9:
        size *= 3
  shouldTimeOut: true
  expected:
    title: Loop never reaches end
    message: '`size` is `0`, and `size *= 3` leaves it at `0`, so the loop never ends. Check its
      starting value and that calculation.'
    line: 2
    entryId: infinite-loop
