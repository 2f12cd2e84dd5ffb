"""Creates committed rows. Without an `academy` argument, a row belongs to `Factory.academy`."""

from datetime import UTC, date, datetime, time
from functools import cached_property
from io import BytesIO
from itertools import count
from uuid import uuid4

from PIL import Image

from kkachi.academies.models import Academy
from kkachi.auth.models import AuthUser, LoginSession, StaffAccount, StaffRole
from kkachi.auth.passwords import hash_password
from kkachi.auth.tokens import TokenClaims, TokenKind, encode_token
from kkachi.batches.models import (
    BatchState,
    MessageBatch,
    MessageType,
    Recipient,
    RecipientSource,
    RecipientStatus,
)
from kkachi.clock import get_current_time
from kkachi.media.models import MediaImage
from kkachi.roster.models import AcademyClass, ClassSession, Enrollment, Guardian, Student

PASSWORD = "correct horse battery"
DISTANT_PAST = date(2000, 1, 1)
DISTANT_FUTURE = datetime(2100, 1, 1, tzinfo=UTC)


def build_image(size=(64, 48), image_format="JPEG"):
    buffer = BytesIO()
    Image.effect_noise(size, sigma=20).convert("RGB").save(buffer, image_format)
    return buffer.getvalue()


class Factory:
    def __init__(self, session, settings):
        self.session = session
        self.settings = settings
        self.sequence = count(1)

    @cached_property
    def academy(self):
        return self.create_academy(code="haneul")

    @cached_property
    def staff(self):
        return self.create_staff(username="sera", display_name="윤세라")

    def save_row(self, row):
        self.session.add(row)
        self.session.commit()
        return row

    def update_row(self, row, **values):
        for name, value in values.items():
            setattr(row, name, value)
        self.session.commit()

    def generate_phone(self):
        return f"+82105551{next(self.sequence):04d}"

    def create_academy(self, **values):
        defaults = {
            "name": "하늘학원",
            "code": f"academy{next(self.sequence)}",
            "mms_enabled": True,
            "send_window_start": time(0, 0),
            "send_window_end": time(23, 59),
            "weekend_sending": True,
            "sender_number": "02-555-0100",
        }
        return self.save_row(Academy(**defaults | values))

    def create_staff(self, *, academy=None, username=None, password=PASSWORD, **values):
        academy = academy or self.academy
        auth_user = AuthUser(
            academy_id=academy.id,
            username=username or f"staff{next(self.sequence)}",
            password_hash=hash_password(password, self.settings),
        )
        defaults = {"display_name": "박선생", "role": StaffRole.STAFF}
        return self.save_row(StaffAccount(academy=academy, auth_user=auth_user, **defaults | values))

    def create_access_token(self, staff=None):
        """The token never expires, so a test may move the clock."""
        login_session = self.save_row(LoginSession(staff=staff or self.staff, expires_at=DISTANT_FUTURE))
        return encode_token(TokenClaims(TokenKind.ACCESS, login_session.id), self.settings)

    def create_auth_headers(self, staff=None):
        return {"Authorization": f"Bearer {self.create_access_token(staff)}"}

    def create_class(self, *, academy=None, **values):
        defaults = {"academy_id": (academy or self.academy).id, "name": f"수학 {next(self.sequence)}"}
        return self.save_row(AcademyClass(**defaults | values))

    def create_class_session(self, academy_class, day, start_time=time(15, 30), **values):
        return self.save_row(
            ClassSession(class_id=academy_class.id, date=day, start_time=start_time, **values)
        )

    def create_student(self, name="민지", *, academy=None, phones=None, classes=(), **values):
        """Without `phones`, the student has one guardian with a new number."""
        phones = [self.generate_phone()] if phones is None else phones
        guardians = [Guardian(name="어머니", phone=phone, index=index) for index, phone in enumerate(phones)]
        student = Student(academy_id=(academy or self.academy).id, name=name, guardians=guardians, **values)
        self.save_row(student)
        for academy_class in classes:
            self.save_row(
                Enrollment(student_id=student.id, class_id=academy_class.id, start_date=DISTANT_PAST)
            )
        return student

    def create_image(self, *, academy=None, **values):
        defaults = {"key": f"img_{uuid4().hex}", "jpeg_data": build_image(), "created_at": get_current_time()}
        return self.save_row(MediaImage(academy_id=(academy or self.academy).id, **defaults | values))

    def create_batch(self, *, staff=None, recipients=({},), **values):
        """`recipients` has one dict of column values per recipient; by default a scheduled typed number."""
        staff = staff or self.staff
        now = get_current_time()
        defaults = {
            "body": "휴원 안내",
            "type": MessageType.SMS,
            "state": BatchState.SCHEDULED,
            "scheduled_at": now,
            "created_at": now,
        }
        batch = MessageBatch(academy_id=staff.academy_id, created_by=staff.id, **defaults | values)
        self.session.add(batch)
        for index, recipient_values in enumerate(recipients):
            recipient_defaults = {
                "phone": self.generate_phone(),
                "source": RecipientSource.MANUAL,
                "rendered_body": batch.body,
                "status": RecipientStatus.SCHEDULED,
                "updated_at": now,
            }
            self.session.add(Recipient(batch=batch, index=index, **recipient_defaults | recipient_values))
        self.session.commit()
        return batch
