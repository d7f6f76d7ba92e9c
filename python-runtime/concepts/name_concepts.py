"""Detects the `builtin:`, `module:`, `library:` and `method:` concepts of a syntax tree.

Scopes are not distinguished: a name that is bound anywhere is the program's own.
"""

import ast
import builtins
import pkgutil
import sys
from collections.abc import Iterator
from itertools import accumulate

BUILTIN_METHODS = {
    name
    for builtin_type in (str, bytes, int, float, list, tuple, dict, set)
    for name in dir(builtin_type)
    if not name.startswith("_")
}


class Bindings:
    """The names and attributes that a program defines or imports."""

    def __init__(self, tree: ast.AST) -> None:
        self.names: set[str] = set()
        self.attributes: set[str] = set()
        self.import_paths: dict[str, str] = {}
        self.wildcard_modules: list[str] = []
        self.assigned_values: dict[str, ast.expr] = {}
        for node in ast.walk(tree):
            self.record_node(node)

    def record_node(self, node: ast.AST) -> None:
        match node:
            case (
                ast.Name(id=name, ctx=ast.Store())
                | ast.arg(arg=name)
                | ast.FunctionDef(name=name)
                | ast.ExceptHandler(name=str(name))
                | ast.MatchAs(name=str(name))
            ):
                self.names.add(name)
            case ast.ClassDef(name=name, body=body):
                self.names.add(name)
                self.attributes.update(list_member_names(body))
            case ast.Attribute(attr=name, ctx=ast.Store()):
                self.attributes.add(name)
            case ast.Assign(targets=[target], value=value):
                self.assigned_values[ast.unparse(target)] = value
            case ast.Import(names=aliases):
                self.record_imports(aliases, "")
            case ast.ImportFrom(module=str(module), names=[ast.alias(name="*")]):
                self.wildcard_modules.append(module)
            case ast.ImportFrom(module=module, names=aliases):
                self.record_imports(aliases, f"{module}.")
            case _:
                pass

    def record_imports(self, aliases: list[ast.alias], prefix: str) -> None:
        for alias in aliases:
            # `import os.path` binds `os`.
            imported_name = alias.name if alias.asname else get_root_name(alias.name)
            local_name = alias.asname or imported_name
            self.names.add(local_name)
            self.import_paths[local_name] = prefix + imported_name

    def get_import_path(self, node: ast.expr) -> str | None:
        """Return the dotted path of `node` if it is an import or an attribute of one."""
        match node:
            case ast.Name(id=name):
                return self.import_paths.get(name)
            case ast.Attribute(value=value, attr=name):
                parent_path = self.get_import_path(value)
                return parent_path and f"{parent_path}.{name}"
            case _:
                return None

    def is_library_object(self, node: ast.expr) -> bool:
        """Return whether `node` is an import or a standard-library class's instance."""
        value = self.assigned_values.get(ast.unparse(node), node)
        if not isinstance(value, ast.Call):
            return self.get_import_path(value) is not None
        import_path = self.get_import_path(value.func)
        return import_path is not None and is_standard_class(import_path)


def get_root_name(dotted_name: str) -> str:
    return dotted_name.partition(".")[0]


def is_standard_class(import_path: str) -> bool:
    if get_root_name(import_path) not in sys.stdlib_module_names:
        return False
    try:
        return isinstance(pkgutil.resolve_name(import_path), type)
    except ImportError, AttributeError:
        return False


def list_member_names(class_body: list[ast.stmt]) -> Iterator[str]:
    for statement in class_body:
        match statement:
            case (
                ast.FunctionDef(name=name)
                | ast.Assign(targets=[ast.Name(id=name)])
                | ast.AnnAssign(target=ast.Name(id=name))
            ):
                yield name
            case _:
                pass


def get_builtin_concept(name: str) -> str:
    value = getattr(builtins, name)
    is_exception = isinstance(value, type) and issubclass(value, BaseException)
    return "builtin:exceptions" if is_exception else f"builtin:{name}"


def list_used_import_paths(tree: ast.AST, bindings: Bindings) -> Iterator[str]:
    """Yield the dotted path of each imported name that an expression of `tree` refers to."""
    defined_names = bindings.names.union(dir(builtins))
    for node in ast.walk(tree):
        if isinstance(node, ast.expr) and (import_path := bindings.get_import_path(node)):
            yield import_path
        elif isinstance(node, ast.Name) and node.id not in defined_names:
            yield from (f"{module}.{node.id}" for module in bindings.wildcard_modules)


def find_name_concepts(tree: ast.AST, local_modules: set[str]) -> set[str]:
    bindings = Bindings(tree)
    builtin_names = set(dir(builtins)) - bindings.names
    method_names = BUILTIN_METHODS - bindings.attributes
    concepts: set[str] = set()
    modules: set[str] = set()

    for node in ast.walk(tree):
        match node:
            case ast.Name(id=name) if name in builtin_names:
                concepts.add(get_builtin_concept(name))
            # A method is either called or passed, as in `key=str.lower`.
            case (
                ast.Call(func=ast.Attribute(value=receiver, attr=name))
                | ast.keyword(arg="key", value=ast.Attribute(value=receiver, attr=name))
            ) if name in method_names and not bindings.is_library_object(receiver):
                concepts.add(f"method:{name}")
            case ast.Import(names=aliases):
                modules.update(get_root_name(alias.name) for alias in aliases)
            case ast.ImportFrom(module=str(module)):
                modules.add(get_root_name(module))
            case _:
                pass

    standard_modules = (modules & sys.stdlib_module_names) - local_modules
    for import_path in list_used_import_paths(tree, bindings):
        if get_root_name(import_path) in standard_modules:
            # Using `os.path.join` is also using `os.path` and `os`.
            prefixes = accumulate(import_path.split("."), "{}.{}".format)
            concepts.update(f"library:{prefix}" for prefix in prefixes)
    return concepts | {f"module:{name}" for name in standard_modules}
