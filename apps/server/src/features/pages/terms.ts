import { MIN_AGE, pagePaths } from '@hereabouts/contract';
import { renderPage } from './layout';

export const termsPage = renderPage({
  title: 'Terms',
  lead: 'What you agree to when you use Hereabouts.',
  content: `
    <section>
      <h2>Who can join</h2>
      <p>You must be ${MIN_AGE} or older. Your profile must be about you, with your own age and photos.</p>
    </section>
    <section>
      <h2>What isn’t allowed</h2>
      <ul>
        <li>Harassment, threats or hate</li>
        <li>Sexual, violent or illegal content or events</li>
        <li>Spam, scams or pretending to be someone else</li>
        <li>Passing on someone’s address, photos or messages without their consent</li>
      </ul>
      <p>We don’t tolerate any of these. Moderators review reports, and can remove messages, hide
        events and suspend accounts.</p>
    </section>
    <section>
      <h2>Meeting people</h2>
      <p>Members run their own events, and you go at your own risk. We do no background checks. A
        verified badge means only that a moderator matched a selfie to that member’s photos.</p>
    </section>
    <section>
      <h2>What you post</h2>
      <p>It stays yours. You let us store it and show it to the members it’s meant for. Post only
        what you have the right to share.</p>
    </section>
    <section>
      <h2>Premium</h2>
      <p>Where Premium is on sale, your app store bills it, and it renews until you cancel it there.
        Deleting your account doesn’t cancel it.</p>
    </section>
    <section>
      <h2>Leaving</h2>
      <p>You can delete your account in the app at any time. For anything else, see
        <a href="${pagePaths.support}">Support</a>.</p>
    </section>`,
});
