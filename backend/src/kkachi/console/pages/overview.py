"""The first page: the setup steps of a new academy, today's attendance, and what needs attention."""

from collections import Counter

from fastapi import APIRouter, Request, Response

from kkachi.academies.settings import list_classes_outside_window
from kkachi.academies.setup_progress import get_setup_progress
from kkachi.attendance.day_summary import PRESENT_STATUSES
from kkachi.attendance.schemas import AttendanceScope, DayAttendanceResponse
from kkachi.attendance.service import get_day_attendance_json
from kkachi.clock import get_current_time
from kkachi.console.rendering import render_page
from kkachi.console.security import CurrentAdmin
from kkachi.dependencies import DatabaseSession
from kkachi.roster.classes import count_students_by_class, list_classes_with_slots
from kkachi.roster.models import Student
from kkachi.roster.search import HAS_NO_GUARDIAN, count_students

router = APIRouter()


@router.get("/")
def show_overview(request: Request, admin: CurrentAdmin, session: DatabaseSession) -> Response:
    academy = admin.academy
    document = get_day_attendance_json(
        session, academy=academy, day=None, scope=AttendanceScope.TODAY, now=get_current_time()
    )
    attendance = DayAttendanceResponse.model_validate_json(document, by_alias=True)
    present_students = [student for student in attendance.students if student.status in PRESENT_STATUSES]
    classes = list_classes_with_slots(session, academy_id=academy.id)
    return render_page(
        request,
        "overview/page.html",
        academy=academy,
        progress=get_setup_progress(session, academy_id=academy.id, admin_id=admin.id),
        attendance=attendance,
        status_counts=Counter(student.status for student in attendance.students),
        present_counts=Counter(class_id for student in present_students for class_id in student.class_ids),
        student_counts=count_students_by_class(session, academy_id=academy.id),
        no_guardian_count=count_students(session, Student.active & HAS_NO_GUARDIAN, academy_id=academy.id),
        no_timetable_count=sum(not academy_class.slots for academy_class in classes),
        outside_window_count=len(list_classes_outside_window(session, academy)),
    )
