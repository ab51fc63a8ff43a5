import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { today } from '../../helpers/calendar.helper';
import { useDates } from '../../hooks/useDates';
import { PickerButton } from './PickerButton';

const MODES = {
  date: { format: 'YYYY-MM-DD', icon: 'calendar-blank-outline', parse: (date) => dayjs(date) },
  time: { format: 'HH:mm', icon: 'clock-outline', parse: (time) => dayjs(`${today()}T${time}`) },
};

/** The phone's own picker: a dialog on Android, a wheel under the field on iOS. */
export function MomentInput({ mode, label, value, onChange, invalid }) {
  const { language } = useTranslation().i18n;
  const dates = useDates();
  const [open, setOpen] = useState(false);
  const { format, icon, parse } = MODES[mode];
  const isWheel = Platform.OS === 'ios';

  function toggle() {
    // A wheel reports only changes, so what it opens on has to be the value already.
    if (isWheel && !value) onChange(dayjs().format(format));
    setOpen(!open);
  }

  function pick({ type }, picked) {
    setOpen(isWheel);
    if (type === 'set') onChange(dayjs(picked).format(format));
  }

  return (
    <>
      <PickerButton
        label={label}
        text={mode === 'date' ? dates.date(value) : dates.clock(value)}
        icon={icon}
        invalid={invalid}
        onPress={toggle}
      />
      {open && (
        <DateTimePicker
          mode={mode}
          display={isWheel ? 'spinner' : 'default'}
          locale={language}
          value={(value ? parse(value) : dayjs()).toDate()}
          onChange={pick}
        />
      )}
    </>
  );
}
