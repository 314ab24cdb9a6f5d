from uuid import uuid4

from shutterbeam.core.database import get_current_time


def save_session(account, event, session_id=None, **fields):
    body = {
        "eventId": event["id"],
        "cameraBrand": "nikon",
        "cameraModel": "Z 6II",
        "transport": "wifi",
        "startedAt": get_current_time().isoformat(),
        **fields,
    }
    return account.put(f"/sessions/{session_id or uuid4()}", json=body)
