id: limits
kind: term
topic: Errors
name: limits in Snakelet
summary: Programs here have less time and memory than on a computer, and no internet, windows or threads.
example:
  code: |
    total = 0
    for number in range(1000):
        total += number  # no list to keep in memory
    print(total)
  expectedOutput: '499500'
mistake: A correct program can reach a limit too. Try smaller values, or run it on a computer.
relatedIds: [package, infinite-loop, recursion-error]
aliases: [MemoryError, out of memory]
