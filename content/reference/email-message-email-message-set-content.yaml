id: email-message-email-message-set-content
kind: method
topic: Data formats
name: set_content
owner: email.message.EmailMessage
signature: message.set_content(text)
summary: Sets the body of an email.
parameters:
  text: The body.
example:
  code: |
    from email.message import EmailMessage
    mail = EmailMessage()
    mail.set_content("See you at 7.")
    print(mail.get_content())
  expectedOutput: See you at 7.
mistake: Call it before you add any attachment.
relatedIds: [email-message-email-message-get-content, email-message-email-message-add-attachment]
stepId: composing-email/headers-and-body
aliases: [email body]
