id: email-message-email-message-add-attachment
kind: method
topic: Data formats
name: add_attachment
owner: email.message.EmailMessage
signature: message.add_attachment(contents, filename=None)
summary: Attaches text or bytes to an email.
parameters:
  contents: A string. Bytes also need `maintype=` and `subtype=`.
  filename=None: The name that the reader sees.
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
mistake: Pass the file's contents, and not its path.
relatedIds: [email-message-email-message-iter-attachments, pathlib-path-read-bytes]
stepId: composing-email/attachments
aliases: [attach a file]
