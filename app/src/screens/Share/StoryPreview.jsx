import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Box } from '../../components';
import { DESIGN_WIDTH, STORY_PIXELS } from '../../constants/story.constants';
import { storyColors } from '../../theme';
import { Sticker } from './stickers';

/** An ultimate field from above: its sidelines and both end zones. */
function Field({ template, unit }) {
  const lines = { borderColor: storyColors.fieldLines };
  return (
    <LinearGradient
      colors={storyColors[template].backdrop}
      style={[StyleSheet.absoluteFill, { padding: 14 * unit }]}
    >
      <Box flex={1} justifyContent="center" borderWidth={2 * unit} style={lines}>
        <Box height="76%" borderTopWidth={2 * unit} borderBottomWidth={2 * unit} style={lines} />
      </Box>
    </LinearGradient>
  );
}

// Sized by hand to cover the story, because the web's capture ignores `contentFit`.
function Photo({ photo, width, height }) {
  const zoom = Math.max(width / photo.width, height / photo.height);
  const size = { width: photo.width * zoom, height: photo.height * zoom };
  const centred = { position: 'absolute', left: (width - size.width) / 2, top: (height - size.height) / 2 };
  return <Image source={photo.uri} accessibilityLabel="" style={[centred, size]} />;
}

/** The story as it will be posted. `storyRef` and `stickerRef` are the two views that get captured. */
export function StoryPreview({ story, template, photo, width, storyRef, stickerRef }) {
  const unit = width / DESIGN_WIDTH;
  const height = (width * STORY_PIXELS.height) / STORY_PIXELS.width;
  const spoken = [story.name, story.title, ...story.stats.map(({ value, label }) => `${value} ${label}`)];
  return (
    <Box
      accessible
      role="img"
      aria-label={spoken.join(', ')}
      alignSelf="center"
      borderRadius="l"
      overflow="hidden"
    >
      <Box
        ref={storyRef}
        collapsable={false}
        width={width}
        height={height}
        alignItems="center"
        justifyContent="center"
        overflow="hidden"
        style={{ backgroundColor: storyColors[template].backdrop[1] }}
      >
        {photo ? (
          <Photo photo={photo} width={width} height={height} />
        ) : (
          <Field template={template} unit={unit} />
        )}
        <Sticker ref={stickerRef} story={story} template={template} unit={unit} />
      </Box>
    </Box>
  );
}
