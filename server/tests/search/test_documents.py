import io

import docx
import openpyxl
import pptx
import pytest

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
