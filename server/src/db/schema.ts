import type { Profile, ModerationAction, ReportReason, TargetType } from '@kochi/domain';
import type { Generated, Kysely } from 'kysely';

/** `seq` numbers a table's rows in the order they came. Lists are sorted and paged by it. */
interface Listed {
  seq: Generated<number>;
  created_at: string;
}

/** What posts and comments share: an author, and a standing with the moderators. */
interface Reportable extends Listed {
  id: string;
  author_id: string;
  status: Generated<'visible' | 'removed'>;
  open_reports: Generated<number>;
  removal_reason: ReportReason | null;
}

/** A reported post or comment. `post_id` is the post itself, or the one the comment is on. */
interface Targeted {
  target_type: TargetType;
  target_id: string;
  post_id: string;
}

export interface Schema {
  profiles: {
    id: string;
    account_name: string;
    name_key: string;
    email: string;
    email_key: string;
    password_hash: string;
    role: Generated<Profile['role']>;
    suspended_at: string | null;
    created_at: string;
  };
  sessions: { token_hash: string; user_id: string; expires_at: string };
  reset_codes: { user_id: string; code_hash: string; tries: number; expires_at: string };
  blocks: Listed & { blocker_id: string; blocked_id: string };
  /** Images that no post has claimed yet. */
  uploads: { id: string; owner_id: string; width: number; height: number; created_at: string };
  /** Images whose files are to leave the store from `due_at` on. */
  discarded_images: { id: string; due_at: string };
  posts: Reportable & {
    image_public_id: string;
    width: number;
    height: number;
    caption: string | null;
    place_name: string;
    lat: number;
    lng: number;
    taken_at: string;
    like_count: Generated<number>;
    comment_count: Generated<number>;
    revision: Generated<number>;
  };
  /** `post_seq` copies the post's `seq`, by which the feed finds a viewer's likes. */
  likes: { post_id: string; post_seq: number; user_id: string; created_at: string };
  comments: Reportable & { post_id: string; body: string };
  /** Deleted posts of which some likes or comments are still to be erased. */
  leftover_threads: { id: string };
  /** Ids of deleted posts and comments, so that a late retry cannot bring one back. */
  tombstones: { type: TargetType; id: string; author_id: string };
  reports: Listed &
    Targeted & {
      id: string;
      reporter_id: string;
      reason: ReportReason;
      note: string | null;
      status: Generated<'open' | 'actioned' | 'dismissed'>;
      reviewed_by: string | null;
      reviewed_at: string | null;
    };
  /** One row per item with open reports. It copies the oldest of them, and sorts by `tier`. */
  review_queue: Targeted & {
    tier: number;
    report_seq: number;
    report_id: string;
    reported_at: string;
  };
  moderation_actions: Listed & {
    id: string;
    kind: ModerationAction['kind'];
    admin_id: string | null;
    subject_id: string | null;
    target_type: TargetType | null;
    target_id: string | null;
    reason: ReportReason | null;
    undone_at: string | null;
  };
  /** Requests counted against a rate limit, under a hash of the rule and whom it counts. */
  tallies: { id: string; count: number; resets_at: string };
  secrets: { name: string; value: string };
}

export type Db = Kysely<Schema>;
