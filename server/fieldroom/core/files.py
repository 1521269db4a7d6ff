from http import HTTPStatus
from pathlib import Path

from fastapi import Request, Response
from fastapi.responses import FileResponse

FILE_HEADERS = {
    # Caches revalidate, so a member who loses access stops receiving the file.
    "Cache-Control": "private, no-cache",
    # Uploads are untrusted: a browser must never run one as active content.
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "X-Content-Type-Options": "nosniff",
}


def build_file_response(
    request: Request, path: Path, *, mime: str, etag: str, download_name: str | None = None
) -> Response:
    """Serve `path` with support for Range and If-None-Match."""
    headers = FILE_HEADERS | {"ETag": f'"{etag}"'}
    if request.headers.get("If-None-Match") == headers["ETag"]:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return FileResponse(path, media_type=mime, headers=headers, filename=download_name)
