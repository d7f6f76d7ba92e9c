id: loop-else
kind: syntax
topic: Loops
name: else after a loop
signature: 'else:'
summary: Runs when a loop reaches its end without a `break`.
example:
  code: |
    for price in [9, 7, 6]:
        if price < 5:
            break
    else:
        print("Nothing under 5")
  expectedOutput: Nothing under 5
mistake: It lines up with the `for` or `while`, not with an `if` inside the loop.
relatedIds: [for, while, break]
aliases: [for else, while else, nothing found, no break]
