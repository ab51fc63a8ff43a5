import { html, useSetting } from './html.js';

export const SITE_NAME = 'Ultimate Tracker';

const MAIN_LINKS = { home: '/', history: '/app/history', myGames: '/app/my-games', account: '/app/account' };

function Tabs({ page: { link, tabs, tab } }) {
  const item = ({ name, label }) =>
    html`<a href="${link}?tab=${name}" aria-current=${name === tab ? 'page' : undefined}>${label}</a>`;
  return tabs?.length > 1 && html`<nav class="tabs">${tabs.map(item)}</nav>`;
}

/** What stands around a page's content, laid out as the app's own header and side bar are. */
export function Frame({ page }) {
  const { t } = useSetting();
  const { heading, subheading, top, body } = page;
  return html`<div id="first-view" class="view" data-screen=${page.screen}>
    <nav class="side-bar" aria-label=${t('tabs.label')}>
      <b>${SITE_NAME}</b>
      ${Object.entries(MAIN_LINKS).map(([name, href]) => html`<a href=${href}>${t(`tabs.${name}`)}</a>`)}
    </nav>
    <main>
      <header>
        <a href="/" aria-label=${t('tabs.home')}>
          <svg viewBox="0 0 24 24" width="30" height="30"><path d="m15 6.5-5.5 5.5 5.5 5.5" /></svg>
        </a>
        <div>
          <h1>${heading}</h1>
          ${subheading && html`<small>${subheading}</small>`}
        </div>
      </header>
      ${top}
      <${Tabs} page=${page} />
      ${body}
    </main>
  </div>`;
}
