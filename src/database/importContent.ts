import { eq } from 'drizzle-orm';

import type { Database, Session } from './database';
import { contentVersions } from './schema/contentVersions';

/** Runs `writeRows` in one transaction, unless `content.version` is the version already imported. */
export async function importContent(
  database: Database,
  content: typeof contentVersions.$inferSelect,
  writeRows: (session: Session) => Promise<void>,
): Promise<void> {
  const imported = await database.read((session) =>
    session.select().from(contentVersions).where(eq(contentVersions.name, content.name)).get(),
  );
  if (imported?.version === content.version) return;

  await database.write(async (session) => {
    await writeRows(session);
    await session
      .insert(contentVersions)
      .values(content)
      .onConflictDoUpdate({ target: contentVersions.name, set: content });
  });
}
