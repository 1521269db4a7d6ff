import asyncio
import sys
from typing import Annotated
from uuid import UUID

import typer
import uvicorn
from alembic import command
from pydantic import ValidationError

from fieldroom.core.database import open_transaction
from fieldroom.core.jobs import Queue
from fieldroom.core.limits import MAX_SOCKET_FRAME_BYTES
from fieldroom.core.problems import build_validation_error
from fieldroom.core.settings import get_settings
from fieldroom.invitations.models import Invitation
from fieldroom.invitations.service import invite_member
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
    except ValidationError as error:
        for problem in error.errors():
            name = str(problem["loc"][0])
            variable = name if name.isupper() else f"FIELDROOM_{name.upper()}"
            typer.echo(f"{variable}: {problem['msg']}", err=True)
        sys.exit(1)


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the HTTP API and the WebSocket."""
    require_valid_settings()
    uvicorn.run(
        "fieldroom.app:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        timeout_graceful_shutdown=10,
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


async def insert_organisation(request: OrganisationCreate) -> UUID:
    async with open_transaction() as db:
        organisation = Organisation(name=request.name)
        db.add(organisation)
        await db.flush()
        await invite_member(
            db, Invitation(org_id=organisation.id, email=request.admin_email, role=Role.ADMIN)
        )
    return organisation.id
