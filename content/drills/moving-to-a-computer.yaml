id: moving-to-a-computer
items:
  - id: first-argument
    format: fill-gaps
    body: The list is as `python3 tip.py 40` would fill it. Print double the number.
    code: |
      import sys
      sys.argv = ["tip.py", "40"]
      bill = ____(sys.argv[____])
      print(bill * 2)
    answer: [int, '1']
    distractors: [str, '0', '2']
    expectedOutput: '80'
    explanation: The script's own name is at index 0, so the first argument is at 1. Arguments always arrive as strings.

  - id: check-the-arguments-first
    format: order-lines
    body: The script was run with no argument. Use a default name.
    leadingCode: |
      import sys
      sys.argv = ["hi.py"]
    code: |
      def get_name():
          if len(sys.argv) < 2:
              return "friend"
          return sys.argv[1]
    trailingCode: |
      print("Hi", get_name())
    expectedOutput: Hi friend
    explanation: With no argument, the list holds only the script's name. Check its length before reading index 1.

  - id: script-name-greeted
    format: select-line
    body: The list is as `python3 hi.py Al Jo` would fill it. Greet only the people.
    code: |
      import sys
      sys.argv = ["hi.py", "Al", "Jo"]
      for name in sys.argv:
          print("Hi", name)
    expectedOutput: |
      Hi Al
      Hi Jo
    actualOutput: |
      Hi hi.py
      Hi Al
      Hi Jo
    corrections:
      - {line: 3, code: 'for name in sys.argv[1:]:'}
    explanation: '`sys.argv` starts with the script''s own name. The slice `[1:]` leaves it out.'

  - id: read-the-arguments
    format: match-pairs
    body: The list is as `python3 add.py 4 5` would fill it.
    code: |
      import sys
      sys.argv = ["add.py", "4", "5"]
      args = sys.argv
    pairs:
      - [len(args), '3']
      - ['args[1] + args[2]', '"45"']
      - ['args[1]', '"4"']
      - ['args[3]', IndexError]
    explanation: The script's name counts as an item, and every argument is a string, so `+` joins them.
