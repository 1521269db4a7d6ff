from datetime import UTC, datetime, timedelta
from typing import Any, ClassVar, Self

import jwt
from pydantic import BaseModel

from fieldroom.core.clock import get_utc_now
from fieldroom.core.errors import UnauthorizedError
from fieldroom.core.settings import get_settings

ALGORITHM = "HS256"


class SignedToken(BaseModel):
    """The claims of one kind of JWT. Its `audience` stops it from being used as another kind."""

    audience: ClassVar[str]
    lifetime: ClassVar[timedelta]

    def encode(self) -> str:
        claims = {"aud": self.audience, "exp": get_utc_now() + self.lifetime}
        secret_key = get_settings().secret_key.get_secret_value()
        return jwt.encode(self.model_dump(mode="json") | claims, secret_key, ALGORITHM)

    @classmethod
    def decode(cls, token: str) -> Self:
        return cls.model_validate(cls._verify_claims(token))

    @classmethod
    def read_expiry(cls, token: str) -> datetime:
        return datetime.fromtimestamp(cls._verify_claims(token)["exp"], UTC)

    @classmethod
    def _verify_claims(cls, token: str) -> dict[str, Any]:
        secret_key = get_settings().secret_key.get_secret_value()
        try:
            return jwt.decode(token, secret_key, [ALGORITHM], audience=cls.audience)
        except (jwt.InvalidTokenError, UnicodeError) as error:
            detail = f"The {cls.audience} token is invalid or expired."
            raise UnauthorizedError("invalid_token", detail) from error
