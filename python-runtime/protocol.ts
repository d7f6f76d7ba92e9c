import * as z from 'zod/mini';

import type { DrawingCommand } from '@/types/drawing';

import type { Bytes } from './bytes';

export const ASSET_NAMES = ['worker', 'interpreter', 'bootstrap', 'stdlib'] as const;
export type AssetName = (typeof ASSET_NAMES)[number];

/** Bounds a bridge message. A multiple of 4, so that each chunk of base64 is valid by itself. */
export const MAX_CHUNK_LENGTH = 768 * 1024;

export const sourceModuleSchema = z.object({ path: z.string(), source: z.string() });

const errorVariableSchema = z.object({
  name: z.string(),
  typeName: z.string(),
  valueText: z.string(),
  length: z.optional(z.number()),
  firstItemTypeName: z.optional(z.string()),
  keys: z.optional(z.array(z.string())),
  attributes: z.optional(z.array(z.object({ name: z.string(), typeName: z.string() }))),
});

const failingNodeSchema = z.object({
  source: z.string(),
  callee: z.optional(z.string()),
  target: z.optional(z.string()),
  argument: z.optional(z.string()),
  operands: z.array(z.object({ source: z.string(), typeName: z.nullable(z.string()) })),
});

export const pythonErrorSchema = z.object({
  typeName: z.string(),
  message: z.string(),
  line: z.nullable(z.number()),
  module: z.optional(z.extend(sourceModuleSchema, { mainLine: z.nullable(z.number()) })),
  columnRange: z.nullable(z.tuple([z.number(), z.number()])),
  functionName: z.nullable(z.string()),
  variables: z.array(errorVariableSchema),
  node: z.optional(failingNodeSchema),
  expressions: z.optional(z.array(errorVariableSchema)),
  suggestion: z.optional(z.string()),
});

export const traceVariableSchema = z.object({
  name: z.string(),
  value: z.object({
    typeName: z.string(),
    text: z.string(),
    objectId: z.nullable(z.number()),
    items: z.nullable(z.array(z.string())),
    omittedItemCount: z.number(),
    omittedContent: z.optional(
      z.object({
        hash: z.number(),
        changedItems: z.array(z.object({ index: z.number(), text: z.string() })),
      }),
    ),
  }),
});

export const packedFrameSchema = z.object({
  functionName: z.nullable(z.string()),
  modulePath: z.optional(z.string()),
  isClassBody: z.boolean(),
  generatorId: z.nullable(z.number()),
  variableIndexes: z.array(z.number()),
});

export const packedStepSchema = z.object({
  event: z.enum(['line', 'return', 'yield', 'await', 'exception', 'end']),
  line: z.number(),
  frameIndexes: z.array(z.number()),
  resultText: z.nullable(z.string()),
  outputLength: z.number(),
  drawingLength: z.number(),
});

/** An `ExecutionTrace` in which each distinct variable and frame is stored once. */
const packedTraceSchema = z.object({
  variables: z.array(traceVariableSchema),
  frames: z.array(packedFrameSchema),
  steps: z.array(packedStepSchema),
  modules: z.array(sourceModuleSchema),
  isTruncated: z.boolean(),
});

const runRequestSchema = z.object({
  code: z.string(),
  stdin: z.array(z.string()),
  /** Their contents precede the request, or were sent for the previous one. */
  inputFilePaths: z.array(z.string()),
  commandLineArguments: z.array(z.string()),
  setupCode: z.nullable(z.string()),
  testCode: z.nullable(z.string()),
  isInteractive: z.boolean(),
  shouldTrace: z.boolean(),
  shell: z.nullable(z.object({ sessionId: z.number(), isProgram: z.boolean() })),
  timeoutMs: z.number(),
});

const outputFileSchema = z.object({
  path: z.string(),
  byteCount: z.number(),
  text: z.nullable(z.string()),
  isTruncated: z.boolean(),
});

const runOutcomeSchema = z.object({
  status: z.enum(['completed', 'error', 'timeout', 'output_limit', 'replay_failed', 'crashed']),
  traceback: z.nullable(z.string()),
  error: z.nullable(pythonErrorSchema),
  outputFiles: z.array(outputFileSchema),
  trace: z.nullable(packedTraceSchema),
  durationMs: z.number(),
  hasRecentSleep: z.boolean(),
  namespaceOutline: z.optional(z.string()),
});

/** From the app to the page. */
export const appMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('assetChunk'),
    name: z.enum(ASSET_NAMES),
    base64: z.string(),
    isLast: z.boolean(),
  }),
  z.object({
    type: z.literal('inputFileChunk'),
    path: z.string(),
    text: z.string(),
    isBase64: z.boolean(),
    isLast: z.boolean(),
  }),
  z.object({ type: z.literal('boot'), hashSeed: z.nullable(z.number()) }),
  z.object({ type: z.literal('run'), request: runRequestSchema }),
  z.object({ type: z.literal('input'), line: z.nullable(z.string()) }),
]);

/** From the page, or from the worker through the page, to the app. */
export const runtimeMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('environment'),
    environment: z.object({ userAgent: z.string(), hasWebAssembly: z.boolean() }),
  }),
  z.object({ type: z.literal('pageLoaded') }),
  z.object({ type: z.literal('chunkReceived') }),
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('fatalError'), message: z.string() }),
  z.object({
    type: z.literal('output'),
    chunks: z.array(
      z.object({ stream: z.enum(['stdout', 'stderr', 'prompt', 'stdin']), text: z.string() }),
    ),
  }),
  z.object({
    type: z.literal('outputFileChunk'),
    path: z.string(),
    base64: z.string(),
    isFirst: z.boolean(),
  }),
  // The worker has validated each command, which would take seconds in Hermes.
  z.object({ type: z.literal('drawing'), commands: z.custom<DrawingCommand[]>(Array.isArray) }),
  z.object({ type: z.literal('testStarted') }),
  z.object({ type: z.literal('traceStarted'), outcome: runOutcomeSchema }),
  z.object({
    type: z.literal('needInput'),
    isSecret: z.boolean(),
    outputFiles: z.array(outputFileSchema),
    durationMs: z.number(),
  }),
  z.object({ type: z.literal('replayFinished') }),
  z.object({ type: z.literal('finished'), outcome: runOutcomeSchema, heapByteCount: z.number() }),
]);

export type PackedTrace = z.infer<typeof packedTraceSchema>;
export type OutputFileSummary = z.infer<typeof outputFileSchema>;
export type RunRequest = z.infer<typeof runRequestSchema>;
export type RunOutcome = z.infer<typeof runOutcomeSchema>;
export type AppMessage = z.infer<typeof appMessageSchema>;
export type RuntimeMessage = z.infer<typeof runtimeMessageSchema>;

/** From the page to the worker: validated app messages, with each asset and file whole and decoded. */
export type WorkerCommand =
  | Exclude<AppMessage, { type: 'assetChunk' | 'inputFileChunk' }>
  | { type: 'inputFile'; path: string; bytes: Bytes }
  | { type: 'asset'; name: Exclude<AssetName, 'worker'>; bytes: Bytes };
