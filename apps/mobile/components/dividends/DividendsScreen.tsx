import { getDividends, Month } from '@wontak/contracts/dividends';
import { entriesIn } from '@wontak/rules/dividends';
import { formatDayWithWeekday } from '@wontak/rules/format-date';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { dividendsQuery } from '@/lib/queries/dividends';
import { usePolling } from '@/lib/store/use-polling';
import { useRefresh } from '@/lib/store/use-refresh';
import { useLanguage } from '@/lib/text/i18n';
import { useTimeLabel } from '@/lib/text/time-labels';
import { useToday } from '@/lib/use-today';
import { SectionHeader, StackHeader } from '../ui/Headers';
import { IconButton } from '../ui/IconButton';
import { Loadable } from '../ui/Loadable';
import { OfflineNotice } from '../ui/OfflineNotice';
import { Screen } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenScroll';
import { Text } from '../ui/Text';
import { EntryRow } from './EntryRow';
import { ExpectedTotal } from './ExpectedTotal';
import { MonthCard } from './MonthCard';
import { MonthPicker } from './MonthPicker';
import { NoEntries } from './NoEntries';
import { Omissions } from './Omissions';
import { useDividendText } from './text';

const routes = [getDividends];
const WHILE_PENDING_MS = 1500;

/** The server answers with what it has, so this asks again until no stock is pending. */
function useDividendMonth(month: string) {
  const [isPolling, setPolling] = useState(false);
  const query = dividendsQuery.useQuery({ query: { month } }, usePolling(isPolling ? WHILE_PENDING_MS : 0));
  const isPending = !!query.currentData?.stocks.pending;
  if (isPending !== isPolling) setPolling(isPending);
  return { ...query, data: query.currentData, reach: query.data?.reach };
}

export function DividendsScreen() {
  const t = useDividendText();
  const language = useLanguage();
  const today = useToday();
  const { asOf } = useTimeLabel();
  const month = Month.safeParse(useLocalSearchParams().month).data ?? today.slice(0, 7);
  const [tappedDay, setTappedDay] = useState<string>();
  const [isPicking, setPicking] = useState(false);
  const query = useDividendMonth(month);
  const { data, reach } = query;
  const day = tappedDay?.startsWith(month) ? tappedDay : undefined;
  const entries = entriesIn(month, data?.events ?? []);

  function chooseMonth(chosen: string) {
    setTappedDay(undefined);
    setPicking(false);
    router.setParams({ month: chosen });
  }

  return (
    <Screen>
      <StackHeader
        title={t('title')}
        subtitle={t('scope')}
        backTo="/market"
        actions={
          <IconButton
            icon="calendar-outline"
            label={t('chooseMonth')}
            disabled={!reach}
            onPress={() => setPicking(true)}
          />
        }
      />
      <ScreenList
        items={day ? entries.filter(({ date }) => date === day) : entries}
        keyExtractor={({ kind, event }, position) => `${kind} ${event.symbol} ${position}`}
        renderRow={(entry) => <EntryRow {...entry} />}
        onRefresh={useRefresh(routes)}
        header={
          <>
            {data && <OfflineNotice asOf={query.fulfilledTimeStamp} />}
            {(data ? data.stocks.total > 0 : !query.isError) && <ExpectedTotal month={month} data={data} />}
            <MonthCard
              month={month}
              entries={entries}
              today={today}
              chosenDay={day}
              onChooseDay={setTappedDay}
              onChooseMonth={chooseMonth}
            />
            {data && <Omissions month={month} data={data} onRetry={query.refetch} />}
            {day && (
              <SectionHeader
                title={formatDayWithWeekday(day, language)}
                link={{ label: t('wholeMonth'), onPress: () => setTappedDay(undefined) }}
              />
            )}
          </>
        }
        placeholder={
          <Loadable query={query}>
            {(loaded) => <NoEntries {...loaded} month={month} isOneDay={!!day} onChooseMonth={chooseMonth} />}
          </Loadable>
        }
        footer={
          data?.asOf && (
            <Text variant="caption" color="muted" align="center">
              {`${t('note')}\n${asOf(data.asOf)}`}
            </Text>
          )
        }
      />
      {isPicking && reach && (
        <MonthPicker month={month} reach={reach} onPick={chooseMonth} onClose={() => setPicking(false)} />
      )}
    </Screen>
  );
}
