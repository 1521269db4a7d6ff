import io

import docx
import openpyxl
import pptx
import pytest

from fieldroom.media.documents import MAX_TEXT_LENGTH, OFFICE_XML_PREFIX, extract_document_text

# PDFium rebuilds the missing cross-reference table.
PDF_TEMPLATE = b"""%%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 300 100] /Contents 4 0 R
/Resources <</Font <</F1 <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>>>>>>>> endobj
4 0 obj <<>> stream
BT /F1 12 Tf 10 50 Td (%s) Tj ET
endstream endobj
trailer <</Root 1 0 R>>"""


def save_to_bytes(document):
    buffer = io.BytesIO()
    document.save(buffer)
    return buffer.getvalue()


def build_plain_text(text):
    return text.encode("utf-16")


def build_pdf(text):
    return PDF_TEMPLATE % text.encode()


def build_word_table(text):
    document = docx.Document()
    document.add_table(rows=1, cols=1).cell(0, 0).text = text
    return save_to_bytes(document)


def build_workbook(text):
    workbook = openpyxl.Workbook()
    workbook.create_sheet("Second")["C7"] = text
    return save_to_bytes(workbook)


def build_presentation(text):
    presentation = pptx.Presentation()
    presentation.slides.add_slide(presentation.slide_layouts[0]).shapes.title.text = text
    return save_to_bytes(presentation)


@pytest.mark.parametrize(
    "build_document",
    [build_plain_text, build_pdf, build_word_table, build_workbook, build_presentation],
)
async def test_text_inside_a_document_is_found(field, folder, job_queue, build_document):
    asset_id = await field.upload_file(
        folder, build_document("Gearbox oil leak"), mime="text/plain"
    )
    await job_queue.run_jobs()

    assert await field.list_values("/search", "id", q="gearb leak") == [asset_id]


@pytest.fixture
def extract_text(tmp_path):
    def write_and_extract(data, mime="text/csv"):
        path = tmp_path / "original"
        path.write_bytes(data)
        return extract_document_text(path, mime)

    return write_and_extract


@pytest.mark.parametrize("text", ["façade Łódź", "мост año", "encoding: latin1, café"])
def test_short_utf_8_text_is_read_exactly(extract_text, text):
    assert extract_text(text.encode()).strip() == text


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16"])
@pytest.mark.parametrize("record", ["Café\n", "교"])
def test_long_text_is_cut_at_the_limit(extract_text, record, encoding):
    text = extract_text((record * (MAX_TEXT_LENGTH + 1)).encode(encoding))

    assert (len(text), text[-len(record) :]) == (MAX_TEXT_LENGTH, record)


@pytest.mark.parametrize("text", ["Gearbox,80 °C", "Café", "Müller;“£400”;12 €"])
def test_windows_1252_text_is_read_exactly(extract_text, text):
    assert extract_text(text.encode("cp1252")).strip() == text


def test_utf_8_character_after_a_long_ascii_prefix_is_read(extract_text):
    assert extract_text(("pier " * 100_000 + "façade").encode()).split()[-1] == "façade"


def test_cell_outside_the_declared_range_of_a_sheet_is_read(extract_text):
    workbook = openpyxl.Workbook()
    workbook.active["C7"] = "Gearbox"
    workbook.active.calculate_dimension = lambda: "A1:A1"

    text = extract_text(save_to_bytes(workbook), f"{OFFICE_XML_PREFIX}.spreadsheetml.sheet")

    assert "Gearbox" in text
