import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, size } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { Card } from './card';
import { Column, Inline } from './stack';

const ROW_COUNT = 4;

export function Skeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index}>
          <Inline>
            <View style={styles.tile} />
            <Column grow gap="sm">
              <View style={[styles.line, styles.title]} />
              <View style={[styles.line, styles.subtitle]} />
            </Column>
          </Inline>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { width: size.tile, height: size.tile, borderRadius: 12, backgroundColor: colors.fill },
  line: { height: 12, borderRadius: radius.pill, backgroundColor: colors.fill },
  title: { width: '60%' },
  subtitle: { width: '35%' },
}));
