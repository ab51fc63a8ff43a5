import { html, useSetting } from './html.js';
import { initialsOf, pickFor } from '@ultimate-tracker/rules/crests';

/** Decorative, since the name is always beside it. */
export function Crest({ of: { name, logoUrl } = {}, size = 28 }) {
  const { look } = useSetting();
  const style = `--size:${size}px`;
  if (logoUrl) {
    return html`<span class="crest plate" style=${style}><img src=${logoUrl} alt="" loading="lazy" /></span>`;
  }
  const fill = name ? pickFor(name, look.crests) : 'var(--sunken)';
  return html`<span class="crest" aria-hidden="true" style="${style};background:${fill}">
    ${initialsOf(name)}
  </span>`;
}

/** A link if there is somewhere to go. */
export const Link = ({ href, ...props }) => html`<${href ? 'a' : 'span'} href=${href} ...${props} />`;

export const Tag = ({ tone, children }) => html`<span class="tag ${tone ?? ''}">${children}</span>`;

export const Empty = ({ children }) => html`<p class="card empty">${children}</p>`;

export function Section({ title, seeAll, children }) {
  const { t } = useSetting();
  return html`<section>
    ${
      title &&
      html`<div class="heading">
        <h2>${title}</h2>
        ${seeAll && html`<a href=${seeAll}>${t('common.seeAll')}</a>`}
      </div>`
    }
    ${children}
  </section>`;
}

const Figure = ({ label, value, detail }) =>
  html`<li>
    <b>${value}</b><small>${label}</small>${detail && html`<small class="sky">${detail}</small>`}
  </li>`;

/** The dark card that opens a page. Each of `lines` is `{text, href?}`. */
export const Banner = ({ subject, lines, figures }) =>
  html`<div class="banner">
    <div class="identity">
      <${Crest} of=${subject} size=${64} />
      <div>
        <b>${subject.name}</b>
        ${lines.map(({ text, href }) => html`<${Link} href=${href}>${text}<//>`)}
      </div>
    </div>
    ${
      figures.length > 0 &&
      html`<ul>
        ${figures.map((figure) => html`<${Figure} ...${figure} />`)}
      </ul>`
    }
  </div>`;
