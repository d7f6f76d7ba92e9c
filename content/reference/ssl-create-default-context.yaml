id: ssl-create-default-context
kind: function
topic: Data formats
name: create_default_context
owner: ssl
signature: ssl.create_default_context()
summary: Makes the settings for a connection that checks the server's certificate and name.
example:
  code: |
    import ssl
    context = ssl.create_default_context()
    mode = context.verify_mode
    print(mode == ssl.CERT_REQUIRED)
    print(context.check_hostname)
  expectedOutput: |
    True
    True
mistake: Don't switch the checks off to silence a certificate error. An impostor could then read your password.
relatedIds: [ssl, smtplib-smtp-ssl]
stepId: composing-email/sending
aliases: [SSLContext, verify a certificate]
