"""Landmarks, alignment and the embedding of one detected face.

A point is the complex number x + yi, so a similarity transform is `point * factor + offset`.
"""

from functools import cache

import numpy as np
from numpy.typing import NDArray
from onnxruntime import InferenceSession
from PIL import Image

from shutterbeam.faces.engine.detection import FaceBox
from shutterbeam.faces.engine.runtime import (
    FloatArray,
    create_inference_session,
    normalize_vector,
    read_model,
    run_model,
)

type Points = NDArray[np.complex128]

EMBEDDING_LENGTH = 512
EMBEDDING_INPUT_SIZE = 112
LANDMARK_INPUT_SIZE = 64
# Landmarks are averaged over crops of these sizes, relative to the box, which reduces jitter.
LANDMARK_CROP_SCALES = (1.0, 1.15)
# Indexes among the 68 landmarks: both eyes, the nose tip and both mouth corners.
KEY_POINT_INDEXES = (range(36, 42), range(42, 48), [30], [48], [54])
ARCFACE_TEMPLATE = np.array(
    [38.29 + 51.70j, 73.53 + 51.50j, 56.03 + 71.74j, 41.55 + 92.37j, 70.73 + 92.20j]
)


def embed_face(image: Image.Image, box: FaceBox) -> FloatArray:
    """Return the unit-length embedding of the face at `box` in an RGB `image`."""
    key_points = np.mean(
        [locate_key_points(image, box, crop_scale) for crop_scale in LANDMARK_CROP_SCALES], axis=0
    )
    factor, offset = np.polyfit(ARCFACE_TEMPLATE, key_points, deg=1)
    aligned_face = sample_square(image, factor, offset, EMBEDDING_INPUT_SIZE)

    rgb_channels = np.asarray(aligned_face, np.float32).transpose(2, 0, 1)
    bgr_channels = (rgb_channels[::-1] - 127.5) / 128
    model = load_model("fr_feature.onnx")
    [embedding] = run_model(model, bgr_channels)
    [mirrored_embedding] = run_model(model, bgr_channels[:, :, ::-1])
    return normalize_vector(embedding + mirrored_embedding)


@cache
def load_model(file_name: str) -> InferenceSession:
    return create_inference_session(read_model(file_name))


def locate_key_points(image: Image.Image, box: FaceBox, crop_scale: float) -> Points:
    crop_size = max(box.width, box.height) * crop_scale
    origin = complex(box.center_x - crop_size / 2, box.center_y - crop_size / 2)
    crop = sample_square(image, crop_size / LANDMARK_INPUT_SIZE, origin, LANDMARK_INPUT_SIZE)
    luma = np.asarray(crop.convert("L"), np.float32) / 256
    [coordinates] = run_model(load_model("fr_landmark.onnx"), luma[np.newaxis])
    landmarks = origin + (coordinates[0::2] + 1j * coordinates[1::2]) * crop_size
    return np.array([landmarks[indexes].mean() for indexes in KEY_POINT_INDEXES])


def sample_square(image: Image.Image, factor: complex, offset: complex, size: int) -> Image.Image:
    """Return a square of `size` px whose point p shows the point p * factor + offset of `image`."""
    corners = np.array([0, size, size * 1j, size + size * 1j]) * factor + offset
    left, top = int(corners.real.min()) - 2, int(corners.imag.min()) - 2
    region = image.crop((left, top, int(corners.real.max()) + 2, int(corners.imag.max()) + 2))
    # Image.transform does not filter when it shrinks, so a large face is averaged down first.
    reduction = max(int(abs(factor)), 1)
    factor /= reduction
    offset = (offset - complex(left, top)) / reduction
    matrix = (factor.real, -factor.imag, offset.real, factor.imag, factor.real, offset.imag)
    return region.reduce(reduction).transform(
        (size, size), Image.Transform.AFFINE, matrix, Image.Resampling.BICUBIC
    )
