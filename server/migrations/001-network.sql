-- What the lab loads from its files: cities, the catalogue, prices and offices.

create table cities (
  id bigint generated always as identity primary key,
  code text not null unique,
  name text not null,
  name_en text,
  region text,
  region_en text,
  country text not null check (country in ('RU', 'KZ', 'BY', 'AM', 'KG')),
  currency text not null generated always as (
    case country
      when 'RU' then 'RUB' when 'KZ' then 'KZT' when 'BY' then 'BYN'
      when 'AM' then 'AMD' when 'KG' then 'KGS'
    end
  ) stored,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  timezone text not null,
  population integer,
  prices_from bigint references cities,
  collection_fee numeric(12, 2) check (collection_fee >= 0),
  home_visit_fee numeric(12, 2) check (home_visit_fee >= 0)
);

create table tests (
  id bigint generated always as identity primary key,
  code text not null unique,
  name text not null,
  name_en text,
  category text,
  category_en text,
  synonyms text[] not null default '{}',
  description text,
  description_en text,
  indications text,
  indications_en text,
  preparation text,
  preparation_en text,
  interpretation text,
  interpretation_en text,
  specimen text,
  specimen_en text,
  turnaround_days integer not null default 1 check (turnaround_days between 0 and 365),
  popularity integer not null default 0,
  sensitive boolean not null default false,
  retired boolean not null default false
);

create table analytes (
  id bigint generated always as identity primary key,
  code text not null unique,
  name text not null,
  name_en text,
  unit text not null default '',
  unit_en text,
  unit_aliases text[] not null default '{}',
  ucum text,
  loinc text,
  expected_text text,
  expected_text_en text,
  answers text[] not null default '{}',
  -- Paired with the answers by position.
  answers_en text[] not null default '{}' check (cardinality(answers_en) in (0, cardinality(answers)))
);

create table test_analytes (
  test_id bigint not null references tests,
  analyte_id bigint not null references analytes,
  position integer not null,
  primary key (test_id, analyte_id)
);
create index on test_analytes (analyte_id);

create table reference_ranges (
  analyte_id bigint not null references analytes,
  sex text not null check (sex in ('m', 'f', 'any')),
  age_min_years numeric not null check (age_min_years >= 0),
  age_max_years numeric not null,
  low numeric,
  high numeric check (high >= low),
  condition text,
  condition_en text,
  deviation_causes text,
  deviation_causes_en text
);
create index on reference_ranges (analyte_id);

create table prices (
  city_id bigint not null references cities,
  test_id bigint not null references tests,
  valid_from date not null,
  -- Null ends the sale.
  amount numeric(12, 2) check (amount >= 0),
  primary key (city_id, test_id, valid_from)
);

create table promotions (
  id bigint generated always as identity primary key,
  code text not null unique,
  title text not null,
  title_en text,
  body text,
  body_en text,
  starts_at date not null,
  ends_at date not null check (ends_at >= starts_at),
  discount_percent integer check (discount_percent between 0 and 100)
);

create table promotion_tests (
  promotion_id bigint not null references promotions,
  test_id bigint not null references tests,
  primary key (promotion_id, test_id)
);
create index on promotion_tests (test_id);

create table offices (
  id bigint generated always as identity primary key,
  code text not null unique,
  city_id bigint not null references cities,
  name text not null,
  name_en text,
  address text not null,
  address_en text,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  phone text not null,
  -- [{day, open, close}]: day 0 is Sunday, and a close before the open falls on the next day.
  hours jsonb not null default '[]',
  closed_dates date[] not null default '{}',
  services text[] not null default '{}',
  services_en text[] not null default '{}',
  -- [{specialty, schedule}]
  doctors jsonb not null default '[]',
  doctors_en jsonb not null default '[]',
  home_service boolean not null default false,
  -- [{window, places}]; empty stands for the default slots.
  home_slots jsonb not null default '[]',
  retired boolean not null default false
);
create index on offices (city_id);

-- Every import adds one, which tells running servers to drop what they hold in memory.
create table import_versions (
  subject text primary key,
  version bigint not null
);
insert into import_versions values ('network', 0), ('roads', 0);
