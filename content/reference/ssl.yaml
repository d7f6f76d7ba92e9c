id: ssl
kind: module
topic: Data formats
name: ssl
signature: import ssl
summary: Encrypts a connection and checks that the server is genuine, on a computer.
example:
  code: |
    import ssl
    context = ssl.create_default_context()
    print(context.check_hostname)
  expectedOutput: 'True'
relatedIds: [ssl-create-default-context, smtplib-smtp-ssl]
stepId: composing-email/sending
aliases: [TLS, secure connection, certificate]
