import htm from 'htm';
import { createContext, h } from 'preact';
import { useContext } from 'preact/hooks';
import { renderToString } from 'preact-render-to-string';

/** Markup whose values are always text, whatever they hold. */
export const html = htm.bind(h);

const Setting = createContext();

/** The visit's words, such as `t` and `dates`, and the build's `look`. */
export const useSetting = () => useContext(Setting);

export const render = (markup, setting) => renderToString(h(Setting.Provider, { value: setting }, markup));

/** For the content of a script or a style sheet of our own. */
export const verbatim = (code) => ({ dangerouslySetInnerHTML: { __html: code } });
