"""Parameters that several features share."""

from typing import Annotated
from uuid import UUID

from fastapi import Path, Query

from homerounds.schemas import limit_text

RequestId = Annotated[UUID, Path(alias="requestId")]
UserId = Annotated[UUID, Path(alias="userId")]
SearchText = Annotated[str, limit_text(120), Query(alias="q")]
