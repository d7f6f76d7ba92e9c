- code: |
    while True:
        print("again")
  expected:
    title: Loop has no exit
    message:
      '`while True:` repeats for ever, and this loop has no `break`. Add an `if` with a `break`
      for when it should stop.'
    line: 1
    entryId: infinite-loop

- code: |
    answer = "y"
    while answer != "y" or answer != "n":
        print("Try again")
  expected:
    title: Condition is always true
    message: '`answer != "y" or answer != "n"` is always true, because a value cannot equal both at
      once. Use `and` instead of `or`.'
    line: 2
    entryId: or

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
    entryId: infinite-loop

- code: |
    count = 0
    while count < 5:
        count + 1
  shouldTimeOut: true
  expected:
    title: Loop variable never changes
    message:
      Nothing inside this loop changes `count`, so `count < 5` stays true for ever. `count + 1`
      works out a value but does not store it, which needs `=` or `+=`.
    line: 2
    entryId: infinite-loop

- code: |
    def work():
        return sum(range(10_000))
    while True:
        work()
  shouldTimeOut: true
  expected:
    title: Loop has no exit
    message:
      '`while True:` repeats for ever, and this loop has no `break`. Add an `if` with a `break`
      for when it should stop.'
    line: 3
    entryId: infinite-loop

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
    entryId: infinite-loop

- code: |
    blocks = []
    count = 0
    while count < 3:
        blocks.append("x" * 10 ** 8)
  expected:
    title: Loop variable never changes
    message: Nothing inside this loop changes `count`, so `count < 3` stays true for ever. Add a
      line that does, indented inside the loop. Python stopped on line 4, but the cause is on
      line 3.
    line: 3
    entryId: infinite-loop

- code: |
    choice = input()
    while choice != 9:
        choice = input()
  stdin:
    - '1'
    - '9'
  expected:
    title: Text compared with number
    message: '`choice` is text, but `choice != 9` compares it with a number, which never matches.
      Convert it with `int()` so that the loop can end. Python stopped on line 3, but the cause
      is on line 2.'
    line: 2
    entryId: type-conversion

- code: |
    while True:
        choice = int(input())
        if choice == "9":
            break
  stdin:
    - '1'
    - '9'
  expected:
    title: Text compared with number
    message: '`choice` is a number, but `choice == "9"` compares it with text, which never matches.
      Leave out the quotes so that the loop can end. Python stopped on line 2, but the cause is
      on line 1.'
    line: 1
    entryId: type-conversion

- code: |
    text = input()
    while True:
        try:
            age = int(text)
            break
        except ValueError:
            print("Try again")
  stdin:
    - old
  expected:
    title: Loop never asks again
    message:
      '`text` is read once, before the loop, so every round tests the same answer. Move line 1
      inside the loop.'
    line: 2
    entryId: infinite-loop

- code: |
    año = 0
    while año < 3:
        pass
  shouldTimeOut: true
  expected:
    title: Loop variable never changes
    message: Nothing inside this loop changes `año`, so `año < 3` stays true for ever. Add a line
      that does, indented inside the loop.
    line: 2
    entryId: infinite-loop

- code: |
    счёт = 0
    while счёт < 3:
        pass
  shouldTimeOut: true
  expected:
    title: Loop variable never changes
    message: Nothing inside this loop changes `счёт`, so `счёт < 3` stays true for ever. Add a line
      that does, indented inside the loop.
    line: 2
    entryId: infinite-loop

- code: |
    été = 0
    while été < 3:
        été -= 1
  shouldTimeOut: true
  expected:
    title: Loop never reaches end
    message: '`été -= 1` moves `été` away from the end, so `été < 3` stays true. Change it in the
      other direction.'
    line: 2
    entryId: infinite-loop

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
