from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.chat.messages import send_message
from fieldroom.chat.models import Message
from fieldroom.chat.schemas import ChatMessage, ChatSend, MessageRead
from fieldroom.organisations.idempotency import find_created_row
from fieldroom.organisations.models import Member
from fieldroom.realtime.dispatch import register_frame_handler


@register_frame_handler(ChatSend)
async def handle_chat_send(db: AsyncSession, member: Member, event: ChatSend) -> ChatMessage | None:
    """Store and publish the message. A repeat is confirmed to the sending socket only."""
    if existing := await find_created_row(db, member, Message, event.id):
        return ChatMessage(message=MessageRead.model_validate(existing))
    await send_message(db, member, event.channel_id, event)
    return None
