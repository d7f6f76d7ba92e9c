// The commands that python-runtime/turtle sends. Lengths are in pixels, with the y axis pointing
// down; angles are in degrees, anticlockwise from east; `id` identifies a turtle.
import * as z from 'zod/mini';

const id = z.number();
const pixels = z.number();
const commandIndex = z.number();
const color = z.string().check(z.regex(/^(#[0-9a-f]{6}|none)$/));
const points = z.array(z.tuple([pixels, pixels]));

export const drawingCommandSchema = z.discriminatedUnion('type', [
  /** Starts the stroke that the following `line` or `dot` commands extend. */
  z.object({ type: z.literal('stroke'), id, color, width: pixels }),
  /** A `move` is animated like a `line`, but draws nothing. A `jump` takes no time. */
  z.object({ type: z.enum(['line', 'move', 'jump']), id, x: pixels, y: pixels }),
  z.object({ type: z.literal('dot'), id }),
  /** Turns by `angle`, which ends at `heading`. */
  z.object({ type: z.literal('turn'), id, heading: z.number(), angle: z.number() }),
  /** Lies below everything that was drawn from `startIndex` on. */
  z.object({ type: z.literal('fill'), id, startIndex: commandIndex, color, points }),
  z.object({ type: z.literal('stamp'), id }),
  z.object({
    type: z.literal('text'),
    id,
    text: z.string(),
    color,
    align: z.enum(['left', 'center', 'right']),
    font: z.object({
      size: pixels,
      isBold: z.boolean(),
      isItalic: z.boolean(),
      isMonospaced: z.boolean(),
    }),
    width: pixels,
  }),
  /** Removes what the turtle drew from `startIndex` up to, but not including, `endIndex`. */
  z.object({ type: z.literal('erase'), id, startIndex: commandIndex, endIndex: commandIndex }),
  /** The turtle's figure, facing east. A null colour stands for that of the `colors` command. */
  z.object({
    type: z.literal('shape'),
    id,
    polygons: z.array(z.object({ points, fill: z.nullable(color), outline: z.nullable(color) })),
    outlineWidth: pixels,
    isVisible: z.boolean(),
  }),
  z.object({ type: z.literal('colors'), id, fill: color, outline: color }),
  z.object({ type: z.literal('speed'), id, speed: z.number() }),
  z.object({ type: z.literal('background'), color }),
  /** Two opposite corners of the region that the program means to show. */
  z.object({ type: z.literal('window'), corners: points }),
  /** The argument of `tracer()`. Zero turns animation off. */
  z.object({ type: z.literal('tracer'), updateInterval: z.number() }),
  z.object({ type: z.literal('pause'), durationMs: z.number() }),
]);

export type DrawingCommand = z.infer<typeof drawingCommandSchema>;
export type CommandOfType<Type extends DrawingCommand['type']> = DrawingCommand & { type: Type };

/** A finished picture that the build stores with a step. */
export interface StoredPicture {
  background: string;
  /** From bottom to top: polylines, dots of one point, and polygons, whose `width` is 0. */
  marks: {
    kind: 'line' | 'dot' | 'fill';
    color: string;
    width: number;
    points: [x: number, y: number][];
  }[];
}

export type PictureMarkKind = 'line' | 'dot' | 'fill' | 'text';

/** How the learner's picture differs from the target. */
export type PictureDifference =
  | { type: 'missing' | 'extra'; kind: PictureMarkKind; color: string }
  | { type: 'thin' | 'thick'; kind: 'line' | 'dot'; color: string }
  | { type: 'color'; kind: PictureMarkKind | 'background'; expected: string; actual: string }
  /** The right marks overlap in the wrong order. */
  | { type: 'order' }
  | { type: 'reflection'; isVertical: boolean }
  | { type: 'translation'; x: number; y: number }
  | { type: 'scale'; isLarger: boolean };
