import { ACCENT_COLORS, GROUND_COLORS, type CheckerColors } from './colors';
import type { PixelIconName } from './pixel-icons';

/** The module id that `require` returns for an image. */
type ImageAsset = number;

export interface CourseTheme {
  sceneImage: ImageAsset;
  /** The colour of the top edge of `sceneImage`. */
  skyColor: string;
  /** The first colour continues the bottom edge of `sceneImage`. */
  groundColors: CheckerColors;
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
      groundColors: GROUND_COLORS.basics.light,
    },
    dark: {
      sceneImage: require('@/assets/images/scenes/basics-night.png'),
      skyColor: '#162875',
      groundColors: GROUND_COLORS.basics.dark,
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
      groundColors: GROUND_COLORS['control-flow'].light,
    },
    dark: {
      sceneImage: require('@/assets/images/scenes/control-flow-night.png'),
      skyColor: '#172C74',
      groundColors: GROUND_COLORS['control-flow'].dark,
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
      groundColors: GROUND_COLORS['data-structures'].light,
    },
    dark: {
      sceneImage: require('@/assets/images/scenes/data-structures-night.png'),
      skyColor: '#242865',
      groundColors: GROUND_COLORS['data-structures'].dark,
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
      groundColors: GROUND_COLORS['object-oriented'].light,
    },
    dark: {
      sceneImage: require('@/assets/images/scenes/object-oriented-night.png'),
      skyColor: '#1A2474',
      groundColors: GROUND_COLORS['object-oriented'].dark,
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
      groundColors: GROUND_COLORS['files-errors-modules'].light,
    },
    dark: {
      sceneImage: require('@/assets/images/scenes/files-errors-modules-night.png'),
      skyColor: '#242568',
      groundColors: GROUND_COLORS['files-errors-modules'].dark,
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
      groundColors: GROUND_COLORS.projects.light,
    },
    dark: {
      sceneImage: require('@/assets/images/scenes/projects-night.png'),
      skyColor: '#112872',
      groundColors: GROUND_COLORS.projects.dark,
    },
  },
};
