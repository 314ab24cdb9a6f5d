"""Plays LINE Login and the Messaging API. Its index page shows what each user received."""

from pathlib import Path

from fastapi import APIRouter

from dev.stand_ins.line import console, login, messaging, state

router = APIRouter()
router.include_router(login.router)
router.include_router(messaging.router)
router.include_router(console.router)
router.add_api_route("", console.show_chats)


def create_environment(base_url: str, data_directory: Path) -> dict[str, str]:
    return {
        "LINE_API_URL": base_url,
        "LINE_AUTHORIZATION_URL": f"{base_url}/oauth2/v2.1/authorize",
        "LINE_LOGIN_CHANNEL_ID": state.LOGIN_CHANNEL_ID,
        "LINE_LOGIN_CHANNEL_SECRET": state.LOGIN_CHANNEL_SECRET,
        "LINE_MESSAGING_CHANNEL_SECRET": state.MESSAGING_CHANNEL_SECRET,
        "LINE_MESSAGING_ACCESS_TOKEN": state.MESSAGING_ACCESS_TOKEN,
    }
