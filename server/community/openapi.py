from collections import defaultdict
from collections.abc import Callable
from typing import Any, TypeVar

from drf_spectacular.utils import OpenApiResponse, extend_schema

from community.errors import HTTP_STATUS_BY_CODE, ErrorCode
from community.serializers.outputs import ApiErrorSerializer

ViewMethod = TypeVar("ViewMethod", bound=Callable[..., Any])

COMMON_ERRORS = [ErrorCode.SERVER_ERROR, ErrorCode.SERVICE_UNAVAILABLE]
TOKEN_ERRORS = [ErrorCode.NOT_AUTHENTICATED]
POST_PATH_ERRORS = [*TOKEN_ERRORS, ErrorCode.NOT_FOUND, ErrorCode.POST_NOT_FOUND]


def document_operation(
    operation_id: str,
    responses: dict[int, Any],
    errors: list[ErrorCode],
    request: Any = None,
    **options: Any,
) -> Callable[[ViewMethod], ViewMethod]:
    """`extend_schema`, with one error response per HTTP status that lists its codes."""
    codes_by_status = defaultdict(list)
    for code in [*errors, *COMMON_ERRORS]:
        codes_by_status[HTTP_STATUS_BY_CODE[code]].append(f"`{code.value}`")
    error_responses = {
        status: OpenApiResponse(ApiErrorSerializer, description=", ".join(codes))
        for status, codes in sorted(codes_by_status.items())
    }
    return extend_schema(
        operation_id=operation_id,
        responses=responses | error_responses,
        request=request,
        **options,
    )
