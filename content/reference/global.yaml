id: global
kind: keyword
topic: Functions
name: global
signature: global name
summary: Lets a function assign to a variable at the top level of the file.
example:
  code: |
    ticket = 0
    def take_ticket():
        global ticket
        ticket += 1

    take_ticket()
    print(ticket)
  expectedOutput: '1'
mistake: Reading a global needs no `global` line. Only assigning does.
relatedIds: [scope, nonlocal, unbound-local-error]
stepId: local-and-global/global-statement
aliases: [global variable, change a variable outside a function, shared variable]
concepts: ['syntax:global']
