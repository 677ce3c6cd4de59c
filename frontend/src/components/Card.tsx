import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { CORNER, SPACE } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { AppText, Heading } from './AppText';

export const useCardStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderWidth: 1,
    borderRadius: CORNER.card,
    padding: SPACE[4],
    gap: SPACE[3],
  },
}));

export function Card({
  title,
  hint,
  children,
  style,
  ...rest
}: ViewProps & { title?: string; hint?: string }): ReactElement {
  return (
    <View {...rest} style={[useCardStyles().card, style]}>
      {title ? (
        <View>
          <Heading>{title}</Heading>
          {hint ? (
            <AppText face="caption" tone="muted">
              {hint}
            </AppText>
          ) : null}
        </View>
      ) : null}
      {children}
    </View>
  );
}
