from typing import Annotated

from fastapi import UploadFile
from pydantic import Field, StringConstraints

from fieldroom.assets.models import UploadState
from fieldroom.core.schemas import ApiModel


class ChunkForm(ApiModel):
    offset: Annotated[int, Field(ge=0)]
    sha256: Annotated[str, StringConstraints(pattern=r"^[0-9a-fA-F]{64}$", to_lower=True)]
    chunk: UploadFile

    @property
    def size_bytes(self) -> int:
        return self.chunk.size or 0


class UploadProgress(ApiModel):
    offset: int
    upload_state: UploadState
