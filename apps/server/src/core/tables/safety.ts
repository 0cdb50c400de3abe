import type {
  CaseAction,
  Evidence,
  PoseCode,
  ReportReason,
  ReportTarget,
  Verdict,
} from '@hereabouts/contract';
import type { Generated, Selectable } from 'kysely';

export interface SafetyTables {
  blocks: { blockerId: string; blockedId: string; createdAt: Date };
  /** Open cases only: resolving one deletes its row, and so its evidence. */
  cases: ReportTarget & {
    id: Generated<string>;
    authorId: string;
    /** A hash of what was reported, which tells an edited target from an unchanged one. */
    fingerprint: string;
    evidence: Evidence;
    createdAt: Date;
  };
  reports: ReportTarget & {
    id: Generated<string>;
    /** Null once the report is resolved. */
    caseId: string | null;
    reporterId: string;
    reason: ReportReason;
    note: string | null;
    state: Generated<'open' | 'actioned' | 'dismissed'>;
    createdAt: Date;
  };
  verificationRequests: {
    id: Generated<string>;
    userId: string;
    /** Null once the selfie is reviewed. */
    selfieUrl: string | null;
    poseCode: PoseCode;
    state: Generated<'pending' | Verdict>;
    reviewedBy: string | null;
    createdAt: Date;
  };
  moderationActions: {
    id: Generated<number>;
    moderatorId: string;
    action: CaseAction | 'lift_suspension';
    /** The member whom the action concerns. */
    userId: string;
    /** That member again, or their event or message. */
    targetId: string;
    createdAt: Date;
  };
}

export type CaseRow = Selectable<SafetyTables['cases']>;
