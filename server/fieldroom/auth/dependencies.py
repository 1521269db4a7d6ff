from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from fieldroom.auth.tokens import authenticate_user
from fieldroom.core.database import Database

BearerToken = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


async def get_current_user_id(db: Database, bearer: BearerToken) -> UUID:
    return await authenticate_user(db, bearer.credentials)


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
