create table users (
  id uuid primary key default gen_random_uuid(),
  -- Null once the carrier has given the number to someone else.
  phone text unique,
  role text not null default 'patient' check (role in ('patient', 'operator')),
  name text,
  sex text check (sex in ('m', 'f')),
  birth_date date,
  city_id bigint references cities,
  email text,
  doctor_email text,
  locale text not null default 'en' check (locale in ('ru', 'en')),
  office_id bigint references offices check (office_id is null or role = 'operator'),
  role_granted_at timestamptz,
  chosen_office_id bigint references offices,
  created_at timestamptz not null,
  last_used_at timestamptz not null
);

create table dependants (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  name text not null,
  sex text not null check (sex in ('m', 'f')),
  birth_date date not null,
  removed boolean not null default false,
  position bigint generated always as identity
);
create index on dependants (user_id);

create table sessions (
  id bigint generated always as identity primary key,
  token_hash bytea not null unique,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  last_used_at timestamptz not null
);
create index on sessions (user_id);

create table device_tokens (
  token text primary key,
  platform text not null check (platform in ('ios', 'android')),
  user_id uuid not null references users on delete cascade,
  session_id bigint not null references sessions on delete cascade,
  registered_at timestamptz not null
);
create index on device_tokens (user_id);
create index on device_tokens (session_id);

-- One row for each number that is part-way through signing in.
create table sign_in_attempts (
  phone text primary key,
  code_hash bytea,
  expires_at timestamptz,
  misses integer not null default 0,
  locked_until timestamptz,
  codes_sent_at timestamptz[] not null default '{}'
);

create table client_code_counts (
  client_hash bytea primary key,
  hour_started_at timestamptz not null,
  codes integer not null
);
