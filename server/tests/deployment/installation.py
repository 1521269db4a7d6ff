"""Installs the server outside the checkout, as docs/deployment.md describes."""

import os
import subprocess
import sys
from pathlib import Path

from tests.support.services import ApiService, Service

REPOSITORY = Path(__file__).parents[3]
PIP_COMMAND = (sys.executable, "-m", "pip", "--quiet", "--disable-pip-version-check")
COMMAND_TIMEOUT_SECONDS = 300


def run_command(*command, check=True, **options):
    return subprocess.run(
        command,
        check=check,
        stdout=subprocess.PIPE,
        text=True,
        timeout=COMMAND_TIMEOUT_SECONDS,
        **options,
    )


def build_wheel(output_directory):
    run_command(*PIP_COMMAND, "wheel", "--no-deps", "-w", output_directory, REPOSITORY / "server")
    [wheel] = output_directory.glob("*.whl")
    return wheel


def install_package(requirement, venv_directory):
    """Return the path of the `fieldroom` executable."""
    run_command(sys.executable, "-m", "venv", "--without-pip", venv_directory)
    run_command(
        *[*PIP_COMMAND, "--python", venv_directory / "bin/python", "install"],
        *["--constraint", REPOSITORY / "server/requirements.lock", requirement],
    )
    return venv_directory / "bin/fieldroom"


class Installation:
    """An installed executable with its settings."""

    def __init__(self, executable, variables):
        self.executable = executable
        self.variables = variables
        self.directory = executable.parent

    def run_program(self, *command, check=True):
        environment = os.environ | self.variables
        return run_command(*command, check=check, env=environment, cwd=self.directory)

    def run_cli(self, *arguments, check=True):
        return self.run_program(self.executable, *arguments, check=check)

    def create_api(self, *arguments):
        options = {"variables": self.variables, "directory": self.directory}
        return ApiService(*arguments, command=[self.executable], **options)

    def create_worker(self):
        command = [self.executable, "worker", "--concurrency", "1"]
        return Service(*command, variables=self.variables, directory=self.directory)
