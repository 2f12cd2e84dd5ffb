from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kkachi.database import Base, PrimaryKey


class RosterUpload(Base):
    """A roster file between its upload and its confirmation, which any API process may serve."""

    __tablename__ = "roster_uploads"

    id: Mapped[PrimaryKey]
    academy_id: Mapped[UUID] = mapped_column(ForeignKey("academies.id"), index=True)
    file_name: Mapped[str]
    # Emptied by the confirmation: a file can hold personal data that the import does not read.
    file_data: Mapped[bytes]
    # The selected `Sheet` of `file_data`, so that each step need not parse the file. Cleared with it.
    sheet: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # An `ImportOptions`.
    options: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # An `ImportSummary`. None until the import is confirmed.
    summary: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    created_at: Mapped[datetime]

    @property
    def is_confirmed(self) -> bool:
        return self.summary is not None
