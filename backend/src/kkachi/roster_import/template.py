"""The blank workbook that an academy without a list fills in."""

from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter

COLUMN_WIDTH = 22
HEADERS_BY_LANGUAGE = {
    "ko": ["학생 이름", "반", "어머니 연락처", "아버지 연락처", "보호자 연락처", "보호자명", "상태"],
    "en": ["Student", "Class", "Mother phone", "Father phone", "Guardian phone", "Guardian name", "Status"],
}


def build_template(language: str) -> bytes:
    """The template has no example row, which could be imported and texted by mistake."""
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = "Kkachi"
    sheet.freeze_panes = "A2"
    for number, header in enumerate(HEADERS_BY_LANGUAGE[language], start=1):
        sheet.cell(1, number, header).font = Font(bold=True)
        column = sheet.column_dimensions[get_column_letter(number)]
        column.width = COLUMN_WIDTH
        # As text, a number keeps its leading zero and the class 1-2 does not become a date.
        column.number_format = FORMAT_TEXT
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()
