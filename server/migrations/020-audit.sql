-- No foreign keys: an entry outlives the account that made it.
create table audit_log (
  id bigint generated always as identity primary key,
  at timestamptz not null,
  operator_id uuid not null,
  action text not null,
  -- A page of the queue is one entry.
  order_ids uuid[] not null
);
create index on audit_log (operator_id, id);
create index on audit_log using gin (order_ids);
