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
