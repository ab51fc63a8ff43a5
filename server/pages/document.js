import { hash } from 'node:crypto';
import { PREVIEW_SIZE } from './preview.js';
import { Frame, SITE_NAME } from './view/frame.js';
import { html, render, verbatim } from './view/html.js';
import { firstViewStyle, styleOf } from './view/style.js';

// Past this the app is ready sooner if it reads for itself.
const MOST_CARRIED_CHARACTERS = 400_000;

function Head({ page, visit: { origin, language }, look }) {
  const { path, link, title, description, card, unlisted } = page;
  // Chats keep a picture by its address, so a new score needs a new one.
  const version = hash('sha1', JSON.stringify(card)).slice(0, 10);
  const shared = {
    'og:type': 'website',
    'og:site_name': SITE_NAME,
    'og:title': title,
    'og:description': description,
    'og:url': origin + link,
    'og:image': `${origin}/previews${path}.png?lang=${language}&v=${version}`,
    'og:image:width': PREVIEW_SIZE.width,
    'og:image:height': PREVIEW_SIZE.height,
    'og:image:alt': `${title}. ${description}`,
  };
  return html`<title>${title} · ${SITE_NAME}</title>
    <meta name="description" content=${description} />
    ${unlisted ? html`<meta name="robots" content="noindex" />` : html`<link rel="canonical" href=${origin + link} />`}
    ${Object.entries(shared).map(([name, value]) => html`<meta property=${name} content=${value} />`)}
    <meta name="twitter:card" content="summary_large_image" />
    <style id="first-view-style" ...${verbatim(styleOf(look) + firstViewStyle(look))}></style>`;
}

function Carried({ replies }) {
  // With no "<" left, no name can end the script.
  const json = JSON.stringify(replies).replaceAll('<', '\\u003c');
  if (json.length > MOST_CARRIED_CHARACTERS) return null;
  return html`<script type="application/json" id="carried-replies" ...${verbatim(json)}></script>`;
}

/** The app's empty page with `page` drawn into it, and the replies that it was drawn from for the app to start on. */
export function documentOf(page, visit, { shell, look }) {
  const draw = (markup) => render(markup, { ...visit, look });
  const fillings = {
    '<html': `<html lang="${visit.language}">`,
    '<title': '',
    '<meta': '',
    '<noscript': draw(html`<${Frame} page=${page} />`),
    '</head': `${draw(html`<${Head} page=${page} visit=${visit} look=${look} />`)}</head>`,
    '</body': `${draw(html`<${Carried} replies=${visit.replies} />`)}</body>`,
  };
  const SLOTS =
    /<html.*?>|<title>.*?<\/title>|<meta name="description".*?>|<noscript>.*?<\/noscript>|<\/head>|<\/body>/g;
  return shell.replace(SLOTS, (slot) => fillings[/<\/?\w+/.exec(slot)[0]]);
}
