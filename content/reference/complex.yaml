id: complex
kind: builtin
topic: Numbers
name: complex
signature: complex(real=0, imag=0)
summary: Makes a number with a real and an imaginary part.
parameters:
  real=0: The real part.
  imag=0: The imaginary part.
example:
  code: |
    point = complex(3, 4)
    print(point)
    print(abs(point))
  expectedOutput: |
    (3+4j)
    5.0
relatedIds: [float, abs]
aliases: [imaginary number, complex number, real and imaginary parts]
