import asyncio
import os
import sys
from collections.abc import Iterator
from contextlib import contextmanager, nullcontext
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated
from uuid import UUID

import typer
import uvicorn
from alembic import command
from pydantic import ValidationError

from fieldroom.assets.verification import list_originals, verify_original
from fieldroom.core.database import open_transaction
from fieldroom.core.jobs import Queue
from fieldroom.core.limits import MAX_SOCKET_FRAME_BYTES
from fieldroom.core.problems import build_validation_error
from fieldroom.core.settings import get_settings
from fieldroom.invitations.models import Invitation
from fieldroom.invitations.service import invite_member
from fieldroom.mail.settings import get_mail_settings
from fieldroom.migrations import build_alembic_config
from fieldroom.organisations.models import Organisation
from fieldroom.organisations.permissions import Role
from fieldroom.organisations.schemas import OrganisationCreate
from fieldroom.worker import run_workers

cli = typer.Typer(
    help="The Fieldroom server.", no_args_is_help=True, pretty_exceptions_enable=False
)


def require_valid_settings() -> None:
    """Exit with one line per missing or invalid environment variable."""
    try:
        get_settings()
        get_mail_settings()
    except ValidationError as error:
        for problem in error.errors():
            name = str(problem["loc"][0])
            variable = name if name.isupper() else f"FIELDROOM_{name.upper()}"
            typer.echo(f"{variable}: {problem['msg']}", err=True)
        sys.exit(1)


@contextmanager
def export_metrics(host: str, port: int) -> Iterator[None]:
    with TemporaryDirectory(prefix="fieldroom-metrics-") as directory:
        os.environ["PROMETHEUS_MULTIPROC_DIR"] = directory
        # prometheus_client reads that variable when it is first imported.
        from fieldroom.metrics.exporter import start_exporter

        start_exporter(host, port, Path(directory))
        yield


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    workers: int = 1,
    metrics_host: str = "127.0.0.1",
    metrics_port: Annotated[int | None, typer.Option(help="Default: no metrics.")] = None,
) -> None:
    """Serve the HTTP API and the WebSocket."""
    require_valid_settings()
    with export_metrics(metrics_host, metrics_port) if metrics_port else nullcontext():
        uvicorn.run(
            "fieldroom.app:create_app",
            factory=True,
            host=host,
            port=port,
            workers=workers,
            log_config=None,
            access_log=False,
            timeout_graceful_shutdown=10,
            # Above the idle timeouts of clients and proxies, or a request can race the close.
            timeout_keep_alive=75,
            ws_max_size=MAX_SOCKET_FRAME_BYTES,
            ws_per_message_deflate=False,
        )


@cli.command("worker")
def start_worker(
    queue: Annotated[list[Queue] | None, typer.Option(help="Default: every queue.")] = None,
    concurrency: Annotated[int | None, typer.Option(min=1, help="Processes per queue.")] = None,
) -> None:
    """Run background jobs."""
    require_valid_settings()
    run_workers(queue or list(Queue), concurrency)


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database to this release's schema."""
    require_valid_settings()
    command.upgrade(build_alembic_config(), "head")


@cli.command("create-org")
def create_organisation(name: str, admin_email: Annotated[str, typer.Option()]) -> None:
    """Create an organisation, invite its first admin and print its id."""
    require_valid_settings()
    try:
        request = OrganisationCreate(name=name, admin_email=admin_email)
    except ValidationError as error:
        sys.exit(build_validation_error(error.errors()).detail)
    typer.echo(asyncio.run(insert_organisation(request)))


@cli.command("verify-storage")
def verify_storage() -> None:
    """Print each missing, altered or unreadable original, and exit with 1 if there is one."""
    require_valid_settings()
    originals = asyncio.run(list_originals())
    damaged_count = 0
    for original in originals:
        if (status := verify_original(original)) != "intact":
            damaged_count += 1
            typer.echo(f"{status}\t{original.path}\t{','.join(map(str, original.asset_ids))}")
    typer.echo(f"Originals checked: {len(originals)}. Damaged: {damaged_count}.", err=True)
    sys.exit(1 if damaged_count else 0)


async def insert_organisation(request: OrganisationCreate) -> UUID:
    async with open_transaction() as db:
        organisation = Organisation(name=request.name)
        db.add(organisation)
        await db.flush()
        await invite_member(
            db, Invitation(org_id=organisation.id, email=request.admin_email, role=Role.ADMIN)
        )
    return organisation.id
