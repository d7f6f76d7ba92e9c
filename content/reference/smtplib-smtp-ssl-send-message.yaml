id: smtplib-smtp-ssl-send-message
kind: method
topic: Data formats
name: send_message
owner: smtplib.SMTP_SSL
signature: server.send_message(message)
summary: Sends an email to the addresses in its headers, on a computer.
parameters:
  message: An `EmailMessage` with `From` and `To` headers.
example:
  code: |
    from email.message import EmailMessage

    def send(server, message):  # On a computer
        server.send_message(message)

    message = EmailMessage()
    message["From"] = "me@example.com"
    message["To"] = "jo@example.com"
    print("Ready for", message["To"])
  expectedOutput: Ready for jo@example.com
mistake: There's no unsend. Print the messages first, then send one to yourself.
relatedIds: [smtplib-smtp-ssl, smtplib-smtp-ssl-login, email-message-email-message]
stepId: composing-email/sending
aliases: [sendmail]
