from fieldroom.assets.schemas import AssetRead
from fieldroom.core.schemas import ApiModel


class TextSegment(ApiModel):
    text: str
    is_match: bool


class SearchMatch(ApiModel):
    title: list[TextSegment]
    snippet: list[TextSegment]
    folder_names: list[str]


class SearchResult(AssetRead):
    match: SearchMatch
