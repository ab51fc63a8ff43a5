import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { today } from '../../helpers/calendar.helper';
import { useDates } from '../../hooks/useDates';
import { Button } from '../Button';
import { Box } from '../primitives';
import { Sheet } from '../Sheet';
import { PickerButton } from './PickerButton';

const MODES = {
  date: { format: 'YYYY-MM-DD', icon: 'calendar-blank-outline', parse: (date) => dayjs(date) },
  time: { format: 'HH:mm', icon: 'clock-outline', parse: (time) => dayjs(`${today()}T${time}`) },
};

/** Wheels need the screen's whole width, and a field may have half. The sheet stands still under their drags. */
function WheelSheet({ mode, label, start, onPick, onClose }) {
  const { t, i18n } = useTranslation();
  const [turned, setTurned] = useState(start);
  function finish() {
    onPick(turned);
    onClose();
  }
  return (
    <Sheet visible still title={label} onClose={onClose}>
      <Box alignItems="center">
        <DateTimePicker
          mode={mode}
          display="spinner"
          locale={i18n.language}
          value={turned}
          onChange={(_, moment) => setTurned(moment)}
        />
      </Box>
      <Button onPress={finish}>{t('common.done')}</Button>
    </Sheet>
  );
}

/** The phone's own picker: a dialog on Android, wheels in a sheet on iOS. */
export function MomentInput({ mode, label, value, onChange, invalid }) {
  const dates = useDates();
  const [showsWheels, setShowsWheels] = useState(false);
  const { format, icon, parse } = MODES[mode];
  const start = (value ? parse(value) : dayjs()).toDate();
  const pick = (moment) => onChange(dayjs(moment).format(format));

  // Opened by a call, since the component opens the dialog afresh on every render.
  const openDialog = () =>
    DateTimePickerAndroid.open({
      mode,
      value: start,
      onChange: ({ type }, moment) => type === 'set' && pick(moment),
    });

  return (
    <>
      <PickerButton
        label={label}
        text={mode === 'date' ? dates.date(value) : dates.clock(value)}
        icon={icon}
        invalid={invalid}
        onPress={Platform.OS === 'android' ? openDialog : () => setShowsWheels(true)}
      />
      {showsWheels && (
        <WheelSheet
          mode={mode}
          label={label}
          start={start}
          onPick={pick}
          onClose={() => setShowsWheels(false)}
        />
      )}
    </>
  );
}
