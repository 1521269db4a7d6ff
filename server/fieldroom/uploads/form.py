from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Request
from pydantic import ValidationError
from starlette.datastructures import FormData
from starlette.formparsers import MultiPartException, MultiPartParser

from fieldroom.core.body_limit import set_body_limit
from fieldroom.core.errors import InvalidInputError, TooLargeError
from fieldroom.core.limits import KIB, MAX_CHUNK_BYTES, MIB
from fieldroom.core.problems import build_validation_error
from fieldroom.uploads.schemas import ChunkForm

MAX_FORM_BYTES = MAX_CHUNK_BYTES + 4 * KIB


class InMemoryFormParser(MultiPartParser):
    """Skips the temporary file, so each chunk is written to disk once."""

    spool_max_size = MAX_FORM_BYTES


async def parse_fields(request: Request) -> FormData:
    set_body_limit(request, MAX_FORM_BYTES)
    parser = InMemoryFormParser(request.headers, request.stream(), max_files=1, max_fields=8)
    try:
        return await parser.parse()
    except (MultiPartException, KeyError) as error:
        detail = "The body is not valid multipart/form-data."
        raise InvalidInputError("validation_failed", detail) from error


def validate_fields(fields: FormData) -> ChunkForm:
    try:
        form = ChunkForm.model_validate(dict(fields))
    except ValidationError as error:
        raise build_validation_error(error.errors()) from error
    if form.size_bytes > MAX_CHUNK_BYTES:
        raise TooLargeError("body_too_large", f"chunk exceeds {MAX_CHUNK_BYTES // MIB} MiB.")
    return form


@asynccontextmanager
async def open_chunk_form(request: Request) -> AsyncIterator[ChunkForm]:
    """Read the body of `request`, and free the chunk's memory when the block ends."""
    fields = await parse_fields(request)
    try:
        yield validate_fields(fields)
    finally:
        await fields.close()
