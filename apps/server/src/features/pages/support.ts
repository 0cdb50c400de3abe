import { SIGN_IN_CODE } from '@hereabouts/contract';
import { renderPage } from './layout';

const ANSWERS = `
  <section>
    <h2>Someone is bothering me</h2>
    <p>Open their profile and choose <b>Block</b> or <b>Report</b>. You can report an event or a
      message too. If you’re in danger, call your local emergency number first.</p>
  </section>
  <section>
    <h2>My code hasn’t come</h2>
    <p>Look in your spam folder, then ask for a new one. Only the newest code works, for
      ${SIGN_IN_CODE.minutes} minutes.</p>
  </section>
  <section>
    <h2>I get no reminders</h2>
    <p>Allow notifications for Hereabouts in your phone’s Settings, then open the app once.</p>
  </section>
  <section>
    <h2>My account is suspended</h2>
    <p>If you think that’s a mistake, write to us from the address you sign in with.</p>
  </section>
  <section>
    <h2>I want to delete my account</h2>
    <p>In the app, go to <b>Profile › Settings › Delete account</b>.</p>
  </section>`;

export function supportPage(contactAddress: string): string {
  return renderPage({
    title: 'Support',
    lead: 'Quick answers, and how to reach us.',
    content: `
      <section>
        <h2>Write to us</h2>
        <p><a href="mailto:${contactAddress}">${contactAddress}</a></p>
      </section>
      ${ANSWERS}`,
  });
}
