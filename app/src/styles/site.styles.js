import { sizes, spacing } from '../theme';

/** Whatever scrolls can take the focus, and nothing else does so without a role. */
export const SCROLLER = "div[tabindex='0']:not([role])";

// The app lays screens over each other and scrolls inside them. Paper needs one long page.
const PRINT = `
  html, body, #root, :has([role='main']), [role='main'], [role='main'] ${SCROLLER}, [role='main'] :has(${SCROLLER}),
  [role='main'] :has(table) {
    position: static !important;
    flex: none !important;
    width: 100% !important;
    height: auto !important;
    overflow: visible !important;
    transform: none !important;
  }
  html, body, #root, :has([role='main']):not([aria-hidden='true']), [role='main'] { display: block !important; }
  [aria-hidden='true']:has([role='main']), [role='navigation'], [data-screen-only],
  :has(> [role='tab'][aria-selected='false']), [role='radio'][aria-checked='false'] { display: none !important; }
  :not([role='img'], [role='img'] *) {
    color: black !important;
    background: none !important;
    box-shadow: none !important;
  }
  [role='img'] { print-color-adjust: exact; }
  [data-column] { width: 100% !important; }
  [role='tab'] { align-items: flex-start; }
  tr, [role='link'] { break-inside: avoid; }
  [role='heading'] { break-after: avoid; }
  :is(th, td) > * { min-width: 0 !important; }
  [dir] { white-space: normal !important; -webkit-line-clamp: none !important; }
`;

/** What the web build needs and React Native's styles cannot say. */
export const siteStyles = ({ line, sunken, accent }) => `
  :focus-visible { outline: 2px solid ${accent}; outline-offset: -2px; }
  input:not([type='date'], [type='time']):focus-visible, textarea:focus-visible,
  [role='main'] ${SCROLLER}:focus-visible { outline: none; }
  [aria-hidden='true'] { user-select: none; }
  [data-column]:empty { display: none; }
  div[data-table] { overflow-x: auto; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: ${spacing.xs}px 1px; font-weight: normal; text-align: left; box-sizing: border-box; }
  th { height: 36px; }
  td { height: ${sizes.control}px; border-top: 1px solid ${line}; }
  tr > :first-child { padding-left: ${spacing.m}px; }
  tr > :last-child { padding-right: ${spacing.m}px; }
  @media (min-width: ${sizes.laptop}px) {
    th, td { padding-inline: ${spacing.xxs}px; }
    :is(th, td) > * { min-width: 0 !important; }
  }
  @media (hover: hover) and (pointer: fine) {
    td { height: 40px; }
    td a[href] { min-height: 28px; }
    tbody tr:hover { background: ${sunken}; }
    a[dir]:hover, td a:hover [dir]:first-child:not([aria-hidden='true'] *) { text-decoration: underline; }
  }
  @media print { ${PRINT} }
`;
