import type {
  CellsFigure,
  Diagram,
  Figure,
  FigureEntry,
  FlowFigure,
  GraphFigure,
  ObjectsFigure,
  StackFigure,
  TableFigure,
  TreeNode,
} from '@/types/diagram';

import { getItem } from './shapes';

function joinParts(parts: (string | false | undefined)[], separator = ', '): string {
  return parts.filter(Boolean).join(separator);
}

function markHighlight({ text, isHighlighted }: { text: string; isHighlighted?: boolean }): string {
  return isHighlighted ? `${text} (highlighted)` : text;
}

function describeCells({ cells, indexes, selection }: CellsFigure): string[] {
  if (cells.length === 0) return ['No items'];
  const sentences = cells.map(({ text, emphasis, pointers }, index) => {
    const negativeIndex = index - cells.length;
    const position = {
      positive: `Index ${index}`,
      negative: `Index ${negativeIndex}`,
      both: `Index ${index} or ${negativeIndex}`,
      none: index === 0 ? 'First' : 'Then',
    }[indexes];
    return joinParts([
      `${position}: ${text === ' ' ? 'space' : text}`,
      emphasis,
      pointers.length > 0 && `marked ${pointers.join(' and ')}`,
    ]);
  });
  return selection ? [...sentences, `${selection.label} selects what is highlighted`] : sentences;
}

function describeEntry(entry: FigureEntry): string {
  const text = entry.targetIndex === undefined ? entry.text : `object ${entry.targetIndex + 1}`;
  return joinParts([entry.key, markHighlight({ ...entry, text })], ' is ');
}

function describeObjects({ objects }: ObjectsFigure): string[] {
  return objects.map(({ typeName, text, entries, names }, index) => {
    const heading = joinParts([
      `Object ${index + 1}`,
      typeName,
      names.length > 0 && `named ${names.map(markHighlight).join(' and ')}`,
    ]);
    return joinParts([heading, text ?? entries.map(describeEntry).join(', ')], ': ');
  });
}

function describeTable(figure: TableFigure): string[] {
  const { columns, rows, hasIndexes, highlightRows, highlightColumns } = figure;
  const firstNumber = hasIndexes ? 0 : 1;
  const rowSentences = rows.map((row, rowIndex) => {
    const text = `Row ${rowIndex + firstNumber}`;
    const cells = row.map((cell, index) => joinParts([columns[index], cell || 'empty'], ' '));
    return `${markHighlight({ text, isHighlighted: highlightRows.includes(rowIndex) })}: ${cells.join(', ')}`;
  });
  return [
    ...rowSentences,
    ...highlightColumns.map(
      (index) => `Column ${columns[index] ?? index + firstNumber} is highlighted`,
    ),
  ];
}

function describeFlow({ nodes, edges }: FlowFigure): string[] {
  return nodes.map(({ text, isSkipped }, index) =>
    joinParts([
      `Box ${index + 1}${isSkipped ? ' (skipped)' : ''}: ${text.replaceAll('\n', '; ')}`,
      ...edges
        .filter(({ sourceIndex }) => sourceIndex === index)
        .map(
          ({ label, targetIndex }) => `${label ? `on ${label}` : 'then'} to box ${targetIndex + 1}`,
        ),
    ]),
  );
}

function describeStack({ frames }: StackFigure): string[] {
  return frames.map(({ title, entries, returnValue }, index) =>
    joinParts([
      index === 0 ? title : `That calls ${title}`,
      entries.length > 0 && `where ${entries.map(describeEntry).join(' and ')}`,
      returnValue !== undefined && `which returns ${returnValue}`,
    ]),
  );
}

function describeTreeNode(node: TreeNode | null): string {
  return node ? joinParts([markHighlight(node), ...node.details], ' ') : 'nothing';
}

function describeBranches(node: TreeNode | null): string[] {
  if (!node || node.children.length === 0) return [];
  return [
    `Under ${node.text}: ${node.children.map(describeTreeNode).join(', ')}`,
    ...node.children.flatMap(describeBranches),
  ];
}

function describeGraph({ nodes, edges }: GraphFigure): string[] {
  const links = edges.map(({ sourceIndex, targetIndex, isDirected }) =>
    [sourceIndex, targetIndex]
      .map((index) => getItem(nodes, index).text)
      .join(isDirected ? ' leads to ' : ' is joined to '),
  );
  return [nodes.map(markHighlight).join(', '), ...links];
}

function describeFigure(figure: Figure): string[] {
  switch (figure.kind) {
    case 'cells':
      return ['Diagram of a sequence', ...describeCells(figure)];
    case 'objects':
      return ['Diagram of names and objects', ...describeObjects(figure)];
    case 'table':
      return ['Table', ...describeTable(figure)];
    case 'flow':
      return ['Flowchart', ...describeFlow(figure)];
    case 'stack':
      return ['Diagram of calls', ...describeStack(figure)];
    case 'tree':
      return [
        `Tree that starts at ${describeTreeNode(figure.root)}`,
        ...describeBranches(figure.root),
      ];
    case 'graph':
      return ['Diagram of connections', ...describeGraph(figure)];
  }
}

/** The text alternative that a screen reader speaks. The caption is separate, visible text. */
export function describeDiagram({ panels }: Diagram): string {
  const sentences = panels.flatMap(({ title, figure }) => [title, ...describeFigure(figure)]);
  return `${joinParts(sentences, '. ')}.`;
}
