create table orders (
  id uuid primary key default gen_random_uuid(),
  number text not null unique,
  -- Both are null once the account is deleted. With no dependant, the patient is the user.
  user_id uuid references users,
  dependant_id uuid references dependants check (dependant_id is null or user_id is not null),
  patient_name text not null,
  patient_sex text not null check (patient_sex in ('m', 'f')),
  patient_birth_date date not null,
  city_id bigint not null references cities,
  office_id bigint not null references offices,
  mode text not null check (mode in ('office', 'home')),
  home_address text,
  slot_date date,
  slot_window text,
  total numeric(14, 2) not null,
  currency text not null,
  collection_fee numeric(12, 2),
  home_visit_fee numeric(12, 2),
  status text not null default 'preliminary' check (
    status in ('preliminary', 'confirmed', 'sample_taken', 'in_progress', 'completed', 'cancelled')
  ),
  cancel_reason text,
  created_at timestamptz not null,
  confirmed_at timestamptz,
  taken_at timestamptz,
  in_progress_at timestamptz,
  completed_at timestamptz,
  cancelled_at timestamptz,
  updated_at timestamptz not null,
  -- How many publications the report has had, and how many of them the patient has seen.
  report_version integer not null default 0,
  seen_report_version integer not null default 0,
  -- Phones fetch an order again when this differs from their copy's.
  revision integer not null default 1,
  check ((mode = 'home') = (num_nonnulls(home_address, slot_date, slot_window) = 3)),
  check ((taken_at is not null) = (status in ('sample_taken', 'in_progress', 'completed')))
);
create index on orders (user_id, created_at, id);
create index on orders (dependant_id) where dependant_id is not null;

create function next_order_revision() returns trigger language plpgsql as $$
begin
  new.revision = old.revision + 1;
  return new;
end $$;
create trigger next_revision before update on orders
  for each row execute function next_order_revision();

create table order_lines (
  order_id uuid not null references orders,
  test_id bigint not null references tests,
  position integer not null,
  name text not null,
  name_en text,
  price numeric(12, 2) not null,
  discount_percent integer not null default 0,
  amount numeric(12, 2) not null,
  turnaround_days integer not null,
  -- What the test measured when it was ordered: a later import changes no open order.
  analyte_ids bigint[] not null,
  -- The lab's system has said that no more values will come for this test.
  closed boolean not null default false,
  primary key (order_id, test_id)
);
