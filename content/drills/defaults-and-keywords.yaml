id: defaults-and-keywords
items:
  - id: change-only-the-sugar
    format: fill-gaps
    body: Keep the usual milk, but ask for two sugars.
    code: |
      def make_tea(milk=1, sugar=0):
          print(milk, sugar)

      make_tea(____)
    answer: ['sugar=2']
    distractors: ['2', '"sugar"=2', 'sugar==2']
    expectedOutput: '1 2'
    explanation: A keyword argument names the parameter to fill. A plain `2` would go to the first one, `milk`.

  - id: three-print-jobs
    format: order-lines
    body: Match the calls to the output.
    leadingCode: |
      def print_job(pages=1, copies=2):
          print(pages, copies)
    code: |
      print_job(3)
      print_job()
      print_job(copies=3)
    expectedOutput: "3 2\n1 2\n1 3"
    explanation: 'An unnamed argument fills the first parameter. Whatever a call leaves out gets its default.'

  - id: default-too-early
    format: select-line
    body: A parcel needs a town, and takes 3 days unless the call says otherwise.
    code: |
      def send_parcel(days=3, town):
          print(town, days)

      send_parcel(town="Bath")
    expectedOutput: Bath 3
    actualOutput: SyntaxError
    corrections:
      - { line: 1, code: 'def send_parcel(town, days=3):' }
    explanation: Parameters with defaults must come after those without.

  - id: defaults-in-a-sum
    format: match-pairs
    code: |
      def get_cost(n, fee=2):
          return n * 10 + fee
    pairs:
      - ['get_cost(1)', '12']
      - ['get_cost(1, 3)', '13']
      - ['get_cost(n=3)', '32']
      - ['get_cost(fee=3)', TypeError]
    explanation: A call can leave out `fee`, which has a default. It must always supply `n`, by position or by name.
