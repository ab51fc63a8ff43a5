import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/Feedback.context';
import { pickPhoto } from '../helpers/photos.helper';
import { touch } from '../helpers/touch.helper';
import { copySticker, postStory, saveStory } from '../services/storyImage';

/** What the composer's buttons do. Each failure says what is still possible. */
export function useStoryActions() {
  const { t } = useTranslation();
  const { notify, confirm } = useFeedback();
  const storyRef = useRef();
  const stickerRef = useRef();
  const [photo, setPhoto] = useState(null);
  const [busy, setBusy] = useState(null);

  const action = (name, failureText, work) => async () => {
    setBusy(name);
    await work().catch(() => notify(failureText));
    setBusy(null);
  };

  const choosePhoto = action('photo', t('share.photoFailed'), async () => {
    const picked = await pickPhoto();
    if (picked && !picked.width) throw new Error('The file is not an image');
    if (picked) setPhoto(picked);
  });

  const copy = action('copy', t('share.copyFailed'), async () => {
    await copySticker(stickerRef.current);
    touch.success();
    notify(t('share.copied'));
  });

  const post = action('post', t('share.imageFailed'), async () => {
    const outcome = await postStory(storyRef.current);
    if (outcome === 'paste') notify(t('share.paste'));
    if (outcome !== 'unavailable') return;
    const offer = {
      title: t('share.noInstagram'),
      message: t('share.noInstagramHint'),
      confirmLabel: t('share.save'),
    };
    if (await confirm(offer)) await saveStory(storyRef.current);
  });

  const save = action('save', t('share.imageFailed'), () => saveStory(storyRef.current));

  return {
    storyRef,
    stickerRef,
    photo,
    busy,
    choosePhoto,
    removePhoto: () => setPhoto(null),
    copy,
    post,
    save,
  };
}
