"""Prints, as the last line of stdout, the figure for the diagram panel in request.json."""

import importlib
import json
import shutil
from pathlib import Path

request_path = Path("request.json")
spec = json.loads(request_path.read_text())
module = importlib.import_module(f"figures.{spec['kind']}")

# The diagram's code may list its directory, which must hold only the step's files.
request_path.unlink()
shutil.rmtree("figures")

figure = {"kind": spec["kind"], **module.create_figure(spec)}
print(f"\n{json.dumps(figure)}", end="")
