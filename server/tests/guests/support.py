import json
import re
from io import BytesIO
from zipfile import ZipFile

from tests.support.images import SAMPLE_PHOTO_DIRECTORY

ASTRONAUT = (SAMPLE_PHOTO_DIRECTORY / "portrait_astronaut.jpg").read_bytes()
ADMIRAL = (SAMPLE_PHOTO_DIRECTORY / "portrait_admiral.jpg").read_bytes()


class Guest:
    """A browser on an event's link. Paths are relative to that link."""

    def __init__(self, client, event):
        self.client = client
        self.url = event["shareUrl"]

    def request(self, method, path="", **options):
        return self.client.request(method, self.url + path, **options)

    def get(self, path="", **options):
        return self.request("GET", path, **options)

    def post(self, path="", **options):
        return self.request("POST", path, **options)

    def clear_cookies(self):
        self.client.cookies.clear()

    def list_photos(self, **parameters):
        return self.get("/photos", params=parameters).raise_for_status().json()["items"]

    def search(self, selfie, consent="true"):
        return self.post("/face-search", files={"selfie": selfie}, data={"consent": consent})

    def enter_pin(self, pin, path=""):
        return self.post(path, data={"pin": pin}, follow_redirects=False)

    def connect(self, query=""):
        return self.client.websocket_connect(f"{self.url.replace('http', 'ws', 1)}/live{query}")


def list_ids(photos):
    return [photo["id"] for photo in photos]


def read_page_data(response):
    return json.loads(re.search(r'id="page-data">(.*?)</script>', response.text)[1])


def read_meta_property(response, name):
    match = re.search(rf'<meta property="{name}" content="([^"]*)"', response.text)
    return match and match[1]


def open_archive(response):
    return ZipFile(BytesIO(response.raise_for_status().content))


def receive_until(socket, message_type):
    """Return the messages up to and including the next one of `message_type`."""
    messages = [socket.receive_json()]
    while messages[-1]["type"] != message_type:
        messages.append(socket.receive_json())
    return messages


def receive_next(socket, message_type):
    return receive_until(socket, message_type)[-1]


def receive_close_code(socket):
    while (message := socket.receive())["type"] != "websocket.close":
        pass
    return message["code"]
