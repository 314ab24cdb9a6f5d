"""OAuth parameters, which keep the standard's snake_case names."""

from typing import Annotated, Literal

from pydantic import BaseModel, Field

from shutterbeam.core.schemas import Schema, SingleLine


class AuthorizationRequest(BaseModel):
    redirect_uri: str = Field(max_length=500)
    state: str = Field(max_length=200)
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")
    code_challenge_method: Literal["S256"]


class ProviderResponse(BaseModel):
    state: str = Field(default="", max_length=200)
    code: str = Field(default="", max_length=2000)
    error: str = Field(default="", max_length=200)
    user: str = Field(default="", max_length=2000, description="Apple's JSON with the name.")


class AppleName(Schema):
    first_name: Annotated[str, SingleLine] = ""
    last_name: Annotated[str, SingleLine] = ""


class AppleUser(Schema):
    name: AppleName
