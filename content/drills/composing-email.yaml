id: composing-email
items:
  - id: header-and-body
    format: fill-gaps
    code: |
      from email.message import EmailMessage
      mail = EmailMessage()
      mail[____] = "Lunch"
      mail.____("At one?")
      print(mail["Subject"])
      print(mail.get_content())
    answer: ['"Subject"', set_content]
    distractors: ['"Body"', write]
    expectedOutput: "Lunch\nAt one?"
    explanation: Headers are set like dictionary keys. The body has a method of its own.

  - id: body-before-attachment
    format: order-lines
    leadingCode: |
      from email.message import EmailMessage
    code: |
      mail = EmailMessage()
      mail.set_content("Menu attached")
      mail.add_attachment("Soup")
    trailingCode: |
      for part in mail.iter_attachments():
          print(part.get_content())
    expectedOutput: Soup
    explanation: Set the body first. Once a message has an attachment, `set_content()` raises an error.

  - id: path-not-contents
    format: select-line
    body: '`a.txt` contains `Agenda`. The attachment should too.'
    inputFiles:
      a.txt: Agenda
    code: |
      from email.message import EmailMessage
      mail = EmailMessage()
      with open("a.txt") as file:
          mail.add_attachment("a.txt")
      for part in mail.iter_attachments():
          print(part.get_content())
    expectedOutput: Agenda
    actualOutput: a.txt
    corrections:
      - { line: 4, code: '    mail.add_attachment(file.read())' }
    explanation: '`add_attachment()` attaches exactly what you give it. Read the file, and pass its contents.'

  - id: read-it-back
    format: match-pairs
    code: |
      from email.message import EmailMessage
      mail = EmailMessage()
      mail["Subject"] = "Hi"
      mail.set_content("Bye")
    pairs:
      - ['mail["Subject"]', '"Hi"']
      - [mail.get_content(), '"Bye\n"']
      - ['"To" in mail', 'False']
      - ['"Subject" in mail', 'True']
    explanation: Headers work like a dictionary's keys, and the body is kept apart from them. It always ends with a newline.
