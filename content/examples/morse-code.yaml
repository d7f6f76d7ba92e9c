id: morse-code
theme: text
title: Morse code
summary: Turn any word into dots and dashes.
code: |
  ABC = "ABCDEFGHIJKLMNOPQRSTUVWXYZ"
  SIGNALS = """
  .- -... -.-. -.. . ..-. --. ....
  .. .--- -.- .-.. -- -. --- .--.
  --.- .-. ... - ..- ...- .-- -..-
  -.-- --..
  """.split()

  morse = dict(zip(ABC, SIGNALS))

  message = input("Message: ")
  for letter in message.upper():
      signal = morse.get(letter, "")
      print(letter, signal)
stdin: SOS quiz
