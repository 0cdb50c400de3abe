import { api, type Verdict, type VerificationRequest } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Card, SectionTitle } from '../../components/card';
import { MemberRow } from '../../components/members/member-row';
import { describePose, PosePicture } from '../../components/members/pose';
import { rowStyles } from '../../components/row';
import { call } from '../../core/server/http';
import { useIsOnline } from '../../core/server/online';
import { radius } from '../../core/theme';
import { useNow } from '../../core/time/use-now';
import { describeAgo } from '../../core/words';
import { PhotoTile, PhotoTiles } from './photo-tiles';
import { useDecision } from './queues';

const VERDICT_BUTTONS = [
  { verdict: 'rejected', label: 'Reject', kind: 'secondary' },
  { verdict: 'approved', label: 'Approve', kind: 'primary' },
] as const;

export function SelfieCard({ request }: { request: VerificationRequest }): ReactNode {
  const { id, member, selfieUrl, poseCode, photoUrls, createdAt } = request;
  const now = useNow();
  const isOnline = useIsOnline();
  const review = useDecision(
    (verdict: Verdict) => call(api.reviewVerification, { params: { id }, body: { verdict } }),
    (verdict) => `Selfie ${verdict}`,
  );

  return (
    <Card>
      <MemberRow unlinked member={member} caption={`Sent ${describeAgo(createdAt, now)}`} />
      <SectionTitle>{describePose(poseCode)}</SectionTitle>
      <View style={rowStyles.row}>
        <View style={rowStyles.words}>
          <PhotoTile url={selfieUrl} label="Selfie" width="100%" />
        </View>
        <PosePicture code={poseCode} style={styles.pose} />
      </View>
      <SectionTitle>Profile photos, the main one first</SectionTitle>
      <PhotoTiles urls={photoUrls} label="Profile photo" />
      <View style={rowStyles.row}>
        {VERDICT_BUTTONS.map(({ verdict, ...look }) => (
          <Button
            key={verdict}
            compact
            {...look}
            busy={review.isPending && review.variables === verdict}
            disabled={review.isPending || !isOnline}
            style={rowStyles.words}
            onPress={() => review.mutate(verdict)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ pose: { flex: 1, aspectRatio: 1, borderRadius: radius.sm } });
