from uuid import UUID

from pydantic import NonNegativeFloat

from fieldroom.core.schemas import ApiModel, Title


class ClipFields(ApiModel):
    id: UUID
    title: Title
    # The default is the folder of the source.
    folder_id: UUID | None = None


class FrameClipCreate(ClipFields):
    """The frames from `inFrame` up to, but not including, `outFrame`."""

    in_frame: int
    out_frame: int


class TimeClipCreate(ClipFields):
    """For a client without the frame timestamps. Each time is snapped to the nearest frame."""

    start_seconds: NonNegativeFloat
    end_seconds: NonNegativeFloat


ClipCreate = FrameClipCreate | TimeClipCreate
