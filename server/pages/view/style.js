import { readFileSync } from 'node:fs';

const RULES = readFileSync(new URL('view.css', import.meta.url), 'utf8').replaceAll(/\/\*.*?\*\/|\n */g, ' ');

const variables = (values) =>
  Object.entries(values)
    .map(([name, value]) => `--${name}:${value}`)
    .join(';');

/** The style sheet of the server's views, in the app's own colours. `theme` pins it to `light` or `dark`. */
export function styleOf(look, theme) {
  const { sizes, shadow } = look;
  const dark = `@media (prefers-color-scheme:dark){:root{${variables(look[theme ?? 'dark'])}}}`;
  const root = variables({ ...look[theme ?? 'light'], shadow, column: `${sizes.wideColumn}px` });
  return `:root{${root}}${dark}${RULES}`;
}

/**
 * Lets the first view scroll as a document, with the app out of sight behind it and a side bar on a laptop.
 * On a phone, logos past the first screenful would hold up the app's download, so they wait for the app.
 */
export const firstViewStyle = ({ sizes: { laptop, sideBar } }) => `
body{overflow:visible}
#first-view~#root{position:fixed;inset:0;visibility:hidden;background:none}
@media (scripting:enabled) and (width < ${laptop}px){
.view :is(:is(section,details)~:is(section,details),.game:nth-child(n+6),tr:nth-child(n+11)) img{display:none}
}
@media screen and (min-width:${laptop}px){
#first-view{padding-left:${sideBar}px}
#first-view header{min-height:64px;text-align:left}
#first-view h1{font-size:22px;line-height:28px}
.side-bar{position:fixed;inset:0 auto 0 0;display:grid;align-content:start;gap:4px;width:${sideBar}px;padding:16px 12px;background:var(--charcoal)}
.side-bar b{padding:4px 16px 16px;color:var(--onCharcoal);font-size:16px}
.side-bar a{padding:12px 0 11px 50px;color:var(--onCharcoalMuted);font-size:14px}
}`;
