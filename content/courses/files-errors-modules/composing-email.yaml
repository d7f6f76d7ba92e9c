id: composing-email
title: Composing an email
xp: 10
introducedConcepts: [module:email, module:smtplib, module:ssl]
steps:
  - id: headers-and-body
    kind: code
    title: An email is text too
    body: |
      Forty reminders, each with its own name and amount, are an afternoon's
      typing or one loop.

      An email has **headers**, such as `To` and `Subject`, then a blank line
      and the **body**. On an `EmailMessage`, you set headers like dictionary
      keys, and the body with `set_content()`. It adds the technical headers
      itself.
    code: |
      from email.message import EmailMessage

      message = EmailMessage()
      message["From"] = "choir@example.com"
      message["To"] = "bea@example.com"
      message["Subject"] = "Rehearsal"
      message.set_content("We start at 7.")
      print(message)
    expectedOutput: |
      From: choir@example.com
      To: bea@example.com
      Subject: Rehearsal
      Content-Type: text/plain; charset="utf-8"
      Content-Transfer-Encoding: 7bit
      MIME-Version: 1.0

      We start at 7.

  - id: one-message-each
    kind: quiz
    format: order-lines
    title: One message each
    body: Setting a message's `To` or `Subject` a second time raises a `ValueError`.
    leadingCode: |
      from email.message import EmailMessage
    code: |
      for name in ["Bea", "Raj"]:
          mail = EmailMessage()
          mail["Subject"] = f"Hi {name}"
          print(mail["Subject"])
    expectedOutput: |
      Hi Bea
      Hi Raj
    explanation: Make a new message each time round the loop. Then nothing meant for one person can reach the next.

  - id: attachments
    kind: code
    title: Attach a file
    body: |
      Set the body first, then call `add_attachment()` with the file's contents
      and the `filename` that the reader will see.

      ```diagram
      kind: tree
      nodes: { message: [headers, body, rota.csv] }
      highlight: rota.csv
      ```

      Text needs nothing more. For anything else, pass the bytes from
      `read_bytes()`, and say what they are: a PDF has
      `maintype="application"` and `subtype="pdf"`.

      > `iter_attachments()` lets you check what is attached.
    inputFiles:
      rota.csv: "day,name\nMon,Bea\n"
    code: |
      from email.message import EmailMessage
      from pathlib import Path

      message = EmailMessage()
      message.set_content("Rota attached.")
      message.add_attachment(
          Path("rota.csv").read_text(),
          filename="rota.csv",
      )

      for part in message.iter_attachments():
          print(part.get_filename())
          print(part.get_content())
    expectedOutput: |
      rota.csv
      day,name
      Mon,Bea

  - id: body-then-attachment
    kind: quiz
    format: fill-gaps
    title: Send the list along
    code: |
      from email.message import EmailMessage
      mail = EmailMessage()
      mail.____("See my list.")
      mail.____("Eggs", ____="a.txt")
      for part in mail.iter_attachments():
          print(part.get_filename())
    answer: [set_content, add_attachment, filename]
    distractors: [write, name]
    expectedOutput: a.txt
    explanation: The body comes first. An attachment is its contents plus a `filename`, and needn't exist as a file at all.

  - id: attach-the-report
    kind: exercise
    title: The empty attachment
    body: |
      `attach_file(message, path)` should attach the text file at `path`, which
      is a string. But the reader gets a file that holds only its own path.

      Attach the file's text, under its name alone: `may.csv`, and not
      `out/may.csv`.
    inputFiles:
      out/may.csv: "Jam,4\n"
    starterCode: |
      from pathlib import Path

      def attach_file(message, path):
          message.add_attachment(
              path,
              filename=path,
          )
    solution: |
      from pathlib import Path

      def attach_file(message, path):
          message.add_attachment(
              Path(path).read_text(),
              filename=Path(path).name,
          )
    otherSolutions:
      - |
        def attach_file(message, path):
            with open(path, "rb") as file:
                message.add_attachment(
                    file.read(), maintype="text", subtype="csv",
                    filename=path.split("/")[-1],
                )
    incorrectSolutions:
      - |
        from pathlib import Path
        def attach_file(message, path):
            message.add_attachment(Path(path).read_text(), filename=path)
    tests:
      - testCode: |
          from email.message import EmailMessage
          mail = EmailMessage()
          attach_file(mail, "out/may.csv")
          for part in mail.iter_attachments():
              print(part.get_filename(), part.get_content())
        expectedStdout: may.csv Jam,4
      - inputFiles: { note.txt: "Back at 3\n" }
        testCode: |
          from email.message import EmailMessage
          mail = EmailMessage()
          attach_file(mail, "note.txt")
          for part in mail.iter_attachments():
              print(part.get_filename(), part.get_content())
        expectedStdout: note.txt Back at 3
      - inputFiles: { old/2025/june.csv: "Tea,9\n" }
        testCode: |
          from email.message import EmailMessage
          mail = EmailMessage()
          attach_file(mail, "old/2025/june.csv")
          for part in mail.iter_attachments():
              print(part.get_filename(), part.get_content())
        expectedStdout: june.csv Tea,9
        hidden: true
    hints:
      - '`add_attachment()` never opens a file. Its first argument is the contents.'
      - '`Path(path).read_text()` gives the text.'
      - Pass `filename=Path(path).name`.

  - id: sending
    kind: text
    title: Sending it, on a computer
    body: |
      This app can't send mail. On a computer, `smtplib` hands a message to
      your provider's server, and `ssl` checks that the server is genuine.

      ```python
      import os, smtplib, ssl

      password = os.environ["MAIL_PASSWORD"]
      context = ssl.create_default_context()
      with smtplib.SMTP_SSL(
          "smtp.example.com", context=context
      ) as server:
          server.login("me@example.com", password)
          server.send_message(message)
      ```

      Your provider's help pages give the server's name. Many need a special
      app password, and some don't allow passwords at all.

      > There's no unsend. Print the messages first, then send one to yourself.

  - id: subs-reminders
    kind: exercise
    title: Remind the choir
    body: |
      `make_reminders(filename)` reads a CSV file like `choir.csv`. Return a
      list with an `EmailMessage` to each member who owes more than 0 and has
      an email address, in order.

      Each is from `choir@example.com`, with the subject `Choir fees`, and a
      body like this:

      ```output
      Dear Bea,
      You owe 12.50.
      ```
    inputFiles:
      choir.csv: |
        name,email,owed
        Bea,bea@example.com,12.5
        Raj,raj@example.com,0
        Tom,,20
        Zoë,zoe@example.com,5
    starterCode: |
      import csv
      from email.message import EmailMessage

      def make_reminders(filename):
          # One message for each debt
          pass
    solution: |
      import csv
      from email.message import EmailMessage

      def make_reminders(filename):
          messages = []
          with open(filename) as file:
              for row in csv.DictReader(file):
                  owed = float(row["owed"])
                  if owed > 0 and row["email"]:
                      message = make_message(row, owed)
                      messages.append(message)
          return messages

      def make_message(row, owed):
          message = EmailMessage()
          message["From"] = "choir@example.com"
          message["To"] = row["email"]
          message["Subject"] = "Choir fees"
          message.set_content(
              f"Dear {row['name']},\nYou owe {owed:.2f}."
          )
          return message
    otherSolutions:
      - |
        import csv
        from email.message import EmailMessage
        def make_reminders(filename):
            _, *rows = csv.reader(open(filename))
            for name, address, owed in rows:
                if address == "" or float(owed) <= 0:
                    continue
                mail = EmailMessage()
                mail.set_content(f"Dear {name},\nYou owe {float(owed):.2f}.\n")
                mail["subject"] = "Choir fees"
                mail["to"] = address
                mail["from"] = "choir@example.com"
                yield mail
    incorrectSolutions:
      - |
        import csv
        from email.message import EmailMessage
        def make_reminders(filename):
            messages = []
            for row in csv.DictReader(open(filename)):
                if row["owed"] != "0":
                    message = EmailMessage()
                    message["To"] = row["email"]
                    messages.append(message)
            return messages
    tests:
      - testCode: |
          for mail in make_reminders("choir.csv"):
              print("To:", mail["To"])
              print(mail.get_content().strip())
        expectedStdout: "To: bea@example.com\nDear Bea,\nYou owe 12.50.\nTo: zoe@example.com\nDear Zoë,\nYou owe 5.00."
      - testCode: |
          mail = list(make_reminders("choir.csv"))[-1]
          print("From:", mail["From"])
          print("Subject:", mail["Subject"])
        expectedStdout: "From: choir@example.com\nSubject: Choir fees"
      - inputFiles: { altos.csv: "name,email,owed\nAl,al@example.com,0.00\nDi,di@example.com,-3\nJo,jo@example.com,0.5\n" }
        testCode: |
          for mail in make_reminders("altos.csv"):
              print("To:", mail["To"])
        expectedStdout: 'To: jo@example.com'
        hidden: true
    hints:
      - Write one function that makes a message from a row, and let `make_reminders` choose the rows.
      - Convert with `owed = float(row["owed"])`, and keep a row if `owed > 0 and row["email"]`. Each needs a new `EmailMessage()`.
      - After the three headers, call `message.set_content(f"Dear {name},\nYou owe {owed:.2f}.")`.

cards:
  - id: set-a-header
    stepId: headers-and-body
    front: How do you give an `EmailMessage` its subject and its body?
    back: '`message["Subject"] = "Hello"` and `message.set_content("The body")`.'
  - id: new-message-each
    stepId: one-message-each
    front: You are emailing many people in a loop. Where does `EmailMessage()` go?
    back: Inside the loop, so that each person gets a new message.
  - id: attachment-contents
    stepId: attachments
    front: What is the first argument of `message.add_attachment()`?
    back: The file's contents, not its path. The name goes in `filename=`.
