import {renderPage} from './renderPage';

export function renderPrivacyPage(supportEmail: string): string {
  return renderPage(
    'Privacy',
    `<p>Circlet has no ads and no tracking, and we never sell your data. Without an
    account, your rings stay on your devices and in your own backups.</p>

    <h2>What your account holds</h2>
    <ul>
      <li>Your name, time zone, invite code and Sign in with Apple identifier.</li>
      <li>Your friends, friend requests, blocks and reports.</li>
      <li>The name, color, unit, goal and daily total of each ring you share, for 30 days.</li>
      <li>Nudges and your activity feed, for 30 days.</li>
      <li>Your challenges and your daily totals in them, until you leave them.</li>
      <li>Your device’s notification address, and the App Store’s identifier for a Pro purchase.</li>
    </ul>
    <p>To limit sign-in attempts, we also keep a hash of your IP address for about an hour.</p>

    <h2>Who sees it</h2>
    <p>Anyone who enters your invite code or gets a friend request from you sees your name.
    Friends also see the rings you share and when your day ends. People in a challenge with
    you see your name and your totals in it.</p>

    <h2>Health data</h2>
    <p>With your permission, Circlet reads steps, exercise minutes, active calories, stand
    hours, walking distance, flights climbed, sleep, water and time in daylight to fill
    your rings. A daily total reaches us only after you agree to share that ring or enter
    it in a challenge.</p>

    <h2>Deleting your data</h2>
    <p>Turning off sharing deletes that ring from our server, and signing out deletes all
    of your shared rings. Deleting your account in Settings removes the rest. Two things remain,
    no longer linked to you: the record of a Pro purchase, and the name and settings of a
    challenge that others are still in. The rings on your phone stay.</p>

    <h2>Contact</h2>
    <p><a href="mailto:${supportEmail}">${supportEmail}</a></p>`,
  );
}
