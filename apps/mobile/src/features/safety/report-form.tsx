import {
  api,
  type NewReport,
  newReportSchema,
  REPORT_LIMITS,
  type ReportReason,
  type ReportTarget,
} from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button, TextButton } from '../../components/button';
import { TextField } from '../../components/forms/text-field';
import { REPORT_REASONS } from '../../components/report-reasons';
import { Row } from '../../components/row';
import { Banner } from '../../components/states/banner';
import { call } from '../../core/server/http';
import { useIsOnline } from '../../core/server/online';
import { markReportSent, useReportDraft } from './report';

interface Props {
  target: ReportTarget;
  reason: ReportReason;
}

export function ReportForm({ target, reason }: Props): ReactNode {
  const isOnline = useIsOnline();
  const note = useReportDraft((draft) => draft.note);
  const report = newReportSchema.safeParse({ ...target, reason, note });
  const send = useMutation({
    mutationFn: (body: NewReport) => call(api.report, { body }),
    onSuccess: () => markReportSent(target),
  });

  return (
    <>
      <Row
        {...REPORT_REASONS[reason]}
        trailing={
          <TextButton
            label="Change"
            aria-label="Change the reason"
            onPress={() => useReportDraft.setState({ reason: null })}
          />
        }
      />
      {reason === 'unsafe' && (
        <Banner
          icon="call"
          tone="danger"
          message="If someone is in danger now, call the emergency services first."
        />
      )}
      <TextField
        multiline
        label="Note (optional)"
        placeholder="What happened?"
        value={note}
        limit={REPORT_LIMITS.note.max}
        problem={report.error?.issues[0]?.message}
        onChangeText={(text) => useReportDraft.setState({ note: text })}
      />
      {!isOnline && (
        <Banner
          icon="cloud-offline"
          tone="waiting"
          message="You’re offline. Send this once you’re connected again."
        />
      )}
      <Button
        label="Send report"
        busy={send.isPending}
        disabled={!isOnline || !report.success}
        onPress={() => report.data && send.mutate(report.data)}
      />
    </>
  );
}
