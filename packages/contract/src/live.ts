/** Events that the server sends over the socket. Each feature adds its own by declaration merging. */
export interface ServerEvents {
  /** The signed-in user's inbox gained or changed an entry. */
  inbox: (change: { notificationId: string }) => void;
}

/** Events that a client sends. Each feature adds its own by declaration merging. */
export interface ClientEvents {
  /** Ties the connection to a user, or to nobody. */
  identify: (request: { accessToken: string | null }, reply?: (accepted: boolean) => void) => void;
}
