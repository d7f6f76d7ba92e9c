id: nth-cheapest-trip
title: The millionth cheapest trip
track: interview
topic: Binary search
difficulty: hard
lessonIds: [lists, binary-search, two-pointers]
body: |
  A travel site pairs every flight with every hotel, and lists the trips
  by total price, cheapest first. Trips with equal prices each get their
  own line.

  `flights` and `hotels` are sorted lists of whole prices, lowest first,
  and neither is empty. Return the price on line `rank`, counting
  from 1. That line always exists.

  Flights of `[50, 80]` and hotels of `[40, 60, 70]` make 90, 110, 120,
  120, 140 and 150, so rank `4` gives `120`.

  Each list can hold 25,000 prices, which is too many trips to build.
starterCode: |
  def find_price(flights, hotels, rank):
solution: |
  def count_trips(flights, hotels, budget):
      total = 0
      end = len(hotels)
      for flight in flights:
          rest = budget - flight
          while end and hotels[end - 1] > rest:
              end -= 1
          total += end
      return total

  def find_price(flights, hotels, rank):
      low = flights[0] + hotels[0]
      high = flights[-1] + hotels[-1]
      while low < high:
          budget = (low + high) // 2
          count = count_trips(
              flights, hotels, budget
          )
          if count >= rank:
              high = budget
          else:
              low = budget + 1
      return low
slowSolution: |
  def find_price(flights, hotels, rank):
      counts = {}
      for flight in flights:
          for hotel in hotels:
              price = flight + hotel
              counts[price] = counts.get(price, 0) + 1
      for price in sorted(counts):
          rank -= counts[price]
          if rank <= 0:
              return price
incorrectSolutions:
  - |
    def count_trips(flights, hotels, budget):
        total = 0
        end = len(hotels)
        for flight in flights:
            rest = budget - flight
            while end and hotels[end - 1] > rest:
                end -= 1
            total += end
        return total

    def find_price(flights, hotels, rank):
        low = flights[0] + hotels[0]
        high = flights[-1] + hotels[-1]
        while low < high:
            budget = (low + high) // 2
            count = count_trips(
                flights, hotels, budget
            )
            if count > rank:
                high = budget
            else:
                low = budget + 1
        return low
tests:
  - testCode: |
      hotels = [40, 60, 70]
      print(find_price([50, 80], hotels, 4))
    expectedStdout: '120'
  - testCode: |
      hotels = [40, 60, 70]
      print(find_price([50, 80], hotels, 6))
    expectedStdout: '150'
  - testCode: print(find_price([30], [45], 1))
    expectedStdout: '75'
  - testCode: print(find_price([10, 10], [5, 5, 9], 4))
    expectedStdout: '15'
    hidden: true
  - testCode: print(find_price([10, 10], [5, 5, 9], 5))
    expectedStdout: '19'
    hidden: true
  - testCode: print(find_price([1, 2, 90], [3, 40], 1))
    expectedStdout: '4'
    hidden: true
  - testCode: print(find_price([1, 2, 90], [3, 40], 4))
    expectedStdout: '42'
    hidden: true
  - testCode: print(find_price([1, 2, 90], [3, 40], 2))
    expectedStdout: '5'
    hidden: true
  - testCode: |
      prices = list(range(1, 126)) * 200
      flights = sorted(prices)
      hotels = sorted(prices)
      rank = 300_000_000
      print(find_price(flights, hotels, rank))
    expectedStdout: '123'
    timeoutExplanation: There are 625 million trips. Guess a price, count the trips within it without building them, and halve the range of prices.
hints:
  - The answer is the lowest budget that at least `rank` trips fit into. You can binary search for that budget.
  - To count the trips within a budget, go through the flights in order. As flights get dearer, the number of affordable hotels only falls.
  - Start `end` at `len(hotels)`. For each flight, lower it while it is above 0 and `hotels[end - 1] > budget - flight`, then add `end` to the count.
discussion:
  approach: Two techniques work together. Binary search guesses a budget, and two pointers count the trips within it in one pass. The lowest budget with enough trips is always a real price, because the count rises only at real prices.
  cost: Each count reads both lists once, and a range of 250 prices takes 8 counts. That is about 400,000 steps for 625 million trips.
  alternative: |
    Let `bisect` do both jobs: counting the hotels that each flight leaves
    money for, and searching the budgets.

    ```python
    from bisect import bisect_left, bisect_right

    def find_price(flights, hotels, rank):
        def count_trips(budget):
            return sum(
                bisect_right(hotels, budget - flight)
                for flight in flights
            )

        highest = flights[-1] + hotels[-1]
        return bisect_left(
            range(highest), rank, key=count_trips
        )
    ```
