import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Box, Button, EmptyView, Page, Pills, TopTabs } from '../../components';
import { hasUsableData, QueryFallback } from '../../components/Loadable';
import { composeStory, STORY_SCOPES } from '../../helpers/story.helper';
import { useStoryActions } from '../../hooks/useStoryActions';
import { useCareerQuery, useStorySubject } from '../../hooks/useStoryQuery';
import { TEMPLATES } from './stickers';
import { StoryPreview } from './StoryPreview';
import { SubjectPicker } from './SubjectPicker';

const CONTROLS_HEIGHT = 340;

/** A multiple of 9, so that a 9:16 preview is whole points both ways, and fits the room left if it can. */
function usePreviewWidth() {
  const { height } = useWindowDimensions();
  return 9 * Math.max(22, Math.min(32, Math.floor((height - CONTROLS_HEIGHT) / 16)));
}

function ShareButtons({ actions }) {
  const { t } = useTranslation();
  return (
    <Box flexDirection="row" gap="s">
      <Box flexGrow={1}>
        <Button
          compact
          kind="secondary"
          icon="content-copy"
          loading={actions.busy === 'copy'}
          onPress={actions.copy}
        >
          {t('share.copy')}
        </Button>
      </Box>
      <Box flexGrow={1}>
        <Button compact icon="instagram" loading={actions.busy === 'post'} onPress={actions.post}>
          {t('share.post')}
        </Button>
      </Box>
    </Box>
  );
}

function Composer({ careerQuery, params, navigation }) {
  const { t } = useTranslation();
  const scope = Object.keys(STORY_SCOPES).find((known) => known === params.scope) ?? 'career';
  const { param } = STORY_SCOPES[scope];
  const { query, row, choices } = useStorySubject(careerQuery, scope, params[param]);
  const [template, setTemplate] = useState(TEMPLATES[0]);
  const actions = useStoryActions();
  const width = usePreviewWidth();
  const loaded = hasUsableData(query);
  const story = loaded && composeStory({ name: careerQuery.data.name, scope, row }, t);

  const scopes = Object.keys(STORY_SCOPES).map((value) => ({ value, label: t(`share.scope.${value}`) }));
  const templates = TEMPLATES.map((value) => ({ value, label: t(`share.template.${value}`) }));
  const photoAction = actions.photo
    ? { icon: 'image-off-outline', label: t('share.removePhoto'), onPress: actions.removePhoto }
    : { icon: 'image-plus', label: t('share.addPhoto'), onPress: actions.choosePhoto };

  return (
    <Page
      title={t('share.title')}
      actions={
        story ? [photoAction, { icon: 'tray-arrow-down', label: t('share.save'), onPress: actions.save }] : []
      }
      top={
        <TopTabs
          options={scopes}
          value={scope}
          onChange={(chosen) => navigation.setParams({ scope: chosen })}
        />
      }
      footer={story && <ShareButtons actions={actions} />}
    >
      <Box gap="s">
        <SubjectPicker
          scope={scope}
          row={row}
          choices={choices}
          onChange={(id) => navigation.setParams({ [param]: id })}
        />
        {story && (
          <>
            <Box alignSelf="center" maxWidth="100%">
              <Pills
                label={t('share.templates')}
                options={templates}
                value={template}
                onChange={setTemplate}
              />
            </Box>
            <StoryPreview
              story={story}
              template={template}
              photo={actions.photo}
              width={width}
              storyRef={actions.storyRef}
              stickerRef={actions.stickerRef}
            />
          </>
        )}
      </Box>
      {!loaded && <QueryFallback query={query} />}
      {loaded && !story && (
        <EmptyView
          icon="chart-box-outline"
          title={t('share.emptyTitle')}
          message={t('share.emptyMessage')}
          action={{ label: t('common.goBack'), onPress: () => navigation.goBack() }}
        />
      )}
    </Page>
  );
}

export default function ShareScreen({ route: { params }, navigation }) {
  const { t } = useTranslation();
  const careerQuery = useCareerQuery(params.playerId);
  if (hasUsableData(careerQuery))
    return <Composer careerQuery={careerQuery} params={params} navigation={navigation} />;
  return (
    <Page title={t('share.title')}>
      <QueryFallback query={careerQuery} />
    </Page>
  );
}
