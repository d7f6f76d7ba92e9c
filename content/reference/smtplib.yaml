id: smtplib
kind: module
topic: Data formats
name: smtplib
signature: import smtplib
summary: Sends an email through your provider's server, on a computer.
example:
  code: |
    import smtplib
    # The port that SMTP_SSL() uses
    print(smtplib.SMTP_SSL_PORT)
  expectedOutput: '465'
mistake: Pass `context=ssl.create_default_context()` to `SMTP_SSL()`, or the server's identity isn't checked.
relatedIds: [smtplib-smtp-ssl, ssl, email-message-email-message, os-environ]
stepId: composing-email/sending
aliases: [send an email, SMTP]
