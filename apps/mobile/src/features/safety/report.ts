import type { Member, ReportReason, ReportTarget } from '@hereabouts/contract';
import { createMemberStore } from '../../core/session/member-stores';

export interface ReportSubject extends ReportTarget {
  /** The reported member, the event's host or the message's sender. */
  author: Member;
}

interface ReportDraft {
  subject: ReportSubject | null;
  isOpen: boolean;
  reason: ReportReason | null;
  note: string;
  isSent: boolean;
}

const BLANK: ReportDraft = { subject: null, isOpen: false, reason: null, note: '', isSent: false };

export const useReportDraft = createMemberStore(BLANK);

/** A sheet is easily swiped away, so an unsent report on the same thing goes on where it was. */
export function openReport(subject: ReportSubject): void {
  const draft = useReportDraft.getState();
  const resumes = !draft.isSent && draft.subject?.targetId === subject.targetId;
  useReportDraft.setState({ ...(resumes ? draft : BLANK), subject, isOpen: true });
}

export function closeReport(): void {
  useReportDraft.setState({ isOpen: false });
}

/** The answer can arrive after the member has gone on to report something else. */
export function markReportSent({ targetId }: ReportTarget): void {
  if (useReportDraft.getState().subject?.targetId === targetId) {
    useReportDraft.setState({ isSent: true });
  }
}
