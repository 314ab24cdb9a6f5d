from fastapi import APIRouter

from shutterbeam.photos.routes import event_photos, exports, single_photo

router = APIRouter(tags=["photos"])
router.include_router(event_photos.router)
router.include_router(single_photo.router)
router.include_router(exports.router)
