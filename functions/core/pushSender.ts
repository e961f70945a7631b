export interface Push {
  title: string;
  body: string;
  /** `noticeId` is the same for every repeat of one event. Use it as the vendor's collapse key. */
  data: { noticeId: string; event: string; userId: string; bookingId: string };
}

/** The server's half of a push vendor. */
export interface PushSender {
  /** Resolves to the tokens that the vendor no longer knows, which are then forgotten. */
  send(tokens: string[], push: Push): Promise<{ expiredTokens: string[] }>;
}
