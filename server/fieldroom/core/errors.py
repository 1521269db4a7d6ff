from http import HTTPStatus
from typing import ClassVar

from fastapi import HTTPException


class ApiError(HTTPException):
    """A refusal with a stable `code` for programs and a `detail` for developers."""

    status: ClassVar[HTTPStatus]

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(self.status, detail)
        self.code = code


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self, resource: str, resource_id: object) -> None:
        super().__init__(f"{resource}_not_found", f"No visible {resource} has id {resource_id}.")


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class TooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class UnsupportedTypeError(ApiError):
    status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE


class StorageFullError(ApiError):
    status = HTTPStatus.INSUFFICIENT_STORAGE
