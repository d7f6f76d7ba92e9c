id: note-finder
theme: files
title: Note finder
summary: Search your text files for the word that you give as an argument.
code: |
  import argparse
  from pathlib import Path

  parser = argparse.ArgumentParser()
  parser.add_argument("word")
  parser.add_argument("files", nargs="+")
  args = parser.parse_args()
  word = args.word.lower()

  for name in args.files:
      print(name)
      text = Path(name).read_text()
      lines = text.splitlines()
      for n, line in enumerate(lines, 1):
          if word in line.lower():
              print(f"{n:2}: {line}")
argumentText: call home.txt work.txt
inputFiles:
  home.txt: |
    Water the plants
    Call the vet
    Book train tickets
    Call Grandma
  work.txt: |
    Send the rota
    Order paper
    Team call at 10
