export const pedigreeMigration = `
-- A node of an owner's pedigree graph. Each dog has one with its own id. A row without dog_id is a
-- plain ancestor. A row without name is a placeholder, which links a known ancestor to a descendant.
create table ancestors (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  dog_id uuid unique check (dog_id = id),
  name text,
  sex sex not null,
  studbook_no text,
  sire_id uuid,
  dam_id uuid,
  -- Constants that let the foreign keys check the sex of each parent, also when it changes.
  sire_sex sex not null default 'm' check (sire_sex = 'm'),
  dam_sex sex not null default 'f' check (dam_sex = 'f'),
  unique (owner_id, id, sex),
  foreign key (dog_id, owner_id) references dogs (id, owner_id) on delete set null (dog_id),
  constraint ancestors_sire_fkey foreign key (owner_id, sire_id, sire_sex)
    references ancestors (owner_id, id, sex) on delete set null (sire_id),
  constraint ancestors_dam_fkey foreign key (owner_id, dam_id, dam_sex)
    references ancestors (owner_id, id, sex) on delete set null (dam_id)
);
create index on ancestors (sire_id);
create index on ancestors (dam_id);

create function copy_dog_to_ancestors() returns trigger language plpgsql as $$
begin
  insert into ancestors (id, owner_id, dog_id, name, sex, studbook_no)
  values (new.id, new.owner_id, new.id, new.name, new.sex, new.studbook_no)
  on conflict (id) do update
    set dog_id = new.id, name = new.name, sex = new.sex, studbook_no = new.studbook_no;
  return null;
end $$;

create trigger copy_dog_to_ancestors after insert or update of name, sex, studbook_no on dogs
  for each row execute function copy_dog_to_ancestors();
`;
