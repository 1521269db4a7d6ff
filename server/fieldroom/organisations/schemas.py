from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr

from fieldroom.core.events import ServerEvent
from fieldroom.core.schemas import ApiModel, Name, ReadModel
from fieldroom.organisations.permissions import Permission, Role

Email = Annotated[EmailStr, AfterValidator(str.lower)]


class OrganisationCreate(ApiModel):
    name: Name
    admin_email: Email


class OrganisationRead(ReadModel):
    """An organisation with the caller's role in it."""

    id: UUID
    name: str
    role: Role
    permissions: list[Permission]


class MemberRead(ReadModel):
    user_id: UUID
    org_id: UUID
    display_name: str
    role: Role
    share_location: bool


class MemberUpdated(ServerEvent):
    """A member joined, changed or, when `role` is null, was removed."""

    type: Literal["member.updated"] = "member.updated"
    user_id: UUID
    role: Role | None
