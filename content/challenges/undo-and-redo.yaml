id: undo-and-redo
title: Undo and redo
track: interview
topic: Stacks
difficulty: easy
lessonIds: [return-values, changing-a-list, stacks]
body: |
  A dictation app receives a list of `actions`. Return the list of words
  that it ends up with.

  - `"UNDO"` removes the last word.
  - `"REDO"` puts back the most recently undone word that is still waiting.
  - Anything else is a word to add. After that, the words undone earlier can no longer be put back.

  An undo or redo with nothing to act on does nothing.

  `["buy", "oat", "milk", "UNDO", "UNDO", "REDO"]` gives
  `["buy", "oat"]`.
starterCode: |
  def apply_actions(actions):
solution: |
  def apply_actions(actions):
      words = []
      undone = []
      for action in actions:
          if action == "UNDO":
              if words:
                  undone.append(words.pop())
          elif action == "REDO":
              if undone:
                  words.append(undone.pop())
          else:
              words.append(action)
              undone = []
      return words
incorrectSolutions:
  - |
    def apply_actions(actions):
        words = []
        undone = []
        for action in actions:
            if action == "UNDO":
                if words:
                    undone.append(words.pop())
            elif action == "REDO":
                if undone:
                    words.append(undone.pop(0))
            else:
                words.append(action)
                undone = []
        return words
tests:
  - testCode: |
      actions = [
          "buy", "oat", "milk", "UNDO",
          "UNDO", "REDO",
      ]
      print(list(apply_actions(actions)))
    expectedStdout: "['buy', 'oat']"
  - testCode: |
      actions = [
          "tea", "UNDO", "jam", "REDO",
      ]
      print(list(apply_actions(actions)))
    expectedStdout: "['jam']"
  - testCode: |
      actions = ["UNDO", "REDO", "hi"]
      print(list(apply_actions(actions)))
    expectedStdout: "['hi']"
  - testCode: print(list(apply_actions([])))
    expectedStdout: '[]'
    hidden: true
  - testCode: |
      actions = [
          "go", "on", "UNDO", "UNDO",
          "UNDO", "REDO", "REDO", "REDO",
      ]
      print(list(apply_actions(actions)))
    expectedStdout: "['go', 'on']"
    hidden: true
  - testCode: |
      actions = [
          "so", "undo", "so", "UNDO",
          "REDO", "UNDO",
      ]
      print(list(apply_actions(actions)))
    expectedStdout: "['so', 'undo']"
    hidden: true
hints:
  - An undone word is not gone yet. It needs somewhere to wait.
  - Use two lists, and only ever `append` to them or `pop` from their ends.
  - Undo is `undone.append(words.pop())` and redo is the reverse. A new word empties `undone`.
discussion:
  approach: 'A list that you change only at its end is a **stack**: the last thing in is the first thing out. Undo and redo move one word between two stacks, which is how many real editors do it.'
  cost: '`append` and `pop` take one step however long the list is. So twice the actions take twice the time, written O(n).'
  alternative: |
    Keep one list and a count of how many of its words are showing. Undo
    and redo change only the count.

    ```python
    def apply_actions(actions):
        words = []
        count = 0
        for action in actions:
            if action == "UNDO":
                count = max(count - 1, 0)
            elif action == "REDO":
                count = min(count + 1, len(words))
            else:
                words[count:] = [action]
                count += 1
        return tuple(words[:count])
    ```
