from fieldroom.assets.models import AssetKind
from fieldroom.core.errors import UnsupportedTypeError
from fieldroom.media.documents import OFFICE_XML_PREFIX

MIME_TYPES_BY_KIND = {
    AssetKind.PHOTO: {
        "image/avif",
        "image/bmp",
        "image/gif",
        "image/heic",
        "image/heif",
        "image/jpeg",
        "image/png",
        "image/tiff",
        "image/webp",
    },
    AssetKind.VIDEO: {
        "video/3gpp",
        "video/mp4",
        "video/quicktime",
        "video/webm",
        "video/x-m4v",
        "video/x-matroska",
    },
    AssetKind.DOCUMENT: {
        "application/msword",
        "application/pdf",
        "application/vnd.ms-excel",
        "application/vnd.ms-powerpoint",
        f"{OFFICE_XML_PREFIX}.presentationml.presentation",
        f"{OFFICE_XML_PREFIX}.spreadsheetml.sheet",
        f"{OFFICE_XML_PREFIX}.wordprocessingml.document",
        "text/csv",
        "text/markdown",
        "text/plain",
    },
}
KINDS_BY_MIME = {mime: kind for kind, mimes in MIME_TYPES_BY_KIND.items() for mime in mimes}


def get_asset_kind(mime: str) -> AssetKind:
    if mime not in KINDS_BY_MIME:
        detail = f"mime {mime!r} is not a photo, video, PDF, Office or plain-text type."
        raise UnsupportedTypeError("unsupported_file_type", detail)
    return KINDS_BY_MIME[mime]
