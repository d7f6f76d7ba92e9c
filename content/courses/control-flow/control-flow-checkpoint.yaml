id: control-flow-checkpoint
title: 'Checkpoint: a ticket desk'
xp: 20
steps:
  - id: the-brief
    kind: text
    title: The pool needs a ticket desk
    body: |
      Your programs can now decide, repeat and reuse their own steps. Time to
      put all three to work.

      Amina runs the town's swimming pool and still adds up tickets on paper.
      You will write the pieces of her new ticket desk: the prices, a check on
      membership cards, and a till that serves a whole family.

      There is nothing new to learn here.

      > Stuck? Work one example out by hand, then write down what you did.

  - id: ticket-price
    kind: exercise
    title: The price of a swim
    body: |
      Write `get_price`, with the parameters `age` and `is_peak`. The second is
      `False` by default. Return:

      - `0` for under 5s, at any time
      - `3` for ages 5 to 15, and for 65 and over
      - `6` for everybody else

      When `is_peak` is true, anyone who pays is charged 2 more. So
      `get_price(30)` returns `6`, and `get_price(10, is_peak=True)` returns `5`.
    starterCode: ''
    solution: |
      def get_price(age, is_peak=False):
          if age < 5:
              return 0
          extra = 2 if is_peak else 0
          if age <= 15 or age >= 65:
              return 3 + extra
          return 6 + extra
    incorrectSolutions:
      - |
        def get_price(age, is_peak=False):
            price = 6
            if age < 5:
                price = 0
            elif age <= 15 or age >= 65:
                price = 3
            return price + 2 if is_peak else price
    tests:
      - { testCode: 'print(get_price(30))', expectedStdout: '6' }
      - { testCode: 'print(get_price(10, is_peak=True))', expectedStdout: '5' }
      - { testCode: 'print(get_price(4, is_peak=True))', expectedStdout: '0' }
      - testCode: |
          print(get_price(5))
          print(get_price(15))
          print(get_price(16))
        expectedStdout: "3\n3\n6"
        hidden: true
      - testCode: |
          print(get_price(64, True))
          print(get_price(65, True))
        expectedStdout: "8\n5"
        hidden: true
      - { testCode: 'print(get_price(80))', expectedStdout: '3', hidden: true }
    hints:
      - Return early for the under 5s, so that the peak charge never reaches them.
      - Start with `def get_price(age, is_peak=False):`. One condition with `or` covers both cheaper groups.
      - Set `extra = 2 if is_peak else 0`. Return `3 + extra` when `age <= 15 or age >= 65`, and `6 + extra` otherwise.

  - id: free-lanes
    kind: quiz
    title: What does this print?
    body: Amina counts the lanes that are open to the public.
    code: |
      def count_lanes(last, closed=2):
          count = 0
          for lane in range(1, last + 1):
              if lane == closed:
                  continue
              count += 1
          return count

      print(count_lanes(6, closed=4))
    isOutputPrediction: true
    choices: ['2', '3', '5', '17']
    correctIndex: 2
    explanation: The loop visits lanes 1 to 6 and skips only lane 4, so the counter goes up five times.
    choiceExplanations:
      - '`closed` is the number of one lane, not how many lanes are shut.'
      - That would be the answer with `break`.
      - ''
      - Line 6 adds 1 each time, not the lane's number.

  - id: membership-card
    kind: exercise
    title: Is this card genuine?
    body: |
      A membership code is the capital letters `SW` followed by exactly four
      digits, and nothing else.

      Write `is_member(code)`, returning `True` for a code like `"SW2041"` and
      `False` for any other string, even an empty one.
    starterCode: ''
    solution: |
      def is_member(code):
          if len(code) != 6:
              return False
          if not code.startswith("SW"):
              return False
          return code[2:].isdigit()
    incorrectSolutions:
      - |
        def is_member(code):
            return code.startswith("SW") and code[2:].isdigit()
      - |
        def is_member(code):
            return code.startswith("SW") and len(code) == 6
      - |
        def is_member(code):
            if len(code) != 6:
                return False
            return code[:2].isupper() and code[2:].isdigit()
    tests:
      - { testCode: 'print("Genuine:", is_member("SW2041"))', expectedStdout: 'Genuine: True' }
      - { testCode: 'print("Short:", is_member("SW204"))', expectedStdout: 'Short: False' }
      - { testCode: 'print("Letter:", is_member("SWX041"))', expectedStdout: 'Letter: False' }
      - testCode: |
          print("Lower:", is_member("sw0007"))
          print("Zeros:", is_member("SW0007"))
        expectedStdout: "Lower: False\nZeros: True"
        hidden: true
      - testCode: |
          print("Long:", is_member("SW20411"))
          print("Empty:", is_member(""))
        expectedStdout: "Long: False\nEmpty: False"
        hidden: true
      - { testCode: 'print("Not SW:", is_member("SE2041"))', expectedStdout: 'Not SW: False', hidden: true }
    hints:
      - Three things must all be true. They concern the length, the start, and the rest.
      - Use `len()` and `startswith()`. The slice `code[2:]` is everything after the letters.
      - Return `False` if the length isn't 6 or the start is wrong. Otherwise return `code[2:].isdigit()`.

  - id: early-verdict
    kind: quiz
    format: select-line
    title: Find the early verdict
    body: A rota marks each lifeguard with `L`. This one has a lifeguard, but the function misses them.
    code: |
      def has_lifeguard(rota):
          for role in rota:
              if role == "L":
                  return True
              return False
      print(has_lifeguard("CCL"))
    expectedOutput: 'True'
    actualOutput: 'False'
    corrections:
      - { line: 5, code: '    return False' }
      - { line: 3, code: '        if "L" in rota:' }
    explanation: Inside the loop, `return False` ends the call on the first pass. It belongs after the loop, once every role has been checked.

  - id: family-till
    kind: exercise
    title: The till
    body: |
      Here is an off-peak version of `get_price`. Below it, write the till. Keep
      reading ages with `input()` until the answer is `done`, then print `Total`
      and the sum of the prices. For any other answer that isn't all digits,
      print `Try again` and carry on.

      For `34`, `six`, `6`, `done`:

      ```output
      Try again
      Total 9
      ```
    starterCode: |
      def get_price(age):
          if age < 5:
              return 0
          if age <= 15 or age >= 65:
              return 3
          return 6

      total = 0
    solution: |
      def get_price(age):
          if age < 5:
              return 0
          if age <= 15 or age >= 65:
              return 3
          return 6

      total = 0
      while True:
          text = input("Age: ")
          if text == "done":
              break
          if text.isdigit():
              total += get_price(int(text))
          else:
              print("Try again")
      print("Total", total)
    incorrectSolutions:
      - |
        def get_price(age):
            if age < 5:
                return 0
            if age <= 15 or age >= 65:
                return 3
            return 6

        total = 0
        text = ""
        while text != "done":
            text = input()
            if text.isdigit():
                total += get_price(int(text))
            else:
                print("Try again")
        print("Total", total)
    tests:
      - { stdin: "34\nsix\n6\ndone", expectedStdout: "Try again\nTotal 9" }
      - { stdin: "70\n41\n39\n2\ndone", expectedStdout: Total 15 }
      - { stdin: done, expectedStdout: Total 0, hidden: true }
      - { stdin: "-3\n4.5\n0\n16\ndone", expectedStdout: "Try again\nTry again\nTotal 6", hidden: true }
    hints:
      - Each answer is one of three things. It is the signal to stop, a usable age, or a mistake.
      - Use `while True`, and test for `done` before you test `isdigit()`.
      - For a usable age, write `total += get_price(int(text))`. Print the total after the loop.

  - id: season-ticket
    kind: exercise
    title: Is a season ticket worth it?
    body: |
      Amina's poster will say how soon a season ticket pays for itself.
      `count_swims(season, single)` should return the fewest single swims that
      together cost **at least** as much as the season ticket.

      `count_swims(20, 6)` should return `4`, and `count_swims(18, 6)` should
      return `3`. Find **both** mistakes.
    starterCode: |
      def count_swims(season, single):
          spent = 0
          while spent <= season:
              swims = 0
              spent += single
              swims += 1
          return swims
    solution: |
      def count_swims(season, single):
          spent = 0
          swims = 0
          while spent < season:
              spent += single
              swims += 1
          return swims
    incorrectSolutions:
      - |
        def count_swims(season, single):
            spent = 0
            swims = 0
            while spent <= season:
                spent += single
                swims += 1
            return swims
    tests:
      - { testCode: 'print(count_swims(20, 6))', expectedStdout: '4' }
      - { testCode: 'print(count_swims(18, 6))', expectedStdout: '3' }
      - { testCode: 'print(count_swims(100, 3))', expectedStdout: '34', hidden: true }
      - { testCode: 'print(count_swims(8, 8))', expectedStdout: '1', hidden: true }
    hints:
      - Follow `swims` from pass to pass. Then ask what should happen when `spent` exactly equals `season`.
      - A counter starts before its loop. And the loop should go on only while `spent` is still too small.
      - Move `swims = 0` above the `while`, lined up with it, and change `<=` to `<`.

  - id: whats-next
    kind: text
    title: The desk is open
    body: |
      Look at what your till does. It applies real rules, shrugs off bad input,
      and serves a family of any size. Much larger programs are made from these
      same parts: conditions, loops and functions.

      There is one thing it can't do. It forgets each age as soon as the next
      arrives, so it couldn't sort the family from youngest to oldest. For that
      you need the next course, **Data Structures**. Before then, you'll pick up
      a few more skills and write a whole program.

cards:
  - id: search-verdict
    stepId: early-verdict
    front: A function loops over some text and returns `True` when it finds a match. Where does `return False` go?
    back: After the loop, once every character has been checked.
  - id: sentinel-first
    stepId: family-till
    front: A loop reads numbers until someone types `done`. Why test for `done` before testing `isdigit()`?
    back: '`done` isn''t made of digits, so it would be treated as a mistake.'
  - id: early-return
    stepId: ticket-price
    front: How can a function settle a special case so that none of its later rules apply?
    back: Test for it first and `return` straight away.
