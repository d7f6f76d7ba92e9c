id: control-flow-checkpoint
items:
  - id: count-the-wins
    format: fill-gaps
    body: Count the wins in a team's results.
    code: |
      def count_wins(results):
          wins = 0
          ____ game in results:
              ____ game == "W":
                  wins += 1
          ____ wins
      print(count_wins("WLW"))
    answer: [for, if, return]
    distractors: [while, print]
    expectedOutput: '2'
    explanation: '`for` visits each result, `if` picks out the wins, and `return` hands back the count once the loop is over.'

  - id: first-digit-found
    format: order-lines
    body: Find the first digit in the text.
    leadingCode: |
      def find_digit(text):
    code: |2
          for mark in text:
              if mark.isdigit():
                  return mark
          return "none"
    trailingCode: |
      print(find_digit("Bay 73"))
    expectedOutput: '7'
    explanation: A `return` inside the loop ends the search at the first match. Give up only after the loop has tried everything.

  - id: returns-after-one-week
    format: select-line
    body: This should count the weeks needed to repay 50 at 20 a week.
    code: |
      def count_weeks(debt):
          weeks = 0
          while debt > 0:
              debt -= 20
              weeks += 1
              return weeks
      print(count_weeks(50))
    expectedOutput: '3'
    actualOutput: '1'
    corrections:
      - { line: 6, code: '    return weeks' }
    explanation: Inside the loop, `return` ends the call on the first pass. Line it up with `while`, so that the loop finishes first.

  - id: sum-with-a-step
    format: match-pairs
    code: |
      def get_sum(stop, step=1):
          total = 0
          for n in range(0, stop, step):
              total += n
          return total
    pairs:
      - ['get_sum(4)', '6']
      - ['get_sum(4, 2)', '2']
      - ['get_sum(4, step=3)', '3']
      - ['get_sum(1)', '0']
    explanation: The range starts at 0 and leaves out its stop. The step is 1 unless the call supplies another.
