/** Black, red, green, yellow, blue, magenta, cyan and white, then their bright variants. */
export const TERMINAL_COLORS = [
  '#16203C',
  '#FF7A6B',
  '#52D273',
  '#FFDB4D',
  '#6FA4FF',
  '#E08CF5',
  '#4FD3E8',
  '#D5E2F7',
  '#8490B5',
  '#FFAEA4',
  '#8AFFA8',
  '#FFEE99',
  '#A3C6FF',
  '#F2BBFF',
  '#9EF0FA',
  '#FFFFFF',
];
