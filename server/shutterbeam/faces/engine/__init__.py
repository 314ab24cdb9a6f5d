"""Turns image files into face embeddings. It uses neither the database nor storage."""

from math import dist

from shutterbeam.faces.engine.detection import detect_faces
from shutterbeam.faces.engine.embedding import embed_face
from shutterbeam.faces.engine.runtime import FloatArray
from shutterbeam.imaging import decode_image

# Stored with every embedding. Only embeddings with the same name are compared, and changing it
# makes the backfill index every photo again.
MODEL_NAME = "faceplugin-0.0.1"

# Half of a 24 MP photo, which the JPEG decoder produces without resampling.
PHOTO_LONG_EDGE = 3000
PHOTO_DETECTION_LONG_EDGE = 1500
SELFIE_LONG_EDGE = 1280
SELFIE_DETECTION_LONG_EDGE = 480
# Smaller faces carry too little detail, and their embeddings resemble each other.
MIN_PHOTO_FACE_WIDTH = 20
MIN_SELFIE_FACE_WIDTH = 40
MAX_FACES_PER_PHOTO = 150
# Box areas are imprecise. Among faces this close to the largest, the most central one is used.
EQUAL_AREA_RATIO = 0.8


def embed_photo_faces(data: bytes) -> list[FloatArray]:
    """Return an embedding for each face in an ungraded photo, largest face first."""
    image = decode_image(data, PHOTO_LONG_EDGE)
    boxes = detect_faces(image, PHOTO_DETECTION_LONG_EDGE, MIN_PHOTO_FACE_WIDTH)
    return [embed_face(image, box) for box in boxes[:MAX_FACES_PER_PHOTO]]


def embed_largest_face(data: bytes) -> FloatArray | None:
    """Return the embedding of the largest face in a selfie, or None if it shows no face."""
    image = decode_image(data, SELFIE_LONG_EDGE)
    boxes = detect_faces(image, SELFIE_DETECTION_LONG_EDGE, MIN_SELFIE_FACE_WIDTH)
    if not boxes:
        return None
    largest_boxes = [box for box in boxes if box.area >= boxes[0].area * EQUAL_AREA_RATIO]
    center = (image.width / 2, image.height / 2)
    central_box = min(largest_boxes, key=lambda box: dist((box.center_x, box.center_y), center))
    return embed_face(image, central_box)
