id: smtplib-smtp-ssl
kind: class
topic: Data formats
name: SMTP_SSL
owner: smtplib
signature: smtplib.SMTP_SSL(host, context=None)
summary: Opens an encrypted connection to a mail server, on a computer.
parameters:
  host: The server's name, from your provider's help pages.
  context=None: The security settings. Give it by name.
example:
  code: |
    import smtplib, ssl

    def connect(host):  # On a computer
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(
            host, context=context
        )

    print("Port", smtplib.SMTP_SSL_PORT)
  expectedOutput: Port 465
mistake: Without `context=ssl.create_default_context()`, the server's identity isn't checked.
relatedIds: [smtplib-smtp-ssl-login, smtplib-smtp-ssl-send-message, ssl-create-default-context, smtplib]
stepId: composing-email/sending
aliases: [connect to a mail server, port 465]
