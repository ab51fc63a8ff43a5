import { composeRestyleFunctions, createBox, createText, layout, useRestyle } from '@shopify/restyle';
import { TABULAR, typefaces } from '../theme';

export const Box = createBox();

const ThemedText = createText();
const layoutProps = composeRestyleFunctions([layout]);

/** Restyle's text, which also takes layout props such as `flex`. */
export function Text({ weight, tabular, style, ...props }) {
  const face = [weight && { fontFamily: typefaces[weight] }, tabular && { fontVariant: TABULAR }, style];
  return <ThemedText maxFontSizeMultiplier={1.8} {...useRestyle(layoutProps, { ...props, style: face })} />;
}
