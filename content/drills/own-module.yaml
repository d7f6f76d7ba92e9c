id: own-module
items:
  - id: use-your-module
    format: fill-gaps
    body: '`shop.py` contains `vat = 20`. Print that value.'
    inputFiles:
      shop.py: |
        vat = 20
    code: |
      import ____
      print(____)
    answer: [shop, shop.vat]
    distractors: [shop.py, vat, '"shop"']
    expectedOutput: '20'
    explanation: A module's name is its file name without `.py`. Its contents are reached with a dot.

  - id: import-runs-once
    format: order-lines
    body: '`oven.py` contains just `print("Hot")`.'
    inputFiles:
      oven.py: |
        print("Hot")
    code: |
      print("Mix")
      import oven
      print("Bake")
    expectedOutput: |
      Mix
      Hot
      Bake
    explanation: Importing a module runs its file there and then, including any `print()` in it.

  - id: guard-never-true
    format: select-line
    body: This file is the program being run, so it should greet you.
    code: |
      def greet_user():
          print("Hello")
      if __name__ == "main":
          greet_user()
      print("Bye")
    expectedOutput: |
      Hello
      Bye
    actualOutput: Bye
    corrections:
      - {line: 3, code: 'if __name__ == "__main__":'}
    explanation: In the file that you run, `__name__` is `"__main__"`, with two underscores on each side.

  - id: two-files-two-names
    format: match-pairs
    body: '`gym.py` contains `fee = 30`. You run this program.'
    inputFiles:
      gym.py: |
        fee = 30
    code: |
      import gym
      fee = 5
    pairs:
      - [gym.fee, '30']
      - [fee, '5']
      - [__name__, '"__main__"']
      - [gym.py, AttributeError]
    explanation: Each file has its own variables, and `.py` is no part of a module's name. The file that you run is called `"__main__"`.
