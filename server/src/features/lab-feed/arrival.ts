/** A message's place in the order of arrival. Its own time stamps can't be trusted to give that. */
export interface Arrival {
  id: number;
  /** The first message that said the same under any header: its own id, unless it is a repeat. */
  firstId: number;
  /** MSH-7. A repeat has the earliest of its copies', since a sender may stamp each anew. */
  sentAt: Date | null;
}

/** Those columns, of `lab_messages message`. The cast inside `min` keeps it off the primary key. */
export const ARRIVAL = `message.id::float8, coalesce(
  (select min(id::float8) from lab_messages where content_digest = message.content_digest),
  message.id) as first_id, least(
  (select min(sent_at) from lab_messages where content_digest = message.content_digest),
  message.sent_at) as sent_at`;
