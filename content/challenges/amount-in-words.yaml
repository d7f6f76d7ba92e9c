id: amount-in-words
title: The amount in words
track: everyday
topic: Numbers
difficulty: hard
lessonIds: [recursion, split-and-join, unpacking]
body: |
  Contracts spell their amounts out. Return `number`, from 0 to 999,999,
  in lower-case British English with no commas.

  - 0 is `zero`, and 42 is `forty-two`, with a hyphen.
  - Put `and` after `hundred` when tens or units follow: `one hundred and five`.
  - Put `and` after `thousand` only when the rest is from 1 to 99: `two thousand and six`.

  `3120` is `three thousand one hundred and twenty`.
starterCode: |
  def spell_number(number):
solution: |
  SMALL = """zero one two three four
  five six seven eight nine ten eleven
  twelve thirteen fourteen fifteen
  sixteen seventeen eighteen
  nineteen""".split()
  TENS = """twenty thirty forty fifty
  sixty seventy eighty ninety""".split()

  def spell_number(number):
      if number < 20:
          return SMALL[number]
      if number < 100:
          count, rest = divmod(number, 10)
          head = TENS[count - 2]
          link = "-"
      elif number < 1000:
          count, rest = divmod(number, 100)
          head = SMALL[count] + " hundred"
          link = " and "
      else:
          count, rest = divmod(number, 1000)
          head = spell_number(count)
          head += " thousand"
          link = " and " if rest < 100 else " "
      if rest == 0:
          return head
      return head + link + spell_number(rest)
incorrectSolutions:
  - |
    SMALL = """zero one two three four
    five six seven eight nine ten eleven
    twelve thirteen fourteen fifteen
    sixteen seventeen eighteen
    nineteen""".split()
    TENS = """twenty thirty forty fifty
    sixty seventy eighty ninety""".split()

    def spell_number(number):
        if number < 20:
            return SMALL[number]
        if number < 100:
            count, rest = divmod(number, 10)
            head = TENS[count - 2]
            link = "-"
        elif number < 1000:
            count, rest = divmod(number, 100)
            head = SMALL[count] + " hundred"
            link = " and "
        else:
            count, rest = divmod(number, 1000)
            head = spell_number(count)
            head += " thousand"
            link = " "
        if rest == 0:
            return head
        return head + link + spell_number(rest)
tests:
  - testCode: print(spell_number(3120))
    expectedStdout: three thousand one hundred and twenty
  - testCode: |
      for n in [0, 19, 42, 100]:
          print(spell_number(n))
    expectedStdout: |
      zero
      nineteen
      forty-two
      one hundred
  - testCode: print(spell_number(2099))
    expectedStdout: two thousand and ninety-nine
  - testCode: print(spell_number(1000))
    expectedStdout: one thousand
  - testCode: print(spell_number(18100))
    expectedStdout: eighteen thousand one hundred
    hidden: true
  - testCode: print(spell_number(700015))
    expectedStdout: seven hundred thousand and fifteen
    hidden: true
  - testCode: print(spell_number(999586))
    expectedStdout: nine hundred and ninety-nine thousand five hundred and eighty-six
    hidden: true
hints:
  - 'A big number is spoken as smaller numbers: the count of thousands, then the rest.'
  - Keep lists of the words below twenty and of the tens. Split with `divmod`, and let the function call itself for each part.
  - After `count, rest = divmod(number, 1000)`, start with `spell_number(count) + " thousand"`, and add more only if `rest` is not 0.
discussion:
  approach: 'Every size of number has the same shape: a head, a link and a smaller number. Recursion spells the smaller number, so each rule is written once. The irregular words live in lists, not in branches.'
  cost: There is about one call for each digit, so even the largest amount takes only a handful.
  alternative: |
    Put the large units in a table. Millions would then need just one more
    row.

    ```python
    SMALL = """zero one two three four
    five six seven eight nine ten eleven
    twelve thirteen fourteen fifteen
    sixteen seventeen eighteen
    nineteen""".split()
    TENS = """twenty thirty forty fifty
    sixty seventy eighty ninety""".split()
    UNITS = {1000: " thousand",
             100: " hundred"}

    def spell_number(number):
        for size, word in UNITS.items():
            count, rest = divmod(number, size)
            if count:
                text = spell_number(count) + word
                if 0 < rest < 100:
                    text += " and"
                if rest:
                    text += " " + spell_number(rest)
                return text
        if number < 20:
            return SMALL[number]
        tens, rest = divmod(number, 10)
        tail = "-" + SMALL[rest] if rest else ""
        return TENS[tens - 2] + tail
    ```
