"""The admin console, an application of its own that `main` mounts at `/admin`."""

from fastapi import APIRouter, Depends, FastAPI
from fastapi.staticfiles import StaticFiles

from kkachi.console import sign_in
from kkachi.console.error_pages import register_error_pages
from kkachi.console.imports.router import router as import_router
from kkachi.console.pages import (
    class_detail,
    classes,
    closures,
    overview,
    register,
    settings,
    staff,
    students,
)
from kkachi.console.security import get_current_admin, read_form_data, verify_csrf_token

# The body is read first, so that a slow upload does not hold a database connection.
admin_router = APIRouter(
    dependencies=[Depends(read_form_data), Depends(get_current_admin), Depends(verify_csrf_token)]
)
admin_router.include_router(sign_in.router)
admin_router.include_router(overview.router)
admin_router.include_router(register.router)
admin_router.include_router(students.router)
admin_router.include_router(classes.router)
admin_router.include_router(class_detail.router)
admin_router.include_router(closures.router)
admin_router.include_router(staff.router)
admin_router.include_router(settings.router)
admin_router.include_router(import_router)


def create_console_app() -> FastAPI:
    app = FastAPI(openapi_url=None)
    register_error_pages(app)
    app.include_router(sign_in.public_router, dependencies=[Depends(verify_csrf_token)])
    app.include_router(admin_router)
    app.mount("/static", StaticFiles(packages=[("kkachi.console", "static")]))
    return app
