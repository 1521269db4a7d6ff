"""Serves the canvas page, which `npm run build:canvas` writes to the `static` directory."""

from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.staticfiles import StaticFiles

from fieldroom.core.settings import get_settings

static_files = StaticFiles(directory=Path(__file__).parent / "static", check_dir=False)

router = APIRouter(include_in_schema=False)


@router.get("/page/{file_name}")
async def get_canvas_page_file(request: Request, file_name: str) -> Response:
    response = await static_files.get_response(file_name, request.scope)
    # In older WebKit, 'self' does not match the socket's scheme.
    socket_url = get_settings().build_public_url("/canvas/ws").replace("http", "ws", 1)
    response.headers["Content-Security-Policy"] = (
        f"default-src 'self'; connect-src 'self' {socket_url}; base-uri 'none'; form-action 'none'"
    )
    response.headers["Cache-Control"] = "no-cache"
    return response
