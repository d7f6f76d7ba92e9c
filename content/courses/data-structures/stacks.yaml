id: stacks
title: Stacks
xp: 10
steps:
  - id: last-in-first-out
    kind: code
    title: Last in, first out
    body: |
      On a pile of plates, the last one you put down is the first you pick up.
      A **stack** works like that, and so does a browser's Back button.

      A list makes a good stack, with its end as the top. `append()`
      **pushes** an item on, `pop()` takes it off, and `[-1]` **peeks**
      without removing it. Each is O(1).

      ```diagram
      kind: cells
      code: pages = ["home", "shop"]
      value: pages
      direction: up
      indexes: none
      hasQuotes: false
      highlight: '-1'
      panels:
        - title: Start
        - title: Push
          run: pages.append("boots")
        - title: Pop
          run: pages.pop()
      ```
    code: |
      pages = ["home"]
      pages.append("shop")
      pages.append("boots")

      print("Leaving", pages.pop())
      print("Now on", pages[-1])
      print(pages)
    expectedOutput: |
      Leaving boots
      Now on shop
      ['home', 'shop']

  - id: push-and-pop
    kind: quiz
    format: order-lines
    title: Push and pop
    body: Make the stack give up `coat` first and `shirt` second.
    code: |
      worn = ["shirt"]
      worn.append("coat")
      while worn:
          print(worn.pop())
    expectedOutput: |
      coat
      shirt
    explanation: The coat went on last, so it comes off first. `while worn:` stops when the stack is empty.

  - id: backspace-key
    kind: exercise
    title: The backspace key
    body: |
      In this record of key presses, `<` means backspace. It removes the
      latest character, or does nothing if there isn't one.

      Complete `apply_keys` to return the finished text. `"cay<t"` gives
      `"cat"`.
    starterCode: |
      def apply_keys(keys):
          typed = []
          for key in keys:
              # Push or pop

          return "".join(typed)
    solution: |
      def apply_keys(keys):
          typed = []
          for key in keys:
              if key != "<":
                  typed.append(key)
              elif typed:
                  typed.pop()
          return "".join(typed)
    otherSolutions:
      - |
        def apply_keys(keys):
            text = ""
            for key in keys:
                if key == "<":
                    text = text[:-1]
                else:
                    text += key
            return text
    incorrectSolutions:
      - |
        def apply_keys(keys):
            typed = []
            for key in keys:
                if key != "<":
                    typed.append(key)
                else:
                    typed.pop()
            return "".join(typed)
    expectedConcepts:
      anyOf: [method:pop]
      message: That works. Can you take the top character off with `pop()`?
    tests:
      - testCode: print(apply_keys("cay<t"))
        expectedStdout: cat
      - testCode: print(apply_keys("<hi"))
        expectedStdout: hi
      - testCode: print(apply_keys("no<<<yes!<"))
        expectedStdout: 'yes'
        hidden: true
    hints:
      - An ordinary key goes on top of the stack. A backspace takes the top one off.
      - Popping an empty list is an error, so check that `typed` has something in it.
      - Append when `key != "<"`. Then add `elif typed:` with `typed.pop()` below it.

  - id: unfinished-business
    kind: code
    title: Unfinished business
    body: |
      Reach for a stack when things **nest**, so that the latest one to start
      must be the first to finish.

      Brackets do that. Push the position of each opening bracket. When a
      closing one arrives, its partner is on top of the stack.
    code: |
      text = "(2 * (3 + 4)) - (1)"
      starts = []
      for index, char in enumerate(text):
          if char == "(":
              starts.append(index)
          elif char == ")":
              start = starts.pop()
              print(text[start:index + 1])
    expectedOutput: |
      (3 + 4)
      (2 * (3 + 4))
      (1)

  - id: peek-not-pop
    kind: quiz
    format: select-line
    title: Only looking
    body: This should show the top job and leave all three on the stack.
    code: |
      jobs = ["email", "call"]
      jobs.append("door")
      top = jobs.pop()
      print(top)
      print(jobs)
    expectedOutput: |
      door
      ['email', 'call', 'door']
    actualOutput: |
      door
      ['email', 'call']
    corrections:
      - { line: 3, code: 'top = jobs[-1]' }
    explanation: '`pop()` removes the item that it returns. To peek, use `jobs[-1]`.'

  - id: matching-tags
    kind: exercise
    title: Do the tags match?
    body: |
      On a web page, the tag `b` starts bold text and `/b` ends it. Other tags
      work in the same way.

      Write `is_nested(tags)`. Return `True` if every tag is closed, and each
      closing tag matches the latest one still open. Otherwise return `False`.

      `["p", "b", "/b", "/p"]` is fine, and so is an empty list.
      `["p", "b", "/p", "/b"]` is not.
    starterCode: ''
    solution: |
      def is_nested(tags):
          open_tags = []
          for tag in tags:
              if tag.startswith("/"):
                  if not open_tags:
                      return False
                  if open_tags.pop() != tag[1:]:
                      return False
              else:
                  open_tags.append(tag)
          return not open_tags
    otherSolutions:
      - |
        def is_nested(tags):
            due = []
            for tag in tags:
                if tag[0] != "/":
                    due.append("/" + tag)
                elif not due or due.pop() != tag:
                    return False
            return due == []
    incorrectSolutions:
      - |
        def is_nested(tags):
            open_tags = []
            for tag in tags:
                if tag.startswith("/"):
                    if not open_tags:
                        return False
                    if open_tags.pop() != tag[1:]:
                        return False
                else:
                    open_tags.append(tag)
            return True
      - |
        def is_nested(tags):
            open_tags = []
            for tag in tags:
                if tag.startswith("/"):
                    if not open_tags:
                        return False
                    if open_tags.pop(0) != tag[1:]:
                        return False
                else:
                    open_tags.append(tag)
            return not open_tags
    tests:
      - testCode: print(is_nested(["p", "b", "/b", "/p"]))
        expectedStdout: 'True'
      - testCode: print(is_nested(["p", "b", "/p", "/b"]))
        expectedStdout: 'False'
      - testCode: |
          print(is_nested(["p"]))
          print(is_nested(["/p"]))
        expectedStdout: |
          False
          False
      - testCode: |
          print(is_nested([]))
          print(is_nested(["h1", "/h1", "i", "/i"]))
          print(is_nested(["/b", "b"]))
        expectedStdout: |
          True
          True
          False
        hidden: true
    hints:
      - Push each opening tag. A closing tag must match the one that you pop.
      - 'It can go wrong in three ways: nothing to pop, the wrong tag on top, or tags left at the end.'
      - '`tag[1:]` drops the slash. Compare it with `open_tags.pop()`, and end with `return not open_tags`.'

cards:
  - id: stack-order
    stepId: last-in-first-out
    front: Which item leaves a **stack** first?
    back: 'The one added most recently: last in, first out.'
  - id: peek-at-top
    stepId: last-in-first-out
    front: How do you read the top of a list named `stack` without removing it?
    back: '`stack[-1]`'
  - id: when-a-stack
    stepId: unfinished-business
    front: Which structure suits matching up nested brackets, and why?
    back: A stack, because the latest bracket to open is the first that must close.
