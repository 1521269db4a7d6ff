"""Converts exceptions to RFC 9457 problem details."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from fieldroom.core.errors import ApiError, InvalidInputError, UnavailableError
from fieldroom.core.outages import POSSIBLE_OUTAGE_TYPES, is_outage
from fieldroom.core.schemas import ApiModel

logger = structlog.get_logger()


class Problem(ApiModel):
    status: int
    code: str
    detail: str


def build_validation_error(errors: Sequence[Mapping[str, Any]]) -> InvalidInputError:
    messages = (f"{'.'.join(map(str, error['loc']))}: {error['msg']}" for error in errors)
    return InvalidInputError("validation_failed", "; ".join(messages))


def build_problem(error: Exception) -> Problem:
    match error:
        case ApiError():
            return Problem(status=error.status, code=error.code, detail=error.detail)
        case RequestValidationError():
            return build_problem(build_validation_error(error.errors()))
        case HTTPException():
            code = HTTPStatus(error.status_code).name.lower()
            return Problem(status=error.status_code, code=code, detail=error.detail)
        case ClientDisconnect():
            return Problem(status=400, code="request_incomplete", detail="The body ended early.")
        case _:
            return Problem(status=500, code="internal_error", detail="The server failed.")


async def respond_with_problem(_request: Request, error: Exception) -> JSONResponse:
    problem = build_problem(error)
    return JSONResponse(problem.model_dump(), problem.status, media_type="application/problem+json")


async def respond_to_outage(request: Request, error: Exception) -> JSONResponse:
    if not is_outage(error):
        raise error
    logger.warning("service_unavailable", reason=repr(error))
    refusal = UnavailableError("service_unavailable", "PostgreSQL or Redis does not answer.")
    return await respond_with_problem(request, refusal)


def register_problem_handlers(app: FastAPI) -> None:
    for outage_type in POSSIBLE_OUTAGE_TYPES:
        app.add_exception_handler(outage_type, respond_to_outage)
    for error_type in (HTTPException, RequestValidationError, ClientDisconnect, Exception):
        app.add_exception_handler(error_type, respond_with_problem)
