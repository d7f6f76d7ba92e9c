id: share-the-tip-jar
title: Share the tip jar
track: everyday
topic: Numbers
difficulty: hard
lessonIds: [sorting, unpacking, looping-over-items]
body: |
  Share `pence` among the staff without losing a penny. `hours` maps
  each name to whole hours worked.

  Each person's exact share is in proportion to their hours. Round every
  share down. Then hand out the spare pennies, one each, to those who
  lost most in rounding. A tie goes to more hours, then to the name that
  sorts first.

  Return a dictionary of everyone's pence, as whole numbers. If nobody
  worked, everyone gets `0`.

  `100` with `{"Al": 1, "Bo": 2}` gives Al `33` and Bo `67`.
starterCode: |
  def share_tips(pence, hours):
solution: |
  def share_tips(pence, hours):
      total = sum(hours.values())
      shares = {}
      for name in hours:
          shares[name] = 0
      if total == 0:
          return shares
      claims = []
      for name, worked in hours.items():
          share, lost = divmod(
              pence * worked, total)
          shares[name] = share
          claims.append(
              (-lost, -worked, name))
      claims.sort()
      spare = pence - sum(shares.values())
      for _, _, name in claims[:spare]:
          shares[name] += 1
      return shares
incorrectSolutions:
  - |
    def share_tips(pence, hours):
        total = sum(hours.values())
        shares = {}
        for name in hours:
            shares[name] = 0
        if total == 0:
            return shares
        claims = []
        for name, worked in hours.items():
            share, lost = divmod(
                pence * worked, total)
            shares[name] = share
            claims.append(
                (-worked, -lost, name))
        claims.sort()
        spare = pence - sum(shares.values())
        for _, _, name in claims[:spare]:
            shares[name] += 1
        return shares
tests:
  - testCode: |
      tips = share_tips(100,
          {"Al": 1, "Bo": 2})
      print(sorted(tips.items()))
    expectedStdout: '[(''Al'', 33), (''Bo'', 67)]'
  - testCode: |
      tips = share_tips(11,
          {"Cy": 4, "Bo": 4, "Al": 4})
      print(sorted(tips.items()))
    expectedStdout: '[(''Al'', 4), (''Bo'', 4), (''Cy'', 3)]'
  - testCode: |
      tips = share_tips(10,
          {"Al": 1, "Bo": 3})
      print(sorted(tips.items()))
    expectedStdout: '[(''Al'', 2), (''Bo'', 8)]'
  - testCode: |
      tips = share_tips(8,
          {"Al": 1, "Bo": 1, "Cy": 10})
      print(sorted(tips.items()))
    expectedStdout: '[(''Al'', 1), (''Bo'', 0), (''Cy'', 7)]'
  - testCode: |
      tips = share_tips(50, {"Al": 0})
      print(sorted(tips.items()))
    expectedStdout: '[(''Al'', 0)]'
    hidden: true
  - testCode: |
      tips = share_tips(9,
          {"Al": 4, "Bo": 1, "Cy": 0})
      print(sorted(tips.items()))
    expectedStdout: '[(''Al'', 7), (''Bo'', 2), (''Cy'', 0)]'
    hidden: true
  - testCode: |
      tips = share_tips(70, {"Al": 1})
      print(sorted(tips.items()))
    expectedStdout: '[(''Al'', 70)]'
    hidden: true
hints:
  - Give out the rounded-down shares first, and note what each person lost. Stay with whole numbers, because floats can spoil a tie.
  - '`divmod(pence * worked, total)` gives a share and its loss. Tuples sort by their first item, then their second.'
  - Sort `(-lost, -worked, name)` tuples, and give a penny to each of `claims[:spare]`.
discussion:
  approach: This is the largest remainder method, also used to share seats after an election. Rounding each share alone can lose or invent a penny. Comparing whole remainders keeps ties exact.
  cost: The sort is the main cost. Twice the staff take a little over twice the time, written O(n log n).
  alternative: |
    `Fraction` holds each exact share, so you can keep paying whoever is
    owed most.

    ```python
    from fractions import Fraction

    def share_tips(pence, hours):
        total = sum(hours.values())
        if not total:
            return dict.fromkeys(hours, 0)
        rate = Fraction(pence, total)
        paid = {n: int(hours[n] * rate)
                for n in sorted(hours)}
        while sum(paid.values()) < pence:
            name = max(paid, key=lambda n: (
                hours[n] * rate - paid[n],
                hours[n]))
            paid[name] += 1
        return paid
    ```
