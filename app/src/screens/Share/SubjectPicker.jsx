import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, ShowMore } from '../../components';
import { PickerButton } from '../../components/form/PickerButton';
import { hasFigures } from '../../helpers/figures.helper';
import { STORY_SCOPES } from '../../helpers/story.helper';

/** Chooses which tournament, team or game the card is about. */
export function SubjectPicker({ scope, row, choices, onChange }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { param, describe } = STORY_SCOPES[scope];
  if (!choices || (!row && choices.items.length === 0)) return null;

  const title = t(`share.scope.${scope}`);
  const options = choices.items.filter(hasFigures).map((choice) => {
    const [label, subtitle] = describe(choice, t);
    return { value: choice[param], label, subtitle };
  });
  return (
    <>
      <PickerButton label={title} text={row && describe(row, t)[0]} onPress={() => setOpen(true)} />
      <OptionSheet
        visible={open}
        title={title}
        options={options}
        value={row?.[param]}
        onChange={onChange}
        onClose={() => setOpen(false)}
        footer={<ShowMore query={choices} />}
      />
    </>
  );
}
