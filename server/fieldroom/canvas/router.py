from uuid import UUID

from fastapi import APIRouter, Request, Response

from fieldroom.canvas import page, service, socket
from fieldroom.canvas.access import CanvasToken, CurrentCanvas
from fieldroom.canvas.models import CanvasElement
from fieldroom.canvas.schemas import (
    CanvasAccess,
    CanvasElementCreate,
    CanvasElementRead,
    CanvasElementUpdate,
)
from fieldroom.core.database import Database
from fieldroom.core.errors import NotFoundError
from fieldroom.core.files import build_file_response
from fieldroom.core.pagination import Page, Paging, fetch_page
from fieldroom.core.storage import locate_asset_files
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.organisations.idempotency import find_created_row
from fieldroom.sessions.dependencies import VisibleSession
from fieldroom.sessions.sharing import get_shared_item

router = APIRouter(tags=["canvas"])
router.include_router(page.router, prefix="/canvas")
router.include_router(socket.router, prefix="/canvas")


@router.post("/sessions/{session_id}/canvas-token")
async def create_canvas_token(member: CurrentMember, session: VisibleSession) -> CanvasAccess:
    """Issue the bearer token of the `/canvas` routes, which selects this session's canvas."""
    token = CanvasToken(org_id=member.org_id, user_id=member.user_id, session_id=session.id)
    return CanvasAccess(token=token.encode())


@router.get("/canvas/elements")
async def list_canvas_elements(
    db: Database, canvas: CurrentCanvas, paging: Paging
) -> Page[CanvasElementRead]:
    return await fetch_page(
        db,
        service.select_elements(canvas).where(~CanvasElement.is_erased),
        paging,
        keys=[CanvasElement.z_index],
        serialize=CanvasElementRead.model_validate,
    )


@router.post("/canvas/elements", status_code=201)
async def create_canvas_element(
    db: Database, canvas: CurrentCanvas, body: CanvasElementCreate, response: Response
) -> CanvasElementRead:
    existing = await find_created_row(db, canvas.member, CanvasElement, body.id, response)
    element = existing or await service.create_element(db, canvas, body)
    return CanvasElementRead.model_validate(element)


@router.patch("/canvas/elements/{element_id}")
async def update_canvas_element(
    db: Database, canvas: CurrentCanvas, element_id: UUID, body: CanvasElementUpdate
) -> CanvasElementRead:
    element = await service.set_element_erased(db, canvas, element_id, is_erased=body.is_erased)
    return CanvasElementRead.model_validate(element)


@router.get("/canvas/images/{asset_id}", response_class=Response)
async def get_canvas_image(
    db: Database, canvas: CurrentCanvas, request: Request, asset_id: UUID
) -> Response:
    """Serve the preview of an asset that is shared into the canvas's session."""
    asset = (await get_shared_item(db, canvas.member, canvas.session.id, asset_id)).asset
    if not asset.has_preview:
        raise NotFoundError("preview", asset_id)
    path = locate_asset_files(asset.file_key).preview
    return build_file_response(request, path, mime="image/jpeg", etag=asset.file_key.hex)
