id: email-message-email-message-get-filename
kind: method
topic: Data formats
name: get_filename
owner: email.message.EmailMessage
signature: part.get_filename()
summary: Returns an attachment's file name, or `None`.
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
  expectedOutput: list.txt
relatedIds: [email-message-email-message-iter-attachments]
stepId: composing-email/attachments
aliases: [name of an attachment]
