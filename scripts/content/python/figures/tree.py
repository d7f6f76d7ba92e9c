from collections.abc import Iterator
from types import FunctionType
from typing import Any

from .calls import Call, CallRecorder
from .program import Json, Program, apply_highlight, format_value

CHILD_ATTRIBUTES = ("left", "right", "children")


def create_node(text: str, children: list[Any], details: list[str] | None = None) -> Json:
    return {"text": text, "details": details or [], "children": children if any(children) else []}


def convert_class(cls: type, has_methods: bool) -> Json:
    methods = [f"{name}()" for name, item in vars(cls).items() if isinstance(item, FunctionType)]
    children = [convert_class(subclass, has_methods) for subclass in cls.__subclasses__()]
    return create_node(cls.__name__, children, methods if has_methods else [])


def convert_class_list(classes: list[type]) -> Json:
    """Puts each class under its nearest ancestor in `classes`. The first class is the root."""
    nodes = {cls: create_node(cls.__name__, []) for cls in classes}
    for cls in classes[1:]:
        if not issubclass(cls, classes[0]):
            raise ValueError(f"{cls.__name__} is not a subclass of {classes[0].__name__}")
        parent = next(ancestor for ancestor in cls.__mro__[1:] if ancestor in nodes)
        nodes[parent]["children"].append(nodes[cls])
    return nodes[classes[0]]


def convert_call(call: Call) -> Json:
    details = [] if call.return_value is None else [f"→ {call.return_value}"]
    return create_node(call.title, [convert_call(child) for child in call.children], details)


def convert_heap(items: list[Any], index: int = 0) -> Json:
    children = [
        convert_heap(items, child_index) if child_index < len(items) else None
        for child_index in (2 * index + 1, 2 * index + 2)
    ]
    return create_node(format_value(items[index]), children)


def convert_value(value: Any) -> list[Json]:
    """A dict gives one node for each key, a list one for each item, and None no node."""
    if value is None:
        return []
    if isinstance(value, dict):
        return [create_node(str(key), convert_value(item)) for key, item in value.items()]
    if isinstance(value, list):
        return [node for item in value for node in convert_value(item)]
    if not any(hasattr(value, name) for name in CHILD_ATTRIBUTES):
        return [create_node(format_value(value, has_quotes=False), [])]

    label = next(item for name, item in vars(value).items() if name not in CHILD_ATTRIBUTES)
    children = value.children if hasattr(value, "children") else [value.left, value.right]
    nodes = [None if child is None else convert_value(child)[0] for child in children]
    return [create_node(format_value(label, has_quotes=False), nodes)]


def nest_paths(paths: list[Any]) -> Json:
    root: Json = {}
    for path in paths:
        directory = root
        for name in str(path).replace("/", "/\n").splitlines():
            directory = directory.setdefault(name, {})
    return root


def create_root(spec: Json) -> Json:
    program = Program(spec)
    if "calls" in spec:
        recorder = CallRecorder()
        program.run(recorder.record_event)
        for call in recorder.calls:
            if call.frame.f_code.co_name == spec["calls"]:
                return convert_call(call)
        raise ValueError(f"The code never calls {spec['calls']}")

    program.run()
    if "classes" in spec:
        classes = [program.evaluate(name) for name in spec["classes"]]
        if len(classes) > 1:
            return convert_class_list(classes)
        return convert_class(classes[0], spec["hasMethods"])
    if "heap" in spec:
        return convert_heap(program.evaluate(spec["heap"]))
    if "paths" in spec:
        paths = spec["paths"]
        value = nest_paths(program.evaluate(paths) if isinstance(paths, str) else paths)
    else:
        value = spec["nodes"] if "nodes" in spec else program.evaluate(spec["value"])
    roots = convert_value(value)
    if len(roots) != 1:
        raise ValueError(f"Expected one root, got {[root['text'] for root in roots]}")
    return roots[0]


def walk_nodes(node: Json) -> Iterator[Json]:
    yield node
    for child in filter(None, node["children"]):
        yield from walk_nodes(child)


def create_figure(spec: Json) -> Json:
    root = create_root(spec)
    apply_highlight(spec["highlight"], ((node["text"], node) for node in walk_nodes(root)))
    return {"root": root, "isIndented": spec.get("isIndented", "paths" in spec)}
