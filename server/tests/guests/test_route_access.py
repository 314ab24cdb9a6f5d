"""Every guest route against every way of withholding a photo.

A new route under /e/ needs a row in ROUTES. Each test requests all of them, and compares the
routes that expose the event's only photo with those that should.
"""

from dataclasses import dataclass, field
from enum import Enum, auto

import pytest
from starlette.websockets import WebSocketDisconnect

from tests.guests.support import ADMIRAL, ASTRONAUT, Guest, receive_until

PIN = "2468"


class Audience(Enum):
    """Who gets the photo, or a trace of it, from a route."""

    # Whoever may see all photos, including the holder of the slideshow token.
    DISPLAY = auto()
    # As DISPLAY, and a matched guest in a gallery of own photos.
    DISPLAY_OR_MATCHED = auto()
    # A guest who may see all photos.
    BROWSING = auto()
    # As BROWSING, and a matched guest in a gallery of own photos.
    BROWSING_OR_MATCHED = auto()
    MATCHED = auto()
    # The slideshow token's holder, and anyone in an event without restrictions.
    SLIDESHOW = auto()
    NOBODY = auto()


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    audience: Audience
    options: dict = field(default_factory=dict)
    image_name: str = ""

    @property
    def name(self):
        return f"{self.method} {self.path} {self.image_name}".strip()


IMAGE_PATH = "/photos/{photo_id}/{image_name}"
# The routes that change the guest's matches come last.
ROUTES = [
    Route("GET", "", Audience.BROWSING_OR_MATCHED),
    Route("GET", "/privacy", Audience.NOBODY),
    Route("GET", "/photos", Audience.DISPLAY_OR_MATCHED),
    Route("GET", "/timeline", Audience.BROWSING),
    Route("GET", IMAGE_PATH, Audience.DISPLAY_OR_MATCHED, image_name="thumbnail"),
    Route("GET", IMAGE_PATH, Audience.DISPLAY_OR_MATCHED, image_name="graded"),
    Route("GET", IMAGE_PATH, Audience.DISPLAY_OR_MATCHED, image_name="cover_small"),
    Route("GET", IMAGE_PATH, Audience.DISPLAY_OR_MATCHED, image_name="cover_large"),
    Route("GET", IMAGE_PATH, Audience.NOBODY, image_name="original"),
    Route("GET", "/photos/{photo_id}/download", Audience.BROWSING_OR_MATCHED),
    Route("POST", "/photos/{photo_id}/removal-request", Audience.BROWSING_OR_MATCHED, {"json": {}}),
    Route("GET", "/download", Audience.BROWSING),
    Route("GET", "/slideshow", Audience.SLIDESHOW),
    Route("GET", "/slideshow/settings", Audience.NOBODY),
    Route("WEBSOCKET", "/live", Audience.DISPLAY),
    Route("GET", "/my-photos", Audience.MATCHED),
    Route("GET", "/my-photos/download", Audience.MATCHED),
    Route("POST", "", Audience.NOBODY, {"data": {"pin": "0000"}}),
    Route("GET", "/me/{guest_token}", Audience.NOBODY),
    Route("GET", "/line", Audience.NOBODY),
    Route("DELETE", "/line", Audience.NOBODY),
    Route("POST", "/face-search", Audience.MATCHED, {"data": {"consent": "true"}}),
    Route("PUT", "/my-photos/{photo_id}", Audience.MATCHED),
    Route("DELETE", "/my-photos/{photo_id}", Audience.MATCHED),
    Route("DELETE", "/face-search", Audience.NOBODY),
]

EVERYTHING = set(Audience) - {Audience.NOBODY}
OWN_PHOTO = {Audience.DISPLAY_OR_MATCHED, Audience.BROWSING_OR_MATCHED, Audience.MATCHED}
SLIDESHOW = {Audience.DISPLAY, Audience.DISPLAY_OR_MATCHED, Audience.SLIDESHOW}


class Scene:
    """An event with one portrait, its cover, and a guest who has searched with `selfie`."""

    def __init__(self, account, selfie=ASTRONAUT):
        self.account = account
        self.selfie = selfie
        self.event = account.create_event(faceSearchEnabled=True)
        self.photo = account.add_photo(self.event, ASTRONAUT)
        self.update_event(
            coverPhotoId=self.photo["id"], downloadAllEnabled=True, downloadSize="reduced"
        )
        self.guest = Guest(account.client, self.event)
        self.guest_token = self.guest.search(selfie).json()["shareUrl"].rsplit("/", 1)[1]
        self.slideshow_token = None

    def update_event(self, **fields):
        self.event = self.account.update_event(self.event, **fields)

    def update_photo(self, **fields):
        self.account.put(f"/photos/{self.photo['id']}", json=fields).raise_for_status()

    def become_slideshow(self):
        self.guest.clear_cookies()
        self.selfie = ADMIRAL
        self.slideshow_token = self.event["slideshowUrl"].split("token=")[1]

    def send_request(self, route):
        path = route.path.format(
            photo_id=self.photo["id"], image_name=route.image_name, guest_token=self.guest_token
        )
        # The gallery shows the photo that `photo` names; other routes ignore it.
        parameters = {"photo": self.photo["id"], "token": self.slideshow_token}
        is_search = (route.method, route.path) == ("POST", "/face-search")
        cookies = list(self.guest.client.cookies.jar)
        response = self.guest.request(
            route.method,
            path,
            params={name: value for name, value in parameters.items() if value},
            files={"selfie": self.selfie} if is_search else None,
            follow_redirects=False,
            **route.options,
        )
        # Every route is requested with the same cookies.
        self.guest.clear_cookies()
        for cookie in cookies:
            self.guest.client.cookies.jar.set_cookie(cookie)
        return response

    def does_socket_expose_photo(self):
        token_parameter = f"&token={self.slideshow_token}" if self.slideshow_token else ""
        with self.guest.connect(f"?since=0{token_parameter}") as socket:
            try:
                messages = receive_until(socket, "summary")
            except WebSocketDisconnect:
                return False
        return self.get_photo_path() in str(messages) or bool(messages[-1]["photoCount"])

    def get_photo_path(self):
        return f"/photos/{self.photo['id']}/"

    def does_expose_photo(self, route):
        if route.method == "WEBSOCKET":
            return self.does_socket_expose_photo()
        response = self.send_request(route)
        assert response.status_code < 500
        if "{photo_id}" in route.path or route.path.endswith("/download"):
            return response.is_success
        if route.path == "/timeline":
            return bool(response.json().get("hours"))
        return self.get_photo_path() in response.text

    def list_exposing_routes(self):
        return [route.name for route in ROUTES if self.does_expose_photo(route)]


def list_routes(audiences):
    return [route.name for route in ROUTES if route.audience in audiences]


@pytest.fixture
def scene(account):
    return Scene(account)


def test_the_table_lists_every_guest_route(app):
    registered = {
        (method, route.path)
        for route in app.routes
        if route.path.startswith("/e/")
        for method in getattr(route, "methods", ["WEBSOCKET"])
    }

    assert registered == {(route.method, "/e/{slug}" + route.path) for route in ROUTES}


def test_an_open_gallery_exposes_a_visible_photo(scene):
    assert scene.list_exposing_routes() == list_routes(EVERYTHING)


def hide_photo(scene):
    scene.update_photo(isHidden=True)


def withdraw_approval(scene):
    scene.update_event(reviewEnabled=True)
    scene.update_photo(isApproved=False)


def delete_photo(scene):
    scene.account.delete(f"/photos/{scene.photo['id']}").raise_for_status()


def disable_link(scene):
    scene.update_event(shareEnabled=False)


def reset_link(scene):
    scene.account.post(f"/events/{scene.event['id']}/share-link").raise_for_status()


def keep_link_access(scene):
    pass


def enter_pin(scene):
    scene.update_event(accessMode="pin", pin=PIN)
    scene.guest.enter_pin(PIN)


def restrict_to_own_photos(scene):
    scene.update_event(accessMode="own_photos")


def use_slideshow_token(scene):
    scene.update_event(accessMode="pin", pin=PIN)
    scene.become_slideshow()


@pytest.mark.parametrize(
    "gain_access", [keep_link_access, enter_pin, restrict_to_own_photos, use_slideshow_token]
)
@pytest.mark.parametrize(
    "withhold_photo", [hide_photo, withdraw_approval, delete_photo, disable_link, reset_link]
)
def test_no_route_exposes_a_withheld_photo(scene, gain_access, withhold_photo):
    gain_access(scene)
    # This fills the server's caches.
    scene.guest.get(f"{scene.get_photo_path()}thumbnail")
    scene.guest.get()
    withhold_photo(scene)

    assert scene.list_exposing_routes() == []


def test_a_disabled_link_answers_404_on_every_http_route(scene):
    disable_link(scene)
    routes = [
        route for route in ROUTES if route.method != "WEBSOCKET" and route.image_name != "original"
    ]

    statuses = {route.name: scene.send_request(route).status_code for route in routes}

    assert statuses == {route.name: 404 for route in routes}


def test_a_pin_gallery_exposes_nothing_without_the_pin(scene):
    scene.update_event(accessMode="pin", pin=PIN)

    assert scene.list_exposing_routes() == []


def test_the_pin_opens_everything_but_the_slideshow(scene):
    enter_pin(scene)

    assert scene.list_exposing_routes() == list_routes(EVERYTHING - {Audience.SLIDESHOW})


def test_changing_the_pin_locks_out_a_browser_that_entered_the_old_one(scene):
    enter_pin(scene)
    scene.update_event(pin="1357")

    assert scene.list_exposing_routes() == []


def test_a_gallery_of_own_photos_exposes_a_photo_to_the_guest_in_it(scene):
    restrict_to_own_photos(scene)

    assert scene.list_exposing_routes() == list_routes(OWN_PHOTO)


def test_a_gallery_of_own_photos_exposes_nothing_to_another_guest(account):
    scene = Scene(account, selfie=ADMIRAL)
    restrict_to_own_photos(scene)

    assert scene.list_exposing_routes() == []


@pytest.mark.parametrize("access_mode", ["pin", "own_photos"])
def test_the_slideshow_token_opens_only_what_a_slideshow_displays(scene, access_mode):
    scene.update_event(accessMode=access_mode, pin=PIN)
    scene.become_slideshow()

    assert scene.list_exposing_routes() == list_routes(SLIDESHOW)


@pytest.mark.parametrize("access_mode", ["pin", "own_photos"])
def test_a_revoked_slideshow_token_opens_nothing(scene, access_mode):
    scene.update_event(accessMode=access_mode, pin=PIN)
    scene.become_slideshow()
    scene.account.post(f"/events/{scene.event['id']}/slideshow-token").raise_for_status()

    assert scene.list_exposing_routes() == []


def test_another_events_link_exposes_nothing(scene):
    other_event = scene.account.create_event(faceSearchEnabled=True)
    scene.guest = Guest(scene.account.client, other_event)

    assert scene.list_exposing_routes() == []
