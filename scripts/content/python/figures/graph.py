from .program import Json, Program, apply_highlight, format_value


def group_by_distance(names: list[str], links: list[tuple[str, str]]) -> list[list[str]]:
    """Breadth-first levels from the first name. Unreachable names start further levels."""
    rows: list[list[str]] = []
    remaining_names = list(names)
    while remaining_names:
        previous_row = rows[-1] if rows else []
        neighbors = [
            name
            for source in previous_row
            for name in remaining_names
            if (source, name) in links or (name, source) in links
        ]
        rows.append(list(dict.fromkeys(neighbors)) or remaining_names[:1])
        remaining_names = [name for name in remaining_names if name not in rows[-1]]
    return rows


def create_figure(spec: Json) -> Json:
    program = Program(spec)
    program.run()
    neighbors_by_name = {
        format_value(key, has_quotes=False): [
            format_value(item, has_quotes=False) for item in items
        ]
        for key, items in program.evaluate(spec["value"]).items()
    }
    links = [(name, target) for name, targets in neighbors_by_name.items() for target in targets]
    names = list(dict.fromkeys([*neighbors_by_name, *(target for _, target in links)]))
    rows = spec.get("rows") or group_by_distance(names, links)
    nodes: list[Json] = [
        {"text": name, "rowIndex": index} for index, row in enumerate(rows) for name in row
    ]
    ordered_names = [node["text"] for node in nodes]
    if sorted(ordered_names) != sorted(names):
        raise ValueError(f"rows must hold each of {names} once")
    apply_highlight(spec["highlight"], zip(ordered_names, nodes, strict=True))
    edges = [
        {
            "sourceIndex": ordered_names.index(source),
            "targetIndex": ordered_names.index(target),
            "isDirected": (target, source) not in links,
        }
        for source, target in links
        if (target, source) not in links or source < target
    ]
    return {"nodes": nodes, "edges": edges}
