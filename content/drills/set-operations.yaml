id: set-operations
items:
  - id: shared-languages
    format: fill-gaps
    body: Show the language that both speak, then the one that only Al speaks.
    code: |
      al = {"Urdu", "Welsh"}
      bo = {"Welsh", "Thai"}
      print(al ____ bo)
      print(al ____ bo)
    answer: ['&', '-']
    distractors: ['|', '+', and]
    expectedOutput: "{'Welsh'}\n{'Urdu'}"
    explanation: '`&` keeps what is in both sets. `-` starts with the left set and takes away anything in the right.'

  - id: what-to-buy
    format: order-lines
    body: Combine two recipes, then leave out the eggs that you already have.
    code: |
      buy = {"eggs"}
      buy = buy | {"eggs", "rice"}
      buy = buy - {"eggs"}
      print(buy)
    expectedOutput: "{'rice'}"
    explanation: Take the difference last. A union after it would put the eggs straight back.

  - id: who-has-not-replied
    format: select-line
    body: This should list the guests who haven't replied.
    code: |
      invited = {"Al", "Bo", "Cy"}
      replied = {"Al", "Cy"}
      waiting = replied - invited
      print(sorted(waiting))
    expectedOutput: "['Bo']"
    actualOutput: '[]'
    corrections:
      - { line: 3, code: 'waiting = invited - replied' }
    explanation: The order matters in a difference. Start with everyone invited, and take away those who replied.

  - id: four-set-operators
    format: match-pairs
    code: |
      a = {1, 2}
      b = {2, 3}
    pairs:
      - ['sorted(a & b)', '[2]']
      - ['sorted(a - b)', '[1]']
      - ['sorted(b - a)', '[3]']
      - ['sorted(a | b)', '[1, 2, 3]']
    explanation: '`&` means in both, and `|` means in either. `-` keeps what is only in the set on its left.'
