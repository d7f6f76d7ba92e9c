export interface CellsFigure {
  kind: 'cells';
  direction: 'right' | 'down' | 'up';
  indexes: 'positive' | 'negative' | 'both' | 'none';
  cells: { text: string; emphasis?: 'highlighted' | 'dimmed'; pointers: string[] }[];
  /** `lastIndex` is inclusive. */
  selection?: { label: string; firstIndex: number; lastIndex: number };
}

/** An item, an attribute or a variable. */
export interface FigureEntry {
  key: string;
  text: string;
  /** The index of the object that the entry refers to. `text` is then empty. */
  targetIndex?: number;
  isHighlighted?: boolean;
}

export interface FigureObject {
  typeName: string;
  /** The whole value on one line; absent for an instance and for a nested collection. */
  text?: string;
  entries: FigureEntry[];
  names: { text: string; isHighlighted?: boolean }[];
}

export interface ObjectsFigure {
  kind: 'objects';
  objects: FigureObject[];
}

export interface TableFigure {
  kind: 'table';
  /** Empty for a table without a header row. */
  columns: string[];
  rows: string[][];
  isCode: boolean;
  hasIndexes: boolean;
  highlightRows: number[];
  highlightColumns: number[];
}

export interface FlowNode {
  text: string;
  role: 'statements' | 'condition' | 'keyword';
  /** The indentation level. */
  depth: number;
  isSkipped?: boolean;
}

export interface FlowEdge {
  sourceIndex: number;
  targetIndex: number;
  label: string;
  isTaken?: boolean;
}

/** A control-flow graph whose nodes are in source order. */
export interface FlowFigure {
  kind: 'flow';
  nodes: FlowNode[];
  edges: FlowEdge[];
}

export interface StackFigure {
  kind: 'stack';
  /** Outermost first. */
  frames: { title: string; entries: FigureEntry[]; returnValue?: string }[];
}

export interface TreeNode {
  text: string;
  details: string[];
  /** `null` is the missing child of a binary tree's node. */
  children: (TreeNode | null)[];
  isHighlighted?: boolean;
}

export interface TreeFigure {
  kind: 'tree';
  root: TreeNode;
  isIndented: boolean;
}

export interface GraphFigure {
  kind: 'graph';
  nodes: { text: string; rowIndex: number; isHighlighted?: boolean }[];
  edges: { sourceIndex: number; targetIndex: number; isDirected: boolean }[];
}

export type Figure =
  CellsFigure | ObjectsFigure | TableFigure | FlowFigure | StackFigure | TreeFigure | GraphFigure;

export interface DiagramPanel {
  title?: string;
  figure: Figure;
}

export interface Diagram {
  panels: DiagramPanel[];
  caption?: string;
}
