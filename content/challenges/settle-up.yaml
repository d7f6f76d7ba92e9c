id: settle-up
title: Settle up after the trip
track: everyday
topic: Lists
difficulty: hard
lessonIds: [sorting, dict-and-set-comprehensions, any-and-all]
body: |
  `paid` maps each friend to what they spent on a trip. Everyone should
  bear an equal share, and the total always divides exactly.

  Until all are square, whoever owes most pays whoever is owed most,
  handing over the smaller of those two amounts. Choose afresh after
  each payment. Ties go to the name that sorts first.

  Return the payments in order, as strings. Return an empty list if none
  are needed or there are no friends.

  `{"Al": 50, "Bo": 10, "Cy": 0}` gives
  `["Cy pays Al 20", "Bo pays Al 10"]`.
starterCode: |
  def list_payments(paid):
solution: |
  def list_payments(paid):
      if not paid:
          return []
      share = sum(paid.values()) // len(paid)
      balances = {
          name: paid[name] - share
          for name in sorted(paid)
      }
      payments = []
      while any(balances.values()):
          payer = min(
              balances, key=balances.get)
          payee = max(
              balances, key=balances.get)
          amount = min(
              -balances[payer],
              balances[payee])
          balances[payer] += amount
          balances[payee] -= amount
          payments.append(
              f"{payer} pays {payee} {amount}")
      return payments
incorrectSolutions:
  - |
    def list_payments(paid):
        if not paid:
            return []
        share = sum(paid.values()) // len(paid)
        balances = {
            name: paid[name] - share
            for name in paid
        }
        payments = []
        while any(balances.values()):
            payer = min(
                balances, key=balances.get)
            payee = max(
                balances, key=balances.get)
            amount = min(
                -balances[payer],
                balances[payee])
            balances[payer] += amount
            balances[payee] -= amount
            payments.append(
                f"{payer} pays {payee} {amount}")
        return payments
tests:
  - testCode: |
      result = list_payments(
          {"Al": 50, "Bo": 10, "Cy": 0})
      print(list(result))
    expectedStdout: '[''Cy pays Al 20'', ''Bo pays Al 10'']'
  - testCode: |
      result = list_payments(
          {"Al": 8, "Bo": 8})
      print(list(result))
    expectedStdout: '[]'
  - testCode: |
      result = list_payments(
          {"Di": 0, "Cy": 10, "Bo": 0,
           "Al": 10})
      print(list(result))
    expectedStdout: '[''Bo pays Al 5'', ''Di pays Cy 5'']'
  - testCode: |
      result = list_payments(
          {"Al": 19, "Bo": 15, "Cy": 2,
           "Di": 4})
      print(list(result))
    expectedStdout: '[''Cy pays Al 8'', ''Di pays Bo 5'', ''Di pays Al 1'']'
  - testCode: print(list(list_payments({})))
    expectedStdout: '[]'
    hidden: true
  - testCode: 'print(list(list_payments({"Al": 30})))'
    expectedStdout: '[]'
    hidden: true
  - testCode: |
      result = list_payments(
          {"Al": 1, "Bo": 5, "Cy": 18,
           "Di": 16})
      print(list(result))
    expectedStdout: '[''Al pays Cy 8'', ''Bo pays Di 5'', ''Al pays Di 1'']'
    hidden: true
hints:
  - 'Give everyone a balance: what they paid minus their share. Those below zero owe money.'
  - '`min` and `max` accept `key=balances.get`. They return the first of any that tie, so build the dictionary in name order.'
  - Move `min(-balances[payer], balances[payee])` from one to the other, and repeat until every balance is 0.
discussion:
  approach: One balance for each person replaces a tangle of who bought what. Every payment brings at least one balance to zero, so there are always fewer payments than friends.
  cost: Each payment looks through everyone, so twice the friends take about four times as long, written O(n²).
  alternative: |
    A heap always has its smallest item ready. Keep one for each side,
    with negative amounts so that the largest comes first.

    ```python
    from heapq import heappop, heappush

    def list_payments(paid):
        total = sum(paid.values())
        debts, credits = [], []
        for name, spent in paid.items():
            gap = spent - total // len(paid)
            if gap:
                heap = debts if gap < 0 else credits
                heappush(heap, (-abs(gap), name))
        while debts:
            debt, payer = heappop(debts)
            due, payee = heappop(credits)
            amount = -max(debt, due)
            yield f"{payer} pays {payee} {amount}"
            if debt < due:
                heappush(debts, (debt - due, payer))
            elif due < debt:
                heappush(credits, (due - debt, payee))
    ```
