"""Face detection with UltraFace at two scales."""

from dataclasses import dataclass
from functools import cache

import numpy as np
import onnx
from onnx.utils import Extractor
from onnxruntime import InferenceSession
from PIL import Image, ImageOps

from shutterbeam.faces.engine.runtime import (
    FloatArray,
    create_inference_session,
    read_model,
    run_model,
)

MIN_SCORE = 0.95
# A box that shares this fraction of the smaller area with a better box is the same face.
MAX_OVERLAP = 0.5
# A face taller than the largest anchor is a close-up, which needs the coarse pass.
LARGEST_ANCHOR_SIZE = 256
MIN_CLOSE_UP_SCORE = 0.98
COARSE_LONG_EDGE = 160
# Gives a face that fills the frame the surroundings that the detector expects.
COARSE_BORDER = 48
BORDER_COLOR = (127, 127, 127)

CENTER_VARIANCE = 0.1
SIZE_VARIANCE = 0.2


@dataclass(frozen=True)
class FeatureMap:
    logits_name: str
    offsets_name: str
    stride: int
    anchor_sizes: tuple[int, ...]


FEATURE_MAPS = (
    FeatureMap("320", "334", 8, (10, 16, 24)),
    FeatureMap("366", "380", 16, (32, 48)),
    FeatureMap("406", "420", 32, (64, 96)),
    FeatureMap("438", "450", 64, (128, 192, LARGEST_ANCHOR_SIZE)),
)


@dataclass(frozen=True)
class FaceBox:
    center_x: float
    center_y: float
    width: float
    height: float
    score: float

    @property
    def area(self) -> float:
        return self.width * self.height


def detect_faces(image: Image.Image, long_edge: int, min_width: int) -> list[FaceBox]:
    """Return the faces of an RGB `image` in its own pixel coordinates, largest first.

    `long_edge` is the size of the fine pass, which finds faces of about 12 px at that size.
    """
    fine_image = reduce_image(image, long_edge)
    coarse_image = reduce_image(fine_image, COARSE_LONG_EDGE)
    fine_scale = max(image.size) / max(fine_image.size)
    coarse_scale = max(image.size) / max(coarse_image.size)
    fine_boxes = detect_at_scale(fine_image, scale=fine_scale, border=0)
    coarse_boxes = detect_at_scale(coarse_image, scale=coarse_scale, border=COARSE_BORDER)

    # The fine pass is more precise, but it reports parts of a close-up as faces.
    close_ups = [
        box
        for box in coarse_boxes
        if box.height > LARGEST_ANCHOR_SIZE * fine_scale and box.score >= MIN_CLOSE_UP_SCORE
    ]
    boxes = [box for box in close_ups + fine_boxes + coarse_boxes if box.width >= min_width]
    distinct_boxes = suppress_overlaps(boxes)
    return sorted(distinct_boxes, key=lambda box: box.area, reverse=True)


@cache
def load_detector() -> InferenceSession:
    """Load the detector without its final box decoding, which fixes the input to 320 x 240."""
    model = onnx.shape_inference.infer_shapes(onnx.load_from_string(read_model("fr_detect.onnx")))
    output_names = [
        name
        for feature_map in FEATURE_MAPS
        for name in (feature_map.logits_name, feature_map.offsets_name)
    ]
    model = Extractor(model).extract_model(["input"], output_names)
    del model.graph.value_info[:]
    for output in model.graph.output:
        output.type.tensor_type.ClearField("shape")
    _, _, height, width = model.graph.input[0].type.tensor_type.shape.dim
    height.dim_param = "height"
    width.dim_param = "width"
    return create_inference_session(model.SerializeToString())


def reduce_image(image: Image.Image, long_edge: int) -> Image.Image:
    scale = min(long_edge / max(image.size), 1)
    size = (max(round(image.width * scale), 1), max(round(image.height * scale), 1))
    return image.resize(size, Image.Resampling.BILINEAR, reducing_gap=1)


def detect_at_scale(image: Image.Image, *, scale: float, border: int) -> list[FaceBox]:
    """Detect in `image` padded by `border` px. Boxes are multiplied by `scale`, best first."""
    pixels = np.asarray(ImageOps.expand(image, border, BORDER_COLOR))
    channels = pixels.transpose(2, 0, 1).astype(np.float32, order="C")
    channels -= 127
    channels /= 128
    outputs = run_model(load_detector(), channels)
    boxes = [
        FaceBox((x - border) * scale, (y - border) * scale, width * scale, height * scale, score)
        for feature_map, logits, offsets in zip(
            FEATURE_MAPS, outputs[::2], outputs[1::2], strict=True
        )
        for x, y, width, height, score in decode_boxes(feature_map, logits, offsets).tolist()
    ]
    return sorted(boxes, key=lambda box: box.score, reverse=True)


def decode_boxes(feature_map: FeatureMap, logits: FloatArray, offsets: FloatArray) -> FloatArray:
    """Return a (center_x, center_y, width, height, score) row per anchor above MIN_SCORE."""
    anchor_shape = (*logits.shape[:2], len(feature_map.anchor_sizes))
    logits = logits.reshape(*anchor_shape, 2)
    scores = 1 / (1 + np.exp(logits[..., 0] - logits[..., 1]))
    is_face = scores >= MIN_SCORE
    rows, columns, anchor_indexes = np.nonzero(is_face)
    face_offsets = offsets.reshape(*anchor_shape, 4)[is_face]

    anchor_sizes = np.array(feature_map.anchor_sizes)[anchor_indexes, np.newaxis]
    anchor_centers = (np.column_stack([columns, rows]) + 0.5) * feature_map.stride
    centers = anchor_centers + face_offsets[:, :2] * CENTER_VARIANCE * anchor_sizes
    sizes = np.exp(face_offsets[:, 2:] * SIZE_VARIANCE) * anchor_sizes
    return np.column_stack([centers, sizes, scores[is_face]]).astype(np.float32)


def suppress_overlaps(boxes: list[FaceBox]) -> list[FaceBox]:
    """Drop each box that overlaps an earlier one (non-maximum suppression)."""
    kept_boxes: list[FaceBox] = []
    for box in boxes:
        if all(measure_overlap(box, kept_box) < MAX_OVERLAP for kept_box in kept_boxes):
            kept_boxes.append(box)
    return kept_boxes


def measure_overlap(first: FaceBox, second: FaceBox) -> float:
    """Return the area of the intersection as a fraction of the smaller box."""
    width = (first.width + second.width) / 2 - abs(first.center_x - second.center_x)
    height = (first.height + second.height) / 2 - abs(first.center_y - second.center_y)
    if width <= 0 or height <= 0:
        return 0
    width = min(width, first.width, second.width)
    height = min(height, first.height, second.height)
    return width * height / min(first.area, second.area)
