id: elif
kind: keyword
topic: Conditions
name: elif
signature: 'elif condition:'
summary: Tries another condition when those above it were false.
example:
  code: |
    score = 64
    if score >= 70:
        print("Distinction")
    elif score >= 50:
        print("Pass")
  expectedOutput: Pass
mistake: Only the first true branch runs, so put the strictest test first.
relatedIds: [if, else, match]
stepId: else-and-elif/more-branches
aliases: [else if, elseif, elsif, IFS, several conditions, multiple choices, nested if]
