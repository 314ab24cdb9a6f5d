"""The settings of a preset, independent of how it is stored."""

from typing import Annotated, Literal, get_args

from pydantic import BaseModel, ConfigDict, Field

FilterName = Literal[
    "none", "warm", "cool", "mono", "fade", "vivid", "film", "matte", "sepia", "noir"
]
FILTER_NAMES: tuple[FilterName, ...] = get_args(FilterName)

SliderValue = Annotated[float, Field(ge=-100, le=100)]
FilterStrength = Annotated[float, Field(ge=0, le=100)]


class Adjustments(BaseModel):
    """The 14 sliders. At 0 a slider changes nothing."""

    model_config = ConfigDict(frozen=True, extra="forbid")

    exposure: SliderValue = 0
    contrast: SliderValue = 0
    highlights: SliderValue = 0
    shadows: SliderValue = 0
    whites: SliderValue = 0
    blacks: SliderValue = 0
    temperature: SliderValue = 0
    tint: SliderValue = 0
    vibrance: SliderValue = 0
    saturation: SliderValue = 0
    clarity: SliderValue = 0
    sharpness: SliderValue = 0
    vignette: SliderValue = 0
    grain: SliderValue = 0


class Grade(BaseModel):
    """Adjustments, then a filter. `Grade()` is neutral."""

    model_config = ConfigDict(frozen=True)

    adjustments: Adjustments = Adjustments()
    filter: FilterName = "none"
    filter_strength: FilterStrength = 100
