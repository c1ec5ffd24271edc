-- Every version of every value. The last row with a key is that value's present state.
create table results (
  order_id uuid not null references orders,
  seq integer not null,
  -- The version of the report that the row came with.
  version integer not null,
  published_at timestamptz not null,
  -- Null if the value belongs to no ordered test.
  test_id bigint,
  -- Null if the catalogue doesn't know the analyte.
  analyte_id bigint references analytes,
  key text not null,
  state text not null check (state in ('final', 'not_performed', 'withdrawn')),
  name text not null,
  name_en text,
  comparator text check (comparator in ('<', '<=', '>', '>=')),
  -- As the lab gave them: a numeric would drop leading zeros and exponents.
  digits text,
  value numeric generated always as (digits::numeric) stored,
  text_value text,
  text_value_en text check (text_value_en is null or text_value is not null),
  unit text not null,
  unit_en text,
  ucum text,
  range_low numeric,
  range_high numeric check (range_high >= range_low),
  range_text text,
  range_condition text,
  range_condition_en text,
  -- The range came with the value, not from the catalogue.
  own_range boolean not null,
  -- [{low, high, text, condition, conditionEn}]: shown where no range applies.
  conditional_ranges jsonb not null default '[]',
  flag text not null check (flag in ('low', 'normal', 'high', 'none')),
  marks text[] not null default '{}',
  expected_text text,
  expected_text_en text,
  loinc text,
  method text,
  comment text,
  reason text,
  primary key (order_id, seq),
  foreign key (order_id, test_id) references order_lines,
  check (num_nonnulls(digits, text_value) = (state = 'final')::integer),
  check (digits is not null or (comparator is null and flag = 'none'))
);

-- Who an order's patient was before an operator changed that.
create table patient_corrections (
  id bigint generated always as identity primary key,
  order_id uuid not null references orders,
  at timestamptz not null,
  reason text not null,
  name text not null,
  sex text not null,
  birth_date date not null
);
create index on patient_corrections (order_id);

create function refuse_rewriting() returns trigger language plpgsql as $$
begin
  raise exception 'Rows of % are only appended', tg_table_name;
end $$;
create trigger append_only before update or delete or truncate on results
  execute function refuse_rewriting();
create trigger append_only before update or delete or truncate on patient_corrections
  execute function refuse_rewriting();

create table result_drafts (
  order_id uuid primary key references orders,
  version integer not null,
  -- Each row's shared entry, and those that their authors are still to be asked about.
  entries jsonb not null,
  saved_at timestamptz not null
);

create table report_mails (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade,
  order_id uuid not null references orders,
  report_version integer not null,
  recipient text not null,
  -- A row stays at `sending` if the server stopped before it knew.
  outcome text not null default 'sending' check (outcome in ('sending', 'sent', 'failed')),
  at timestamptz not null
);
create index on report_mails (user_id, at);
create index on report_mails (order_id);

-- When an import veils a test or lifts its veil, phones must fetch its orders again.
create function touch_orders_of_reveiled_tests() returns trigger language plpgsql as $$
declare
  test_ids bigint[] := array(
    select id from new_tests join old_tests using (id)
    where new_tests.sensitive <> old_tests.sensitive);
begin
  if cardinality(test_ids) > 0 then
    update orders set revision = revision + 1
    where id in (select order_id from order_lines where test_id = any (test_ids));
  end if;
  return null;
end $$;
create trigger touch_orders after update on tests
  referencing old table as old_tests new table as new_tests
  execute function touch_orders_of_reveiled_tests();
