import asyncio

from alembic import context
from sqlalchemy import Connection

from fieldroom.core.database import Base, get_engine
from fieldroom.core.domains import import_domain_modules


def run_migrations(connection: Connection) -> None:
    import_domain_modules("models")
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    engine = get_engine()
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(connect_and_migrate())
