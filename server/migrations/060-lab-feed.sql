create table lab_feed_keys (
  name text primary key,
  key_hash bytea not null unique,
  created_at timestamptz not null
);

-- Every message from the lab's system. They are medical records, and outlive an account.
create table lab_messages (
  id bigint generated always as identity primary key,
  received_at timestamptz not null,
  -- MSH-7, read as UTC if it has no zone: it is compared only with others like it.
  sent_at timestamptz,
  -- The key's name or the MLLP sender's address.
  source text not null,
  bytes bytea not null,
  -- What to read it in if MSH-18 is empty.
  charset text,
  -- Of the bytes. A failed message has none, so that it can be sent again.
  digest text unique,
  -- Of what it says, whatever its time and control id.
  content_digest text,
  -- Its placer and filler numbers. Messages that share one are applied in order.
  refs text[] not null,
  state text not null check (state in ('pending', 'done', 'refused', 'failed')),
  failures integer not null default 0
);
create index on lab_messages (id) where state = 'pending';
create index on lab_messages (content_digest);
create index on lab_messages using gin (refs) where state = 'done';

-- The orders that each sender's filler number has come with, or that a request was assigned to.
create table lab_fillers (
  filler text not null,
  order_id uuid not null references orders,
  primary key (filler, order_id)
);

-- Described in features/lab-feed/matching/memory.ts. Read and written whole, under the order's lock.
create table lab_order_memory (
  order_id uuid primary key references orders,
  memory json not null
);

-- What waits for an operator, and what became of it.
create table lab_waiting (
  id bigint generated always as identity primary key,
  message_id bigint not null references lab_messages,
  order_id uuid references orders,
  reason text not null,
  cause json,
  -- What the message says of this order, and the rows that wait if the others were applied.
  part json,
  held_rows json,
  digest text not null,
  outcome text check (outcome in ('released', 'dismissed')),
  note text,
  closed_at timestamptz,
  closed_by uuid,
  check (num_nulls(outcome, closed_at, closed_by) in (0, 3))
);
create index on lab_waiting (id) where outcome is null;
create index on lab_waiting (message_id);
create unique index on lab_waiting (digest) where outcome is distinct from 'released';

create index on analytes (loinc);
