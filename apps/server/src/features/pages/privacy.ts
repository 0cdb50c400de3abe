import { pagePaths } from '@hereabouts/contract';
import { renderPage } from './layout';

export const privacyPage = renderPage({
  title: 'Privacy Policy',
  lead: 'Hereabouts has no ads, and doesn’t sell what it knows about you.',
  content: `
    <section>
      <h2>What we keep</h2>
      <ul>
        <li>Your email address, and your Apple or Google id if you sign in with one</li>
        <li>Your profile, birth date, city and settings</li>
        <li>Your events, messages, photos, friends, blocks and reports</li>
        <li>When you were last active, what you’ve read in chats and whose profiles you visit</li>
        <li>Your subscription’s receipt and your phone’s push token, if you have them</li>
      </ul>
    </section>
    <section>
      <h2>Your location</h2>
      <p>The app reads it only while it’s open, and only if you allow it. We keep just your latest
        position, rounded to about 500 metres. Others see a distance in whole kilometres, never a place.
        Turn location off, and we forget the position when you next open the app.</p>
      <p>Under <b>Profile › Privacy</b> you can hide that distance, or leave People with sleep mode.</p>
    </section>
    <section>
      <h2>What others see</h2>
      <ul>
        <li>Members see your profile and age, never your birth date or email address</li>
        <li>They see who’s going to a public event. A private event’s address and guests are for its guests</li>
        <li>Premium members see who visited their profile, and how many have read their messages</li>
        <li>Moderators see what is reported, and verification selfies, which are deleted after review</li>
      </ul>
      <p>Chats aren’t end-to-end encrypted. Photos lose their location data when you upload them.</p>
    </section>
    <section>
      <h2>Other companies</h2>
      <p>Google draws the map, so it learns which area you look at, under
        <a href="https://policies.google.com/privacy">its own policy</a>. Apple or Google knows
        when you sign in through them. Our hosting and mail providers handle data on our behalf.</p>
    </section>
    <section>
      <h2>Deleting your account</h2>
      <p>Your profile, photos, location, friends and sign-ins go, and the events you were going to
        host are cancelled. Your messages and past events stay, under “Deleted user”. A copy of
        anything reported stays until the report is resolved.</p>
      <p>If the account was suspended, we keep a scrambled form of its sign-ins for a year, only to
        stop them from making a new one.</p>
      <p>To ask about your data, see <a href="${pagePaths.support}">Support</a>.</p>
    </section>`,
});
