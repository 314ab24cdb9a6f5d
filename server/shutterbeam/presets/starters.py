"""The presets that every account starts with."""

from shutterbeam.imaging import Adjustments, Grade

STARTER_PRESETS = {
    "Clean": Grade(
        adjustments=Adjustments(
            exposure=8, contrast=12, highlights=-25, shadows=20, vibrance=20, sharpness=25
        )
    ),
    "Golden Hour": Grade(
        adjustments=Adjustments(
            exposure=6, highlights=-30, shadows=25, clarity=-10, sharpness=20, vignette=-15
        ),
        filter="warm",
        filter_strength=85,
    ),
    "Light & Airy": Grade(
        adjustments=Adjustments(
            exposure=28, contrast=-8, highlights=-30, shadows=35, saturation=-8, sharpness=15
        ),
        filter="fade",
        filter_strength=25,
    ),
    "Analog": Grade(
        adjustments=Adjustments(shadows=15, vignette=-20, grain=30),
        filter="film",
        filter_strength=90,
    ),
    "Classic B&W": Grade(
        adjustments=Adjustments(whites=15, clarity=20, sharpness=25, vignette=-15, grain=15),
        filter="mono",
    ),
}
