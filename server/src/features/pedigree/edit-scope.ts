import type { EditScope } from '@kennel/domain/pedigree/schemas';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';

/** Refuses a change to the nodes `changedIds` that reaches dogs outside the scope, naming them. */
export async function requireWithinScope(
  db: Database,
  changedIds: string[],
  { onlyFor }: EditScope,
): Promise<void> {
  if (!onlyFor) return;
  const { rows } = await sql<{ name: string }>`
    with recursive descendants as (
      select unnest(${changedIds}::uuid[]) as id
      union
      select child.id from descendants parent
      join ancestors child on child.sire_id = parent.id or child.dam_id = parent.id
    )
    select name from dogs
    where id = any(array(select id from descendants)) and id <> ${onlyFor}
    order by name`.execute(db);
  if (rows.length === 0) return;
  throw new ApiError(
    409,
    'changes_other_pedigrees',
    'The edit also changes the pedigrees of dogNames. Omit onlyFor to apply it.',
    { dogNames: rows.map(({ name }) => name) },
  );
}
