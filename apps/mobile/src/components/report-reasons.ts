import type { ReportReason } from '@hereabouts/contract';
import type { MenuItem } from './overlays/prompts';

export const REPORT_REASONS: Record<ReportReason, MenuItem> = {
  spam: { icon: 'megaphone', title: 'Spam', caption: 'Ads, scams or repeated posts' },
  harassment: { icon: 'hand-left', title: 'Harassment', caption: 'Insults, hate or pestering' },
  fake: { icon: 'finger-print', title: 'Fake', caption: 'Not who or what it claims to be' },
  inappropriate: { icon: 'eye-off', title: 'Inappropriate', caption: 'Sexual or violent content' },
  unsafe: { icon: 'warning', title: 'Unsafe', caption: 'Someone could get hurt, or is under 18' },
  other: { icon: 'ellipsis-horizontal', title: 'Other', caption: 'Something else is wrong' },
};
