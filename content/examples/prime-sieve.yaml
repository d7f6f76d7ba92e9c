id: prime-sieve
theme: numbers
title: Prime sieve
summary: Cross out the multiples and see which numbers survive.
code: |
  LIMIT = 100
  primes = set(range(2, LIMIT + 1))

  for number in range(2, LIMIT + 1):
      multiple = number * number
      while multiple <= LIMIT:
          primes.discard(multiple)
          multiple += number

  for number in range(1, LIMIT + 1):
      if number in primes:
          print(f"{number:3}", end="")
      else:
          print("  .", end="")
      if number % 10 == 0:
          print()

  print(f"\n{len(primes)} primes found")
