id: str-replace
kind: method
topic: Strings
name: replace
owner: str
signature: text.replace(old, new, count=-1)
summary: Gives the text with every copy of one piece swapped for another.
parameters:
  old: The text to look for.
  new: What to put there. Use `""` to remove it.
  count=-1: The most swaps to make. Leave it out for all.
example:
  code: |
    phone = "0113 496 0000"
    print(phone.replace(" ", "-"))
    print(phone.replace(" ", "", 1))
  expectedOutput: |
    0113-496-0000
    0113496 0000
mistake: 'The original stays as it is. Keep the result: `text = text.replace("a", "b")`.'
relatedIds: [str-translate, str-strip, re-sub]
stepId: finding-and-replacing/replace
aliases: [SUBSTITUTE, replaceAll, find and replace, swap text, remove a character from a string, change a word]
