const PAGE_SIZE = 20;
const FIRST_POST_TIME = Date.UTC(2027, 0, 9);

export const OWN_HANDLE = 'QuietHeron1';

function createResponse(status, body) {
  return new Response(body === undefined ? null : JSON.stringify(body), { status });
}

/** An in-memory `CommunityServer` that records requests and can delay or refuse them. */
export class FakeServer {
  apiUrl = 'https://community.test';
  contactEmail = 'moderator@example.com';
  /** Newest first. */
  posts = [];
  mutedHandles = [];
  validTokens = new Set();
  requests = [];
  sockets = [];
  isReachable = true;
  identityCount = 0;
  postCount = 0;
  interceptors = [];

  addPost(fields = {}) {
    this.postCount += 1;
    const post = {
      id: `post-${this.postCount}`,
      handle: 'CalmWren88',
      isAuthorDeleted: false,
      body: `Post ${this.postCount}`,
      tag: null,
      createdAt: new Date(FIRST_POST_TIME + this.postCount * 1000).toISOString(),
      replyTo: null,
      replyCount: 0,
      reactionCounts: { heart: 0, clap: 0, strong: 0 },
      reactionVersion: 0,
      isMine: false,
      myReactions: [],
      ...fields,
    };
    this.posts.unshift(post);
    return post;
  }

  /** Stores a post and sends its event. */
  publishPost(fields) {
    const { isMine, myReactions, ...post } = this.addPost(fields);
    this.sendEvent({ type: 'post.created', post, parentReplyCount: post.replyTo ? 1 : null });
  }

  sendEvent(event) {
    this.listOpenSockets().forEach((socket) => socket.onmessage({ data: JSON.stringify(event) }));
  }

  listOpenSockets() {
    return this.sockets.filter(({ isOpen }) => isOpen);
  }

  listRequests(route) {
    return this.requests.filter((request) => request.route === route);
  }

  /** Answers the next request to `route`, such as 'POST /posts', with an error. */
  refuseNext(route, status, error) {
    this.interceptors.push({ route, respond: () => createResponse(status, error) });
  }

  /** Handles the next request to `route`, but holds its response until the result is called. */
  delayNext(route) {
    let releaseResponse;
    const released = new Promise((resolve) => (releaseResponse = resolve));
    const respond = (request, signal) => {
      const response = this.handleRequest(request);
      return new Promise((resolve, reject) => {
        released.then(() => resolve(response));
        signal.addEventListener('abort', () => reject(new Error('Aborted')));
      });
    };
    this.interceptors.push({ route, respond });
    return releaseResponse;
  }

  openSocket() {
    const socket = { isOpen: false };
    socket.close = () => {
      socket.isOpen = false;
      socket.onclose?.();
    };
    this.sockets.push(socket);
    Promise.resolve().then(() => {
      socket.isOpen = this.isReachable && Boolean(socket.onopen);
      if (socket.isOpen) socket.onopen();
      else socket.close();
    });
    return socket;
  }

  async fetch(fetchRequest) {
    const url = new URL(fetchRequest.url);
    const text = await fetchRequest.text();
    const request = {
      route: `${fetchRequest.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      headers: Object.fromEntries(fetchRequest.headers),
      body: text ? JSON.parse(text) : undefined,
    };
    this.requests.push(request);
    if (!this.isReachable) throw new TypeError('Network request failed');
    const index = this.interceptors.findIndex(({ route }) => route === request.route);
    if (index < 0) return this.handleRequest(request);
    return this.interceptors.splice(index, 1)[0].respond(request, fetchRequest.signal);
  }

  handleRequest({ route, query, headers, body }) {
    const token = headers.authorization?.replace('Bearer ', '');
    if (token && !this.validTokens.has(token))
      return createResponse(401, { code: 'not_authenticated' });
    const [, , id, , kind] = route.split('/');
    const post = this.posts.find((candidate) => candidate.id === id);
    const createOwnPost = (replyTo) =>
      createResponse(201, this.addPost({ ...body, replyTo, handle: OWN_HANDLE, isMine: true }));

    switch (post ? route.replace(id, ':id').replace(/(?<=reactions)\/.*/, '') : route) {
      case 'POST /community/identity':
        return this.createIdentity();
      case 'DELETE /community/identity':
        this.validTokens.delete(token);
        return createResponse(204);
      case 'GET /community/mutes':
        return createResponse(200, { results: this.mutedHandles.map((handle) => ({ handle })) });
      case 'GET /posts':
        return this.listFeed(query.before);
      case 'POST /posts':
        return createOwnPost(null);
      case 'GET /posts/:id':
        return createResponse(200, post);
      case 'GET /posts/:id/replies': {
        const results = this.posts.filter(({ replyTo }) => replyTo === id).reverse();
        return createResponse(200, { results, next: null });
      }
      case 'POST /posts/:id/replies':
        return createOwnPost(id);
      case 'PUT /posts/:id/reactions':
      case 'DELETE /posts/:id/reactions':
        return this.setReaction(post, kind, route.startsWith('PUT'));
      case 'POST /posts/:id/mute':
        this.mutedHandles.push(post.handle);
        return createResponse(200, { handle: post.handle });
      case 'POST /posts/:id/report':
      case 'DELETE /posts/:id':
        return createResponse(204);
      default:
        if (!route.startsWith('DELETE /community/mutes/'))
          return createResponse(404, { code: 'post_not_found' });
        this.mutedHandles = this.mutedHandles.filter((handle) => !route.endsWith(handle));
        return createResponse(204);
    }
  }

  createIdentity() {
    this.identityCount += 1;
    const token = `token-${this.identityCount}`;
    this.validTokens.add(token);
    return createResponse(201, {
      anonId: 'anon',
      handle: `QuietHeron${this.identityCount}`,
      token,
    });
  }

  listFeed(before) {
    const feed = this.posts.filter(
      ({ replyTo, createdAt }) => !replyTo && (!before || createdAt < before),
    );
    const results = feed.slice(0, PAGE_SIZE);
    return createResponse(200, {
      results,
      next: feed.length > PAGE_SIZE ? results.at(-1).createdAt : null,
    });
  }

  setReaction(post, kind, isActive) {
    post.reactionCounts[kind] += Number(isActive) - Number(post.myReactions.includes(kind));
    post.myReactions = post.myReactions
      .filter((other) => other !== kind)
      .concat(isActive ? kind : []);
    post.reactionVersion += 1;
    const { id: postId, reactionCounts, reactionVersion, myReactions } = post;
    this.sendEvent({ type: 'reaction.changed', postId, reactionCounts, reactionVersion });
    return createResponse(200, { postId, reactionCounts, reactionVersion, myReactions });
  }
}

export function createServerWithPosts(postCount, fields = {}) {
  const server = new FakeServer();
  for (let index = 0; index < postCount; index += 1) server.addPost(fields);
  return server;
}
