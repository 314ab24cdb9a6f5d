from shutterbeam.core.storage import list_objects


def list_event_keys(event):
    return [key for key, _modified_at in list_objects(f"events/{event['id']}/")]
