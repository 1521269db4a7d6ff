from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from fieldroom.core.database import Database
from fieldroom.core.errors import UnavailableError
from fieldroom.core.redis import get_redis
from fieldroom.core.schemas import ApiModel

API_VERSION = 1

router = APIRouter(tags=["health"])


class Health(ApiModel):
    product: Literal["Fieldroom"] = "Fieldroom"
    api_version: int = API_VERSION


@router.get("/health")
async def get_health(db: Database) -> Health:
    try:
        await db.execute(select(1))
        await get_redis().ping()
    except (OSError, SQLAlchemyError, RedisError) as error:
        raise UnavailableError("unhealthy", "PostgreSQL or Redis does not answer.") from error
    return Health()
