/** Keyed by file name. iOS has no greyscale filter, so each icon has a `locked` image. */
export const PIXEL_ICONS = {
  apple: {
    regular: require('@/assets/images/icons/apple.png'),
    locked: require('@/assets/images/icons/apple-locked.png'),
  },
  bolt: {
    regular: require('@/assets/images/icons/bolt.png'),
    locked: require('@/assets/images/icons/bolt-locked.png'),
  },
  book: {
    regular: require('@/assets/images/icons/book.png'),
    locked: require('@/assets/images/icons/book-locked.png'),
  },
  briefcase: {
    regular: require('@/assets/images/icons/briefcase.png'),
    locked: require('@/assets/images/icons/briefcase-locked.png'),
  },
  bug: {
    regular: require('@/assets/images/icons/bug.png'),
    locked: require('@/assets/images/icons/bug-locked.png'),
  },
  bulb: {
    regular: require('@/assets/images/icons/bulb.png'),
    locked: require('@/assets/images/icons/bulb-locked.png'),
  },
  cards: {
    regular: require('@/assets/images/icons/cards.png'),
    locked: require('@/assets/images/icons/cards-locked.png'),
  },
  chest: {
    regular: require('@/assets/images/icons/chest.png'),
    locked: require('@/assets/images/icons/chest-locked.png'),
  },
  crown: {
    regular: require('@/assets/images/icons/crown.png'),
    locked: require('@/assets/images/icons/crown-locked.png'),
  },
  dice: {
    regular: require('@/assets/images/icons/dice.png'),
    locked: require('@/assets/images/icons/dice-locked.png'),
  },
  dumbbell: {
    regular: require('@/assets/images/icons/dumbbell.png'),
    locked: require('@/assets/images/icons/dumbbell-locked.png'),
  },
  egg: {
    regular: require('@/assets/images/icons/egg.png'),
    locked: require('@/assets/images/icons/egg-locked.png'),
  },
  flag: {
    regular: require('@/assets/images/icons/flag.png'),
    locked: require('@/assets/images/icons/flag-locked.png'),
  },
  flame: {
    regular: require('@/assets/images/icons/flame.png'),
    locked: require('@/assets/images/icons/flame-locked.png'),
  },
  folder: {
    regular: require('@/assets/images/icons/folder.png'),
    locked: require('@/assets/images/icons/folder-locked.png'),
  },
  gem: {
    regular: require('@/assets/images/icons/gem.png'),
    locked: require('@/assets/images/icons/gem-locked.png'),
  },
  lock: {
    regular: require('@/assets/images/icons/lock.png'),
    locked: require('@/assets/images/icons/lock-locked.png'),
  },
  mountain: {
    regular: require('@/assets/images/icons/mountain.png'),
    locked: require('@/assets/images/icons/mountain-locked.png'),
  },
  robot: {
    regular: require('@/assets/images/icons/robot.png'),
    locked: require('@/assets/images/icons/robot-locked.png'),
  },
  rocket: {
    regular: require('@/assets/images/icons/rocket.png'),
    locked: require('@/assets/images/icons/rocket-locked.png'),
  },
  signpost: {
    regular: require('@/assets/images/icons/signpost.png'),
    locked: require('@/assets/images/icons/signpost-locked.png'),
  },
  star: {
    regular: require('@/assets/images/icons/star.png'),
    locked: require('@/assets/images/icons/star-locked.png'),
  },
  target: {
    regular: require('@/assets/images/icons/target.png'),
    locked: require('@/assets/images/icons/target-locked.png'),
  },
  trophy: {
    regular: require('@/assets/images/icons/trophy.png'),
    locked: require('@/assets/images/icons/trophy-locked.png'),
  },
  turtle: {
    regular: require('@/assets/images/icons/turtle.png'),
    locked: require('@/assets/images/icons/turtle-locked.png'),
  },
};

export type PixelIconName = keyof typeof PIXEL_ICONS;
