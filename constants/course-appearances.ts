import { ACCENT_COLORS } from './colors';
import type { PixelIconName } from './pixel-icons';

/** The module id that `require` returns for an image. */
type ImageAsset = number;

export interface CourseTheme {
  sceneImage: ImageAsset;
  /** The colour of the top edge of `sceneImage`. */
  skyColor: string;
  /** The two checker colours. The first continues the bottom edge of `sceneImage`. */
  groundColors: [string, string];
}

export interface CourseAppearance {
  icon: PixelIconName;
  accentColor: string;
  decorations: ImageAsset[];
  light: CourseTheme;
  dark: CourseTheme;
}

/** Keyed by course id. */
export const COURSE_APPEARANCES: Record<string, CourseAppearance> = {
  basics: {
    icon: 'egg',
    accentColor: ACCENT_COLORS.blue,
    decorations: [
      require('@/assets/images/decorations/palm.png'),
      require('@/assets/images/decorations/starfish.png'),
    ],
    light: {
      sceneImage: require('@/assets/images/scenes/basics-day.png'),
      skyColor: '#6FA4FF',
      groundColors: ['#FFF1CC', '#FCE9B9'],
    },
    dark: {
      sceneImage: require('@/assets/images/scenes/basics-night.png'),
      skyColor: '#162875',
      groundColors: ['#232C58', '#27315F'],
    },
  },
  'control-flow': {
    icon: 'signpost',
    accentColor: ACCENT_COLORS.green,
    decorations: [
      require('@/assets/images/decorations/pine.png'),
      require('@/assets/images/decorations/flowers.png'),
      require('@/assets/images/decorations/tree.png'),
      require('@/assets/images/decorations/mushroom.png'),
    ],
    light: {
      sceneImage: require('@/assets/images/scenes/control-flow-day.png'),
      skyColor: '#7CCBF0',
      groundColors: ['#DDF5C4', '#D2EFB5'],
    },
    dark: {
      sceneImage: require('@/assets/images/scenes/control-flow-night.png'),
      skyColor: '#172C74',
      groundColors: ['#14343F', '#173A45'],
    },
  },
  'data-structures': {
    icon: 'chest',
    accentColor: ACCENT_COLORS.orange,
    decorations: [
      require('@/assets/images/decorations/cactus.png'),
      require('@/assets/images/decorations/rock.png'),
    ],
    light: {
      sceneImage: require('@/assets/images/scenes/data-structures-day.png'),
      skyColor: '#FFA45C',
      groundColors: ['#FFE0AE', '#FBD69B'],
    },
    dark: {
      sceneImage: require('@/assets/images/scenes/data-structures-night.png'),
      skyColor: '#242865',
      groundColors: ['#322C50', '#383156'],
    },
  },
  'object-oriented': {
    icon: 'robot',
    accentColor: ACCENT_COLORS.purple,
    decorations: [
      require('@/assets/images/decorations/crystal.png'),
      require('@/assets/images/decorations/gear.png'),
    ],
    light: {
      sceneImage: require('@/assets/images/scenes/object-oriented-day.png'),
      skyColor: '#9B7BF0',
      groundColors: ['#EEE3FF', '#E6D8FD'],
    },
    dark: {
      sceneImage: require('@/assets/images/scenes/object-oriented-night.png'),
      skyColor: '#1A2474',
      groundColors: ['#26215A', '#2B2562'],
    },
  },
  'files-errors-modules': {
    icon: 'folder',
    accentColor: ACCENT_COLORS.coral,
    decorations: [
      require('@/assets/images/decorations/maple.png'),
      require('@/assets/images/decorations/pumpkin.png'),
    ],
    light: {
      sceneImage: require('@/assets/images/scenes/files-errors-modules-day.png'),
      skyColor: '#FF8A7D',
      groundColors: ['#FFE5D6', '#FDDBC8'],
    },
    dark: {
      sceneImage: require('@/assets/images/scenes/files-errors-modules-night.png'),
      skyColor: '#242568',
      groundColors: ['#35244A', '#3B2850'],
    },
  },
  projects: {
    icon: 'rocket',
    accentColor: ACCENT_COLORS.cyan,
    decorations: [
      require('@/assets/images/decorations/fir.png'),
      require('@/assets/images/decorations/snowman.png'),
    ],
    light: {
      sceneImage: require('@/assets/images/scenes/projects-day.png'),
      skyColor: '#3FA9E0',
      groundColors: ['#EAF8FF', '#DDF1FC'],
    },
    dark: {
      sceneImage: require('@/assets/images/scenes/projects-night.png'),
      skyColor: '#112872',
      groundColors: ['#16305A', '#193562'],
    },
  },
};
