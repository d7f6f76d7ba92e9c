import ast
from itertools import pairwise
from types import FrameType
from typing import NamedTuple

from .flow_graph import FlowGraph
from .program import Json, Program


class TraceEvent(NamedTuple):
    frame: FrameType
    name: str
    line: int


def select_statements(tree: ast.Module, spec: Json) -> list[ast.stmt]:
    """Returns the statement at `startLine` and the rest of its block, up to `endLine`."""
    start_line = spec.get("startLine", tree.body[0].lineno)
    end_line = spec.get("endLine", float("inf"))
    for node in ast.walk(tree):
        for _, block in ast.iter_fields(node):
            if isinstance(block, list) and any(
                isinstance(item, ast.stmt) and item.lineno == start_line for item in block
            ):
                return [item for item in block if start_line <= item.lineno <= end_line]
    raise ValueError(f"No statement starts at startLine {start_line}")


def trace_program(program: Program) -> list[TraceEvent]:
    events: list[TraceEvent] = []
    program.run(lambda frame, name, _: events.append(TraceEvent(frame, name, frame.f_lineno)))
    return events


def list_visited_indexes(events: list[TraceEvent], graph: FlowGraph) -> list[int]:
    """Returns the nodes that the first frame to reach the graph visits, in order."""
    paths: dict[FrameType, list[int]] = {}
    for frame, name, line in events:
        index = graph.node_indexes_by_line.get(line)
        if name == "line" and index is not None and graph.nodes[index]["role"] != "keyword":
            paths.setdefault(frame, []).append(index)
    if not paths:
        raise ValueError("The drawn statements never run; call them, or set isTraced to false")
    path: list[int] = []
    for index in next(iter(paths.values())):
        # Keywords such as `finally` have no line event, so they are visited with their block.
        first_index = index
        while first_index > 0 and graph.nodes[first_index - 1]["role"] == "keyword":
            first_index -= 1
        if path[-1:] != [index]:
            path.extend(range(first_index, index + 1))
    return path


def create_figure(spec: Json) -> Json:
    program = Program(spec)
    events = trace_program(program) if spec["isTraced"] else []
    graph = FlowGraph(spec["code"], {line for _, name, line in events if name == "exception"})
    exits = graph.add_block(select_statements(program.tree, spec), 0, [])
    has_end_node = any(label for _, label in exits)
    if has_end_node:
        graph.add_node("end", "keyword", 0, exits)

    if spec["isTraced"]:
        path = list_visited_indexes(events, graph)
        if has_end_node and any(index == path[-1] for index, _ in exits):
            path.append(len(graph.nodes) - 1)
        taken_edges = set(pairwise(path))
        for index, node in enumerate(graph.nodes):
            node["isSkipped"] = index not in path
        for edge in graph.edges:
            edge["isTaken"] = (edge["sourceIndex"], edge["targetIndex"]) in taken_edges
    return {"nodes": graph.nodes, "edges": graph.edges}
