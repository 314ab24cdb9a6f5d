from fastapi import APIRouter
from sqlalchemy import select

from shutterbeam.core.database import Database
from shutterbeam.core.errors import ServiceUnavailableError, describe_errors
from shutterbeam.core.redis_client import get_redis
from shutterbeam.core.settings import get_settings
from shutterbeam.core.storage import get_s3_client

router = APIRouter(prefix="/health", tags=["health"])


# NetInfo, in the app, checks reachability with HEAD.
@router.head("/live", status_code=204, include_in_schema=False)
@router.get("/live", status_code=204)
async def check_liveness() -> None:
    pass


@router.get("/ready", status_code=204, responses=describe_errors(ServiceUnavailableError))
def check_readiness(database: Database) -> None:
    database.execute(select(1))
    database.commit()
    get_redis().ping()
    get_s3_client().head_bucket(Bucket=get_settings().s3_bucket)
