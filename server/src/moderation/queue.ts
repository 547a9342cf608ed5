import type { Page, PageQuery, QueueItem, QueueSummary, ReportReason } from '@kochi/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Db, Schema } from '../db/schema';
import { readCursor, toPage } from '../http/paging';
import type { ImageLinks } from '../media/links';
import { loadPreviews } from './previews';
import { TIER } from './reports';
import { keyOf } from './targets';

/** How many of an item's reports its card spells out. */
const REPORTS_SHOWN = 10;

export function summariseQueue(db: Db): Promise<QueueSummary> {
  return db
    .selectFrom('review_queue')
    .select(({ fn }) => [
      fn.countAll<number>().as('open_count'),
      fn.min<string | null>('reported_at').as('oldest_at'),
    ])
    .executeTakeFirstOrThrow();
}

/** One card per reported item: hidden ones first, then the oldest. */
export async function listQueue(
  db: Db,
  links: ImageLinks,
  { cursor, limit }: PageQuery,
): Promise<Page<QueueItem>> {
  const [tier, seq] = readCursor<[number, number]>(cursor, [TIER.hidden, 0]);
  const rows = await db
    .selectFrom('review_queue')
    .selectAll()
    .select('report_seq as seq')
    .where(sql`(tier, report_seq)`, '>', sql`(cast(${tier} as bigint), ${seq})`)
    .orderBy('tier')
    .orderBy('report_seq')
    .limit(limit + 1)
    .execute();
  if (rows.length === 0) return { items: [], next_cursor: null };

  const targetIds = rows.map(row => row.target_id);
  const previewOf = await loadPreviews(db, links, rows);
  const authors = await loadAuthors(
    db,
    rows.flatMap(row => previewOf(row)?.author_id ?? []),
  );
  const tallies = await tallyReasons(db, targetIds);
  const reports = await oldestReports(db, targetIds);

  const present = (row: (typeof rows)[number]): QueueItem[] => {
    const item = previewOf(row);
    const author = authors.find(({ id }) => id === item?.author_id);
    // Deleted between two of these reads.
    if (!item || !author) return [];
    const key = keyOf(row);
    const reasons = tallies.filter(tally => tally.key === key);
    return [
      {
        id: row.report_id,
        target_type: row.target_type,
        target_id: row.target_id,
        count: item.open_reports,
        reasons: Object.fromEntries(reasons.map(tally => [tally.reason, tally.count])),
        hidden: row.tier === TIER.hidden,
        oldest_at: row.reported_at,
        target: { ...item.preview, author },
        reports: reports.filter(report => report.key === key).map(({ shown }) => shown),
      },
    ];
  };
  const page = toPage(rows, limit, present, row => [row.tier, row.seq]);
  return { ...page, items: page.items.flat() };
}

async function loadAuthors(db: Db, ids: string[]): Promise<QueueItem['target']['author'][]> {
  if (ids.length === 0) return [];
  const authors = await db
    .selectFrom('profiles')
    .select(eb => [
      'id',
      'account_name',
      'suspended_at',
      eb
        .selectFrom('moderation_actions')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('subject_id', '=', 'profiles.id')
        .where('kind', '=', 'remove')
        .where('undone_at', 'is', null)
        .$asScalar()
        .as('earlier_removals'),
    ])
    .where('id', 'in', ids)
    .execute();
  return authors.map(({ suspended_at, ...author }) => ({
    ...author,
    suspended: suspended_at !== null,
  }));
}

function openReports(db: Db, targetIds: string[]): SelectQueryBuilder<Schema, 'reports', object> {
  return db.selectFrom('reports').where('target_id', 'in', targetIds).where('status', '=', 'open');
}

async function tallyReasons(
  db: Db,
  targetIds: string[],
): Promise<{ key: string; reason: ReportReason; count: number }[]> {
  const tallies = await openReports(db, targetIds)
    .select(eb => ['target_type', 'target_id', 'reason', eb.fn.countAll<number>().as('count')])
    .groupBy(['target_id', 'target_type', 'reason'])
    .execute();
  return tallies.map(tally => ({ ...tally, key: keyOf(tally) }));
}

async function oldestReports(
  db: Db,
  targetIds: string[],
): Promise<{ key: string; shown: QueueItem['reports'][number] }[]> {
  const place = sql<number>`row_number() over (partition by target_id, target_type order by seq)`;
  const reports = await db
    .selectFrom(openReports(db, targetIds).selectAll().select(place.as('place')).as('report'))
    .innerJoin('profiles', 'profiles.id', 'report.reporter_id')
    .select(['target_type', 'target_id', 'reason', 'note', 'report.created_at'])
    .select(eb => [
      'profiles.id',
      'account_name',
      'profiles.created_at as joined_at',
      eb
        .selectFrom('reports as earlier')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('earlier.reporter_id', '=', 'profiles.id')
        .where('earlier.status', '=', 'dismissed')
        .$asScalar()
        .as('dismissed_reports'),
    ])
    .where('place', '<=', REPORTS_SHOWN)
    .orderBy('report.seq')
    .execute();
  return reports.map(row => {
    const { id, account_name, joined_at, dismissed_reports, reason, note, created_at } = row;
    const reporter = { id, account_name, created_at: joined_at, dismissed_reports };
    return { key: keyOf(row), shown: { reason, note, created_at, reporter } };
  });
}
