"""Adds the canvas page, whose source is outside the Python project, to the wheel and the sdist."""

import json
import os
import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from hatchling.builders.hooks.plugin.interface import BuildHookInterface

# What `npm run build:canvas` needs. A build from a git URL has no node_modules.
CANVAS_PACKAGES = ["clsx", "esbuild", "konva", "perfect-freehand", "pretendard-std"]


def build_canvas_page(repository: Path) -> None:
    locked = json.loads((repository / "package-lock.json").read_text())["packages"]
    specifiers = [f"{name}@{locked[f'node_modules/{name}']['version']}" for name in CANVAS_PACKAGES]
    with TemporaryDirectory() as prefix:
        options = ["--prefix", prefix, "--ignore-scripts", "--no-audit", "--no-fund"]
        subprocess.run(["npm", "install", *options, *specifiers], cwd=prefix, check=True)
        modules = Path(prefix) / "node_modules"
        environment = os.environ | {
            "NODE_PATH": str(modules),
            "PATH": f"{modules / '.bin'}{os.pathsep}{os.environ['PATH']}",
        }
        subprocess.run(["npm", "run", "build:canvas"], cwd=repository, env=environment, check=True)


class CanvasBuildHook(BuildHookInterface):
    def initialize(self, version: str, build_data: dict[str, Any]) -> None:
        project_directory = Path(self.root)
        is_unpacked_sdist = (project_directory / "PKG-INFO").exists()
        if not is_unpacked_sdist:
            build_canvas_page(project_directory.parent)
