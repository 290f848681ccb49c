"""The API's error codes, each with its HTTP status and message."""

from typing import Any

from django.db.models import TextChoices


class ErrorCode(TextChoices):
    INVALID_REQUEST = "invalid_request", "A parameter or body field is invalid."
    MALFORMED_JSON = "malformed_json", "The request body is not valid JSON."
    LINK_NOT_ALLOWED = "link_not_allowed", "body contains a link."
    BLOCKED_TERM = "blocked_term", "body contains a blocked term."
    NOT_AUTHENTICATED = "not_authenticated", "The bearer token is missing or invalid."
    IDENTITY_BANNED = "identity_banned", "A moderator banned this identity."
    NOT_POST_AUTHOR = "not_post_author", "Only the author can delete a post."
    NOT_FOUND = "not_found", "No route matches the path."
    POST_NOT_FOUND = "post_not_found", "The post does not exist or is not visible."
    METHOD_NOT_ALLOWED = "method_not_allowed", "The path does not support this method."
    NOT_ACCEPTABLE = "not_acceptable", "Accept must allow application/json."
    POST_ID_CONFLICT = "post_id_conflict", "id belongs to a different post."
    OWN_POST = "own_post", "An author cannot report or mute their own post."
    AUTHOR_DELETED = "author_deleted", "The author of the post deleted their identity."
    BODY_TOO_LARGE = "body_too_large", "The request body exceeds 16 KiB."
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type", "Content-Type must be application/json."
    UPGRADE_REQUIRED = "upgrade_required", "The path accepts only WebSocket connections."
    POST_RATE_LIMITED = "post_rate_limited", "The identity reached its hourly post limit."
    REPORT_RATE_LIMITED = "report_rate_limited", "The identity reached its daily report limit."
    IDENTITY_RATE_LIMITED = (
        "identity_rate_limited",
        "The client address reached its hourly identity limit.",
    )
    SERVER_ERROR = "server_error", "The server failed to handle the request."
    SERVICE_UNAVAILABLE = "service_unavailable", "The database is unavailable."


HTTP_STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: 400,
    ErrorCode.MALFORMED_JSON: 400,
    ErrorCode.LINK_NOT_ALLOWED: 400,
    ErrorCode.BLOCKED_TERM: 400,
    ErrorCode.NOT_AUTHENTICATED: 401,
    ErrorCode.IDENTITY_BANNED: 403,
    ErrorCode.NOT_POST_AUTHOR: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.POST_NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.NOT_ACCEPTABLE: 406,
    ErrorCode.POST_ID_CONFLICT: 409,
    ErrorCode.OWN_POST: 409,
    ErrorCode.AUTHOR_DELETED: 409,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: 415,
    ErrorCode.UPGRADE_REQUIRED: 426,
    ErrorCode.POST_RATE_LIMITED: 429,
    ErrorCode.REPORT_RATE_LIMITED: 429,
    ErrorCode.IDENTITY_RATE_LIMITED: 429,
    ErrorCode.SERVER_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class CommunityError(Exception):
    """A refusal that the API reports to the client as `code`."""

    def __init__(self, code: ErrorCode) -> None:
        super().__init__(code.value)
        self.code = code


def build_error_body(code: ErrorCode, **details: Any) -> dict[str, Any]:
    return {"code": code.value, "message": code.label, **details}
