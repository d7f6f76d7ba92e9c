- code: |
    print(math.pi)
  expected:
    title: Module not imported
    message:
      '`math` is a module, which has to be imported before you use it. Add `import math` at the
      top of your program.'
    line: 1
    entryId: import

- code: |
    print(Math.sqrt(4))
  expected:
    title: Module not imported
    message:
      The module is called `math`, in small letters. Write it that way, with `import math` at the
      top of your program.
    line: 1
    entryId: import

- code: |
    from math import sqrt
    print(math.sqrt(2))
  expected:
    title: Module not imported
    message:
      '`from math import …` brings in single names, not `math` itself. Leave out `math.` here, or
      add `import math`.'
    line: 2
    entryId: import

- code: |
    x = np.array([1])
  expected:
    title: Package not available
    message:
      '`np` comes from a package that is not imported, and Snakelet does not include it. Try this
      program on a computer.'
    line: 1
    entryId: package

- code: |
    import math
    print(sqrt(4))
  expected:
    title: Module name missing
    message: '`sqrt` lives in the `math` module. Write `math.sqrt`.'
    line: 2
    entryId: import
