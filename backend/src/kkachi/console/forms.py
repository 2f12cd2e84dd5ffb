"""A form's typed values and errors, so that a refused form is shown again as it was sent."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Annotated, Self, TypeVar

from fastapi import Depends
from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails
from starlette.datastructures import MultiDict

from kkachi.console.security import SubmittedData
from kkachi.validation import InvalidValueError, ValueErrorCode

Model = TypeVar("Model", bound=BaseModel)


@dataclass
class Form:
    """Field names are Pydantic locations joined with dots, such as `guardians.0.phone`."""

    values: MultiDict = field(default_factory=MultiDict)
    errors: dict[str, InvalidValueError] = field(default_factory=dict)

    @classmethod
    def from_values(cls, values: Mapping[str, str]) -> Self:
        return cls(MultiDict(values))

    @property
    def status_code(self) -> HTTPStatus:
        return HTTPStatus.UNPROCESSABLE_ENTITY if self.errors else HTTPStatus.OK

    def parse_values(self, model: type[Model], **structured_values: object) -> Model:
        """Validate the form's values, together with the lists that the caller assembled from them."""
        return model.model_validate({**self.values, **structured_values})

    @contextmanager
    def collect_errors(self) -> Iterator[None]:
        """Leave the block at the first validation error, and record it by field."""
        try:
            yield
        except InvalidValueError as error:
            self.errors[error.field] = error
        except ValidationError as error:
            for problem in error.errors():
                value_error = convert_problem(problem)
                self.errors[value_error.field or ".".join(map(str, problem["loc"]))] = value_error


def convert_problem(problem: ErrorDetails) -> InvalidValueError:
    cause = problem.get("ctx", {}).get("error")
    if isinstance(cause, InvalidValueError):
        return cause
    is_blank = problem["type"] == "missing" or problem["input"] in ("", [])
    return InvalidValueError(ValueErrorCode.REQUIRED if is_blank else ValueErrorCode.INVALID, problem["msg"])


async def get_submitted_form(form_data: SubmittedData) -> Form:
    text_items = [(name, value) for name, value in form_data.multi_items() if isinstance(value, str)]
    return Form(MultiDict(text_items))


# Empty in a GET request.
SubmittedForm = Annotated[Form, Depends(get_submitted_form)]
