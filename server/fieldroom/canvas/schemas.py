from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from fieldroom.core.events import ClientEvent, ServerEvent
from fieldroom.core.schemas import ApiModel, NotBlank, ReadModel, WithoutNul

MAX_COORDINATE = 1_000_000
MAX_STROKE_POINTS = 1000
MAX_TEXT_LENGTH = 500

Coordinate = Annotated[float, Field(ge=-MAX_COORDINATE, le=MAX_COORDINATE)]
Point = tuple[Coordinate, Coordinate]
Length = Annotated[float, Field(gt=0, le=10_000)]
Color = Annotated[str, StringConstraints(pattern="^#[0-9A-Fa-f]{6}$")]


class StrokeShape(ApiModel):
    kind: Literal["pen", "highlighter"]
    color: Color
    size: Length
    points: Annotated[list[Point], Field(min_length=1, max_length=MAX_STROKE_POINTS)]


class ArrowShape(ApiModel):
    kind: Literal["arrow"]
    color: Color
    size: Length
    start: Point
    end: Point


class TextShape(ApiModel):
    kind: Literal["text"]
    color: Color
    size: Length
    position: Point
    text: Annotated[str, NotBlank, StringConstraints(max_length=MAX_TEXT_LENGTH), WithoutNul]


class ImageShape(ApiModel):
    kind: Literal["image"]
    asset_id: UUID
    position: Point
    width: Length
    height: Length


Shape = StrokeShape | ArrowShape | TextShape | ImageShape


class CanvasAccess(ApiModel):
    token: str


class CanvasElementCreate(ApiModel):
    id: UUID
    shape: Shape


class CanvasElementUpdate(ApiModel):
    is_erased: bool


class CanvasElementRead(ReadModel):
    id: UUID
    shape: Shape
    z_index: int
    is_erased: bool
    revision: int


class CanvasAuthenticate(ClientEvent):
    """The first frame on `/canvas/ws`."""

    type: Literal["canvas.auth"]
    token: str


class CanvasPointerMove(ClientEvent):
    """Sent on `/canvas/ws`. `draft` is being drawn; a null `position` hides the cursor."""

    type: Literal["canvas.move"]
    position: Point | None
    draft: CanvasElementCreate | None


class CanvasPointerMoved(ServerEvent):
    type: Literal["canvas.pointer"] = "canvas.pointer"
    user_id: UUID
    position: Point | None
    draft: CanvasElementCreate | None


class CanvasElementChanged(ServerEvent):
    """Events can arrive out of order: the highest `revision` of an element is current."""

    type: Literal["canvas.element"] = "canvas.element"
    element: CanvasElementRead
