"""Imports every model, so that `Base.metadata` is complete and relationships resolve."""

import kkachi.academies.models
import kkachi.attendance.models
import kkachi.auth.models
import kkachi.batches.models
import kkachi.media.models
import kkachi.roster.models
import kkachi.roster_import.models  # noqa: F401
