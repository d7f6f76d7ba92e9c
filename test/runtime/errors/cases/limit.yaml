- code: |
    for n in range(10 ** 9):
        print(n)
  expected:
    title: Loop prints too much
    message:
      The loop on line 1 printed more than Snakelet can show. Give it fewer rounds, or print only
      the result after it.
    line: 1
    entryId: infinite-loop

- code: |
    n = 10
    while n > 0:
        print(n)
        n = n / 1
  expected:
    title: Loop prints too much
    message: The loop on line 2 printed more than Snakelet can show. Check that it can end.
    line: 2
    entryId: infinite-loop

- code: |
    from time import sleep as wait
    while True:
        print("*")
        wait(1)
  shouldTimeOut: true
  expected:
    title: Pauses count as time
    message:
      Use shorter or fewer pauses, or run this program on a computer. In Snakelet a program gets 5
      seconds at a time, pauses included. Each answer to `input()` starts them again.
    line: 4
    entryId: time-sleep

- code: |
    import time
    count = 10
    while count > 0:
        time.sleep(1)
  shouldTimeOut: true
  expected:
    title: Loop variable never changes
    message:
      Nothing inside this loop changes `count`, so `count > 0` stays true for ever. Add a line that
      does, indented inside the loop. In Snakelet a program gets 5 seconds at a time, pauses
      included. Each answer to `input()` starts them again.
    line: 3
    entryId: infinite-loop

- code: |
    print(9 ** 9 ** 9)
  shouldTimeOut: true
  expected:
    title: Number too large
    message:
      After 5 seconds, Python was still working out `9 ** 9 ** 9`. The answer is enormous, so try
      smaller numbers.
    line: 1
    entryId: overflow-error

- code: |
    def fib(n):
        return n if n < 2 else fib(n - 1) + fib(n - 2)
    fib(60)
  shouldTimeOut: true
  expected:
    title: Too many calls
    message:
      After 5 seconds, `fib` was still calling itself. Try a smaller value, or remember results
      so that they are not worked out again.
    line: 1
    entryId: functools-cache

- code: |
    total = 0
    for n in range(10 ** 9):
        total += n
  shouldTimeOut: true
  expected:
    title: Loop ran too long
    message:
      After 5 seconds, the loop on line 2 was still running. Give it fewer rounds, or less work
      in each one.
    line: 3
    entryId: infinite-loop

- code: |
    import random
    print(random.sample(range(10**9, 10**10), 3))
  expected:
    title: Too large for Snakelet
    message:
      Python in Snakelet is 32-bit, so a length, a count or a position can be at most 2,147,483,647.
      A computer allows far more. Pick each number with `random.randrange()`, which has no such
      limit.
    line: 2
    entryId: limits

- code: |
    print(len(range(10**10)))
  expected:
    title: Too large for Snakelet
    message:
      Python in Snakelet is 32-bit, so a length, a count or a position can be at most 2,147,483,647.
      A computer allows far more. Use a smaller one here.
    line: 1
    entryId: limits

- code: |
    from itertools import islice
    islice("abc", 10**10)
  expected:
    title: Too large for Snakelet
    message:
      Python in Snakelet is 32-bit, so a length, a count or a position can be at most 2,147,483,647.
      A computer allows far more. Use a smaller one here.
    line: 2
    entryId: limits

- code: |
    name = input()
  expected:
    title: No more input
    message: '`input()` asked for an answer, but there were none left. Ask only as often as the task
      says, and keep each answer in a variable.'
    line: 1
    entryId: eof-error

- code: |
    while True:
        input()
  stdin:
    - a
  expected:
    title: Loop has no exit
    message: '`while True:` repeats for ever, and this loop has no `break`. Add an `if` with a
      `break` for when it should stop. Python stopped on line 2, but the cause is on line 1.'
    line: 1
    entryId: infinite-loop

- code: |
    def double(n):
        n = int(input())
        return n * 2
  testCode: print(double(2))
  expected:
    title: No more input
    message: '`input()` asked for an answer, but there were none left. If the value arrives as a
      parameter, use that instead of asking.'
    line: 2
    entryId: eof-error

- code: |
    word = "go"
    while word != "end":
        input("Word: ")
  stdin:
    - '5'
  expected:
    title: Answer was not stored
    message:
      'This answer is not kept, so `word` never changes and the loop keeps asking. Write `word =
      input("Word: ")`.'
    line: 3
    entryId: input

- code: |
    for day in range(2):
        steps = input("Steps: ")
  stdin:
    - '5'
  expected:
    title: No more input
    message:
      '`input()` asked for an answer, but there were none left. The loop on line 1 asks too many
      times, so count its rounds together with any other `input()`.'
    line: 2
    entryId: eof-error

- code: |
    while True:
        age = input()
        if age == "stop":
            break
        age = int(age)
  stdin:
    - '3'
  expected:
    title: No more input
    message: '`input()` asked for an answer, but there were none left. Check that the loop on line 1
      stops when it should.'
    line: 2
    entryId: eof-error

- code: |
    def double(n):
        return n * 2
    print(double(int(input())))
  testCode: print(double(2))
  expected:
    title: No more input
    message: '`input()` asked for an answer, but there were none left. If the task asks only for a function, the tests call it for you. Remove line 3, and the lines that use its answer.'
    line: 3
    entryId: eof-error
