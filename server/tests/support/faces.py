"""Face data for tests: real portraits, and embeddings with an exact similarity."""

from io import BytesIO
from uuid import UUID

import numpy as np
from sqlalchemy import delete, func, select

from shutterbeam.events.models import Event
from shutterbeam.faces import indexing, results, service
from shutterbeam.faces.engine.embedding import EMBEDDING_LENGTH
from shutterbeam.faces.models import FaceIndexJob
from tests.support.images import SAMPLE_PHOTO_DIRECTORY

ASTRONAUT = (SAMPLE_PHOTO_DIRECTORY / "portrait_astronaut.jpg").read_bytes()
ADMIRAL = (SAMPLE_PHOTO_DIRECTORY / "portrait_admiral.jpg").read_bytes()


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_embedding(similarity, pose=1):
    """Return an embedding with this similarity to SELFIE. Those of one pose resemble each other."""
    embedding = np.zeros(EMBEDDING_LENGTH, np.float32)
    embedding[0] = similarity
    embedding[pose] = np.sqrt(1 - similarity**2)
    return embedding


SELFIE = create_embedding(1)
STRANGER = create_embedding(0, pose=EMBEDDING_LENGTH - 1)


class FaceEvent:
    """An event with face search. Photos are identified by their id as a string."""

    def __init__(self, account, database, **fields):
        self.account = account
        self.database = database
        self.json = account.create_event(**{"faceSearchEnabled": True, **fields})
        self.id = UUID(self.json["id"])

    def load_event(self):
        return self.database.get_one(Event, self.id, populate_existing=True)

    def update(self, **fields):
        self.account.update_event(self.json, **fields)

    def add_photo(self, data=None, **fields):
        return self.account.add_photo(self.json, data, **fields)["id"]

    def forget_indexing(self, photo_id):
        """Make the photo pending, as if its indexing task had been lost."""
        self.database.execute(delete(FaceIndexJob).where(FaceIndexJob.photo_id == UUID(photo_id)))
        self.database.commit()

    def claim_job(self, photo_id):
        self.forget_indexing(photo_id)
        return indexing.claim_job(self.database, UUID(photo_id))

    def add_faces(self, *embeddings):
        """Add a photo that is indexed with the given embeddings."""
        photo_id = self.add_photo()
        indexing.finish_job(self.database, self.claim_job(photo_id), list(embeddings))
        return photo_id

    def search_selfie(self, selfie, has_consent=True):
        return service.search_faces(
            self.database, self.load_event(), selfie, has_consent=has_consent, guest_face_id=None
        )

    def search_embedding(self, embedding=SELFIE, guest_face_id=None):
        return service.search_embedding(self.database, self.load_event(), embedding, guest_face_id)

    def confirm(self, guest_face, photo_id):
        service.confirm_match(self.database, self.load_event(), guest_face, UUID(photo_id))

    def reject(self, guest_face, photo_id):
        service.reject_match(self.database, self.load_event(), guest_face, UUID(photo_id))

    def list_matches(self, guest_face):
        return self.list_photo_ids(results.select_matched_photos(self.load_event(), guest_face))

    def list_candidates(self, guest_face):
        photos = results.list_candidate_photos(self.database, self.load_event(), guest_face)
        return [str(photo.id) for photo in photos]

    def list_deliverable(self):
        return self.list_photo_ids(results.select_deliverable_matches(self.load_event()))

    def list_photo_ids(self, query):
        photos = sorted(self.database.scalars(query), key=lambda photo: photo.file_name)
        return [str(photo.id) for photo in photos]

    def count_rows(self, model):
        return self.database.scalar(select(func.count()).select_from(model))
