import { reportReasonSchema } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { Sheet } from '../../components/overlays/sheet';
import { REPORT_REASONS } from '../../components/report-reasons';
import { Row } from '../../components/row';
import { Text } from '../../components/text';
import { closeReport, type ReportSubject, useReportDraft } from './report';
import { ReportForm } from './report-form';
import { ReportThanks } from './report-thanks';

function titleFor({ targetType, author }: ReportSubject): string {
  return targetType === 'user' ? `Report ${author.displayName}` : `Report this ${targetType}`;
}

function ReasonList(): ReactNode {
  return (
    <>
      <Text tone="muted">What’s wrong? Only moderators see who sent a report.</Text>
      {reportReasonSchema.options.map((reason) => (
        <Row
          key={reason}
          {...REPORT_REASONS[reason]}
          onPress={() => useReportDraft.setState({ reason })}
        />
      ))}
    </>
  );
}

function ReportSteps({ subject }: { subject: ReportSubject }): ReactNode {
  const { reason, isSent } = useReportDraft();
  if (isSent) return <ReportThanks author={subject.author} />;

  return (
    <>
      <Text variant="heading">{titleFor(subject)}</Text>
      {reason ? <ReportForm target={subject} reason={reason} /> : <ReasonList />}
    </>
  );
}

/** Mounted once, above every screen. `openReport` shows it. */
export function ReportSheet(): ReactNode {
  const subject = useReportDraft((draft) => (draft.isOpen ? draft.subject : null));
  if (!subject) return null;

  return (
    <Sheet onClose={closeReport}>
      <ReportSteps subject={subject} />
    </Sheet>
  );
}
