"""Turns every failure, inside or outside a DRF view, into the API's one error shape."""

import logging
from typing import Any

from django.db import OperationalError
from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions

from community.errors import HTTP_STATUS_BY_CODE, CommunityError, ErrorCode, build_error_body
from community.throttling import RateLimitError

logger = logging.getLogger(__name__)

CODE_BY_EXCEPTION_CLASS: dict[type[Exception], ErrorCode] = {
    exceptions.ParseError: ErrorCode.MALFORMED_JSON,
    exceptions.NotAuthenticated: ErrorCode.NOT_AUTHENTICATED,
    exceptions.AuthenticationFailed: ErrorCode.NOT_AUTHENTICATED,
    exceptions.MethodNotAllowed: ErrorCode.METHOD_NOT_ALLOWED,
    exceptions.NotAcceptable: ErrorCode.NOT_ACCEPTABLE,
    exceptions.UnsupportedMediaType: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
}


def build_error_response(code: ErrorCode, **details: Any) -> JsonResponse:
    response = JsonResponse(build_error_body(code, **details), status=HTTP_STATUS_BY_CODE[code])
    if code is ErrorCode.NOT_AUTHENTICATED:
        response["WWW-Authenticate"] = "Bearer"
    return response


def handle_api_exception(exception: Exception, context: object) -> JsonResponse | None:
    """DRF's exception handler. Returning None passes the exception to `handle_server_error`."""
    if isinstance(exception, RateLimitError):
        seconds = exception.retry_after_seconds
        response = build_error_response(exception.code, retryAfterSeconds=seconds)
        response["Retry-After"] = seconds
        return response
    if isinstance(exception, CommunityError):
        return build_error_response(exception.code)
    if isinstance(exception, exceptions.ValidationError):
        return build_error_response(ErrorCode.INVALID_REQUEST, fieldErrors=exception.get_codes())
    if isinstance(exception, OperationalError):
        logger.error("Database operation failed.", exc_info=exception)
        return build_error_response(ErrorCode.SERVICE_UNAVAILABLE)
    code = CODE_BY_EXCEPTION_CLASS.get(type(exception))
    return build_error_response(code) if code else None


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ErrorCode.INVALID_REQUEST)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ErrorCode.NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ErrorCode.SERVER_ERROR)
