id: automatic-bidding
title: Automatic bidding
track: everyday
topic: Objects
difficulty: hard
lessonIds: [sorting, looping-over-items, methods]
body: |
  In `Auction(start, step)`, people bid their secret maximum. The
  attributes `leader` and `price` begin as `None` and `start`.

  `place_bid(name, limit)` returns whether the bid is accepted. The
  first bid must be at least `start`. After that, the leader may only
  raise their own maximum, and anyone else must offer at least
  `price + step`. A refused bid changes nothing.

  The highest maximum leads; in a tie, the leader stays. With one
  bidder, the price is `start`. Otherwise it is always the best rival's
  maximum plus `step`, but never above the leader's maximum.

  In `Auction(10, 2)`, Al bids 50 and Bo 20. Al leads at `22`.
starterCode: |
  class Auction:
solution: |
  class Auction:
      def __init__(self, start, step):
          self.price = start
          self.step = step
          self.leader = None
          self.limits = {}

      def is_allowed(self, name, limit):
          if self.leader is None:
              return limit >= self.price
          if name == self.leader:
              return limit > self.limits[name]
          return limit >= self.price + self.step

      def place_bid(self, name, limit):
          if not self.is_allowed(name, limit):
              return False
          best = self.limits.get(self.leader)
          if best is None or limit > best:
              self.leader = name
          self.limits[name] = limit
          ranked = sorted(self.limits.values())
          if len(ranked) > 1:
              self.price = min(
                  ranked[-2] + self.step,
                  ranked[-1])
          return True
incorrectSolutions:
  - |
    class Auction:
        def __init__(self, start, step):
            self.price = start
            self.step = step
            self.leader = None
            self.limits = {}

        def is_allowed(self, name, limit):
            if self.leader is None:
                return limit >= self.price
            if name == self.leader:
                return limit > self.limits[name]
            return limit >= self.price + self.step

        def place_bid(self, name, limit):
            if not self.is_allowed(name, limit):
                return False
            best = self.limits.get(self.leader)
            if best is None or limit >= best:
                self.leader = name
            self.limits[name] = limit
            ranked = sorted(self.limits.values())
            if len(ranked) > 1:
                self.price = min(
                    ranked[-2] + self.step,
                    ranked[-1])
            return True
tests:
  - testCode: |
      lot = Auction(10, 2)
      lot.place_bid("Al", 50)
      lot.place_bid("Bo", 20)
      print(lot.leader, lot.price)
    expectedStdout: Al 22
  - testCode: |
      lot = Auction(10, 2)
      print(lot.place_bid("Al", 9))
      print(lot.leader, lot.price)
      print(lot.place_bid("Al", 10))
      print(lot.place_bid("Bo", 11))
      print(lot.place_bid("Bo", 12))
    expectedStdout: |
      False
      None 10
      True
      False
      True
  - testCode: |
      lot = Auction(5, 3)
      for limit in [5, 6, 6, 40, 30]:
          print(lot.place_bid("Al", limit))
      print(lot.price)
    expectedStdout: |
      True
      True
      False
      True
      False
      5
  - testCode: |
      lot = Auction(10, 2)
      lot.place_bid("Bo", 30)
      lot.place_bid("Al", 30)
      print(lot.leader, lot.price)
      lot.place_bid("Bo", 60)
      print(lot.leader, lot.price)
    expectedStdout: |
      Bo 30
      Bo 32
    hidden: true
  - testCode: |
      lot = Auction(10, 5)
      for name, limit in [
              ("Al", 30), ("Bo", 32),
              ("Cy", 90), ("Al", 50)]:
          lot.place_bid(name, limit)
          print(lot.leader, lot.price)
    expectedStdout: |
      Al 10
      Bo 32
      Cy 37
      Cy 55
    hidden: true
hints:
  - 'Ask three separate questions: is the bid allowed, who leads now, and what is the price?'
  - Keep each person's maximum in a dictionary, so that nobody can be their own rival. The price depends only on the top two.
  - With the maximums sorted, the price is `min(ranked[-2] + self.step, ranked[-1])`.
discussion:
  approach: Working the price out afresh from the stored maximums is safer than nudging it for each kind of bid. One formula then covers a new leader, a failed challenge and a tie.
  cost: Each bid sorts the maximums, so twice the bidders take a little over twice the time.
  alternative: |
    Only the top two maximums ever matter. Keep just those, and make the
    price a property.

    ```python
    class Auction:
        def __init__(self, start, step):
            self.step = step
            self.leader = None
            self.top = start
            self.rival = start - step

        @property
        def price(self):
            return min(
                self.rival + self.step, self.top)

        def place_bid(self, name, limit):
            if self.leader is None:
                if limit < self.top:
                    return False
                self.leader = name
            elif name == self.leader:
                if limit <= self.top:
                    return False
            elif limit < self.price + self.step:
                return False
            else:
                self.rival = min(limit, self.top)
            if limit > self.top:
                self.leader, self.top = name, limit
            return True
    ```
