import type { BrokerLink } from '@wontak/contracts/brokers';
import type { Cash } from '@wontak/contracts/portfolio';
import { combinedCash } from '@wontak/rules/brokers';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { OfferCard } from '@/components/portfolio/OfferCard';
import { editCash } from '@/lib/queries/portfolio';
import { useLanguage } from '@/lib/text/i18n';
import { FigureLine } from '../portfolio/FigureLine';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { pageStyles } from '../ui/Screen';
import { useSave } from '../ui/use-save';
import { cashInWords } from './cash-in-words';
import { useOfferText } from './text';

export function CashOffer({ links, cash }: { links: BrokerLink[]; cash: Cash }) {
  const t = useOfferText();
  const language = useLanguage();
  const [answered, setAnswered] = useState(false);
  const close = () => setAnswered(true);
  const { save, problem } = useSave(close);
  const offered = combinedCash(links);
  if (answered || (offered.krw === cash.krw && offered.usd === cash.usd)) return null;

  return (
    <OfferCard
      icon="wallet-outline"
      tone="primary"
      title={t('cashTitle')}
      help={t('cashHelp')}
      problem={problem}
      answers={
        <>
          <Button kind="outline" label={t('keepCash')} style={pageStyles.fill} onPress={close} />
          <Button
            kind="tinted"
            label={t('takeCash')}
            style={pageStyles.fill}
            onPress={() => save(editCash(offered))}
          />
        </>
      }
    >
      <Column gap={8} style={styles.figures}>
        <FigureLine label={t('yourCash')}>{cashInWords(cash, language)}</FigureLine>
        <FigureLine
          label={t(links.length > 1 ? 'allBrokersCash' : 'brokerCash', { n: links.length })}
          color="primary"
        >
          {cashInWords(offered, language)}
        </FigureLine>
      </Column>
    </OfferCard>
  );
}

const styles = StyleSheet.create({ figures: { paddingVertical: 12 } });
