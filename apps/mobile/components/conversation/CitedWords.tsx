import type { CitedText } from '@wontak/contracts/citations';
import { Fragment } from 'react';
import { Text as Span, Platform } from 'react-native';
import { fontFamilies } from '@/constants/fonts';
import { themedStyles } from '@/lib/theme';
import { useExplainFigure } from './FigureSheet';

/** Text whose checked figures are marked and can be tapped. It goes inside a `Text`, under a `FigureSource`. */
export function CitedWords({ text, citations }: CitedText) {
  const styles = useStyles();
  const explain = useExplainFigure();
  return (
    <>
      {text.slice(0, citations[0]?.start)}
      {citations.map((citation, index) => {
        const written = text.slice(citation.start, citation.end);
        const after = text.slice(citation.end, citations[index + 1]?.start);
        const [particle = ''] = after.split(/\s/, 1);
        return (
          <Fragment key={citation.start}>
            <Span style={styles.word}>
              <Span role="button" style={styles.figure} onPress={() => explain({ ...citation, written })}>
                {written}
              </Span>
              {particle}
            </Span>
            {after.slice(particle.length)}
          </Fragment>
        );
      })}
    </>
  );
}

const onWeb = (style: object) => (Platform.OS === 'web' ? style : {});

const useStyles = themedStyles(({ colors }) => ({
  // A browser would otherwise break the line between a button and the particle or full stop after it.
  word: onWeb({ whiteSpace: 'nowrap' }),
  figure: {
    fontFamily: fontFamilies.semibold,
    color: colors.heading,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.primary,
    ...onWeb({ textUnderlineOffset: 4, textDecorationThickness: 2 }),
  },
}));
