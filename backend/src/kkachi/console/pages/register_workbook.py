"""The attendance register as an XLSX workbook. `write_string` stores text as text, never as a formula."""

from datetime import date
from io import BytesIO

from babel.dates import get_day_names
from fastapi import Request
from xlsxwriter import Workbook
from xlsxwriter.format import Format
from xlsxwriter.worksheet import Worksheet

from kkachi.attendance.day_summary import DaySummary
from kkachi.attendance.models import AttendanceStatus
from kkachi.attendance.register import RegisterRow
from kkachi.console.translation import get_language, translate_text
from kkachi.phone import format_phone

STUDENT_COLUMN_WIDTHS = [14, 20, 16]
COLUMN_WIDTH = 12
CELL_STYLE = {"font_size": 10, "valign": "vcenter", "align": "center", "text_wrap": True}
STYLES: dict[str, dict[str, object]] = {
    "header": {"bold": True, "bg_color": "#D9E4F2"},
    "text": {"align": "left", "num_format": "@"},
    "total": {},
    AttendanceStatus.ARRIVED: {"bg_color": "#DCFAEF"},
    AttendanceStatus.LATE: {"bg_color": "#FEF3C7"},
    AttendanceStatus.ABSENT: {"bg_color": "#FFE8E8"},
    AttendanceStatus.NOT_PRESENT: {"bg_color": "#F1F5F9"},
}


def build_register_workbook(request: Request, rows: list[RegisterRow], days: list[date]) -> bytes:
    labels = {
        AttendanceStatus.ARRIVED: translate_text(request, "Arrived"),
        AttendanceStatus.LATE: translate_text(request, "Late"),
        AttendanceStatus.LEFT: translate_text(request, "Left"),
        AttendanceStatus.ABSENT: translate_text(request, "Absent"),
        AttendanceStatus.NOT_PRESENT: translate_text(request, "Not present"),
    }
    output_file = BytesIO()
    with Workbook(output_file, {"in_memory": True}) as workbook:
        formats = {name: workbook.add_format(CELL_STYLE | style) for name, style in STYLES.items()}
        sheet = workbook.add_worksheet(f"{days[0]:%Y-%m}")
        write_header(request, sheet, days, formats["header"])
        for row_index, row in enumerate(rows, start=1):
            write_student(sheet, row_index, row, labels, formats)
    return output_file.getvalue()


def write_header(request: Request, sheet: Worksheet, days: list[date], cell_format: Format) -> None:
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
    column_widths = dict(enumerate(STUDENT_COLUMN_WIDTHS))
    for column_index, title in enumerate(titles):
        sheet.write_string(0, column_index, title, cell_format)
        sheet.set_column(column_index, column_index, column_widths.get(column_index, COLUMN_WIDTH))
    sheet.freeze_panes(1, 1)
    sheet.repeat_rows(0)
    sheet.repeat_columns(0)
    sheet.set_landscape()


def write_student(
    sheet: Worksheet,
    row_index: int,
    row: RegisterRow,
    labels: dict[AttendanceStatus, str],
    formats: dict[str, Format],
) -> None:
    phones = [format_phone(guardian.phone) for guardian in row.student.guardians]
    texts = [row.student.name, "\n".join(row.class_names), "\n".join(phones)]
    totals = row.totals.values()
    for column_index, text in enumerate(texts):
        sheet.write_string(row_index, column_index, text, formats["text"])
    for column_index, total in enumerate(totals, start=len(texts)):
        sheet.write_number(row_index, column_index, total, formats["total"])
    for day, summary in row.summaries.items():
        column_index = len(texts) + len(totals) + day.day - 1
        sheet.write_string(
            row_index, column_index, describe_day(summary, labels), formats[summary.arrival_status]
        )


def describe_day(summary: DaySummary, labels: dict[AttendanceStatus, str]) -> str:
    events = [(summary.arrival_status, summary.arrival_time)]
    if summary.has_left:
        events.append((AttendanceStatus.LEFT, summary.leaving_time))
    return "\n".join(
        f"{labels[status]} {clock_time:%H:%M}" if clock_time else labels[status]
        for status, clock_time in events
    )
