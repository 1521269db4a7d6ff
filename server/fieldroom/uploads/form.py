from dataclasses import dataclass

from fastapi import Request
from pydantic import ValidationError
from python_multipart.exceptions import MultipartParseError
from starlette.formparsers import MultiPartException, MultiPartParser

from fieldroom.core.body_limit import set_body_limit
from fieldroom.core.errors import InvalidInputError, TooLargeError
from fieldroom.core.limits import KIB, MAX_CHUNK_BYTES, MIB
from fieldroom.core.problems import build_validation_error
from fieldroom.uploads.schemas import ChunkForm

MAX_FORM_BYTES = MAX_CHUNK_BYTES + 4 * KIB


@dataclass(frozen=True)
class Chunk:
    offset: int
    sha256: str
    data: bytes


class InMemoryFormParser(MultiPartParser):
    """Skips the temporary file, so each chunk is written to disk once."""

    spool_max_size = MAX_FORM_BYTES


async def read_chunk(request: Request) -> Chunk:
    set_body_limit(request, MAX_FORM_BYTES)
    parser = InMemoryFormParser(request.headers, request.stream(), max_files=1, max_fields=8)
    try:
        form = ChunkForm.model_validate(dict(await parser.parse()))
    except ValidationError as error:
        raise build_validation_error(error.errors()) from error
    except (MultiPartException, MultipartParseError, KeyError) as error:
        detail = "The body is not valid multipart/form-data."
        raise InvalidInputError("validation_failed", detail) from error
    with form.chunk.file as file:
        data = file.read()
    if len(data) > MAX_CHUNK_BYTES:
        raise TooLargeError("body_too_large", f"chunk exceeds {MAX_CHUNK_BYTES // MIB} MiB.")
    return Chunk(form.offset, form.sha256, data)
