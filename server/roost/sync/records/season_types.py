from typing import Annotated, Literal

from pydantic import Field

Phase = Literal["base", "build", "peak", "race"]
LoadedArea = Literal["wrist", "elbow", "shoulder", "back", "hip", "knee", "ankle"]
InjuredArea = Literal[LoadedArea, "head"]
Weekday = Annotated[int, Field(ge=1, le=7, description="1 is Monday and 7 is Sunday.")]
