"""A month of sent messages, and some that are still scheduled."""

from datetime import date, datetime, time, timedelta
from random import Random

from sqlalchemy.orm import Session

from dev.seed.academy import HISTORY_DAY_COUNT, SeededAcademy
from kkachi.batches.creation import plan_batch
from kkachi.batches.message import render_body
from kkachi.batches.models import BatchState, FailReason, MessageBatch, Recipient, RecipientStatus
from kkachi.batches.schemas import BatchRequest, GuardianRecipientRequest
from kkachi.roster.models import Student

# The gateway stand-in fails this number too.
FAILING_PHONE = "+821055500177"

DAILY_NOTICES = [
    "[학생] 학생이 {date} 수업에 결석했습니다.",
    "[학생] 학생이 {date} 수업에 조금 늦게 도착했습니다.",
    "[학생] 학생의 {date} 단어 시험 재시험이 있습니다.",
]
ANNOUNCEMENTS = [
    (
        "월말 평가 안내",
        "[학생] 학생의 월말 평가가 {date} 오후 4시에 있습니다. 필기구와 교재를 챙겨 보내 주세요.",
    ),
    (None, "{date}은 시설 점검으로 휴원합니다."),
    (
        "셔틀 노선 변경",
        "{date}부터 2호차가 중앙공원 정문에 먼저 정차합니다. 탑승 시각이 5분 빨라지니 확인해 주세요.",
    ),
    (None, "수강료 납부일은 {date}입니다. 감사합니다."),
]
# Days from today, clock time and index into ANNOUNCEMENTS.
PENDING_SENDS = [
    (2, time(10, 0), 1),
    (5, time(9, 0), 0),
    (5, time(13, 0), 3),
    (5, time(18, 0), 2),
    (12, time(11, 0), 0),
]


def create_message_history(session: Session, seeded: SeededAcademy, *, now: datetime) -> None:
    random = Random(1)
    today = seeded.academy.get_local_date(now)
    students = [student for student in seeded.students if student.guardians]

    def add_batch(
        day: date, clock_time: time, title: str | None, body: str, recipients: list[Student]
    ) -> None:
        scheduled_at = datetime.combine(day, clock_time, seeded.academy.zone)
        request = build_request(f"[{seeded.academy.name}] {body}", title=title, students=recipients)
        create_batch(session, seeded, request, scheduled_at=scheduled_at, now=now)

    def add_announcement(day: date, clock_time: time, index: int) -> None:
        title, template = ANNOUNCEMENTS[index % len(ANNOUNCEMENTS)]
        body = template.format(date=format_date(day + timedelta(days=3)))
        add_batch(day, clock_time, title, body, students[: random.choice([15, 30, len(students)])])

    for days_ago in range(1, HISTORY_DAY_COUNT + 1):
        day = today - timedelta(days=days_ago)
        if days_ago % 3 == 1:
            add_announcement(day, time(11, random.randint(0, 59)), days_ago)
        if days_ago % 5 != 0:
            body = random.choice(DAILY_NOTICES).format(date=format_date(day))
            add_batch(
                day,
                time(16, random.randint(0, 59)),
                None,
                body,
                random.sample(students, random.randint(1, 4)),
            )
    for days_ahead, clock_time, index in PENDING_SENDS:
        add_announcement(today + timedelta(days=days_ahead), clock_time, index)


def format_date(day: date) -> str:
    return f"{day.month}월 {day.day}일"


def build_request(body: str, *, title: str | None, students: list[Student]) -> BatchRequest:
    return BatchRequest(
        body=body,
        title=title,
        recipients=[
            GuardianRecipientRequest(source="guardian", guardian_id=guardian.id)
            for student in students
            for guardian in student.guardians
        ],
    )


def create_batch(
    session: Session, seeded: SeededAcademy, request: BatchRequest, *, scheduled_at: datetime, now: datetime
) -> None:
    plan = plan_batch(session, academy=seeded.academy, request=request, now=now)
    is_pending = scheduled_at > now
    batch = MessageBatch(
        academy_id=seeded.academy.id,
        created_by=seeded.staff_by_username["admin" if plan.message.title else "staff"].id,
        body=plan.message.body,
        title=plan.message.title,
        type=plan.message.type,
        requested_at=scheduled_at if is_pending else None,
        scheduled_at=scheduled_at,
        state=BatchState.SCHEDULED if is_pending else BatchState.DONE,
        created_at=min(scheduled_at, now),
    )
    for index, addressee in enumerate(plan.addressees):
        recipient = Recipient(
            **addressee.model_dump(by_alias=False),
            batch=batch,
            index=index,
            rendered_body=render_body(batch.body, addressee.student_names),
            status=RecipientStatus.SCHEDULED if is_pending else RecipientStatus.SENT,
            updated_at=batch.created_at,
        )
        if not is_pending and recipient.phone == FAILING_PHONE:
            recipient.status, recipient.fail_reason = RecipientStatus.FAILED, FailReason.INVALID_NUMBER
        session.add(recipient)
