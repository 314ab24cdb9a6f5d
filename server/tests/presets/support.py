from base64 import b64decode

from shutterbeam.core.storage import list_objects


def decode_data_uri(uri):
    return b64decode(uri.removeprefix("data:image/jpeg;base64,"), validate=True)


def list_keys(prefix):
    return {key for key, _modified_at in list_objects(prefix)}
