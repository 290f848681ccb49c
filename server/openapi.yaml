openapi: 3.1.0
info:
  title: Evenkeel community API
  version: 1.0.0
  description: The anonymous community of the Evenkeel app. It holds no health data.
paths:
  /community/identity:
    post:
      operationId: createIdentity
      description: Create an anonymous identity. An Authorization header is ignored.
      tags:
      - community
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Identity'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`identity_rate_limited`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
    delete:
      operationId: deleteIdentity
      description: Delete the identity, its reactions and its mutes. Its posts show
        "deleted user".
      tags:
      - community
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_authenticated`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /community/mutes:
    get:
      operationId: listMutes
      description: List the muted handles in alphabetical order.
      tags:
      - community
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MuteList'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_authenticated`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /community/mutes/{handle}:
    delete:
      operationId: unmuteHandle
      description: Remove a mute. Idempotent.
      parameters:
      - in: path
        name: handle
        schema:
          type: string
        required: true
      tags:
      - community
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /events:
    get:
      operationId: openEvents
      description: Open a WebSocket, without a token. Each text message is one CommunityEvent.
      tags:
      - events
      responses:
        '101':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommunityEvent'
          description: ''
        '426':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`upgrade_required`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /health:
    get:
      operationId: getHealth
      description: 'Check the database connection. Redis is not checked: the API works
        without it.'
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /posts:
    get:
      operationId: listPosts
      description: List posts, newest first, 20 a page. Replies are not included.
      parameters:
      - in: query
        name: before
        schema:
          oneOf:
          - type: string
            pattern: ^([0-9]{1,17}_[0-9a-f]{32})?$
          - type: string
            maxLength: 0
        description: '`next` of the previous page. Absent or empty for the first page.'
      tags:
      - posts
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_authenticated`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
    post:
      operationId: createPost
      description: Create a post. A retry with the same id and content returns the
        stored post with 200.
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPost'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`, `malformed_json`, `link_not_allowed`, `blocked_term`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_authenticated`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`identity_banned`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`post_id_conflict`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`post_rate_limited`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /posts/{id}:
    get:
      operationId: getPost
      description: Get one visible post or reply.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`, `post_not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
    delete:
      operationId: deletePost
      description: Delete one's own post or reply. It still counts toward the hourly
        limit.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_authenticated`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_post_author`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`, `post_not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /posts/{id}/mute:
    post:
      operationId: muteAuthor
      description: Mute the author of a post. Idempotent. The app, not the server,
        hides their posts.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Mute'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`, `post_not_found`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`own_post`, `author_deleted`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /posts/{id}/reactions/{kind}:
    put:
      operationId: addReaction
      description: Add a reaction. Idempotent.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: kind
        schema:
          $ref: '#/components/schemas/ReactionKind'
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReactionState'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_authenticated`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`identity_banned`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`, `post_not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
    delete:
      operationId: removeReaction
      description: Remove a reaction. Idempotent.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: kind
        schema:
          $ref: '#/components/schemas/ReactionKind'
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReactionState'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_authenticated`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`identity_banned`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`, `post_not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /posts/{id}/replies:
    get:
      operationId: listReplies
      description: List the replies to a post, oldest first, 20 a page.
      parameters:
      - in: query
        name: after
        schema:
          oneOf:
          - type: string
            pattern: ^([0-9]{1,17}_[0-9a-f]{32})?$
          - type: string
            maxLength: 0
        description: '`next` of the previous page. Absent or empty for the first page.'
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`, `post_not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
    post:
      operationId: createReply
      description: Reply to a feed post. The rules and the hourly limit are those
        of createPost.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPost'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`, `malformed_json`, `link_not_allowed`, `blocked_term`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_authenticated`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`identity_banned`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`, `post_not_found`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`post_id_conflict`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`post_rate_limited`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /posts/{id}/report:
    post:
      operationId: reportPost
      description: Report a post or reply. Idempotent. Reports from three identities
        hide it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_authenticated`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`identity_banned`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`, `post_not_found`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`own_post`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`report_rate_limited`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
components:
  schemas:
    ApiError:
      type: object
      description: The body of every 4xx and 5xx response.
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: For developers. Match on code.
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: 'With invalid_request: validation codes by field name.'
        retryAfterSeconds:
          type: integer
          description: 'With every 429: seconds until the request is allowed again.'
      required:
      - code
      - message
    CommunityEvent:
      oneOf:
      - $ref: '#/components/schemas/PostCreatedEvent'
      - $ref: '#/components/schemas/ReactionChangedEvent'
      - $ref: '#/components/schemas/PostHiddenEvent'
      discriminator:
        propertyName: type
        mapping:
          post.created: '#/components/schemas/PostCreatedEvent'
          reaction.changed: '#/components/schemas/ReactionChangedEvent'
          post.hidden: '#/components/schemas/PostHiddenEvent'
    ErrorCode:
      enum:
      - invalid_request
      - malformed_json
      - link_not_allowed
      - blocked_term
      - not_authenticated
      - identity_banned
      - not_post_author
      - not_found
      - post_not_found
      - method_not_allowed
      - not_acceptable
      - post_id_conflict
      - own_post
      - author_deleted
      - body_too_large
      - unsupported_media_type
      - upgrade_required
      - post_rate_limited
      - report_rate_limited
      - identity_rate_limited
      - server_error
      - service_unavailable
      type: string
    Health:
      type: object
      properties:
        status:
          type: string
          description: Always "ok".
      required:
      - status
    Identity:
      type: object
      properties:
        anonId:
          type: string
          format: uuid
        handle:
          type: string
        token:
          type: string
      required:
      - anonId
      - handle
      - token
    Mute:
      type: object
      properties:
        handle:
          type: string
      required:
      - handle
    MuteList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Mute'
      required:
      - results
    NewPost:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. A retry with the same id stores one post.
        body:
          type: string
          maxLength: 500
          minLength: 1
        tag:
          oneOf:
          - $ref: '#/components/schemas/PostTag'
          - $ref: '#/components/schemas/NullEnum'
      required:
      - body
    NullEnum:
      type: 'null'
    Post:
      type: object
      description: A post or reply, with the viewer's relation to it.
      properties:
        id:
          type: string
          format: uuid
        handle:
          type: string
        isAuthorDeleted:
          type: boolean
        body:
          type: string
        tag:
          oneOf:
          - $ref: '#/components/schemas/PostTag'
          - $ref: '#/components/schemas/NullEnum'
        createdAt:
          type: string
          format: date-time
        replyTo:
          type:
          - string
          - 'null'
          format: uuid
        replyCount:
          type: integer
          description: Visible replies.
        reactionCounts:
          $ref: '#/components/schemas/ReactionCounts'
        reactionVersion:
          type: integer
          description: Increases with every change to reactionCounts; ignore a lower
            value.
        isMine:
          type: boolean
        myReactions:
          type: array
          items:
            $ref: '#/components/schemas/ReactionKind'
      required:
      - body
      - createdAt
      - handle
      - id
      - isAuthorDeleted
      - isMine
      - myReactions
      - reactionCounts
      - reactionVersion
      - replyCount
      - replyTo
      - tag
    PostCreatedEvent:
      type: object
      description: A post or reply was created.
      properties:
        parentReplyCount:
          type:
          - integer
          - 'null'
          description: For a reply, the new replyCount of its parent; otherwise null.
        type:
          type: string
          const: post.created
          readOnly: true
        post:
          $ref: '#/components/schemas/PublicPost'
      required:
      - parentReplyCount
      - post
      - type
    PostHiddenEvent:
      type: object
      description: A post or reply was hidden by reports, removed by a moderator or
        deleted by its author.
      properties:
        parentReplyCount:
          type:
          - integer
          - 'null'
          description: For a reply, the new replyCount of its parent; otherwise null.
        type:
          type: string
          const: post.hidden
          readOnly: true
        postId:
          type: string
          format: uuid
        replyTo:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - parentReplyCount
      - postId
      - replyTo
      - type
    PostPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Post'
        next:
          type:
          - string
          - 'null'
          description: Opaque cursor; null on the last page.
      required:
      - next
      - results
    PostTag:
      enum:
      - win
      - struggle
      - question
      type: string
    PublicPost:
      type: object
      description: The fields of a post that are the same for every viewer.
      properties:
        id:
          type: string
          format: uuid
        handle:
          type: string
        isAuthorDeleted:
          type: boolean
        body:
          type: string
        tag:
          oneOf:
          - $ref: '#/components/schemas/PostTag'
          - $ref: '#/components/schemas/NullEnum'
        createdAt:
          type: string
          format: date-time
        replyTo:
          type:
          - string
          - 'null'
          format: uuid
        replyCount:
          type: integer
          description: Visible replies.
        reactionCounts:
          $ref: '#/components/schemas/ReactionCounts'
        reactionVersion:
          type: integer
          description: Increases with every change to reactionCounts; ignore a lower
            value.
      required:
      - body
      - createdAt
      - handle
      - id
      - isAuthorDeleted
      - reactionCounts
      - reactionVersion
      - replyCount
      - replyTo
      - tag
    ReactionChangedEvent:
      type: object
      description: A reaction was added or removed.
      properties:
        postId:
          type: string
          format: uuid
        reactionCounts:
          $ref: '#/components/schemas/ReactionCounts'
        reactionVersion:
          type: integer
          description: Increases with every change to reactionCounts; ignore a lower
            value.
        type:
          type: string
          const: reaction.changed
          readOnly: true
      required:
      - postId
      - reactionCounts
      - reactionVersion
      - type
    ReactionCounts:
      type: object
      properties:
        heart:
          type: integer
        clap:
          type: integer
        strong:
          type: integer
      required:
      - clap
      - heart
      - strong
    ReactionKind:
      enum:
      - heart
      - clap
      - strong
      type: string
    ReactionState:
      type: object
      properties:
        postId:
          type: string
          format: uuid
        reactionCounts:
          $ref: '#/components/schemas/ReactionCounts'
        reactionVersion:
          type: integer
          description: Increases with every change to reactionCounts; ignore a lower
            value.
        myReactions:
          type: array
          items:
            $ref: '#/components/schemas/ReactionKind'
          readOnly: true
      required:
      - myReactions
      - postId
      - reactionCounts
      - reactionVersion
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
