from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kkachi.database import Base


class MediaImage(Base):
    __tablename__ = "media_images"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("NOT is_attached")),)

    key: Mapped[str] = mapped_column(primary_key=True)
    academy_id: Mapped[UUID] = mapped_column(ForeignKey("academies.id"))
    jpeg_data: Mapped[bytes]
    # Whether any batch uses the image. Unattached uploads are deleted after a day.
    is_attached: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
