"""Every API and console route refuses anonymous callers and another academy's ids; the console refuses staff.

Routes are read from the applications. A new one fails here until `create_ids` knows its path parameters and
`REQUEST_OPTIONS` has a valid body for it.
"""

import json
import re
from dataclasses import dataclass
from datetime import date
from string import Template

import pytest
from fastapi.routing import APIRoute, APIWebSocketRoute, iter_route_contexts
from fastapi.testclient import TestClient
from pydantic.alias_generators import to_snake
from sqlalchemy import select
from starlette.routing import Mount

from dev.settings import build_dev_settings
from kkachi.auth.models import StaffRole
from kkachi.batches.models import Recipient
from kkachi.clock import get_current_time
from kkachi.database import Base
from kkachi.main import create_app
from kkachi.roster.models import Closure
from kkachi.roster_import.service import preview_import
from kkachi.roster_import.uploads import create_upload, get_options, read_upload
from tests.support.console import ConsoleClient
from tests.support.factory import build_image

TODAY = "2027-01-11"
ROSTER_FILE = "이름,보호자 연락처\n서준,010-5550-0001\n".encode()
FOREIGN_NAME = "다른학원"

# Each takes a password or a refresh token in its body, or reveals nothing about any academy.
PUBLIC_ROUTES = {
    "POST /auth/sign-in",
    "POST /auth/refresh",
    "POST /auth/sign-out",
    "GET /health",
    "GET /admin/sign-in",
    "POST /admin/sign-in",
    "GET /admin/language/{language}",
}
# The gateway's secret opens this route, and no account does.
GATEWAY_ROUTE = "POST /delivery-reports"
EVENTS_ROUTE = "WEBSOCKET /events"

BATCH = {
    "body": "휴원 안내",
    "recipients": [{"source": "guardian", "guardianId": "$guardian_id"}],
    "imageKeys": ["$key"],
}
ACCOUNT = {"display_name": "새 이름", "role": "staff", "username": "newcomer", "password": "new password"}
# `$name` stands for an id. Every id in a request is tried in turn with another academy's value.
REQUEST_OPTIONS = {
    "PUT /attendance/{studentId}": {"json": {"status": "arrived", "date": TODAY}},
    "POST /attendance/bulk": {
        "json": {
            "status": "arrived",
            "date": TODAY,
            "students": [{"studentId": "$student_id", "previousStatus": "notPresent"}],
        }
    },
    "POST /batches": {"json": BATCH},
    "POST /batches/preview": {"json": BATCH},
    "POST /batches/cancel": {"json": {"batchIds": ["$batch_id"]}},
    "GET /batches": {"params": {"month": "2027-01"}},
    "GET /recipients": {"params": {"date": TODAY, "cursor": "$recipient_id"}},
    "GET /admin/register": {"params": {"class_id": "$class_id"}},
    "GET /admin/register/download": {"params": {"class_id": "$class_id"}},
    "POST /admin/register/{student_id}/{day}": {"data": {"arrival_status": "late", "version": "0"}},
    "GET /admin/students": {"params": {"class_id": "$class_id"}},
    "POST /admin/students/new": {"data": {"name": "새 학생", "class_ids": "$class_id"}},
    "POST /admin/students/{student_id}": {
        "data": {
            "name": "새 이름",
            "class_ids": "$class_id",
            "guardians.0.id": "$guardian_id",
            "guardians.0.name": "아버지",
            "guardians.0.phone": "010-5550-0002",
        }
    },
    "POST /admin/classes/new": {"data": {"name": "새 반"}},
    "POST /admin/classes/{class_id}/edit": {"data": {"name": "새 이름"}},
    "POST /admin/classes/{class_id}/students": {"data": {"student_ids": "$student_id"}},
    "POST /admin/classes/{class_id}/makeup": {"data": {"date": TODAY, "start_time": "10:00"}},
    "POST /admin/closures": {"data": {"first_date": "2027-02-01"}},
    "POST /admin/staff/new": {"data": ACCOUNT},
    "POST /admin/staff/{staff_id}": {"data": ACCOUNT},
    "POST /admin/staff/{staff_id}/password": {"data": ACCOUNT},
    "POST /admin/settings": {"data": {"send_window_start": "08:00", "send_window_end": "21:00"}},
    "POST /admin/import/{upload_id}/source": {"data": {"header_row_number": "1"}},
    "POST /admin/import/{upload_id}/confirm": {"data": {"digest": "$digest"}},
}
FILES = {
    "POST /media": {"file": ("photo.jpg", build_image(), "image/jpeg")},
    "POST /admin/import": {"file": ("roster.csv", ROSTER_FILE, "text/csv")},
}


@dataclass(frozen=True)
class Route:
    method: str
    path: str

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def is_console(self):
        return self.path.startswith("/admin")

    @property
    def request_template(self):
        url = re.sub(r"\{(\w+)}", lambda match: f"${to_snake(match[1])}", self.path.replace("{day}", TODAY))
        return Template(json.dumps({"url": url, **REQUEST_OPTIONS.get(str(self), {})}))


def list_routes(app, prefix=""):
    for context in iter_route_contexts(app.routes):
        route = context.original_route
        if isinstance(route, Mount):
            yield from list_routes(route, prefix + route.path)
        elif isinstance(route, APIWebSocketRoute):
            yield Route("WEBSOCKET", prefix + context.path)
        else:
            assert isinstance(route, APIRoute)
            yield from (Route(method, prefix + context.path) for method in sorted(route.methods))


def list_cases():
    """Yield (route, caller, name of the id that belongs to another academy, expected outcome)."""
    for route in ROUTES:
        if str(route) in PUBLIC_ROUTES | {EVENTS_ROUTE}:
            continue
        yield route, "anonymous", None, "sign-in" if route.is_console else 401
        yield route, "admin", None, 401 if str(route) == GATEWAY_ROUTE else "accepted"
        if route.is_console:
            yield route, "staff", None, 403
        if route.is_console and route.method != "GET":
            yield route, "admin without a CSRF token", None, 403
        for id_name in route.request_template.get_identifiers():
            if id_name != "digest":
                yield route, "admin", id_name, 404


ROUTES = list(list_routes(create_app(build_dev_settings())))


def create_ids(factory, academy, name):
    day = date.fromisoformat(TODAY)
    staff = factory.create_staff(academy=academy, display_name=name)
    academy_class = factory.create_class(academy=academy, name=name)
    student = factory.create_student(name, academy=academy, classes=[academy_class])
    batch = factory.create_batch(staff=staff, body=name)
    closure = Closure(academy_id=academy.id, first_date=day, last_date=day, reason=name)
    upload = create_upload(
        factory.session, academy_id=academy.id, file_name=name, file_data=ROSTER_FILE, now=get_current_time()
    )
    plan = preview_import(factory.session, read_upload(upload), get_options(upload), academy_id=academy.id)
    return {
        "staff_id": staff.id,
        "class_id": academy_class.id,
        "session_id": factory.create_class_session(academy_class, day, is_makeup=True).id,
        "closure_id": factory.save_row(closure).id,
        "student_id": student.id,
        "guardian_id": student.guardians[0].id,
        "batch_id": batch.id,
        "recipient_id": factory.session.scalar(select(Recipient.id).where(Recipient.batch_id == batch.id)),
        "key": factory.create_image(academy=academy).key,
        "upload_id": upload.id,
        # Not an id: the import's confirmation repeats it from the preview.
        "digest": plan.compute_digest(),
    }


def create_client(app, factory, caller):
    """Return a client with both of the caller's credentials, and the form fields that go with them."""
    if caller == "anonymous":
        return TestClient(app, base_url="https://testserver"), {}
    staff = factory.create_staff(role=StaffRole.STAFF if caller == "staff" else StaffRole.ADMIN)
    client = ConsoleClient(app, factory, staff)
    client.headers.update(factory.create_auth_headers(staff))
    return client, {} if caller == "admin without a CSRF token" else {"csrf_token": client.csrf_token}


def get_outcome(response):
    # Signing out also leads to the sign-in page, but deletes the cookie.
    is_sent_to_sign_in = response.headers.get("location", "").startswith("/admin/sign-in")
    if is_sent_to_sign_in and "set-cookie" not in response.headers:
        return "sign-in"
    return response.status_code if response.is_error else "accepted"


def read_all_rows(session):
    return {
        table.name: sorted(map(repr, session.execute(table.select())))
        for table in Base.metadata.sorted_tables
    }


@pytest.mark.parametrize(
    ("route", "caller", "foreign_id_name", "expected_outcome"), list(list_cases()), ids=str
)
def test_route_serves_only_its_own_academy(
    app, factory, session, set_time, route, caller, foreign_id_name, expected_outcome
):
    set_time(f"{TODAY}T15:00:00+09:00")
    ids = create_ids(factory, factory.academy, "우리학원")
    foreign_ids = create_ids(factory, factory.create_academy(name=FOREIGN_NAME), FOREIGN_NAME)
    if foreign_id_name:
        ids[foreign_id_name] = foreign_ids[foreign_id_name]
    options = json.loads(route.request_template.substitute(ids))
    client, csrf_fields = create_client(app, factory, caller)
    if route.is_console and route.method != "GET":
        options["data"] = options.get("data", {}) | csrf_fields
    rows_before = read_all_rows(session)

    with client:
        response = client.request(
            route.method, **options, files=FILES.get(str(route)), follow_redirects=False
        )

    assert get_outcome(response) == expected_outcome
    assert FOREIGN_NAME not in response.text
    if expected_outcome != "accepted":
        assert read_all_rows(session) == rows_before


def test_the_events_route_closes_an_anonymous_socket(anonymous_client):
    with anonymous_client.websocket_connect("/events") as socket:
        socket.send_json({})

        assert socket.receive()["code"] == 4401


def test_every_route_named_in_this_file_exists():
    named_routes = {*PUBLIC_ROUTES, *REQUEST_OPTIONS, *FILES, GATEWAY_ROUTE, EVENTS_ROUTE}

    assert named_routes - set(map(str, ROUTES)) == set()
