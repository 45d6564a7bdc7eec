import { Children, Fragment } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/lib/theme';

export function Card({ gap = 12, style, ...rest }: ViewProps & { gap?: number }) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, { gap }, style]} {...rest} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a hairline between each two. */
export function RowGroup({ children, style, ...rest }: ViewProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...rest}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row's share of a RowGroup, for a virtualised list that draws its rows apart. */
export function RowGroupSlice({ first, last, children }: ViewProps & { first: boolean; last: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, !first && styles.openTop, !last && styles.openBottom]}>
      {!first && <Divider />}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    paddingHorizontal: space.inCard,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  padded: { paddingVertical: space.inCard },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
