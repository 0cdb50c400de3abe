import type { ReportCase } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { MemberRow } from '../../components/members/member-row';
import { REPORT_REASONS } from '../../components/report-reasons';
import { rowStyles } from '../../components/row';
import { Text } from '../../components/text';
import { space } from '../../core/theme';
import { useNow } from '../../core/time/use-now';
import { counted, describeAgo, dotted } from '../../core/words';
import { CaseButtons } from './case-buttons';
import { EvidenceBox } from './evidence-box';

function ReportLines({ reports }: Pick<ReportCase, 'reports'>): ReactNode {
  const now = useNow();
  return reports.map(({ id, reason, reporter, note, createdAt }) => (
    <View key={id} style={styles.line}>
      <Icon name={REPORT_REASONS[reason].icon} size={16} tone="accent" />
      <View style={rowStyles.words}>
        <Text variant="small" tone="muted">
          <Text variant="label">{REPORT_REASONS[reason].title}</Text>
          {` · ${dotted(reporter.displayName, describeAgo(createdAt, now))}`}
        </Text>
        {!!note && <Text variant="small">{note}</Text>}
      </View>
    </View>
  ));
}

export function CaseCard({ reportCase }: { reportCase: ReportCase }): ReactNode {
  const { author, hiddenFromPeople, reports, reportCount } = reportCase;

  return (
    <Card>
      {hiddenFromPeople && (
        <View style={styles.line}>
          <Icon name="eye-off" size={16} tone="waiting" />
          <Text variant="label" tone="waiting" style={rowStyles.words}>
            Hidden from People until reviewed
          </Text>
        </View>
      )}
      {/* Opening the profile would show its owner which moderator has the case. */}
      <MemberRow unlinked member={author} caption={counted(reportCount, 'report')} />
      <EvidenceBox reportCase={reportCase} />
      <ReportLines reports={reports} />
      {reportCount > reports.length && (
        <Text variant="small" tone="muted">
          And {reportCount - reports.length} more
        </Text>
      )}
      <CaseButtons reportCase={reportCase} />
    </Card>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: space.sm } });
