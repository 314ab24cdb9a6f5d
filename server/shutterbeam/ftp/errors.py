from shutterbeam.core.errors import ApiError, NotFoundError


class CredentialNotFoundError(NotFoundError):
    code = "ftp_credential_not_found"


class CredentialExistsError(ApiError):
    status_code = 409
    code = "ftp_credential_exists"
