import re
from html import unescape
from urllib.parse import parse_qsl, urlsplit

import httpx
from authlib.oauth2.rfc7636 import create_s256_code_challenge

CODE_VERIFIER = "v" * 43
AUTHORIZATION_REQUEST = {
    "redirect_uri": "shutterbeam://sign-in",
    "state": "app-state",
    "code_challenge": create_s256_code_challenge(CODE_VERIFIER),
    "code_challenge_method": "S256",
}


class SocialBrowser:
    """Follows the redirects of a social sign-in. Keyword arguments go to the provider stand-in."""

    def __init__(self, client):
        self.client = client

    def start(self, provider, **changes):
        return self.client.get(
            f"/auth/{provider}/authorize",
            params=AUTHORIZATION_REQUEST | changes,
            follow_redirects=False,
        )

    def create_callback(self, provider, email="social@example.com", **options):
        """Return the request with which the provider sends the browser back to the server."""
        provider_url = httpx.URL(self.start(provider).headers["Location"])
        response = httpx.get(provider_url.copy_merge_params({"email": email, **options}))
        if response.is_redirect:
            return self.client.build_request("GET", response.headers["Location"])
        fields = re.findall(r'name="(\w+)" value="([^"]*)"', response.text)
        url = re.search(r'action="([^"]+)"', response.text)[1]
        data = {name: unescape(value) for name, value in fields}
        return self.client.build_request("POST", url, data=data)

    def send(self, callback):
        return self.client.send(callback, follow_redirects=False)

    def authorize(self, provider, **options):
        """Return the parameters that the app receives."""
        response = self.send(self.create_callback(provider, **options))
        return dict(parse_qsl(urlsplit(response.headers["Location"]).query))

    def log_in(self, code, code_verifier=CODE_VERIFIER):
        return self.client.post("/auth/login", json={"code": code, "codeVerifier": code_verifier})

    def sign_in(self, provider, **options):
        return self.log_in(self.authorize(provider, **options)["code"]).raise_for_status().json()
