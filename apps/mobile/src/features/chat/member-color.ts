import { useMe } from '../../core/session/session-state';
import { useTheme } from '../../core/theme';

/** The colour of a member's name, the same in every chat and on every phone. One's own is violet. */
export function useMemberColor(memberId: string | undefined): string {
  const { colors, categories } = useTheme();
  const me = useMe();
  if (!memberId) return colors.muted;
  if (memberId === me.id) return colors.accent;

  const { other: grey, ...colourful } = categories;
  const palette = Object.values(colourful);
  return palette[parseInt(memberId.slice(0, 8), 16) % palette.length] ?? grey;
}
