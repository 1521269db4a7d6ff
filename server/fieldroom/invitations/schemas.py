from datetime import datetime
from uuid import UUID

from fieldroom.core.schemas import ApiModel, ReadModel
from fieldroom.organisations.permissions import Role
from fieldroom.organisations.schemas import Email


class InvitationCreate(ApiModel):
    id: UUID
    email: Email
    role: Role


class InvitationRead(ReadModel):
    id: UUID
    email: str
    role: Role
    link: str
    is_mailed: bool
    created_at: datetime
    accepted_at: datetime | None
