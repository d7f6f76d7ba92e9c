# Model-written attempts at the exercises, written without sight of the explanation rules.
- stepId: formatting-numbers/fuel-pump
  mistake: 'The format spec :.2f is written outside an f-string, directly after a print argument'
  code: |
    litres = float(input("Litres: "))
    cost = litres * 1.45
    print("Pay", cost:.2f)
- stepId: comments/mark-the-notes
  mistake: 'Uses // instead of # to start a comment'
  code: |
    // Budget for Lisbon
    print("Hotel:", 4 * 80)
    print("Food:", 5 * 25)  // five days
- stepId: cleaning-up-text/name-badge
  mistake: 'strip has no call parentheses, so title is looked up on the method itself'
  code: |
    name = input("Name? ")
    clean = name.strip.title()
    print("Hello " + clean + "!")
- stepId: formatting-numbers/race-result
  mistake: 'The last f-string field has no closing brace'
  code: |
    name = input("Name: ")
    time = float(input("Time: "))
    print("Runner      Time")
    print(f"{name:<10}{time:>6.2f")
- stepId: changing-a-variable/fix-step-counter
  mistake: 'Steps is capitalised but the variable is steps'
  code: |
    steps = 2000
    Steps += 3500
    steps += 1500
    print("Steps:", steps)
- stepId: printing-several-things/sort-code
  mistake: 'Missing comma before the sep argument'
  code: |
    print("Sort code")
    print(12, 34, 56 sep="-")
- stepId: slicing-strings/mask-phone-number
  mistake: 'A comma instead of a colon in a string slice'
  code: |
    phone = input("Phone: ")
    start = phone[0,2]
    end = phone[-4:]
    print(start + "***" + end)
- stepId: f-strings/photo-size
  mistake: 'height is misspelt heigth'
  code: |
    width = int(input("Width: "))
    height = int(input("Height: "))
    pixels = width * heigth
    print(f"{width}x{height} has {pixels} pixels")
- stepId: min-max-abs/guess-the-sweets
  mistake: 'The string from input is used in a subtraction without int()'
  code: |
    guess = input("How many sweets? ")
    out = abs(250 - guess)
    print("Out by", out)
- stepId: joining-and-repeating/next-invoice
  mistake: 'The result of str(number) is discarded, so an int is still added to a string'
  code: |
    number = int(input("Last one: "))
    number += 1
    str(number)
    reference = "INV-" + number
    print(reference)
- stepId: first-program/finish-the-sign
  mistake: 'print is written with a capital P'
  code: |
    print("Gone to lunch")
    Print("Back at two")
    Print("Thanks")
- stepId: length-and-indexing/crossword-clue
  mistake: 'Uses len(word) as the last index, which is one past the end'
  code: |
    word = input("Word: ")
    length = len(word)
    print(word[0], word[length], length)
- stepId: changing-a-variable/double-points
  mistake: 'Uses the letter x instead of * to multiply'
  code: |
    points = 120
    points = points x 2
    print(points)
    points = points - 90
    print(points)
- stepId: naming-things/silent-misspelling
  mistake: 'The last line uses Coat_Price, whose capitals match no assigned variable'
  code: |
    coat_price = 80
    discount = 15
    coat_Price = coat_price - discount
    print("To pay:", Coat_Price)
- stepId: finding-and-replacing/count-replies
  mistake: 'The text yes has no quotes, so it is read as a variable'
  code: |
    replies = input("Replies: ")
    replies = replies.lower()
    print(replies.count(yes), "coming")
- stepId: numbers-and-arithmetic/plant-change
  mistake: 'The closing parenthesis of print is missing after a nested pair'
  code: |
    print("Change", 50 - (7 * 6)
- stepId: finding-and-replacing/surname-first
  mistake: 'Slices with round brackets instead of square brackets'
  code: |
    name = input("Author: ")
    space = name.find(" ")
    first = name(:space)
    last = name(space+1:)
    print(last + ", " + first)
- stepId: reading-an-error/fix-syntax
  mistake: 'Missing comma between the string and 4'
  code: |
    print("Quiz night")
    print("Teams of " 4)
    print("Free entry")
- stepId: floats-and-rounding/running-pace
  mistake: 'The parenthesis of round closes too late, so the text becomes its third argument'
  code: |
    minutes = float(input("Minutes: "))
    distance = float(input("Km: "))
    pace = minutes / distance
    print(round(pace, 1, "min per km"))
- stepId: reading-an-error/fix-names
  mistake: 'Delivered has no quotes, so it is read as a variable'
  code: |
    print("Packed")
    print("Posted")
    print (Delivered)
- stepId: asking-with-input/gift-tag
  mistake: 'Uses the keyword from as a variable name'
  code: |
    to = input("Who is it for? ")
    from = input("Who is it from? ")
    print("To", to, "from", from)
- stepId: asking-with-input/fix-fixture
  mistake: 'The variables were renamed but print still uses the old name team'
  code: |
    team1 = input("Home: ")
    team2 = input("Away: ")
    print(team, "v", team2)
- stepId: types-of-values/fix-the-types
  mistake: 'True is written in lower case'
  code: |
    guest = input("Guest: ")
    nights = 2
    rate = 79.5
    is_paid = true
- stepId: numbers-and-arithmetic/split-the-rent
  mistake: 'Groups the sum with square brackets, which makes a list that cannot be divided'
  code: |
    print("Each:", [900 + 150] / 3)
- stepId: quotes-and-escapes/fix-windows-path
  mistake: 'The single final backslash escapes the closing quote'
  code: |
    directory = "C:\\trips\\norway\"
    file_name = input("File: ")
    print(directory + file_name)
- stepId: slicing-strings/fix-month
  mistake: "The slice's closing square bracket was deleted"
  code: |
    date = input("Date: ")
    print("Month", date[5:7)
- stepId: asking-with-input/destination
  mistake: 'Missing comma between the string and city'
  code: |
    city = input("Where to? ")
    print("Ticket to" city)
- stepId: converting-types/pool-distance
  mistake: 'Converts a decimal answer with int() instead of float()'
  code: |
    pool = int(input("Pool length: "))
    swum = int(input("Lengths: "))
    print(float(pool * swum))
- stepId: comments/swap-the-stop
  mistake: 'Removing the # left a space at the start of line 2'
  code: |
    print("Station")
     print("Library")
    #print("Market")
    print("Harbour")
- stepId: joining-and-repeating/email-address
  mistake: 'The dot has no quotes around it'
  code: |
    domain = "@example.com"
    first = input("First name: ")
    last = input("Last name: ")
    email = first + . + last + domain
    print(email)
- stepId: changing-a-variable/tram-passengers
  mistake: 'The assignment is reversed, with the calculation on the left of ='
  code: |
    people = 18
    people - 5 = people
    people + 9 = people
    print("On board:", people)
- stepId: powers-and-precedence/folded-paper
  mistake: 'Uses fold but the variable is folds'
  code: |
    folds = int(input("Folds: "))
    print("Layers:", 2 ** fold)
- stepId: powers-and-precedence/tablecloth
  mistake: 'Multiplies by writing two bracketed sums side by side with no *'
  code: |
    width = int(input("Table width: "))
    area = (width + 40)(width + 40)
    print(area)
- stepId: finding-and-replacing/remove-commas
  mistake: 'The result of replace is not assigned, so int() still receives the comma'
  code: |
    salary = input("Yearly salary: ")
    salary.replace(",", "")
    print("Monthly:", int(salary) // 12)
- stepId: basics-checkpoint/receipt-sums
  mistake: 'int was removed without adding float, so price and total are strings in the subtraction'
  code: |
    count = int(input("Qty: "))
    price = (input("Price: "))
    cash = float(input("Cash: "))
    total = count * price
    change = cash - total
    print(f"Total {total:.2f}")
    print(f"Change {change:.2f}")
- stepId: quotes-and-escapes/poster-review
  mistake: 'Three double quotes, meant as one quoted double quote, open a triple-quoted string that never ends'
  code: |
    review = input("Review: ")
    critic = input("Critic: ")
    print(""" + review + "\"")
    print("- " + critic)
- stepId: variables/weekly-pay
  mistake: 'Joins a string and the int pay with +'
  code: |
    hours = 32
    rate = 14
    pay = hours*rate
    print("Pay: " + pay)
- stepId: powers-and-precedence/oven-temperature
  mistake: 'The variable is assigned as celcius but read as celsius'
  code: |
    degrees = int(input("Fahrenheit: "))
    celcius = (degrees - 32) * 5 / 9
    print(round(celsius))
- stepId: basics-checkpoint/receipt-heading
  mistake: 'Adds the int count to a string with +'
  code: |
    item = input("Item: ")
    count = int(input("Qty: "))
    item = item.strip()
    item = item.title()
    print(count + " x " + item)
    print("----------------")
- stepId: cleaning-up-text/fix-postcode
  mistake: 'Calls the string method upper as a function'
  code: |
    street = input("Street: ")
    postcode = input("Postcode: ")
    street = street.title()
    print(street)
    print(upper(postcode))
- stepId: floats-and-rounding/exam-percentage
  mistake: 'The closing parenthesis of round is missing'
  code: |
    score = int(input("Score: "))
    percent = round((score / 70) * 100
    print(percent)
- stepId: length-and-indexing/characters-left
  mistake: 'Subtracts the string message instead of its length'
  code: |
    message = input("Message: ")
    free = 20 - message
    print(len(free), "left")
- stepId: converting-types/ask-and-convert
  mistake: 'Added int( without its closing parenthesis'
  code: |
    hours = int(input("Hours: "))
    minutes = int(input("Minutes: ")
    total = hours * 60 + minutes
    print(total, "minutes")
- stepId: printing-several-things/blank-line
  mistake: 'Curly quotes from the phone keyboard instead of straight quotes'
  code: |
    print(“Flat 3”)
    print()
    print(“Ring twice”)
- stepId: min-max-abs/minimum-charge
  mistake: 'The 20 is outside the parentheses, so max receives a single int'
  code: |
    windows = int(input("Windows: "))
    charge = max(windows * 4), 20
    print("Charge:", charge)
- stepId: printing-several-things/fix-table-booking
  mistake: 'The commas are inside the strings instead of between the arguments'
  code: |
    print("Table for," 6, "tonight")
- stepId: division-and-remainders/song-length
  mistake: 'The string from input is divided without int()'
  code: |
    secs = input("Song length: ")
    mins = secs // 60
    left = secs % 60
    print(f"{mins} min {left} sec")
- stepId: naming-things/fix-invalid-names
  mistake: 'The last line still has a space instead of an underscore in start_time'
  code: |
    lesson = "Yoga"
    start_time = 6
    print(lesson, "at", start time)
- stepId: types-of-values/fix-phone-number
  mistake: 'The string 555 has no closing quote'
  code: |
    prefix = "555
    extension = input("Extension: ")
    print(prefix + extension)
- stepId: joining-and-repeating/progress-bar
  mistake: 'Missing parentheses around 10 - done, so an int is subtracted from a string'
  code: |
    done = int(input("Parts done: "))
    print("#" * done + "." * 10 - done)
- stepId: local-and-global/lost-result
  mistake: 'The returned value is not stored, and volume is local to the function'
  code: |
    def convert_cups(cups):
        volume = cups * 250
        return volume

    cups = int(input("Cups: "))
    convert_cups(cups)
    print(volume, "ml")
- stepId: return-values/leaves-too-early
  mistake: 'return was dedented all the way out of the function'
  code: |
    def count_absences(register):
        count = 0
        for mark in register:
            if mark == "A":
                count += 1
    return count
- stepId: docstrings-and-type-hints/add-the-hints
  mistake: 'The type hint says string instead of str, and it is evaluated when the hints are read'
  code: |
    def is_long(text: string) -> bool:
        return len(text) > 160
- stepId: break-and-continue/rain-gauge
  mistake: 'continue is misspelt contine'
  code: |
    total = 0
    for reading in range(4):
        rain = int(input("Rain: "))
        if rain < 0:
            contine
        total += rain
    print(total, "mm")
- stepId: testing-text/sort-downloads
  mistake: 'startswith is misspelt startwith'
  code: |
    name = input("File: ")
    if name.startwith("scan"):
        print("Scans")
    elif name.endwith(".jpg"):
        print("Photos")
    else:
        print("Other")
- stepId: validating-input/concert-tickets
  mistake: 'Compares the string text with an int without converting it'
  code: |
    while True:
        text = input("Tickets: ")
        if text.isdigit() and text >= 1 and text <= 6:
            break
        else:
            print("Choose 1-6")
    print("Pay", int(text) * 30)
- stepId: splitting-up-a-program/group-cost
  mistake: 'Multiplies the function get_cost itself instead of calling it'
  code: |
    def get_cost(hours):
        return 200 + hours * 350

    def get_total(hours, bikes):
        bill = get_cost * bikes
        if bikes >= 4:
            bill = bill - 500
        return bill
- stepId: random-numbers/two-dice
  mistake: 'random is used without being imported'
  code: |
    dice1 = random.randint(1,6)
    dice2 = random.randint(1,6)
    print(dice1, dice2, dice1+dice2)
- stepId: and-or-not/sailing-weather
  mistake: 'Missing colon after else'
  code: |
    day = input("Day: ")
    wind = int(input("Wind: "))
    degrees = int(input("Degrees: "))
    if wind > 20 or degrees < 5:
        print(day, "off")
    else
        print(day, "on")
- stepId: for-and-range/clock-tower
  mistake: 'Loops over the int hour without range()'
  code: |
    hour = int(input("Hour: "))
    for i in hour:
        print("Bong")
- stepId: parameters/progress-bar
  mistake: 'Missing colon at the end of the def line'
  code: |
    def show_progress(page, total)
        left = total - page
        print(f"Page {page} of {total}")
        print(left "to go")
- stepId: tracking-down-a-bug/cycle-challenge
  mistake: 'The added print is indented by 6 spaces, which matches no enclosing block'
  code: |
    def get_distance(days):
        total = 0
        for day in range(1, days + 1):
            total += day
          print(day, total)
        return total
- stepId: while-loops/collection-tin
  mistake: 'The next input is outside the loop, so amount never changes and the loop never ends'
  code: |
    total = 0
    amount = int(input("Gift: "))
    while amount != 0:
        total += amount
    amount = int(input("Gift: "))
    print("Raised", total)
- stepId: if-statements/voucher
  mistake: 'price -= 5 is indented by 2 spaces while the block uses 4'
  code: |
    price = int(input("Price: "))
    code = input("Code: ")
    if code == "SAVE5":
        print("Accepted")
      price -= 5
    print("Pay", price)
- stepId: local-and-global/step-counter
  mistake: 'Assigns to the global steps inside the function without a global declaration'
  code: |
    steps = 0

    def add_steps(count):
        steps = steps + count
        return steps
- stepId: and-or-not/lift-buttons
  mistake: 'The comparison after and has no left operand'
  code: |
    floor = int(input("Floor: "))
    if floor >= 1 and <= 20 and floor != 13:
        print("Going to", floor)
    else:
        print("No such floor")
- stepId: functions-as-values/count-with-a-rule
  mistake: 'Calls the string method isdigit as a function'
  code: |
    def count_matches(text, test):
        count = 0
        for character in text:
            if test(character):
                count += 1
        return count

    digits = count_matches(
        input("Password: "),
        lambda c: isdigit(c)
    )
    print(digits)
- stepId: totals-and-counters/coldest-night
  mistake: 'The body of the if is not indented'
  code: |
    lowest = int(input("Night: "))
    for night in range(3):
        degrees = int(input("Night: "))
        if degrees < lowest:
        lowest = degrees
    print(lowest)
- stepId: splitting-up-a-program/ask-number
  mistake: 'The loop never asks again, so text never changes and the loop never ends'
  code: |
    def ask_number(prompt):
        text = input(prompt)
        while text.isdigit() == False:
            print("Digits only")
        return int(text)
- stepId: control-flow-checkpoint/ticket-price
  mistake: 'Uses = instead of == in the if condition'
  code: |
    def get_price(age, is_peak=False):
        if age < 5:
            return 0
        elif age < 16 or age >= 65:
            price = 3
        else:
            price = 6
        if is_peak = True:
            price += 2
        return price
- stepId: truthy-values/freezing-point
  mistake: 'None is written in lower case'
  code: |
    text = input("Degrees: ")
    town = input("Town: ")
    degrees = None
    if text:
        degrees = int(text)

    if degrees == none:
        print(town, "no reading")
    else:
        print(town, degrees)
- stepId: return-values/car-park
  mistake: 'The operator <= is written as =<'
  code: |
    def calculate_fee(hours):
        if hours =< 2:
            return 0
        fee = hours * 3
        if fee > 20:
            fee = 20
        return fee
- stepId: nested-loops/seating-plan
  mistake: 'line = "" was moved after the inner loop, so line is used before it is assigned'
  code: |
    rows = int(input("Rows: "))
    seats = int(input("Seats: "))
    for row in range(rows):
        for seat in range(seats):
            line += str(seat + 1)
        print(line)
        line = ""
- stepId: for-and-range/savings-plan
  mistake: 'Missing colon at the end of the for line'
  code: |
    weeks = int(input("Weeks: "))
    for week in range(1, weeks+1)
        print(week, week*15)
- stepId: validating-input/email-address
  mistake: 'Strings have no contains method; the in operator is needed'
  code: |
    email = input("Email: ")
    while not email.contains("@"):
        print("Needs @")
        email = input("Email: ")
    print("Sent to " + email)
- stepId: comparisons/vaccine-fridge
  mistake: 'A space splits the >= operator'
  code: |
    degrees = int(input("Degrees: "))
    is_safe = degrees > = 2 and degrees < = 8
    print(degrees, "is safe:", is_safe)
- stepId: totals-and-counters/timesheet
  mistake: 'total is added to without being initialised before the loop'
  code: |
    shifts = int(input("Shifts: "))
    for i in range(shifts):
        hours = int(input("Hours: "))
        total = total + hours
    print(total)
- stepId: if-statements/taxi-extras
  mistake: 'The keyword if is written with a capital I'
  code: |
    hour = int(input("Hour: "))
    bags = int(input("Bags: "))
    fare = 10
    If hour >= 22:
        fare = fare + 3
    If bags > 1:
        fare = fare + 2
    print(fare)
- stepId: for-and-range/countdown
  mistake: 'A full stop instead of a comma after 0 makes the stop argument of range a float'
  code: |
    start = int(input("From: "))
    for second in range(start, 0. -1):
        print(second)
    print("Go!")
- stepId: control-flow-checkpoint/season-ticket
  mistake: 'swims = 0 was deleted instead of moved, so swims is incremented before it has a value'
  code: |
    def count_swims(season, single):
        spent = 0
        while spent < season:
            spent += single
            swims += 1
        return swims
- stepId: defaults-and-keywords/wrong-slot
  mistake: 'Passes the parameter name seats, which does not exist outside the function'
  code: |
    def get_fare(seats=1, bags=0):
        return seats * 80 + bags * 25

    count = int(input("Bags: "))
    print(get_fare(seats, count))
- stepId: defining-a-function/platform-warning
  mistake: 'The function body is not indented'
  code: |
    def show_warning():
    print("Doors closing")
    print("Stand clear")
- stepId: defaults-and-keywords/hide-a-number
  mistake: 'The default value * has no quotes'
  code: |
    def mask_number(number, symbol=*):
        hidden = len(number) - 4
        return symbol * hidden + number[-4:]
- stepId: defining-a-function/parcel-label
  mistake: 'A colon follows a function call, as if it were a definition'
  code: |
    def draw_line():
        print("=" * 10)

    name = input("Name: ")
    draw_line():
    print("To:", name)
    draw_line():
- stepId: parameters/underlined-heading
  mistake: 'The closing parenthesis of print is missing after len(text)'
  code: |
    def print_heading(text):
        print(text)
        print("=" * len(text)
- stepId: defaults-and-keywords/usual-tip
  mistake: 'percent is set in the body instead of given a default, so the call lacks an argument'
  code: |
    def get_tip(bill, percent):
        percent = 10
        return bill * percent / 100
- stepId: control-flow-checkpoint/family-till
  mistake: 'Passes the input string to get_price without int(), where it is compared with an int'
  code: |
    def get_price(age):
        if age < 5:
            return 0
        if age <= 15 or age >= 65:
            return 3
        return 6

    total = 0
    while True:
        age = input("Age: ")
        if age == "done":
            break
        elif not age.isdigit():
            print("Try again")
            continue
        total += get_price(age)
    print("Total", total)
- stepId: while-loops/lily-pond
  mistake: 'area * 2 is never assigned, so area stays 1 and the loop never ends'
  code: |
    pond = int(input("Pond size: "))
    area = 1
    weeks = 0
    while area < pond:
        area * 2
        weeks += 1
    print(weeks)
- stepId: tracking-down-a-bug/nobody-left-behind
  mistake: 'Always adds one taxi, so the assert for 0 people fails'
  code: |
    def count_taxis(people):
        taxis = people // 4 + 1
        return taxis

    assert count_taxis(0) == 0
    assert count_taxis(4) == 1
    assert count_taxis(5) == 2
- stepId: else-and-elif/flood-warning
  mistake: 'Writes else if instead of elif'
  code: |
    level = int(input("Level: "))
    if level >= 300:
        print("Flood")
    else if level >= 200:
        print("Watch")
    else:
        print("Normal")
- stepId: control-flow-checkpoint/membership-card
  mistake: 'Indexes code before checking its length, which fails for an empty string'
  code: |
    def is_member(code):
        if code[0] == "S" and code[1] == "W" and len(code) == 6:
            return code[2:].isdigit()
        else:
            return False
- stepId: totals-and-counters/league-points
  mistake: 'Gives else a condition instead of using elif'
  code: |
    wins = 0
    points = 0
    for result in input("Season: "):
        if result == "W":
            wins += 1
            points += 3
        else result == "D":
            points += 1
    print(wins, points)
- stepId: functions-as-values/conversion-table
  mistake: 'The loop variable is n but the body uses number'
  code: |
    def count_days(weeks):
        return weeks * 7

    def print_table(convert, last):
        for n in range(1, last + 1):
            print(number, convert(number))
- stepId: truthy-values/name-on-the-cup
  mistake: 'Uses = instead of == in the if condition'
  code: |
    name = input("Name: ").strip()
    drink = input("Drink: ")
    if name = "":
        name = "Guest"
    print(drink, "for", name)
- stepId: recursion/folded-paper
  mistake: 'The base case comes after the recursive call, so it is never reached'
  code: |
    def count_layers(folds):
        before = count_layers(folds - 1)
        if folds == 0:
            return 1
        return before * 2
- stepId: print-or-return/paint-order
  mistake: 'Returns the result of print, which is None, so the caller adds None to None'
  code: |
    def get_litres(area):
        litres = area / 10
        return print(litres)
- stepId: docstrings-and-type-hints/comment-to-docstring
  mistake: 'The docstring is closed with two quotes instead of three'
  code: |
    def count_boxes(eggs):
        """Counts the full egg boxes""
        return eggs // 6
- stepId: else-and-elif/ferry-fares
  mistake: 'elif is indented inside the body of the if'
  code: |
    age = int(input("Age: "))
    if age < 5:
        print("Free")
        elif age < 18:
            print("Child")
        elif age < 65:
            print("Adult")
        else:
            print("Senior")
- stepId: nested-loops/stock-codes
  mistake: 'Uses the spelling colors but the variable is colours'
  code: |
    sizes = input("Sizes: ")
    colours = input("Colours: ")
    for s in sizes:
        for c in colors:
            print(s + c)
- stepId: looping-over-text/username-check
  mistake: 'Missing colon at the end of the if line'
  code: |
    name = input("Username: ")
    for letter in name:
        if not letter.isalpha()
            print("Remove", letter)
    print("Checked")
- stepId: unpacking/film-length
  mistake: 'Unpacks a single number into two variables'
  code: |
    def format_length(total):
        hours, mins = total / 60
        return f"{hours}h {mins}m"
- stepId: changing-a-list/urgent-repairs
  mistake: 'The arguments of insert are swapped, so the string is used as the index'
  code: |
    def add_job(jobs, job, is_urgent):
        if is_urgent:
            jobs.insert(job, 0)
        else:
            jobs.append(job)
- stepId: set-operations/allergy-check
  mistake: 'Uses && from other languages instead of &'
  code: |
    def find_risks(dish, avoid):
        return sorted(dish && avoid)
- stepId: unpacking/author-name
  mistake: 'The star is missing from others, so three words are unpacked into two variables'
  code: |
    words = input("Author: ").split()
    others, last = words
    print(last + ",", " ".join(others))
- stepId: aliases-and-copies/keep-the-marks
  mistake: 'copy has no call parentheses, so kept is a method instead of a list'
  code: |
    def get_total(marks):
        kept = marks.copy
        kept.remove(min(kept))
        return sum(kept)
- stepId: list-comprehensions/seat-labels
  mistake: 'Adds the int n to the string row without str()'
  code: |
    def make_labels(row, count):
        return [row + n for n in range(1, count+1)]
- stepId: sorting/house-numbers
  mistake: 'Passes the whole list to int() instead of using key=int'
  code: |
    def sort_houses(houses):
        return sorted(int(houses))
- stepId: lists/award-a-medal
  mistake: 'The strings in the list have no quotes'
  code: |
    rank = int(input("Finished: "))
    medals = [gold, silver, bronze]
    print(medals[rank])
- stepId: grids/plant-the-garden
  mistake: 'The comprehension loops over the int size without range()'
  code: |
    def draw_garden(size, trees):
        grid = [["."] * size for i in size]
        for row, column in trees:
            grid[row][column] = "T"
        for cells in grid:
            print("".join(cells))
- stepId: any-and-all/password-digit
  mistake: 'Passes a single bool to any() instead of one test per character'
  code: |
    def check_password(text):
        is_long = len(text) >= 8
        has_digit = any(text.isdigit())
        return is_long and has_digit
- stepId: looping-over-items/book-index
  mistake: "Loops over the dictionary's keys without .items() and unpacks each key"
  code: |
    def print_index(pages):
        for dish, page in sorted(pages):
            print(dish, page)
- stepId: missing-keys/expand-message
  mistake: 'Looks up every word with square brackets, including words that are not keys'
  code: |
    slang = {
        "l8r": "later",
        "pls": "please",
        "u": "you",
    }
    words = []
    for word in input("Text: ").split():
        if slang[word]:
            words.append(slang[word])
        else:
            words.append(word)
    print(" ".join(words))
- stepId: dictionaries/restock
  mistake: 'Quotes the variable item, so the literal key "item" is looked up'
  code: |
    stock = {"pen": 2, "ink": 7}
    item = input("Item: ")
    amount = int(input("Amount: "))
    stock[item] = stock["item"] + amount
    print(stock)
- stepId: sets/mailing-list
  mistake: 'Calls lower on the list from split instead of on the string'
  code: |
    line = input("Usernames: ")
    names = line.split()
    unique = set(names.lower())
    print(len(unique))
- stepId: filtering/within-budget
  mistake: 'items has no call parentheses, so the loop is over a method'
  code: |
    def find_dishes(menu, budget):
        dishes = []
        for dish, price in menu.items:
            if price <= budget:
                dishes.append(dish)
        return dishes
- stepId: lists/describe-route
  mistake: 'Missing + between the variables and the string'
  code: |
    def describe_route(stops):
        first = stops[0]
        last = stops[-1]
        return first " to " last
- stepId: missing-keys/book-a-seat
  mistake: 'The lines after else are not indented'
  code: |
    def book_seat(seats, seat, name):
        if seat in seats:
            return False
        else:
        seats[seat] = name
        return True
- stepId: dict-and-set-comprehensions/scale-recipe
  mistake: 'The result starts as a list instead of a dictionary and is then indexed with a string'
  code: |
    def scale_supplies(daily, days):
        new = []
        for item, amount in daily.items():
            new[item] = amount * days
        return new
- stepId: split-and-join/track-length
  mistake: 'mins is still a string after split, so an int is added to a repeated string'
  code: |
    length = input("Length: ")
    mins, secs = length.split(":")
    total = mins * 60 + int(secs)
    print(total)
- stepId: looping-over-items/label-a-row
  mistake: 'Uses the whole list keys as one dictionary key instead of zipping the lists'
  code: |
    def label_row(headings, row):
        keys = headings.split(",")
        values = row.split(",")
        return {keys: values}
- stepId: counting-things/group-by-initial
  mistake: 'Appends to groups[key] before that key has a list'
  code: |
    def group_names(names):
        groups = {}
        for name in names:
            key = name[0]
            groups[key].append(name)
        return groups
- stepId: changing-a-list/rotate-rota
  mistake: 'Calls pop with square brackets instead of parentheses'
  code: |
    def take_turn(rota):
        first = rota.pop[0]
        rota.append(first)
        return first
- stepId: nested-data/books-by-year
  mistake: 'The dictionary key year has no quotes'
  code: |
    def print_titles(books):
        books.sort(key=lambda b: b[year])
        for b in books:
            print(b[title])
- stepId: args-and-kwargs/split-the-bill
  mistake: 'A local variable named sum hides the built-in sum that the same line calls'
  code: |
    def split_bill(people, *prices):
        sum = sum(prices)
        return sum / people
- stepId: unpacking/invoice-total
  mistake: 'Counts tuple indexes from 1, so row[3] is past the end'
  code: |
    def get_total(rows):
        total = 0
        for row in rows:
            total += row[2] * row[3]
        return total
- stepId: filtering/remove-while-looping
  mistake: 'append is misspelt apend'
  code: |
    def drop_blanks(answers):
        kept = []
        for answer in answers:
            if answer != "":
                kept.apend(answer)
        return kept
- stepId: dict-and-set-comprehensions/email-domains
  mistake: 'The opening bracket became a brace but the closing one is still square'
  code: |
    def find_domains(emails):
        domains = {
            email.split("@")[1].lower()
            for email in emails
        ]
        return sorted(domains)
- stepId: slicing-lists/recent-payments
  mistake: 'The function is defined as get_lastest, so the test cannot find get_latest'
  code: |
    def get_lastest(payments):
        return payments[-3:]
- stepId: searching-and-summing/waiting-list
  mistake: 'Writes is not in instead of not in'
  code: |
    def find_position(names, name):
        if name is not in names:
            return None
        return names.index(name) + 1
- stepId: searching-and-summing/residents-vote
  mistake: 'no_count is used but never assigned'
  code: |
    def get_result(votes):
        yes_count = votes.count("yes")
        if yes_count > no_count:
            return "won"
        elif yes_count < no_count:
            return "lost"
        else:
            return "tied"
- stepId: args-and-kwargs/build-a-query
  mistake: 'One star instead of two, so the function accepts no keyword arguments'
  code: |
    def make_query(*options):
        parts = []
        for name, value in options.items():
            parts.append(name + "=" + value)
        return "&".join(parts)
- stepId: zip/meter-readings
  mistake: 'The loop runs over the length of readings, but ends is one item shorter'
  code: |
    def get_usage(readings):
        ends = readings[1:]
        usage = []
        for i in range(len(readings)):
            usage.append(ends[i] - readings[i])
        return usage
- stepId: set-operations/uncovered-shifts
  mistake: 'Combines two sets with + instead of |'
  code: |
    def find_gaps(days, staff, helpers):
        gaps = days - (staff + helpers)
        return sorted(gaps)
- stepId: tuples/price-range
  mistake: 'The keyword return is written with a capital R'
  code: |
    def find_range(rents):
        low = min(rents)
        high = max(rents)
        Return low, high
- stepId: choosing-a-structure/ferry-fares
  mistake: 'Looks up a dictionary key with parentheses instead of square brackets'
  code: |
    def get_fare(fares, start, end):
        if (start, end) in fares:
            return fares(start, end)
        elif (end, start) in fares:
            return fares(end, start)
        return None
- stepId: counting-things/best-seller
  mistake: 'Calls counts.get() instead of passing the method as the key'
  code: |
    def find_favourite(orders):
        counts = {}
        for drink in orders:
            count = counts.get(drink, 0)
            counts[drink] = count + 1
        return max(counts, key=counts.get())
- stepId: lists/count-frosts
  mistake: 'Compares the whole list readings with 0 instead of the loop variable'
  code: |
    def count_frosts(readings):
        count = 0
        for reading in readings:
            if readings < 0:
                count += 1
        return count
- stepId: sorting/top-three
  mistake: 'Stores the result of sort(), which is None, and then slices it'
  code: |
    def get_top_three(scores):
        top = scores.sort(reverse=True)
        return top[0:3]
- stepId: looping-with-enumerate/race-results
  mistake: 'Uses ++ from other languages instead of += 1'
  code: |
    def print_results(names):
        place = 1
        for name in names:
            print(f"{place}. {name}")
            place++
- stepId: aliases-and-copies/add-encore
  mistake: 'Adds a string to a list with + without wrapping it in a list'
  code: |
    def add_encore(songs):
        return songs + songs[0]
- stepId: changing-a-list/double-recipe
  mistake: 'The new line is not indented under the for'
  code: |
    def double_amounts(amounts):
        doubled = []
        for amount in amounts:
        doubled.append(amount*2)
        return doubled
- stepId: counting-things/count-words
  mistake: 'Increments a dictionary key that does not exist yet'
  code: |
    def count_words(text):
        counts = {}
        for word in text.lower().split():
            counts[word] += 1
        return counts
- stepId: any-and-all/project-status
  mistake: 'Compares the whole list with a number inside any() instead of each item'
  code: |
    def get_status(jobs):
        if min(jobs) == 100:
            return "done"
        elif any(jobs > 0):
            return "started"
        else:
            return "waiting"
- stepId: choosing-a-structure/lost-donations
  mistake: 'gifts is now a list but still uses the set method add'
  code: |
    line = input("Amounts: ")
    gifts = []
    for amount in line.split():
        gifts.add(int(amount))
    print("Gifts:", len(gifts))
    print("Total:", sum(gifts))
- stepId: nested-data/unpaid-invoices
  mistake: 'Indexes the list jobs with a key instead of the loop variable job'
  code: |
    def sum_unpaid(jobs):
        owed = 0
        for job in jobs:
            if jobs["paid"] == False:
                owed += jobs["fee"]
        return owed
- stepId: data-structures-checkpoint/count-votes
  mistake: 'The inner loop is missing, so a whole list of films is used as a dictionary key'
  code: |
    def count_votes(votes):
        counts = {}
        for name, film in votes.items():
            counts[film] = counts.get(film, 0) + 1
        return counts
- stepId: tuples/clocks-forward
  mistake: 'minute is returned but never taken from the tuple'
  code: |
    def add_hour(time):
        hour = (time[0] + 1) % 24
        return (hour, minute)
- stepId: data-structures-checkpoint/parse-ballot
  mistake: '{} makes an empty dictionary, not a set, so it has no add method'
  code: |
    def parse_vote(line):
        name, rest = line.split(":")
        films = {}
        for film in rest.split(","):
            films.add(film.strip().lower())
        return (name, sorted(films))
- stepId: slicing-lists/evening-pulse
  mistake: 'Commas instead of colons in the slice'
  code: |
    def get_evenings(readings):
        return readings[1,,2]
- stepId: nested-data/enrol-a-student
  mistake: 'Uses the variable name as the key instead of the string "names"'
  code: |
    def add_name(classes, title, name):
        record = classes[title]
        record[name].append(name)
- stepId: operators/merge-tills
  mistake: 'The class name Takings is written in lower case'
  code: |
    from dataclasses import dataclass

    @dataclass
    class Takings:
        cash: int
        card: int

        def __add__(self, other):
            cash = self.cash + other.cash
            card = self.card + other.card
            return takings(cash, card)
- stepId: overriding/silent-override
  mistake: 'The renamed method lost its self parameter'
  code: |
    class Notice:
        def __init__(self, text):
            self.text = text

        def get_text(self):
            return self.text

        def print_notice(self):
            print("*", self.get_text())

    class Urgent(Notice):
        def get_text():
            return self.text.upper()
- stepId: class-and-static-methods/read-a-score
  mistake: 'The @classmethod decorator is missing, so the text is passed as cls'
  code: |
    class Score:
        def __init__(self, home, away):
            self.home = home
            self.away = away

        def from_text(cls, text):
            parts = text.split("-")
            return cls(int(parts[0]), int(parts[1]))
- stepId: object-oriented-checkpoint/the-hire
  mistake: 'Uses tools instead of self.tools'
  code: |
    class Tool:
        def __init__(self, name, rate):
            self.name = name
            self.rate = rate

        def get_cost(self, days):
            return self.rate * days

    class Hire:
        def __init__(self, tools, days):
            self.tools = tools
            self.days = days

        def __len__(self):
            return len(tools)

        @property
        def total(self):
            cost = 0
            for tool in tools:
                cost += tool.get_cost(days)
            return cost
- stepId: str-and-repr/ingredient-repr
  mistake: '__repr__ prints the text instead of returning it'
  code: |
    class Jar:
        def __init__(self, label, grams):
            self.label = label
            self.grams = grams

        def __repr__(self):
            print(f"Jar('{self.label}', {self.grams})")
- stepId: iterators-and-generators/instalments
  mistake: 'The keyword yield is misspelt yeild'
  code: |
    class Plan:
        def __init__(self, total, monthly):
            self.total = total
            self.monthly = monthly

        def __iter__(self):
            owed = self.total
            while owed > self.monthly:
                yeild self.monthly
                owed -= self.monthly
            yeild owed
- stepId: first-class/move-money
  mistake: 'Compares the Wallet object with a number instead of its balance'
  code: |
    class Wallet:
        pass

    kofi = Wallet()
    kofi.balance = 50
    mei = Wallet()
    mei.balance = 5

    def move_money(payer, payee, amount):
        if payer >= amount:
            payer.balance = payer.balance - amount
            payee.balance = payee.balance + amount
- stepId: containers/opening-hours
  mistake: 'The special method is named __in__ instead of __contains__'
  code: |
    class Hours:
        def __init__(self, start, end):
            self.start = start
            self.end = end

        def __in__(self, hour):
            return hour >= self.start and hour < self.end
- stepId: operators/cut-fabric
  mistake: '__sub__ returns an int instead of a Fabric, so the result has no cm'
  code: |
    class Fabric:
        def __init__(self, cm):
            self.cm = cm

        def __sub__(self, other):
            left = self.cm - other.cm
            if left < 0:
                left = 0
            return left
- stepId: objects-in-collections/cheapest-quote
  mistake: "Reads an object's attribute with square brackets, as if it were a dictionary"
  code: |
    class Quote:
        def __init__(self, firm, cost):
            self.firm = firm
            self.cost = cost

    def pick_firm(quotes):
        best = min(quotes, key=lambda q: q["cost"])
        return best["firm"]
- stepId: composition/pack-a-suitcase
  mistake: '_init_ has single underscores, so it never runs and self.items is never set'
  code: |
    class Item:
        def __init__(self, name, kg):
            self.name = name
            self.kg = kg

    class Suitcase:
        def _init_(self):
            self.items = []

        def pack_item(self, item):
            self.items.append(item)

        def get_weight(self):
            return sum(i.kg for i in self.items)
- stepId: equality-and-ordering/duplicate-contacts
  mistake: 'Reads other.phone without checking that other is a Contact'
  code: |
    class Contact:
        def __init__(self, name, phone):
            self.name = name
            self.phone = phone

        def __eq__(self, other):
            if self.phone == other.phone:
                return True
            return False
- stepId: objects-in-collections/hotel-rooms
  mistake: 'Uses room instead of guest.room'
  code: |
    class Guest:
        def __init__(self, name, room):
            self.name = name
            self.room = room

    def index_guests(guests):
        rooms = {}
        for guest in guests:
            rooms[room] = guest
        return rooms
- stepId: subclasses/count-drinks
  mistake: 'An extra closing parenthesis was left over from type(item)'
  code: |
    class Cake:
        pass

    class Drink:
        pass

    class Tea(Drink):
        pass

    def count_drinks(order):
        count = 0
        for item in order:
            if isinstance(item), Drink):
                count += 1
        return count
- stepId: iterators-and-generators/bus-times
  mistake: 'The increment is outside the while loop, so the generator yields 0 for ever'
  code: |
    def generate_times(gap):
        minute = 0
        while minute < 60:
            yield minute
        minute += gap
- stepId: decorators/sign-off
  mistake: 'The decorator returns wrapper() instead of wrapper, so print_receipt becomes None'
  code: |
    def add_thanks(func):
        def wrapper():
            func()
            print("Thank you!")
        return wrapper()

    @add_thanks
    def print_receipt():
        print("Total: 12")
- stepId: equality-and-ordering/version-order
  mistake: 'The def line is indented by 5 spaces, which matches no enclosing block'
  code: |
    class Version:
        def __init__(self, major, minor):
            self.major = major
            self.minor = minor

         def __lt__(self, other):
            return (self.major, self.minor) < (other.major, other.minor)
- stepId: methods/cafe-ratings
  mistake: 'add_stars has no self parameter'
  code: |
    class Ratings:
        def __init__(self):
            self.ratings = []

        def add_stars(stars):
            self.ratings.append(stars)

        def get_average():
            return sum(self.ratings) / len(self.ratings)
- stepId: properties/frost-guard
  mistake: 'The setter assigns to self.target instead of self._target, so it calls itself'
  code: |
    class Thermostat:
        def __init__(self):
            self._target = 18

        @property
        def target(self):
            return self._target

        @target.setter
        def target(self, value):
            if value < 7:
                value = 7
            self.target = value
- stepId: object-oriented-checkpoint/the-power-tool
  mistake: 'super is used without its call parentheses'
  code: |
    class Tool:
        def __init__(self, name, rate):
            self.name = name
            self.rate = rate

        def get_cost(self, days):
            return self.rate * days

    class PowerTool(Tool):
        check_fee = 5

        def get_cost(self, days):
            return super.get_cost(days) + check_fee
- stepId: composition/torch
  mistake: 'Calls use_charge on the class Battery instead of on self.battery'
  code: |
    class Battery:
        def __init__(self):
            self.level = 100

        def use_charge(self, amount):
            self.level -= amount

    class Torch:
        def __init__(self):
            self.battery = Battery()

        def flash_light(self):
            Battery.use_charge(5)
- stepId: methods/car-park
  mistake: 'Calls the method is_full without self.'
  code: |
    class CarPark:
        def __init__(self, spaces):
            self.spaces = spaces
            self.cars = 0

        def is_full(self):
            return self.cars == self.spaces

        def admit_car(self):
            if not is_full():
                self.cars += 1
- stepId: regular-expressions/hashtags
  mistake: 're.findall is called without the text to search'
  code: |
    import re

    def find_tags(text):
        tags = re.findall(r"#\w+")
        return tags
- stepId: collections/group-expenses
  mistake: 'Passes an empty list to defaultdict instead of the type list'
  code: |
    from collections import defaultdict

    def group_costs(costs):
        paid = defaultdict([])
        for name, amount in costs:
            paid[name].append(amount)
        return paid
- stepId: several-exceptions/survey-answers
  mistake: 'The exception classes are joined with or, so only KeyError is caught'
  code: |
    def read_age(form):
        try:
            return int(form["age"])
        except KeyError or ValueError or TypeError:
            return None
- stepId: own-module/use-the-postage-module
  mistake: 'The import includes the .py extension'
  code: |
    import postage.py

    grams = int(input("Grams: "))
    price = postage.get_price(grams)
    print(f"{price}p")
- stepId: moving-to-a-computer/usage-message
  mistake: "Converts sys.argv[0], the script's name, instead of sys.argv[1]"
  code: |
    import sys

    def print_minutes():
        if len(sys.argv) == 2:
            hours = int(sys.argv[0])
            print(hours * 60)
        else:
            print("Usage: hours.py HOURS")
- stepId: csv/stock-value
  mistake: 'Multiplies two CSV fields that are still strings'
  code: |
    import csv

    total = 0
    with open("stock.csv") as f:
        reader = csv.DictReader(f)
        for row in reader:
            total += row["count"] * row["price"]
    print("Total:", total)
- stepId: else-and-finally/stuck-printer
  mistake: 'finally is indented inside the try block'
  code: |
    class Printer:
        def __init__(self):
            self.busy = False

        def print_copies(self, text):
            self.busy = True
            try:
                print("Copies:", int(text))
                finally:
                    self.busy = False
- stepId: csv/export-marks
  mistake: 'Passes the fields to writerow as separate arguments instead of one list'
  code: |
    import csv

    def export_marks(marks):
        with open(
            "marks.csv", "w", newline=""
        ) as file:
            writer = csv.writer(file)
            writer.writerow("name", "mark")
            for name in marks:
                writer.writerow(name, marks[name])
- stepId: json/online-order
  mistake: 'Passes the file name to json.load instead of an open file'
  code: |
    import json

    order = json.load("order.json")
    total = sum(item["price"] for item in order["items"])
    print(order["customer"], "owes", total)
- stepId: math-and-statistics/commute-report
  mistake: 'No return or else after No data, so mean still receives the empty list'
  code: |
    from statistics import mean, median

    def print_summary(times):
        if len(times) == 0:
            print("No data")
        print(f"Mean: {mean(times):.1f}")
        print(f"Median: {median(times):.1f}")
- stepId: raise/sensible-discount
  mistake: 'The message string has no closing quote'
  code: |
    def apply_discount(price, percent):
        if percent < 0 or percent > 100:
            raise ValueError("percent out of range)
        return price * (100 - percent) / 100
- stepId: import/square-plot
  mistake: 'Imports maths, but the module is called math'
  code: |
    import maths

    area = int(input("Area: "))
    side = maths.sqrt(area)
    print(f"Side: {side:.1f}")
- stepId: reading-a-file/word-count
  mistake: 'The file name lacks its .txt extension'
  code: |
    with open("speech") as f:
        words = f.read().split()
    print(len(words), "words")
- stepId: pathlib/empty-homework
  mistake: 'Calls glob on the string directory without making it a Path'
  code: |
    from pathlib import Path

    def find_empty(directory):
        empty = []
        for file in directory.glob("*.txt"):
            if not file.read_text():
                empty.append(file.stem)
        return sorted(empty)
- stepId: writing-and-appending/save-laps
  mistake: 'Passes an int to write instead of a string'
  code: |
    def save_laps(laps):
        with open("laps.txt", "w") as f:
            for lap in laps:
                f.write(lap)
                f.write("\n")
- stepId: datetime/days-overdue
  mistake: 'Compares a timedelta with 0 instead of using its days'
  code: |
    from datetime import date

    def count_overdue(due, paid):
        late = date.fromisoformat(paid) - date.fromisoformat(due)
        if late > 0:
            return late
        return 0
- stepId: try-and-except/freezer-reading
  mistake: 'The lines after try are not indented'
  code: |
    try:
    degrees = int(input("Degrees: "))
    print("Logged", degrees)
    except ValueError:
        print("Not a whole number")
- stepId: several-exceptions/vending-machine
  mistake: 'The int() conversion is before the try, so its ValueError is not caught'
  code: |
    snacks = {11: "Crisps", 12: "Nuts"}
    slot = int(input("Slot: "))
    try:
        print(snacks[slot])
    except ValueError:
        print("Numbers only")
    except KeyError:
        print("Empty slot")
- stepId: writing-and-appending/unfinished-jobs
  mistake: 'Opens the new file without "w", so Python tries to read a file that does not exist'
  code: |
    with open("jobs.txt") as file:
        lines = list(file)

    with open("todo.txt") as todo:
        for line in lines:
            if "[x]" not in line:
                todo.write(line)
- stepId: collections/fair-helpdesk
  mistake: 'popleft is misspelt pop_left'
  code: |
    from collections import deque

    def answer_call(queue):
        if len(queue) == 0:
            return "Nobody"
        return queue.pop_left()
- stepId: else-and-finally/egg-boxes
  mistake: 'The keyword else is written with a capital E'
  code: |
    try:
        boxes = int(input("Boxes: "))
    except ValueError:
        print("Numbers only")
    Else:
        print(boxes * 6, "eggs")
- stepId: import/strip-punctuation
  mistake: 'The for line is indented further than the line above for no reason'
  code: |
    import string

    def clean_query(text):
        clean = ""
            for c in text:
                if c not in string.punctuation:
                    clean += c
        return clean
- stepId: guessing-game-one-guess/compare-guess
  mistake: 'Uses = instead of == in the elif condition'
  code: |
    import random

    def compare_guess(guess, secret):
        """Return the clue for guess."""
        if guess < secret:
            return "Too low"
        elif guess = secret:
            return "Correct"
        else:
            return "Too high"
- stepId: word-game-clues/mark-exact
  mistake: 'Loops over the letters of guess and uses each letter as an index'
  code: |
    import random
    import string

    def mark_exact(guess, secret):
        """Mark the exact matches."""
        marks = []
        for i in guess:
            if guess[i] == secret[i]:
                marks.append(guess[i].upper())
            else:
                marks.append(".")
        return marks
- stepId: expense-report-loading/parse-amount
  mistake: 'replace is called without its second argument'
  code: |
    import csv
    from dataclasses import dataclass
    from datetime import date
    from decimal import Decimal
    from decimal import InvalidOperation
    from pathlib import Path

    def parse_amount(text):
        """Return text as a Decimal."""
        text = text.replace(",")
        try:
            return Decimal(text)
        except InvalidOperation:
            raise ValueError("not a number")
- stepId: inventory-tables/open-database
  mistake: 'A trailing comma after the last column makes the SQL statement invalid'
  code: |
    import sqlite3

    CREATE_SQL = (
        "CREATE TABLE IF NOT EXISTS items ("
        "name TEXT PRIMARY KEY, "
        "price INTEGER CHECK (price >= 0), "
        "stock INTEGER CHECK (stock >= 0), "
        ")"
    )

    def open_database(path):
        db = sqlite3.connect(path)
        db.execute(CREATE_SQL)
        return db
- stepId: contact-book-records/clean-phone
  mistake: 'Compares the string digits with 7 instead of its length'
  code: |
    import json
    from pathlib import Path

    def clean_phone(text):
        """Return a normalised number."""
        digits = ""
        for c in text:
            if c.isdigit():
                digits += c
        if digits < 7:
            raise ValueError("Number too short")
        if text[0] == "+":
            digits = "+" + digits
        return digits
- stepId: library-loans-classes/loan-class
  mistake: 'Adds an int to a date instead of a timedelta'
  code: |
    import unittest
    from dataclasses import dataclass
    from datetime import date, timedelta

    LOAN_DAYS = 14
    MAX_LOANS = 2
    DAILY_FINE = 20  # pence
    MAX_FINE = 500  # pence

    @dataclass
    class Loan:
        member: str
        start: date

        @property
        def due(self):
            return self.start + LOAN_DAYS
