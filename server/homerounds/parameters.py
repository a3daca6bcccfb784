"""Path parameters that several features share."""

from typing import Annotated
from uuid import UUID

from fastapi import Path

RequestId = Annotated[UUID, Path(alias="requestId")]
UserId = Annotated[UUID, Path(alias="userId")]
