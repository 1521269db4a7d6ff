from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.assets.models import Asset
from fieldroom.canvas.access import Canvas
from fieldroom.canvas.models import CanvasElement
from fieldroom.canvas.schemas import (
    CanvasElementChanged,
    CanvasElementCreate,
    CanvasElementRead,
    ImageShape,
)
from fieldroom.core.errors import ConflictError, NotFoundError
from fieldroom.core.events import publish_after_commit
from fieldroom.folders.visibility import build_item_audience
from fieldroom.sessions.models import SharedItem
from fieldroom.sessions.queries import require_not_ended, select_shared_items
from fieldroom.sessions.sharing import get_shared_item

MAX_ELEMENTS_PER_CANVAS = 5000


def select_elements(canvas: Canvas) -> Select[CanvasElement]:
    """Leave out images whose asset is no longer in the session or visible to the member."""
    shared_asset_ids = (
        select_shared_items(canvas.member)
        .with_only_columns(SharedItem.asset_id)
        .where(SharedItem.session_id == canvas.session.id)
    )
    return select(CanvasElement).where(
        CanvasElement.session_id == canvas.session.id,
        CanvasElement.asset_id.is_(None) | CanvasElement.asset_id.in_(shared_asset_ids),
    )


async def publish_element(db: AsyncSession, canvas: Canvas, element: CanvasElement) -> None:
    audience = canvas.audience
    if element.asset_id is not None:
        asset_audience = build_item_audience(await db.get_one(Asset, element.asset_id))
        audience = asset_audience.model_copy(update={"topic": audience.topic})
    event = CanvasElementChanged(element=CanvasElementRead.model_validate(element))
    publish_after_commit(db, event, audience)


async def check_element_limit(db: AsyncSession, canvas: Canvas) -> None:
    element_counts = await db.scalars(
        select(func.count()).where(
            CanvasElement.session_id == canvas.session.id, ~CanvasElement.is_erased
        )
    )
    if element_counts.one() >= MAX_ELEMENTS_PER_CANVAS:
        detail = f"A canvas holds at most {MAX_ELEMENTS_PER_CANVAS} elements."
        raise ConflictError("canvas_full", detail)


async def create_element(
    db: AsyncSession, canvas: Canvas, request: CanvasElementCreate
) -> CanvasElement:
    require_not_ended(canvas.session)
    await check_element_limit(db, canvas)
    element = CanvasElement(
        id=request.id,
        org_id=canvas.member.org_id,
        owner_id=canvas.member.user_id,
        session_id=canvas.session.id,
        shape=request.shape.model_dump(mode="json"),
    )
    if isinstance(request.shape, ImageShape):
        item = await get_shared_item(db, canvas.member, canvas.session.id, request.shape.asset_id)
        element.asset_id = item.asset_id
    db.add(element)
    await db.flush()
    await publish_element(db, canvas, element)
    return element


async def set_element_erased(
    db: AsyncSession, canvas: Canvas, element_id: UUID, *, is_erased: bool
) -> CanvasElement:
    require_not_ended(canvas.session)
    element = await db.scalar(
        select_elements(canvas).where(CanvasElement.id == element_id).with_for_update()
    )
    if element is None:
        raise NotFoundError("element", element_id)
    if element.is_erased != is_erased:
        if not is_erased:
            await check_element_limit(db, canvas)
        element.is_erased = is_erased
        element.revision += 1
        await publish_element(db, canvas, element)
    return element
