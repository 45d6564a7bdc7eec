import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { nearestInReach } from '@wontak/rules/dividends';
import { formatMonth } from '@wontak/rules/format-date';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { useLanguage } from '@/lib/text/i18n';
import { useTheme } from '@/lib/theme';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import type { MonthPickerProps } from './month-picker-props';
import { useDividendText } from './text';

// The system's pickers work in the phone's own time zone, so dates go in and come out in it.
const localDate = (month: string, day: number, monthsOn = 0) =>
  new Date(Number(month.slice(0, 4)), Number(month.slice(5)) - 1 + monthsOn, day, 12);
const localMonth = (date: Date) => `${date.getFullYear()}-${String(date.getMonth() + 1).padStart(2, '0')}`;

const datesOf = ({ month, reach }: MonthPickerProps) => ({
  value: localDate(nearestInReach(month, reach), 1),
  minimumDate: localDate(reach.from, 1),
  maximumDate: localDate(reach.to, 0, 1),
});

function AndroidDialog(props: MonthPickerProps) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...datesOf(props),
      mode: 'date',
      display: 'spinner',
      onValueChange: (_, date) => props.onPick(localMonth(date)),
      onDismiss: props.onClose,
    }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** The wheels report every turn, so the choice waits for the button. */
function IosWheels(props: MonthPickerProps) {
  const t = useDividendText();
  const language = useLanguage();
  const { scheme } = useTheme();
  const dates = datesOf(props);
  const [date, setDate] = useState(dates.value);
  const month = localMonth(date);
  return (
    <Sheet open title={t('chooseMonth')} onClose={props.onClose}>
      <DateTimePicker
        {...dates}
        testID="month-wheels"
        value={date}
        mode="date"
        display="spinner"
        locale={language}
        themeVariant={scheme}
        onValueChange={(_, turnedTo) => setDate(turnedTo)}
        style={{ alignSelf: 'center' }}
      />
      <Button
        label={t('showMonth', { month: formatMonth(month, language, { withYear: true }) })}
        onPress={() => props.onPick(month)}
      />
    </Sheet>
  );
}

export const MonthPicker = Platform.OS === 'android' ? AndroidDialog : IosWheels;
