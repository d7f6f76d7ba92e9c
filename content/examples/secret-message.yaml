id: secret-message
theme: text
title: Secret message
summary: Hide a message by shifting every letter along the alphabet.
code: |
  ABC = "abcdefghijklmnopqrstuvwxyz"
  KEY = 3  # Try another number

  def shift_text(text, steps):
      result = ""
      for letter in text.lower():
          if letter in ABC:
              old = ABC.index(letter)
              new = (old + steps) % 26
              letter = ABC[new]
          result += letter
      return result

  message = input("Your message: ")
  secret = shift_text(message, KEY)
  print("Coded:  ", secret)

  # Shifting back reveals it again.
  plain = shift_text(secret, -KEY)
  print("Decoded:", plain)
stdin: Meet me at the zoo!
