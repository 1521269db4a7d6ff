from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response
from sqlalchemy import select

from fieldroom.chat import messages, queries, service
from fieldroom.chat.access import get_readable_channel, is_listed_for
from fieldroom.chat.models import Channel, Message
from fieldroom.chat.schemas import (
    ChannelCreate,
    ChannelMembersAdd,
    ChannelRead,
    ChannelUpdate,
    MessageCreate,
    MessageRead,
    ReadPositionUpdate,
    SequenceNumber,
)
from fieldroom.core.database import Database
from fieldroom.core.pagination import Page, Paging, fetch_page
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.organisations.idempotency import find_created_row

router = APIRouter(prefix="/channels", tags=["chat"])


async def get_path_channel(db: Database, member: CurrentMember, channel_id: UUID) -> Channel:
    return await get_readable_channel(db, member, channel_id)


PathChannel = Annotated[Channel, Depends(get_path_channel)]


@router.post("", status_code=201)
async def create_channel(
    db: Database, member: CurrentMember, body: ChannelCreate, response: Response
) -> ChannelRead:
    """Create a channel. A pair that already has a direct channel gets that one, with status 200."""
    channel = await find_created_row(db, member, Channel, body.id, response)
    if channel is None and (channel := await service.find_direct_channel(db, member, body)):
        response.status_code = HTTPStatus.OK
    channel = channel or await service.create_channel(db, member, body)
    return await queries.get_channel_summary(db, member, channel.id)


@router.get("")
async def list_channels(db: Database, member: CurrentMember, paging: Paging) -> Page[ChannelRead]:
    """List the caller's channels, the most recently active first."""
    page = await fetch_page(
        db,
        queries.select_channel_summaries(member).where(is_listed_for(member)),
        paging,
        keys=[Channel.last_activity_at, Channel.id],
        descending=True,
        serialize=queries.serialize_channel,
    )
    await queries.attach_last_messages(db, member, page.items)
    return page


@router.get("/{channel_id}")
async def get_channel(db: Database, member: CurrentMember, channel_id: UUID) -> ChannelRead:
    return await queries.get_channel_summary(db, member, channel_id)


@router.patch("/{channel_id}")
async def update_channel(
    db: Database, member: CurrentMember, channel: PathChannel, body: ChannelUpdate
) -> ChannelRead:
    service.require_rename_permission(member, channel)
    await service.rename_channel(db, channel.id, body.name)
    return await queries.get_channel_summary(db, member, channel.id)


@router.post("/{channel_id}/members", status_code=204)
async def add_channel_members(db: Database, channel: PathChannel, body: ChannelMembersAdd) -> None:
    service.require_private_group(channel)
    await service.add_members(db, channel, body.member_ids)


@router.delete("/{channel_id}/members/{user_id}", status_code=204)
async def remove_channel_member(
    db: Database, member: CurrentMember, channel: PathChannel, user_id: UUID
) -> None:
    await service.remove_member(db, member, channel, user_id)


@router.put("/{channel_id}/read-position", status_code=204)
async def advance_read_position(
    db: Database, member: CurrentMember, channel: PathChannel, body: ReadPositionUpdate
) -> None:
    """Mark messages up to `sequence` as read. This adds a session channel to the caller's list."""
    await service.advance_read_position(db, member, channel, body.sequence)


@router.post("/{channel_id}/messages", status_code=201)
async def create_message(
    db: Database, member: CurrentMember, channel_id: UUID, body: MessageCreate, response: Response
) -> MessageRead:
    existing = await find_created_row(db, member, Message, body.id, response)
    return MessageRead.model_validate(
        existing or await messages.send_message(db, member, channel_id, body)
    )


@router.get("/{channel_id}/messages")
async def list_messages(
    db: Database,
    member: CurrentMember,
    channel: PathChannel,
    paging: Paging,
    since: SequenceNumber | None = None,
    before: SequenceNumber | None = None,
) -> Page[MessageRead]:
    """List messages in ascending order if `since` is given, and otherwise newest first.

    `since` and `before` are exclusive bounds on `sequence`.
    """
    statement = select(Message).where(Message.channel_id == channel.id)
    if since is not None:
        statement = statement.where(Message.sequence > since)
    if before is not None:
        statement = statement.where(Message.sequence < before)
    page = await fetch_page(
        db,
        statement,
        paging,
        keys=[Message.sequence],
        descending=since is None,
        serialize=MessageRead.model_validate,
    )
    await queries.redact_invisible_assets(db, member, page.items)
    return page


@router.get("/{channel_id}/deleted-messages")
async def list_deleted_messages(
    db: Database, channel: PathChannel, paging: Paging, since: SequenceNumber
) -> Page[MessageRead]:
    """List the deleted messages after sequence `since`, for a client that has cached them."""
    statement = select(Message).where(
        Message.channel_id == channel.id, Message.sequence > since, Message.is_deleted
    )
    return await fetch_page(
        db, statement, paging, keys=[Message.sequence], serialize=MessageRead.model_validate
    )


@router.delete("/{channel_id}/messages/{message_id}", status_code=204)
async def delete_message(
    db: Database, member: CurrentMember, channel: PathChannel, message_id: UUID
) -> None:
    await messages.delete_message(db, member, channel, message_id)
