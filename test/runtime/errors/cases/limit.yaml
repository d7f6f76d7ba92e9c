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
  shouldTimeOut: true
  expected:
    title: Waiting too long
    message:
      A program can run for 5 seconds, and this one was still waiting in `sleep()`. Use shorter
      or fewer pauses.
    line: 2
    lessonId: null

- code: |
    print(9 ** 9 ** 9)
  shouldTimeOut: true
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
  shouldTimeOut: true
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
  shouldTimeOut: true
  expected:
    title: Loop ran too long
    message:
      After 5 seconds, the loop on line 2 was still running. Give it fewer rounds, or less work
      in each one.
    line: 3
    lessonId: while-loops
