import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Config } from '../../config.js';
import { follows } from '../../db/schema/people.js';
import { users, type UserRow } from '../../db/schema/users.js';
import { getAvatarUrl } from '../users/avatars.js';
import type { Author, Person } from './schemas.js';

export const authorColumns = {
  id: users.id,
  displayName: users.displayName,
  avatarId: users.avatarId,
};

type AuthorRow = Pick<UserRow, keyof typeof authorColumns>;
type Relationship = Pick<Person, 'isFollowed' | 'followsCaller'>;

function hasFollow(followerId: string | Column, followeeId: string | Column): SQL<boolean> {
  const isFollow = and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId));
  // For `exists`, PostgreSQL would hash all of a popular user's follows to fill one page.
  return sql`(select count(*) > 0 from ${follows} where ${isFollow})`;
}

export function getPersonColumns(
  viewer: UserRow,
): typeof authorColumns & Record<keyof Relationship, SQL<boolean>> {
  return {
    ...authorColumns,
    isFollowed: hasFollow(viewer.id, users.id),
    followsCaller: hasFollow(users.id, viewer.id),
  };
}

export function mapAuthor(config: Config, row: AuthorRow): Author {
  return { id: row.id, displayName: row.displayName, avatarUrl: getAvatarUrl(config, row) };
}

export function mapPerson(config: Config, row: AuthorRow & Relationship): Person {
  return {
    ...mapAuthor(config, row),
    isFollowed: row.isFollowed,
    followsCaller: row.followsCaller,
  };
}
