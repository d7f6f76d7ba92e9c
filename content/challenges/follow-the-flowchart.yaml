id: follow-the-flowchart
title: Follow the flowchart
track: interview
topic: Trees
difficulty: easy
lessonIds: [while-loops, unpacking, trees]
body: |
  A help desk uses a flowchart. A `chart` is either a text of advice, or
  a tuple `(question, if_yes, if_no)` whose last two parts are charts
  themselves.

  `facts` lists the questions whose answer is yes. Every other answer is
  no. Return the advice that you reach.

  With the chart `("on", ("wifi", "Call us", "Reconnect"), "Plug in")`
  and the facts `["on"]`, the advice is `"Reconnect"`.
starterCode: |
  def get_advice(chart, facts):
solution: |
  def get_advice(chart, facts):
      node = chart
      while type(node) is tuple:
          question, if_yes, if_no = node
          if question in facts:
              node = if_yes
          else:
              node = if_no
      return node
incorrectSolutions:
  - |
    def get_advice(chart, facts):
        node = chart
        if type(node) is tuple:
            question, if_yes, if_no = node
            if question in facts:
                node = if_yes
            else:
                node = if_no
        return node
tests:
  - testCode: |
      chart = (
          "on",
          ("wifi", "Call us", "Reconnect"),
          "Plug in",
      )
      print(get_advice(chart, ["on"]))
    expectedStdout: Reconnect
  - testCode: |
      chart = (
          "on",
          ("wifi", "Call us", "Reconnect"),
          "Plug in",
      )
      print(get_advice(chart, ["wifi"]))
    expectedStdout: Plug in
  - testCode: print(get_advice("Restart", []))
    expectedStdout: Restart
  - testCode: |
      chart = (
          "wet",
          "Dry",
          (
              "hot",
              "Fan",
              ("old", "Replace", "Repair"),
          ),
      )
      print(get_advice(chart, ["old"]))
    expectedStdout: Replace
    hidden: true
  - testCode: |
      chart = (
          "wet",
          "Dry",
          ("hot", "Fan", "Repair"),
      )
      print(get_advice(chart, ["hot", "wet"]))
    expectedStdout: Dry
    hidden: true
  - testCode: |
      chart = (
          "wet",
          "Dry",
          ("hot", "Fan", "Repair"),
      )
      print(get_advice(chart, []))
    expectedStdout: Repair
    hidden: true
hints:
  - Each answer leaves you with a smaller chart. Keep going until what you hold is a text.
  - '`type(node) is tuple` tells you that there is another question. Unpack it into three names.'
  - In a `while` loop, set `node = if_yes` when `question in facts`, and `node = if_no` when it is not.
discussion:
  approach: 'The chart is a **binary tree**: each **node** has two branches, and the advice sits at the ends, in the **leaves**. Start at the top and follow one branch at each question.'
  cost: You visit one node on each level and ignore the rest. A well-balanced chart with a thousand pieces of advice needs only about ten questions.
  alternative: |
    Each branch is a chart in its own right, so the function can call
    itself on it.

    ```python
    def get_advice(chart, facts):
        if isinstance(chart, str):
            return chart
        question, if_yes, if_no = chart
        if question in facts:
            return get_advice(if_yes, facts)
        return get_advice(if_no, facts)
    ```
