import { focusManager, onlineManager } from '@tanstack/react-query';

import type { Services } from '@/lib/core/services/services';

import { getRetryDelayMs } from './errors';
import type { CommunityEvent } from './types';

type SocketListener = { onConnect(): void; onEvent(event: CommunityEvent): void };

/**
 * The WebSocket of live events. It is open while it has a subscriber and the app is online and in
 * the foreground, and it reconnects with backoff.
 */
export class EventSocket {
  private socket: WebSocket | null = null;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private subscriberCount = 0;

  constructor(
    private readonly services: Pick<Services, 'communityServer' | 'crashReporter'>,
    private readonly listener: SocketListener,
  ) {}

  /** Returns the function that unsubscribes. */
  subscribe(): () => void {
    const unsubscribers = [focusManager, onlineManager].map((manager) =>
      manager.subscribe(() => this.updateConnection()),
    );
    this.subscriberCount += 1;
    this.updateConnection();
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      this.subscriberCount -= 1;
      this.updateConnection();
    };
  }

  private updateConnection(): void {
    clearTimeout(this.reconnectTimer);
    if (this.subscriberCount > 0 && focusManager.isFocused() && onlineManager.isOnline()) {
      this.socket ??= this.openSocket();
    } else if (this.socket) {
      Object.assign(this.socket, { onopen: null, onmessage: null, onclose: null }).close();
      this.socket = null;
    }
  }

  private openSocket(): WebSocket {
    const { communityServer, crashReporter } = this.services;
    const url = `${communityServer.apiUrl.replace(/^http/, 'ws')}/events`;
    const socket = communityServer.openSocket(url);
    socket.onopen = () => {
      this.failureCount = 0;
      this.listener.onConnect();
    };
    socket.onmessage = ({ data }) => {
      try {
        this.listener.onEvent(JSON.parse(data));
      } catch {
        // The error is omitted, since a JSON error quotes the message.
        crashReporter.reportError('community.event');
      }
    };
    socket.onclose = () => {
      this.socket = null;
      const delayMs = getRetryDelayMs(this.failureCount++);
      this.reconnectTimer = setTimeout(() => this.updateConnection(), delayMs);
    };
    return socket;
  }
}
