from typing import Literal

from shutterbeam.core.tasks import DELIVERY_QUEUE, enqueue_task
from shutterbeam.core.translations import Language

type NoticeName = Literal["account-deleted", "email-changed", "password-changed"]


def enqueue_notice(name: NoticeName, email: str, language: Language) -> None:
    """Tell the owner of `email` about a change that they must know of if it was not theirs."""
    enqueue_task("accounts.send_notice", name, email, language, queue=DELIVERY_QUEUE)
