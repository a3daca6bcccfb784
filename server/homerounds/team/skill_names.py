from typing import Annotated

from pydantic import BeforeValidator, Field

from homerounds.schemas import collapse_whitespace, limit_text

MAX_SKILL_COUNT = 100

SkillName = Annotated[str, limit_text(60, min_length=1), BeforeValidator(collapse_whitespace)]
SkillNames = Annotated[list[SkillName], Field(max_length=MAX_SKILL_COUNT)]
