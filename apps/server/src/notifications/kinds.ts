import type { NotificationType } from '@hanjeong/contract';
import type { Bilingual, Language } from '@hanjeong/rules';

export interface NotificationKind<Data> {
  /** Stored with each notification, so it is never renamed. */
  kind: string;
  type: NotificationType;
  /** Also goes by mail or SMS, and reaches the inbox even if its type is muted. */
  urgent?: true;
  link(refId: string, data: Data): string;
  /** `count` is how many notifications were merged into this one. */
  word: Bilingual<(data: Data, count: number) => [title: string, body: string]>;
}

const kinds = new Map<string, NotificationKind<unknown>>();

/** Declares a kind of notification. Call it at the top level of the module that sends it. */
export function notificationKind<Data>(kind: NotificationKind<Data>): NotificationKind<Data> {
  if (kinds.has(kind.kind)) throw new Error(`Notification kind ${kind.kind} is declared twice`);
  kinds.set(kind.kind, kind as NotificationKind<unknown>);
  return kind;
}

export function wordNotification(
  stored: { kind: string; refId: string; data: unknown; count: number },
  language: Language,
) {
  const kind = kinds.get(stored.kind);
  if (!kind) throw new Error(`Notification kind ${stored.kind} is not declared`);
  const [title, body] = kind.word[language](stored.data, stored.count);
  return { title, body, link: kind.link(stored.refId, stored.data) };
}
