"""Tells a temporary loss of PostgreSQL or Redis from a bug."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager

import asyncpg
import kombu.exceptions
import redis
import sqlalchemy.exc

# Connection exception, insufficient resources and operator intervention.
OUTAGE_SQLSTATE_CLASSES = ("08", "53", "57")
CONNECTION_ERROR_TYPES = (
    ConnectionError,
    TimeoutError,
    socket.gaierror,
    kombu.exceptions.OperationalError,
    redis.ConnectionError,
    redis.TimeoutError,
    sqlalchemy.exc.TimeoutError,
)
POSSIBLE_OUTAGE_TYPES = (*CONNECTION_ERROR_TYPES, asyncpg.PostgresError, sqlalchemy.exc.DBAPIError)


def is_outage(error: BaseException) -> bool:
    match error:
        case sqlalchemy.exc.DBAPIError():
            return error.connection_invalidated or is_outage(error.driver_exception)
        case asyncpg.PostgresError():
            return str(error.sqlstate).startswith(OUTAGE_SQLSTATE_CLASSES)
    return isinstance(error, CONNECTION_ERROR_TYPES)


@contextmanager
def suppress_outage() -> Iterator[None]:
    try:
        yield
    except POSSIBLE_OUTAGE_TYPES as error:
        if not is_outage(error):
            raise
