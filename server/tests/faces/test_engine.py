import pytest
from PIL import ExifTags, Image

from shutterbeam.faces.engine import embed_largest_face, embed_photo_faces
from shutterbeam.faces.engine.runtime import read_model
from shutterbeam.faces.similarity import CANDIDATE_THRESHOLD, STRICT_THRESHOLD
from tests.support.faces import ADMIRAL, ASTRONAUT, encode_image
from tests.support.images import SAMPLE_PHOTO_DIRECTORY, create_jpeg, open_image

# The engine reads the assets directory from the settings.
pytestmark = pytest.mark.usefixtures("stack")

ASTRONAUT_FACE_BOX = (176, 62, 272, 178)


def is_astronaut(embedding):
    return embedding @ embed_largest_face(ASTRONAUT) >= STRICT_THRESHOLD


def test_two_people_are_not_similar():
    assert embed_largest_face(ADMIRAL) @ embed_largest_face(ASTRONAUT) < CANDIDATE_THRESHOLD


def test_image_without_people_has_no_face():
    assert embed_largest_face((SAMPLE_PHOTO_DIRECTORY / "coffee.jpg").read_bytes()) is None


@pytest.mark.parametrize("size", [(1, 1), (4000, 1), (1, 4000)])
def test_degenerate_image_has_no_face(size):
    assert embed_photo_faces(create_jpeg(size)) == []


def test_frame_filling_selfie_is_recognized():
    selfie = open_image(ASTRONAUT).crop(ASTRONAUT_FACE_BOX).resize((1060, 1280))

    assert is_astronaut(embed_largest_face(encode_image(selfie)))


def test_close_up_photo_has_one_face():
    photo = open_image(ASTRONAUT).crop(ASTRONAUT_FACE_BOX).resize((2400, 2900))

    assert [is_astronaut(face) for face in embed_photo_faces(encode_image(photo))] == [True]


def test_selfie_with_exif_rotation_is_recognized():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    stored_image = open_image(ASTRONAUT).transpose(Image.Transpose.ROTATE_90)

    assert is_astronaut(embed_largest_face(encode_image(stored_image, exif=exif)))


def test_heic_selfie_is_recognized():
    assert is_astronaut(embed_largest_face(encode_image(open_image(ASTRONAUT), "HEIF")))


def test_selfie_with_several_faces_uses_the_largest():
    selfie = Image.new("RGB", (1280, 800))
    selfie.paste(open_image(ASTRONAUT).resize((800, 800)), (-150, 0))
    selfie.paste(open_image(ADMIRAL).resize((205, 240)), (540, 280))

    assert is_astronaut(embed_largest_face(encode_image(selfie)))


def test_face_of_80_px_is_recognized_in_a_24_mp_photo():
    photo = Image.new("RGB", (6000, 4000), "gray")
    photo.paste(open_image(ASTRONAUT).resize((450, 450)), (4100, 2700))

    [face] = embed_photo_faces(encode_image(photo, quality=92))

    assert is_astronaut(face)


def test_group_photo_yields_all_29_faces(sample_data_directory):
    photo = (sample_data_directory / "groups" / "solvay_1927.jpg").read_bytes()

    assert 29 <= len(embed_photo_faces(photo)) <= 31


def test_missing_model_names_the_install_command():
    with pytest.raises(FileNotFoundError, match="npm run install:assets"):
        read_model("missing.onnx")
