id: finding-and-replacing
title: Finding and replacing
xp: 10
introducedConcepts: [method:find, method:replace, method:count]
steps:
  - id: replace
    kind: code
    title: Swap one piece for another
    body: |
      The picnic has moved to Sunday, and the invitation needs to keep up.

      The `replace` method takes two arguments: the text to look for, then
      the text to put in its place. It swaps **every** match and returns
      a new string.

      > To delete something, replace it with the empty string, `""`.
    code: |
      note = "Picnic Sat. See you Sat!"
      note = note.replace("Sat", "Sun")
      print(note)
    expectedOutput: |
      Picnic Sun. See you Sun!

  - id: predict-replace
    kind: quiz
    title: What does this print?
    code: |
      shop = "cat catalogue"
      print(shop.replace("cat", "dog"))
    isOutputPrediction: true
    choices: ['dog dogalogue', 'dog catalogue', 'dog dog', 'cat catalogue']
    correctIndex: 0
    explanation: '`replace` knows nothing about words. It swaps those three letters wherever they appear, even inside `catalogue`.'
    choiceExplanations:
      - ''
      - '`replace` swaps every match. Do the letters `cat` appear anywhere else?'
      - Only the matching letters are swapped. Any others stay where they are.
      - '`shop` itself is unchanged, but what is printed is the new string.'

  - id: remove-commas
    kind: exercise
    title: Lose the commas
    body: |
      People write salaries with commas, like `24,000`, and `int` can't
      read those. Add a line that removes every comma from `salary`
      before it is converted. For `24,000`, print:

      ```output
      Monthly: 2000
      ```
    starterCode: |
      salary = input("Yearly salary: ")

      print("Monthly:", int(salary) // 12)
    solution: |
      salary = input("Yearly salary: ")
      salary = salary.replace(",", "")
      print("Monthly:", int(salary) // 12)
    incorrectSolutions:
      - |
        salary = input("Yearly salary: ")
        salary.replace(",", "")
        print("Monthly:", int(salary) // 12)
      - |
        salary = input("Yearly salary: ")
        salary = salary.replace(",", " ")
        print("Monthly:", int(salary) // 12)
    expectedConcepts:
      anyOf: [method:replace]
      message: That works. Can you remove the commas with `replace`?
    tests:
      - { stdin: '24,000', expectedStdout: 'Monthly: 2000' }
      - { stdin: '9600', expectedStdout: 'Monthly: 800' }
      - { stdin: '1,500,000', expectedStdout: 'Monthly: 125000', hidden: true }
    hints:
      - Removing a comma is the same as replacing it with nothing.
      - Use `replace` with the empty string, and assign the result back to `salary`.
      - 'Finish this line: `salary = salary.replace(",", ...)`.'

  - id: count
    kind: code
    title: How many times?
    body: |
      A piece of text inside a longer string is called a **substring**.
      The `count` method returns how many times one appears.

      Here is a hockey team's season, with a letter for each win, draw and
      loss. Like all the methods in this lesson, `count` is
      case-sensitive, so the last line finds nothing.
    code: |
      results = "WWDLWDW"
      print("Wins:", results.count("W"))
      print("Draws:", results.count("D"))
      print(results.count("w"))
    expectedOutput: |
      Wins: 4
      Draws: 2
      0

  - id: count-replies
    kind: exercise
    title: Who's coming?
    body: |
      The program reads all the replies to an invitation, on one line.
      Print how many times `yes` appears, in any mix of capitals and small
      letters. For `Yes no YES yes`, print:

      ```output
      3 coming
      ```
    starterCode: |
      replies = input("Replies: ")
    solution: |
      replies = input("Replies: ")
      total = replies.lower().count("yes")
      print(total, "coming")
    incorrectSolutions:
      - |
        replies = input("Replies: ")
        print(replies.count("yes"), "coming")
    expectedConcepts:
      anyOf: [method:count]
      message: That works. Can you let the `count` method do the counting?
    tests:
      - { stdin: Yes no YES yes, expectedStdout: 3 coming }
      - { stdin: no maybe No, expectedStdout: 0 coming }
      - { stdin: 'yEs, sorry, YeS!', expectedStdout: 2 coming, hidden: true }
    hints:
      - '`count` is case-sensitive, so make all the letters the same case first.'
      - Call `lower()`, then call `count` on the string that it returns.
      - 'Set `total = replies.lower().count(...)`, then print it with the word `coming`.'

  - id: find
    kind: code
    title: Where is it?
    body: |
      The `find` method returns the index where a substring **first**
      appears.

      If it isn't there at all, you don't get an error. You get `-1`,
      which is this method's way of saying "not found".
    code: |
      dish = "egg fried rice"
      print(dish.find("egg"))
      print(dish.find("fried"))
      print(dish.find("nuts"))
    expectedOutput: |
      0
      4
      -1

  - id: predict-find
    kind: quiz
    format: match-pairs
    title: Find or count?
    code: |
      town = "Alabama"
    pairs:
      - [town.find("a"), '2']
      - [town.find("A"), '0']
      - [town.find("B"), '-1']
      - [town.count("a"), '3']
    explanation: Both methods are case-sensitive. `find` gives the index of the first match, or -1 if there is none.

  - id: find-then-slice
    kind: code
    title: Find it, then cut there
    body: |
      `find` and slicing make a good team. When you don't know in advance
      where to cut, let `find` tell you. A variable works in a slice just
      as a number does.

      ```diagram
      kind: cells
      select: route[:index]
      pointers: [index]
      ```

      The `+ 1` steps over the dash, so that it isn't part of either
      piece.
    code: |
      route = "Dover-Calais"
      index = route.find("-")
      print("From", route[:index])
      print("To", route[index + 1:])
    expectedOutput: |
      From Dover
      To Calais

  - id: surname-first
    kind: exercise
    title: Surname first
    body: |
      A library files its authors by surname. The program reads a first
      name and a surname, with one space between them. Print the surname,
      a comma, a space and the first name. For `Chinua Achebe`, print:

      ```output
      Achebe, Chinua
      ```
    starterCode: |
      name = input("Author: ")
    solution: |
      name = input("Author: ")
      index = name.find(" ")
      first = name[:index]
      last = name[index + 1:]
      print(f"{last}, {first}")
    incorrectSolutions:
      - |
        name = input("Author: ")
        print(f"{name[7:]}, {name[:6]}")
      - |
        name = input("Author: ")
        index = name.find(" ")
        print(f"{name[index:]}, {name[:index]}")
    expectedConcepts:
      anyOf: [method:find, method:index, method:rfind]
      message: That works. Can you use `find` to locate the space?
    tests:
      - { stdin: Chinua Achebe, expectedStdout: 'Achebe, Chinua' }
      - { stdin: Jane Austen, expectedStdout: 'Austen, Jane' }
      - { stdin: Arundhati Roy, expectedStdout: 'Roy, Arundhati', hidden: true }
    hints:
      - Find the space. The first name is everything before it, and the surname is everything after it.
      - 'Start with `index = name.find(" ")`, then take two slices.'
      - The pieces are `name[:index]` and `name[index + 1:]`. Print them the other way round in an f-string.

cards:
  - id: delete-text
    stepId: replace
    front: How do you get a copy of the string `phone` with all of its spaces removed?
    back: 'Replace them with the empty string: `phone.replace(" ", "")`.'
  - id: count
    stepId: count
    front: How do you find out how many question marks are in the string `message`?
    back: '`message.count("?")`'
  - id: find-first
    stepId: find
    front: What does `"hello".find("l")` return?
    back: '`2`, the index of the first match.'
  - id: find-missing
    stepId: find
    front: What does the string method `find` return when there is no match?
    back: '`-1`'
