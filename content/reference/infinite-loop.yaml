id: infinite-loop
kind: term
topic: Loops
name: infinite loop
summary: A loop whose condition stays true, so it needs another way out.
example:
  code: |
    tries = 0
    while True:
        tries += 1
        if tries == 3:
            break  # the only way out
    print(tries)
  expectedOutput: '3'
relatedIds: [while, break]
stepId: while-loops/infinite-loops
aliases: [endless loop, while True, loop forever, program never stops, stuck, frozen, time limit]
