from uuid import UUID

from rest_framework.permissions import IsAuthenticatedOrReadOnly
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from community.authentication import get_viewer, require_identity
from community.errors import ErrorCode
from community.models import Identity, Post
from community.openapi import POST_PATH_ERRORS, TOKEN_ERRORS, document_operation
from community.pagination import Page, get_page_after, get_page_before
from community.selectors import (
    annotate_viewer_reactions,
    get_feed_posts,
    get_post,
    get_post_for_viewer,
    get_visible_posts,
)
from community.serializers.inputs import (
    FeedQuerySerializer,
    NewPostSerializer,
    RepliesQuerySerializer,
    validate_input,
)
from community.serializers.outputs import PostPageSerializer, PostSerializer
from community.services.posts import NewPost, create_post, delete_post

CREATE_RESPONSES = {200: PostSerializer, 201: PostSerializer}
CREATE_ERRORS = [
    ErrorCode.INVALID_REQUEST,
    ErrorCode.MALFORMED_JSON,
    ErrorCode.LINK_NOT_ALLOWED,
    ErrorCode.BLOCKED_TERM,
    ErrorCode.IDENTITY_BANNED,
    ErrorCode.POST_ID_CONFLICT,
    ErrorCode.BODY_TOO_LARGE,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE,
    ErrorCode.POST_RATE_LIMITED,
]


def build_page_response(page: Page, viewer: Identity | None) -> Response:
    return Response(PostPageSerializer(page, context={"viewer": viewer}).data)


def build_post_response(post: Post, viewer: Identity | None, status: int = 200) -> Response:
    return Response(PostSerializer(post, context={"viewer": viewer}).data, status=status)


def handle_new_post(request: Request, reply_to_id: UUID | None) -> Response:
    new_post = NewPost(**validate_input(NewPostSerializer, request.data), reply_to_id=reply_to_id)
    author = require_identity(request)
    post, is_created = create_post(author, new_post)
    return build_post_response(post, author, status=201 if is_created else 200)


class FeedView(APIView):
    permission_classes = [IsAuthenticatedOrReadOnly]

    @document_operation(
        "listPosts",
        {200: PostPageSerializer},
        [ErrorCode.INVALID_REQUEST, *TOKEN_ERRORS],
        parameters=[FeedQuerySerializer],
    )
    def get(self, request: Request) -> Response:
        """List posts, newest first, 20 a page. Replies are not included."""
        cursor = validate_input(FeedQuerySerializer, request.query_params).get("before")
        viewer = get_viewer(request)
        posts = annotate_viewer_reactions(get_feed_posts(), viewer)
        return build_page_response(get_page_before(posts, cursor), viewer)

    @document_operation(
        "createPost", CREATE_RESPONSES, CREATE_ERRORS + TOKEN_ERRORS, request=NewPostSerializer
    )
    def post(self, request: Request) -> Response:
        """Create a post. A retry with the same id and content returns the stored post with 200."""
        return handle_new_post(request, reply_to_id=None)


class PostView(APIView):
    permission_classes = [IsAuthenticatedOrReadOnly]

    @document_operation("getPost", {200: PostSerializer}, POST_PATH_ERRORS)
    def get(self, request: Request, id: UUID) -> Response:
        """Get one visible post or reply."""
        viewer = get_viewer(request)
        return build_post_response(get_post_for_viewer(get_visible_posts(), id, viewer), viewer)

    @document_operation("deletePost", {204: None}, [*POST_PATH_ERRORS, ErrorCode.NOT_POST_AUTHOR])
    def delete(self, request: Request, id: UUID) -> Response:
        """Delete one's own post or reply. It still counts toward the hourly limit."""
        delete_post(require_identity(request), id)
        return Response(status=204)


class RepliesView(APIView):
    permission_classes = [IsAuthenticatedOrReadOnly]

    @document_operation(
        "listReplies",
        {200: PostPageSerializer},
        [ErrorCode.INVALID_REQUEST, *POST_PATH_ERRORS],
        parameters=[RepliesQuerySerializer],
    )
    def get(self, request: Request, id: UUID) -> Response:
        """List the replies to a post, oldest first, 20 a page."""
        cursor = validate_input(RepliesQuerySerializer, request.query_params).get("after")
        replies = get_visible_posts().filter(reply_to=get_post(get_feed_posts(), id))
        viewer = get_viewer(request)
        page = get_page_after(annotate_viewer_reactions(replies, viewer), cursor)
        return build_page_response(page, viewer)

    @document_operation(
        "createReply", CREATE_RESPONSES, CREATE_ERRORS + POST_PATH_ERRORS, request=NewPostSerializer
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Reply to a feed post. The rules and the hourly limit are those of createPost."""
        return handle_new_post(request, reply_to_id=id)
