from datetime import datetime
from uuid import UUID

from fieldroom.activity.models import Action
from fieldroom.core.schemas import ReadModel


class ActivityRead(ReadModel):
    id: UUID
    org_id: UUID
    user_id: UUID
    user_name: str
    action: Action
    target_id: UUID
    target_name: str
    detail: str | None
    at: datetime
