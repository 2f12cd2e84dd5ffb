"""The inbox page and its JSON form."""

from datetime import datetime
from http import HTTPStatus
from pathlib import Path
from zoneinfo import ZoneInfo

from fastapi import FastAPI, HTTPException, Request, Response
from fastapi.templating import Jinja2Templates

from dev.gateway.texts import FAILURES_BY_PHONE, ReceivedText
from kkachi.batches.message import classify_message
from kkachi.phone import format_phone
from kkachi.schemas import ResponseModel
from kkachi.text import count_bytes

PAGE_SIZE = 120
DISPLAY_ZONE = ZoneInfo("Asia/Seoul")

templates = Jinja2Templates(Path(__file__).parent)
templates.env.filters.update(format_phone=format_phone, count_bytes=count_bytes)
templates.env.globals.update(
    classify_message=classify_message, display_zone=DISPLAY_ZONE, failures_by_phone=FAILURES_BY_PHONE
)


class TextResponse(ResponseModel):
    phone: str
    sender_number: str
    title: str | None
    body: str
    image_count: int
    received_at: datetime


def create_inbox_app(texts: list[ReceivedText]) -> FastAPI:
    """Serve `texts`, to which the SMTP server appends."""
    app = FastAPI(openapi_url=None)

    @app.get("/")
    def get_inbox_page(request: Request) -> Response:
        latest_texts = list(enumerate(texts))[-PAGE_SIZE:][::-1]
        context = {"latest_texts": latest_texts, "text_count": len(texts)}
        return templates.TemplateResponse(request, "inbox.html", context)

    @app.get("/texts")
    def list_texts() -> list[TextResponse]:
        """Oldest first, including the texts that the stand-in reports as failed."""
        return [
            TextResponse.model_validate({**vars(text), "image_count": len(text.jpeg_images)})
            for text in texts
        ]

    @app.get("/texts/{text_index}/images/{image_index}")
    def get_image(text_index: int, image_index: int) -> Response:
        try:
            return Response(texts[text_index].jpeg_images[image_index], media_type="image/jpeg")
        except IndexError as error:
            raise HTTPException(HTTPStatus.NOT_FOUND) from error

    return app
