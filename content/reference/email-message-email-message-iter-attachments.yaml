id: email-message-email-message-iter-attachments
kind: method
topic: Data formats
name: iter_attachments
owner: email.message.EmailMessage
signature: message.iter_attachments()
summary: Gives each attachment of an email.
example:
  code: |
    from email.message import EmailMessage
    mail = EmailMessage()
    mail.set_content("List attached")
    mail.add_attachment(
        "Eggs", filename="list.txt"
    )
    for part in mail.iter_attachments():
        print(part.get_filename())
        print(part.get_content())
  expectedOutput: |
    list.txt
    Eggs
relatedIds: [email-message-email-message-get-filename, email-message-email-message-get-content]
stepId: composing-email/attachments
aliases: [list attachments]
