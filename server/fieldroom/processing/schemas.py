from fieldroom.assets.models import ProcessingState
from fieldroom.core.schemas import ApiModel
from fieldroom.processing.models import ProcessingFailure, ProcessingStep


class ProcessingStatus(ApiModel):
    """Unlike an asset's `processingState`, `state` is done only when the transcode is too."""

    state: ProcessingState
    step: ProcessingStep
    # The completed fraction of `step`, from 0 to 1.
    progress: float
    failure: ProcessingFailure | None
