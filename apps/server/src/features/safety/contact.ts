import addressparser from 'nodemailer/lib/addressparser';
import type { Settings } from '../../core/settings';

/** Where members can write: `SUPPORT_EMAIL`, or else the address that our mail comes from. */
export function contactAddress({
  SUPPORT_EMAIL,
  MAIL_FROM,
}: Pick<Settings, 'SUPPORT_EMAIL' | 'MAIL_FROM'>): string {
  return SUPPORT_EMAIL ?? addressparser(MAIL_FROM, { flatten: true })[0]?.address ?? MAIL_FROM;
}
