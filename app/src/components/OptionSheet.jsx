import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { optionsMatching } from '../helpers/options.helper';
import { useIsLaptop } from '../hooks/useLayout';
import { Icon } from './Icon';
import { Input } from './Input';
import { ListRow, RowGroup } from './ListRow';
import { Text } from './primitives';
import { Sheet } from './Sheet';

const FILTER_FROM = 12;

function Options({ options, value, onChoose }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const hasKeyboard = useIsLaptop();
  const matching = optionsMatching(options, typed);
  return (
    <>
      {options.length >= FILTER_FROM && (
        <Input
          aria-label={t('form.filter')}
          placeholder={t('form.filter')}
          value={typed}
          onChangeText={setTyped}
          autoFocus={hasKeyboard}
          onSubmitEditing={() => hasKeyboard && typed && matching.length > 0 && onChoose(matching[0].value)}
          autoCorrect={false}
        />
      )}
      {matching.length === 0 && (
        <Text color="muted" textAlign="center" py="l">
          {t('form.noMatch')}
        </Text>
      )}
      <RowGroup>
        {matching.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.subtitle}
            left={option.left}
            chevron={false}
            right={option.value === value && <Icon name="check" color="accent" />}
            onPress={() => onChoose(option.value)}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** Picks one of `options`, each `{ value, label, subtitle?, left? }`. */
export function OptionSheet({ options, value, onChange, footer, ...sheet }) {
  function choose(chosen) {
    sheet.onClose();
    onChange(chosen);
  }
  return (
    <Sheet tall={options.length >= FILTER_FROM} {...sheet}>
      <Options options={options} value={value} onChoose={choose} />
      {footer}
    </Sheet>
  );
}
