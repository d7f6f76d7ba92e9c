id: rescue-the-survey
title: Rescue the survey answers
track: work
topic: JSON
difficulty: easy
lessonIds: [try-and-except, line-by-line, json]
body: |
  A feedback kiosk saves one JSON object on each line of `survey.jsonl`.
  After a power cut, some lines are cut short, so the file won't load as a
  whole.

  Write a program that prints the mean `"score"` with one decimal place,
  or `Mean: none` if there are no scores. Then print how many lines aren't
  valid JSON.

  Ignore blank lines, and objects whose score is missing or `null`. For
  the sample file:

  ```output
  Mean: 4.5
  Damaged: 1
  ```
inputFiles:
  survey.jsonl: |
    {"score": 5}
    {"score": 2, "no
    {"score": 4, "note": "Quick"}
starterCode: ''
solution: |
  import json

  scores = []
  damaged_count = 0
  with open("survey.jsonl") as file:
      for line in file:
          if not line.strip():
              continue
          try:
              answer = json.loads(line)
          except ValueError:
              damaged_count += 1
              continue
          if answer.get("score") is not None:
              scores.append(answer["score"])

  if scores:
      mean = sum(scores) / len(scores)
      print(f"Mean: {mean:.1f}")
  else:
      print("Mean: none")
  print("Damaged:", damaged_count)
incorrectSolutions:
  - |
    import json

    scores = []
    damaged_count = 0
    with open("survey.jsonl") as file:
        for line in file:
            if not line.strip():
                continue
            try:
                answer = json.loads(line)
            except ValueError:
                damaged_count += 1
                continue
            if answer.get("score"):
                scores.append(answer["score"])

    if scores:
        mean = sum(scores) / len(scores)
        print(f"Mean: {mean:.1f}")
    else:
        print("Mean: none")
    print("Damaged:", damaged_count)
tests:
  - expectedStdout: |
      Mean: 4.5
      Damaged: 1
  - inputFiles:
      survey.jsonl: |
        {"note": "Hi"}

        {"score": null}
        {"score": 3}
    expectedStdout: |
      Mean: 3.0
      Damaged: 0
  - inputFiles:
      survey.jsonl: ''
    expectedStdout: |
      Mean: none
      Damaged: 0
  - inputFiles:
      survey.jsonl: "{\"score\": 0}\n  \n{\"score\": 0}\n{\"score\": 5}"
    expectedStdout: |
      Mean: 1.7
      Damaged: 0
    hidden: true
  - inputFiles:
      survey.jsonl: |
        {"sco
        {"score": 4
    expectedStdout: |
      Mean: none
      Damaged: 2
    hidden: true
hints:
  - Treat each line as a tiny JSON file of its own, so that a bad one spoils nothing else.
  - Call `json.loads(line)` inside a `try`. Broken JSON raises a kind of `ValueError`.
  - Skip blank lines before the `try`. Keep a score `if answer.get("score") is not None`, because 0 is a real score.
discussion:
  approach: This format is called JSON Lines, and surviving damage is one reason that it is popular. Counting the bad lines, rather than hiding them, tells the reader how far to trust the mean.
  cost: 'One pass through the file, so twice the lines take twice the time: O(n).'
  alternative: |
    Collect everything first, and let `statistics.mean()` complain if
    nothing is left.

    ```python
    import json
    from statistics import StatisticsError, mean

    scores, damaged_count = [], 0
    with open("survey.jsonl") as file:
        for line in filter(str.strip, file):
            try:
                answer = json.loads(line)
                scores.append(answer.get("score"))
            except json.JSONDecodeError:
                damaged_count += 1
    scores = [s for s in scores if s is not None]
    try:
        print(f"Mean: {mean(scores):.1f}")
    except StatisticsError:
        print("Mean: none")
    print("Damaged:", damaged_count)
    ```
