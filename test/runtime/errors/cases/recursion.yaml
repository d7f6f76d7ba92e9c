- code: |
    class Box:
        @property
        def size(self):
            return self.size
    Box().size
  expected:
    title: Property calls itself
    message: Inside this property, `self.size` runs the property again, without end. Keep the value
      under another name, such as `self._size`.
    line: 4
    entryId: property

- code: |
    def count(n):
        return count(n - 1)
    count(3)
  expected:
    title: Calls that never end
    message: '`count` calls itself every time, so it never finishes. Add an `if` that returns before
      that call.'
    line: 2
    entryId: recursion-error

- code: |
    def count(n):
        if n == 0:
            return 0
        return count(n - 2)
    count(3)
  expected:
    title: Calls that never end
    message:
      '`count` called itself too many times without reaching a case that stops. Check that each
      call moves towards that case, cannot skip past it, and returns there.'
    line: 4
    entryId: recursion-error

- code: |
    def count(n):
        print(n)
        count(n - 1)
    count(3)
  expected:
    title: Calls that never end
    message: "`count` calls itself every time, so it never finishes. Add an `if` that returns before
      that call, or remove the call's indentation if it belongs outside the function."
    line: 3
    entryId: recursion-error

- code: |
    def f(n):
        if n == 0:
            return 1
        return n * f(n)
    print(f(3))
  expected:
    title: Calls that never end
    message:
      '`f` calls itself with the same values that it received, so it gets no closer to stopping.
      Pass a smaller problem each time.'
    line: 4
    entryId: recursion-error

- code: |
    def walk(steps):
        if steps:
            walk(steps[:])
    walk([1])
  expected:
    title: Calls that never end
    message: '`steps[:]` keeps every item, so `walk` gets no closer to stopping. Leave one out each
      time, as in `[1:]`.'
    line: 3
    entryId: recursion-error

- code: |
    import sys
    sys.setrecursionlimit(100_000)
    def count(n): return n and 1 + min(count(n - step) for step in [1])
    count(20_000)
  expected:
    title: Too deep for Snakelet
    message: Snakelet has less room than a computer for calls nested through objects or built-in
      functions, and it ran out. If these calls do come to an end, use a loop or a plain function
      here, or run this program on a computer.
    line: 3
    entryId: limits
