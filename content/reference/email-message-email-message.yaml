id: email-message-email-message
kind: class
topic: Data formats
name: EmailMessage
owner: email.message
signature: EmailMessage()
summary: An email, whose headers you set like dictionary keys.
example:
  code: |
    from email.message import EmailMessage
    mail = EmailMessage()
    mail["To"] = "bea@example.com"
    print(mail["To"])
  expectedOutput: bea@example.com
mistake: Setting `To` twice raises `ValueError`. Make a new message for each person.
relatedIds: [email-message-email-message-set-content, email-message-email-message-add-attachment, smtplib]
stepId: composing-email/headers-and-body
aliases: [compose an email, subject, recipient]
