id: email-message-email-message-get-content
kind: method
topic: Data formats
name: get_content
owner: email.message.EmailMessage
signature: message.get_content()
summary: Returns the contents of an attachment, or of an email that has none.
example:
  code: |
    from email.message import EmailMessage
    mail = EmailMessage()
    mail.set_content("List attached")
    mail.add_attachment(
        "Eggs", filename="list.txt"
    )
    for part in mail.iter_attachments():
        print(part.get_content())
  expectedOutput: Eggs
mistake: Once an email has attachments, its text is `message.get_body().get_content()`.
relatedIds: [email-message-email-message-set-content, email-message-email-message-iter-attachments]
stepId: composing-email/attachments
aliases: [read an email]
