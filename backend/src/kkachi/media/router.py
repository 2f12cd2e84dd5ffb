from http import HTTPStatus

from fastapi import APIRouter, Response, UploadFile

from kkachi.auth.dependencies import CurrentStaff
from kkachi.clock import get_current_time
from kkachi.dependencies import DatabaseSession
from kkachi.media import service
from kkachi.media.jpeg import MAX_IMAGE_BYTES
from kkachi.media.schemas import ImageKey, MediaResponse

MULTIPART_OVERHEAD_BYTES = 4096

router = APIRouter(tags=["media"])


@router.post(
    "/media", status_code=HTTPStatus.CREATED, max_body_size=MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES
)
def upload_media(file: UploadFile, staff: CurrentStaff, session: DatabaseSession) -> MediaResponse:
    """Store a JPEG of at most 307,200 bytes and 1,280 pixels a side."""
    key = service.store_image(
        session, academy=staff.academy, jpeg_data=file.file.read(), now=get_current_time()
    )
    return MediaResponse(key=key)


@router.get(
    "/media/{key}",
    response_class=Response,
    responses={
        HTTPStatus.OK: {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}}
    },
)
def get_media(key: ImageKey, staff: CurrentStaff, session: DatabaseSession) -> Response:
    jpeg_data = service.get_image_data(session, academy_id=staff.academy_id, key=key)
    return Response(jpeg_data, media_type="image/jpeg")
