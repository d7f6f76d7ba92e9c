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
    for n in range(10 ** 9):
        print(n)
  expected:
    title: Loop prints too much
    message:
      The loop on line 1 printed more than Snakelet can show. Give it fewer rounds, or print only
      the result after it.
    line: 1
    lessonId: while-loops

- code: |
    n = 10
    while n > 0:
        print(n)
        n = n / 1
  expected:
    title: Loop prints too much
    message: The loop on line 2 printed more than Snakelet can show. Check that it can end.
    line: 2
    lessonId: while-loops

- code: |
    import time
    time.sleep(60)
  expected:
    title: Waiting too long
    message:
      A program can run for 5 seconds, and this one was still waiting in `sleep()`. Use shorter
      or fewer pauses.
    line: 2
    lessonId: null

- code: |
    print(9 ** 9 ** 9)
  expected:
    title: Number too large
    message:
      After 5 seconds, Python was still working out `9 ** 9 ** 9`. The answer is enormous, so try
      smaller numbers.
    line: 1
    lessonId: powers-and-precedence

- code: |
    def fib(n):
        return n if n < 2 else fib(n - 1) + fib(n - 2)
    fib(60)
  expected:
    title: Too many calls
    message:
      After 5 seconds, `fib` was still calling itself. Try a smaller value, or remember results
      so that they are not worked out again.
    line: 1
    lessonId: recursion

- code: |
    total = 0
    for n in range(10 ** 9):
        total += n
  expected:
    title: Loop ran too long
    message:
      After 5 seconds, the loop on line 2 was still running. Give it fewer rounds, or less work
      in each one.
    line: 3
    lessonId: while-loops

- code: |
    def work():
        return sum(range(10_000))
    while True:
        work()
  expected:
    title: Loop has no exit
    message: '`while True:` repeats for ever, and this loop has no `break`. Add an `if` with a
      `break` for when it should stop.'
    line: 3
    lessonId: break-and-continue
