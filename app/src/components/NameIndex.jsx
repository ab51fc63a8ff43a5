import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSourceRows } from '../hooks/useSourceQuery';
import { EmptyView } from './EmptyView';
import { RowGroup } from './ListRow';
import { Loadable } from './Loadable';
import { ShowMore } from './PagedList';
import { Pill } from './Pills';
import { Box } from './primitives';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz', 'other'];

const letterLabel = (letter) => (letter === 'other' ? '#' : letter.toUpperCase());
const asName = (guide) => guide.normalize().replace(/(^| )\S/g, (initial) => initial.toUpperCase());
const sectionLabel = ({ from, last }) => [...new Set([from, last ?? from])].map(asName).join(' – ');

const Keys = (props) => (
  <Box role="radiogroup" flexDirection="row" flexWrap="wrap" columnGap="xs" {...props} />
);

/** Every letter, or once one is chosen the way back from where the reader is. */
function Trail({ place: { letter, from, last }, onPlace }) {
  const { t } = useTranslation();
  return (
    <Keys aria-label={t('history.filters.letter')}>
      {letter && <Pill label={t('history.filters.aToZ')} selected={false} onPress={() => onPlace({})} />}
      {(letter ? [letter] : LETTERS).map((key) => (
        <Pill
          key={key}
          label={letterLabel(key)}
          selected={key === letter && !from}
          onPress={() => onPlace({ letter: key })}
        />
      ))}
      {from ? (
        <Pill label={sectionLabel({ from, last })} selected onPress={() => onPlace({ letter })} />
      ) : null}
    </Keys>
  );
}

/**
 * An A–Z list that narrows as a book's index does: by letter, and then by guide words until one page is left.
 * `sourceFor(filters)` reads it, and `empty` is what shows when it has nothing at all.
 */
export function NameIndex({ sourceFor, empty, renderRow, place, onPlace }) {
  const { t } = useTranslation();
  const { letter, from, to } = place;
  const query = useSourceRows(sourceFor({ letter, from, to, sections: Boolean(letter) }));
  const sections = query.firstPage?.sections ?? [];
  const nothingHere = {
    icon: 'alphabetical-variant',
    title: t('history.browse.noneUnderLetter'),
    action: { label: t('history.browse.showAll'), onPress: () => onPlace({}) },
  };
  return (
    <Box gap="m">
      {Boolean(letter || query.firstPage?.nextOffset) && <Trail place={place} onPlace={onPlace} />}
      {sections.length > 0 && (
        <Keys aria-label={t('history.filters.aToZ')}>
          {sections.map((section) => (
            <Pill
              key={section.from}
              label={sectionLabel(section)}
              selected={false}
              onPress={() => onPlace({ letter, ...section })}
            />
          ))}
        </Keys>
      )}
      <Loadable query={query}>
        {() =>
          query.items.length === 0 ? (
            <EmptyView {...(letter ? nothingHere : empty)} />
          ) : (
            <Box gap="m">
              <RowGroup>{query.items.map(renderRow)}</RowGroup>
              <ShowMore query={query} />
            </Box>
          )
        }
      </Loadable>
    </Box>
  );
}

/** A `NameIndex` whose place is kept in the page's link. */
export function LinkedNameIndex(props) {
  const navigation = useNavigation();
  const onPlace = ({ letter, from, to, last }) =>
    navigation.setParams({ letter, from, to: to ?? undefined, last });
  return <NameIndex {...props} place={useRoute().params ?? {}} onPlace={onPlace} />;
}
