import { parse } from 'yaml';
import { z } from 'zod';

/** YAML reads an expression such as `-1` as a number. */
const text = z.union([z.string(), z.number().transform(String)]);
const texts = z.union([z.array(text), text.transform((item) => [item])]);
const textRows = z.array(z.array(text).min(1)).min(1);
const lineNumber = z.int().min(1);

/** Pairs of a label and an expression. In a list, each expression is its own label. */
const labelledExpressions = z.union([
  z
    .array(text)
    .min(1)
    .transform((items) => items.map((item) => [item, item])),
  z.record(z.string(), text).transform((items) => Object.entries(items)),
]);

const programFields = {
  code: z.string().optional(),
  stdin: z.string().optional(),
  expectedError: z.string().optional(),
  run: z.string().optional(),
  title: text.optional(),
};

function requireOneOf(...fieldNames: string[]): z.core.$ZodCheck<object> {
  return z.refine<object>(
    (spec) => fieldNames.filter((name) => name in spec).length === 1,
    `Expected exactly one of ${fieldNames.join(', ')}`,
  );
}

const panelSchema = z.discriminatedUnion('kind', [
  z
    .strictObject({
      ...programFields,
      kind: z.literal('cells'),
      value: text.optional(),
      select: text.optional(),
      highlight: texts.default([]),
      dim: texts.default([]),
      pointers: labelledExpressions.default([]),
      indexes: z.enum(['positive', 'negative', 'both', 'none']).default('positive'),
      direction: z.enum(['right', 'down', 'up']).default('right'),
      hasQuotes: z.boolean().default(true),
    })
    .check(requireOneOf('value', 'select')),
  z.strictObject({
    ...programFields,
    kind: z.literal('objects'),
    names: labelledExpressions,
    highlight: texts.default([]),
  }),
  z
    .strictObject({
      ...programFields,
      kind: z.literal('table'),
      value: text.optional(),
      expressions: texts.optional(),
      loop: texts.optional(),
      rows: textRows.optional(),
      line: lineNumber.optional(),
      columns: z.array(text).optional(),
      highlightRows: z.array(z.int()).default([]),
      highlightColumns: z.array(z.int()).default([]),
      hasIndexes: z.boolean().default(false),
      hasQuotes: z.boolean().default(true),
    })
    .check(requireOneOf('value', 'expressions', 'loop', 'rows')),
  z.strictObject({
    ...programFields,
    kind: z.literal('flow'),
    startLine: lineNumber.optional(),
    endLine: lineNumber.optional(),
    isTraced: z.boolean().default(true),
  }),
  z.strictObject({
    ...programFields,
    kind: z.literal('stack'),
    function: z.string().optional(),
    hasVariables: z.boolean().default(false),
    hasReturnValues: z.boolean().default(true),
  }),
  z
    .strictObject({
      ...programFields,
      kind: z.literal('tree'),
      classes: texts.optional(),
      calls: z.string().optional(),
      heap: text.optional(),
      value: text.optional(),
      paths: z.union([z.string(), z.array(z.string())]).optional(),
      nodes: z.record(z.string(), z.json()).optional(),
      highlight: texts.default([]),
      hasMethods: z.boolean().default(false),
      isIndented: z.boolean().optional(),
    })
    .check(requireOneOf('classes', 'calls', 'heap', 'value', 'paths', 'nodes')),
  z.strictObject({
    ...programFields,
    kind: z.literal('graph'),
    value: text,
    rows: textRows.optional(),
    highlight: texts.default([]),
  }),
]);

const fenceSchema = z
  .looseObject({
    caption: z
      .string()
      .trim()
      .regex(/^[^`]+$/, 'Expected plain text, without backticks')
      .optional(),
    panels: z.array(z.looseObject({})).min(1).default([{}]),
  })
  .transform(({ caption, panels, ...sharedFields }): unknown => ({
    caption,
    panels: panels.map((panel) => ({ ...sharedFields, ...panel })),
  }))
  .pipe(z.object({ caption: z.string().optional(), panels: z.array(panelSchema) }));

export type DiagramSpec = z.output<typeof fenceSchema>;

/** Parses the YAML of a `diagram` fence. Each panel inherits the top-level fields. */
export function parseDiagramSpec(source: string): DiagramSpec {
  const result = fenceSchema.safeParse(parse(source));
  if (!result.success) throw new Error(`Invalid diagram: ${z.prettifyError(result.error)}`);
  return result.data;
}
