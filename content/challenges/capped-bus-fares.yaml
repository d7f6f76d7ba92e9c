id: capped-bus-fares
title: Capped bus fares
track: everyday
topic: Objects
difficulty: medium
lessonIds: [min-max-abs, methods]
body: |
  Write `BusCard(fare, cap)`. Its method `pay_fare(day, minute)` returns
  the charge for a ride. `day` is a day number and `minute` counts from
  midnight. Rides come in time order.

  - A ride costs `fare`, and starts a transfer period: rides less than 60 minutes after it are free. Those free rides do not extend the period.
  - A day's charges never total more than `cap`, so a ride may cost part of the fare, or nothing.
  - Each day starts afresh, with no transfer period.

  With `BusCard(2, 5)`, rides at minutes 480, 500, 600 and 900 of one
  day cost `2`, `0`, `2` and `1`.
starterCode: |
  class BusCard:
solution: |
  class BusCard:
      def __init__(self, fare, cap):
          self.fare = fare
          self.cap = cap
          self.start_day(None)

      def start_day(self, day):
          self.day = day
          self.spent = 0
          self.free_until = 0

      def pay_fare(self, day, minute):
          if day != self.day:
              self.start_day(day)
          if minute < self.free_until:
              return 0
          self.free_until = minute + 60
          room = self.cap - self.spent
          charge = min(self.fare, room)
          self.spent += charge
          return charge
incorrectSolutions:
  - |
    class BusCard:
        def __init__(self, fare, cap):
            self.fare = fare
            self.cap = cap
            self.start_day(None)

        def start_day(self, day):
            self.day = day
            self.spent = 0
            self.free_until = 0

        def pay_fare(self, day, minute):
            if day != self.day:
                self.start_day(day)
            if minute < self.free_until:
                return 0
            self.free_until = minute + 60
            room = self.cap - self.spent
            charge = self.fare if room > 0 else 0
            self.spent += charge
            return charge
tests:
  - testCode: |
      card = BusCard(2, 5)
      for minute in [480, 500, 600, 900]:
          print(card.pay_fare(1, minute))
    expectedStdout: |
      2
      0
      2
      1
  - testCode: |
      card = BusCard(3, 20)
      for minute in [0, 59, 60]:
          print(card.pay_fare(1, minute))
    expectedStdout: |
      3
      0
      3
  - testCode: |
      card = BusCard(2, 2)
      print(card.pay_fare(1, 1430))
      print(card.pay_fare(2, 5))
    expectedStdout: |
      2
      2
  - testCode: |
      card = BusCard(5, 4)
      for minute in [100, 200, 300]:
          print(card.pay_fare(7, minute))
    expectedStdout: |
      4
      0
      0
    hidden: true
  - testCode: |
      BusCard(2, 5).pay_fare(1, 30)
      card = BusCard(2, 5)
      print(card.pay_fare(1, 40))
    expectedStdout: '2'
    hidden: true
hints:
  - The card needs to remember the day, that day's spending, and when the transfer period ends.
  - 'Check in this order: a new day, a free transfer, then the cap.'
  - The charge is `min(self.fare, self.cap - self.spent)`. Set `self.free_until = minute + 60` only when the ride was not a transfer.
discussion:
  approach: Keep only what the next ride needs to know. Putting the reset in its own method means that a new card and a new day start in exactly the same way.
  cost: Each ride takes the same time, and the card's memory never grows.
  alternative: |
    Keep each day's charges instead. It takes more memory, but could also
    print a statement.

    ```python
    class BusCard:
        def __init__(self, fare, cap):
            self.fare, self.cap = fare, cap
            self.days = {}

        def pay_fare(self, day, minute):
            rides = self.days.setdefault(day, {})
            if rides and minute - max(rides) < 60:
                return 0
            room = self.cap - sum(rides.values())
            rides[minute] = min(self.fare, room)
            return rides[minute]
    ```
