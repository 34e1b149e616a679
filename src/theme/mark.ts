export const MARK_SIZE = 64;

/** The SVG `rect` attributes of the logo, shared by the app and the icon generator. */
export const MARK_STONES = [
  { color: 'fatFill', x: 20, y: 3, width: 25, height: 15, rx: 7.5, transform: 'rotate(6 32 10)' },
  {
    color: 'carbFill',
    x: 11,
    y: 22,
    width: 43,
    height: 17,
    rx: 8.5,
    transform: 'rotate(-4 32 30)',
  },
  { color: 'proteinFill', x: 2, y: 43, width: 60, height: 19, rx: 9.5, transform: 'rotate(0)' },
] as const;
