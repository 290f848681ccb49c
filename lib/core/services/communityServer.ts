/** The address of the community server and the transports that reach it. */
export interface CommunityServer {
  apiUrl: string;
  /** The moderators' published address. */
  contactEmail: string;
  fetch(request: Request): Promise<Response>;
  openSocket(url: string): WebSocket;
}

export function createCommunityServer(apiUrl: string, contactEmail: string): CommunityServer {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    contactEmail,
    fetch: (request) => fetch(request),
    openSocket: (url) => new WebSocket(url),
  };
}
