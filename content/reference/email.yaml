id: email
kind: module
topic: Data formats
name: email
signature: from email.message import EmailMessage
summary: A package for composing and reading emails.
example:
  code: |
    from email.message import EmailMessage
    mail = EmailMessage()
    mail["Subject"] = "Lunch"
    print(mail)
  expectedOutput: 'Subject: Lunch'
relatedIds: [email-message-email-message, smtplib]
stepId: composing-email/headers-and-body
aliases: [mail merge, MIME, eml]
