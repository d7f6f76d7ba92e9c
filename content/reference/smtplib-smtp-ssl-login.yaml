id: smtplib-smtp-ssl-login
kind: method
topic: Data formats
name: login
owner: smtplib.SMTP_SSL
signature: server.login(user, password)
summary: Signs in to a mail server, on a computer.
parameters:
  user: Your account's name, which is usually your email address.
  password: Its password. Many providers need a special app password.
example:
  code: |
    import os

    def sign_in(server):  # On a computer
        password = os.environ["MAIL_PASSWORD"]
        server.login("me@example.com", password)

    if "MAIL_PASSWORD" not in os.environ:
        print("Set MAIL_PASSWORD first")
  expectedOutput: Set MAIL_PASSWORD first
mistake: A password written in the program goes to everyone who gets a copy. Read it from `os.environ`.
relatedIds: [smtplib-smtp-ssl, smtplib-smtp-ssl-send-message, os-environ]
stepId: composing-email/sending
aliases: [app password, SMTPAuthenticationError]
