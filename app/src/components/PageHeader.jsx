import { useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/Feedback.context';
import { LinkContext } from '../context/Link.context';
import { shareLink } from '../helpers/links.helper';
import { useGoBack } from '../hooks/useGoBack';
import { useIsLaptop } from '../hooks/useLayout';
import { sizes } from '../theme';
import { IconAction } from './IconAction';
import { Box, Text } from './primitives';

function useShareAction() {
  const { t } = useTranslation();
  const { notify } = useFeedback();
  const { name, params } = useRoute();
  const publicLink = useContext(LinkContext);
  async function share() {
    if ((await shareLink(publicLink(name, params))) === 'copied') notify(t('common.linkCopied'));
  }
  return { icon: 'share-variant-outline', label: t('common.shareLink'), onPress: share };
}

export function PageHeader({ title, subtitle, actions = [], accessory, shareable, tab }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const shareAction = useShareAction();
  const buttons = [...actions, shareable && shareAction].filter(Boolean);
  // Equal sides keep the title centred, until a long one needs the room.
  const isLaptop = useIsLaptop();
  const sideWidth = Math.max(1, isLaptop ? 1 : buttons.length) * sizes.target;
  const textAlign = tab || isLaptop ? 'left' : 'center';
  const pushedTitle = isLaptop ? 'title' : 'subheading';

  return (
    <Box
      flexDirection="row"
      alignItems="center"
      minHeight={tab || isLaptop ? 64 : sizes.header}
      pl={tab ? 'l' : 'xs'}
      pr={tab ? 'm' : 'xs'}
      gap="xs"
    >
      {!tab && (
        <Box width={sideWidth} minWidth={sizes.target} flexShrink={100} dataSet={{ screenOnly: '' }}>
          <IconAction icon="chevron-left" size={30} label={t('common.back')} onPress={goBack} />
        </Box>
      )}
      <Box flexGrow={1} flexShrink={1} py="s">
        {title ? (
          <Text
            variant={tab ? 'display' : pushedTitle}
            role="heading"
            aria-level={1}
            textAlign={textAlign}
            numberOfLines={1}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" textAlign={textAlign} numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Box>
      <Box
        flexDirection="row"
        alignItems="center"
        justifyContent="flex-end"
        minWidth={sideWidth}
        dataSet={{ screenOnly: '' }}
      >
        {buttons.map((action) => (
          <IconAction key={action.label} size={22} {...action} />
        ))}
        {accessory}
      </Box>
    </Box>
  );
}
