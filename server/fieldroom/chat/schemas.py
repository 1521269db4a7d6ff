from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from fieldroom.chat.models import ChannelType
from fieldroom.core.events import ClientEvent, ServerEvent
from fieldroom.core.limits import MAX_MESSAGE_LENGTH, MAX_NAME_LENGTH
from fieldroom.core.schemas import ApiModel, Name, ReadModel, WithoutNul

MAX_MEMBER_IDS = 1000
MAX_SEQUENCE = 2**53 - 1

SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]
MemberIds = Annotated[set[UUID], Field(max_length=MAX_MEMBER_IDS)]


class ChannelCreate(ApiModel):
    """`memberIds` may omit the creator. A broadcast ignores it; a direct channel ignores `name`."""

    id: UUID
    type: ChannelType
    name: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH), WithoutNul
    ] = ""
    member_ids: MemberIds = Field(default_factory=set)

    @model_validator(mode="after")
    def require_name(self) -> Self:
        if self.type is not ChannelType.DIRECT and not self.name:
            raise ValueError(f"name is required when type is {self.type}")
        return self


class ChannelUpdate(ApiModel):
    name: Name


class ChannelMembersAdd(ApiModel):
    member_ids: Annotated[MemberIds, Field(min_length=1)]


class ReadPositionUpdate(ApiModel):
    sequence: SequenceNumber


class MessageCreate(ApiModel):
    id: UUID
    body: Annotated[str, StringConstraints(max_length=MAX_MESSAGE_LENGTH), WithoutNul]
    asset_id: UUID | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.body.strip() and self.asset_id is None:
            raise ValueError("body must not be blank unless assetId is given")
        return self


class MessageRead(ReadModel):
    """`assetId` is null while `hasAttachment` is true if the reader may no longer see the asset."""

    id: UUID
    channel_id: UUID
    user_id: UUID
    user_name: str
    body: str
    asset_id: UUID | None
    has_attachment: bool
    is_deleted: bool
    sequence: int
    created_at: datetime


class ChannelRead(ReadModel):
    """A channel as the caller sees it. `unreadCount` stops at 100."""

    id: UUID
    org_id: UUID
    owner_id: UUID
    type: ChannelType
    name: str
    member_ids: list[UUID]
    is_session: bool
    last_message: MessageRead | None
    last_activity_at: datetime
    last_read_sequence: int
    unread_count: int


class ChatSend(ClientEvent, MessageCreate):
    type: Literal["chat.send"]
    channel_id: UUID


class ChatMessage(ServerEvent):
    """Events from different API workers can arrive out of order; `sequence` gives the order."""

    type: Literal["chat.message"] = "chat.message"
    message: MessageRead


class ChatMessageDeleted(ServerEvent):
    type: Literal["chat.message_deleted"] = "chat.message_deleted"
    message: MessageRead


class ChannelUpdated(ServerEvent):
    """The channel is new, or its name, members or the recipient's read position changed."""

    type: Literal["channel.updated"] = "channel.updated"
    channel_id: UUID
