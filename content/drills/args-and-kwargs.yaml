id: args-and-kwargs
items:
  - id: collect-the-extras
    format: fill-gaps
    body: Collect both kinds of argument.
    code: |
      def take_order(____, ____):
          print(items)
          print(notes)

      take_order("tea", "bun", table=4)
    answer: ['*items', '**notes']
    distractors: [items, '*notes', '**items']
    expectedOutput: "('tea', 'bun')\n{'table': 4}"
    explanation: One star collects positional arguments in a tuple. Two stars collect keyword arguments in a dictionary.

  - id: parameters-in-order
    format: order-lines
    body: Put the parameters in the order that Python needs.
    leadingCode: |
      def show_team(
    code: |2
          captain,
          *players,
          **kit,
    trailingCode: |
      ):
          print(captain, players)
      show_team("Al", "Bo", top="red")
    expectedOutput: Al ('Bo',)
    explanation: Ordinary parameters are filled first. One star collects the remaining positional arguments, and two stars always go last.

  - id: list-as-one-argument
    format: select-line
    body: This should total the costs with a function that takes any number of them.
    code: |
      def add_costs(*costs):
          return sum(costs)

      print(add_costs(1, 2))
      basket = [3, 4]
      print(add_costs(basket))
    expectedOutput: "3\n7"
    actualOutput: "3\nTypeError"
    corrections:
      - { line: 6, code: 'print(add_costs(*basket))' }
    explanation: Without a star, the whole list is one argument. A star in the call passes each item separately.

  - id: count-the-arguments
    format: match-pairs
    code: |
      def count_args(*args, **kwargs):
          return len(args)

      xs = [7, 8, 9]
    pairs:
      - ['count_args(xs)', '1']
      - ['count_args(*xs)', '3']
      - ['count_args(n=xs)', '0']
      - ['count_args(xs, xs)', '2']
    explanation: A list is one argument unless a star unpacks it. Keyword arguments go to `kwargs`, not `args`.
