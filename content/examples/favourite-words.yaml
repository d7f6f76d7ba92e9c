id: favourite-words
theme: text
title: Favourite words
summary: Chart the words that a text file uses most.
code: |
  import re
  from collections import Counter

  SKIP = {"the", "a", "and", "on", "in"}

  with open("diary.txt") as file:
      text = file.read().lower()

  words = re.findall(r"[a-z']+", text)
  counts = Counter(
      word for word in words
      if word not in SKIP
  )

  print(len(words), "words in all\n")
  top = counts.most_common(5)
  for word, count in top:
      bar = "#" * count
      print(f"{word:8}{bar} {count}")
inputFiles:
  diary.txt: |
    Monday: rain on the tent. Made tea.
    Tuesday: more rain. More tea.
    Wednesday: rain in the tent,
    and rain in the tea.
    Thursday: a goat ate the tent.
    Friday: rain. Gave the goat tea.
    Saturday: sun! The goat and I
    miss the rain.
