"""The attendance register as an XLSX workbook."""

from datetime import date
from io import BytesIO

from babel.dates import get_day_names
from fastapi import Request
from openpyxl import Workbook
from openpyxl.styles import Alignment, Font, NamedStyle, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

from kkachi.attendance.day_summary import DaySummary
from kkachi.attendance.models import AttendanceStatus
from kkachi.attendance.register import RegisterRow
from kkachi.console.translation import get_language, translate_text
from kkachi.phone import format_phone

TEXT_FORMAT = "@"
STUDENT_COLUMN_WIDTHS = [14, 20, 16]
COLUMN_WIDTH = 12
HEADER_COLOR = "D9E4F2"
STATUS_COLORS: dict[str, str] = {
    AttendanceStatus.ARRIVED: "DCFAEF",
    AttendanceStatus.LATE: "FEF3C7",
    AttendanceStatus.ABSENT: "FFE8E8",
    AttendanceStatus.NOT_PRESENT: "F1F5F9",
}


def build_register_workbook(request: Request, rows: list[RegisterRow], days: list[date]) -> bytes:
    workbook = Workbook()
    add_styles(workbook)
    sheet = workbook.worksheets[0]
    sheet.title = f"{days[0]:%Y-%m}"
    write_header(request, sheet, days)
    labels = {
        AttendanceStatus.ARRIVED: translate_text(request, "Arrived"),
        AttendanceStatus.LATE: translate_text(request, "Late"),
        AttendanceStatus.LEFT: translate_text(request, "Left"),
        AttendanceStatus.ABSENT: translate_text(request, "Absent"),
        AttendanceStatus.NOT_PRESENT: translate_text(request, "Not present"),
    }
    for row_number, row in enumerate(rows, start=2):
        write_student(sheet, row_number, row, labels)

    output_file = BytesIO()
    workbook.save(output_file)
    return output_file.getvalue()


def add_styles(workbook: Workbook) -> None:
    centered = Alignment(horizontal="center", vertical="center", wrap_text=True)
    workbook.add_named_style(NamedStyle("total", font=Font(size=10), alignment=centered))
    left_aligned = Alignment(vertical="center", wrap_text=True)
    workbook.add_named_style(
        NamedStyle("text", font=Font(size=10), alignment=left_aligned, number_format=TEXT_FORMAT)
    )
    for name, color in {"header": HEADER_COLOR, **STATUS_COLORS}.items():
        font = Font(size=10, bold=name == "header")
        workbook.add_named_style(NamedStyle(str(name), font, PatternFill("solid", color), alignment=centered))


def write_header(request: Request, sheet: Worksheet, days: list[date]) -> None:
    weekday_names = get_day_names("abbreviated", locale=get_language(request).value)
    titles = [
        translate_text(request, "Name"),
        translate_text(request, "Classes"),
        translate_text(request, "Guardian numbers"),
        translate_text(request, "Attended"),
        translate_text(request, "Late"),
        translate_text(request, "Absent"),
        translate_text(request, "Not present"),
        *(f"{day.month}/{day.day} {weekday_names[day.weekday()]}" for day in days),
    ]
    column_widths = dict(enumerate(STUDENT_COLUMN_WIDTHS, start=1))
    for column_number, title in enumerate(titles, start=1):
        write_text(sheet, 1, column_number, title, style="header")
        column = sheet.column_dimensions[get_column_letter(column_number)]
        column.width = column_widths.get(column_number, COLUMN_WIDTH)
    sheet.freeze_panes = "B2"
    sheet.print_title_rows = "1:1"
    sheet.print_title_cols = "A:A"
    sheet.page_setup.orientation = "landscape"


def write_student(
    sheet: Worksheet, row_number: int, row: RegisterRow, labels: dict[AttendanceStatus, str]
) -> None:
    phones = [format_phone(guardian.phone) for guardian in row.student.guardians]
    texts = [row.student.name, "\n".join(row.class_names), "\n".join(phones)]
    totals = row.totals.values()
    for column_number, text in enumerate(texts, start=1):
        write_text(sheet, row_number, column_number, text, style="text")
    for column_number, total in enumerate(totals, start=len(texts) + 1):
        sheet.cell(row_number, column_number, total).style = "total"
    for day, summary in row.summaries.items():
        column_number = len(texts) + len(totals) + day.day
        write_text(
            sheet,
            row_number,
            column_number,
            describe_day(summary, labels),
            style=summary.arrival_status.value,
        )


def write_text(sheet: Worksheet, row_number: int, column_number: int, text: str, *, style: str) -> None:
    cell = sheet.cell(row_number, column_number, text)
    # openpyxl would otherwise store text that starts with "=" as a formula.
    cell.data_type = "s"
    cell.style = style


def describe_day(summary: DaySummary, labels: dict[AttendanceStatus, str]) -> str:
    events = [(summary.arrival_status, summary.arrival_time)]
    if summary.has_left:
        events.append((AttendanceStatus.LEFT, summary.leaving_time))
    return "\n".join(
        f"{labels[status]} {clock_time:%H:%M}" if clock_time else labels[status]
        for status, clock_time in events
    )
