id: str-partition
kind: method
topic: Strings
name: partition
owner: str
signature: text.partition(separator)
summary: 'Cuts text in three: before a separator, the separator, and after.'
parameters:
  separator: Where to cut, at its first appearance. If it is missing, the last two parts are empty.
example:
  code: |
    setting = "volume=7"
    print(setting.partition("="))
  expectedOutput: ('volume', '=', '7')
relatedIds: [str-split, str-rpartition]
aliases: [split once, before and after, TEXTBEFORE, TEXTAFTER]
