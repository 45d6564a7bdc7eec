import type { Holding } from '@wontak/contracts/portfolio';
import type { NotedLot } from '@wontak/rules/holding-draft';
import { router, useLocalSearchParams } from 'expo-router';
import { goBack } from '@/lib/go-back';
import { editHolding, usePortfolio } from '@/lib/queries/portfolio';
import { Button } from '../ui/Button';
import { DiscardGuard } from '../ui/DiscardGuard';
import { EmptyState } from '../ui/EmptyState';
import { StackHeader } from '../ui/Headers';
import { Loadable } from '../ui/Loadable';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { HoldingForm } from './HoldingForm';
import { useFormText, usePortfolioText } from './text';
import { useHoldingDraft } from './use-holding-draft';
import { useSaveAndLeave } from './use-save-and-leave';

export function EditHoldingScreen() {
  const t = useFormText();
  const portfolioText = usePortfolioText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePortfolio();
  const holding = query.data?.holdings.find((row) => row.id === id);
  return (
    <Screen>
      <StackHeader title={portfolioText('editHolding')} backTo="/portfolio" />
      {holding ? (
        <Editor key={id} holding={holding} />
      ) : (
        <ScreenScroll>
          <Loadable query={query}>
            {() => (
              <EmptyState icon="pie-chart-outline" tone="neutral" title={t('gone')} message={t('goneHelp')}>
                <Button
                  kind="outline"
                  label={t('toPortfolio')}
                  onPress={() => router.dismissTo('/portfolio')}
                />
              </EmptyState>
            )}
          </Loadable>
        </ScreenScroll>
      )}
    </Screen>
  );
}

function Editor({ holding }: { holding: Holding }) {
  const draft = useHoldingDraft(holding.market, holding);
  const { save, saved, ...saving } = useSaveAndLeave();

  function submit({ note, ...lot }: NotedLot) {
    if (!draft.isChanged) return goBack('/portfolio');
    // An untouched note is left out, so that one written on another device stands.
    const changedNote = note === holding.note ? undefined : note;
    void save(
      editHolding({ id: holding.id, stock: holding, currency: draft.currency, note: changedNote, ...lot }),
    );
  }

  return (
    <>
      <HoldingForm stock={holding} draft={draft} onSubmit={submit} {...saving} />
      <DiscardGuard unsaved={draft.isChanged && !saved} />
    </>
  );
}
