import { escape } from 'es-toolkit/string/escape';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, Card, Section, Text } from '../../components';
import { useFeedback } from '../../context/Feedback.context';
import { serverUrl } from '../../services/http';

/** The line that shows the embed at `path` in another site, in the language that the app is in. */
export function EmbedLine({ path, filters, title }) {
  const { t, i18n } = useTranslation();
  const { notify } = useFeedback();
  const chosen = Object.entries({ ...filters, lang: i18n.language }).filter(([, value]) => value);
  const url = serverUrl(`/embed${path}?${new URLSearchParams(chosen)}`);
  const line = `<iframe src="${escape(url)}" title="${escape(title)}" width="100%" height="480" style="border:0" loading="lazy"></iframe>`;

  async function copy() {
    const copied = await setStringAsync(line).catch(() => false);
    notify(t(copied ? 'embed.copied' : 'embed.notCopied'));
  }

  return (
    <Section title={t('embed.line')}>
      <Card>
        <Text selectable fontSize={13} lineHeight={20} testID="embed-line">
          {line}
        </Text>
      </Card>
      <Button icon="content-copy" onPress={copy}>
        {t('embed.copy')}
      </Button>
      <Button kind="quiet" icon="open-in-new" onPress={() => Linking.openURL(url)}>
        {t('embed.preview')}
      </Button>
    </Section>
  );
}
