id: match
kind: keyword
topic: Conditions
name: match
signature: 'match value:'
summary: Runs the first `case` whose pattern fits a value.
example:
  code: |
    light = "red"
    match light:
        case "green":
            print("Go")
        case "red":
            print("Stop")
  expectedOutput: Stop
relatedIds: [case, elif, enum-enum]
stepId: enums-and-match/first-match
aliases: [switch, switch case, select case, pattern matching, match statement]
concepts: ['syntax:match']
