import { useEffect } from 'react';
import { followKeysAndWheel } from '../helpers/siteInput.helper.web';
import { siteStyles } from '../styles/site.styles';
import { useAppTheme } from '../theme';

/** Has the app answer the wheel, the keyboard and the printer as a web site does. */
export function SiteManners() {
  const { colors } = useAppTheme();
  useEffect(followKeysAndWheel, []);
  return <style>{siteStyles(colors)}</style>;
}
