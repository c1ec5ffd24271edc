/** A message's place in the order of arrival. Its own time stamps can't be trusted to give that. */
export interface Arrival {
  id: number;
  /** The first message that said the same under any header: its own id, unless it is a repeat. */
  firstId: number;
  /** MSH-7. A repeat has the earliest of its copies', since a sender may stamp each anew. */
  sentAt: Date | null;
}

/** Those columns, of `withCopies`. */
export const ARRIVAL = `message.id::float8, least(copies.id, message.id)::float8 as first_id,
  least(copies.sent_at, message.sent_at) as sent_at`;

/** Rows of lab_messages as `message`, each beside what is known of its stored copies. */
export const withCopies = (messages = 'lab_messages'): string => `${messages} message, lateral (
  select min(id) as id, min(sent_at) as sent_at from lab_messages
  where content_digest = message.content_digest) copies`;
