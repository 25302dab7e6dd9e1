"""Generates small sample files and adds them to a document library."""

from io import BytesIO
from uuid import uuid4

from openpyxl import Workbook
from PIL import Image
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.core.runtime import get_session_runtime
from trato.documents.schemas import DocumentCreate, DocumentOut
from trato.documents.service import create_document
from trato.media.files import store_file


def add_document(
    session: Session, manager: Actor, folder: str, name: str, content: bytes
) -> DocumentOut:
    settings = get_session_runtime(session).settings
    media = store_file(
        settings,
        manager.org_id,
        BytesIO(content),
        file_name=name,
        mime=None,
        uploader_id=manager.id,
    )
    session.add(media)
    draft = DocumentCreate(id=uuid4(), media_id=media.id, folder=folder, name=name)
    return create_document(session, manager, draft)


def build_pdf(title: str, lines: list[str]) -> bytes:
    """Return one A4 page with a title band and lines of text."""
    content = "\n".join(
        [
            "0 0.46 0.38 rg 0 732 595 110 re f",
            f"BT 1 g /F1 26 Tf 56 776 Td {_encode_pdf_text(title)} Tj ET",
            "BT 0.1 g /F1 14 Tf 28 TL 56 700 Td",
            *(f"{_encode_pdf_text(line)} '" for line in lines),
            "ET",
        ]
    )
    objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
        "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R"
        " /Resources << /Font << /F1 5 0 R >> >> >>",
        f"<< /Length {len(content)} >>\nstream\n{content}\nendstream",
        "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>",
    ]
    body = "%PDF-1.4\n"
    cross_references = f"xref\n0 {len(objects) + 1}\n0000000000 65535 f \n"
    for object_number, definition in enumerate(objects, start=1):
        cross_references += f"{len(body):010} 00000 n \n"
        body += f"{object_number} 0 obj\n{definition}\nendobj\n"
    trailer = f"trailer\n<< /Size {len(objects) + 1} /Root 1 0 R >>\nstartxref\n{len(body)}\n"
    return f"{body}{cross_references}{trailer}%%EOF\n".encode("ascii")


def _encode_pdf_text(text: str) -> str:
    return f"<{text.encode('cp1252', 'replace').hex()}>"


def build_spreadsheet(title: str, rows: list[list[str | int]]) -> bytes:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet(title)
    for row in rows:
        sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_color_chart(colors: list[str]) -> bytes:
    """Return a PNG with one vertical stripe for each of `colors`."""
    chart = Image.new("RGB", (len(colors), 1))
    for index, color in enumerate(colors):
        chart.paste(color, (index, 0, index + 1, 1))
    output = BytesIO()
    chart.resize((1200, 800), Image.Resampling.NEAREST).save(output, "PNG")
    return output.getvalue()
