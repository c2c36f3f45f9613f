import { sql, type Column, type SQL } from 'drizzle-orm';
import { blocks } from '../../db/schema/people.js';
import { users, type UserRow } from '../../db/schema/users.js';

/** True unless `viewer` has blocked, or is blocked by, the user in `userIdColumn`. */
export function hasNoBlockWith(viewer: UserRow, userIdColumn: Column): SQL {
  return sql`${userIdColumn} not in (
    select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${viewer.id}
    union all
    select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${viewer.id}
  )`;
}

/** True if the `users` row of the enclosing query has chosen a name and is not deleted. */
export function hasPublicProfile(): SQL {
  return sql`(${users.displayName} <> '' and ${users.deletedAt} is null)`;
}
