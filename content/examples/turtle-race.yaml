id: turtle-race
theme: drawing
title: Turtle race
summary: Four turtles, one finish line, and a new winner each time.
code: |
  import random
  from turtle import Turtle

  FINISH = 220
  judge = Turtle(visible=False)
  judge.teleport(FINISH + 16, -20)
  judge.sety(125)

  racers = []
  for name in ["red", "blue",
               "green", "purple"]:
      racer = Turtle("turtle")
      racer.color(name)
      racer.pensize(3)
      racer.speed(2)
      racer.teleport(0, 35 * len(racers))
      racers.append(racer)

  while racer.xcor() < FINISH:
      racer = random.choice(racers)
      racer.forward(random.randint(5, 25))

  winner = racer.pencolor().title()
  judge.teleport(0, 125)
  judge.write(f"{winner} wins!",
              font=("Arial", 16, "bold"))
