import re
import time
from urllib.parse import parse_qsl, urlsplit
from uuid import UUID, uuid4

import httpx

from dev.stand_ins.line.console import create_webhook_request
from dev.stand_ins.line.state import create_user_id
from shutterbeam.core.signing import verify_token
from shutterbeam.faces.links import create_my_photos_url
from shutterbeam.line import images
from tests.support.faces import SELFIE, FaceEvent, create_embedding

stand_in = httpx.Client()


def read_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def list_image_messages(push):
    return [message for message in push["body"]["messages"] if message["type"] == "image"]


def read_photo_ids(push):
    tokens = [message["originalContentUrl"].split("/")[-2] for message in list_image_messages(push)]
    return [str(UUID(verify_token(images.TOKEN_PURPOSE, token)[1])) for token in tokens]


class LineEvent(FaceEvent):
    """An event with LINE switched on. Tasks run only when a test asks, or adds a photo."""

    def __init__(self, account, database):
        super().__init__(account, database, lineEnabled=True)
        self.path = f"/line/events/{self.id}"

    def add_match(self, similarity=0.9):
        photo_id = self.add_faces(create_embedding(similarity))
        self.account.run_tasks()
        return photo_id

    def add_matches(self, count):
        return [self.add_match() for _ in range(count)]

    def update_photo(self, photo_id, **fields):
        self.account.put(f"/photos/{photo_id}", json=fields).raise_for_status()

    def save_settings(self, **fields):
        settings = {"isEnabled": True, "messageText": "", "batchWindowSeconds": 120, **fields}
        return self.account.put(f"{self.path}/settings", json=settings)

    def get(self, path, **parameters):
        return self.account.get(self.path + path, params=parameters).raise_for_status().json()

    def list_outcomes(self):
        return [(send["status"], send["error"]) for send in self.get("/sends")["items"]]

    def resend_latest(self):
        response = self.account.post(f"/line/sends/{self.get('/sends')['items'][0]['id']}/resend")
        self.account.run_tasks()
        return response

    def list_notifications(self):
        items = self.account.get("/notifications", params={"since": 0}).json()["items"]
        return [(item["kind"], item["count"]) for item in items]


class LineGuest:
    """A guest who has searched, with their browser and their account at the LINE stand-in."""

    def __init__(self, event, stand_ins_url):
        self.event = event
        self.client = event.account.client
        self.name = f"Guest {uuid4().hex[:8]}"
        self.user_id = create_user_id(self.name)
        self.user_url = f"{stand_ins_url}/line/users/{self.user_id}"
        self.share_url = event.json["shareUrl"]
        self.search()

    def search(self):
        """Search as a guest who is new to the server."""
        self.face = self.event.search_embedding(SELFIE)
        url = create_my_photos_url(self.event.load_event(), self.face)
        self.client.get(url, follow_redirects=False)

    def open_url(self, url):
        return self.client.get(url, follow_redirects=False)

    def start_login(self, query=""):
        """Return LINE's authorization URL."""
        return self.open_url(f"{self.share_url}/line{query}").headers["location"]

    def consent(self, **fields):
        """Answer LINE's consent screen, and return the callback's URL."""
        form = {"name": self.name, "is_friend": True, **fields}
        return stand_in.post(self.start_login(), data=form).headers["location"]

    def finish_login(self, callback_url):
        """Return the outcome that the gallery is told."""
        return read_query(self.open_url(callback_url).headers["location"])["line"]

    def link(self, **fields):
        assert self.finish_login(self.consent(**fields)) == "linked"
        self.event.account.run_tasks()

    def unlink(self):
        self.client.delete(f"{self.share_url}/line").raise_for_status()

    def get_link_state(self):
        url = create_my_photos_url(self.event.load_event(), self.face)
        self.open_url(url)
        return self.client.get(f"{self.share_url}/my-photos").json()["line"]["state"]

    def send_webhook(self, event_type, age_seconds=0, **options):
        # The timestamp has whole milliseconds, and must come after the link's.
        timestamp = time.time() + 0.001 - age_seconds
        request = create_webhook_request(event_type, self.user_id, timestamp, **options)
        return self.client.post("/line/webhook", **request)

    def change_friendship(self, is_friend):
        stand_in.put(self.user_url, data={"is_friend": is_friend}).raise_for_status()
        self.send_webhook("follow" if is_friend else "unfollow").raise_for_status()
        self.event.account.run_tasks()

    def fail_pushes(self, *failures):
        assert stand_in.post(f"{self.user_url}/failures", data={"failure": failures}).is_redirect

    def get_user(self):
        return stand_in.get(self.user_url).raise_for_status().json()

    def list_requests(self):
        return self.get_user()["requests"]

    def list_pushes(self):
        return self.get_user()["pushes"]

    def list_received_photo_ids(self):
        return [photo_id for push in self.list_pushes() for photo_id in read_photo_ids(push)]

    def list_message_types(self):
        return [
            [message["type"] for message in push["body"]["messages"]] for push in self.list_pushes()
        ]

    def get_first_text(self):
        return self.list_pushes()[0]["body"]["messages"][0]["text"]

    def get_received_link(self):
        return re.search(r"http\S+$", self.get_first_text())[0]
