id: palindrome-checker
theme: text
title: Palindrome checker
summary: Does a phrase read the same backwards?
code: |
  print("Try: Never odd or even")
  phrase = input("Phrase: ")

  # Ignore spaces and punctuation.
  letters = ""
  for character in phrase.lower():
      if character.isalnum():
          letters += character

  backwards = letters[::-1]
  print("Forwards: ", letters)
  print("Backwards:", backwards)

  if letters == backwards:
      print("It's a palindrome!")
  else:
      print("Not a palindrome.")
stdin: Never odd or even
