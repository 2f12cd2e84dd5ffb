"""Prints the API's OpenAPI document: `python -m kkachi.openapi`."""

import json
from importlib.metadata import version
from typing import Any

from fastapi.openapi.utils import get_openapi
from pydantic.json_schema import models_json_schema

from kkachi.events.schemas import AuthenticationFrame, ServerEvent
from kkachi.main import api_router


def build_openapi_document() -> dict[str, Any]:
    document = get_openapi(title="Kkachi", version=version("kkachi"), routes=api_router.routes)
    # OpenAPI has no WebSocket operations, so the frames of `/events` are added as plain components.
    _, frame_schemas = models_json_schema(
        [(ServerEvent, "serialization"), (AuthenticationFrame, "validation")],
        ref_template="#/components/schemas/{model}",
    )
    document["components"]["schemas"] = frame_schemas["$defs"] | document["components"]["schemas"]
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
