create table road_extracts (
  id bigint generated always as identity primary key,
  name text not null unique,
  -- The grid cells that its roads touch. Extracts that share a cell are built into one graph.
  cells integer[] not null default '{}'
);

-- The file as it came, to be read again when an extract that touches it comes or goes.
create table road_extract_blocks (
  extract_id bigint not null references road_extracts on delete cascade,
  position integer not null,
  data bytea not null,
  primary key (extract_id, position)
);

create table road_tiles (
  cell integer not null,
  mode text not null check (mode in ('walking', 'driving')),
  -- Tiles point into each other by index, which holds only among the tiles of one build.
  build uuid not null,
  data bytea not null,
  primary key (cell, mode)
);

-- Uncompressed: blocks are compressed already, and tiles are read while a patient waits.
alter table road_extract_blocks alter data set storage external;
alter table road_tiles alter data set storage external;
