"""Loads the ONNX models that `npm run install:assets` verifies and installs."""

import numpy as np
from numpy.typing import NDArray
from onnxruntime import InferenceSession, SessionOptions

from shutterbeam.core.settings import get_settings

type FloatArray = NDArray[np.float32]


def read_model(file_name: str) -> bytes:
    path = get_settings().assets_directory / "models" / file_name
    if not path.is_file():
        raise FileNotFoundError(f"Face model {path} is missing; run `npm run install:assets`")
    return path.read_bytes()


def create_inference_session(model: bytes) -> InferenceSession:
    """Return a single-threaded session; parallelism comes from requests and worker processes."""
    options = SessionOptions()
    options.intra_op_num_threads = 1
    options.inter_op_num_threads = 1
    return InferenceSession(model, options, providers=["CPUExecutionProvider"])


def run_model(session: InferenceSession, channels: NDArray[np.floating]) -> list[FloatArray]:
    """Run one (channel, row, column) input and return each output without its batch axis."""
    outputs = session.run(None, {"input": np.ascontiguousarray(channels[np.newaxis], np.float32)})
    return [output[0] for output in outputs]


def normalize_vector(vector: FloatArray) -> FloatArray:
    unit_vector: FloatArray = vector / np.linalg.norm(vector)
    return unit_vector
