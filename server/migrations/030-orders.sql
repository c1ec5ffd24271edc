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
  cancelled_by_lab boolean not null default false,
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
-- The queue under each pair of filters. Most orders are completed, so those need no index apart.
create index on orders (created_at, id);
create index on orders (office_id, created_at, id);
create index on orders (status, created_at, id) where status <> 'completed';
create index on orders (office_id, status, created_at, id) where status <> 'completed';
-- A day's home visits, and the places that they take.
create index on orders (slot_date, slot_window, id) where slot_date is not null;
create index on orders (office_id, slot_date, slot_window, id) include (status)
  where slot_date is not null;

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

-- Tests that staff added or dropped, for the patient to see.
create table order_changes (
  id bigint generated always as identity primary key,
  order_id uuid not null references orders,
  kind text not null check (kind in ('added', 'dropped')),
  test_id bigint not null references tests,
  name text not null,
  name_en text,
  amount numeric(12, 2) not null,
  at timestamptz not null
);
create index on order_changes (order_id);

-- The Idempotency-Key under which an order was placed.
create table order_keys (
  user_id uuid not null references users on delete cascade,
  key text not null,
  request_hash bytea not null,
  order_id uuid not null references orders,
  primary key (user_id, key)
);

-- The first eight words. The letters are spelt out because lower() folds only ASCII in a database
-- with the C locale.
create function name_words(name text) returns text[] language sql immutable strict parallel safe as $$
  select (array_remove(regexp_split_to_array(translate(
    lower(name collate "C"),
    'ЁёАБВГДЕЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯӘҒҚҢӨҰҮҺІЎЇЄҐÁÄÇÉĞÍÑÓÖŞÚÜŪԱԲԳԴԵԶԷԸԹԺԻԼԽԾԿՀՁՂՃՄՅՆՇՈՉՊՋՌՍՎՏՐՑՒՓՔՕՖ',
    'ееабвгдежзийклмнопрстуфхцчшщъыьэюяәғқңөұүһіўїєґáäçéğíñóöşúüūաբգդեզէըթժիլխծկհձղճմյնշոչպջռսվտրցւփքօֆ'
  ), '[ .,-]+'), ''))[:8]
$$;

-- Each word of each patient's name, since people write the surname first or last.
create table order_name_words (
  order_id uuid not null references orders,
  office_id bigint not null,
  created_at timestamptz not null,
  word text collate "C" not null,
  -- A word has one row alone, with '' here, and one with the first three letters of each other
  -- word. Those lead to one «Иванов Олег» among a network's Ивановы.
  beside text collate "C" not null,
  -- Each after a space. With these in both indexes, namesakes are passed over without the table.
  other_words text not null,
  primary key (word, beside, created_at, order_id) include (other_words)
);
create index on order_name_words (office_id, word, created_at, order_id) include (other_words)
  where beside = '';
-- Plans for the commonest name. For an average one, it would sort all the orders that bear it.
alter table order_name_words
  alter word set (n_distinct = 100), alter beside set (n_distinct = 10);

create function name_pairs(name text) returns table (word text, beside text, other_words text)
language sql immutable rows 9 as $$
  select distinct on (word, beside) word, beside, ' ' || array_to_string(others, ' ')
  from name_words(name) as words,
    unnest(words) with ordinality as each_word (word, place),
    array_cat(words[:place - 1], words[place + 1:]) as others,
    unnest(others || ''::text) as other,
    left(other, 3) as beside
$$;

create function index_order_name() returns trigger language plpgsql as $$
begin
  if tg_op = 'UPDATE' then
    delete from order_name_words using name_pairs(old.patient_name) as pair
    where (order_name_words.word, order_name_words.beside, created_at, order_id)
      = (pair.word, pair.beside, old.created_at, old.id);
  end if;
  insert into order_name_words
  select new.id, new.office_id, new.created_at, * from name_pairs(new.patient_name);
  return null;
end $$;
create trigger index_name after insert or update of patient_name, office_id, created_at on orders
  for each row execute function index_order_name();
