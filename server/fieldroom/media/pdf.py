from pathlib import Path

import pypdfium2
from PIL import Image

from fieldroom.media.errors import UnreadableMediaError


def render_first_page(path: Path, long_edge: int) -> Image.Image:
    try:
        with pypdfium2.PdfDocument(path) as document:
            page = document[0]
            image: Image.Image = page.render(scale=long_edge / max(page.get_size())).to_pil()
            return image.convert("RGB")
    except pypdfium2.PdfiumError as error:
        raise UnreadableMediaError(f"PDFium cannot open the file: {error}") from error
