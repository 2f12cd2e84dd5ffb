"""Builds roster files in memory. All names and numbers in them are invented."""

from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook

from kkachi.phone import format_phone

FIRST_SHEET_PATH = "xl/worksheets/sheet1.xml"


def build_csv(*lines, encoding="utf-8"):
    return "\r\n".join(lines).encode(encoding)


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def replace_in_workbook(file_data, old, new, *, path=FIRST_SHEET_PATH):
    buffer = BytesIO()
    with ZipFile(BytesIO(file_data)) as source, ZipFile(buffer, "w", ZIP_DEFLATED) as target:
        assert old in source.read(path)
        for name in source.namelist():
            target.writestr(name, source.read(name).replace(old, new) if name == path else source.read(name))
    return buffer.getvalue()


def describe_guardians(student):
    return [f"{guardian.name} {format_phone(guardian.phone)}" for guardian in student.guardians]
