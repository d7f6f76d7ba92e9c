"""Builds a control-flow graph whose nodes are in source order."""

import ast
import textwrap
from dataclasses import dataclass, field

from .program import Json

# An edge that has no target yet: the index of its source node, and its label.
type Exit = tuple[int, str]

OMITTED_STATEMENTS = (ast.FunctionDef, ast.ClassDef, ast.Import, ast.ImportFrom)


@dataclass
class Loop:
    header_index: int
    break_exits: list[Exit] = field(default_factory=list)


class FlowGraph:
    """Each `add_` method takes the exits that lead to its statement."""

    def __init__(self, code: str, error_lines: set[int]) -> None:
        self.nodes: list[Json] = []
        self.edges: list[Json] = []
        self.node_indexes_by_line: dict[int, int] = {}
        self._code = code
        self._error_lines = error_lines
        self._loops: list[Loop] = []

    def add_node(self, text: str, role: str, depth: int, exits: list[Exit]) -> int:
        self.nodes.append({"text": text, "role": role, "depth": depth})
        self._connect_exits(exits, len(self.nodes) - 1)
        return len(self.nodes) - 1

    def add_block(self, statements: list[ast.stmt], depth: int, exits: list[Exit]) -> list[Exit]:
        for statement in statements:
            match statement:
                case ast.If():
                    exits = self._add_if(statement, depth, exits)
                case ast.For() | ast.While():
                    exits = self._add_loop(statement, depth, exits)
                case ast.Try():
                    exits = self._add_try(statement, depth, exits)
                case ast.Match():
                    exits = self._add_match(statement, depth, exits)
                case ast.With():
                    index = self._add_header(statement.lineno, "keyword", depth, exits)
                    exits = self.add_block(statement.body, depth + 1, [(index, "")])
                case _ if not isinstance(statement, OMITTED_STATEMENTS):
                    exits = self._add_simple_statement(statement, depth, exits)
        return exits

    def _connect_exits(self, exits: list[Exit], target_index: int) -> None:
        for index, label in exits:
            self.edges.append({"sourceIndex": index, "targetIndex": target_index, "label": label})

    def _has_raised(self, node_index: int) -> bool:
        return any(self.node_indexes_by_line.get(line) == node_index for line in self._error_lines)

    def _get_line(self, line: int) -> str:
        return self._code.splitlines()[line - 1].partition("  #")[0].strip()

    def _add_header(self, line: int, role: str, depth: int, exits: list[Exit]) -> int:
        text = self._get_line(line)
        if not text.endswith(":"):
            raise ValueError(f"Expected line {line} to end with a colon, got {text!r}")
        self.node_indexes_by_line[line] = self.add_node(text[:-1], role, depth, exits)
        return self.node_indexes_by_line[line]

    def _add_simple_statement(
        self, statement: ast.stmt, depth: int, exits: list[Exit]
    ) -> list[Exit]:
        """Consecutive simple statements share one node, which ends at a statement that raised."""
        text = textwrap.dedent(ast.get_source_segment(self._code, statement, padded=True) or "")
        index = len(self.nodes) - 1
        is_adjacent = exits == [(index, "")] and self.nodes[index]["depth"] == depth
        if is_adjacent and not self._has_raised(index):
            self.nodes[index]["text"] += f"\n{text}"
        else:
            index = self.add_node(text, "statements", depth, exits)
        for line in range(statement.lineno, (statement.end_lineno or statement.lineno) + 1):
            self.node_indexes_by_line[line] = index

        match statement:
            case ast.Break() if self._loops:
                self._loops[-1].break_exits.append((index, ""))
            case ast.Continue() if self._loops:
                self._connect_exits([(index, "")], self._loops[-1].header_index)
        is_jump = isinstance(statement, ast.Break | ast.Continue | ast.Return | ast.Raise)
        return [] if is_jump else [(index, "")]

    def _add_if(self, statement: ast.If, depth: int, exits: list[Exit]) -> list[Exit]:
        index = self._add_header(statement.lineno, "condition", depth, exits)
        true_exits = self.add_block(statement.body, depth + 1, [(index, "True")])
        is_elif = statement.orelse and statement.orelse[0].col_offset == statement.col_offset
        else_depth = depth if is_elif else depth + 1
        return true_exits + self.add_block(statement.orelse, else_depth, [(index, "False")])

    def _add_loop(
        self, statement: ast.For | ast.While, depth: int, exits: list[Exit]
    ) -> list[Exit]:
        index = self._add_header(statement.lineno, "condition", depth, exits)
        is_for = isinstance(statement, ast.For)
        self._loops.append(Loop(index))
        body_exits = self.add_block(
            statement.body, depth + 1, [(index, "next" if is_for else "True")]
        )
        self._connect_exits(body_exits, index)
        break_exits = self._loops.pop().break_exits
        if self.nodes[index]["text"] == "while True":
            return break_exits
        end_exit = (index, "done" if is_for else "False")
        return break_exits + self.add_block(statement.orelse, depth + 1, [end_exit])

    def _add_match(self, statement: ast.Match, depth: int, exits: list[Exit]) -> list[Exit]:
        exits = [(self._add_header(statement.lineno, "keyword", depth, exits), "")]
        body_exits: list[Exit] = []
        for case in statement.cases:
            index = self._add_header(case.pattern.lineno, "condition", depth, exits)
            body_exits += self.add_block(case.body, depth + 1, [(index, "yes")])
            exits = [] if self.nodes[index]["text"] == "case _" else [(index, "no")]
        return body_exits + exits

    def _add_clause(
        self, keyword: str, body: list[ast.stmt], depth: int, exits: list[Exit]
    ) -> list[Exit]:
        if not body:
            return exits
        index = self.add_node(keyword, "keyword", depth, exits)
        return self.add_block(body, depth + 1, [(index, "")])

    def _add_try(self, statement: ast.Try, depth: int, exits: list[Exit]) -> list[Exit]:
        """Error edges leave the nodes that raised or have a `raise`, or else the first node."""
        first_index = len(self.nodes) + 1
        exits = self._add_clause("try", statement.body, depth, exits)
        error_exits: list[Exit] = [
            (index, "error")
            for index in range(first_index, len(self.nodes))
            if self._has_raised(index) or "\nraise " in f"\n{self.nodes[index]['text']}"
        ]
        if not statement.handlers:
            exits += [(index, label) for index, label in error_exits if (index, "") not in exits]
            return self._add_clause("finally", statement.finalbody, depth, exits)

        error_exits = error_exits or [(first_index, "error")]
        handler_exits: list[Exit] = []
        for handler in statement.handlers:
            index = self._add_header(handler.lineno, "condition", depth, error_exits)
            label = "yes" if len(statement.handlers) > 1 else ""
            handler_exits += self.add_block(handler.body, depth + 1, [(index, label)])
            error_exits = [(index, "no")]
        exits = [(index, label or "ok") for index, label in exits]
        exits = self._add_clause("else", statement.orelse, depth, exits)
        return self._add_clause("finally", statement.finalbody, depth, exits + handler_exits)
