import {renderPage} from './renderPage';

export function renderSupportPage(supportEmail: string): string {
  return renderPage(
    'Support',
    `<p>Write to <a href="mailto:${supportEmail}">${supportEmail}</a> and we’ll help.</p>

    <h2>A health ring stays at 0</h2>
    <p>In the Settings app, tap Privacy &amp; Security, then Health, then Circlet, and turn on
    the data you want to track. Stand hours, exercise minutes and time in daylight need an Apple
    Watch.</p>

    <h2>Pro is missing on a new phone</h2>
    <p>Open Settings in Circlet and tap Restore purchases, with the Apple Account that
    bought Pro.</p>

    <h2>A friend can’t see my ring</h2>
    <p>Rings are private until you share them. Open the ring and turn on Share with
    friends.</p>

    <h2>Someone is bothering me</h2>
    <p>In Friends, open their page and tap the three dots to remove, block or report them.</p>

    <h2>Deleting your account</h2>
    <p>Open Settings in Circlet and tap Account, then Delete account. The rings on your
    phone stay.</p>`,
  );
}
