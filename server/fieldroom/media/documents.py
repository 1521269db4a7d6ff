"""Extracts the searchable text of documents."""

import io
from collections.abc import Callable, Iterator
from pathlib import Path
from zipfile import ZipFile

import docx
import openpyxl
import pptx
import pypdfium2

from fieldroom.core.limits import MIB
from fieldroom.media.errors import UnreadableMediaError
from fieldroom.media.text import read_plain_text

MAX_TEXT_LENGTH = 1_000_000
# The Office libraries load a whole package into memory.
MAX_PACKAGE_BYTES = 512 * MIB
MAX_PACKAGE_XML_BYTES = 128 * MIB
OFFICE_XML_PREFIX = "application/vnd.openxmlformats-officedocument"


def iterate_plain_text(path: Path) -> Iterator[str]:
    yield read_plain_text(path, MAX_TEXT_LENGTH)


def iterate_pdf_pages(path: Path) -> Iterator[str]:
    with pypdfium2.PdfDocument(path) as document:
        for page in document:
            yield page.get_textpage().get_text_bounded()


def iterate_word_paragraphs(path: Path) -> Iterator[str]:
    # `Document.paragraphs` omits those in tables and text boxes.
    for paragraph in docx.Document(str(path)).element.xpath("//w:p"):
        yield paragraph.text


def iterate_slide_paragraphs(path: Path) -> Iterator[str]:
    for slide in pptx.Presentation(str(path)).slides:
        for paragraph in slide.element.xpath("//a:p"):
            yield paragraph.text


def iterate_sheet_rows(path: Path) -> Iterator[str]:
    # openpyxl refuses a path without an Excel extension.
    with path.open("rb") as file:
        for sheet in openpyxl.load_workbook(file, read_only=True, data_only=True):
            yield sheet.title
            # Some exporters declare too small a range, and cells outside it would be skipped.
            sheet.reset_dimensions()
            for row in sheet.iter_rows(values_only=True):
                yield " ".join(str(value) for value in row if value is not None)


READERS_BY_MIME: dict[str, Callable[[Path], Iterator[str]]] = {
    "application/pdf": iterate_pdf_pages,
    f"{OFFICE_XML_PREFIX}.presentationml.presentation": iterate_slide_paragraphs,
    f"{OFFICE_XML_PREFIX}.spreadsheetml.sheet": iterate_sheet_rows,
    f"{OFFICE_XML_PREFIX}.wordprocessingml.document": iterate_word_paragraphs,
    "text/csv": iterate_plain_text,
    "text/markdown": iterate_plain_text,
    "text/plain": iterate_plain_text,
}


def is_oversized_package(path: Path) -> bool:
    with ZipFile(path) as package:
        parts = package.infolist()
    xml_bytes = sum(part.file_size for part in parts if part.filename.endswith(".xml"))
    return (
        xml_bytes > MAX_PACKAGE_XML_BYTES
        or sum(part.file_size for part in parts) > MAX_PACKAGE_BYTES
    )


def extract_document_text(path: Path, mime: str) -> str:
    """Return the first `MAX_TEXT_LENGTH` characters, or nothing for a type without a reader."""
    if mime not in READERS_BY_MIME:
        return ""
    text = io.StringIO()
    try:
        if mime.startswith(OFFICE_XML_PREFIX) and is_oversized_package(path):
            return ""
        for part in READERS_BY_MIME[mime](path):
            text.write(part + "\n")
            if text.tell() >= MAX_TEXT_LENGTH:
                break
    # The Office libraries let any error of their ZIP and XML parsers through.
    except Exception as error:
        raise UnreadableMediaError(f"The {mime} file cannot be parsed: {error!r}") from error
    return text.getvalue()[:MAX_TEXT_LENGTH].replace("\0", "")
